import {offerSchema, type Offer} from '@cartpenny/domain';
import {sql, type Selectable, type SelectQueryBuilder} from 'kysely';
import {CURRENT_GENERATION} from '../../database/generation';
import type {Database, Tables} from '../../database/schema';

const OFFER_COLUMNS = offerSchema.keyof().options;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

interface FeedQuery {
  region: string;
  now: Date;
}

interface FeedPageQuery extends FeedQuery {
  /** The id of the previous page's last offer. */
  cursor?: string;
  limit: number;
}

function selectCurrentOffers(
  database: Database,
  {region, now}: FeedQuery,
): SelectQueryBuilder<Tables, 'offers', object> {
  return database
    .selectFrom('offers')
    .where(sql<boolean>`${region} = any(regions)`)
    .where(sql<boolean>`${now} between starts_at and ends_at`);
}

export function listCurrentOffers(
  database: Database,
  query: FeedPageQuery,
): Promise<Offer[]> {
  return selectCurrentOffers(database, query)
    .select(OFFER_COLUMNS)
    .where('id', '>', query.cursor ?? NIL_UUID)
    .orderBy('id')
    .limit(query.limit)
    .execute();
}

export async function calculateFeedVersion(
  database: Database,
  query: FeedQuery,
): Promise<string> {
  const {version} = await selectCurrentOffers(database, query)
    .select(
      sql<string>`coalesce(sum(hashint8extended(revision, ${CURRENT_GENERATION})), 0)::text`.as(
        'version',
      ),
    )
    .executeTakeFirstOrThrow();
  return version;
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

export async function isOfferImage(
  database: Database,
  key: string,
): Promise<boolean> {
  const offer = await database
    .selectFrom('offers')
    .select('id')
    .where('imageKey', '=', key)
    .limit(1)
    .executeTakeFirst();
  return offer !== undefined;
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
