import {
  DAY_MS,
  MAX_LIST_COUNT,
  MAX_LIST_ITEM_COUNT,
  MAX_OPERATION_BATCH_SIZE,
} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import {createTestUser, startTestServer} from '../../../../dev/testing';
import {lockUser} from '../auth/userRepository';
import {
  exportUserLists,
  prepareListsForAccountDeletion,
} from './accountDataService';
import {listJobHandlers} from './listJobs';
import {
  createAddEdit,
  createTestList,
  createTestOperation,
  sendEdits,
  sendOperations,
} from './testing/listFactories';

const CREATE_EDIT = {
  kind: 'createList',
  fields: {name: 'Party', type: 'event'},
};

let server;
let owner;
let member;
let listId;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  [owner, member] = [
    await createTestUser(server),
    await createTestUser(server),
  ];
  listId = await createTestList(owner, {members: [member]});
});
afterAll(() => server.stop());

const getChanges = (user, since = 0, timeoutSeconds = 0) =>
  user.api.lists.getChanges({params: {listId}, query: {since, timeoutSeconds}});

const createUpdateEdit = ({itemId}, fields) => ({
  kind: 'updateItem',
  itemId,
  fields,
});

test('a poll misses no item of four concurrent writers', async () => {
  const initialRevision = (await getChanges(member)).list.revision;
  const writers = Promise.all(
    [owner, member, owner, member].map(async user => {
      for (let index = 0; index < 15; index++) {
        expect(await sendEdits(user, listId, [createAddEdit('Milk')])).toEqual([
          null,
        ]);
      }
    }),
  );
  const receivedIds = new Set();
  let revision = initialRevision;
  while (revision < initialRevision + 60) {
    const {list, items} = await getChanges(member, revision, 25);
    items.forEach(({id}) => receivedIds.add(id));
    revision = list.revision;
  }
  await writers;
  expect([...receivedIds].sort()).toEqual(
    (await getChanges(owner)).items.map(({id}) => id).sort(),
  );
  expect(receivedIds.size).toBe(60);
});

test("a stranger's poll is refused", async () => {
  await expect(
    getChanges(await createTestUser(server), 1, 25),
  ).rejects.toMatchObject({code: 'list_not_found'});
});

test("a revision ahead of the server's receives the whole list", async () => {
  await sendEdits(owner, listId, [createAddEdit('Milk')]);
  expect(await getChanges(owner, 999)).toMatchObject({
    isReset: true,
    items: [{text: 'Milk'}],
  });
});

test('a replayed create does not restore a deleted list, even after its id is forgotten', async () => {
  const partyId = randomUUID();
  const operations = [CREATE_EDIT, createAddEdit('Cake')].map(edit =>
    createTestOperation(partyId, edit),
  );
  await sendOperations(owner, operations);
  await sendEdits(owner, partyId, [{kind: 'deleteList'}]);
  expect(await sendOperations(owner, operations)).toEqual([null, null]);

  await listJobHandlers[0].run({
    ...server.context,
    clock: {now: () => new Date(Date.now() + 91 * DAY_MS)},
  });
  expect(await sendOperations(owner, operations)).toEqual([
    null,
    'list_not_found',
  ]);
  expect((await owner.api.lists.listLists()).lists).toMatchObject([
    {id: listId},
  ]);
});

test('Clear checked spares an item that was unchecked, also when it is replayed after a new check', async () => {
  const additions = ['Milk', 'Eggs'].map(text =>
    createAddEdit(text, {checked: true}),
  );
  await sendEdits(owner, listId, additions);
  const clearOperations = additions.map(({itemId}) =>
    createTestOperation(listId, {kind: 'deleteItemIfChecked', itemId}),
  );
  await sendEdits(member, listId, [
    createUpdateEdit(additions[0], {checked: false}),
  ]);
  await sendOperations(owner, clearOperations);
  await sendEdits(member, listId, [
    createUpdateEdit(additions[0], {checked: true}),
  ]);
  await sendOperations(owner, clearOperations);
  expect((await getChanges(owner)).items).toMatchObject([
    {text: 'Milk', checked: true},
  ]);
});

test('an edit from the future loses to a later edit, also when it is replayed', async () => {
  const addition = createAddEdit('Milk');
  await sendEdits(owner, listId, [addition]);
  const sendQuantity = (user, quantity, overrides) =>
    sendOperations(user, [
      createTestOperation(
        listId,
        createUpdateEdit(addition, {quantity}),
        overrides,
      ),
    ]);
  const futureStamp = {id: randomUUID(), updatedAt: '2099-01-01T00:00:00Z'};
  await sendQuantity(owner, 2, futureStamp);
  await sendQuantity(member, 3);
  await sendQuantity(owner, 2, futureStamp);
  expect((await getChanges(owner)).items).toMatchObject([
    {quantity: 3, updatedBy: member.id},
  ]);
});

test('a batch from a device at revision 0 is answered with its tombstones', async () => {
  const addition = createAddEdit('Milk');
  await sendEdits(owner, listId, [addition]);
  const deletion = {kind: 'deleteItem', itemId: addition.itemId};
  const {changes} = await owner.api.lists.applyOperations({
    body: {operations: [createTestOperation(listId, deletion)]},
  });
  expect(changes).toMatchObject([{items: [{text: 'Milk', deleted: true}]}]);
});

test('concurrent copies of a batch that creates a list apply once', async () => {
  listId = randomUUID();
  const operations = [CREATE_EDIT, createAddEdit('Cake')].map(edit =>
    createTestOperation(listId, edit),
  );
  const errorCodes = await Promise.all(
    [1, 2, 3].map(() => sendOperations(owner, operations)),
  );
  expect(errorCodes.flat()).toEqual(Array(6).fill(null));
  expect(await getChanges(owner)).toMatchObject({
    list: {revision: 1},
    items: [{text: 'Cake'}],
  });
});

test('only members edit, only the owner deletes, and a refusal blocks no other operation', async () => {
  const stranger = await createTestUser(server);
  const edits = [CREATE_EDIT, {kind: 'deleteList'}, createAddEdit('Milk')];
  const response = await stranger.api.lists.applyOperations({
    body: {operations: edits.map(edit => createTestOperation(listId, edit))},
  });
  expect(response).toMatchObject({
    changes: [],
    results: edits.map(() => ({error: {code: 'list_not_found'}})),
  });
  expect(await sendEdits(member, listId, edits)).toEqual([
    null,
    'list_owner_only',
    null,
  ]);
  expect(await getChanges(owner)).toMatchObject({
    list: {name: 'Groceries', ownerId: owner.id},
    items: [{text: 'Milk'}],
  });
});

test('an item past the limit is refused until another is deleted', async () => {
  const additions = Array.from({length: MAX_LIST_ITEM_COUNT}, () =>
    createAddEdit('Milk'),
  );
  for (
    let index = 0;
    index < additions.length;
    index += MAX_OPERATION_BATCH_SIZE
  ) {
    await sendEdits(
      owner,
      listId,
      additions.slice(index, index + MAX_OPERATION_BATCH_SIZE),
    );
  }
  expect(
    await sendEdits(member, listId, [
      createAddEdit('Eggs'),
      {kind: 'deleteItem', itemId: additions[0].itemId},
      createAddEdit('Bread'),
      createAddEdit('Jam'),
    ]),
  ).toEqual(['item_limit', null, null, 'item_limit']);
});

test('concurrent creates and a join stop at the list limit', async () => {
  const errorCodes = await Promise.all(
    Array.from({length: MAX_LIST_COUNT + 1}, () =>
      sendEdits(member, randomUUID(), [CREATE_EDIT]),
    ),
  );
  expect(errorCodes.flat().filter(Boolean)).toEqual([
    'list_limit',
    'list_limit',
  ]);
  await expect(
    createTestList(owner, {members: [member]}),
  ).rejects.toMatchObject({code: 'list_limit'});
});

test("deleting an account ends its lists and memberships, and reaches other members' polls", async () => {
  await createTestList(member, {name: 'Party', members: [owner]});
  await sendEdits(member, listId, [createAddEdit('Milk')]);
  expect(await exportUserLists(server.database, member.id)).toMatchObject([
    {name: 'Groceries', items: [{text: 'Milk'}]},
    {name: 'Party', items: []},
  ]);
  const poll = getChanges(owner, (await getChanges(owner)).list.revision, 25);

  await server.database.transaction().execute(async transaction => {
    await lockUser(transaction, member.id);
    await prepareListsForAccountDeletion(
      transaction,
      member.id,
      server.clock.now(),
    );
    await transaction.deleteFrom('users').where('id', '=', member.id).execute();
  });

  expect(await poll).toMatchObject({
    list: {members: [{userId: owner.id}]},
    items: [{text: 'Milk', updatedBy: null}],
  });
  expect((await owner.api.lists.listLists()).lists).toMatchObject([
    {id: listId},
  ]);
});
