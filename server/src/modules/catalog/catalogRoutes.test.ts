import {HOUR_MS, type OfferInput} from '@cartpenny/domain';
import {buildOfferInput} from '../../../../dev/seed/offerFactory';
import {
  activateTestOffers,
  createTestRetailer,
  createTestUser,
  createUploadForm,
  startTestServer,
  uploadTestImage,
  type TestServer,
  type TestUser,
} from '../../../../dev/testing';
import {findMedia} from '../media/mediaRepository';
import {saveProgress} from './import/uploadRepository';
import {sweepImports} from './import/uploadService';
import {importTestFile} from './testing/importTestFile';

let server: TestServer;
let admin: TestUser;

beforeAll(async () => {
  server = await startTestServer();
  admin = await createTestUser(server, {role: 'admin'});
});
afterAll(() => server.stop());

async function createOffer(overrides: Partial<OfferInput> = {}) {
  const retailer = await createTestRetailer(server);
  const params = await admin.api.catalog.createOffer({
    body: buildOfferInput({
      title: `Yogurt at ${retailer.name}`,
      brand: null,
      retailerIds: [retailer.id],
      startsAt: '2020-01-01',
      endsAt: '2099-01-01',
      receiptTerms: [{retailerId: retailer.id, kind: 'alias', value: 'OLD'}],
      ...overrides,
    }),
  });
  const offer = await admin.api.catalog.getOffer({params});
  return {
    retailer,
    params,
    body: {...offer, receiptTerms: [], removedReceiptTerms: offer.receiptTerms},
  };
}

function uploadRetailer(name: string) {
  return admin.api.catalog.startImport({
    query: {kind: 'retailers', fileName: 'retailers.csv', mode: 'write'},
    formData: createUploadForm(`name,regions\n${name},US`),
  });
}

test("an edit keeps a reviewer's concurrent alias, and a stale edit is refused", async () => {
  const {retailer, params, body} = await createOffer();
  await server.database
    .insertInto('offerReceiptIdentifiers')
    .values({
      offerId: params.id,
      retailerId: retailer.id,
      kind: 'alias',
      value: 'REVIEWED',
    })
    .execute();
  await admin.api.catalog.updateOffer({
    params,
    body: {...body, amountCents: 200},
  });
  await expect(
    admin.api.catalog.updateOffer({params, body}),
  ).rejects.toMatchObject({code: 'offer_changed'});
  expect(await admin.api.catalog.getOffer({params})).toMatchObject({
    amountCents: 200,
    receiptTerms: [{value: 'REVIEWED'}],
  });
  expect(
    await server.database
      .selectFrom('auditEntries')
      .selectAll()
      .where('subjectId', '=', params.id)
      .orderBy('id')
      .execute(),
  ).toMatchObject([
    {action: 'offer.create', staffUserId: admin.id},
    {action: 'offer.update', details: {amountCents: 200}},
  ]);
});

test("an offer takes the admin's upload, and never a shopper's photo", async () => {
  const imageKey = await uploadTestImage(admin);
  await createOffer({imageKey});
  expect(await findMedia(server.database, imageKey)).toMatchObject({
    userId: null,
  });
  await expect(
    createOffer({
      imageKey: await uploadTestImage(await createTestUser(server)),
    }),
  ).rejects.toMatchObject({details: {field: 'imageKey'}});
});

test("an activated offer's type cannot change", async () => {
  const {params, body} = await createOffer();
  await activateTestOffers(server, await createTestUser(server), [params]);
  await expect(
    admin.api.catalog.updateOffer({
      params,
      body: {...body, cashBack: false, couponCode: 'SAVE'},
    }),
  ).rejects.toMatchObject({details: {field: 'cashBack'}});
});

test('an import updates an ended offer without restarting it', async () => {
  const {retailer, params, body} = await createOffer();
  await admin.api.catalog.endOffer({params});
  await importTestFile(
    server,
    'offers',
    `title,category,amount,retailers,start,end\n${body.title},dairy,2,${retailer.name},1/1/2020,1/1/2099`,
  );
  expect(await admin.api.catalog.getOffer({params})).toMatchObject({
    amountCents: 200,
    phase: 'ended',
  });
});

test('a retailer can be deleted only while no offer names it', async () => {
  const {retailer} = await createOffer();
  await expect(
    admin.api.catalog.deleteRetailer({params: retailer}),
  ).rejects.toMatchObject({code: 'retailer_in_use'});
  const {id} = await createTestRetailer(server);
  await admin.api.catalog.deleteRetailer({params: {id}});
  await expect(createOffer({retailerIds: [id]})).rejects.toMatchObject({
    details: {field: 'retailerIds'},
  });
});

test('stores are paged, and search words are literal', async () => {
  const {id: retailerId, name} = await createTestRetailer(server);
  const rows = Array.from(
    {length: 60},
    (_, index) => `${name},${index + 10},Joe’s ${index + 10},40,-90`,
  );
  await importTestFile(
    server,
    'stores',
    ['retailer,id,name,lat,lng', ...rows].join('\n'),
  );
  const {listStores} = admin.api.catalog;
  expect(await listStores({query: {retailerId, pageIndex: 1}})).toMatchObject({
    totalCount: 60,
    rows: {length: 10},
  });
  expect(await listStores({query: {search: "42 JOE'S"}})).toMatchObject({
    rows: [{name: 'Joe’s 42'}],
  });
  expect(await listStores({query: {search: '%'}})).toMatchObject({
    totalCount: 0,
  });
});

test('the worker imports an upload, then deletes the file', async () => {
  const params = await uploadRetailer('Uploaded Foods');
  expect(await admin.api.catalog.getImport({params})).toMatchObject({
    progress: 0,
    result: null,
  });
  await server.runJobs();
  expect(await admin.api.catalog.getImport({params})).toMatchObject({
    progress: 1,
    result: {createdCount: 1},
  });
  expect(
    await server.database
      .selectFrom('catalogImportChunks')
      .selectAll()
      .execute(),
  ).toEqual([]);
});

test("the worker applies an upload's date order", async () => {
  const {id: retailerId, name} = await createTestRetailer(server);
  await admin.api.catalog.startImport({
    query: {
      kind: 'circulars',
      fileName: 'deals.csv',
      mode: 'write',
      dateOrder: 'day-first',
    },
    formData: createUploadForm(
      `retailer,title,price,start,end\n${name},Limes,$1,1/3/2027,2/3/2027`,
    ),
  });
  await server.runJobs();
  expect(
    await admin.api.catalog.listDeals({query: {retailerId}}),
  ).toMatchObject({
    rows: [{weekStart: '2027-03-01', weekEnd: '2027-03-02'}],
  });
});

test("a killed worker's import is reported as interrupted, and never runs later", async () => {
  const params = await uploadRetailer('Interrupted Foods');
  await saveProgress(
    server.database,
    params.id,
    0.5,
    new Date(server.clock.now().getTime() - HOUR_MS),
  );
  await sweepImports(server.context);
  await server.runJobs();
  expect(
    (await admin.api.catalog.getImport({params})).result?.errors[0]?.message,
  ).toContain('interrupted');
  expect(
    await admin.api.catalog.listRetailers({query: {search: 'Interrupted'}}),
  ).toMatchObject({totalCount: 0});
});
