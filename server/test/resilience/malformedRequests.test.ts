import {listRouteEntries, TICKET_TOKEN_HEADER} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import {gzipSync} from 'node:zlib';
import {
  createTestImage,
  createTestUser,
  startTestServer,
} from '../../../dev/testing';
import {MAX_JSON_BYTE_SIZE} from '../../src/http/readBody';
import {
  createMultipartBody,
  encodeUrlValue,
  sendRawRequest,
} from './testing/badInput/sendRawRequest';

const routes = listRouteEntries().map(({route}) => ({
  ...route,
  samplePath: route.path.replace(/:\w+/g, randomUUID()),
}));
const OVERSIZED_JSON = JSON.stringify(['x'.repeat(MAX_JSON_BYTE_SIZE)]);
const URL_VALUES = [
  ...[
    '',
    '\0',
    '\ud800',
    '../..',
    '<script>',
    '1e999.1e999',
    'x'.repeat(5000),
  ].map(encodeUrlValue),
  '%',
];

let server;
let admin;

beforeAll(async () => {
  server = await startTestServer();
  admin = await createTestUser(server, {role: 'admin'});
});
afterAll(() => server.stop());

async function listStatuses({method, samplePath}, requests) {
  const statuses = [];
  for (const request of requests) {
    const {status, text} = await sendRawRequest(server, admin, {
      method,
      path: samplePath,
      ...request,
    });
    expect(JSON.parse(text)).toMatchObject({code: expect.any(String)});
    statuses.push(status);
  }
  return statuses;
}

/** No body follows, so only a refusal by the declared length can answer. */
const UNSENT_GIGABYTE = {
  headers: {'Content-Length': 2 ** 30, Connection: 'close'},
};

test.each(routes.filter(({body}) => body))(
  '$method $path refuses malformed and oversized JSON',
  async route => {
    expect(
      await listStatuses(route, [
        {body: '{"id":'},
        {body: 'null'},
        {body: '['.repeat(50_000) + ']'.repeat(50_000)},
        {body: '{}', headers: {'Content-Type': 'text/plain'}},
        {body: '{}', headers: {'Content-Encoding': 'gzip'}},
        {body: '{}', headers: {'Content-Type': 'application/json; charset=x'}},
        {body: OVERSIZED_JSON, headers: {'Transfer-Encoding': 'chunked'}},
        {body: gzipSync(OVERSIZED_JSON), headers: {'Content-Encoding': 'gzip'}},
        UNSENT_GIGABYTE,
      ]),
    ).toEqual([400, 400, 400, 400, 400, 415, 413, 413, 413]);
  },
);

test.each(routes.filter(({upload}) => upload))(
  '$method $path refuses malformed and oversized uploads',
  async route => {
    const upload = createMultipartBody(await createTestImage());
    const samplePath = `${route.samplePath}?kind=offers&mode=dry_run&fileName=offers.csv`;
    expect(
      await listStatuses({...route, samplePath}, [
        {body: '{}'},
        {...upload, headers: {'Content-Type': 'multipart/form-data'}},
        {...upload, body: upload.body.subarray(0, -30)},
        createMultipartBody('text', 'name="other"; filename="upload"'),
        createMultipartBody('text', 'name=""'),
        createMultipartBody('text', 'name="file[4294967294]"'),
        createMultipartBody('text', 'name="file"; filename="\0"'),
        createMultipartBody(Buffer.alloc(route.upload.maxByteSize + 1)),
        UNSENT_GIGABYTE,
      ]),
    ).toEqual([400, 400, 400, 400, 400, 400, 400, 413, 413]);
  },
);

test.each(routes.filter(({access}) => access === 'ticket'))(
  '$method $path refuses an unknown ticket token without waiting for the body',
  async ({method, samplePath, upload}) => {
    const {status} = await sendRawRequest(
      server,
      {token: ''},
      {
        method,
        path: samplePath,
        headers: {
          ...(upload && createMultipartBody('').headers),
          [TICKET_TOKEN_HEADER]: 'unknown-token',
          'Content-Length': 1000,
          Connection: 'close',
        },
      },
    );
    expect(status).toBe(404);
  },
);

test('the public pages give no server error and echo no markup', async () => {
  const paths = [
    '/invites/',
    '/delete-account?email=',
    '/backoffice/',
    '/backoffice/assets/',
    '/',
  ];
  const forms = ['email', 'code', 'confirmation'].flatMap(step =>
    ['step', 'email', 'code', 'token'].flatMap(fieldName =>
      [...URL_VALUES, `a&${fieldName}=b`].map(value =>
        Object.entries({
          step,
          email: step === 'email' ? 'invalid' : `${randomUUID()}@example.com`,
          code: '123456',
          token: `${admin.id}.${Date.now()}.signature`,
          [fieldName]: value,
        })
          .map(pair => pair.join('='))
          .join('&'),
      ),
    ),
  );
  const requests = [
    ...paths.flatMap(path =>
      URL_VALUES.map(value => ({method: 'GET', path: path + value})),
    ),
    {method: 'POST', path: '/delete-account', body: '{}'},
    ...forms.map(body => ({
      method: 'POST',
      path: '/delete-account',
      headers: {'Content-Type': 'application/x-www-form-urlencoded'},
      body,
    })),
  ];
  const failedRequests = [];
  for (const request of requests) {
    const {status, text} = await sendRawRequest(server, admin, request);
    if (status >= 500 || text.includes('<script>')) {
      failedRequests.push(request);
    }
  }
  expect(failedRequests).toEqual([]);
});
