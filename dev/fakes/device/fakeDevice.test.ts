import axios from 'axios';
import {once} from 'node:events';
import {createServer} from 'node:http';
import {buffer} from 'node:stream/consumers';
import {createFakeDevice, createTemporaryImage} from '.';

const server = createServer(async (request, response) => {
  if (request.url !== '/hang') {
    response.statusCode = request.url === '/missing' ? 404 : 200;
    response.end(`echo:${await buffer(request)}`);
  }
});

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => {
  server.close().closeAllConnections();
});

function createClient() {
  const apiUrl = `http://127.0.0.1:${server.address().port}`;
  const device = createFakeDevice({apiUrl});
  const client = axios.create({baseURL: apiUrl, adapter: device.http.adapter});
  return {device, client, apiUrl};
}

test('going offline fails in-flight and new requests', async () => {
  const {device, client} = createClient();
  const pendingRequest = client.get('/hang');
  await once(server, 'request');
  device.network.setConnected(false);
  await expect(pendingRequest).rejects.toMatchObject({code: 'ERR_NETWORK'});
  await expect(client.get('/')).rejects.toMatchObject({code: 'ERR_NETWORK'});
  device.network.setConnected(true);
  expect((await client.get('/')).data).toBe('echo:');
});

test('an aborted request is a cancellation, not a network error', async () => {
  const controller = new AbortController();
  const request = createClient().client.get('/hang', {
    signal: controller.signal,
  });
  await once(server, 'request');
  controller.abort();
  await expect(request).rejects.toMatchObject({code: 'ERR_CANCELED'});
});

test('files upload, download and are removed by directory', async () => {
  const {device, client, apiUrl} = createClient();
  const image = createTemporaryImage(Buffer.from('pixels'));
  await device.files.saveImage(image.uri, 'user/1.jpg');
  const form = new FormData();
  form.append('file', await device.files.createUploadPart('user/1.jpg'));
  const response = await client.post('/', form, {onUploadProgress() {}});
  expect(response.data).toMatch(/filename=[\s\S]*pixels/);

  await device.files.downloadFile(`${apiUrl}/`, {}, 'user2/1.jpg');
  await expect(
    device.files.downloadFile(`${apiUrl}/missing`, {}, 'user2/2.jpg'),
  ).rejects.toThrow('404');
  await device.files.removePath('user');
  expect([...device.files.blobsByPath.keys()]).toEqual(['user2/1.jpg']);
});

test('a restart keeps committed storage and drops an open transaction', async () => {
  const device = createFakeDevice();
  await device.keychain.setItem('token', 'secret');
  for (const sql of [
    'CREATE TABLE items (id INTEGER)',
    'INSERT INTO items VALUES (1)',
    'BEGIN',
    'INSERT INTO items VALUES (2)',
  ]) {
    await device.sql.executeStatement(sql, []);
  }
  const {sql, keychain} = device.restart();
  expect(await sql.executeStatement('SELECT id FROM items', [])).toEqual([
    {id: 1},
  ]);
  expect(await keychain.getItem('token')).toBe('secret');
});

test('SELECT parameters are bound as Android binds them', async () => {
  const rows = await createFakeDevice().sql.executeStatement(
    'SELECT ? AS first, ? AS second',
    [5, null],
  );
  expect(rows).toEqual([{first: '5', second: ''}]);
});
