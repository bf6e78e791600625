import {DAY_MS, HOUR_MS} from '@cartpenny/domain';
import {createTestUser, startTestServer} from '../../../../dev/testing';
import {createNotification} from './notificationRepository';
import {deleteExpiredNotifications} from './notificationService';

let server, user;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  user = await createTestUser(server);
});
afterAll(() => server.stop());

function notifyUser(title, {delayMs = 0, database = server.database} = {}) {
  return createNotification(database, {
    userId: user.id,
    title,
    body: '',
    url: 'cartpenny://rewards',
    deliverAt: new Date(server.clock.now().getTime() + delayMs),
  });
}

function createTitleReader({api}) {
  let cursor = 0;
  return async (timeoutSeconds = 0) => {
    const page = await api.notifications.readFeed({
      query: {cursor, timeoutSeconds},
    });
    cursor = page.cursor;
    return page.messages.map(({title}) => title);
  };
}

test('a notification that commits after a later one is not missed', async () => {
  const readTitles = createTitleReader(user);
  const transaction = await server.database.startTransaction().execute();
  await notifyUser('first', {database: transaction});
  await notifyUser('second');
  expect(await readTitles()).toEqual(['second']);

  const poll = readTitles(25);
  await transaction.commit().execute();
  expect(await poll).toEqual(['first']);
  expect(await readTitles()).toEqual([]);
});

test('a future notification reaches every session when due, and a new session replays nothing', async () => {
  const readTitles = createTitleReader(user);
  await notifyUser('available', {delayMs: 48 * HOUR_MS});
  await notifyUser('approved');
  await server.advanceClock(HOUR_MS);
  const readNewSessionTitles = createTitleReader(
    await createTestUser(server, {email: user.email}),
  );
  expect(await readNewSessionTitles()).toEqual([]);
  expect(await readTitles()).toEqual(['approved']);

  await server.advanceClock(47 * HOUR_MS);
  expect(await readNewSessionTitles()).toEqual(['available']);
  expect(await readTitles()).toEqual(['available']);
});

test('concurrent readers each receive every concurrently written notification once', async () => {
  const expectedTitles = Array.from(
    {length: 60},
    (_value, index) => `${index}`,
  );
  let isWriting = true;
  const readers = [1, 2, 3].map(async () => {
    const readTitles = createTitleReader(user);
    const titles = [];
    while (isWriting) {
      titles.push(...(await readTitles()));
    }
    return [...titles, ...(await readTitles())].sort();
  });
  const queue = [...expectedTitles];
  await Promise.all(
    [1, 2, 3, 4].map(async () => {
      for (let title; (title = queue.pop());) {
        await server.database
          .transaction()
          .execute(database => notifyUser(title, {database}));
      }
    }),
  );
  isWriting = false;
  expect(await Promise.all(readers)).toEqual(
    Array(3).fill(expectedTitles.sort()),
  );
});

test('a notification is deleted 30 days after it is due', async () => {
  await notifyUser('old');
  await notifyUser('recent', {delayMs: 2 * DAY_MS});
  await server.advanceClock(31 * DAY_MS);
  await deleteExpiredNotifications(server.context);
  expect(await createTitleReader(user)()).toEqual(['recent']);
});
