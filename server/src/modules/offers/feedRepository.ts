import type {Offer} from '@cartpenny/domain';
import {sql} from 'kysely';
import {z} from 'zod';
import {CURRENT_GENERATION} from '../../database/generation';
import type {Database} from '../../database/schema';
import type {FeedSource} from '../sync';
import {
  OFFER_COLUMNS,
  selectCurrentOffers,
  selectOpenOffers,
  type FeedQuery,
} from './offerRepository';

const LATEST_REVISION = sql<number>`(select coalesce(max(revision), 0) from offer_changes)`;
const MAX_EPOCH_MICROSECONDS = 1e17;

/** The start in microseconds, which an ISO string would truncate, and `offers.revision`. */
const positionSchema = z.tuple([
  z.number().min(-MAX_EPOCH_MICROSECONDS).max(MAX_EPOCH_MICROSECONDS),
  z.int(),
]);
type OfferPosition = z.infer<typeof positionSchema>;

/** Scans newest first, as the app first shows offers, and then in import order, which keeps similar offers adjacent. */
export function createOfferFeedSource(
  database: Database,
  query: FeedQuery,
): FeedSource<Offer, OfferPosition> {
  const time = query.now.toISOString();
  return {
    time,
    fieldNames: OFFER_COLUMNS,
    positionSchema,

    readLatestRevision: async () =>
      (
        await database
          .selectNoFrom(LATEST_REVISION.as('revision'))
          .executeTakeFirstOrThrow()
      ).revision,

    scanRecords: ({minStartTime, maxStartTime, maxRevision, position, limit}) =>
      selectOpenOffers(database, query.region)
        .select(OFFER_COLUMNS)
        .select(
          sql<OfferPosition>`json_build_array(extract(epoch from starts_at) * 1000000, revision)`.as(
            'position',
          ),
        )
        .where('startsAt', '>', minStartTime.toISOString())
        .where(
          position
            ? sql<boolean>`(starts_at, revision) < (
                least(${maxStartTime}, timestamptz 'epoch' + ${position[0]} * interval '1 microsecond'), ${position[1]})`
            : sql<boolean>`starts_at <= ${maxStartTime}`,
        )
        .where('endsAt', '>=', time)
        .where(
          sql<boolean>`not exists (select from offer_changes where offer_id = id and revision > ${maxRevision})`,
        )
        .orderBy('startsAt', 'desc')
        .orderBy('revision', 'desc')
        .limit(limit)
        .execute(),

    listChanges: ({minRevision, maxRevision, limit}) =>
      database
        .selectFrom('offerChanges')
        .select(['offerId as id', 'revision'])
        .where('revision', '>', minRevision)
        .where('revision', '<=', maxRevision)
        .where(
          sql<boolean>`(created_revision <= ${minRevision} or ${selectCurrentOffers(
            database,
            query,
          )
            .select(sql.lit(true).as('isCurrent'))
            .where(sql<boolean>`id = offer_id`)})`,
        )
        .orderBy('revision')
        .limit(limit)
        .execute(),

    findCurrentRecords: ids =>
      selectCurrentOffers(database, query)
        .select(OFFER_COLUMNS)
        .where(sql<boolean>`id = any(${ids})`)
        .orderBy('revision')
        .execute(),
  };
}

/** Combines the latest edit, start and end of any region's offers, each of which is one index lookup. */
export function readFeedVersion(
  database: Database,
  {region, now}: FeedQuery,
): Promise<{version: string}> {
  return database
    .selectNoFrom(
      sql<string>`md5(row(
        ${region}::text,
        ${CURRENT_GENERATION},
        ${LATEST_REVISION},
        (select max(starts_at) from offers where starts_at <= ${now}),
        (select max(ends_at) from offers where ends_at < ${now})
      )::text)`.as('version'),
    )
    .executeTakeFirstOrThrow();
}
