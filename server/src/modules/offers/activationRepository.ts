import type {Activation} from '@cartpenny/domain';
import {sql, type Expression, type Insertable} from 'kysely';
import type {Database, Tables} from '../../database/schema';
import type {StoredUser} from '../auth';

export type NewActivation = Insertable<Tables['activations']>;

export type StoredActivation = Activation & {receivedAt: string};

/** An existing activation keeps its time and amount. */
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

type ActivationOwner = Pick<StoredUser, 'id' | 'authSubject'>;

function selectActivations(
  database: Database,
  user: ActivationOwner,
  condition: Expression<boolean>,
): Promise<StoredActivation[]> {
  return database
    .selectFrom('activations')
    .innerJoin('offers', 'offers.id', 'activations.offerId')
    .leftJoin('redemptions', join =>
      join
        .onRef('redemptions.offerId', '=', 'activations.offerId')
        .on('authSubject', '=', user.authSubject),
    )
    .select([
      'activations.offerId',
      'activatedAt',
      'receivedAt',
      'activations.amountCents',
      'couponCode',
      sql<number>`coalesce(redeemed_count, 0)`.as('redeemedCount'),
    ])
    .where('userId', '=', user.id)
    .where(condition)
    .orderBy('activatedAt', 'desc')
    .execute();
}

/** Lists the user's activations of offers that end at or after `minEndsAt`, newest first. */
export function listActivations(
  database: Database,
  user: ActivationOwner,
  minEndsAt: Date,
): Promise<StoredActivation[]> {
  return selectActivations(database, user, sql`offers.ends_at >= ${minEndsAt}`);
}

export async function findActivation(
  database: Database,
  user: ActivationOwner,
  offerId: string,
): Promise<StoredActivation | undefined> {
  return (
    await selectActivations(database, user, sql`offers.id = ${offerId}`)
  )[0];
}
