// Fingerprints need HMAC_SECRET, so the server computes those of unfingerprinted_receipts before it serves a request.
export const purchasesMigration = `
  alter table receipts
    add is_screening boolean not null default false,
    add queue_reasons text[] not null default '{}',
    add flag_kinds text[] not null default '{}',
    add missed_offers jsonb not null default '[]',
    add is_purchase_confirmed boolean not null default false,
    add retaken_receipt_id uuid references receipts on delete set null;
  update receipts set is_screening = true where status in ('submitted', 'in_review') and not is_extracting;
  create index on receipts (retaken_receipt_id) where retaken_receipt_id is not null;
  create index on receipts (submitted_at) where is_screening;
  create index on receipts (decided_at, id) where decided_at is not null;
  drop index receipts_expr_idx;

  alter table receipt_claims add line_indexes integer[] not null default '{}';

  create table purchase_fingerprints (
    id uuid primary key default gen_random_uuid(),
    receipt_id uuid unique references receipts on delete set null,
    is_credited boolean not null,
    image_hashes text[] not null,
    value_hashes text[] not null,
    day_hashes text[] not null,
    line_hashes text[] not null,
    time_hash text,
    transaction_number_hash text
  );
  create index on purchase_fingerprints using gin (image_hashes, value_hashes, day_hashes)
    with (fastupdate = off);

  create table unfingerprinted_receipts (receipt_id uuid primary key);
  insert into unfingerprinted_receipts select id from receipts;

  create table review_outcomes (
    id uuid primary key default gen_random_uuid(),
    receipt_id uuid unique references receipts on delete set null,
    is_automatic boolean not null,
    reviewer_id uuid,
    status text not null,
    credited_cents integer not null,
    submitted_at timestamptz not null,
    decided_at timestamptz not null,
    sample_result text check (sample_result in ('unchecked', 'correct', 'wrong')),
    check (is_automatic or sample_result is null)
  );
  create index on review_outcomes (decided_at);
  create index on review_outcomes (decided_at) where sample_result = 'unchecked';
  insert into review_outcomes (receipt_id, is_automatic, reviewer_id, status, credited_cents, submitted_at, decided_at)
    select id, false, reviewer_id, status,
      (select coalesce(sum(amount_cents), 0) from reward_entries where receipt_id = receipts.id),
      submitted_at, decided_at
    from receipts where decided_at is not null;

  create table approval_settings (
    is_only_row boolean primary key default true check (is_only_row),
    is_enabled boolean not null,
    max_receipt_cents integer not null,
    max_period_cents integer not null,
    sample_percent integer not null
  );
  insert into approval_settings values (true, true, 1000, 4000, 5);
`;
