import type {DeletionPreview} from '@cartpenny/domain';
import {sql} from 'kysely';
import type {Database} from '../../database/schema';
import {selectActivatedTitle} from '../offers';

export async function sumUnsettledPayoutCents(
  database: Database,
  userId: string,
): Promise<number> {
  const {amountCents} = await database
    .selectFrom('payouts')
    .select(sql<number>`coalesce(sum(amount_cents), 0)`.as('amountCents'))
    .where('userId', '=', userId)
    .where('status', '=', 'requested')
    .executeTakeFirstOrThrow();
  return amountCents;
}

export function listOwnedSharedLists(
  database: Database,
  userId: string,
): Promise<DeletionPreview['sharedLists']> {
  return database
    .selectFrom('lists')
    .innerJoin('listMembers', 'listMembers.listId', 'lists.id')
    .select(({fn}) => ['name', fn.countAll<number>().as('otherMemberCount')])
    .where('ownerId', '=', userId)
    .where('deleted', '=', false)
    .where('userId', '<>', userId)
    .groupBy('lists.id')
    .orderBy('name')
    .execute();
}

export async function deletePendingCode(
  transaction: Database,
  authSubject: string,
): Promise<void> {
  await transaction
    .deleteFrom('signInCodes')
    .where('authSubject', '=', authSubject)
    .execute();
}

/** Every personal row cascades from this one. */
export async function deleteUser(
  transaction: Database,
  userId: string,
): Promise<void> {
  await transaction.deleteFrom('users').where('id', '=', userId).execute();
}

export function findOfferTitles(
  database: Database,
  userId: string,
  offerIds: string[],
): Promise<{id: string; title: string}[]> {
  return database
    .selectFrom('offers')
    .select(['id', selectActivatedTitle(userId, 'offers.id').as('title')])
    .where(sql<boolean>`id = any(${offerIds})`)
    .execute();
}

export function findRetailerNames(
  database: Database,
  retailerIds: string[],
): Promise<{id: string; name: string}[]> {
  return database
    .selectFrom('retailers')
    .select(['id', 'name'])
    .where(sql<boolean>`id = any(${retailerIds})`)
    .execute();
}
