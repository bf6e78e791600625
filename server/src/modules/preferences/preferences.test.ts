import {MAX_PREFERENCE_COUNT} from '@cartpenny/domain';
import fc from 'fast-check';
import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import {createTestUser, startTestServer} from '../../../../dev/testing';
import {createPreferenceEdit} from './testing/createPreferenceEdit';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const sendEdits = (user, operations) =>
  user.api.preferences.applyOperations({body: {operations}});
const listChanges = (user, since = 0) =>
  user.api.preferences.listChanges({query: {since}});

test('the latest edit of a key wins in any order, also when edits are repeated', async () => {
  const user = await createTestUser(server);
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.nat(3), {minLength: 2, maxLength: 5}),
      async timesMs => {
        const key = randomUUID();
        const edits = timesMs.map((timeMs, index) =>
          createPreferenceEdit({
            key,
            value: index % 2 ? null : true,
            editedAt: new Date(timeMs).toISOString(),
          }),
        );
        const {revision} = await listChanges(user);
        await sendEdits(user, edits.slice(1));
        await sendEdits(user, edits.slice(0, 2));
        const latestEdit = edits.toSorted((left, right) =>
          left.editedAt + left.id < right.editedAt + right.id ? 1 : -1,
        )[0];
        expect((await listChanges(user, revision)).edits).toEqual([latestEdit]);
      },
    ),
    {seed: 1, numRuns: 20},
  );
  expect((await listChanges(await createTestUser(server))).edits).toEqual([]);
});

test('a reader misses no edit of concurrent writers', async () => {
  const user = await createTestUser(server);
  const edits = Array.from({length: 30}, () => createPreferenceEdit());
  let isWriting = true;
  const writes = Promise.all(
    edits.map(edit => sendEdits(user, [edit])),
  ).finally(() => (isWriting = false));
  const receivedEdits = [];
  for (let since = 0, isLastRead = false; !isLastRead;) {
    isLastRead = !isWriting;
    const page = await listChanges(user, since);
    receivedEdits.push(...page.edits);
    since = page.revision;
  }
  await writes;
  expect(new Set(receivedEdits)).toEqual(new Set(edits));
});

test.each([
  {name: 'constructor'},
  {key: 'not-an-id'},
  {value: 'yes'},
  {value: undefined},
])('an edit with %j is refused', async overrides => {
  await expect(
    sendEdits(await createTestUser(server), [createPreferenceEdit(overrides)]),
  ).rejects.toMatchObject({status: 400});
});

test('a full account refuses a new key and accepts an edit of an existing one', async () => {
  const user = await createTestUser(server);
  const edit = createPreferenceEdit({editedAt: '2020-01-01T00:00:00Z'});
  await sendEdits(user, [edit]);
  await sql`
    insert into preferences
    select ${user.id}, 'favoriteRetailers', gen_random_uuid(), 'true', gen_random_uuid(), now(), revision
    from generate_series(2, ${MAX_PREFERENCE_COUNT}::integer) revision`.execute(
    server.database,
  );
  const {results} = await sendEdits(user, [
    createPreferenceEdit(),
    createPreferenceEdit({key: edit.key, value: null}),
  ]);
  expect(results).toMatchObject([
    {error: {code: 'too_many_preferences'}},
    {error: null},
  ]);
});
