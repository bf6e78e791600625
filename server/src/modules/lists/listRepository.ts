import type {ListHeader, ListOperation, ListRecord} from '@cartpenny/domain';
import {
  publishChange,
  selectChangeNotification,
} from '../../database/changeFeed';
import {CURRENT_GENERATION} from '../../database/generation';
import type {Database} from '../../database/schema';
import {buildItemUpsert} from './itemRepository';
import type {StoredItem} from './listTables';
import {insertMember} from './memberRepository';

/** `revision` is a cursor: the stored revision plus `generation`. */
type StoredListHeader = ListHeader & {generation: number};

export type StoredList = ListRecord & {revision: number};

export function getListTopic(listId: string): string {
  return `lists:${listId}`;
}

/** Serializes the changes of one list, so that its revisions commit in order. */
export function lockList(
  transaction: Database,
  listId: string,
): Promise<StoredList | undefined> {
  return transaction
    .selectFrom('lists')
    .selectAll()
    .where('id', '=', listId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

/** Returns the lists of which the user is a member, oldest first, or only `listId` among them. */
export async function listHeaders(
  database: Database,
  memberId: string,
  listId?: string,
): Promise<StoredListHeader[]> {
  const rows = await database
    .selectFrom('listMembers as membership')
    .innerJoin('lists', 'lists.id', 'membership.listId')
    .innerJoin('listMembers as member', 'member.listId', 'lists.id')
    .innerJoin('users', 'users.id', 'member.userId')
    .selectAll('lists')
    .select(['member.userId', 'member.role', 'member.joinedAt', 'displayName'])
    .select('membership.isMuted')
    .select(CURRENT_GENERATION.as('generation'))
    .where('membership.userId', '=', memberId)
    .$if(listId !== undefined, query => query.where('lists.id', '=', listId!))
    .orderBy('lists.createdAt')
    .orderBy('member.role', 'desc')
    .orderBy('member.joinedAt')
    .orderBy('member.userId')
    .execute();
  const headersById = new Map<string, StoredListHeader>();
  for (const {userId, displayName, role, joinedAt, ...list} of rows) {
    const members = headersById.get(list.id)?.members ?? [];
    members.push({userId, displayName, role, joinedAt});
    headersById.set(list.id, {
      ...list,
      revision: list.generation + list.revision,
      members,
    });
  }
  return [...headersById.values()];
}

/** Returns the lists of which the user is a member or an item's latest editor. */
export async function listJoinedOrEditedListIds(
  database: Database,
  userId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('listMembers')
    .select('listId')
    .where('userId', '=', userId)
    .union(
      database
        .selectFrom('listItems')
        .select('listId')
        .where('updatedBy', '=', userId),
    )
    .execute();
  return rows.map(({listId}) => listId);
}

export async function insertList(
  transaction: Database,
  list: ListRecord,
  now: Date,
): Promise<void> {
  await transaction
    .insertInto('lists')
    .values({...list, revision: 0})
    .execute();
  await insertMember(transaction, list.id, list.ownerId, 'owner', now);
}

/** Reduces a deleted list to its tombstone. */
export async function eraseListContent(
  transaction: Database,
  listId: string,
): Promise<void> {
  for (const table of ['listItems', 'listMembers'] as const) {
    await transaction.deleteFrom(table).where('listId', '=', listId).execute();
  }
  await transaction
    .updateTable('lists')
    .set({name: ''})
    .where('id', '=', listId)
    .execute();
}

/** Saves `changes` under a new revision and wakes the list's polls. Returns that revision, or undefined if the list has no row. */
export async function publishRevision(
  transaction: Database,
  listId: string,
  changes: Partial<ListRecord> = {},
): Promise<number | undefined> {
  const list = await transaction
    .updateTable('lists')
    .set(builder => ({...changes, revision: builder('revision', '+', 1)}))
    .where('id', '=', listId)
    .returning('revision')
    .executeTakeFirst();
  await publishChange(transaction, getListTopic(listId));
  return list?.revision;
}

function listTimesMs(operations: ListOperation[]): number[] {
  return operations.map(({updatedAt}) => Date.parse(updatedAt));
}

/** Returns the operation ids of each earlier batch that applied one of `operations`. */
export async function findAppliedOperationIds(
  database: Database,
  listId: string,
  operations: ListOperation[],
): Promise<string[]> {
  const batches = await database
    .selectFrom('listBatches')
    .select('operationIds')
    .where('listId', '=', listId)
    .where(
      'maxUpdatedAt',
      '>=',
      new Date(Math.min(...listTimesMs(operations))).toISOString(),
    )
    .where('operationIds', '&&', ({val}) => val(operations.map(({id}) => id)))
    .execute();
  return batches.flatMap(({operationIds}) => operationIds);
}

/** Saves a locked list, its applied operations and its changed items at `list.revision`, and wakes its polls, in one statement. */
export async function saveBatch(
  transaction: Database,
  list: StoredList,
  operations: ListOperation[],
  items: StoredItem[],
  appliedAt: Date,
): Promise<void> {
  const {id: listId, revision} = list;
  await transaction
    .with('savedList', query =>
      query.updateTable('lists').set(list).where('id', '=', listId),
    )
    .with('savedBatch', query =>
      query.insertInto('listBatches').values({
        listId,
        revision,
        operationIds: operations.map(({id}) => id),
        maxUpdatedAt: new Date(Math.max(...listTimesMs(operations))),
        appliedAt,
      }),
    )
    .with('savedItems', () => buildItemUpsert(listId, revision, items))
    .selectNoFrom(
      selectChangeNotification(getListTopic(listId)).as('notification'),
    )
    .execute();
}

export async function deleteBatches(
  database: Database,
  appliedBefore: Date,
): Promise<void> {
  await database
    .deleteFrom('listBatches')
    .where('appliedAt', '<', appliedBefore.toISOString())
    .execute();
}
