import {
  circularDealSchema,
  DEAL_PAGE_SIZE,
  isSupportedRegion,
  type CalendarDate,
  type CircularDeal,
} from '@cartpenny/domain';
import {sql, type RawBuilder, type SelectQueryBuilder} from 'kysely';
import {CURRENT_GENERATION} from '../../database/generation';
import type {Database, Tables} from '../../database/schema';

export const DEAL_COLUMNS = circularDealSchema.keyof().options;

export interface CircularRetailer {
  id: string;
  name: string;
  /** That of the latest change to its deals, plus the database's generation. */
  revision: number;
}

export interface DealFilter {
  region: string;
  date: CalendarDate;
}

export function selectLatestRevision(
  retailerId: string | RawBuilder<string>,
): RawBuilder<number> {
  return sql`(select coalesce(max(revision), 0) from deal_changes where retailer_id = ${retailerId})`;
}

function selectRegionRetailers(
  database: Database,
  region: string,
): SelectQueryBuilder<Tables, 'retailers', object> {
  return database
    .selectFrom('retailers')
    .where(sql.lit(isSupportedRegion(region)))
    .where(sql<boolean>`${region} = any(regions)`);
}

/** Lists the page of deals that follows the deal with id `cursor`. */
export function listCurrentDeals(
  database: Database,
  {region, date}: DealFilter,
  cursor?: string,
): Promise<CircularDeal[]> {
  const query = database
    .selectFrom('circularDeals')
    .where('weekStart', '<=', date)
    .where('weekEnd', '>=', date)
    .where(
      'retailerId',
      'in',
      selectRegionRetailers(database, region).select('id'),
    )
    .select(DEAL_COLUMNS)
    .orderBy('id')
    .limit(DEAL_PAGE_SIZE);
  return (cursor ? query.where('id', '>', cursor) : query).execute();
}

/** Combines each retailer's latest edit with the latest start and end of any deal, each of which is one index lookup. */
export function readCircularVersion(
  database: Database,
  {region, date}: DealFilter,
): Promise<{version: string}> {
  return selectRegionRetailers(database, region)
    .select(
      sql<string>`md5(row(
        ${CURRENT_GENERATION},
        sum(uuid_hash_extended(id, ${selectLatestRevision(sql`retailers.id`)})),
        (select max(week_start) from circular_deals where week_start <= ${date}),
        (select max(week_end) from circular_deals where week_end < ${date})
      )::text)`.as('version'),
    )
    .executeTakeFirstOrThrow();
}

export function listCircularRetailers(
  database: Database,
  region: string,
): Promise<CircularRetailer[]> {
  return selectRegionRetailers(database, region)
    .select([
      'id',
      'name',
      sql<number>`${CURRENT_GENERATION} + ${selectLatestRevision(sql`retailers.id`)}`.as(
        'revision',
      ),
    ])
    .orderBy('id')
    .execute();
}

/** Lists the retailer's deals that run on any day from `minDate` to `maxDate`. */
export function listRetailerDeals(
  database: Database,
  retailerId: string,
  minDate: CalendarDate,
  maxDate: CalendarDate,
): Promise<CircularDeal[]> {
  return database
    .selectFrom('circularDeals')
    .select(DEAL_COLUMNS)
    .where('retailerId', '=', retailerId)
    .where('weekStart', '<=', maxDate)
    .where('weekEnd', '>=', minDate)
    .orderBy('id')
    .execute();
}
