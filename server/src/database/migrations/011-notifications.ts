export const notificationsMigration = `
  create table notifications (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    title text not null,
    body text not null,
    url text not null,
    deliver_at timestamptz not null,
    batch_number bigint
  );
  create sequence notification_batch_numbers owned by notifications.batch_number;
  create index on notifications (user_id, batch_number);
  create index on notifications (deliver_at);
`;
