import {
  compareItemOrder,
  shoppingListSchema,
  type ShoppingList,
} from '@cartpenny/domain';
import type {Database} from '../../database/schema';
import {recordListDeletion} from './departureService';
import {anonymizeItems, listCurrentItems} from './itemRepository';
import {
  listHeaders,
  listJoinedOrEditedListIds,
  lockList,
  publishRevision,
} from './listRepository';
import {deleteMember} from './memberRepository';

export async function exportUserLists(
  transaction: Database,
  userId: string,
): Promise<ShoppingList[]> {
  const lists: ShoppingList[] = [];
  for (const list of await listHeaders(transaction, userId)) {
    const items = await listCurrentItems(transaction, list.id);
    lists.push(
      shoppingListSchema.parse({...list, items: items.sort(compareItemOrder)}),
    );
  }
  return lists;
}

/**
 * Removes a user from lists and items under new revisions, so that other members' devices see it.
 * Call it after `lockUser`, in the transaction that deletes the user; the cascade then deletes the owned lists.
 */
export async function prepareListsForAccountDeletion(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<void> {
  const listIds = await listJoinedOrEditedListIds(transaction, userId);
  // A fixed lock order prevents a deadlock between two deletions.
  for (const listId of listIds.sort()) {
    await publishRevision(transaction, listId);
    const list = await lockList(transaction, listId);
    if (list?.ownerId === userId) {
      await recordListDeletion(transaction, list, now);
    } else if (list) {
      await deleteMember(transaction, listId, userId);
      await anonymizeItems(transaction, listId, list.revision, userId);
    }
  }
}
