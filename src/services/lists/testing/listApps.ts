import {
  createTestUser,
  waitUntil,
  type TestServer,
} from '../../../../dev/testing';
import {startTestApp, type TestApp} from '../../../../dev/testing/testApp';
import {LIST_QUEUE_NAME, LIST_TASK_NAME} from '../../../stores/listStore';
import {SessionRepository} from '../../SessionRepository';

const runningApps: TestApp[] = [];

export const getListState = (app: TestApp) => app.stores.lists.getState();

export const getItems = (app: TestApp, listId: string) =>
  getListState(app).listsById[listId]?.items ?? [];

export const getTexts = (app: TestApp, listId: string) =>
  getItems(app, listId).map(({text}) => text);

export const findItem = (app: TestApp, listId: string, text: string) =>
  getItems(app, listId).find(item => item.text === text)!;

export const addTexts = (app: TestApp, listId: string, texts: string[]) =>
  getListState(app).addItems(
    listId,
    texts.map(text => ({text})),
  );

export const createTexts = (prefix: string, count: number) =>
  Array.from({length: count}, (_value, index) => `${prefix} ${index + 1}`);

type AppOptions = Parameters<typeof startTestApp>[1];

export async function startGuestApp(server: TestServer, options?: AppOptions) {
  const app = await startTestApp(server, options);
  runningApps.push(app);
  return app;
}

/** Launches an app with a stored session, which avoids the mail round trip and its rate limits. */
export async function startSignedInApp(
  server: TestServer,
  {email, ...options}: AppOptions = {},
) {
  const app = await startGuestApp(server, options);
  const {api, token} = await createTestUser(server, {email});
  await new SessionRepository(app.device, app.services.database).saveSession(
    await api.auth.getCurrentUser(),
    token,
  );
  await app.restart();
  return app;
}

export function stopApps() {
  runningApps.splice(0).forEach(app => app.stop());
}

/** Sends each app's outbox in turn, then refreshes every app. */
export async function syncApps(...apps: TestApp[]) {
  for (const taskName of [LIST_QUEUE_NAME, LIST_TASK_NAME]) {
    for (const app of apps) {
      await waitUntil(async () => {
        await app.services.sync.runTask(taskName);
        return !app.stores.sync.getState().statusByTask[taskName]?.errorCode;
      });
    }
  }
}

/** Creates a list on the first app, joins the others to it and returns its id. */
export async function createSharedList(apps: TestApp[], texts: string[] = []) {
  const [owner, ...members] = apps as [TestApp, ...TestApp[]];
  const listId = await getListState(owner).createList({
    name: 'Groceries',
    type: 'grocery',
  });
  await addTexts(owner, listId, texts);
  for (const member of members) {
    const {token} = await getListState(owner).createInvite(listId);
    await getListState(member).joinList(token);
  }
  await syncApps(...apps);
  return listId;
}
