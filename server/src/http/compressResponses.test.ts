import {listRouteEntries, routeTable} from '@cartpenny/domain';
import {z} from 'zod';
import {createTestUser, startTestServer} from '../../../dev/testing';
import {insertTestOffers} from '../modules/sync/testing/insertTestOffers';
import {isCompressedRoute} from './compressResponses';

test('a feed and the OpenAPI document are compressed, and a small body, a download and a page are not', async () => {
  const server = await startTestServer();
  try {
    await insertTestOffers(server, 30);
    const {token} = await createTestUser(server);
    const encodings = [];
    for (const path of [
      '/offers',
      '/openapi.json',
      '/rewards',
      routeTable.accounts.exportAccount.path,
      `/invites/${'a'.repeat(43)}`,
    ]) {
      const response = await fetch(server.url + path, {
        headers: {authorization: `Bearer ${token}`, 'accept-encoding': 'gzip'},
      });
      await response.arrayBuffer();
      encodings.push(response.headers.get('content-encoding'));
    }
    expect(encodings).toEqual(['gzip', 'gzip', null, null, null]);
  } finally {
    await server.stop();
  }
});

test('no compressed response declares a token', () => {
  const tokenRoutes = listRouteEntries()
    .map(({route}) => route)
    .filter(
      ({response}) =>
        response !== 'file' &&
        /(token|secret|signature)":/i.test(
          JSON.stringify(z.toJSONSchema(response, {unrepresentable: 'any'})),
        ),
    );
  expect(tokenRoutes).toContain(routeTable.auth.verifyCode);
  expect(tokenRoutes.filter(isCompressedRoute).map(({path}) => path)).toEqual(
    [],
  );
});
