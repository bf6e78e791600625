import {groupBy} from 'es-toolkit';
import {sql, type RawBuilder, type Selectable} from 'kysely';
import type {Database, Tables} from '../../database/schema';

export type OfferVersion = Selectable<Tables['offerVersions']>;

/** When the selected row of `offers` ends for the last shopper. An edit can have shortened it for new shoppers only. */
export const honoredUntil: RawBuilder<string> = sql`(
  select max(ends_at) from offer_versions
  where offer_id = offers.id and version >= coalesce(
    (select min(offer_version) from activations where offer_id = offers.id), offers.version))`;

/** Returns each offer's versions, oldest first. */
export async function findVersionsByOfferId(
  database: Database,
  offerIds: string[],
): Promise<Partial<Record<string, OfferVersion[]>>> {
  if (offerIds.length === 0) {
    return {};
  }
  const versions = await database
    .selectFrom('offerVersions')
    .selectAll()
    .where(sql<boolean>`offer_id = any(${offerIds})`)
    .orderBy('version')
    .execute();
  return groupBy(versions, ({offerId}) => offerId);
}

/** The title under which the user activated the offer in `offerIdColumn`, or else its current title. */
export function selectActivatedTitle(
  userId: string,
  offerIdColumn: string,
): RawBuilder<string> {
  return sql`(
    select version.title from offers offer
    left join activations activation on activation.offer_id = offer.id and activation.user_id = ${userId}
    join offer_versions version on version.offer_id = offer.id
      and version.version = coalesce(activation.offer_version, offer.version)
    where offer.id = ${sql.ref(offerIdColumn)})`;
}
