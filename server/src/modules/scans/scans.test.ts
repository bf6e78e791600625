import {MAX_SCAN_LENGTH, MAX_SYNCED_SCAN_COUNT} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import {createTestUser, startTestServer} from '../../../../dev/testing';
import {createScanOperation} from './testing/createScanOperation';
import {insertTestScans} from './testing/insertTestScans';

let server;
let user;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  user = await createTestUser(server);
});

const applyOperations = ({api}, ...operations) =>
  api.scans.applyOperations({
    body: {
      operations: operations.map(operation => ({
        id: randomUUID(),
        ...operation,
      })),
    },
  });
const listChanges = ({api}, since = 0) =>
  api.scans.listChanges({query: {since}});

test('a cursor misses no concurrent commit', async () => {
  const receivedIds = [];
  let since = 0;
  let isWriting = true;
  const writers = Promise.all(
    Array.from({length: 4}, async () => {
      for (let index = 0; index < 15; index++) {
        await applyOperations(user, createScanOperation());
      }
    }),
  ).finally(() => (isWriting = false));
  for (let isLastRead = false; !isLastRead;) {
    isLastRead = !isWriting;
    const page = await listChanges(user, since);
    receivedIds.push(...page.scans.map(({id}) => id));
    since = page.revision;
  }
  await writers;
  expect(receivedIds).toHaveLength(60);
});

test('a replay restores neither a deleted nor a cleared scan', async () => {
  const [deleted, cleared, later] = [1, 2, 3].map(() => createScanOperation());
  await applyOperations(user, deleted, cleared, {
    type: 'delete',
    scanIds: [deleted.scan.id],
  });
  const {revision} = await listChanges(user);
  await applyOperations(user, later, {
    type: 'clear',
    throughRevision: revision,
  });
  await applyOperations(user, deleted, cleared, later);

  expect((await listChanges(user)).scans).toMatchObject([later.scan]);
  expect(await listChanges(user, revision)).toMatchObject({
    deletedIds: [],
    clearedRevision: revision,
  });
});

test("operations on another user's ids change nothing", async () => {
  const otherUser = await createTestUser(server);
  const {scan} = createScanOperation();
  await applyOperations(user, {type: 'create', scan});
  await applyOperations(
    otherUser,
    {type: 'set_verdict', scanId: scan.id, linkVerdict: 'safe'},
    {type: 'delete', scanIds: [scan.id]},
    {type: 'clear', throughRevision: 1000},
  );
  expect((await listChanges(user)).scans).toMatchObject([scan]);
  expect(await listChanges(otherUser)).toMatchObject({
    scans: [],
    deletedIds: [],
    clearedRevision: 0,
  });
});

test('refuses a value over the length limit', async () => {
  const operation = createScanOperation({
    escapedValue: 'a'.repeat(MAX_SCAN_LENGTH + 1),
  });
  await expect(applyOperations(user, operation)).rejects.toMatchObject({
    code: 'invalid_request',
  });
});

test('a full history refuses only the scans past the limit', async () => {
  await insertTestScans(server, user.id, MAX_SYNCED_SCAN_COUNT - 1, 13);
  const {results} = await applyOperations(
    user,
    createScanOperation(),
    createScanOperation(),
  );
  expect(results.map(({error}) => error?.code)).toEqual([
    undefined,
    'scan_history_full',
  ]);
});
