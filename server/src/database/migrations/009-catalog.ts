export const catalogMigration = `
  create index on stores (name, id);
  -- Sums an offer's cost without reading the ledger's rows.
  create index on reward_entries (offer_id, amount_cents);

  create table catalog_imports (
    id uuid primary key default gen_random_uuid(),
    staff_user_id uuid,
    kind text not null,
    file_name text not null,
    encoding text not null,
    is_dry_run boolean not null,
    chunk_count integer not null,
    progress real not null default 0,
    result jsonb,
    created_at timestamptz not null,
    heartbeat_at timestamptz
  );

  create table catalog_import_chunks (
    import_id uuid not null references catalog_imports on delete cascade,
    chunk_index integer not null,
    bytes bytea not null,
    primary key (import_id, chunk_index)
  );
  -- A chunk is read once and deleted, so compressing it would only delay the upload.
  alter table catalog_import_chunks alter bytes set storage external;
`;
