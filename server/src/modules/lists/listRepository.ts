import {
  listHeaderSchema,
  type ListHeader,
  type ListMember,
  type ListOperation,
  type ListRecord,
} from '@cartpenny/domain';
import {mapKeys, snakeCase} from 'es-toolkit';
import {
  sql,
  type Expression,
  type Insertable,
  type SelectQueryBuilder,
} from 'kysely';
import {
  publishChange,
  selectChangeNotification,
} from '../../database/changeFeed';
import {CURRENT_GENERATION} from '../../database/generation';
import {prepareQuery} from '../../database/prepareQuery';
import type {Database, Tables} from '../../database/schema';
import {buildItemUpsert, serializeItems} from './itemRepository';
import type {StoredItem} from './listTables';
import {insertMember} from './memberRepository';

/** `revision` is a cursor: the stored revision plus `generation`. */
type StoredListHeader = ListHeader & {generation: number};

export type StoredList = ListRecord & {revision: number};

/** A list's header with one of its members. */
type HeaderRow = Omit<StoredListHeader, 'members'> & ListMember;

const LIST_COLUMNS = listHeaderSchema
  .keyof()
  .exclude(['members', 'isMuted']).options;
const STORED_COLUMNS = [...LIST_COLUMNS, 'settingVersions'] as const;

export function getListTopic(listId: string): string {
  return `lists:${listId}`;
}

const selectListForUpdate = prepareQuery(
  (database, listId: Expression<string>) =>
    database
      .selectFrom('lists')
      .select(STORED_COLUMNS)
      .where('id', '=', listId)
      .forNoKeyUpdate(),
);

/** Serializes the changes of one list, so that its revisions commit in order. */
export async function lockList(
  transaction: Database,
  listId: string,
): Promise<StoredList | undefined> {
  return (await selectListForUpdate(transaction, listId))[0];
}

function selectHeaderRows(
  database: Database,
  memberId: Expression<string> | string,
): SelectQueryBuilder<Tables, 'lists', HeaderRow> {
  return database
    .selectFrom('listMembers as membership')
    .innerJoin('lists', 'lists.id', 'membership.listId')
    .innerJoin('listMembers as member', 'member.listId', 'lists.id')
    .innerJoin('users', 'users.id', 'member.userId')
    .select(LIST_COLUMNS.map(column => `lists.${column}` as const))
    .select(['member.userId', 'member.role', 'member.joinedAt', 'displayName'])
    .select('membership.isMuted')
    .select(CURRENT_GENERATION.as('generation'))
    .where('membership.userId', '=', memberId)
    .orderBy('lists.createdAt')
    .orderBy('member.role', 'desc')
    .orderBy('member.joinedAt')
    .orderBy('member.userId');
}

const selectListHeaderRows = prepareQuery(
  (database, memberId: Expression<string>, listId: Expression<string>) =>
    selectHeaderRows(database, memberId).where('lists.id', '=', listId),
);

function groupHeaderRows(rows: HeaderRow[]): StoredListHeader[] {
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

/** Returns the lists of which the user is a member, oldest first. */
export async function listHeaders(
  database: Database,
  memberId: string,
): Promise<StoredListHeader[]> {
  return groupHeaderRows(await selectHeaderRows(database, memberId).execute());
}

/** Returns undefined unless the user is a member. */
export async function findHeader(
  database: Database,
  memberId: string,
  listId: string,
): Promise<StoredListHeader | undefined> {
  const rows = await selectListHeaderRows(database, memberId, listId);
  return groupHeaderRows(rows)[0];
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

const selectOverlappingBatches = prepareQuery(
  (
    database,
    listId: Expression<string>,
    operationIds: Expression<string[]>,
    minUpdatedAt: Expression<string>,
  ) =>
    database
      .selectFrom('listBatches')
      .select('operationIds')
      .where('listId', '=', listId)
      .where('maxUpdatedAt', '>=', minUpdatedAt)
      .where('operationIds', '&&', operationIds),
);

/** Returns the operation ids of each earlier batch that applied one of `operations`. */
export async function findAppliedOperationIds(
  database: Database,
  listId: string,
  operations: ListOperation[],
): Promise<string[]> {
  const batches = await selectOverlappingBatches(
    database,
    listId,
    operations.map(({id}) => id),
    new Date(Math.min(...listTimesMs(operations))).toISOString(),
  );
  return batches.flatMap(({operationIds}) => operationIds);
}

const writeBatch = prepareQuery(
  (
    database,
    listJson: Expression<string>,
    batchJson: Expression<string>,
    itemsJson: Expression<string>,
    topic: Expression<string>,
  ) => {
    const assignments = STORED_COLUMNS.map(snakeCase).map(
      name => `${name} = saved.${name}`,
    );
    return database
      .with(
        'savedList',
        () => sql`(
          update lists set ${sql.raw(assignments.join())}
          from json_populate_record(null::lists, ${listJson}) saved where lists.id = saved.id)`,
      )
      .with(
        'savedBatch',
        () =>
          sql`(insert into list_batches select * from json_populate_record(null::list_batches, ${batchJson}))`,
      )
      .with('savedItems', () => buildItemUpsert(itemsJson))
      .selectNoFrom(selectChangeNotification(topic).as('notification'));
  },
);

function serializeRow<Table extends keyof Tables>(
  row: Insertable<Tables[Table]>,
): string {
  return JSON.stringify(mapKeys(row, (_value, key) => snakeCase(String(key))));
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
  await writeBatch(
    transaction,
    serializeRow<'lists'>({settingVersions: {}, ...list}),
    serializeRow<'listBatches'>({
      listId,
      revision,
      operationIds: operations.map(({id}) => id),
      maxUpdatedAt: new Date(Math.max(...listTimesMs(operations))),
      appliedAt,
    }),
    serializeItems(listId, revision, items),
    getListTopic(listId),
  );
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
