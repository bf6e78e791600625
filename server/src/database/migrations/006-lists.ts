export const listsMigration = `
  create table lists (
    id uuid primary key,
    owner_id uuid not null references users on delete cascade,
    name text not null,
    name_version text not null,
    type text not null check (type in ('grocery', 'event', 'essentials')),
    deleted boolean not null,
    revision bigint not null,
    created_at timestamptz not null,
    updated_at timestamptz not null
  );
  create index on lists (owner_id);

  create table list_members (
    list_id uuid not null references lists on delete cascade,
    user_id uuid not null references users on delete cascade,
    role text not null check (role in ('owner', 'editor')),
    joined_at timestamptz not null,
    primary key (list_id, user_id)
  );
  create index on list_members (user_id);

  create table list_items (
    list_id uuid not null references lists on delete cascade,
    id uuid not null,
    text text not null,
    barcode text,
    quantity integer not null check (quantity between 1 and 99),
    checked boolean not null,
    position double precision not null,
    deleted boolean not null,
    versions jsonb not null,
    revision bigint not null,
    updated_by uuid references users on delete set null,
    updated_at timestamptz not null,
    primary key (id, list_id)
  );
  create index on list_items (list_id, revision);
  create index on list_items (updated_by);

  create table list_batches (
    list_id uuid not null references lists on delete cascade,
    revision bigint not null,
    operation_ids uuid[] not null,
    max_updated_at timestamptz not null,
    applied_at timestamptz not null,
    primary key (list_id, max_updated_at, revision)
  );

  create table list_invites (
    token_hash text primary key,
    list_id uuid not null,
    created_by uuid not null,
    expires_at timestamptz not null,
    used_at timestamptz,
    used_by uuid references users on delete set null,
    foreign key (list_id, created_by) references list_members on delete cascade
  );
  create index on list_invites (list_id, created_by);
  create index on list_invites (used_by);
`;
