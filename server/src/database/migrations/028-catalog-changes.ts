/**
 * The triggers are deferred to the commit, and their lock lasts until it is visible. Revisions therefore
 * become visible in order, yet an import blocks other writers only while it commits.
 * A record that has not changed since this migration has no row; a deleted record keeps its row.
 */
const TAKE_REVISION = `
    perform pg_advisory_xact_lock(hashtext('catalog_revisions'), 0);
    next_revision := nextval('catalog_revisions');`;

export const catalogChangesMigration = `
  create sequence catalog_revisions;

  create table offer_changes (
    offer_id uuid primary key,
    created_revision bigint not null,
    revision bigint not null unique
  );
  create function record_offer_change() returns trigger language plpgsql as $$
  declare
    next_revision bigint;
  begin ${TAKE_REVISION}
    insert into offer_changes
    values (coalesce(new.id, old.id), case when tg_op = 'INSERT' then next_revision else 0 end, next_revision)
    on conflict (offer_id) do update set revision = excluded.revision;
    return null;
  end $$;
  create constraint trigger offer_existence_change after insert or delete on offers
    initially deferred for each row execute function record_offer_change();
  create constraint trigger offer_change after update on offers
    initially deferred for each row when (old.revision <> new.revision) execute function record_offer_change();
  create index on offers (starts_at, revision, ends_at);

  create table deal_changes (
    retailer_id uuid not null,
    deal_id uuid not null,
    created_revision bigint not null,
    revision bigint not null,
    primary key (deal_id, retailer_id),
    unique (retailer_id, revision)
  );
  create function record_deal_change() returns trigger language plpgsql as $$
  declare
    next_revision bigint;
  begin ${TAKE_REVISION}
    if tg_op <> 'INSERT' then
      insert into deal_changes values (old.retailer_id, old.id, 0, next_revision)
      on conflict (deal_id, retailer_id) do update set revision = excluded.revision;
    end if;
    if tg_op = 'INSERT' or new.retailer_id <> old.retailer_id then
      insert into deal_changes values (new.retailer_id, new.id, next_revision, next_revision)
      on conflict (deal_id, retailer_id) do update set revision = excluded.revision;
    end if;
    return null;
  end $$;
  create constraint trigger deal_existence_change after insert or delete on circular_deals
    initially deferred for each row execute function record_deal_change();
  create constraint trigger deal_change after update on circular_deals
    initially deferred for each row when (old.* is distinct from new.*) execute function record_deal_change();
  create index on circular_deals (retailer_id, week_end);
  create index on circular_deals (week_start);
`;
