import type {DateOrder} from '@cartpenny/domain';
import {
  createTestRetailer,
  startTestServer,
  type TestServer,
} from '../../../../../dev/testing';
import {importTestFile} from '../testing/importTestFile';

let server: TestServer;

/** Imports one deal for each "start,end" period. */
function importDeals(periods: string[], dateOrder?: DateOrder) {
  const rows = periods.map((period, index) => `Aldi,${index},$1,${period}`);
  return importTestFile(
    server,
    'circulars',
    ['retailer,title,price,start,end', ...rows].join('\n'),
    {dateOrder},
  );
}

async function listPeriods() {
  const deals = await server.database
    .selectFrom('circularDeals')
    .selectAll()
    .execute();
  return deals
    .sort((left, right) => Number(left.title) - Number(right.title))
    .map(({weekStart, weekEnd}) => `${weekStart},${weekEnd}`);
}

beforeAll(async () => {
  server = await startTestServer();
  await createTestRetailer(server, {name: 'Aldi'});
});
afterAll(() => server.stop());
beforeEach(() => server.database.deleteFrom('circularDeals').execute());

test.each<[string[], DateOrder?]>([
  [['01/03/2027,02/03/2027', '10/03/2027,16/03/2027']],
  [['1.3.2027,2.3.2027', '13.3.2027,16.3.2027']],
  [['3/1/27,3/2/27', '3/10/27 0:00,3/16/27 0:00']],
  [['01-Mar-27,"March 2nd, 2027"', '3/3/2027,4/4/2027']],
  [['3/1/2027,3/2/2027'], 'month-first'],
  [['1/3/27,2/3/27', '27/3/27,31/3/27'], 'day-first'],
])(
  'the periods %j start with March 1 to 2',
  async (...[periods, dateOrder]) => {
    expect((await importDeals(periods, dateOrder)).errors).toEqual([]);
    expect((await listPeriods())[0]).toBe('2027-03-01,2027-03-02');
  },
);

test('the last row determines the order of several batches before it', async () => {
  await importDeals([
    ...Array(1100).fill('01/03/2027,02/03/2027'),
    '10/03/2027,16/03/2027',
  ]);
  expect(await listPeriods()).toEqual([
    ...Array(1100).fill('2027-03-01,2027-03-02'),
    '2027-03-10,2027-03-16',
  ]);
});

test.each<[string[], DateOrder | undefined, string]>([
  [
    ['2027-03-20,2027-03-21', '01/03/2027,02/03/2027'],
    undefined,
    '01/03/2027 is ambiguous: it can mean Jan 3, 2027 or Mar 1, 2027',
  ],
  [
    ['2027-03-20,2027-03-21', '27-03-25,27-03-31'],
    undefined,
    'can mean Mar 27, 2025 or Mar 25, 2027',
  ],
  [
    ['3/10/2027,3/16/2027', '17/03/2027,23/03/2027'],
    undefined,
    'day/month/year, but 3/16/2027 in row 2 is month/day/year',
  ],
  [
    ['1/3/2027,2/3/2027', '3/17/2027,3/23/2027'],
    'day-first',
    'month/day/year, but the chosen date order is day/month/year',
  ],
])(
  'the periods %j with dateOrder %s are refused',
  async (periods, dateOrder, expectedMessage) => {
    expect((await importDeals(periods, dateOrder)).errors[0]).toMatchObject({
      rowNumber: 3,
      message: expect.stringContaining(expectedMessage),
    });
    expect(await listPeriods()).toEqual([]);
  },
);
