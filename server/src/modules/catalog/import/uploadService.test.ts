import {DAY_MS} from '@cartpenny/domain';
import {
  createTestRetailer,
  createTestUser,
  createUploadForm,
  startTestServer,
  type TestServer,
} from '../../../../../dev/testing';
import {importTestFile} from '../testing/importTestFile';
import {sweepImports} from './uploadService';

let server: TestServer;
let catalog;

function createDealFile(cells: string[]) {
  return [
    'title,price,retailer,start,end',
    ...cells.map(text => `${text},Aldi,1/3/2027,7/3/2027`),
  ].join('\n');
}

async function waitForResult(params) {
  await server.runJobs();
  return (await catalog.getImport({params})).result;
}

function startCheck(cells: string[]) {
  return catalog.startImport({
    query: {
      kind: 'circulars',
      fileName: 'deals.csv',
      mode: 'dry_run',
      dateOrder: 'day-first',
    },
    formData: createUploadForm(createDealFile(cells)),
  });
}

const listChunks = () =>
  server.database.selectFrom('catalogImportChunks').selectAll().execute();

beforeAll(async () => {
  server = await startTestServer();
  await createTestRetailer(server, {name: 'Aldi'});
  ({catalog} = (await createTestUser(server, {role: 'admin'})).api);
});
afterAll(() => server.stop());

test('a check lists its rows in pages, is shown again if the catalog has changed, and is saved once', async () => {
  const params = await startCheck([
    'Café crème,$4',
    ...Array.from({length: 60}, (_, index) => `Item ${index},$1`),
  ]);
  const check = await waitForResult(params);
  expect(
    await catalog.listImportRows({
      params,
      query: {outcome: 'created', pageIndex: 1},
    }),
  ).toMatchObject({
    totalCount: 61,
    rows: {length: 11, 0: {rowNumber: 52}},
  });

  await importTestFile(server, 'circulars', createDealFile(['Café crème,$3']), {
    dateOrder: 'day-first',
  });
  await catalog.confirmImport({params, body: {previewId: check.previewId}});
  const {isPreviewOutdated, previewId} = await waitForResult(params);
  expect(isPreviewOutdated).toBe(true);
  expect(await catalog.listDeals({query: {}})).toMatchObject({totalCount: 1});
  expect(
    await catalog.listImportRows({
      params,
      query: {outcome: 'updated', search: 'CAFE'},
    }),
  ).toMatchObject({
    rows: [{details: {changes: [{oldValue: '$3.00', newValue: '$4.00'}]}}],
  });

  const confirmImport = () =>
    catalog.confirmImport({params, body: {previewId}});
  await Promise.all([confirmImport(), confirmImport()]);
  await server.runJobs();
  await confirmImport();
  expect(await waitForResult(params)).toMatchObject({
    errorCount: 0,
    createdCount: 60,
    updatedCount: 1,
  });
  expect(
    await catalog.listDeals({query: {search: 'cafe creme'}}),
  ).toMatchObject({
    rows: [{priceText: '$4.00', weekStart: '2027-03-01'}],
  });
  expect(await listChunks()).toEqual([]);
});

test('a check can be saved for a day, and then its file is deleted', async () => {
  const params = await startCheck(['Limes,$1']);
  const {previewId} = await waitForResult(params);
  await server.advanceClock(DAY_MS);
  await sweepImports(server.context);
  expect(await listChunks()).toEqual([]);
  await expect(
    catalog.confirmImport({params, body: {previewId}}),
  ).rejects.toMatchObject({code: 'import_not_confirmable'});
});
