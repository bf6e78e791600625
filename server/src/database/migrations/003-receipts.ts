export const receiptsMigration = `
  create table receipts (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    image_keys uuid[] not null,
    retailer_id uuid references retailers,
    purchase_date date not null,
    total_cents integer check (total_cents >= 0),
    time_zone text not null,
    status text not null check (status in
      ('submitted', 'in_review', 'approved', 'partially_approved', 'rejected', 'spending_only')),
    reject_reason text,
    should_match_offers boolean not null default false,
    declined_offer_ids uuid[] not null default '{}',
    is_extracting boolean not null default false,
    extraction jsonb,
    lines jsonb not null default '[]',
    submitted_at timestamptz not null,
    reviewer_id uuid,
    lease_expires_at timestamptz,
    decided_at timestamptz
  );
  create index on receipts (user_id, purchase_date);
  create index on receipts (user_id, submitted_at, id);
  create index on receipts (retailer_id, purchase_date, total_cents);
  create index on receipts (submitted_at) where status in ('submitted', 'in_review');
  create index on receipts using gin (image_keys);

  create table receipt_claims (
    receipt_id uuid not null references receipts on delete cascade,
    offer_id uuid not null references offers,
    result text not null check (result in ('pending', 'credited', 'rejected')),
    reject_reason text,
    primary key (receipt_id, offer_id)
  );

  create table receipt_extractions (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    image_keys uuid[] not null,
    status text not null check (status in ('pending', 'completed', 'failed')),
    result jsonb check ((result is not null) = (status = 'completed')),
    attempt_count integer not null default 0,
    retry_at timestamptz not null,
    unique (user_id, image_keys)
  );
  create index on receipt_extractions (retry_at);
`;
