import fc from 'fast-check';
import {sql} from 'kysely';
import {
  activateTestOffers,
  createTestRetailer,
  createTestUser,
  startTestServer,
  type TestServer,
} from '../../../../../dev/testing';
import {clearCatalog, readCatalog} from '../testing/catalogContent';
import {importTestFile} from '../testing/importTestFile';

const PERIOD = {start: '2027-03-03', end: '2027-03-10'};
const BASE_ROWS = {
  offers: {
    id: '',
    title: 'Oat Cereal 12 oz',
    category: 'pantry',
    amount: '1',
    retailers: 'Aldi',
    code: '',
    ...PERIOD,
  },
  circulars: {
    retailer: 'Aldi',
    title: 'Honeycrisp apples',
    price: '$2',
    ...PERIOD,
  },
  stores: {
    retailer: 'Aldi',
    id: '',
    address: '10 West Oak Street',
    city: 'Allston',
    lat: 42.35,
    lng: -71.13,
  },
};
const TABLES = {offers: 'offers', circulars: 'circularDeals', stores: 'stores'};
const DOG_FOOD = {title: 'Dog Food', category: 'pet'};

let server: TestServer;

/** Each row is the kind's base row with the given cells. */
function importRows(kind, rows: object[], options = {}) {
  const lines = rows.map(cells =>
    Object.values({...BASE_ROWS[kind], ...cells}),
  );
  return importTestFile(
    server,
    kind,
    [Object.keys(BASE_ROWS[kind]), ...lines].join('\n'),
    options,
  );
}

/** `xmin` changes whenever a row is written. */
function listRecords(kind) {
  return server.database
    .selectFrom(TABLES[kind])
    .selectAll()
    .select(sql`xmin`.as('xmin'))
    .orderBy('id')
    .execute();
}

beforeAll(async () => {
  server = await startTestServer();
  await server.setTime('2027-03-05T12:00:00Z');
});
afterAll(() => server.stop());
beforeEach(async () => {
  await clearCatalog(server);
  await createTestRetailer(server, {name: 'Aldi'});
  await createTestRetailer(server, {name: 'Vons'});
  await createTestRetailer(server, {name: 'Metro', regions: ['CA']});
});

test.each([
  ['offers', {start: '2027-03-04'}, [['start', '2027-03-03', '2027-03-04']]],
  [
    'offers',
    {retailers: 'Aldi|Metro'},
    [
      ['regions', 'US', 'CA | US'],
      ['retailers', 'Aldi', 'Aldi | Metro'],
    ],
  ],
  [
    'offers',
    {id: 'A-1', amount: '2'},
    [
      ['amount', '$1.00', '$2.00'],
      ['id', '', 'A-1'],
    ],
  ],
  [
    'circulars',
    {title: 'Honeycrisp Apples'},
    [['title', 'Honeycrisp apples', 'Honeycrisp Apples']],
  ],
  ['circulars', {start: '2027-03-04'}, [['start', '2027-03-03', '2027-03-04']]],
  ['stores', {id: '206'}, [['id', '', '206']]],
  [
    'stores',
    {address: '10 W. Oak St'},
    [['address', '10 West Oak Street', '10 W. Oak St']],
  ],
])(
  '%s corrected to %j keep their record, and the next import writes nothing',
  async (kind, cells, expectedChanges) => {
    await importRows(kind, [{}]);
    const [{id}] = await listRecords(kind);
    const {rows} = await importRows(kind, [cells]);
    expect(rows[0].details.changes.map(Object.values)).toEqual(expectedChanges);
    const records = await listRecords(kind);
    expect(records).toMatchObject([{id}]);
    expect(await importRows(kind, [cells])).toMatchObject({unchangedCount: 1});
    expect(await listRecords(kind)).toEqual(records);
  },
);

test.each([
  ['offers', {}, {title: 'Oat Cerael 12 oz'}],
  ['offers', {}, {title: 'Oat Cereal 21 oz'}],
  ['offers', {}, {start: '2027-03-04', end: '2027-03-11'}],
  ['offers', {id: 'A-1'}, {id: 'A-2'}],
  ['circulars', {}, {title: 'Honeycrisp apples 3 lb'}],
  ['circulars', {}, {start: '2027-03-08', price: '$1'}],
  ['stores', {}, {address: '12 West Oak Street'}],
  ['stores', {id: '206'}, {id: '260'}],
])(
  '%s with %j and then %j wait for a choice',
  async (kind, storedCells, cells) => {
    await importRows(kind, [storedCells]);
    const records = await listRecords(kind);
    expect(await importRows(kind, [cells])).toMatchObject({
      errorCount: 1,
      undecidedCounts: {duplicate: 1},
    });
    expect(await listRecords(kind)).toEqual(records);
    await importRows(kind, [cells], {choices: {byKind: {duplicate: 'update'}}});
    expect(await listRecords(kind)).toMatchObject([{id: records[0].id}]);
    expect(await importRows(kind, [cells])).toMatchObject({unchangedCount: 1});
  },
);

test.each([
  ['offers', [{start: '2027-04-01', end: '2027-04-30'}]],
  ['offers', [{retailers: 'Metro'}]],
  ['offers', [{title: 'Corn Cereal 12 oz'}]],
  ['offers', [{start: '2027-03-04'}, {}]],
  ['circulars', [{start: '2027-03-10', end: '2027-03-17'}]],
  ['circulars', [{retailer: 'Vons'}]],
  ['circulars', [{title: 'Organic Honeycrisp apples', price: '$3'}]],
  ['stores', [{retailer: 'Vons'}]],
  ['stores', [{city: 'Lowell', lat: 42.63}]],
])('%s with the rows %j add a record without asking', async (kind, rows) => {
  await importRows(kind, [{}]);
  expect(await importRows(kind, rows)).toMatchObject({
    errors: [],
    createdCount: 1,
    updatedCount: 0,
  });
});

test('a file without ids finds records that have one, and they keep it', async () => {
  for (const kind of ['offers', 'stores']) {
    await importRows(kind, [{id: '7'}]);
    expect(await importRows(kind, [{}])).toMatchObject({unchangedCount: 1});
    expect(await listRecords(kind)).toMatchObject([{externalId: '7'}]);
  }
});

test("a row's own choice overrides its kind's, and two rows cannot update one record", async () => {
  await importRows('circulars', [{}]);
  const rows = ['2 lb', '3 lb', '5 lb'].map(size => ({
    title: `Honeycrisp apples ${size}`,
  }));
  const byKind = {duplicate: 'update'};
  expect(
    (await importRows('circulars', rows, {choices: {byKind}})).rows[1].details
      .note,
  ).toContain('Row 2 already updates');
  expect(await listRecords('circulars')).toMatchObject([
    {title: 'Honeycrisp apples'},
  ]);
  const result = await importRows('circulars', rows, {
    choices: {byKind, byRowNumber: {2: 'add', 4: 'skip'}},
  });
  expect(result.rows.map(({outcome}) => outcome)).toEqual([
    'created',
    'updated',
    'skipped',
  ]);
  expect(await listRecords('circulars')).toHaveLength(2);
});

test('a confirmed reuse of an id creates an offer and moves the id, and reusing it again moves it back', async () => {
  const choices = {byKind: {reusedId: 'add'}};
  const mapIds = async () =>
    Object.fromEntries(
      (await listRecords('offers')).map(({title, externalId}) => [
        title,
        externalId,
      ]),
    );
  await importRows('offers', [{id: 'A-1'}]);
  const reusedRows = [{id: 'A-1', ...DOG_FOOD}];
  expect(await importRows('offers', reusedRows)).toMatchObject({
    undecidedCounts: {reusedId: 1},
  });
  await importRows('offers', reusedRows, {choices});
  expect(await mapIds()).toEqual({'Oat Cereal 12 oz': '', 'Dog Food': 'A-1'});
  await importRows('offers', [{id: 'A-1'}], {choices});
  expect(await mapIds()).toEqual({'Oat Cereal 12 oz': 'A-1', 'Dog Food': ''});
  expect(await listRecords('offers')).toMatchObject([
    {version: 1},
    {version: 1},
  ]);
});

test("a correction cannot change an activated offer's type", async () => {
  await importRows('offers', [{}]);
  await activateTestOffers(
    server,
    await createTestUser(server),
    await listRecords('offers'),
  );
  expect((await importRows('offers', [{code: 'SAVE'}])).errors).toMatchObject([
    {rowNumber: 2, message: expect.stringContaining('type cannot change')},
  ]);
});

test('more rows than one batch match by address', async () => {
  const rows = Array.from({length: 2100}, (_, index) => ({
    address: `${index} Oak St`,
    lat: 30 + index / 200,
  }));
  await importRows('stores', rows);
  expect(
    await importRows(
      'stores',
      rows.map((row, index) => ({...row, id: index + 1})),
    ),
  ).toMatchObject({createdCount: 0, updatedCount: 2100});
});

test('any import does what its check showed, and leaves each of its rows in the catalog', async () => {
  const rowArbitrary = fc.record({
    id: fc.constantFrom('', '', 'A', 'B'),
    title: fc.constantFrom(
      'Oat Cereal',
      'OAT CEREAL',
      'Oat Cerael',
      'Dog Food',
    ),
    amount: fc.constantFrom('1', '2'),
    retailers: fc.constantFrom('Aldi', 'Aldi|Vons', 'Aldi|Metro'),
    start: fc.constantFrom('2027-03-03', '2027-03-04'),
  });
  const choiceArbitrary = fc.constantFrom('add', 'update');
  const stepArbitrary = fc.record({
    rows: fc.array(rowArbitrary, {minLength: 1, maxLength: 3}),
    byKind: fc.record({duplicate: choiceArbitrary, reusedId: choiceArbitrary}),
  });
  let savedCount = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.array(stepArbitrary, {minLength: 3, maxLength: 4}),
      async steps => {
        await server.database.deleteFrom('offers').execute();
        for (const {rows, byKind} of steps) {
          const choices = {byKind};
          const catalog = await readCatalog(server);
          const {previewId} = await importRows('offers', rows, {
            isDryRun: true,
          });
          const check = await importRows('offers', rows, {
            choices,
            isDryRun: true,
          });
          expect(await readCatalog(server)).toBe(catalog);
          const result = await importRows('offers', rows, {choices, previewId});
          expect(result.isPreviewOutdated).toBeUndefined();
          expect(result.rows).toEqual(check.rows);
          if (result.errorCount > 0) {
            expect(await readCatalog(server)).toBe(catalog);
          } else {
            savedCount++;
            expect(await importRows('offers', rows)).toMatchObject({
              createdCount: 0,
              updatedCount: 0,
            });
          }
        }
      },
    ),
    {seed: 1, numRuns: 25},
  );
  expect(savedCount).toBeGreaterThan(50);
});
