import {startTestServer, waitUntil, type TestServer} from '../../dev/testing';
import {startTestApp, type TestApp} from '../../dev/testing/testApp';

let server: TestServer;
let app: TestApp;
const getState = () => app.stores.nearby.getState();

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

test('a search made offline runs on reconnection', async () => {
  app.device.network.setConnected(false);
  await getState().searchStores({kind: 'postalCode', postalCode: '02134'});
  expect(getState().failure.errorCode).toBe('network_error');
  app.device.network.setConnected(true);
  await waitUntil(() => getState().search !== null);
  expect(getState().failure).toBeNull();
});
