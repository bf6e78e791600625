import {
  createTestRetailer,
  createTestUser,
  startTestServer,
} from '../../../../dev/testing';
import {ADDITION_DEBOUNCE_MS} from './listNotifications';
import {
  createAddEdit,
  createTestList,
  createTestOperation,
  sendEdits,
  sendOperations,
} from './testing/listFactories';

let server, dana, sam, lee, listId;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  [dana, sam, lee] = await Promise.all(
    ['Dana', 'Sam', 'Lee'].map(displayName =>
      createTestUser(server, {displayName}),
    ),
  );
  listId = await createTestList(dana, {members: [sam, lee]});
});
afterAll(() => server.stop());

/** Returns the messages of Dana, Sam and Lee. */
async function readFeeds() {
  await server.advanceClock(ADDITION_DEBOUNCE_MS);
  return Promise.all(
    [dana, sam, lee].map(
      async ({api}) => (await api.notifications.readFeed({query: {}})).messages,
    ),
  );
}

const muteList = ({api}) =>
  api.lists.updateMembership({params: {listId}, body: {isMuted: true}});

test('additions reach each unmuted member in one notification, without deleted items', async () => {
  const additions = ['Milk', 'diced', 'Eggs'].map((text, position) =>
    createAddEdit(text, {position}),
  );
  for (const edit of [
    ...additions,
    {kind: 'deleteItem', itemId: additions[1].itemId},
  ]) {
    await sendEdits(dana, listId, [edit]);
  }
  await muteList(lee);
  const message = {
    title: 'Dana added 2 items to Groceries',
    body: 'Milk, Eggs',
    url: `cartpenny://lists/${listId}`,
  };
  expect(await readFeeds()).toMatchObject([[], [message], []]);

  await sendEdits(dana, listId, [createAddEdit('Jam')]);
  expect(await readFeeds()).toMatchObject([[], [message, {body: 'Jam'}], []]);
});

test("a trip is announced once, and the message is deleted with its sender's account", async () => {
  const {id: retailerId} = await createTestRetailer(server, {
    name: 'Bluecrate',
  });
  await muteList(lee);
  await Promise.all(
    [1, 2].map(() =>
      sam.api.lists.announceTrip({params: {listId}, body: {retailerId}}),
    ),
  );
  expect(await readFeeds()).toMatchObject([
    [{title: 'Sam is going shopping at Bluecrate'}],
    [],
    [],
  ]);
  await sam.api.accounts.deleteAccount();
  expect((await dana.api.notifications.readFeed({query: {}})).messages).toEqual(
    [],
  );
});

test('the owner hears who left, and members hear of a deletion', async () => {
  await sam.api.lists.removeMember({params: {listId, userId: sam.id}});
  await sendEdits(dana, listId, [createAddEdit('Jam')]);
  await sendEdits(dana, listId, [{kind: 'deleteList'}]);
  expect(await readFeeds()).toMatchObject([
    [{title: 'Sam left Groceries'}],
    [],
    [{title: 'Groceries was deleted'}],
  ]);
});

test('other members learn neither who added an allergen nor who muted the list', async () => {
  const readList = async () => (await dana.api.lists.listLists()).lists[0];
  const previousList = await readList();
  await muteList(sam);
  await sendOperations(sam, [
    createTestOperation(
      listId,
      {kind: 'setAllergen', allergenId: 'peanuts', isAvoided: true},
      {deviceId: sam.id},
    ),
  ]);
  expect(await readList()).toEqual({
    ...previousList,
    allergenIds: ['peanuts'],
    revision: expect.any(Number),
    updatedAt: expect.any(String),
  });
});
