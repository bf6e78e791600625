// user_id has no foreign key in payouts and reward_entries: these rows outlive a deleted account.
export const ledgerMigration = `
  create table payouts (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null,
    idempotency_key uuid not null,
    method text not null check (method in ('paypal', 'venmo')),
    destination text check (destination is not null or status <> 'requested' or needs_staff),
    amount_cents integer not null check (amount_cents > 0),
    status text not null check (status in ('requested', 'sent', 'failed')),
    external_id text,
    external_item_id text,
    provider_status text,
    attempt_count integer not null default 0,
    is_cancel_requested boolean not null default false,
    needs_staff boolean not null default false,
    next_attempt_at timestamptz,
    created_at timestamptz not null,
    settled_at timestamptz,
    unique (user_id, idempotency_key)
  );
  create index on payouts (next_attempt_at) where next_attempt_at is not null;
  create index on payouts (created_at) where status = 'requested';

  create table payout_accounts (
    user_id uuid primary key references users on delete cascade,
    method text not null,
    destination text not null
  );

  create table reward_entries (
    id uuid primary key default gen_random_uuid(),
    sequence_number bigint generated always as identity,
    user_id uuid not null,
    amount_cents integer not null,
    receipt_id uuid references receipts on delete set null,
    offer_id uuid references offers,
    purchase_fingerprint text,
    available_at timestamptz,
    payout_id uuid unique references payouts,
    reversed_at timestamptz,
    created_at timestamptz not null,
    unique (offer_id, purchase_fingerprint),
    constraint is_credit_or_debit check (
      (amount_cents > 0 and num_nulls(offer_id, purchase_fingerprint, available_at) = 0
        and num_nonnulls(payout_id, reversed_at) = 0)
      or (amount_cents < 0 and payout_id is not null
        and num_nonnulls(receipt_id, offer_id, purchase_fingerprint, available_at) = 0)
    )
  );
  create index on reward_entries (user_id, sequence_number);
  create index on reward_entries (receipt_id);
`;
