import {setMaxListeners} from 'node:events';
import {createTestApi, waitUntil} from '../../../dev/testing';
import {startAppRuntime} from '../../../src/stores/appRuntime';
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
  device = await restoreDevice(server, signedInDevice);
  runtime = await startAppRuntime(device);
});
afterAll(async () => {
  runtime.stop();
  device.terminate();
  await server.stop();
});

const getState = storeName => runtime.getState().stores[storeName].getState();

test("a phone that signed in under 1.2.0 sends its draft, and is erased after the account's deletion", async () => {
  device.network.setConnected(true);
  const {id, contactEmail, message} = getState('tickets').draftsByKey['new:'];
  expect(
    await getState('tickets').sendTicket({}, {contactEmail, message}),
  ).toBe(id);
  await runtime.getState().services.sync.runAllTasks();

  await createTestApi(
    server,
    fixture.tokensByUser.dana,
  ).accounts.deleteAccount();
  await runtime.getState().services.sync.runAllTasks();
  await waitUntil(() => getState('session').status === 'guest');
  expect(device.files.blobsByPath.size).toBe(0);
  expect(getState('settings')).toMatchObject({
    themeMode: 'dark',
    areLinkWarningsEnabled: true,
  });
});
