import {
  getCalendarDate,
  idSchema,
  type CalendarDate,
  type CircularDeal,
} from '@cartpenny/domain';
import {sql} from 'kysely';
import type {Database} from '../../database/schema';
import type {FeedSource} from '../sync';
import {DEAL_COLUMNS, selectLatestRevision} from './circularRepository';

/** A deal's position is its id. */
export function createDealFeedSource(
  database: Database,
  retailerId: string,
  date: CalendarDate,
): FeedSource<CircularDeal, string> {
  const currentDeals = database
    .selectFrom('circularDeals')
    .where('retailerId', '=', retailerId)
    .where('weekStart', '<=', date)
    .where('weekEnd', '>=', date);
  return {
    time: date,
    fieldNames: DEAL_COLUMNS,
    positionSchema: idSchema,

    readLatestRevision: async () =>
      (
        await database
          .selectNoFrom(selectLatestRevision(retailerId).as('revision'))
          .executeTakeFirstOrThrow()
      ).revision,

    scanRecords: ({minStartTime, maxStartTime, maxRevision, position, limit}) =>
      (position ? currentDeals.where('id', '>', position) : currentDeals)
        .select([...DEAL_COLUMNS, 'id as position'])
        .where('weekStart', '>', getCalendarDate(minStartTime, 'UTC'))
        .where('weekStart', '<=', getCalendarDate(maxStartTime, 'UTC'))
        .where(
          sql<boolean>`not exists (
            select from deal_changes where deal_id = id and retailer_id = ${retailerId} and revision > ${maxRevision})`,
        )
        .orderBy('id')
        .limit(limit)
        .execute(),

    listChanges: ({minRevision, maxRevision, limit}) =>
      database
        .selectFrom('dealChanges')
        .select(['dealId as id', 'revision'])
        .where('retailerId', '=', retailerId)
        .where('revision', '>', minRevision)
        .where('revision', '<=', maxRevision)
        .where(
          sql<boolean>`(created_revision <= ${minRevision} or ${currentDeals
            .select(sql.lit(true).as('isCurrent'))
            .where(sql<boolean>`id = deal_id`)})`,
        )
        .orderBy('revision')
        .limit(limit)
        .execute(),

    findCurrentRecords: ids =>
      currentDeals
        .select(DEAL_COLUMNS)
        .where(sql<boolean>`id = any(${ids})`)
        .execute(),
  };
}
