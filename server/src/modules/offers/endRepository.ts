import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../database/schema';
import {honoredUntil} from './versionRepository';

export interface EndedActivation {
  userId: string;
  title: string;
  cashBack: boolean;
}

/** Holds if the selected row of `offers` still runs, or will run, for any shopper. */
export function selectIsEndable(now: Date): RawBuilder<boolean> {
  return sql`(not is_ended_early and ${honoredUntil} >= ${now})`;
}

/** Ends every version of an offer. A scheduled offer keeps its dates. Returns false if it had already ended. */
export async function saveOfferEnd(
  transaction: Database,
  offerId: string,
  now: Date,
): Promise<boolean> {
  // `endsAt` is inclusive.
  const endsAt = sql<string>`least(ends_at, ${new Date(now.getTime() - 1)})`;
  const {numUpdatedRows} = await transaction
    .updateTable('offers')
    .set({
      endsAt: sql`case when starts_at > ${now} then ends_at else ${endsAt} end`,
      isEndedEarly: true,
      editedAt: now,
    })
    .where('id', '=', offerId)
    .where(selectIsEndable(now))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) {
    await transaction
      .updateTable('offerVersions')
      .set({endsAt})
      .where('offerId', '=', offerId)
      .execute();
  }
  return numUpdatedRows > 0;
}

/** Marks and returns up to `limit` activations whose shoppers have not been told of the end at `endedAt`. A restarted offer has none. */
export async function markEndNotified(
  transaction: Database,
  offerId: string,
  endedAt: string,
  limit: number,
): Promise<EndedActivation[]> {
  const isUnnotified = sql`(end_notified_at >= ${endedAt}) is not true`;
  // Users are locked before their activations, as account deletion locks them.
  const {rows} = await sql<EndedActivation>`
    with batch as (
      select user_id, title, cash_back from activations
      join offer_versions using (offer_id)
      join users on users.id = user_id
      where offer_id = ${offerId} and version = offer_version and ${isUnnotified}
        and (select is_ended_early from offers where id = ${offerId})
      limit ${limit} for key share of users
    )
    update activations set end_notified_at = ${endedAt} from batch
    where activations.offer_id = ${offerId} and activations.user_id = batch.user_id and ${isUnnotified}
    returning batch.*`.execute(transaction);
  return rows;
}
