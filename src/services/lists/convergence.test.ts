import {compareItemOrder, HOUR_MS, ITEM_FIELDS} from '@cartpenny/domain';
import {sortBy} from 'es-toolkit/array/sortBy';
import {uniq} from 'es-toolkit/array/uniq';
import fc from 'fast-check';
import {createNetworkError} from '../../../dev/fakes/device';
import {startTestServer} from '../../../dev/testing';
import {
  createSharedList,
  createTexts,
  getItems,
  getListState,
  startSignedInApp,
  stopApps,
  syncApps,
} from './testing/listApps';
import {applyRandomEdit, createStepArbitrary} from './testing/randomEdits';

const CLOCK_OFFSETS_MS = [0, HOUR_MS, -HOUR_MS];
/** Longer than the error of a corrected clock. */
const STEP_INTERVAL_MS = 10_000;

const stepArbitrary = createStepArbitrary([
  'restart',
  'disconnect',
  'disconnect',
  'connect',
  'sync',
  'sync',
  'sync',
  'sync',
]);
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

const isKeepingEdit = ({kind, fields = {}}) =>
  kind === 'addItem' ||
  fields.checked === false ||
  Object.keys(fields).some(field => !['checked', 'position'].includes(field));

/** The server can move an edit's time by the error of its device's clock. */
const isRemovedBy = ({deviceId, updatedAt}, {edit}) =>
  edit.kind === 'deleteItem' ||
  edit.seenVersions?.some(
    version =>
      version.endsWith(deviceId) &&
      Date.parse(updatedAt) <
        Date.parse(version.split(' ')[0]) + STEP_INTERVAL_MS / 2,
  );

/** Checks `items` against the operations, replayed in time order without the product's merge rule. */
function expectNoEditLost(items, operations) {
  const sortedOperations = sortBy(operations, ['updatedAt', 'deviceId']);
  const listHistory = id =>
    sortedOperations.filter(
      ({edit}) => edit.itemId === id || edit.duplicateIds?.includes(id),
    );
  const expectedIds = uniq(
    operations.flatMap(({edit}) => edit.itemId ?? []),
  ).filter(id =>
    listHistory(id).some(
      (operation, index, history) =>
        isKeepingEdit(operation.edit) &&
        !history.slice(index).some(removal => isRemovedBy(operation, removal)),
    ),
  );
  expect(
    items.flatMap(({id, duplicateIds}) => [id, ...(duplicateIds ?? [])]).sort(),
  ).toEqual(expectedIds.sort());
  for (const item of items.filter(({duplicateIds}) => !duplicateIds)) {
    const fieldSets = listHistory(item.id)
      .filter(({edit}, index) => index === 0 || edit.kind === 'updateItem')
      .map(({edit}) => edit.fields);
    expect(item).toMatchObject(Object.assign({}, ...fieldSets));
  }
}

async function runSteps(apps, steps, faults) {
  const network = createFaultyNetwork(faults);
  const shownIds = [];
  const connectApp = app => {
    app.device.http.interceptor = network.interceptRequest;
    app.device.network.setConnected(true);
  };
  apps.forEach(connectApp);
  const listId = await createSharedList(apps, createTexts('Staple', 4));
  const stopFunctions = apps.map(app => getListState(app).watchList(listId));
  network.isReliable = false;

  for (const step of steps) {
    server.clock.offsetMs += STEP_INTERVAL_MS;
    const {action, appIndex} = step;
    const app = apps[appIndex];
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
      await applyRandomEdit(app, listId, step);
      shownIds.push(...getItems(app, listId).map(({id}) => id));
    }
  }

  network.isReliable = true;
  server.clock.offsetMs += STEP_INTERVAL_MS;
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
    expect.arrayContaining(shownIds),
  );
  expectNoEditLost(changes.items, operations);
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
