export const supportMigration = `
  create table tickets (
    id uuid primary key,
    user_id uuid references users on delete cascade,
    token_hash text unique,
    contact_email text not null,
    status text not null check (status in ('open', 'answered', 'closed')),
    attachment_key uuid references media on delete set null,
    receipt_id uuid references receipts on delete set null,
    payout_id uuid references payouts,
    app_description text,
    revision integer not null default 0,
    created_at timestamptz not null,
    updated_at timestamptz not null,
    constraint has_one_owner check (num_nonnulls(user_id, token_hash) = 1)
  );
  create index on tickets (user_id);
  create index on tickets (status, updated_at);
  create index on tickets (contact_email) where user_id is null;
  create index on tickets (attachment_key);
  create index on tickets (receipt_id);

  create table ticket_messages (
    ticket_id uuid not null references tickets on delete cascade,
    id uuid not null,
    sequence_number bigint generated always as identity,
    author text not null check (author in ('shopper', 'support')),
    text text not null,
    search_text text not null,
    created_at timestamptz not null,
    primary key (ticket_id, id)
  );

  alter table media add column ticket_id uuid references tickets on delete cascade;
  create index on media (ticket_id) where ticket_id is not null;

  create table orphaned_media_files (
    key uuid primary key,
    remove_after timestamptz not null
  );

  create function record_orphaned_media_file() returns trigger language plpgsql as $$
  begin
    insert into orphaned_media_files values (old.key, 'epoch') on conflict do nothing;
    return null;
  end $$;
  create trigger orphaned_media_file after delete on media
    for each row execute function record_orphaned_media_file();
`;
