import {
  circularDealSchema,
  DEAL_PAGE_SIZE,
  isSupportedRegion,
  type CalendarDate,
  type CircularDeal,
} from '@cartpenny/domain';
import {sql, type SelectQueryBuilder} from 'kysely';
import type {Database, Tables} from '../../database/schema';

export interface DealFilter {
  region: string;
  date: CalendarDate;
}

function selectCurrentDeals(
  database: Database,
  {region, date}: DealFilter,
): SelectQueryBuilder<Tables, 'circularDeals', object> {
  return database
    .selectFrom('circularDeals')
    .where(sql.lit(isSupportedRegion(region)))
    .where('weekStart', '<=', date)
    .where('weekEnd', '>=', date)
    .where(
      'retailerId',
      'in',
      database
        .selectFrom('retailers')
        .select('id')
        .where(sql<boolean>`${region} = any(regions)`),
    );
}

/** Lists the page of deals that follows the deal with id `cursor`. */
export function listCurrentDeals(
  database: Database,
  filter: DealFilter,
  cursor?: string,
): Promise<CircularDeal[]> {
  const query = selectCurrentDeals(database, filter)
    .select(circularDealSchema.keyof().options)
    .orderBy('id')
    .limit(DEAL_PAGE_SIZE);
  return (cursor ? query.where('id', '>', cursor) : query).execute();
}

export function calculateCircularVersion(
  database: Database,
  filter: DealFilter,
): Promise<{version: string}> {
  return selectCurrentDeals(database, filter)
    .select(
      sql<string>`coalesce(sum(hashtextextended(circular_deals::text, 0)), 0)::text`.as(
        'version',
      ),
    )
    .executeTakeFirstOrThrow();
}
