import {DAY_MS, MINUTE_MS, PREFERENCE_PAGE_SIZE} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import {startTestServer} from '../../dev/testing';
import {startTestApp} from '../../dev/testing/testApp';
import {startGeneration} from '../../server/src/database/generation';

const [FIRST_ID, SECOND_ID, THIRD_ID] = Array.from({length: 3}, () =>
  randomUUID(),
).sort();

let server;
let apps = [];
let email;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => {
  email = `${randomUUID()}@example.com`;
  apps = [];
});
afterEach(() => apps.forEach(app => app.stop()));
afterAll(() => server.stop());

async function startApp(options = {email}) {
  const app = await startTestApp(server, options);
  apps.push(app);
  await app.services.sync.runAllTasks();
  return app;
}

const listFavorites = app =>
  [...app.stores.preferences.getState().favoriteRetailers.keys()].sort();
const setFavorites = (app, valuesById) =>
  app.stores.preferences
    .getState()
    .setPreferences('favoriteRetailers', Object.entries(valuesById));

async function syncApps() {
  for (const app of [...apps, ...apps]) {
    app.device.network.setConnected(true);
    await app.services.sync.runAllTasks();
  }
}

test('offline edits of two phones survive a restart and merge by key', async () => {
  const [first, second] = [await startApp(), await startApp()];
  await setFavorites(first, {[FIRST_ID]: true});
  await syncApps();
  apps.forEach(app => app.device.network.setConnected(false));
  await setFavorites(first, {[SECOND_ID]: true});
  await setFavorites(second, {[FIRST_ID]: null, [THIRD_ID]: true});
  await second.restart();
  expect(listFavorites(second)).toEqual([THIRD_ID]);
  await syncApps();
  expect(apps.map(listFavorites)).toEqual([
    [SECOND_ID, THIRD_ID],
    [SECOND_ID, THIRD_ID],
  ]);
});

test("the later edit wins although the other phone's clock is a day ahead", async () => {
  const second = await startApp();
  const first = await startApp({
    email,
    clock: {now: () => new Date(server.clock.now().getTime() + DAY_MS)},
  });
  apps.forEach(app => app.device.network.setConnected(false));
  await setFavorites(first, {[FIRST_ID]: null});
  await server.advanceClock(MINUTE_MS);
  await setFavorites(second, {[FIRST_ID]: true});
  await syncApps();
  expect(apps.map(listFavorites)).toEqual([[FIRST_ID], [FIRST_ID]]);
});

test("sign-in adds a guest's choices to the account, and sign-out erases them", async () => {
  await setFavorites(await startApp(), {[FIRST_ID]: true});
  const guest = await startApp({});
  await setFavorites(guest, {[FIRST_ID]: null, [SECOND_ID]: true});
  expect(await guest.services.outbox.listEntries(10)).toEqual([]);
  await guest.signIn(email);
  await syncApps();
  expect(apps.map(listFavorites)).toEqual([
    [FIRST_ID, SECOND_ID],
    [FIRST_ID, SECOND_ID],
  ]);
  await guest.stores.session.getState().signOut();
  expect(
    await guest.services.database.query('SELECT * FROM preferences'),
  ).toEqual([]);
});

test('a phone sends its entries again after a restore, and another downloads every page', async () => {
  const ids = Array.from({length: PREFERENCE_PAGE_SIZE + 1}, () =>
    randomUUID(),
  ).sort();
  await setFavorites(
    await startApp(),
    Object.fromEntries(ids.map(id => [id, true])),
  );
  await syncApps();
  await server.database.deleteFrom('preferences').execute();
  await startGeneration(server.database);
  await syncApps();
  expect(listFavorites(await startApp())).toEqual(ids);
});
