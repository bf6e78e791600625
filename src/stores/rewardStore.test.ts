import {createNetworkError} from '../../dev/fakes/device';
import {
  createTestCredit,
  createTestUser,
  startTestServer,
} from '../../dev/testing';
import {startTestApp} from '../../dev/testing/testApp';

let server;
let app;

beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => app.stop());
afterAll(() => server.stop());

test('a cash-out retried after a lost response and a restart pays once', async () => {
  const user = await createTestUser(server);
  await createTestCredit(server, user, 2000);
  app = await startTestApp(server, {email: user.email});
  const requestPayout = () =>
    app.stores.rewards.getState().requestPayout({
      method: 'paypal',
      destination: user.email,
      amountCents: 500,
    });

  app.device.http.interceptor = async (config, sendRequest) => {
    await sendRequest();
    throw createNetworkError(config);
  };
  await expect(requestPayout()).rejects.toMatchObject({code: 'network_error'});
  await app.restart();
  await requestPayout();
  expect(await user.api.rewards.getBalance()).toMatchObject({
    availableCents: 1500,
  });

  await requestPayout();
  expect(await user.api.rewards.getBalance()).toMatchObject({
    availableCents: 1000,
  });
});
