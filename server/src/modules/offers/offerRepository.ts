import {
  DAY_MS,
  getOfferEndDate,
  getOfferStartDate,
  offerSchema,
  type CalendarDate,
  type Offer,
} from '@cartpenny/domain';
import {sql, type Selectable, type SelectQueryBuilder} from 'kysely';
import type {Database, Tables} from '../../database/schema';

export const OFFER_COLUMNS = offerSchema.keyof().exclude(['periods']).options;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

export interface FeedQuery {
  region: string;
  now: Date;
}

interface FeedPageQuery extends FeedQuery {
  /** The id of the previous page's last offer. */
  cursor?: string;
  limit: number;
}

/** Selects the region's offers that accept activations during their dates. */
export function selectOpenOffers(
  database: Database,
  region: string,
): SelectQueryBuilder<Tables, 'offers', object> {
  return database
    .selectFrom('offers')
    .where(sql<boolean>`${region} = any(regions)`)
    .where(sql<boolean>`not is_ended_early and not is_full`);
}

/** Selects the offers that are live in any time zone. The app keeps those of its own day. */
export function selectCurrentOffers(
  database: Database,
  {region, now}: FeedQuery,
): SelectQueryBuilder<Tables, 'offers', object> {
  return selectOpenOffers(database, region).where(
    sql<boolean>`${now} between starts_at and ends_at`,
  );
}

export function listCurrentOffers(
  database: Database,
  query: FeedPageQuery,
): Promise<(Offer & {version: number})[]> {
  return selectCurrentOffers(database, query)
    .select([...OFFER_COLUMNS, 'version'])
    .where('id', '>', query.cursor ?? NIL_UUID)
    .orderBy('id')
    .limit(query.limit)
    .execute();
}

/** Lists the open cash-back offers that run on `date` in `timeZone`, at `retailerId` unless it is null. */
export async function listOffersOnDate(
  database: Database,
  region: string,
  date: CalendarDate,
  timeZone: string,
  retailerId: string | null,
): Promise<Offer[]> {
  // These bounds contain `date` in any time zone.
  const minInstant = new Date(Date.parse(date) - DAY_MS).toISOString();
  const maxInstant = new Date(Date.parse(date) + 2 * DAY_MS).toISOString();
  const offers = await selectOpenOffers(database, region)
    .select(OFFER_COLUMNS)
    .where('cashBack', '=', true)
    .where(sql<boolean>`retailer_ids @> ${retailerId ? [retailerId] : []}`)
    .where('startsAt', '<', maxInstant)
    .where('endsAt', '>', minInstant)
    .execute();
  return offers.filter(
    ({startsAt, endsAt}) =>
      (startsAt < minInstant ||
        getOfferStartDate(startsAt, timeZone) <= date) &&
      (endsAt > maxInstant || getOfferEndDate(endsAt, timeZone) >= date),
  );
}

export function findOffers(
  database: Database,
  offerIds: string[],
): Promise<Offer[]> {
  return database
    .selectFrom('offers')
    .select(OFFER_COLUMNS)
    .where(sql<boolean>`id = any(${offerIds})`)
    .execute();
}

/** True if the offer was ended before it started, so that its dates never applied. */
export async function isOfferCanceled(
  database: Database,
  offerId: string,
): Promise<boolean> {
  const {rows} = await sql`
    select from offers join offer_versions on (offer_id, offer_versions.version) = (id, offers.version)
    where id = ${offerId} and offer_versions.ends_at < offers.ends_at`.execute(
    database,
  );
  return rows.length > 0;
}

/**
 * Locks a limit of each offer that has one, and returns those offers' ids.
 * The locks are advisory, because an import holds the offers' rows for its whole duration.
 */
export async function lockLimitedOffers(
  transaction: Database,
  limitColumn: 'budgetCents' | 'maxActivationCount',
  offerIds: string[],
): Promise<string[]> {
  const rows = await transaction
    .selectFrom('offers')
    .select([
      'id',
      sql`pg_advisory_xact_lock(hashtext(${limitColumn}), hashtext(id::text))`.as(
        'lock',
      ),
    ])
    .where(sql<boolean>`id = any(${offerIds})`)
    .where(limitColumn, 'is not', null)
    .orderBy('id')
    .execute();
  return rows.map(({id}) => id);
}

/**
 * Precedes every write to a stored offer or its budget alerts, since an import writes them in its file's order.
 * The lock order is `lockLimitedOffers` or the retailers' lock, then this one, then the offers' rows.
 */
export async function lockOfferWrites(transaction: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('offer_writes'))`.execute(
    transaction,
  );
}

export async function isCatalogImage(
  database: Database,
  key: string,
): Promise<boolean> {
  const {rows} = await sql`
    select from offers where image_key = ${key}
    union all select from circular_deals where image_key = ${key}
    union all select from retailers where logo_key = ${key}
    limit 1`.execute(database);
  return rows.length > 0;
}

export function listRetailers(
  database: Database,
): Promise<Selectable<Tables['retailers']>[]> {
  return database
    .selectFrom('retailers')
    .selectAll()
    .orderBy(sql`lower(name)`)
    .execute();
}
