export const notificationsMigration = `
  create table notifications (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    title text not null,
    body text not null,
    url text not null,
    deliver_at timestamptz not null
  );
  create index on notifications (user_id, deliver_at);
`;
