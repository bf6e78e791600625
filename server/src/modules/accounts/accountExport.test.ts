import {DAY_MS} from '@cartpenny/domain';
import {sql} from 'kysely';
import {startTestServer} from '../../../../dev/testing';
import {createPopulatedAccount} from './testing/createPopulatedAccount';

/** These tables hold only revision counters, operation ids and caches of exported rows. */
const SYNC_STATE_TABLES = [
  'listBatches',
  'receiptDigests',
  'scanHistories',
  'userSearchWords',
];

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

test('an image link opens only its image, without a session, until it expires or the account is deleted', async () => {
  const fetchStatus = async url => (await fetch(url, {method: 'HEAD'})).status;
  for (const {url} of records.media) {
    expect((await (await fetch(url)).blob()).type).toBe('image/jpeg');
  }
  const [image, otherImage] = records.media;
  expect(await fetchStatus(image.url.replace(image.key, otherImage.key))).toBe(
    404,
  );
  expect(
    await fetchStatus(image.url.replace('signature=', 'signature=9')),
  ).toBe(404);

  await server.advanceClock(6 * DAY_MS);
  expect(await fetchStatus(image.url)).toBe(200);
  await server.advanceClock(2 * DAY_MS);
  expect(await fetchStatus(image.url)).toBe(404);

  const [{url}] = (await user.api.accounts.exportAccount()).records.media;
  expect(await fetchStatus(url)).toBe(200);
  await user.api.accounts.deleteAccount();
  expect(await fetchStatus(url)).toBe(404);
});
