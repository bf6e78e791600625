const TERM_COLUMNS = `title, brand, category, product_barcodes, amount_cents, min_quantity, max_per_user,
  retailer_ids, regions, cash_back, coupon_code, terms, starts_at`;

function qualifyColumns(rowName: string): string {
  return TERM_COLUMNS.replace(/\w+/g, `${rowName}.$&`);
}

export const offerVersionsMigration = `
  alter table offers
    add review_mode text not null default 'manual' check (review_mode in ('manual', 'automatic')),
    add budget_cents integer check (budget_cents > 0),
    add max_activation_count integer check (max_activation_count > 0),
    add is_full boolean not null default false,
    add version integer not null default 1,
    add edited_at timestamptz;

  create table offer_versions (
    offer_id uuid not null references offers on delete cascade,
    version integer not null,
    edited_at timestamptz,
    title text not null,
    brand text,
    category text not null,
    product_barcodes text[] not null,
    amount_cents integer not null,
    min_quantity integer not null,
    max_per_user integer not null,
    retailer_ids uuid[] not null,
    regions text[] not null,
    cash_back boolean not null,
    coupon_code text,
    terms text not null,
    starts_at timestamptz not null,
    ends_at timestamptz not null,
    primary key (offer_id, version)
  );
  insert into offer_versions select id, version, edited_at, ${TERM_COLUMNS}, ends_at from offers;

  alter table activations
    add offer_version integer not null default 1,
    add end_notified_at timestamptz,
    add foreign key (offer_id, offer_version) references offer_versions;
  drop index activations_offer_id_idx;
  create index on activations (offer_id, offer_version) include (amount_cents, user_id);

  alter table offer_receipt_identifiers add offer_version integer not null default 1;

  create table removed_receipt_identifiers (
    offer_id uuid not null references offers on delete cascade,
    retailer_id uuid not null references retailers on delete cascade,
    kind text not null,
    value text not null,
    offer_version integer not null,
    removed_at timestamptz not null
  );
  create index on removed_receipt_identifiers (retailer_id, offer_id);

  create function derive_offer_columns() returns trigger language plpgsql as $$
  begin
    if (${qualifyColumns('old')}, old.ends_at) is distinct from (${qualifyColumns('new')}, new.ends_at) then
      new.version := old.version + 1;
    end if;
    if old.max_activation_count is distinct from new.max_activation_count then
      new.is_full := (new.max_activation_count <= (select count(*) from activations where offer_id = new.id)) is true;
    end if;
    return new;
  end $$;
  create trigger offer_derived_columns before update on offers
    for each row execute function derive_offer_columns();

  -- An offer that was ended before it started keeps its dates, which must not extend its versions.
  create function insert_offer_version() returns trigger language plpgsql as $$
  begin
    insert into offer_versions values (
      new.id, new.version, new.edited_at, ${qualifyColumns('new')},
      least(new.ends_at, case when new.is_ended_early then (select max(ends_at) from offer_versions where offer_id = new.id) end)
    ) on conflict do nothing;
    return null;
  end $$;
  create trigger offer_version after insert or update on offers
    for each row execute function insert_offer_version();

  create table budget_alerts (
    offer_id uuid not null references offers on delete cascade,
    budget_cents integer not null,
    percent integer not null,
    primary key (offer_id, budget_cents)
  );
  create index on receipt_claims (offer_id) where result = 'pending';

  alter table users add mailbox_subject text;
  create index on users (id) where mailbox_subject is null;
`;
