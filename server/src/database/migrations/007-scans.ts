export const scansMigration = `
  create table scan_histories (
    user_id uuid primary key references users on delete cascade,
    revision bigint not null,
    cleared_revision bigint not null
  );

  create table scans (
    user_id uuid not null references users on delete cascade,
    id uuid not null,
    escaped_value text,
    format text not null,
    link_verdict text,
    is_favorite boolean not null,
    favorite_changed_at timestamptz not null,
    scanned_at timestamptz not null,
    created_revision bigint not null,
    revision bigint not null,
    primary key (user_id, id)
  );
  create index on scans (user_id, revision);

  create table products (
    gtin text collate "C" primary key,
    name text,
    brand text,
    package_size text,
    image_url text,
    ingredients text,
    allergens text[] not null,
    traces text[] not null,
    nutri_score text,
    source text not null,
    fetched_at timestamptz not null
  );

  create table product_requests (
    id bigint generated always as identity primary key,
    gtin text not null,
    status text not null,
    requested_at timestamptz not null
  );
`;
