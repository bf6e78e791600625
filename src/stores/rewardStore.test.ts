import {DAY_MS, HOUR_MS} from '@cartpenny/domain';
import {createNetworkError} from '../../dev/fakes/device';
import {
  createTestCredit,
  createTestUser,
  startTestServer,
} from '../../dev/testing';
import {startTestApp} from '../../dev/testing/testApp';
import {requestTestPayout} from '../../server/src/modules/payouts/testing/requestTestPayout';

let server;
let user;
let app;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  user = await createTestUser(server);
  await createTestCredit(server, user, 2000);
  app = await startTestApp(server, {email: user.email});
});
afterEach(() => app.stop());
afterAll(() => server.stop());

const requestPayout = () =>
  app.stores.rewards.getState().requestPayout({
    method: 'paypal',
    destination: user.email,
    amountCents: 500,
  });
const getAvailableCents = async () =>
  (await user.api.rewards.getBalance()).availableCents;

async function requestPayoutAndDropResponse() {
  app.device.http.interceptor = async (config, sendRequest) => {
    await sendRequest();
    throw createNetworkError(config);
  };
  await expect(requestPayout()).rejects.toMatchObject({code: 'network_error'});
}

test('a cash-out retried after a lost response and a restart, before any refresh, pays once', async () => {
  await requestPayoutAndDropResponse();
  app.device.network.setConnected(false);
  await app.restart();
  app.device.http.interceptor = (config, sendRequest) =>
    config.method === 'get'
      ? Promise.reject(createNetworkError(config))
      : sendRequest();
  app.device.network.setConnected(true);
  await requestPayout();
  expect(await getAvailableCents()).toBe(1500);

  await requestPayout();
  expect(await getAvailableCents()).toBe(1000);
});

test('a refresh shows the payout of a lost response, and the same cash-out is then a new one', async () => {
  await requestPayoutAndDropResponse();
  await server.advanceClock(3 * HOUR_MS);
  app.device.http.interceptor = null;
  await app.services.sync.runTask('rewards');
  const {confirmedPayout} = app.stores.rewards.getState();
  expect(confirmedPayout).toMatchObject({amountCents: 500});

  expect((await requestPayout()).id).not.toBe(confirmedPayout.id);
  expect(await getAvailableCents()).toBe(1000);
});

test("a refresh does not take another phone's equal cash-out for a request that never arrived", async () => {
  app.device.http.interceptor = config =>
    Promise.reject(createNetworkError(config));
  await expect(requestPayout()).rejects.toMatchObject({code: 'network_error'});
  await requestTestPayout(user, 500);
  app.device.http.interceptor = null;
  await app.services.sync.runTask('rewards');
  expect(app.stores.rewards.getState()).toMatchObject({
    confirmedPayout: null,
    overview: {balance: {availableCents: 1500}},
  });
});

test('the same cash-out a week after a lost response is a new payout', async () => {
  await requestPayoutAndDropResponse();
  await server.advanceClock(7 * DAY_MS);
  await app.restart();
  await requestPayout();
  expect(await getAvailableCents()).toBe(1000);
});
