export const preferencesMigration = `
  create table preferences (
    user_id uuid not null references users on delete cascade,
    name text not null,
    key text not null,
    value_json text not null,
    edit_id uuid not null,
    edited_at timestamptz not null,
    revision bigint not null,
    primary key (user_id, name, key)
  );
  create index on preferences (user_id, revision);
`;
