import {sql} from 'kysely';
import {createTestUser, startTestServer, waitUntil} from '../../../dev/testing';
import {
  addTexts,
  createSharedList,
  createTexts,
  getTexts,
  startSignedInApp,
  stopApps,
  syncApps,
} from '../../../src/services/lists/testing/listApps';
import {LIST_QUEUE_NAME} from '../../../src/stores/listStore';
import {getSessionTopic, publishChange} from '../../src/database/changeFeed';
import {SESSION_POLL_LIMIT} from '../../src/http/holdLongPoll';
import {publishRevision} from '../../src/modules/lists/listRepository';
import {
  createAddEdit,
  createTestList,
  createTestOperation,
  sendEdits,
  sendOperations,
} from '../../src/modules/lists/testing/listFactories';
import {createScanOperation} from '../../src/modules/scans/testing/createScanOperation';
import {
  consumeOperationQuota,
  MAX_OPERATIONS_PER_MINUTE,
} from '../../src/security/operationQuota';

let server;
let user;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  user = await createTestUser(server);
});
afterEach(() => {
  stopApps();
  jest.restoreAllMocks();
});

async function insertItems(listId, itemCount, isDeleted) {
  const revision = await publishRevision(server.database, listId);
  await sql`
    insert into list_items
    select (jsonb_populate_record(item, jsonb_build_object(
      'id', md5(number::text)::uuid, 'deleted', ${isDeleted}::boolean, 'revision', ${revision}::bigint))).*
    from list_items as item, generate_series(1, ${itemCount}) as number
    where list_id = ${listId}`.execute(server.database);
}

const leaveQuota = (resourceName, operationCount) =>
  consumeOperationQuota(
    server.context.rateLimiter,
    resourceName,
    user.id,
    MAX_OPERATIONS_PER_MINUTE - operationCount,
  );

test('a catch-up after many deletions carries only the current items', async () => {
  const app = await startSignedInApp(server, {email: user.email});
  const listId = await createSharedList([app], ['Milk']);
  app.device.network.setConnected(false);
  const params = {listId};
  const {list, items} = await user.api.lists.getChanges({params, query: {}});
  await insertItems(listId, 3000, true);
  await sendEdits(user, listId, [
    {kind: 'deleteItem', itemId: items[0].id},
    createAddEdit('Eggs'),
  ]);
  expect(
    await user.api.lists.getChanges({params, query: {since: list.revision}}),
  ).toMatchObject({isReset: true, items: [{text: 'Eggs'}]});

  await addTexts(app, listId, ['Queued bread']);
  app.device.network.setConnected(true);
  await syncApps(app);
  expect(getTexts(app, listId).sort()).toEqual(['Eggs', 'Queued bread']);
});

test('a batch whose answer would hold eleven full lists is refused, and its halves are answered', async () => {
  const operations = [];
  while (operations.length < 11) {
    const listId = await createTestList(user, {itemTexts: ['Milk']});
    await insertItems(listId, 999, false);
    operations.push(
      createTestOperation(listId, {kind: 'renameList', name: 'Party'}),
    );
  }
  await expect(sendOperations(user, operations)).rejects.toMatchObject({
    status: 413,
  });
  for (const half of [operations.slice(0, 6), operations.slice(6)]) {
    expect(await sendOperations(user, half)).toEqual(half.map(() => null));
  }
});

test('list edits past the rate limit wait in the outbox and are sent in the next window', async () => {
  const app = await startSignedInApp(server, {email: user.email});
  const listId = await createSharedList([app]);
  await leaveQuota('list', 600);
  await addTexts(app, listId, createTexts('Item', 1000));
  await app.services.sync.runTask(LIST_QUEUE_NAME);
  expect(await app.services.outbox.countEntries()).toEqual({
    waitingCount: 500,
    refusedCount: 0,
  });
  expect(getTexts(app, listId)).toHaveLength(1000);

  await server.database.deleteFrom('rateLimits').execute();
  await waitUntil(
    async () => (await app.services.outbox.countEntries()).waitingCount === 0,
  );
  const {items} = await user.api.lists.getChanges({
    params: {listId},
    query: {},
  });
  expect(items).toHaveLength(1000);
});

test("small scan requests reach the rate limit, which is one user's alone", async () => {
  const sendScan = ({api}) =>
    api.scans.applyOperations({body: {operations: [createScanOperation()]}});
  await leaveQuota('scan', 30);
  await sendScan(user);
  await expect(sendScan(user)).rejects.toMatchObject({
    code: 'rate_limited',
    details: {retryAfterSeconds: expect.any(Number)},
  });
  await sendScan(await createTestUser(server));
});

/** Resolves once the polls wait, with a promise of each one's item texts or error status. */
async function startPolls({id, api}, listId, pollCount) {
  const params = {listId};
  const {list} = await api.lists.getChanges({params, query: {}});
  const subscribeSpy = jest
    .spyOn(server.context.changeFeed, 'subscribe')
    .mockClear();
  const polls = Array.from({length: pollCount}, () =>
    api.lists
      .getChanges({params, query: {since: list.revision, timeoutSeconds: 25}})
      .then(
        ({items}) => items.map(({text}) => text).join(),
        ({status}) => status,
      ),
  );
  await waitUntil(
    () =>
      subscribeSpy.mock.calls.filter(([topic]) => topic === getSessionTopic(id))
        .length === pollCount,
  );
  return polls;
}

test('a session holds a limited number of polls, and each answer frees one', async () => {
  const listId = await createTestList(user);
  const otherSession = await createTestUser(server, {email: user.email});
  const polls = [
    ...(await startPolls(user, listId, SESSION_POLL_LIMIT.maxCount)),
    ...(await startPolls(otherSession, listId, 1)),
  ];
  const pollFeed = () =>
    user.api.notifications.readFeed({query: {timeoutSeconds: 0.01}});
  await expect(pollFeed()).rejects.toMatchObject({code: 'rate_limited'});

  await sendEdits(user, listId, [createAddEdit('Milk')]);
  expect(await Promise.all(polls)).toEqual(polls.map(() => 'Milk'));
  expect((await pollFeed()).messages).toEqual([]);
});

test.each([
  ['a change', listId => publishRevision(server.database, listId)],
  [
    'the end of the session',
    () => publishChange(server.database, getSessionTopic(user.id)),
  ],
])(
  'a poll whose session has ended is refused when %s wakes it',
  async (_name, wakePoll) => {
    const listId = await createTestList(user);
    const [poll] = await startPolls(user, listId, 1);
    await server.database.deleteFrom('sessions').execute();
    await wakePoll(listId);
    expect(await poll).toBe(401);
  },
  20_000,
);

test("a removed member's open poll is refused", async () => {
  const member = await createTestUser(server);
  const listId = await createTestList(user, {members: [member]});
  const [poll] = await startPolls(member, listId, 1);
  await user.api.lists.removeMember({params: {listId, userId: member.id}});
  await sendEdits(user, listId, [createAddEdit('Milk')]);
  expect(await poll).toBe(404);
});

test('a poll that times out unchanged reads its session and its list once each', async () => {
  const {changeFeed, pool} = server.context;
  // Every poll reads again when the LISTEN connection opens, so that must come first.
  const handleChange = jest.fn();
  const unsubscribe = changeFeed.subscribe('probe', handleChange);
  await waitUntil(async () => {
    await publishChange(server.database, 'probe');
    return handleChange.mock.calls.length > 0;
  });
  unsubscribe();
  const params = {listId: await createTestList(user)};
  const {list} = await user.api.lists.getChanges({params, query: {}});
  // Notifications arrive in order, so this one follows that of the list's creation.
  await Promise.all([
    new Promise(resolve => changeFeed.subscribe('barrier', resolve)),
    publishChange(server.database, 'barrier'),
  ]);

  const connectSpy = jest.spyOn(pool, 'connect');
  await user.api.lists.getChanges({
    params,
    query: {since: list.revision, timeoutSeconds: 0.01},
  });
  expect(connectSpy).toHaveBeenCalledTimes(2);
});
