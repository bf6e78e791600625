import {IMPORT_KINDS, type ImportKind} from '@cartpenny/domain';
import {parse} from 'csv-parse/sync';
import {sql} from 'kysely';
import {
  createTestUser,
  startTestServer,
  type TestServer,
} from '../../../../../dev/testing';
import {clearCatalog, readCatalog} from '../testing/catalogContent';
import {importTestFile, readTemplate} from '../testing/importTestFile';

let server: TestServer;

async function importTemplates(convertFile = (text: string) => text) {
  for (const kind of IMPORT_KINDS) {
    const {errors} = await importTestFile(
      server,
      kind,
      convertFile(readTemplate(kind)),
    );
    expect(errors).toEqual([]);
  }
}

function replaceDelimiter(text: string, delimiter: string) {
  return parse(text)
    .map(cells => cells.join(delimiter))
    .join('\n');
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  await clearCatalog(server);
  await importTemplates();
});

test('the templates import with the values that they state', async () => {
  const catalog = await readCatalog(server);
  for (const expectedText of [
    '"amount_cents": 150',
    '"budget_cents": 500000',
    '"max_activation_count": 10000',
    '"review_mode": "automatic"',
    '["00012345678905", "00012345678912"]',
    '"coupon_code": "PENNE75"',
    '"postal_code": "02134-1001"',
    '"price_text": "2 for $5"',
    'Example Market item_number 40112',
    'Sample Foods alias EXMPL GRK YOGURT',
  ]) {
    expect(catalog).toContain(expectedText);
  }
});

test.each<[string, (text: string) => string]>([
  [
    'semicolons and decimal commas',
    text => replaceDelimiter(text, ';').replace(/(;-?\d+)\./g, '$1,'),
  ],
  ['tabs', text => replaceDelimiter(text, '\t')],
  ['a BOM', text => `\ufeff${text}`],
  ['CRLF', text => text.replaceAll('\n', '\r\n')],
  [
    'header case',
    text =>
      text.replace(/.*/, header => header.toUpperCase().replaceAll('_', ' ')),
  ],
  ['title rows', text => `Retailer\nSpring; final, "v2"\n\n${text}`],
  ['empty rows', text => text.replaceAll('\n', '\n\n,,\n')],
  ['repeated rows', text => text + text],
  [
    'other spellings of amounts',
    text => text.replace(',1.50,', ',$1.50,').replace('$3.50', '3.5'),
  ],
  [
    'amounts in scientific notation',
    text => text.replace(',0.75,', ',7.5E-01,').replace('$3.50', '3.50E+00'),
  ],
  [
    'other spellings of limits',
    text =>
      text
        .replace('5000.00,,Automatic', '"$5,000",Unlimited,AUTO')
        .replace(',,10000,', ',No limit,"10,000",manual'),
  ],
  ['US dates', text => text.replace(/2027-0(\d)-0?(\d+)/g, '$1/$2/2027')],
  ['written dates', text => text.replace(/2027-03-(\d+)/g, '$1-MAR-27')],
  [
    'lost leading zeros',
    text =>
      text.replace(/0-12345-(\d+)-/g, '12345$1').replace('02134-', '2134'),
  ],
])('a file with %s gives the same catalog', async (_name, convertFile) => {
  const expectedCatalog = await readCatalog(server);
  await clearCatalog(server);
  await importTemplates(convertFile);
  expect(await readCatalog(server)).toBe(expectedCatalog);
});

test.each(IMPORT_KINDS)('importing %s again changes nothing', async kind => {
  const result = await importTestFile(server, kind, readTemplate(kind));
  expect(result).toMatchObject({
    createdCount: 0,
    updatedCount: 0,
    unchangedCount: result.rowCount,
    errorCount: 0,
  });
});

test.each(['#0206', '206.0'])(
  'the store number %s matches store 206',
  async storeNumber => {
    const file = readTemplate('stores').replace('206', storeNumber);
    expect(await importTestFile(server, 'stores', file)).toMatchObject({
      unchangedCount: 2,
    });
  },
);

test('a dry run counts the changes, and an update keeps absent columns, also of an activated coupon', async () => {
  const {id: userId} = await createTestUser(server);
  await sql`insert into activations (user_id, offer_id, amount_cents, activated_at, received_at)
    select ${userId}, id, amount_cents, starts_at, starts_at from offers`.execute(
    server.database,
  );
  const originalCatalog = await readCatalog(server);
  const file =
    'id,title,category,amount,retailers,start,end\nspring-2,"Example Penne, 16 oz",pantry,.80,Sample Foods,3/15/27,4/15/27';
  expect(
    await importTestFile(server, 'offers', file, {isDryRun: true}),
  ).toMatchObject({updatedCount: 1});
  expect(await readCatalog(server)).toBe(originalCatalog);
  await importTestFile(server, 'offers', file);
  expect(await readCatalog(server)).toBe(
    originalCatalog.replace('"amount_cents": 75', '"amount_cents": 80'),
  );
});

test.each<[ImportKind, string, string, number, string | null, string]>([
  [
    'offers',
    '0-12345-67892-9',
    '3.6E+10',
    3,
    'barcodes',
    'scientific notation',
  ],
  ['offers', 'PENNE75', '8.11E+15', 3, 'coupon_code', 'scientific notation'],
  ['offers', '2027-03-31', '46477', 2, 'end_date', 'as a number'],
  ['circulars', '$1.99/lb', 'NaN', 2, 'price', 'Enter a price'],
  ['circulars', '$1.99/lb', '#N/A', 2, 'price', "formula's error"],
  [
    'circulars',
    '2027-03-10,2027-03-16',
    '2027-01-03,2027-07-03',
    2,
    'end_date',
    'at most 92 days',
  ],
  ['offers', '1.50', '150', 2, 'amount', '$100.00'],
  ['offers', '2027-03-31', '04/05/2027', 2, null, 'ambiguous'],
  [
    'offers',
    '2027-03-31',
    '2/30/2027',
    2,
    'end_date',
    'February 2027 has 28 days',
  ],
  ['offers', '2027-03-31', '31-Apr-27', 2, 'end_date', 'does not exist'],
  ['offers', '2027-03-31', 'soon', 2, 'end_date', 'year-month-day'],
  ['circulars', '$1.99/lb', '5-Feb', 2, 'price', 'is a date'],
  ['offers', ',1,2,', ',1,"1,000",', 2, 'max_per_user', 'from 1 to 99'],
  ['offers', '2027-03-31', '2027-02-28', 2, 'end_date', 'before the first day'],
  ['offers', 'PENNE75', '', 3, 'coupon_code', 'cashier'],
  ['offers', 'min_quantity', 'min_quantiy', 1, null, 'Rename it'],
  [
    'stores',
    '42.3539,-71.1337',
    '42.3539,71.1337',
    2,
    'longitude',
    'longitude',
  ],
  ['stores', 'Sample Foods,', 'Simple Foods,', 3, 'retailer', 'No retailer'],
  ['retailers', 'US | CA,', 'US,example mkt.', 3, 'aliases', 'already names'],
  [
    'retailers',
    'Sample Foods',
    'EXAMPLE MARKET',
    3,
    null,
    'Row 2 has the same name',
  ],
  ['circulars', 'Honeycrisp apples', 'Apples, red', 2, null, 'more cells'],
  ['circulars', '24 oz"', '24 oz', 4, null, 'not closed'],
  ['circulars', 'price', 'notes', 1, null, 'missing: price'],
])(
  '%s with %s changed to "%s" are refused at row %i',
  async (kind, original, replacement, rowNumber, column, message) => {
    const {errors} = await importTestFile(
      server,
      kind,
      readTemplate(kind).replace(original, replacement),
    );
    expect(errors).toMatchObject([
      {rowNumber, column, message: expect.stringContaining(message)},
    ]);
  },
);

test.each<[ImportKind, Record<string, string>]>([
  [
    'offers',
    {
      category: 'Fruit',
      amount: 'free',
      retailers: 'Nowhere',
      start: '2/30/2027',
      end: 'soon',
      upc: '123',
      title: '',
    },
  ],
  ['stores', {retailer: 'Nowhere', lat: '-71', lng: '42', zip: 'ABC'}],
  [
    'circulars',
    {retailer: '', title: '#REF!', price: '0', start: '', end: '46477'},
  ],
  ['retailers', {name: 'Example Mkt', regions: 'MX', brand_color: 'green'}],
])('a row of %s lists one error for each wrong cell', async (kind, row) => {
  const {errors} = await importTestFile(
    server,
    kind,
    `${Object.keys(row)}\n${Object.values(row)}`,
  );
  expect(errors.map(({column}) => column)).toEqual(Object.keys(row));
});

test("the rules across a row's cells are checked beside its other errors", async () => {
  const {errors} = await importTestFile(
    server,
    'offers',
    'title,category,amount,type,code,retailers,regions,start,end\nTea,Drinks,x,Coupon,,Example Market,CA,2027-03-09,2027-03-01',
  );
  expect(errors.map(({column}) => column)).toEqual([
    'category',
    'amount',
    'code',
    'retailers',
    'end',
  ]);
});

test('an error after several batches rolls them all back', async () => {
  const originalCatalog = await readCatalog(server);
  const rows = Array.from(
    {length: 1200},
    (_, index) => `Example Market,${index + 1},40,-90`,
  );
  const result = await importTestFile(
    server,
    'stores',
    ['retailer,id,lat,lng', ...rows, 'Example Market,x,,-90'].join('\n'),
  );
  expect(result).toMatchObject({
    createdCount: 0,
    errors: [{rowNumber: 1202, column: 'lat'}],
  });
  expect(await readCatalog(server)).toBe(originalCatalog);
});

test('a file that is not UTF-8 is refused until its encoding is named', async () => {
  const file = Buffer.from('name,regions\nMarch\xe9 d\x92Or,CA', 'latin1');
  expect(
    (await importTestFile(server, 'retailers', file)).errors[0]?.message,
  ).toContain('"CSV UTF-8"');
  await importTestFile(server, 'retailers', file, {encoding: 'windows-1252'});
  expect(await readCatalog(server)).toContain('Marché d’Or');
});

test('USDA rows with an unknown retailer or no coordinates are counted and skipped', async () => {
  const file = [
    'Record_ID,Store_Name,Store_Street_Address,City,State,Zip_Code,County,Latitude,Longitude',
    '1.0,EXAMPLE MKT  206,1 Oak St,Allston,MA,2134,SUFFOLK,42.35,-71.13',
    '2,Example Market 9,2 Oak St,Allston,MA,2134,SUFFOLK,0,0',
    '3,Example Market 10,3 Oak St,Allston,MA,2134,SUFFOLK,,',
    '4,Corner Deli,4 Oak St,Allston,MA,2134,SUFFOLK,42.35,-71.13',
  ].join('\n');
  expect(await importTestFile(server, 'stores', file)).toMatchObject({
    createdCount: 1,
    skippedCounts: {unknownRetailer: 1, noCoordinates: 2},
  });
});
