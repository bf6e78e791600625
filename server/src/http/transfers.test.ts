import {MAX_SCAN_LENGTH} from '@cartpenny/domain';
import {once} from 'node:events';
import {request as createRequest} from 'node:http';
import {
  createTestUser,
  startTestServer,
  uploadTestImage,
  waitUntil,
} from '../../../dev/testing';
import {startTestApp} from '../../../dev/testing/testApp';
import {shareAccountExport} from '../../../src/services/accounts/shareAccountExport';
import {TemporaryFile} from '../integrations/media/TemporaryFile';
import {listStoredImageKeys} from '../modules/media/testing/listStoredImageKeys';
import {insertTestScans} from '../modules/scans/testing/insertTestScans';
import {TRANSFER_LIMITS} from './transfers';

let server;
let user;

beforeAll(async () => {
  server = await startTestServer({environment: {DATABASE_POOL_SIZE: '4'}});
});
afterAll(() => server.stop());
beforeEach(async () => {
  user = await createTestUser(server);
});
afterEach(() => jest.restoreAllMocks());

const openRequest = (method, path, headers) =>
  createRequest(server.url + path, {
    method,
    headers: {Authorization: `Bearer ${user.token}`, ...headers},
  }).on('error', () => {});

test('stalled export readers hold no connection and no named file, and are limited per user', async () => {
  await insertTestScans(server, user.id, 2500, MAX_SCAN_LENGTH);
  const requests = [];
  while (requests.length < TRANSFER_LIMITS.downloads.maxUserCount) {
    requests.push(openRequest('GET', '/me/export').end());
    const [{headers}] = await once(requests.at(-1), 'response');
    expect(headers['content-disposition']).toMatch(/^attachment.*\.json$/);
  }
  const {pool} = server.context;
  expect(pool.idleCount).toBe(pool.totalCount);
  expect(await listStoredImageKeys(server)).toEqual([]);
  await expect(user.api.accounts.exportAccount()).rejects.toMatchObject({
    code: 'rate_limited',
  });
  await (await createTestUser(server)).api.accounts.exportAccount();

  requests.forEach(request => request.destroy());
  const {records} = await waitUntil(() =>
    user.api.accounts.exportAccount().catch(() => null),
  );
  expect(new Set(records.scans.map(({id}) => id)).size).toBe(2500);
});

test("a receipt's five photos are accepted at once", async () => {
  const keys = await Promise.all(
    Array.from({length: 5}, () => uploadTestImage(user)),
  );
  expect(new Set(keys).size).toBe(5);
});

test('unfinished uploads count against their user alone, until they disconnect', async () => {
  const appendSpy = jest.spyOn(TemporaryFile.prototype, 'appendChunk');
  const closeSpy = jest.spyOn(TemporaryFile.prototype, 'close');
  const requests = Array.from(
    {length: TRANSFER_LIMITS.uploads.maxUserCount},
    () =>
      openRequest('POST', '/media', {
        'Content-Type': 'multipart/form-data; boundary=b',
      }),
  );
  for (const request of requests) {
    request.write(
      '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\npartial content',
    );
  }
  await waitUntil(
    () => new Set(appendSpy.mock.contexts).size === requests.length,
  );
  await expect(uploadTestImage(user)).rejects.toMatchObject({
    code: 'rate_limited',
  });
  await uploadTestImage(await createTestUser(server));

  closeSpy.mockClear();
  requests.forEach(request => request.destroy());
  await waitUntil(() => closeSpy.mock.calls.length === requests.length);
  await uploadTestImage(user);
});

test('the app shares the downloaded export, keeps no copy, and names the cause of a failure', async () => {
  const app = await startTestApp(server, {email: user.email});
  try {
    const shareSpy = jest.spyOn(app.device.share, 'shareLocalFile');
    await shareAccountExport(app.services);
    const {records} = await (await fetch(shareSpy.mock.calls[0][0])).json();
    expect(records.users).toMatchObject([{email: user.email}]);
    expect(app.device.files.blobsByPath.size).toBe(0);

    const error = await waitUntil(() =>
      shareAccountExport(app.services).catch(refusal => refusal),
    );
    expect(error.code).toBe('rate_limited');
    app.device.network.setConnected(false);
    await expect(shareAccountExport(app.services)).rejects.toMatchObject({
      code: 'network_error',
    });
  } finally {
    app.stop();
  }
});
