import {hash} from 'node:crypto';
import pg from 'pg';
import {createTestApi} from '../../../dev/testing';
import {createClientConfig} from '../../src/database/connection';
import {editTestOffer} from '../../src/modules/catalog/testing/editTestOffer';
import {importTestFile} from '../../src/modules/catalog/testing/importTestFile';
import fixture from './fixtures/1.2.0/server.json';
import {restoreDatabase, startUpgradedServer} from './testing/restoreRelease';

const RETAILER_ID = '7f1c9a52-3b1e-4c55-9d55-0d6f0a1b2c3d';
const STARTS_AT = '2027-03-01T02:30:00.000Z';

let server;

/** Returns the `import_key` that 1.2.0 stored. */
const createKey = (...parts: string[]) =>
  hash('sha1', parts.join('\0').toLowerCase(), 'base64url');

const importOffers = (...rows: string[]) =>
  importTestFile(
    server,
    'offers',
    [
      'id,title,start,end,category,amount,retailers',
      ...rows.map(row => `${row},2027-03-31,pantry,1,Quince`),
    ].join('\n'),
  );

const importStores = (...rows: string[]) =>
  importTestFile(
    server,
    'stores',
    [
      'id,address,lat,lng,city,retailer',
      ...rows.map(row => `${row},-71,Allston,Quince`),
    ].join('\n'),
  );

const findOffer = (title: string) =>
  server.database
    .selectFrom('offers')
    .selectAll()
    .where('title', '=', title)
    .executeTakeFirstOrThrow();

beforeAll(async () => {
  const databaseUrl = await restoreDatabase();
  const client = new pg.Client(createClientConfig(databaseUrl));
  await client.connect();
  await client.query(`
    insert into retailers (id, name, regions) values ('${RETAILER_ID}', 'Quince', '{US}');
    insert into offers (title, import_key, category, product_barcodes, amount_cents, min_quantity,
      max_per_user, retailer_ids, regions, cash_back, terms, starts_at, ends_at)
    select *, 'pantry', '{}', 100, 1, 1, '{${RETAILER_ID}}', '{US}', true, '', '${STARTS_AT}', '2027-04-01T09:59:59.999Z'
    from (values ('Penne', '${createKey('A-1')}'), ('Rice', '${createKey('Rice', STARTS_AT, 'US')}')) imported;
    insert into stores (address, lat, import_key, retailer_id, name, city, state, postal_code, region, lng)
    select *, '${RETAILER_ID}', 'Quince', 'Allston', '', '', 'US', -71
    from (values
      ('1 Oak St', 42.1, '${createKey(RETAILER_ID, '206')}'),
      ('2 Elm St', 42.2, '${createKey(RETAILER_ID, '2 Elm St', 'Allston', '')}'),
      ('3 Ash St', 42.3, 'usda:77')) imported`);
  await client.end();
  server = await startUpgradedServer(databaseUrl);
});
afterAll(() => server.stop());

test("an existing offer's id survives the form and another id, and shows once a file names it", async () => {
  const admin = {api: createTestApi(server, fixture.tokensByUser.admin)};
  await editTestOffer(admin, await findOffer('Penne'), {externalId: ''});
  const offer = await findOffer('Penne');
  expect(await importOffers('B-2,Penne,2027-03-01')).toMatchObject({
    undecidedCounts: {duplicate: 1},
  });
  expect(
    await importOffers('A-1,Penne,2027-03-01', ',Rice,2027-03-01'),
  ).toMatchObject({errors: [], unchangedCount: 2});
  expect(await findOffer('Penne')).toEqual({...offer, externalId: 'A-1'});
});

test('an existing offer without an id takes a corrected first day and an id', async () => {
  expect(await importOffers('A-2,Rice,2027-03-02')).toMatchObject({
    errors: [],
    updatedCount: 1,
  });
});

test('existing stores match their file, and take numbers', async () => {
  expect(
    await importStores('206,1 Oak St,42.1', ',2 Elm St,42.2'),
  ).toMatchObject({errors: [], unchangedCount: 2});
  expect(
    await importStores('207,2 Elm St,42.2', '208,3 Ash Street,42.3'),
  ).toMatchObject({errors: [], updatedCount: 2});
});
