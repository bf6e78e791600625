export const correctionsMigration = `
  create table sent_mails (
    message_id text primary key,
    sent_at timestamptz not null
  );

  alter table reward_entries
    add column forfeited_at timestamptz,
    drop constraint is_credit_or_debit,
    add constraint is_credit_or_debit check (
      (amount_cents > 0 and available_at is not null and payout_id is null
        and (num_nulls(offer_id, purchase_fingerprint) = 0
          or num_nonnulls(receipt_id, offer_id, purchase_fingerprint) = 0))
      or (amount_cents < 0 and payout_id is not null
        and num_nonnulls(receipt_id, offer_id, purchase_fingerprint, available_at) = 0)
    );

  -- The time of an earlier deletion was not recorded, so the account's last ledger change stands for it.
  update reward_entries set forfeited_at = deleted_accounts.changed_at
  from (
    select user_id, max(greatest(created_at, reversed_at)) as changed_at from reward_entries
    where not exists (select from users where users.id = user_id) group by user_id
  ) deleted_accounts
  where reward_entries.user_id = deleted_accounts.user_id and reversed_at is null;

  create index on reward_entries (created_at);
  create index on reward_entries (available_at) where available_at is not null;
  create index on reward_entries (reversed_at) where reversed_at is not null;
  create index on reward_entries (forfeited_at) where forfeited_at is not null;

  -- Every change of the liability. The rows up to an instant sum to the liability then, and never change.
  create view ledger_movements (occurred_at, kind, entry_id, user_id, offer_id, pending_cents, available_cents) as
    select created_at, case when offer_id is null then 'goodwill' else 'credit' end, id, user_id, offer_id, amount_cents, 0
    from reward_entries where amount_cents > 0
    union all
    select available_at, 'clearing', id, user_id, offer_id, -amount_cents, amount_cents
    from reward_entries where available_at <= coalesce(forfeited_at, reversed_at, 'infinity')
    union all
    select reversed_at, 'reversal', id, user_id, offer_id,
      case when available_at > reversed_at then -amount_cents else 0 end,
      case when available_at > reversed_at then 0 else -amount_cents end
    from reward_entries where amount_cents > 0 and reversed_at is not null
    union all
    select created_at, 'payout', id, user_id, offer_id, 0, amount_cents
    from reward_entries where amount_cents < 0
    union all
    select reversed_at, 'payout_return', id, user_id, offer_id, 0, -amount_cents
    from reward_entries where amount_cents < 0 and reversed_at is not null
    union all
    select forfeited_at, 'forfeiture', id, user_id, offer_id,
      case when available_at > forfeited_at then -amount_cents else 0 end,
      case when available_at > forfeited_at then 0 else -amount_cents end
    from reward_entries where forfeited_at is not null
    union all
    select reversed_at, 'forfeiture', id, user_id, offer_id, 0, amount_cents
    from reward_entries where forfeited_at is not null and reversed_at is not null;

  create table corrections (
    id uuid primary key default gen_random_uuid(),
    user_id uuid not null references users on delete cascade,
    kind text not null check (kind in ('reversal', 'goodwill', 'suspension', 'restoration')),
    entry_id uuid references reward_entries check ((entry_id is not null) = (kind in ('reversal', 'goodwill'))),
    reason text check (reason is not null or kind = 'restoration'),
    created_at timestamptz not null,
    unique (entry_id, kind)
  );
  create index on corrections (user_id, created_at);

  create table suspensions (
    auth_subject text primary key,
    mailbox_subject text,
    correction_id uuid unique references corrections on delete set null,
    created_at timestamptz not null
  );
  create index on suspensions (mailbox_subject);

  -- The first sign-in replaces the provisional auth subject of an account that create-staff made.
  create function move_suspension() returns trigger language plpgsql as $$
  begin
    update suspensions set auth_subject = new.auth_subject
      where auth_subject = old.auth_subject
        and not exists (select from suspensions where auth_subject = new.auth_subject);
    return null;
  end $$;
  create trigger suspension_subject after update of auth_subject on users
    for each row when (old.auth_subject <> new.auth_subject)
    execute function move_suspension();

  create table deleted_account_debts (
    mailbox_subject text primary key,
    amount_cents integer not null check (amount_cents > 0)
  );

  alter table payouts
    add column destination_fingerprint text,
    add column hold_reasons text[] not null default '{}',
    add column is_held boolean not null default false,
    add column delayed_at timestamptz,
    add column failure_message text,
    add column sender_item_id text,
    add column batch_ordinal integer,
    add column first_sent_at timestamptz,
    add column is_recovered boolean not null default false,
    add column external_transaction_id text,
    add column provider_reason text,
    add column provider_debug_id text;

  -- PayPal knows existing payouts by their id. Their fingerprints need HMAC_SECRET, so the server adds them.
  update payouts set sender_item_id = id, first_sent_at = case when attempt_count > 0 then created_at end;

  create index on payouts (destination_fingerprint);
  create index on payouts (user_id) where destination_fingerprint is null and destination is not null;
  create index on payouts ((is_held or needs_staff), created_at);
  create index on payouts (status, (is_held or needs_staff), created_at);
  create index on payouts (sender_item_id text_pattern_ops);
  create index on payouts (destination text_pattern_ops);
  create index on payouts (external_id) where external_id is not null;
  create index on payouts (external_item_id) where external_item_id is not null;
  create index on payouts (external_transaction_id) where external_transaction_id is not null;
  create index on payouts (provider_debug_id) where provider_debug_id is not null;
  create index users_email_prefix_idx on users (email text_pattern_ops);

  create table payout_settings (
    is_singleton boolean primary key default true check (is_singleton),
    is_paused boolean not null,
    hold_above_cents integer not null check (hold_above_cents >= 0)
  );
  insert into payout_settings (is_paused, hold_above_cents) values (false, 20000);

  create table payout_reconciliations (
    id uuid primary key default gen_random_uuid(),
    backup_at timestamptz not null,
    restored_at timestamptz not null,
    unmatched_transaction_ids text[],
    completed_at timestamptz
  );
`;
