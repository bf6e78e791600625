import {buildOfferInput} from '../../../../dev/seed/offerFactory';
import {
  createTestApi,
  createTestRetailer,
  createTestUser,
  startTestServer,
  uploadTestImage,
  type TestServer,
  type TestUser,
} from '../../../../dev/testing';
import {
  deleteAbandonedUploads,
  UNREFERENCED_MEDIA_LIFETIME_MS,
} from '../media/mediaService';
import {editTestOffer} from './testing/editTestOffer';
import {importTestFile} from './testing/importTestFile';

const STORE = {
  name: 'King West',
  address: '20 King Street West',
  city: 'Toronto',
  state: 'ON',
  postalCode: '',
  region: 'CA',
  lat: 43.64,
  lng: -79.38,
};
const DEAL = {
  title: 'Honeycrisp apples',
  priceText: '$2',
  weekStart: '2027-03-03',
  weekEnd: '2027-03-09',
};

let server: TestServer;
let admin: TestUser;
let catalog: TestUser['api']['catalog'];
let retailer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
beforeEach(async () => {
  admin = await createTestUser(server, {role: 'admin'});
  ({catalog} = admin.api);
  retailer = await createTestRetailer(server, {regions: ['CA', 'US']});
});

test.each([
  ['createOffer', buildOfferInput({}), {startsAt: '2020-02-01'}],
  ['createStore', STORE, {address: '20 King St W', externalId: '31'}],
  ['createDeal', DEAL, {title: 'Honeycrisp Apples'}],
])(
  '%s warns of a likely duplicate, and saves it when confirmed',
  async (routeName, fields, changes) => {
    const createRecord = values =>
      catalog[routeName]({
        body: {
          ...fields,
          retailerId: retailer.id,
          retailerIds: [retailer.id],
          ...values,
        },
      });
    await createRecord({shouldWarn: true});
    await expect(
      createRecord({...changes, shouldWarn: true}),
    ).rejects.toMatchObject({
      code: 'confirmation_required',
      message: expect.stringContaining(retailer.name),
    });
    await createRecord(changes);
    expect(
      await catalog[`${routeName.replace('create', 'list')}s`]({
        query: {retailerId: retailer.id},
      }),
    ).toMatchObject({totalCount: 2});
  },
);

test("a form's id is unique, is kept by an edit without it, and is found by a file", async () => {
  const body = buildOfferInput({
    retailerIds: [retailer.id],
    externalId: 'SPRING-1',
  });
  const params = await catalog.createOffer({body});
  await expect(
    catalog.createOffer({body: {...body, externalId: 'spring-1'}}),
  ).rejects.toMatchObject({details: {field: 'externalId'}});
  await editTestOffer(admin, params, {externalId: undefined});
  await importTestFile(
    server,
    'offers',
    `id,title,category,amount,retailers,start,end\nspring-1,Plain Yogurt,dairy,2,${retailer.name},2027-03-01,2027-03-31`,
  );
  expect(await catalog.getOffer({params})).toMatchObject({
    externalId: 'SPRING-1',
    title: 'Plain Yogurt',
  });
  await editTestOffer(admin, params, {externalId: ''});
  await catalog.createOffer({body});
});

test('a store number from the form lets a file move the store', async () => {
  const body = {...STORE, retailerId: retailer.id};
  const params = await catalog.createStore({body});
  await catalog.updateStore({params, body: {...body, externalId: '0731'}});
  await importTestFile(
    server,
    'stores',
    `retailer,id,region,lat,lng\n${retailer.name},731,CA,49.28,-123.12`,
  );
  expect(
    await catalog.listStores({query: {retailerId: retailer.id}}),
  ).toMatchObject({rows: [{id: params.id, lat: 49.28}]});
});

test("removing a retailer's region needs confirmation, and hides its stores there until the region returns", async () => {
  const {id} = await catalog.createStore({
    body: {...STORE, retailerId: retailer.id},
  });
  const isListed = async () =>
    (
      await createTestApi(server).storeLocator.listStores({
        query: {zip: 'M5V 3L9', region: 'CA'},
      })
    ).stores.some(store => store.id === id);
  const saveRetailer = changes =>
    catalog.updateRetailer({params: retailer, body: {...retailer, ...changes}});
  await expect(
    saveRetailer({regions: ['US'], shouldWarn: true}),
  ).rejects.toThrow('Removing Canada hides 1 store');
  expect(
    await importTestFile(
      server,
      'retailers',
      `name,regions\n${retailer.name},US`,
    ),
  ).toMatchObject({undecidedCounts: {removedRegion: 1}});
  expect(await isListed()).toBe(true);
  await saveRetailer({regions: ['US']});
  expect(await isListed()).toBe(false);
  await saveRetailer({shouldWarn: true});
  expect(await isListed()).toBe(true);
});

test("a logo and a deal's image are public and outlive the cleanup, and are never a shopper's photo", async () => {
  const logoKey = await uploadTestImage(admin);
  const imageKey = await uploadTestImage(admin);
  const photoKey = await uploadTestImage(await createTestUser(server));
  const deal = {...DEAL, retailerId: retailer.id};
  await expect(
    catalog.createDeal({body: {...deal, imageKey: photoKey}}),
  ).rejects.toMatchObject({details: {field: 'imageKey'}});
  await expect(
    catalog.updateRetailer({
      params: retailer,
      body: {...retailer, logoKey: photoKey},
    }),
  ).rejects.toMatchObject({details: {field: 'logoKey'}});
  await catalog.createDeal({body: {...deal, imageKey}});
  await catalog.updateRetailer({
    params: retailer,
    body: {...retailer, logoKey, color: '#fa0'},
  });
  await importTestFile(
    server,
    'retailers',
    `name,regions,aliases\n${retailer.name},US|CA,Corner`,
  );
  expect((await admin.api.offers.listRetailers()).retailers).toContainEqual(
    expect.objectContaining({logoKey, color: '#FFAA00'}),
  );
  await server.advanceClock(2 * UNREFERENCED_MEDIA_LIFETIME_MS);
  await deleteAbandonedUploads(server.context);
  for (const key of [logoKey, imageKey]) {
    expect((await fetch(`${server.url}/offers/images/${key}`)).status).toBe(
      200,
    );
  }
});
