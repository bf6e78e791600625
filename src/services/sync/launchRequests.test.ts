import {FEED_PAGE_SIZE, routeTable} from '@cartpenny/domain';
import {setMaxListeners} from 'node:events';
import {createFakeDevice} from '../../../dev/fakes/device';
import {
  createTestCredit,
  createTestRetailer,
  startTestServer,
  waitUntil,
} from '../../../dev/testing';
import {createNotification} from '../../../server/src/modules/notifications';
import {insertTestOffers} from '../../../server/src/modules/sync/testing/insertTestOffers';
import {createFeedPushService} from '../../device/feedPushService';
import {startAppRuntime} from '../../stores/appRuntime';
import {ACTIVATION_TASK_NAME, OFFER_TASK_NAME} from '../../stores/offerStore';
import {TRIP_TASK_NAME} from '../../stores/tripStore';
import {generateId} from '../../utils/generateId';
import {createRead} from './ReadBatcher';

let server, device, runtime, requests;

beforeAll(async () => {
  setMaxListeners(100);
  server = await startTestServer();
  await insertTestOffers(server, FEED_PAGE_SIZE + 1);
});
afterEach(() => {
  runtime.stop();
  device.terminate();
});
afterAll(() => server.stop());

const getServices = () => runtime.getState().services;
const getState = name => runtime.getState().stores[name].getState();
const listUrls = () => requests.map(({url}) => url).sort();
const waitUntilIdle = () =>
  waitUntil(() =>
    Object.values(getState('sync').statusByTask).every(
      ({isRunning}) => !isRunning,
    ),
  );

async function launchApp(
  nextDevice = createFakeDevice({apiUrl: server.url, clock: server.clock}),
  maxRequestCount = Infinity,
) {
  device = nextDevice;
  requests = [];
  device.http.interceptor = (config, sendRequest) =>
    requests.push(config) > maxRequestCount
      ? new Promise(() => {})
      : sendRequest();
  runtime = await startAppRuntime({
    ...device,
    push: createFeedPushService(device.network, device.lifecycle),
  });
}

async function relaunchApp() {
  const nextDevice = device.restart();
  runtime.stop();
  await launchApp(nextDevice);
}

async function launchSignedIn() {
  const email = `${generateId()}@example.com`;
  await launchApp();
  await getState('session').requestCode(email);
  await getState('session').signIn(email, server.mailbox.getLatestCode(email));
  await waitUntilIdle();
}

test('a first start shows offers and their retailers after one request', async () => {
  await launchApp(undefined, 1);
  await waitUntil(() => getState('offers').hasFeed);
  expect(getState('offers').offers).toHaveLength(FEED_PAGE_SIZE);
  expect(getState('offers').retailers).not.toEqual([]);
});

test("a signed-in launch with nothing new makes 2 requests, and 3 with the first screen's refresh", async () => {
  const {id: retailerId} = await createTestRetailer(server);
  await server.database
    .insertInto('circularDeals')
    .values({
      retailerId,
      title: 'Milk',
      priceText: '$1',
      weekStart: '2020-01-01',
      weekEnd: '2099-01-01',
    })
    .execute();
  await launchSignedIn();
  await getState('preferences').setPreferences('favoriteRetailers', [
    [retailerId, true],
  ]);
  await getState('offers').activateOffers(
    getState('offers').offers.slice(0, 1),
  );
  await waitUntilIdle();

  await relaunchApp();
  await waitUntilIdle();
  await getServices().sync.runTask(TRIP_TASK_NAME);
  expect(listUrls()).toEqual(['/notifications', '/sync/reads']);
  expect(getState('circulars').dealsByRetailerId[retailerId]).toHaveLength(1);

  await relaunchApp();
  await getServices().sync.runTasksWhenIdle([
    OFFER_TASK_NAME,
    ACTIVATION_TASK_NAME,
  ]);
  await waitUntilIdle();
  expect(requests.length).toBeLessThanOrEqual(3);
});

test('a launch receives a change that had no notification', async () => {
  await launchSignedIn();
  await createTestCredit(
    server,
    {...getState('session').user, api: getServices().api},
    700,
  );
  await relaunchApp();
  await waitUntilIdle();
  expect(getState('rewards').overview.balance.availableCents).toBe(700);
});

test.each([
  ['lists', ['/lists']],
  ['tickets', ['/tickets']],
  ['offers', ['/offers/activations', '/offers/changes', '/retailers']],
  [
    'receipts',
    [
      '/offers/activations',
      '/payouts/account',
      '/receipts',
      '/receipts/lines',
      '/receipts/spending',
      '/rewards',
      '/rewards/entries',
    ],
  ],
])(
  'a notification about %s refreshes only its subject, in one request',
  async (subject, expectedPaths) => {
    await launchSignedIn();
    requests = [];
    const listRefreshes = () =>
      requests.filter(({url}) => url !== '/notifications');
    await createNotification(server.database, {
      userId: getServices().userId,
      title: 'Title',
      body: 'Body',
      url: `cartpenny://${subject}/${generateId()}`,
      deliverAt: server.clock.now(),
    });
    await waitUntil(() => listRefreshes().length > 0);
    await waitUntilIdle();
    expect(
      listRefreshes().map(({url, data}) =>
        data
          ? JSON.parse(data)
              .reads.map(({path}) => path)
              .sort()
          : [url],
      ),
    ).toEqual([expectedPaths]);
  },
);

test('a task that declares nothing runs for every notification', async () => {
  await launchSignedIn();
  const run = jest.fn(async () => {});
  getServices().sync.registerTask({name: 'undeclared', run});
  await getServices().sync.runNotifiedTasks('lists');
  expect(run).toHaveBeenCalledTimes(1);
});

test('a batched result is not used after a write, for another query or after its run', async () => {
  await launchSignedIn();
  const {api, sync} = getServices();
  const results = [];
  async function runTask(run) {
    sync.registerTask({
      name: 'batched',
      listReads: () => [
        createRead(routeTable.auth.getCurrentUser),
        createRead(routeTable.offers.listOffers, {limit: 1}),
      ],
      run,
    });
    await sync.runTasks(['batched']);
  }
  await runTask(async () => {
    await api.offers.listOffers({query: {limit: 1}});
    await api.auth.updateCurrentUser({body: {displayName: 'Dana'}});
    results.push((await api.auth.getCurrentUser()).displayName);
  });
  await runTask(async () =>
    results.push(
      (await api.offers.listOffers({query: {limit: 2}})).offers.length,
    ),
  );
  await runTask(() => api.offers.listOffers({query: {limit: 1}}));
  await server.database
    .updateTable('users')
    .set({displayName: 'Sam'})
    .execute();
  results.push((await api.auth.getCurrentUser()).displayName);
  expect(results).toEqual(['Dana', 2, 'Sam']);
});
