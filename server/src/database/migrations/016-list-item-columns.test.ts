import {Migrator} from 'kysely';
import {randomUUID} from 'node:crypto';
import pg from 'pg';
import {createDatabaseIfMissing} from '../../../../dev/server/databaseSetup';
import {
  createTestApi,
  generateDatabaseUrl,
  startTestServer,
} from '../../../../dev/testing';
import {createSession} from '../../modules/auth/sessionService';
import {
  createAddEdit,
  sendEdits,
} from '../../modules/lists/testing/listFactories';
import {createClientConfig, createDatabase} from '../connection';
import {getMigrations} from '../migrate';

const CREATED_AT = '2027-01-02T03:04:05.060Z';
const VERSION = `${CREATED_AT} ${randomUUID()}`;
const [listId, ownerId, formerMemberId] = [1, 2, 3].map(() => randomUUID());

/** The item at each index has revision `index + 1`. */
const ITEMS = [
  {text: 'Jalapeños "hot" \\n 🌶', barcode: '00036000291452', quantity: 99},
  {deleted: true, updatedBy: formerMemberId},
  {position: 0.1 + 0.2, updatedBy: formerMemberId},
  {position: -1e-7, updatedBy: null},
  {checked: true, versions: {created: VERSION, checked: VERSION}},
].map(overrides => ({
  id: randomUUID(),
  ...createAddEdit('Milk').fields,
  deleted: false,
  versions: {created: VERSION},
  updatedBy: ownerId,
  updatedAt: CREATED_AT,
  ...overrides,
}));

let server, owner, formerMember;

async function createPreviousDatabase(databaseUrl) {
  await createDatabaseIfMissing(databaseUrl);
  const database = createDatabase(new pg.Pool(createClientConfig(databaseUrl)));
  await new Migrator({db: database, provider: {getMigrations}}).migrateTo(
    '013-heartbeats',
  );
  const rowsByTable = {
    users: [ownerId, formerMemberId].map(id => ({
      id,
      authSubject: id,
      email: `${id}@example.com`,
      displayName: 'Sam',
      region: 'US',
      createdAt: CREATED_AT,
    })),
    lists: {
      id: listId,
      ownerId,
      name: 'Groceries',
      nameVersion: VERSION,
      type: 'grocery',
      deleted: false,
      revision: ITEMS.length,
      createdAt: CREATED_AT,
      updatedAt: CREATED_AT,
    },
    listMembers: {listId, userId: ownerId, role: 'owner', joinedAt: CREATED_AT},
    listItems: ITEMS.map((item, index) => ({
      ...item,
      listId,
      revision: index + 1,
      versions: JSON.stringify(item.versions),
    })),
  };
  for (const [tableName, rows] of Object.entries(rowsByTable)) {
    await database.insertInto(tableName).values(rows).execute();
  }
  await database.destroy();
}

const signInUser = async userId => ({
  api: createTestApi(server, await createSession(server.context, userId)),
});

const getItems = async since =>
  (await owner.api.lists.getChanges({params: {listId}, query: {since}})).items;

beforeAll(async () => {
  const databaseUrl = generateDatabaseUrl();
  await createPreviousDatabase(databaseUrl);
  server = await startTestServer({environment: {DATABASE_URL: databaseUrl}});
  owner = await signInUser(ownerId);
  formerMember = await signInUser(formerMemberId);
});
afterAll(() => server.stop());

test('every item and tombstone keeps its fields and revision', async () => {
  expect(await getItems(0)).toMatchObject(
    ITEMS.filter(({deleted}) => !deleted),
  );
  for (let since = 1; since <= ITEMS.length; since++) {
    expect(await getItems(since)).toMatchObject(ITEMS.slice(since));
  }
});

test('a migrated item accepts an edit, and a migrated tombstone stays final', async () => {
  await sendEdits(owner, listId, [
    {kind: 'updateItem', itemId: ITEMS[0].id, fields: {checked: true}},
    {...createAddEdit('Milk'), itemId: ITEMS[1].id},
  ]);
  expect(await getItems(ITEMS.length)).toMatchObject([
    {text: ITEMS[0].text, checked: true},
  ]);
});

test("deleting a former member's account clears their id from migrated items", async () => {
  await formerMember.api.accounts.deleteAccount();
  expect(await getItems(ITEMS.length)).toContainEqual(
    expect.objectContaining({...ITEMS[2], updatedBy: null}),
  );
  expect(JSON.stringify(await getItems(1))).not.toContain(formerMemberId);
});
