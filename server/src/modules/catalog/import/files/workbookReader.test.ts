import {IMPORT_KINDS} from '@cartpenny/domain';
import {parse} from 'csv-parse/sync';
import ExcelJS from 'exceljs';
import {startTestServer, type TestServer} from '../../../../../../dev/testing';
import {clearCatalog, readCatalog} from '../../testing/catalogContent';
import {createTestWorkbook} from '../../testing/createTestWorkbook';
import {importTestFile, readTemplate} from '../../testing/importTestFile';

const START = new Date('2027-03-01');
const END = new Date('2027-03-07');
const ROWS_BY_KIND = {
  circulars: {
    retailer: 'Example Market',
    title: 'Limes',
    price: 1,
    start: START,
    end: END,
  },
  offers: {
    title: 'Limes',
    category: 'Produce',
    amount: 1,
    retailers: 'Example Market',
    start: START,
    end: END,
  },
  stores: {retailer: 'Example Market', lat: 42, lng: -71},
};
const DEAL_ROWS = [
  Object.keys(ROWS_BY_KIND.circulars),
  Object.values(ROWS_BY_KIND.circulars),
];

let server: TestServer;

async function importCell(kind, heading, cell) {
  const row = {...ROWS_BY_KIND[kind], [heading]: cell};
  return importTestFile(
    server,
    kind,
    await createTestWorkbook({Sheet1: [Object.keys(row), Object.values(row)]}),
  );
}

/** Imports deals from a workbook with what only ExcelJS can write: formula results, errors and hidden sheets. */
async function importEditedDeals(editSheet) {
  const workbook = new ExcelJS.Workbook();
  const sheet = workbook.addWorksheet('Deals');
  sheet.addRows(DEAL_ROWS);
  editSheet(sheet, workbook);
  return importTestFile(
    server,
    'circulars',
    Buffer.from(await workbook.xlsx.writeBuffer()),
  );
}

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  await clearCatalog(server);
  await importTestFile(server, 'retailers', readTemplate('retailers'));
});

test('the templates give the same catalog as workbooks with typed cells, a title and another sheet', async () => {
  const convertCell = (cell: string) =>
    /^\d{4}-\d\d-\d\d$/.test(cell) ? new Date(cell) : Number(cell) || cell;
  for (const kind of IMPORT_KINDS) {
    await importTestFile(server, kind, readTemplate(kind));
  }
  const expectedCatalog = await readCatalog(server);
  await clearCatalog(server);
  for (const kind of IMPORT_KINDS) {
    const rows = parse(readTemplate(kind)).map(cells => cells.map(convertCell));
    const file = await createTestWorkbook({
      Notes: [['Retailer'], ['Ask Sam']],
      Data: [[{value: 'Spring', columnSpan: 3}], [], ...rows],
    });
    expect(await importTestFile(server, kind, file)).toMatchObject({
      errors: [],
      ignoredSheets: ['Notes'],
      rows: {0: {rowNumber: 4}},
    });
  }
  expect(await readCatalog(server)).toBe(expectedCatalog);
});

test.each([
  ['offers', 'upc', 12345678905, '["00012345678905"]'],
  [
    'offers',
    'upc',
    {value: 4006381333931, format: '0.00E+00'},
    '["04006381333931"]',
  ],
  ['offers', 'amount', 0.1 + 0.2, '"amount_cents": 30'],
  [
    'offers',
    'amount',
    {value: 1.4985, format: '"$"#,##0'},
    '"amount_cents": 150',
  ],
  [
    'offers',
    'budget',
    {value: 5000, format: '_("$"* #,##0.00_);_("$"* \\(#,##0.00\\)'},
    '"budget_cents": 500000',
  ],
  ['offers', 'code', {value: 417, format: '000000'}, '"coupon_code": "000417"'],
  ['offers', 'cash_back', true, '"cash_back": true'],
  ['stores', 'zip', 2134, '"postal_code": "02134"'],
  [
    'stores',
    'zip',
    {value: 21341001, format: '00000\\-0000'},
    '"postal_code": "02134-1001"',
  ],
  ['stores', 'store_number', 206, '"external_id": "206"'],
  ['stores', 'lat', {value: 42.35391, format: '0.00'}, '"lat": 42.35391'],
  ['circulars', 'price', {value: 3.5, format: '[$$-409]#,##0.00'}, '"$3.50"'],
  ['circulars', 'price', {value: 1.9, format: '"$"0.00"/lb"'}, '"$1.90/lb"'],
  ['circulars', 'price', {value: 0.2, format: '0%'}, '"20%"'],
  [
    'circulars',
    'end',
    new Date('2027-03-08T23:59:59Z'),
    '"week_end": "2027-03-08"',
  ],
  ['circulars', 'title', 'Crème fraîche', 'Crème fraîche'],
])('%s read the %s cell %j', async (kind, heading, cell, expectedText) => {
  expect((await importCell(kind, heading, cell)).errors).toEqual([]);
  expect(await readCatalog(server)).toContain(expectedText);
});

test.each([
  [
    'circulars',
    'price',
    {value: new Date('2027-02-05'), format: 'd-mmm'},
    'into a date',
  ],
  ['circulars', 'price', {value: 0.4, format: '# ?/?'}, 'into a fraction'],
  ['circulars', 'start', new Date('2027-03-01T09:30:00Z'), 'without a time'],
  ['offers', 'amount', {value: 0.2, format: '0%'}, 'Enter an amount'],
  [
    'offers',
    'code',
    {value: new Date('2027-03-25'), format: 'mmm-yy'},
    'into a date',
  ],
  ['offers', 'code', 8110123456789010, 'rounded this number'],
  ['offers', 'budget', {formula: 'C2*9', type: Number}, 'no saved result'],
])('%s refuse the %s cell %j', async (kind, column, cell, message) => {
  expect((await importCell(kind, column, cell)).errors).toMatchObject([
    {rowNumber: 2, column, message: expect.stringContaining(message)},
  ]);
});

test('formula results, rich text, merged cells and the 1904 calendar are read, and hidden sheets are not', async () => {
  const {rows} = await importEditedDeals((sheet, workbook) => {
    workbook.properties.date1904 = true;
    workbook.addWorksheet('Draft', {state: 'hidden'}).addRows(DEAL_ROWS);
    sheet.addRow([
      null,
      {richText: [{text: 'Meyer ', font: {bold: true}}, {text: 'lemons'}]},
      {formula: 'C2*2.5', result: 2.5},
      START,
      END,
    ]);
    sheet.mergeCells('A2:A3');
  });
  expect(rows[1]).toMatchObject({
    title: 'Meyer lemons',
    description: '$2.50 · Example Market · Mar 1, 2027 – Mar 7, 2027',
  });
});

test.each([
  [{error: '#N/A'}, "formula's error"],
  [0, 'above $0'],
])("a formula's result %j is no price", async (result, message) => {
  const {errors} = await importEditedDeals(sheet => {
    sheet.getCell('C2').value = {formula: 'VLOOKUP(B2,G:H,2)', result};
  });
  expect(errors).toMatchObject([{message: expect.stringContaining(message)}]);
});

test('of several sheets with the columns, the operator names one', async () => {
  const file = await createTestWorkbook({
    'Week 1': DEAL_ROWS,
    'Week 2': DEAL_ROWS,
  });
  const importSheet = (sheetName?: string) =>
    importTestFile(server, 'circulars', file, {sheetName});
  for (const sheetName of [undefined, 'Week 3']) {
    expect((await importSheet(sheetName)).errors[0].message).toContain(
      '"Week 1", "Week 2"',
    );
  }
  expect(await importSheet('week 2')).toMatchObject({
    createdCount: 1,
    ignoredSheets: ['Week 1'],
  });
});

test('a workbook that is old, encrypted, cut short, huge or larger than it states is refused with the cause', async () => {
  const file = await createTestWorkbook({Deals: DEAL_ROWS});
  function setStatedSize(byteSize: number) {
    const copy = Buffer.from(file);
    copy.writeUInt32LE(byteSize, copy.lastIndexOf('PK\x01\x02') + 24);
    return copy;
  }
  for (const [content, message] of [
    [
      Buffer.from('d0cf11e0a1b11ae1', 'hex'),
      'password, or is in the older .xls',
    ],
    [file.subarray(0, 900), 'cannot be read'],
    [setStatedSize(2 ** 30), 'expands to over'],
    [setStatedSize(10), 'cannot be read'],
  ]) {
    expect(
      (await importTestFile(server, 'circulars', content)).errors,
    ).toMatchObject([{message: expect.stringContaining(message)}]);
  }
});
