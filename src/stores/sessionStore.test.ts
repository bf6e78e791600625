import {createTemporaryImage} from '../../dev/fakes/device';
import {
  createTestImage,
  createTestOffer,
  createTestUser,
  startTestServer,
} from '../../dev/testing';
import {startTestApp} from '../../dev/testing/testApp';
import {createPopulatedAccount} from '../../server/src/modules/accounts/testing/createPopulatedAccount';
import {getTicketDraftKey} from './ticketStore';

let server, app;

beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => app.stop());
afterAll(() => server.stop());

const dumpStores = () =>
  JSON.stringify(Object.values(app.stores).map(store => store.getState()));

async function dumpDeviceStorage() {
  const {
    device,
    services: {database},
  } = app;
  const tables = await database.query(
    "SELECT name FROM sqlite_master WHERE type = 'table'",
  );
  return JSON.stringify([
    await Promise.all(
      tables.map(({name}) => database.query(`SELECT * FROM ${name}`)),
    ),
    [...device.keychain.entries, ...device.settingsStorage.entries],
    [...device.files.blobsByPath.keys()],
    device.notifications.scheduledMessages,
  ]);
}

/** Signs in to a populated account and leaves unsent work on an offline device. */
async function startPopulatedApp(marker) {
  const {user} = await createPopulatedAccount(server, marker);
  app = await startTestApp(server, {email: user.email});
  await app.services.sync.runAllTasks();
  app.device.network.setConnected(false);
  const {lists, offers, settings, tickets} = app.stores;
  await settings.getState().updateSettings({allergenIds: ['milk']});
  await offers.getState().activateOffers([await createTestOffer(server)]);
  await lists.getState().createList({name: `${marker} unsent`, type: 'event'});
  const draftKey = getTicketDraftKey({});
  await tickets
    .getState()
    .saveDraftText(draftKey, {message: `${marker} draft`});
  await tickets
    .getState()
    .setDraftScreenshot(
      draftKey,
      createTemporaryImage(await createTestImage()),
    );
  for (const kind of ['item', 'answer', 'unsent', 'draft']) {
    expect(dumpStores()).toContain(`${marker} ${kind}`);
    expect(await dumpDeviceStorage()).toContain(`${marker} ${kind}`);
  }
  return {user, tracePattern: new RegExp(`${marker}|${user.id}`)};
}

async function expectEmptyNextAccount(tracePattern) {
  const nextUser = await createTestUser(server);
  app.device.network.setConnected(true);
  await app.signIn(nextUser.email);
  await app.services.sync.runAllTasks();
  expect(dumpStores()).not.toMatch(tracePattern);
  expect(app.stores.settings.getState().allergenIds).toEqual([]);
  expect(app.device.notifications.scheduledMessages).toEqual([]);
  const {records} = await nextUser.api.accounts.exportAccount();
  expect(Object.keys(records).filter(name => records[name].length > 0)).toEqual(
    ['users', 'sessions'],
  );
}

test("after A signs out and B signs in, nothing of A's is saved, visible or sent as B", async () => {
  const {tracePattern} = await startPopulatedApp('zephyrine');
  const removalSpy = jest.spyOn(app.device.share, 'removeSharedFiles');
  await app.stores.session.getState().signOut();
  expect(removalSpy).toHaveBeenCalled();
  await expectEmptyNextAccount(tracePattern);
  expect(await dumpDeviceStorage()).not.toMatch(tracePattern);
});

test("after A's session expires and B signs in, nothing of A's is visible or sent as B", async () => {
  const {user, tracePattern} = await startPopulatedApp('quillon');
  await user.api.auth.signOutEverywhere();
  await expectEmptyNextAccount(tracePattern);
});

test('an unreadable keychain expires the session, and signing in again keeps the local data', async () => {
  const {email} = await createTestUser(server);
  app = await startTestApp(server, {email});
  await app.stores.settings.getState().updateSettings({allergenIds: ['milk']});
  const restartedDevice = app.device.restart();
  restartedDevice.keychain.getItem = () =>
    Promise.reject(new Error('decryption failed'));
  app.device.restart = () => restartedDevice;
  await app.restart();
  expect(app.stores.session.getState().status).toBe('expired');

  await app.signIn(email);
  expect(app.stores.settings.getState().allergenIds).toEqual(['milk']);
});

test.each(['deleteAccount', 'signOutEverywhere'])(
  '%s erases nothing offline, and then erases the device and ends other sessions',
  async actionName => {
    const {user, tracePattern} = await startPopulatedApp(
      actionName.toLowerCase(),
    );
    const runAction = app.stores.session.getState()[actionName];
    await expect(runAction()).rejects.toMatchObject({code: 'network_error'});
    expect(dumpStores()).toMatch(tracePattern);

    app.device.network.setConnected(true);
    await runAction();
    expect(app.stores.session.getState().status).toBe('guest');
    expect(await dumpDeviceStorage()).not.toMatch(tracePattern);
    await expect(user.api.auth.getCurrentUser()).rejects.toMatchObject({
      status: 401,
    });
  },
);
