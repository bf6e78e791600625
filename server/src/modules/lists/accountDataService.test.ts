import {DEFAULT_ITEM_FIELDS} from '@cartpenny/domain';
import {createTestUser, startTestServer} from '../../../../dev/testing';
import {
  addTestMember,
  createAddEdit,
  createTestList,
  sendEdits,
} from './testing/listFactories';

let server, owner, member, listId;

beforeAll(async () => {
  server = await startTestServer();
  owner = await createTestUser(server);
});
beforeEach(async () => {
  member = await createTestUser(server);
  listId = await createTestList(owner, {itemTexts: ['Jam'], members: [member]});
});
afterAll(() => server.stop());

const removeMember = () =>
  owner.api.lists.removeMember({params: {listId, userId: member.id}});

const exportRecords = async () =>
  (await member.api.accounts.exportAccount()).records;

test("a former member's export has the items that they changed last, and deleting their account clears their id", async () => {
  const [milk, eggs] = ['Milk', 'Eggs'].map(text => createAddEdit(text));
  await sendEdits(member, listId, [milk]);
  await removeMember();
  await addTestMember(owner, listId, member);
  await sendEdits(member, listId, [
    eggs,
    {kind: 'deleteItem', itemId: eggs.itemId},
  ]);
  await removeMember();
  expect((await exportRecords()).listItems).toEqual([
    {
      ...DEFAULT_ITEM_FIELDS,
      ...milk.fields,
      id: milk.itemId,
      listId,
      updatedBy: member.id,
      updatedAt: expect.any(String),
    },
  ]);

  await member.api.accounts.deleteAccount();
  const {items} = await owner.api.lists.getChanges({
    params: {listId},
    query: {since: 1},
  });
  expect(items).toHaveLength(2);
  expect(JSON.stringify(items)).not.toContain(member.id);
});

test("edits that race their author's account deletion leave no id on an item", async () => {
  const edits = Promise.allSettled(
    Array.from({length: 6}, () =>
      sendEdits(member, listId, [createAddEdit('Milk')]),
    ),
  );
  await member.api.accounts.deleteAccount();
  expect((await edits).filter(({reason}) => reason?.status >= 500)).toEqual([]);
  const changes = await owner.api.lists.getChanges({
    params: {listId},
    query: {},
  });
  expect(JSON.stringify(changes)).not.toContain(member.id);
});
