import {offerSchema, type Offer} from '@cartpenny/domain';
import {sql, type Selectable, type SelectQueryBuilder} from 'kysely';
import type {Database, Tables} from '../../database/schema';

const OFFER_COLUMNS = offerSchema.keyof().options;

function selectCurrentOffers(
  database: Database,
  region: string,
  now: Date,
): SelectQueryBuilder<Tables, 'offers', object> {
  return database
    .selectFrom('offers')
    .where(sql<boolean>`${region} = any(regions)`)
    .where('startsAt', '<=', now.toISOString())
    .where('endsAt', '>=', now.toISOString());
}

interface OfferPageQuery {
  region: string;
  /** The id of the previous page's last offer. */
  cursor?: string;
  limit: number;
}

export function listCurrentOffers(
  database: Database,
  {region, cursor, limit}: OfferPageQuery,
  now: Date,
): Promise<Offer[]> {
  const query = selectCurrentOffers(database, region, now)
    .select(OFFER_COLUMNS)
    .orderBy('id')
    .limit(limit);
  return (cursor ? query.where('id', '>', cursor) : query).execute();
}

export async function calculateFeedVersion(
  database: Database,
  region: string,
  now: Date,
): Promise<string> {
  const {version} = await selectCurrentOffers(database, region, now)
    .select(
      sql<string>`coalesce(sum(hashint8extended(revision, 0)), 0)::text`.as(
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
