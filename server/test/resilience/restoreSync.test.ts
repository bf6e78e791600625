import {
  createTestOffer,
  createTestUser,
  startTestServer,
} from '../../../dev/testing';
import {
  addTexts,
  createSharedList,
  findItem,
  getListState,
  getTexts,
  startGuestApp,
  stopApps,
  syncApps,
} from '../../../src/services/lists/testing/listApps';
import {SCAN_TASK_NAME} from '../../../src/services/scans/ScanSync';
import {createNotification} from '../../src/modules/notifications';
import {finishRestore} from '../../src/modules/restore';
import {createScanOperation} from '../../src/modules/scans/testing/createScanOperation';
import {createTestTicket} from '../../src/modules/tickets/testing/ticketFactories';
import {backUpTables} from './testing/backUpTables';

let server;
let user;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  user = await createTestUser(server);
});
afterEach(stopApps);

/** Returns a function that restores the backup while `apps` are offline, and signs `user` in again. */
async function createBackup() {
  const restoreTables = await backUpTables(server);
  return async (...apps) => {
    apps.forEach(app => app.device.network.setConnected(false));
    await restoreTables();
    await finishRestore(server.context, []);
    user = await createTestUser(server, {email: user.email});
  };
}

async function reconnect(app, email = user.email) {
  app.device.network.setConnected(true);
  await app.services.sync.runAllTasks();
  await app.signIn(email);
  await syncApps(app);
  await app.services.sync.runTask(SCAN_TASK_NAME);
}

const sendScans = values =>
  user.api.scans.applyOperations({
    body: {
      operations: values.map(escapedValue =>
        createScanOperation({escapedValue}),
      ),
    },
  });

async function listScanValues(app) {
  await app.services.sync.runTask(SCAN_TASK_NAME);
  const scans = await app.services.scans.listScans({limit: 5000});
  return scans.map(({rawValue}) => rawValue).sort();
}

test('lists converge after each restore of one backup, and keep queued edits', async () => {
  const member = await createTestUser(server);
  const appA = await startGuestApp(server, {email: user.email});
  const appB = await startGuestApp(server, {email: member.email});
  const listId = await createSharedList([appA, appB], ['Milk']);
  const restoreBackup = await createBackup();
  const addSeparately = async (texts, apps) => {
    for (const text of texts) {
      await addTexts(appA, listId, [text]);
      await syncApps(...apps);
    }
  };
  await addSeparately(['Lost apples', 'Lost pears'], [appA, appB]);

  for (const texts of [
    ['Eggs', 'Rice', 'Tea'],
    ['Corn', 'Figs', 'Ham', 'Jam', 'Oil'],
  ]) {
    await restoreBackup(appA, appB);
    // The second time, this edits an item that the restore has lost.
    await addTexts(appB, listId, ['Queued bread']);
    await reconnect(appA);
    await addSeparately(texts, [appA]);
    await reconnect(appB, member.email);
    await syncApps(appA);
    for (const app of [appA, appB]) {
      expect(getTexts(app, listId).sort()).toEqual(
        ['Milk', 'Queued bread', ...texts].sort(),
      );
    }
  }
  expect(findItem(appA, listId, 'Queued bread').quantity).toBe(2);
  expect(await appB.services.outbox.listEntries(1)).toEqual([]);
});

test('the owner uploads a list that the backup lacks, and its member is told', async () => {
  const member = await createTestUser(server);
  const ownerApp = await startGuestApp(server, {email: user.email});
  const memberApp = await startGuestApp(server, {email: member.email});
  const restoreBackup = await createBackup();
  const editedId = await createSharedList([ownerApp], ['Milk', 'Tea']);
  const sharedId = await createSharedList([ownerApp, memberApp], ['Figs']);
  const deletedId = await createSharedList([ownerApp], ['Ham']);

  await restoreBackup(ownerApp, memberApp);
  await addTexts(ownerApp, editedId, ['Milk', 'Queued bread']);
  await getListState(ownerApp).deleteList(deletedId);
  await reconnect(ownerApp);
  await syncApps(ownerApp);
  await reconnect(memberApp, member.email);

  const readItems = async listId =>
    (await user.api.lists.getChanges({params: {listId}, query: {}})).items;
  expect(await readItems(editedId)).toMatchObject([
    {text: 'Milk', quantity: 2},
    {text: 'Tea'},
    {text: 'Queued bread'},
  ]);
  expect(await readItems(sharedId)).toMatchObject([{text: 'Figs'}]);
  expect(getListState(ownerApp).lists).toHaveLength(2);
  expect(await ownerApp.services.outbox.listEntries(1)).toEqual([]);

  await memberApp.restart();
  const {lists, departureNotices, dismissNotice} = getListState(memberApp);
  expect(lists).toEqual([]);
  expect(departureNotices).toMatchObject([
    {title: expect.stringContaining('new invite to Groceries')},
  ]);
  await dismissNotice(departureNotices[0].id);
  expect(getListState(memberApp).departureNotices).toEqual([]);
});

test("the owner's second device does not upload a lost list that was deleted since", async () => {
  const firstApp = await startGuestApp(server, {email: user.email});
  const secondApp = await startGuestApp(server, {email: user.email});
  const restoreBackup = await createBackup();
  const listId = await createSharedList([firstApp], ['Milk']);
  await syncApps(secondApp);
  expect(getTexts(secondApp, listId)).toEqual(['Milk']);

  await restoreBackup(firstApp, secondApp);
  await reconnect(firstApp);
  await getListState(firstApp).deleteList(listId);
  await syncApps(firstApp);
  await reconnect(secondApp);
  await syncApps(secondApp);
  expect(getListState(secondApp).lists).toEqual([]);
  expect(await secondApp.services.outbox.listEntries(1)).toEqual([]);
});

test('a history of several pages converges after a restore', async () => {
  const values = Array.from({length: 1200}, (_value, index) => `Note ${index}`);
  for (const start of [0, 400, 800]) {
    await sendScans(values.slice(start, start + 400));
  }
  const restoreBackup = await createBackup();
  await sendScans(['Lost 1', 'Lost 2']);
  const app = await startGuestApp(server, {email: user.email});
  expect(await listScanValues(app)).toHaveLength(1202);

  await restoreBackup(app);
  await app.services.scans.recordScan({rawValue: 'Queued', format: 'qr'});
  await sendScans(['New']);
  await reconnect(app);
  expect(await listScanValues(app)).toEqual(
    [...values, 'New', 'Queued'].sort(),
  );
});

test('a clear that was queued before a restore deletes only the scans that its device had', async () => {
  await sendScans(['Received']);
  const restoreBackup = await createBackup();
  await sendScans(['Lost 1', 'Lost 2']);
  const app = await startGuestApp(server, {email: user.email});
  await listScanValues(app);

  await restoreBackup(app);
  await app.services.scans.clearScans();
  await sendScans(['New']);
  await reconnect(app);
  expect(await listScanValues(app)).toEqual(['New']);
});

test('a notification cursor from before a restore misses no later message', async () => {
  const notifyAndRead = async (title, cursor) => {
    await createNotification(server.database, {
      userId: user.id,
      title,
      body: '',
      url: 'cartpenny://rewards',
      deliverAt: server.clock.now(),
    });
    return user.api.notifications.readFeed({query: {cursor}});
  };
  const restoreBackup = await createBackup();
  const lostPage = await notifyAndRead('Lost', 0);
  await restoreBackup();

  const page = await notifyAndRead('First', lostPage.cursor);
  expect(page.messages).toMatchObject([{title: 'First'}]);
  expect((await notifyAndRead('Second', page.cursor)).messages).toMatchObject([
    {title: 'Second'},
  ]);
});

test("neither the offer feed's version nor a ticket's revision repeats after a restore", async () => {
  const addOfferAndReadVersions = async () => {
    await createTestOffer(server);
    const {version} = await user.api.offers.getFeedVersion({query: {}});
    const {tickets} = await user.api.tickets.listTickets();
    return {version, revision: tickets[0].revision};
  };
  await createTestTicket(user.api);
  const restoreBackup = await createBackup();
  const lost = await addOfferAndReadVersions();
  await restoreBackup();

  const current = await addOfferAndReadVersions();
  expect(current.version).not.toBe(lost.version);
  expect(current.revision).toBeGreaterThan(lost.revision);
});

test('an account that was deleted after the backup is deleted again', async () => {
  const deletedUser = await createTestUser(server);
  const restoreBackup = await createBackup();
  await deletedUser.api.accounts.deleteAccount();
  await restoreBackup();
  await server.runJobs();

  const users = await server.database
    .selectFrom('users')
    .select('id')
    .execute();
  expect(users).toContainEqual({id: user.id});
  expect(users).not.toContainEqual({id: deletedUser.id});
});
