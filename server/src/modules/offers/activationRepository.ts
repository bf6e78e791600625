import type {Offer} from '@cartpenny/domain';
import {sql, type Expression, type Insertable} from 'kysely';
import type {Database, Tables} from '../../database/schema';
import {lockOfferWrites, OFFER_COLUMNS} from './offerRepository';

export type NewActivation = Insertable<Tables['activations']>;

/** An activation with its offer's current columns. */
export interface ActivationRow extends Offer {
  couponCode: string | null;
  version: number;
  offerVersion: number;
  activatedCents: number;
  activatedAt: string;
  receivedAt: string;
  redeemedCount: number;
}

/** An existing activation keeps its time and version. */
export async function insertActivations(
  database: Database,
  activations: NewActivation[],
): Promise<void> {
  if (activations.length > 0) {
    await database
      .insertInto('activations')
      // A fixed order prevents a deadlock between two devices' batches.
      .values(
        activations.toSorted((left, right) =>
          left.offerId.localeCompare(right.offerId),
        ),
      )
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}

export async function listFullOfferIds(
  database: Database,
  offerIds: string[],
): Promise<string[]> {
  const rows = await database
    .selectFrom('offers')
    .select('id')
    .where(sql<boolean>`id = any(${offerIds}) and is_full`)
    .execute();
  return rows.map(({id}) => id);
}

export async function markFullOffers(
  transaction: Database,
  offerIds: string[],
): Promise<void> {
  const hasReachedCap = sql`id = any(${offerIds}) and not is_full
    and max_activation_count <= (select count(*) from activations where offer_id = offers.id)`;
  const {rows} = await sql`select from offers where ${hasReachedCap}`.execute(
    transaction,
  );
  if (rows.length > 0) {
    await lockOfferWrites(transaction);
    await sql`update offers set is_full = true where ${hasReachedCap}`.execute(
      transaction,
    );
  }
}

function selectActivationRows(
  database: Database,
  userId: string,
  condition: Expression<boolean>,
): Promise<ActivationRow[]> {
  return database
    .selectFrom('activations')
    .innerJoin('offers', 'offers.id', 'activations.offerId')
    .leftJoin('redemptions', join =>
      join
        .onRef('redemptions.offerId', '=', 'activations.offerId')
        .on(
          'redemptions.authSubject',
          '=',
          sql<string>`(select coalesce(mailbox_subject, auth_subject) from users where id = ${userId})`,
        ),
    )
    .select(OFFER_COLUMNS.map(column => `offers.${column}` as const))
    .select([
      'couponCode',
      'version',
      'offerVersion',
      'activations.amountCents as activatedCents',
      'activatedAt',
      'receivedAt',
      sql<number>`coalesce(redeemed_count, 0)`.as('redeemedCount'),
    ])
    .where('userId', '=', userId)
    .where(condition)
    .orderBy('activatedAt', 'desc')
    .execute();
}

export function listActivationRows(
  database: Database,
  userId: string,
  minEndsAt: Date,
): Promise<ActivationRow[]> {
  return selectActivationRows(
    database,
    userId,
    sql`${minEndsAt} <= (
      select max(ends_at) from offer_versions
      where offer_id = activations.offer_id and version >= activations.offer_version)`,
  );
}

export function findActivationRows(
  database: Database,
  userId: string,
  offerIds: string[],
): Promise<ActivationRow[]> {
  return selectActivationRows(
    database,
    userId,
    sql`activations.offer_id = any(${offerIds})`,
  );
}
