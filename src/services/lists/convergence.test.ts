import {compareItemOrder, HOUR_MS, ITEM_FIELDS} from '@cartpenny/domain';
import fc from 'fast-check';
import {createNetworkError} from '../../../dev/fakes/device';
import {startTestServer} from '../../../dev/testing';
import {
  addTexts,
  createSharedList,
  createTexts,
  getItems,
  getListState,
  startSignedInApp,
  stopApps,
  syncApps,
} from './testing/listApps';

const CLOCK_OFFSETS_MS = [0, HOUR_MS, -HOUR_MS];

const EDIT_FUNCTIONS = {
  add: ({app, listId, value}) => addTexts(app, listId, [`Item ${value}`]),
  addAgain: ({app, listId, item}) => addTexts(app, listId, [item.text]),
  toggle: ({actions, listId, item}) =>
    actions.setItemsChecked(listId, [item.id], !item.checked),
  rename: ({actions, listId, item, value}) =>
    actions.updateItem(listId, item.id, {text: `Renamed ${value}`}),
  setQuantity: ({actions, listId, item, value}) =>
    actions.updateItem(listId, item.id, {quantity: value}),
  move: ({actions, listId, item, items, value}) =>
    actions.moveItem(listId, item.id, items[value % 5]?.id ?? null),
  delete: ({actions, listId, items, value}) =>
    actions.deleteItems(listId, [items[value % items.length].id]),
  clearChecked: ({actions, listId}) => actions.clearCheckedItems(listId),
};
const DEVICE_ACTIONS = ['restart', 'disconnect', 'connect', 'sync', 'sync'];

const stepArbitrary = fc.record({
  appIndex: fc.nat(2),
  action: fc.constantFrom(
    ...Object.keys(EDIT_FUNCTIONS),
    'toggle',
    ...DEVICE_ACTIONS,
  ),
  itemIndex: fc.nat(2),
  value: fc.integer({min: 1, max: 99}),
});
const faultArbitrary = fc.constantFrom(
  'none',
  'none',
  'loseRequest',
  'loseResponse',
  'repeatRequest',
  'repeatRequestLater',
  'delayResponse',
);

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => {
  stopApps();
  return server.stop();
});

const selectFields = item =>
  Object.fromEntries(['id', ...ITEM_FIELDS].map(field => [field, item[field]]));

/** Injects `faults` in rotation, and records every operation that a device sends. */
function createFaultyNetwork(faults) {
  let requestCount = 0;
  const network = {
    isReliable: true,
    operationsById: new Map(),
    delayedTasks: [],
    async interceptRequest(config, sendRequest) {
      if (!config.url.startsWith('/lists')) {
        return sendRequest();
      }
      for (const operation of JSON.parse(config.data ?? '{}').operations ??
        []) {
        network.operationsById.set(operation.id, operation);
      }
      const fault = network.isReliable
        ? 'none'
        : faults[requestCount++ % faults.length];
      if (fault === 'repeatRequestLater' && config.data) {
        const request = {
          method: 'POST',
          headers: config.headers.toJSON(),
          body: config.data,
        };
        network.delayedTasks.push(async () =>
          expect((await fetch(server.url + config.url, request)).status).toBe(
            200,
          ),
        );
      }
      if (fault === 'loseResponse' || fault === 'repeatRequest') {
        await sendRequest();
      }
      if (fault === 'loseRequest' || fault === 'loseResponse') {
        throw createNetworkError(config);
      }
      const response = await sendRequest();
      if (
        fault === 'delayResponse' &&
        config.params?.timeoutSeconds &&
        !network.isReliable
      ) {
        await new Promise(resolve => network.delayedTasks.push(resolve));
      }
      return response;
    },
  };
  return network;
}

/** Checks `items` against the operations, replayed in time order without the product's merge rule. */
function expectNoEditLost(items, operations) {
  const getSortKey = ({updatedAt, deviceId}) => updatedAt + deviceId;
  const editsByItemId = new Map();
  for (const {edit} of operations.toSorted((left, right) =>
    getSortKey(left) < getSortKey(right) ? -1 : 1,
  )) {
    if (edit.itemId) {
      editsByItemId.set(edit.itemId, [
        ...(editsByItemId.get(edit.itemId) ?? []),
        edit,
      ]);
    }
  }
  const expectedItems = [...editsByItemId].flatMap(([id, edits]) => {
    const hasEdit = expectedKind =>
      edits.some(({kind}) => kind === expectedKind);
    // Whether "Clear checked" deletes an item that was also unchecked depends on the order of arrival.
    const isSpared =
      edits.slice(1).some(({fields}) => fields?.checked === false) &&
      items.some(item => item.id === id);
    return hasEdit('deleteItem') ||
      (hasEdit('deleteItemIfChecked') && !isSpared)
      ? []
      : Object.assign({id}, ...edits.map(({fields}) => fields));
  });
  expect(items).toEqual(expectedItems.sort(compareItemOrder));
}

async function runSteps(apps, steps, faults) {
  const network = createFaultyNetwork(faults);
  const acknowledgedIds = [];
  const connectApp = app => {
    app.device.http.interceptor = network.interceptRequest;
    app.device.network.setConnected(true);
  };
  apps.forEach(connectApp);
  const listId = await createSharedList(apps, createTexts('Staple', 8));
  const stopFunctions = apps.map(app => getListState(app).watchList(listId));
  network.isReliable = false;

  for (const {appIndex, action, itemIndex, value} of steps) {
    // Steps are further apart than the error of a corrected clock.
    server.clock.offsetMs += 10_000;
    const app = apps[appIndex];
    const items = getItems(app, listId);
    if (action === 'restart') {
      app.device.network.setConnected(false);
      await app.restart();
      stopFunctions.push(getListState(app).watchList(listId));
    } else if (action === 'disconnect') {
      app.device.network.setConnected(false);
    } else if (action === 'connect') {
      connectApp(app);
    } else if (action === 'sync') {
      connectApp(app);
      await Promise.all([
        network.delayedTasks.shift()?.(),
        app.services.sync.runTask('list-queue'),
        app.services.sync.runTask('lists'),
      ]);
    } else {
      const item = items[itemIndex];
      const result = await EDIT_FUNCTIONS[item ? action : 'add']({
        app,
        actions: getListState(app),
        listId,
        item,
        items,
        value,
      });
      acknowledgedIds.push(
        ...(result?.additions ?? []).map(addition => addition.item.id),
      );
    }
  }

  network.isReliable = true;
  server.clock.offsetMs += 10_000;
  apps.forEach(connectApp);
  await syncApps(...apps);
  await Promise.all(network.delayedTasks.map(runTask => runTask()));
  await syncApps(...apps);
  stopFunctions.forEach(stopWatching => stopWatching());

  const changes = await apps[0].services.api.lists.getChanges({
    params: {listId},
    query: {},
  });
  const serverItems = changes.items.sort(compareItemOrder).map(selectFields);
  const operations = [...network.operationsById.values()];
  expect(operations.map(({edit}) => edit.itemId)).toEqual(
    expect.arrayContaining(acknowledgedIds),
  );
  expectNoEditLost(serverItems, operations);
  for (const app of apps) {
    expect(getItems(app, listId).map(selectFields)).toEqual(serverItems);
    expect(await app.services.outbox.countEntries()).toEqual({
      waitingCount: 0,
      refusedCount: 0,
    });
    app.device.network.setConnected(false);
    await app.restart();
    // The stored records include the versions that later merges depend on.
    expect(getItems(app, listId)).toEqual(changes.items);
  }
  await getListState(apps[0]).deleteList(listId);
}

test('three devices converge and lose no edit through restarts, network faults and wrong clocks', async () => {
  const apps = await Promise.all(
    CLOCK_OFFSETS_MS.map(offsetMs =>
      startSignedInApp(server, {
        clock: {now: () => new Date(server.clock.now().getTime() + offsetMs)},
      }),
    ),
  );
  await syncApps(...apps);
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 60, maxLength: 60}),
      fc.array(faultArbitrary, {minLength: 23, maxLength: 23}),
      (steps, faults) => runSteps(apps, steps, faults),
    ),
    {seed: 3, numRuns: 12, unbiased: true, endOnFailure: true},
  );
});
