export const accountsMigration = `
  create table users (
    id uuid primary key default gen_random_uuid(),
    auth_subject text not null unique,
    email text not null unique,
    display_name text not null,
    region text not null,
    region_changed_at timestamptz,
    staff_roles text[] not null default '{}',
    created_at timestamptz not null
  );

  create table sign_in_codes (
    auth_subject text primary key,
    code_hash text not null,
    attempt_count integer not null,
    expires_at timestamptz not null
  );

  create table sessions (
    token_hash text primary key,
    user_id uuid not null references users on delete cascade,
    signed_in_at timestamptz not null,
    last_contact_at timestamptz not null,
    previous_contact_at timestamptz not null
  );
  create index on sessions (user_id);

  create table rate_limits (
    key varchar(255) primary key,
    points integer not null default 0,
    expire bigint
  );

  create table media (
    key uuid primary key,
    user_id uuid references users on delete cascade,
    content_hash text not null,
    width integer not null,
    height integer not null,
    created_at timestamptz not null
  );
  create index on media (user_id);
  create index on media (content_hash);

  create table audit_entries (
    id bigint generated always as identity primary key,
    staff_user_id uuid,
    action text not null,
    subject_id text not null,
    details jsonb not null,
    created_at timestamptz not null
  );
  create index on audit_entries (subject_id);
`;
