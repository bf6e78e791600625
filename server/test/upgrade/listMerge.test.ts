import {SECOND_MS} from '@cartpenny/domain';
import {omit} from 'es-toolkit';
import {createTestUser, startTestServer} from '../../../dev/testing';
import {
  addTexts,
  createSharedList,
  getItems,
  getListState,
  startSignedInApp,
  stopApps,
  syncApps,
} from '../../../src/services/lists/testing/listApps';
import {
  addTestMember,
  createAddEdit,
  createTestOperation,
  sendOperations,
} from '../../src/modules/lists/testing/listFactories';

const DETAILS = {
  note: 'large',
  retailerId: '11111111-1111-4111-8111-111111111111',
  priceCents: 379,
  aisleId: 'deli',
};

let server, app, member, listId, itemId;

beforeAll(async () => {
  server = await startTestServer();
  app = await startSignedInApp(server);
  member = await createTestUser(server);
});
beforeEach(async () => {
  listId = await createSharedList([app]);
  await addTestMember(app.services, listId, member);
  itemId = (await addTexts(app, listId, ['eggs'])).additions[0].item.id;
  await getListState(app).updateItem(listId, itemId, DETAILS);
  await syncApps(app);
});
afterAll(() => {
  stopApps();
  return server.stop();
});

/** Sends each edit as a 1.2.0 app does, and returns what the current app then shows. */
async function sendLegacyEdits(...edits) {
  for (const edit of edits) {
    server.clock.offsetMs += SECOND_MS;
    const updatedAt = server.clock.now().toISOString();
    expect(
      await sendOperations(member, [
        createTestOperation(listId, edit, {updatedAt}),
      ]),
    ).toEqual([null]);
  }
  await syncApps(app);
  return getItems(app, listId);
}

test("a 1.2.0 app's rename and Undo erase no detail", async () => {
  const text = 'brown eggs';
  expect(
    await sendLegacyEdits(
      {kind: 'updateItem', itemId, fields: {text}},
      {kind: 'deleteItem', itemId},
      createAddEdit(text),
    ),
  ).toMatchObject([{text, ...DETAILS}]);
});

test("a 1.2.0 app's duplicate joins the row, takes edits under its own id and is cleared with the row", async () => {
  const addition = createAddEdit('Egg');
  const fields = {quantity: 2, checked: true};
  expect(
    await sendLegacyEdits(addition, {
      kind: 'updateItem',
      itemId: addition.itemId,
      fields,
    }),
  ).toMatchObject([{id: itemId, ...fields, ...DETAILS}]);
  expect(await sendLegacyEdits({kind: 'deleteItemIfChecked', itemId})).toEqual(
    [],
  );
});

test('an updated app downloads the details that 1.2.0 did not store', async () => {
  const {database} = app.services;
  for (const [tableName, column, keys] of [
    ['lists', 'header_json', ['allergenIds', 'aisleOrders', 'isMuted']],
    ['list_items', 'item_json', Object.keys(DETAILS)],
  ]) {
    const [row] = await database.query(
      `SELECT * FROM ${tableName} WHERE list_id = ?`,
      [listId],
    );
    await database.query(
      `UPDATE ${tableName} SET ${column} = ? WHERE list_id = ?`,
      [JSON.stringify(omit(JSON.parse(row[column]), keys)), listId],
    );
  }
  await app.restart();
  await syncApps(app);
  expect(getItems(app, listId)).toMatchObject([DETAILS]);
});
