import {createNetworkError, createTemporaryImage} from '../../dev/fakes/device';
import {
  createTestApi,
  createTestImage,
  createTestOffer,
  createTestUser,
  startTestServer,
  waitUntil,
} from '../../dev/testing';
import {startTestApp} from '../../dev/testing/testApp';
import {createPopulatedAccount} from '../../server/src/modules/accounts/testing/createPopulatedAccount';
import {getTicketDraftKey} from './ticketStore';

const PERSONAL_SETTINGS = {
  allergenIds: ['milk'],
  areLinkWarningsEnabled: false,
  isListGroupedByAisle: true,
};
const DEFAULT_SETTINGS = {
  allergenIds: [],
  areLinkWarningsEnabled: true,
  isListGroupedByAisle: false,
};

let server, app;

beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => app.stop());
afterAll(() => server.stop());

const dumpStores = () =>
  JSON.stringify(Object.values(app.stores).map(store => store.getState()));

const expireSessions = user =>
  server.database
    .deleteFrom('sessions')
    .where('userId', '=', user.id)
    .execute();

const listScanValues = async () =>
  (await app.services.scans.listScans({limit: 10})).map(
    ({rawValue}) => rawValue,
  );

async function reconnectUntil(expectedStatus) {
  app.device.network.setConnected(false);
  app.device.network.setConnected(true);
  await waitUntil(
    () => app.stores.session.getState().status === expectedStatus,
  );
  await app.services.sync.runAllTasks();
}

async function deleteOnOtherDevice({email}) {
  await (await createTestUser(server, {email})).api.accounts.deleteAccount();
}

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
  await settings
    .getState()
    .updateSettings({...PERSONAL_SETTINGS, themeMode: 'dark'});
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
  expect(app.stores.settings.getState()).toMatchObject({
    ...DEFAULT_SETTINGS,
    themeMode: 'dark',
  });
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
  await expireSessions(user);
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

test('an expired session hides nothing, and a later deletion erases the account', async () => {
  const {user, tracePattern} = await startPopulatedApp('marisol');
  await expireSessions(user);
  await reconnectUntil('expired');
  expect(dumpStores()).toContain('marisol unsent');
  expect(app.stores.settings.getState()).toMatchObject(PERSONAL_SETTINGS);

  await deleteOnOtherDevice(user);
  await reconnectUntil('guest');
  expect(await dumpDeviceStorage()).not.toMatch(tracePattern);
  expect(app.device.keychain.entries.size).toBe(0);
  expect(app.stores.settings.getState()).toMatchObject({
    ...DEFAULT_SETTINGS,
    accountNotice: 'deleted',
  });
});

test('a revoked session hides the account until its user signs in, and loses nothing', async () => {
  const {user, tracePattern} = await startPopulatedApp('ottoline');
  await user.api.auth.signOutEverywhere();
  await reconnectUntil('guest');
  app.device.network.setConnected(false);
  await app.restart();
  expect(dumpStores()).not.toMatch(tracePattern);
  expect(await listScanValues()).toEqual([]);
  expect(app.stores.settings.getState()).toMatchObject({
    ...DEFAULT_SETTINGS,
    accountNotice: 'revoked',
  });

  await app.stores.settings.getState().updateSettings({allergenIds: ['eggs']});
  app.device.network.setConnected(true);
  await app.signIn(user.email);
  await app.services.sync.runAllTasks();
  expect(dumpStores()).toContain('ottoline draft');
  expect(app.stores.settings.getState()).toMatchObject({
    ...PERSONAL_SETTINGS,
    allergenIds: ['milk', 'eggs'],
    accountNotice: null,
  });
  expect(JSON.stringify(await app.services.api.lists.listLists())).toContain(
    'ottoline unsent',
  );
  expect(app.device.keychain.entries.size).toBe(1);
});

async function signInAfterGuestScan() {
  const user = await createTestUser(server);
  app = await startTestApp(server, {email: user.email});
  await user.api.auth.signOutEverywhere();
  await reconnectUntil('guest');
  await app.services.scans.recordScan({rawValue: 'guest scan', format: 'qr'});
  await app.signIn(user.email);
  await app.restart();
  await app.services.sync.runAllTasks();
}

const fetchScans = async () =>
  (await app.services.api.scans.listChanges({query: {}})).scans;

test('a scan made after a revocation stays with the guest', async () => {
  await signInAfterGuestScan();
  expect(app.stores.settings.getState().accountNotice).toBe('guest_data');
  expect([await listScanValues(), await fetchScans()]).toEqual([[], []]);
  await app.stores.session.getState().signOut();
  expect(await listScanValues()).toEqual(['guest scan']);
});

test('a scan made after a revocation joins the account if its user agrees', async () => {
  await signInAfterGuestScan();
  await app.stores.session.getState().importGuestData();
  await app.services.sync.runAllTasks();
  expect(await fetchScans()).toMatchObject([{escapedValue: 'guest scan'}]);
});

test('declined guest data needs consent at each later sign-in, until it is added', async () => {
  await signInAfterGuestScan();
  const {email} = await createTestUser(server);
  await app.stores.session.getState().signOut();
  await app.signIn(email);
  await app.services.sync.runAllTasks();
  expect(app.stores.settings.getState().accountNotice).toBe('guest_data');
  expect(await fetchScans()).toEqual([]);

  await app.stores.session.getState().importGuestData();
  await app.services.sync.runAllTasks();
  await app.stores.session.getState().signOut();
  await app.services.scans.recordScan({rawValue: 'later scan', format: 'qr'});
  await app.signIn(email);
  await app.services.sync.runAllTasks();
  expect(await fetchScans()).toHaveLength(2);
});

test("deletion erases a hidden account and leaves the phone's current user signed in", async () => {
  const {user, tracePattern} = await startPopulatedApp('isolde');
  await user.api.auth.signOutEverywhere();
  await reconnectUntil('guest');
  await expectEmptyNextAccount(tracePattern);
  expect(await dumpDeviceStorage()).toMatch(tracePattern);

  await deleteOnOtherDevice(user);
  await app.services.sync.runAllTasks();
  expect(await dumpDeviceStorage()).not.toMatch(tracePattern);
  expect(app.stores.session.getState().status).toBe('signed_in');
});

test('registering again erases the old account although the server never reported its deletion', async () => {
  const {user} = await startPopulatedApp('leocadia');
  await user.api.accounts.deleteAccount();
  await server.database.deleteFrom('endedSessions').execute();
  await reconnectUntil('expired');
  await app.signIn(user.email);
  expect(await dumpDeviceStorage()).not.toContain(user.id);
});

test.each([
  ['deleteAccount', 'deleted'],
  ['signOutEverywhere', null],
])(
  '%s completes although its response is lost',
  async (actionName, accountNotice) => {
    const {tracePattern} = await startPopulatedApp(
      `lost${actionName.toLowerCase()}`,
    );
    app.device.http.interceptor = async (config, sendRequest) => {
      const response = await sendRequest();
      return config.method === 'delete'
        ? Promise.reject(createNetworkError(config))
        : response;
    };
    await reconnectUntil('signed_in');
    await app.stores.session.getState()[actionName]();
    expect(app.stores.session.getState().status).toBe('guest');
    expect(app.stores.settings.getState()).toMatchObject({accountNotice});
    expect(await dumpDeviceStorage()).not.toMatch(tracePattern);
  },
);

test('an offline sign-out revokes its session at the next connection, after a restart too', async () => {
  app = await startTestApp(server, {email: 'offline@example.com'});
  const api = createTestApi(
    server,
    await app.device.keychain.getItem('session-token'),
  );
  app.device.network.setConnected(false);
  await app.stores.session.getState().signOut();
  await app.restart();
  await reconnectUntil('guest');
  await expect(api.auth.getCurrentUser()).rejects.toMatchObject({
    details: {reason: 'revoked'},
  });
  expect(app.device.keychain.entries.size).toBe(0);
});
