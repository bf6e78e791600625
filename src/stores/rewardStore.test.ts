import {DAY_MS} from '@cartpenny/domain';
import {createNetworkError} from '../../dev/fakes/device';
import {
  createTestCredit,
  createTestUser,
  startTestServer,
} from '../../dev/testing';
import {startTestApp} from '../../dev/testing/testApp';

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

test('a cash-out retried after a lost response and a restart pays once', async () => {
  await requestPayoutAndDropResponse();
  await app.restart();
  await requestPayout();
  expect(await getAvailableCents()).toBe(1500);

  await requestPayout();
  expect(await getAvailableCents()).toBe(1000);
});

test('the same cash-out a week after a lost response is a new payout', async () => {
  await requestPayoutAndDropResponse();
  await server.advanceClock(7 * DAY_MS);
  await app.restart();
  await requestPayout();
  expect(await getAvailableCents()).toBe(1000);
});
