import {listRouteEntries} from '@cartpenny/domain';
import {
  createTestApi,
  createTestRetailer,
  createTestUser,
  startTestServer,
} from '../../../../dev/testing';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

const runReads = async (api, reads) =>
  (await api.sync.runReads({body: {reads}})).results;

test("a batch returns each route's own response, and omits one that has not changed", async () => {
  const {api} = await createTestUser(server);
  const reads = [{path: '/me'}, {path: '/retailers'}];
  const results = await runReads(api, reads);
  expect(results.map(({body}) => body)).toEqual([
    await api.auth.getCurrentUser(),
    await api.offers.listRetailers(),
  ]);
  await createTestRetailer(server);
  const laterResults = await runReads(
    api,
    reads.map((read, index) => ({...read, hash: results[index].hash})),
  );
  expect(laterResults.map(({body}) => body)).toEqual([
    undefined,
    await api.offers.listRetailers(),
  ]);
});

test('a batch runs no write and no route that its caller cannot access', async () => {
  const routes = listRouteEntries().map(({route}) => route);
  for (const [api, policies] of [
    [createTestApi(server), ['public']],
    [(await createTestUser(server)).api, ['public', 'user']],
  ]) {
    const allowedPaths = routes
      .filter(
        ({method, access}) => method === 'GET' && policies.includes(access),
      )
      .map(({path}) => path);
    for (const {path} of routes.filter(
      route => !allowedPaths.includes(route.path),
    )) {
      expect([path, ...(await runReads(api, [{path}]))]).toEqual([path, null]);
    }
  }
});

test('an invalid query and a long poll fail alone, and a repeated path is refused', async () => {
  const {api} = await createTestUser(server);
  expect(
    await runReads(api, [
      {path: '/scans', query: {since: -1}},
      {path: '/notifications', query: {timeoutSeconds: '20'}},
      {path: '/me'},
    ]),
  ).toMatchObject([null, null, {body: {}}]);
  await expect(
    runReads(api, [{path: '/me'}, {path: '/me'}]),
  ).rejects.toMatchObject({status: 400});
});
