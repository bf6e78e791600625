import {
  createTestOffer,
  startTestServer,
  waitUntil,
  type TestServer,
} from '../../dev/testing';
import {startTestApp, type TestApp} from '../../dev/testing/testApp';
import {insertTestStores} from '../../server/src/modules/storeLocator/testing/insertTestStores';
import {NEARBY_TASK_NAME} from './storeLocatorStore';

let server: TestServer;
let app: TestApp;
const getState = () => app.stores.storeLocator.getState();

async function changeRegion(region: string) {
  await app.stores.session.getState().changeRegion(region);
  await app.services.sync.runTask(NEARBY_TASK_NAME);
}

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  app = await startTestApp(server);
});
afterEach(() => app.stop());
afterAll(() => server.stop());

test('only an explicit search prompts for location, and it sends a rounded position', async () => {
  await getState().refreshSearch();
  expect(app.device.permissions.requestedNames).toEqual([]);
  await getState().searchStores({kind: 'device'});
  expect(getState().search.origin).toEqual({lat: 41.878, lng: -87.63});
});

test('a missing position keeps the previous result', async () => {
  await getState().searchStores({kind: 'postalCode', postalCode: '02134'});
  app.device.location.setPosition(null);
  await getState().searchStores({kind: 'device'});
  expect(getState()).toMatchObject({
    search: {placeName: 'Allston, MA 02134'},
    failure: {errorCode: 'location_unavailable'},
  });
});

test('a slow position does not replace a later search', async () => {
  let resolvePosition;
  const position = new Promise(resolve => (resolvePosition = resolve));
  app.device.location.getCurrentPosition = () => position;
  const deviceSearch = getState().searchStores({kind: 'device'});
  await getState().searchStores({kind: 'postalCode', postalCode: '02134'});
  resolvePosition({lat: 41, lng: -87});
  await deviceSearch;
  expect(getState().search.placeName).toBe('Allston, MA 02134');
});

test('a result survives if the app is killed as soon as it shows', async () => {
  await new Promise(resolve => {
    app.stores.storeLocator.subscribe(
      ({search}) => search && resolve(app.device.terminate()),
    );
    void getState().searchStores({kind: 'postalCode', postalCode: '02134'});
  });
  await app.restart();
  expect(getState().search).toMatchObject({placeName: 'Allston, MA 02134'});
});

test('a search made offline runs on reconnection', async () => {
  app.device.network.setConnected(false);
  await getState().searchStores({kind: 'postalCode', postalCode: '02134'});
  expect(getState().failure.errorCode).toBe('network_error');
  app.device.network.setConnected(true);
  await waitUntil(() => getState().search !== null);
  expect(getState().failure).toBeNull();
});

test("a region change repeats the search among the new region's stores", async () => {
  await insertTestStores(server, [{lat: 42.33, lng: -83.05}], 'US');
  await insertTestStores(server, [{lat: 42.31, lng: -83.04}], 'CA');
  await getState().searchStores({kind: 'device'});
  expect(getState().search.stores).toMatchObject([{region: 'US'}]);
  await changeRegion('CA');
  expect(getState().search.stores).toMatchObject([{region: 'CA'}]);
});

test('each region keeps its own postal code', async () => {
  await getState().searchStores({kind: 'postalCode', postalCode: '02134'});
  await changeRegion('CA');
  expect(getState().search).toBeNull();
  await getState().searchStores({kind: 'postalCode', postalCode: 'K0K'});
  expect(getState().search.placeName).toBe('Picton, Ontario K0K');
  await changeRegion('US');
  expect(getState().search.placeName).toBe('Allston, MA 02134');
});

test("an offer's search has only its stores, and offline all stores return from the saved result", async () => {
  const offers = [await createTestOffer(server), await createTestOffer(server)];
  await server.database
    .insertInto('stores')
    .values(
      offers.map(({id, retailerIds}) => ({
        retailerId: retailerIds[0],
        name: id,
        address: '',
        city: '',
        state: '',
        postalCode: '',
        region: 'US',
        lat: 60,
        lng: -150,
      })),
    )
    .execute();
  const listNames = () => getState().search.stores.map(({name}) => name);
  await getState().searchStores({kind: 'area', center: {lat: 60, lng: -150}});
  await getState().selectOffer(offers[0]);
  expect(listNames()).toEqual([offers[0].id]);
  app.device.network.setConnected(false);
  await getState().selectOffer(null);
  expect(listNames()).toContain(offers[1].id);
});
