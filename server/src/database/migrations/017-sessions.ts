export const sessionsMigration = `
  create table ended_sessions (
    token_hash text primary key,
    user_id uuid references users on delete set null,
    is_revoked boolean not null default false
  );
  create index on ended_sessions (user_id) where user_id is not null;

  -- The subquery gives null when the session is deleted together with its user.
  create function record_ended_session() returns trigger language plpgsql as $$
  begin
    insert into ended_sessions (token_hash, user_id)
    values (old.token_hash, (select id from users where id = old.user_id))
    on conflict do nothing;
    return null;
  end $$;
  create trigger ended_session after delete on sessions
    for each row execute function record_ended_session();

  alter table tickets
    add column edit_key_hash text,
    add column read_reply_id uuid;
`;
