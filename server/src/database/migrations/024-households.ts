export const householdsMigration = `
  alter table lists
    add allergen_ids text[] not null default '{}',
    add aisle_orders jsonb not null default '{}',
    add setting_versions jsonb not null default '{}';

  -- retailer_id has no foreign key: a queued edit can name a retailer that no longer exists.
  alter table list_items
    add note text,
    add retailer_id uuid,
    add price_cents integer check (price_cents >= 0),
    add aisle_id text,
    add scan_count integer not null default 0 check (scan_count between 0 and 99),
    add duplicate_ids uuid[],
    add history jsonb,
    add own_state jsonb;

  alter table list_members
    add is_muted boolean not null default false,
    add trip_announced_at timestamptz;

  alter table list_invites
    add id uuid not null default gen_random_uuid(),
    add revision bigint not null default 0;

  -- list_id has no foreign key: the row outlives a list that is deleted with its owner's account.
  create table list_departures (
    list_id uuid not null,
    user_id uuid not null references users on delete cascade,
    reason text not null check (reason in ('removed', 'deleted', 'left')),
    revision bigint not null,
    departed_at timestamptz not null,
    primary key (list_id, user_id)
  );
  create index on list_departures (user_id);

  alter table notifications
    add sender_id uuid references users on delete cascade,
    add item_ids uuid[];
  create index on notifications (sender_id) where sender_id is not null;
`;
