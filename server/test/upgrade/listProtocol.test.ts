import Ajv from 'ajv';
import protocol from './fixtures/1.2.0/listProtocol.json';
import fixture from './fixtures/1.2.0/server.json';
import {restoreDatabase, startUpgradedServer} from './testing/restoreRelease';

const LIST_PATH = `/lists/${fixture.listId}`;
const ajv = new Ajv({validateFormats: false});

let server;

beforeAll(async () => {
  server = await startUpgradedServer(await restoreDatabase());
});
afterAll(() => server.stop());

/** Returns the response's body after checking it against the schema that 1.2.0 has for `routeName`. */
async function sendRequest(
  routeName,
  method,
  path,
  {body, userName = 'dana'} = {},
) {
  const response = await fetch(server.url + path, {
    method,
    headers: {
      Authorization: `Bearer ${fixture.tokensByUser[userName]}`,
      'Content-Type': 'application/json',
    },
    body: JSON.stringify(body),
  });
  const responseBody = await response.json();
  ajv.validate(protocol.responseSchemas[routeName], responseBody);
  expect([response.status, ajv.errors]).toEqual([200, null]);
  return responseBody;
}

test('a 1.2.0 batch with every kind of edit applies once, returns its items and wakes a poll', async () => {
  const {batch} = protocol;
  const {list} = await sendRequest(
    'getChanges',
    'GET',
    `${LIST_PATH}/changes?since=0`,
  );
  const poll = sendRequest(
    'getChanges',
    'GET',
    `${LIST_PATH}/changes?since=${list.revision}&timeoutSeconds=25`,
    {userName: 'sam'},
  );
  const sendBatch = () =>
    sendRequest('applyOperations', 'POST', '/lists/operations', {body: batch});

  const {results, changes} = await sendBatch();
  expect(results).toEqual(batch.operations.map(({id}) => ({id, error: null})));
  expect(changes).toMatchObject([
    {list: {name: 'Weekly shop'}},
    {list: {name: 'Party'}, items: [{text: 'Cake'}]},
  ]);
  for (const {items} of [changes[0], await poll]) {
    expect(
      Object.fromEntries(items.map(item => [item.text, item])),
    ).toMatchObject({
      Apples: {quantity: 6, deleted: false},
      Milk: {checked: true},
      'Brown eggs': {quantity: 2},
      Jam: {deleted: true},
      "Baker's yeast": {deleted: true},
    });
  }
  expect(await sendBatch()).toMatchObject({results, changes});
});

test('a 1.2.0 app invites, joins and leaves', async () => {
  const userName = 'noor';
  const listLists = async () =>
    (await sendRequest('listLists', 'GET', '/lists', {userName})).lists;
  const {token} = await sendRequest(
    'createInvite',
    'POST',
    `${LIST_PATH}/invites`,
  );
  expect(
    await sendRequest('previewInvite', 'GET', `/lists/invites/${token}`, {
      userName,
    }),
  ).toMatchObject({status: 'valid'});

  const {list} = await sendRequest('joinList', 'POST', '/lists/join', {
    body: {token},
    userName,
  });
  expect(await listLists()).toEqual([list]);
  await sendRequest(
    'removeMember',
    'DELETE',
    `${LIST_PATH}/members/${list.members.at(-1).userId}`,
    {userName},
  );
  expect(await listLists()).toEqual([]);
});
