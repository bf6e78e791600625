import {
  compareItemOrder,
  ITEM_DETAIL_FIELDS,
  SECOND_MS,
} from '@cartpenny/domain';
import {omit} from 'es-toolkit/object/omit';
import fc from 'fast-check';
import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import {createTestUser, startTestServer} from '../../../dev/testing';
import {LIST_QUEUE_NAME} from './ListSyncService';
import {
  addTexts,
  createSharedList,
  createTexts,
  findItem,
  getItems,
  getListState,
  startSignedInApp,
  stopApps,
  syncApps,
} from './testing/listApps';
import {applyRandomEdit, createStepArbitrary} from './testing/randomEdits';

const ORDERS = ['012', '021', '102', '120', '201', '210'];

let server;
let owner;
let apps;

beforeAll(async () => {
  server = await startTestServer();
});

async function startApps() {
  stopApps();
  owner = await createTestUser(server);
  apps = await Promise.all(
    [{email: owner.email}, {}, {}].map(options =>
      startSignedInApp(server, options),
    ),
  );
}

afterAll(() => {
  stopApps();
  return server.stop();
});

async function reconnectApps(...orderedApps) {
  server.clock.offsetMs += SECOND_MS;
  for (const app of orderedApps) {
    app.device.network.setConnected(true);
    await syncApps(app);
  }
  await syncApps(...orderedApps);
}

/** Returns `operations` as 1.2.0 sends them: without the newer fields, and with a new id for each restored item. */
function convertToLegacy(operations) {
  const newIdsById = {};
  return operations.map(({edit, ...operation}) => {
    if (edit.kind === 'addItem') {
      newIdsById[edit.itemId] = randomUUID();
    }
    return {
      ...operation,
      edit: {
        ...omit(edit, ['duplicateIds', 'seenVersions']),
        itemId: newIdsById[edit.itemId] ?? edit.itemId,
        fields: omit(edit.fields ?? {}, [...ITEM_DETAIL_FIELDS, 'scanCount']),
      },
    };
  });
}

/** Copies the list's rows, with only its owner as a member, and returns the copy's id. */
async function copyList(sourceId) {
  const listId = randomUUID();
  for (const [tableName, column, condition = 'true'] of [
    ['lists', 'id'],
    ['list_members', 'list_id', "role = 'owner'"],
    ['list_items', 'list_id'],
  ]) {
    await sql`
      insert into ${sql.table(tableName)}
      select (jsonb_populate_record(source, ${{[column]: listId}})).*
      from ${sql.table(tableName)} as source
      where ${sql.ref(column)} = ${sourceId} and ${sql.raw(condition)}`.execute(
      server.database,
    );
  }
  return listId;
}

/** Sends each batch to the list, deletes the list and returns what it held. */
async function replayBatches(listId, batches) {
  const {lists} = owner.api;
  for (const batch of batches.filter(({length}) => length > 0)) {
    const operations = batch.map(operation => ({...operation, listId}));
    const {results} = await lists.applyOperations({body: {operations}});
    expect(results.filter(({error}) => error)).toEqual([]);
  }
  const {list, items} = await lists.getChanges({params: {listId}, query: {}});
  await server.database.deleteFrom('lists').where('id', '=', listId).execute();
  await server.database.deleteFrom('rateLimits').execute();
  return [items.sort(compareItemOrder), list.allergenIds, list.aisleOrders];
}

test('every order of reconnection gives one result, also if one device is a 1.2.0 app', async () => {
  await startApps();
  const stepsArbitrary = fc.array(createStepArbitrary(), {
    minLength: 15,
    maxLength: 15,
  });
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, stepsArbitrary, async (...rounds) => {
      const listId = await createSharedList(apps, createTexts('Staple', 3));
      for (const steps of rounds) {
        await reconnectApps(...apps);
        apps.forEach(app => app.device.network.setConnected(false));
        for (const step of steps) {
          server.clock.offsetMs += SECOND_MS;
          await applyRandomEdit(apps[step.appIndex], listId, step);
        }
      }
      server.clock.offsetMs += SECOND_MS;
      const queues = await Promise.all(
        apps.map(({services: {outbox, database}}) =>
          outbox.listOperations(database, LIST_QUEUE_NAME, -1),
        ),
      );
      for (const batches of [
        queues,
        queues.with(2, convertToLegacy(queues[2])),
      ]) {
        const results = await Promise.all(
          ORDERS.map(async order =>
            replayBatches(
              await copyList(listId),
              Array.from(order, index => batches[index]),
            ),
          ),
        );
        results.forEach(result => expect(result).toEqual(results[0]));
      }
      await getListState(apps[0]).deleteList(listId);
      await reconnectApps(...apps);
    }),
    {seed: 21, numRuns: 10, unbiased: true, endOnFailure: true},
  );
});

describe.each([
  ['A', [0, 1]],
  ['B', [1, 0]],
])('when %s reconnects first', (_name, order) => {
  let listId;
  beforeAll(startApps);

  const syncMembers = () => reconnectApps(...order.map(index => apps[index]));
  const add =
    (...texts) =>
    app =>
      addTexts(app, listId, texts);
  const update = (text, fields) => app =>
    getListState(app).updateItem(
      listId,
      findItem(app, listId, text).id,
      fields,
    );
  const remove = text => app =>
    getListState(app).deleteItems(listId, [findItem(app, listId, text).id]);
  const clear = app => getListState(app).clearCheckedItems(listId);
  const undo = runStep => async app => (await runStep(app)).undo();
  const SWISS = {text: 'swiss cheese', quantity: 2};

  async function expectItems(expectedItems) {
    await syncMembers();
    const {items} = await apps[0].services.api.lists.getChanges({
      params: {listId},
      query: {},
    });
    expect([
      items.sort(compareItemOrder),
      ...order.map(index => getItems(apps[index], listId)),
    ]).toMatchObject(Array(3).fill(expectedItems));
  }

  /** B edits after A, on a list with a checked "cheese". */
  async function editOffline(...stepsByApp) {
    listId = await createSharedList(apps.slice(0, 2), ['cheese']);
    await update('cheese', {checked: true})(apps[0]);
    await syncMembers();
    order.forEach(index => apps[index].device.network.setConnected(false));
    for (const [index, steps] of stepsByApp.entries()) {
      for (const runStep of steps) {
        server.clock.offsetMs += SECOND_MS;
        await runStep(apps[index]);
      }
    }
  }

  test.each([
    [
      'Clear checked spares a later uncheck',
      [clear],
      [update('cheese', {checked: false})],
      [{checked: false}],
    ],
    [
      'Clear checked spares an earlier uncheck',
      [update('cheese', {checked: false})],
      [clear],
      [{checked: false}],
    ],
    [
      'Undo keeps an edit',
      [undo(remove('cheese'))],
      [update('cheese', SWISS)],
      [SWISS],
    ],
    [
      'retyping keeps a later edit',
      [add('cheese')],
      [update('cheese', SWISS)],
      [{...SWISS, checked: false}],
    ],
    [
      'retyping keeps an earlier edit',
      [update('cheese', SWISS)],
      [add('cheese')],
      [{...SWISS, checked: false}],
    ],
    [
      'clearing and adding again keeps an edit',
      [clear, add('cheese')],
      [update('cheese', SWISS)],
      [{...SWISS, checked: false}],
    ],
    [
      'a rename frees the old name',
      [update('cheese', SWISS), add('cheese')],
      [update('cheese', {note: 'sliced'})],
      [
        {...SWISS, note: 'sliced'},
        {text: 'cheese', note: null},
      ],
    ],
    [
      'two spellings give one row',
      [clear, add('eggs'), update('eggs', {quantity: 2})],
      [add('Egg'), update('Egg', {note: 'large'})],
      [{text: 'eggs', quantity: 2, note: 'large'}],
    ],
    [
      "deleting one's own addition keeps the other's",
      [clear, add('eggs')],
      [add('eggs'), remove('eggs')],
      [{text: 'eggs'}],
    ],
  ])('%s', async (_title, stepsOfA, stepsOfB, expectedItems) => {
    await editOffline(stepsOfA, stepsOfB);
    await expectItems(expectedItems);
  });

  test('a row that both added is edited, restored and cleared as one', async () => {
    await editOffline([clear, add('eggs')], [add('eggs', 'eggs', 'eggs')]);
    await expectItems([{quantity: 3}]);
    const deletion = await remove('eggs')(apps[0]);
    await expectItems([]);
    await deletion.undo();
    await expectItems([{quantity: 3}]);
    const fields = {text: 'brown eggs', quantity: 2, checked: true};
    await update('eggs', fields)(apps[1]);
    await expectItems([fields]);
    await clear(apps[0]);
    await expectItems([]);
  });
});
