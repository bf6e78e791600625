import {calculateDistanceKm} from '@cartpenny/domain';
import fc from 'fast-check';
import {
  createTestApi,
  createTestUser,
  startTestServer,
  type TestServer,
} from '../../../../dev/testing';
import {insertTestStores} from './testing/insertTestStores';

function createAreaArbitrary([minLat, maxLat], [minLng, maxLng]) {
  const createDegrees = (min, max) =>
    fc
      .noBias(fc.integer({min: min * 1e5, max: max * 1e5}))
      .map(value => value / 1e5);
  return fc.record({
    lat: createDegrees(minLat, maxLat),
    lng: createDegrees(minLng, maxLng),
  });
}

const locationArbitrary = fc.oneof(
  createAreaArbitrary([41, 42], [-88, -87]),
  createAreaArbitrary([25, 72], [-168, -67]),
  createAreaArbitrary([85, 90], [-180, 180]),
  createAreaArbitrary([50, 54], [178, 180]),
  createAreaArbitrary([50, 54], [-180, -178]),
  createAreaArbitrary([-90, 90], [-180, 180]),
);

let server: TestServer;
const listStores = query =>
  createTestApi(server).storeLocator.listStores({query});

beforeAll(async () => {
  server = await startTestServer();
  await insertTestStores(server, [
    ...fc.sample(locationArbitrary, {seed: 1, numRuns: 1500}),
    ...Array(3).fill({lat: 40, lng: -100}),
    {lat: 90, lng: 0},
    {lat: -90, lng: 0},
  ]);
  await insertTestStores(
    server,
    fc.sample(locationArbitrary, {seed: 2, numRuns: 25}),
    'CA',
  );
});
afterAll(() => server.stop());

test('the nearest stores equal a brute-force ranking, in dense, sparse and polar areas and across the antimeridian', async () => {
  const allStores = await server.database
    .selectFrom('stores')
    .selectAll()
    .orderBy('id')
    .execute();
  await fc.assert(
    fc.asyncProperty(
      locationArbitrary,
      fc.integer({min: 1, max: 60}),
      fc.constantFrom('US', 'US', 'CA'),
      async (origin, limit, region) => {
        const expectedStores = allStores
          .filter(store => store.region === region)
          .map(store => ({
            id: store.id,
            distanceKm: calculateDistanceKm(origin, store),
          }))
          .sort((left, right) => left.distanceKm - right.distanceKm)
          .slice(0, limit);
        const {stores} = await listStores({...origin, limit, region});
        expect(stores.map(({id}) => id)).toEqual(
          expectedStores.map(({id}) => id),
        );
        expect(stores.at(-1).distanceKm).toBeCloseTo(
          expectedStores.at(-1).distanceKm,
          3,
        );
      },
    ),
    {
      seed: 3,
      numRuns: 100,
      examples: [
        [{lat: 40, lng: -100}, 2, 'US'],
        [{lat: 90, lng: 10}, 20, 'US'],
        [{lat: -90, lng: 10}, 5, 'US'],
        [{lat: 52, lng: 180}, 50, 'US'],
      ],
    },
  );
});

test.each([
  ['02134', 'Allston, MA 02134'],
  [' 02134 - 1001', 'Allston, MA 02134'],
  ['021341001', 'Allston, MA 02134'],
  ['00501', 'Holtsville, NY 00501'],
  ['75072', 'Mckinney, TX 75072'],
  ['96910', 'Hagatna, GU 96910'],
  ['m5v 3l9', 'Downtown Toronto, Ontario M5V'],
])('zip %j is %s', async (zip, expectedName) => {
  expect((await listStores({zip})).placeName).toBe(expectedName);
});

test.each([
  ['zip=00000', 'unknown_postal_code'],
  ['zip=09001', 'unknown_postal_code'],
  ['zip=H0H0H0', 'unknown_postal_code'],
  ['zip=2134', 'invalid_request'],
  ['', 'invalid_request'],
  ['lat=41', 'invalid_request'],
  ['lat=&lng=', 'invalid_request'],
  ['lat=91&lng=0', 'invalid_request'],
  ['lat=north&lng=0', 'invalid_request'],
  ['zip=60614&lat=41&lng=-87', 'invalid_request'],
])('query %j is refused with %s', async (query, expectedCode) => {
  const response = await fetch(`${server.url}/stores?${query}`);
  expect(await response.json()).toMatchObject({code: expectedCode});
});

test("the account's region overrides the query, and an unsupported region has no stores", async () => {
  const user = await createTestUser(server, {region: 'CA'});
  const {stores} = await user.api.storeLocator.listStores({
    query: {zip: '60614', region: 'US'},
  });
  expect(new Set(stores.map(({region}) => region))).toEqual(new Set(['CA']));
  expect((await listStores({zip: '60614', region: 'DE'})).stores).toEqual([]);
});
