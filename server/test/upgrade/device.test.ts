import {compareItemOrder, unescapeScanValue} from '@cartpenny/domain';
import {mapValues} from 'es-toolkit';
import {setMaxListeners} from 'node:events';
import {createTestApi, waitUntil} from '../../../dev/testing';
import {ScanRepository} from '../../../src/services/scans/ScanRepository';
import {startAppRuntime} from '../../../src/stores/appRuntime';
import guestDevice from './fixtures/1.2.0/guestDevice.json';
import fixture from './fixtures/1.2.0/server.json';
import signedInDevice from './fixtures/1.2.0/signedInDevice.json';
import {
  restoreDatabase,
  restoreDevice,
  startUpgradedServer,
} from './testing/restoreRelease';

let server, device, runtime;

beforeAll(async () => {
  setMaxListeners(100);
  server = await startUpgradedServer(await restoreDatabase());
});
afterEach(() => {
  runtime.stop();
  device.terminate();
});
afterAll(() => server.stop());

const getServices = () => runtime.getState().services;
const getState = storeName => runtime.getState().stores[storeName].getState();

async function launchOffline(deviceFixture) {
  device = await restoreDevice(server, deviceFixture);
  runtime = await startAppRuntime(device);
  await getServices().sync.runAllTasks();
}

async function sendQueuedChanges() {
  device.network.setConnected(true);
  await getServices().sync.runAllTasks();
  expect(await getServices().outbox.listEntries(50)).toEqual([]);
}

async function fetchItemsByListName(api) {
  const itemsByListName = {};
  for (const {id, name} of (await api.lists.listLists()).lists) {
    const {items} = await api.lists.getChanges({
      params: {listId: id},
      query: {},
    });
    itemsByListName[name] = items
      .filter(({deleted}) => !deleted)
      .sort(compareItemOrder)
      .map(({text, quantity, checked}) => [text, quantity, checked]);
  }
  return itemsByListName;
}

async function fetchFavoritesByScanValue(api) {
  const {scans} = await api.scans.listChanges({query: {}});
  return Object.fromEntries(
    scans.map(scan => [unescapeScanValue(scan.escapedValue), scan.isFavorite]),
  );
}

test.each([
  ['a signed-in user', signedInDevice],
  ['a guest', guestDevice],
])(
  'offline, %s sees everything that 1.2.0 showed',
  async (_description, deviceFixture) => {
    const {stateByStore, scans, outboxEntries, files} = deviceFixture;
    await launchOffline(deviceFixture);
    const {database, outbox, userId} = getServices();

    expect(
      mapValues(stateByStore, (_state, storeName) => getState(storeName)),
    ).toMatchObject(stateByStore);
    expect(
      await new ScanRepository(userId).listScans(database, {limit: 50}),
    ).toMatchObject(scans);
    expect(await outbox.listEntries(50)).toMatchObject(outboxEntries);
    expect([...device.files.blobsByPath.keys()]).toEqual(Object.keys(files));
  },
);

test('queued list edits, scans, an activation and a receipt reach the server, and drafts stay', async () => {
  const api = createTestApi(server, fixture.tokensByUser.dana);
  await launchOffline(signedInDevice);
  await sendQueuedChanges();
  await waitUntil(() => getState('receipts').unsentReceipts.length === 1);

  expect(await fetchItemsByListName(api)).toEqual({
    'Weekly shop': [
      ['Bread', 1, false],
      ['Jalapeños "hot" \\n 🌶', 99, false],
      ['Milk', 1, true],
      ['Brown eggs', 2, false],
      ['Apples', 6, false],
    ],
    Party: [['Cake', 1, false]],
  });
  expect(await fetchFavoritesByScanValue(api)).toEqual({
    'Line one\nZwölf\0': true,
    'https://example.com/menu': false,
    '3017620422003': false,
    'Scanned offline': false,
  });
  expect((await api.offers.listActivations()).activations).toContainEqual(
    expect.objectContaining({offerId: fixture.queuedOfferId}),
  );
  expect(
    await api.receipts.getReceipt({
      params: {receiptId: fixture.receiptIds.queued},
    }),
  ).toMatchObject({
    status: 'submitted',
    totalCents: 1234,
    cashBackCents: 60,
    imageKeys: [expect.any(String), expect.any(String)],
  });
  expect(getState('receipts').unsentReceipts).toMatchObject([
    {id: fixture.receiptIds.draft, enteredValues: {total: '9.5'}},
  ]);
  expect(getState('tickets').draftsByKey).toMatchObject(
    signedInDevice.stateByStore.tickets.draftsByKey,
  );
});

test('repeating a cash-out whose response 1.2.0 lost returns the same payout', async () => {
  await launchOffline(signedInDevice);
  device.network.setConnected(true);
  expect(
    await getState('rewards').requestPayout({
      method: 'paypal',
      destination: 'dana@example.com',
      amountCents: 700,
    }),
  ).toMatchObject({id: fixture.payoutIds.queued});
});

test("a guest's list, scan and ticket join a new account", async () => {
  const email = 'guest@example.com';
  await launchOffline(guestDevice);
  device.network.setConnected(true);
  await getState('session').requestCode(email);
  await getState('session').signIn(email, server.mailbox.getLatestCode(email));
  await sendQueuedChanges();

  const {api} = getServices();
  expect(await fetchItemsByListName(api)).toEqual({
    Camping: [
      ['Marshmallows', 3, false],
      ['Matches', 1, true],
    ],
  });
  expect(await fetchFavoritesByScanValue(api)).toEqual({
    [guestDevice.scans[0].rawValue]: false,
  });
  expect((await api.tickets.listTickets()).tickets).toMatchObject([
    {messages: [{text: 'Do I need an account?'}]},
  ]);
});
