import {getCalendarDate} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import {createTemporaryImage} from '../../dev/fakes/device';
import {
  createTestImage,
  createTestOffer,
  createTestUser,
  startTestServer,
  waitUntil,
} from '../../dev/testing';
import {startTestApp} from '../../dev/testing/testApp';
import {
  createTestTicket,
  sendTestReply,
} from '../../server/src/modules/tickets/testing/ticketFactories';
import {waitForMacrotask} from '../utils/waitForMacrotask';
import {getAppRuntime, retainAppRuntime} from './appRuntimeRegistry';
import {registerBackgroundSync} from './backgroundSync';

let server, agent, user, app, device;

beforeAll(async () => {
  server = await startTestServer();
  agent = await createTestUser(server, {role: 'support'});
});
beforeEach(async () => {
  user = await createTestUser(server);
  app = await startTestApp(server, {email: user.email, timeZone: 'UTC'});
  device = app.device;
  device.permissions.setStatus('notifications', 'granted');
  await app.services.sync.runAllTasks();
});
afterEach(async () => {
  (await getAppRuntime(device)).stop();
  device.terminate();
});
afterAll(() => server.stop());

const listShownUrls = () =>
  device.notifications.shownMessages.map(({url}) => url);
const getScope = async () => (await getAppRuntime(device)).getState();
const listServerLists = name =>
  server.database
    .selectFrom('lists')
    .select('id')
    .where('name', '=', name)
    .execute();

/** Kills the app and starts a process with no screen, as the system does for a fetch. */
async function launchHeadless(timeoutMs) {
  (await getAppRuntime(device)).stop();
  device = device.restart();
  device.lifecycle.setForeground(false);
  device.network.setConnected(true);
  registerBackgroundSync(device, timeoutMs);
}

async function answerNewTicket() {
  const {id} = await createTestTicket(user.api);
  await sendTestReply(agent, id);
  return `cartpenny://tickets/${id}`;
}

async function createOfflineList() {
  const name = randomUUID();
  device.network.setConnected(false);
  await app.stores.lists.getState().createList({name, type: 'event'});
  return name;
}

test('a closed app sends its queued edits and receipt, and downloads no catalog', async () => {
  const offer = await createTestOffer(server);
  await app.services.sync.runAllTasks();
  const listName = await createOfflineList();
  const receiptId = randomUUID();
  await app.stores.offers.getState().activateOffers([offer]);
  await app.services.receiptDrafts.addPhotos(receiptId, [
    createTemporaryImage(await createTestImage()),
  ]);
  await app.stores.receipts.getState().submitDraft(receiptId, {
    purchaseDate: getCalendarDate(server.clock.now(), 'UTC'),
    totalCents: 499,
  });
  await launchHeadless();
  const requestedPaths = [];
  device.http.interceptor = (config, sendRequest) => {
    requestedPaths.push(config.url);
    return sendRequest();
  };
  await device.backgroundFetch.runFetch();

  expect(await listServerLists(listName)).toHaveLength(1);
  const {receipts} = await user.api.receipts.listReceipts({query: {}});
  expect(receipts).toMatchObject([{id: receiptId}]);
  expect(
    requestedPaths.filter(path =>
      /^\/(offers(?!\/activations)|circulars|retailers)/.test(path),
    ),
  ).toEqual([]);
});

test('a fetch reports a queued receipt that the server refuses, once', async () => {
  device.network.setConnected(false);
  const receiptId = randomUUID();
  await app.services.receiptDrafts.addPhotos(receiptId, [
    createTemporaryImage(await createTestImage()),
  ]);
  await app.stores.receipts
    .getState()
    .submitDraft(receiptId, {purchaseDate: '2020-01-01', totalCents: 499});
  await launchHeadless();
  await device.backgroundFetch.runFetch();
  await device.backgroundFetch.runFetch();
  expect(listShownUrls()).toEqual([`cartpenny://receipts/${receiptId}`]);
});

test('after a fetch learns of a revocation, the next launch opens its notice', async () => {
  await app.stores.settings.getState().updateSettings({startScreen: 'Scan'});
  await launchHeadless();
  await user.api.auth.signOutEverywhere();
  await device.backgroundFetch.runFetch();
  await waitUntil(async () => (await getScope()).services.isGuest);
  await launchHeadless();
  expect((await getScope()).stores.settings.getState()).toMatchObject({
    accountNotice: 'revoked',
    startScreen: 'More',
  });
});

test('a message shows once across overlapping fetches, the long poll and a new process', async () => {
  await launchHeadless();
  await getAppRuntime(device);
  const expectedUrl = await answerNewTicket();
  await Promise.all([
    device.backgroundFetch.runFetch(),
    device.backgroundFetch.runFetch(),
    device.push.pollFeed(),
  ]);
  await waitForMacrotask();
  await launchHeadless();
  const nextUrl = await answerNewTicket();
  await device.backgroundFetch.runFetch();
  expect(listShownUrls()).toEqual([expectedUrl, nextUrl]);
});

test('a fetch beside a live app opens no second runtime', async () => {
  const readKeychain = jest.spyOn(device.keychain, 'getItem');
  device.lifecycle.setForeground(false);
  const expectedUrl = await answerNewTicket();
  await device.backgroundFetch.runFetch();
  expect(listShownUrls()).toEqual([expectedUrl]);
  expect(readKeychain).not.toHaveBeenCalled();
});

test('the runtime stops only when its last root unmounts', async () => {
  const releases = [retainAppRuntime(device), retainAppRuntime(device)];
  await releases[0]();
  expect(app.services.signal.aborted).toBe(false);
  await releases[1]();
  expect(app.services.signal.aborted).toBe(true);
});

test('the permission prompt waits for the foreground', async () => {
  device.permissions.setStatus('notifications', 'requestable');
  await launchHeadless();
  await answerNewTicket();
  await createTestTicket(user.api);
  await device.backgroundFetch.runFetch();
  await (await getScope()).services.sync.runAllTasks();
  expect(device.permissions.requestedNames).toEqual([]);

  device.lifecycle.setForeground(true);
  await waitUntil(() => device.permissions.requestedNames.length === 1);
});

test.each([
  ['the next fetch', () => device.backgroundFetch.runFetch()],
  ['opening the app', () => device.lifecycle.setForeground(true)],
])(
  'an unreadable keychain sends and erases nothing, and %s resumes the session',
  async (_trigger, resumeSession) => {
    const listName = await createOfflineList();
    await launchHeadless();
    const readKeychain = jest
      .spyOn(device.keychain, 'getItem')
      .mockRejectedValue(new Error('errSecInteractionNotAllowed'));
    device.http.interceptor = jest.fn((_config, sendRequest) => sendRequest());
    await device.backgroundFetch.runFetch();
    expect(device.http.interceptor).not.toHaveBeenCalled();

    readKeychain.mockRestore();
    await resumeSession();
    await waitUntil(async () => (await listServerLists(listName)).length === 1);
    expect((await getScope()).stores.session.getState().status).toBe(
      'signed_in',
    );
  },
);

test('a fetch ends at its timeout, and the next one delivers what it missed', async () => {
  const listName = await createOfflineList();
  await launchHeadless(100);
  const expectedUrl = await answerNewTicket();
  device.http.interceptor = (_config, sendRequest) =>
    sendRequest().then(() => new Promise(() => {}));
  await device.backgroundFetch.runFetch();
  expect(listShownUrls()).toEqual([]);

  await launchHeadless();
  await device.backgroundFetch.runFetch();
  expect(listShownUrls()).toEqual([expectedUrl]);
  expect(await listServerLists(listName)).toHaveLength(1);
});
