import {parseItemEntry} from '@cartpenny/domain';
import {createNetworkError} from '../../../dev/fakes/device';
import {startTestServer, waitUntil} from '../../../dev/testing';
import {
  addTexts,
  createSharedList,
  createTexts,
  findItem,
  getItems,
  getListState,
  getTexts,
  startSignedInApp,
  stopApps,
  syncApps,
} from './testing/listApps';

let server;
let appA;
let appB;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  [appA, appB] = await Promise.all([
    startSignedInApp(server),
    startSignedInApp(server),
  ]);
});
afterEach(stopApps);
afterAll(() => server.stop());

/** Delays each matching response until its function in the returned array is called. */
function holdResponses(app, isHeld = _config => true) {
  const releaseFunctions = [];
  app.device.http.interceptor = async (config, sendRequest) => {
    const response = await sendRequest();
    if (isHeld(config)) {
      await new Promise(resolve => releaseFunctions.push(resolve));
    }
    return response;
  };
  return releaseFunctions;
}

function setConnected(isConnected, ...apps) {
  apps.forEach(app => app.device.network.setConnected(isConnected));
}

test('items checked during a slow poll never show unchecked again', async () => {
  const listId = await createSharedList([appA, appB], createTexts('Item', 5));
  const itemIds = getItems(appA, listId).map(({id}) => id);
  // The delayed poll response carries all five items, unchecked.
  for (const itemId of itemIds) {
    await getListState(appB).updateItem(listId, itemId, {quantity: 2});
  }
  await syncApps(appB);
  const heldResponses = holdResponses(appA);
  getListState(appA).watchList(listId);
  await waitUntil(() => heldResponses.length === 1);

  const checkedCounts = [];
  appA.stores.lists.subscribe(() =>
    checkedCounts.push(
      getItems(appA, listId).filter(item => item.checked).length,
    ),
  );
  for (const itemId of itemIds) {
    await getListState(appA).setItemsChecked(listId, [itemId], true);
  }
  await waitUntil(async () => {
    heldResponses.shift()?.();
    return (await appA.services.outbox.countEntries()).waitingCount === 0;
  });
  await syncApps(appB);

  expect(checkedCounts).toEqual(checkedCounts.toSorted());
  for (const app of [appA, appB]) {
    expect(getItems(app, listId)).toMatchObject(
      itemIds.map(id => ({id, checked: true, quantity: 2})),
    );
  }
});

test.each([
  ['older', ['Eggs']],
  ['newer', ['Milk', 'Eggs']],
])(
  "an offline deletion, a restart and another member's %s edit leave %j",
  async (editAge, expectedTexts) => {
    const listId = await createSharedList([appA, appB], ['Milk', 'Eggs']);
    const milkId = findItem(appA, listId, 'Milk').id;
    setConnected(false, appA, appB);
    const steps = [
      () => getListState(appB).updateItem(listId, milkId, {quantity: 3}),
      () => getListState(appA).deleteItems(listId, [milkId]),
    ];
    for (const runStep of editAge === 'older' ? steps : steps.toReversed()) {
      await runStep();
      await server.advanceClock(1000);
    }
    await appA.restart();
    expect(getTexts(appA, listId)).toEqual(['Eggs']);

    setConnected(true, appA);
    await syncApps(appA);
    setConnected(true, appB);
    await syncApps(appB, appA);
    expect([getTexts(appA, listId), getTexts(appB, listId)]).toEqual([
      expectedTexts,
      expectedTexts,
    ]);
  },
);

test('an unacknowledged addition does not restore an item that another member deleted', async () => {
  const listId = await createSharedList([appA, appB]);
  const heldResponses = holdResponses(appA, ({method}) => method === 'post');
  await addTexts(appA, listId, ['Milk']);
  await waitUntil(() => heldResponses.length === 1);
  await syncApps(appB);
  await getListState(appB).deleteItems(listId, [
    findItem(appB, listId, 'Milk').id,
  ]);
  await syncApps(appB);

  await appA.services.sync.runTask('lists');
  expect(getTexts(appA, listId)).toEqual([]);
  await appA.restart();
  expect(getTexts(appA, listId)).toEqual([]);
  await syncApps(appA, appB);
  expect([getTexts(appA, listId), getTexts(appB, listId)]).toEqual([[], []]);
});

test('a late response does not restore a deleted list', async () => {
  const listId = await createSharedList([appA, appB]);
  await addTexts(appB, listId, ['Milk']);
  await syncApps(appB);
  const heldResponses = holdResponses(appA, ({url}) =>
    url.endsWith('/changes'),
  );
  const refresh = appA.services.sync.runTask('lists');
  await waitUntil(() => heldResponses.length === 1);
  await getListState(appA).deleteList(listId);
  await appA.services.sync.runTask('list-queue');

  heldResponses[0]();
  await refresh;
  expect(getListState(appA).lists).toEqual([]);
});

test('a list opens and accepts edits while every request hangs', async () => {
  const listId = await createSharedList([appA], ['Milk']);
  setConnected(false, appA);
  await appA.restart();
  appA.device.http.interceptor = () => new Promise(() => {});
  setConnected(true, appA);
  getListState(appA).watchList(listId);

  await addTexts(appA, listId, ['Eggs']);
  await getListState(appA).setItemsChecked(
    listId,
    [findItem(appA, listId, 'Milk').id],
    true,
  );
  expect(getItems(appA, listId)).toMatchObject([
    {text: 'Milk', checked: true},
    {text: 'Eggs', checked: false},
  ]);
});

test('a late refresh does not remove a list that was created meanwhile', async () => {
  await syncApps(appA);
  const heldResponses = holdResponses(appA, ({url}) => url === '/lists');
  const refresh = appA.services.sync.runTask('lists');
  await waitUntil(() => heldResponses.length === 1);
  await getListState(appA).createList({name: 'Party', type: 'event'});
  await appA.services.sync.runTask('list-queue');

  heldResponses[0]();
  await refresh;
  expect(getListState(appA).lists).toMatchObject([{name: 'Party'}]);
});

test('with half of all responses lost, the session survives and each addition applies once', async () => {
  const listId = await createSharedList([appA, appB]);
  let responseCount = 0;
  appA.device.http.interceptor = async (config, sendRequest) => {
    const response = await sendRequest();
    if (responseCount++ % 2 === 0) {
      throw createNetworkError(config);
    }
    return response;
  };
  for (const text of ['Milk', 'Eggs', 'Milk', 'Bread', 'Milk']) {
    await addTexts(appA, listId, [text]);
    await syncApps(appA);
  }
  await syncApps(appB);

  expect(appA.stores.session.getState().status).toBe('signed_in');
  expect(getItems(appB, listId)).toMatchObject([
    {text: 'Milk', quantity: 3},
    {text: 'Eggs', quantity: 1},
    {text: 'Bread', quantity: 1},
  ]);
});

test('the outbox drains with no connectivity event, and a refused request blocks no other edit', async () => {
  const listId = await createSharedList([appA, appB]);
  appA.device.http.interceptor = config =>
    Promise.reject(createNetworkError(config));
  await addTexts(appA, listId, ['Milk', 'Invalid', 'Eggs']);
  await waitUntil(
    () => appA.stores.sync.getState().statusByTask['list-queue'].errorCode,
  );

  appA.device.http.interceptor = (config, sendRequest) => {
    config.data = config.data?.replace('"Invalid"', '""');
    return sendRequest();
  };
  await waitUntil(() => appA.stores.sync.getState().waitingCount === 0);
  await syncApps(appB);

  expect(getTexts(appA, listId)).toEqual(['Milk', 'Eggs']);
  expect(getTexts(appB, listId)).toEqual(['Milk', 'Eggs']);
  expect(await appA.services.outbox.listEntries(100)).toMatchObject([
    {description: 'Add “Invalid” to Groceries', errorCode: 'invalid_request'},
  ]);
});

test.each(['A', 'B'])(
  'offline additions of two members all survive when %s syncs first',
  async firstName => {
    const listId = await createSharedList([appA, appB]);
    setConnected(false, appA, appB);
    await addTexts(appA, listId, createTexts('From A', 10));
    await addTexts(appB, listId, createTexts('From B', 2));
    for (const app of firstName === 'A' ? [appA, appB] : [appB, appA]) {
      setConnected(true, app);
      await syncApps(app);
    }
    await syncApps(appA, appB);

    expect(getTexts(appA, listId)).toHaveLength(12);
    expect(getTexts(appB, listId)).toEqual(getTexts(appA, listId));
  },
);

test("a move and another member's check survive an older poll response that arrives last", async () => {
  const listId = await createSharedList(
    [appA, appB],
    ['Milk', 'Eggs', 'Bread'],
  );
  const breadId = findItem(appA, listId, 'Bread').id;
  const heldResponses = holdResponses(appA, ({url}) =>
    url.endsWith('/changes'),
  );
  getListState(appA).watchList(listId);
  await getListState(appB).setItemsChecked(listId, [breadId], true);
  await waitUntil(() => heldResponses.length === 1);
  await getListState(appA).moveItem(listId, breadId, null);
  await syncApps(appA, appB);

  const nextPoll = new Promise(resolve => {
    appA.device.http.interceptor = () => new Promise(() => resolve());
  });
  heldResponses[0]();
  await nextPoll;
  for (const app of [appA, appB]) {
    expect(getItems(app, listId)).toMatchObject([
      {text: 'Bread', checked: true},
      {text: 'Milk'},
      {text: 'Eggs'},
    ]);
  }
});

test('another case or Unicode form of a name raises the quantity and says so', async () => {
  const listId = await createSharedList([appA], ['Öl']);
  for (const text of ['öl', 'Öl'.normalize('NFD')]) {
    const {additions} = await addTexts(appA, listId, [text]);
    expect(additions).toMatchObject([{outcome: 'increased'}]);
  }
  expect(getItems(appA, listId)).toMatchObject([{text: 'Öl', quantity: 3}]);
});

test('decimal and fractional amounts are not counts', async () => {
  const listId = await createSharedList([appA]);
  await getListState(appA).addItems(
    listId,
    parseItemEntry('0.5 l cream, 1/2 gallon milk'),
  );
  expect(getItems(appA, listId)).toMatchObject([
    {text: 'cream', quantity: 1},
    {text: 'milk', quantity: 1},
  ]);
});

test('a UPC-A and its EAN-13 form are one list item', async () => {
  const listId = await createSharedList([appA]);
  await getListState(appA).addItems(listId, [
    {text: 'Tissues', barcode: '036000291452'},
  ]);
  await getListState(appA).addItems(listId, [
    {text: 'Kleenex', barcode: '0036000291452'},
  ]);
  expect(getItems(appA, listId)).toMatchObject([
    {text: 'Tissues', barcode: '00036000291452', quantity: 2},
  ]);
});
