import {sql} from 'kysely';
import {startTestServer} from '../../../../dev/testing';
import {createPopulatedAccount} from './testing/createPopulatedAccount';

/** These tables hold only revision counters and operation ids. */
const SYNC_STATE_TABLES = ['listBatches', 'scanHistories'];

let server, user, records;

beforeAll(async () => {
  server = await startTestServer();
  ({user} = await createPopulatedAccount(server, 'zephyrine'));
  await createPopulatedAccount(server, 'quillon');
  ({records} = await user.api.accounts.exportAccount());
});
afterAll(() => server.stop());

test('every table that references users, directly or through a cascade, is exported', async () => {
  const {rows} = await sql`
    with recursive personal_tables (oid) as (
      select 'users'::regclass::oid
      union select conrelid from pg_constraint where confrelid = 'users'::regclass
      union select attrelid from pg_attribute join pg_class on pg_class.oid = attrelid
        where attname = 'user_id' and relkind = 'r' and relnamespace = 'public'::regnamespace
      union select conrelid from pg_constraint join personal_tables on confrelid = personal_tables.oid
        where confdeltype = 'c'
    )
    select oid::regclass::text as name from personal_tables`.execute(
    server.database,
  );
  const unexportedNames = rows
    .map(({name}) =>
      name.replace(/_(.)/g, (_match, letter) => letter.toUpperCase()),
    )
    .filter(name => !records[name]?.length);
  expect(unexportedNames.sort()).toEqual(SYNC_STATE_TABLES);
});

test("the export has the user's texts, and no secret or other user's text", () => {
  const json = JSON.stringify(records);
  for (const kind of [
    'name',
    'list',
    'item',
    'scan',
    'purchase',
    'question',
    'answer',
  ]) {
    expect(json).toContain(`zephyrine ${kind}`);
  }
  expect(json).toContain('Meadowbell Greek Yogurt');
  expect(json).not.toMatch(
    /quillon|shopper\d+@|(hash|token|subject|fingerprint|reviewerId)"/i,
  );
});

test('each exported image can be downloaded', async () => {
  for (const {url} of records.media) {
    const response = await fetch(url, {
      headers: {Authorization: `Bearer ${user.token}`},
    });
    expect((await response.blob()).type).toBe('image/jpeg');
  }
});
