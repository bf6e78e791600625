import {fitItemText, MAX_ITEM_POSITION} from '@cartpenny/domain';
import fc from 'fast-check';
import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import {createTestUser, startTestServer} from '../../../../dev/testing';
import {
  createAddEdit,
  createTestList,
  sendEdits,
} from './testing/listFactories';

let server, owner;

beforeAll(async () => {
  server = await startTestServer();
  owner = await createTestUser(server);
});
afterAll(() => server.stop());

const getItems = async listId =>
  (await owner.api.lists.getChanges({params: {listId}, query: {}})).items;

test('any valid fields are read as they were written', async () => {
  const textUnit = fc.oneof(
    fc.constantFrom(',', '"', '\\', '\\n', '\\u0000', '[', ']', 'null'),
    fc.string({unit: 'binary', maxLength: 2}),
  );
  const itemFields = fc.record({
    text: fc.string({unit: textUnit}).map(text => fitItemText(`a${text}`)),
    checked: fc.boolean(),
    position: fc
      .double({min: -MAX_ITEM_POSITION, max: MAX_ITEM_POSITION, noNaN: true})
      .filter(position => !Object.is(position, -0)),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(itemFields, {minLength: 1}), async fieldSets => {
      const listId = await createTestList(owner);
      const edits = fieldSets.map(fields => createAddEdit('', fields));
      await sendEdits(owner, listId, edits);
      const items = await getItems(listId);
      expect(items).toHaveLength(edits.length);
      for (const {itemId, fields} of edits) {
        expect(items.find(({id}) => id === itemId)).toMatchObject(fields);
      }
    }),
    {seed: 20270108, numRuns: 30},
  );
});

test("deleting a list erases its items' and tombstones' text", async () => {
  const listId = await createTestList(owner, {itemTexts: ['Milk', 'Eggs']});
  const countRows = async () =>
    (
      await sql`select from list_items where list_id = ${listId}`.execute(
        server.database,
      )
    ).rows.length;
  const [{id: itemId}] = await getItems(listId);
  await sendEdits(owner, listId, [{kind: 'deleteItem', itemId}]);
  expect(await countRows()).toBe(2);
  await sendEdits(owner, listId, [{kind: 'deleteList'}]);
  expect(await countRows()).toBe(0);
});

test.each([
  ['a quantity of 0', {quantity: 0}, 'list_items_quantity_check'],
  [
    'an unknown editor',
    {updatedBy: randomUUID()},
    'list_items_updated_by_fkey',
  ],
])('the database refuses %s', async (_description, values, constraint) => {
  await createTestList(owner, {itemTexts: ['Milk']});
  await expect(
    server.database.updateTable('listItems').set(values).execute(),
  ).rejects.toMatchObject({constraint});
});
