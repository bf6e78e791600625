import {
  HOUR_MS,
  MAX_LIST_COUNT,
  MAX_LIST_ITEM_COUNT,
  MINUTE_MS,
} from '@cartpenny/domain';
import {startTestServer, waitUntil} from '../../dev/testing';
import {
  addTexts,
  createSharedList,
  createTexts,
  findItem,
  getItems,
  getListState,
  getTexts,
  startGuestApp,
  startSignedInApp,
  stopApps,
  syncApps,
} from '../services/lists/testing/listApps';

const LIST_FIELDS = {name: 'Groceries', type: 'grocery'};

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterEach(stopApps);
afterAll(() => server.stop());

async function startGuestList(texts) {
  const app = await startGuestApp(server);
  const listId = await getListState(app).createList(LIST_FIELDS);
  await addTexts(app, listId, texts);
  return {app, listId, actions: getListState(app)};
}

async function startSharedList(texts, ownerOptions) {
  const apps = [
    await startSignedInApp(server, ownerOptions),
    await startSignedInApp(server),
  ];
  return {
    owner: apps[0],
    member: apps[1],
    listId: await createSharedList(apps, texts),
  };
}

test("a guest's lists survive a restart, move to the account at each sign-in and leave at sign-out", async () => {
  const email = 'guest.lists@example.com';
  const {app, listId, actions} = await startGuestList(['Milk', 'Eggs', 'Jam']);
  await actions.setItemsChecked(
    listId,
    [findItem(app, listId, 'Milk').id],
    true,
  );
  await actions.deleteItems(listId, [findItem(app, listId, 'Jam').id]);
  await app.restart();
  await app.signIn(email);
  expect(getTexts(app, listId)).toEqual(['Milk', 'Eggs']);
  await app.restart();
  await syncApps(app);

  await app.stores.session.getState().signOut();
  expect(getListState(app)).toMatchObject({lists: [], pastItemTexts: []});
  await getListState(app).createList({name: 'Party', type: 'event'});
  await app.signIn(email);
  const secondApp = await startSignedInApp(server, {email});
  await syncApps(app, secondApp);
  expect(getListState(secondApp).lists).toMatchObject([
    {
      id: listId,
      items: [
        {text: 'Milk', checked: true},
        {text: 'Eggs', checked: false},
      ],
    },
    {name: 'Party', type: 'event'},
  ]);
});

test('adding raises a quantity or restores a checked item under its id, and undo reverses it', async () => {
  const {app, listId, actions} = await startGuestList(['Milk', 'Eggs']);
  const milkId = findItem(app, listId, 'Milk').id;
  await actions.setItemsChecked(listId, [milkId], true);

  const edit = await actions.addItems(listId, [
    {text: 'egg', quantity: 99},
    {text: 'MILK', quantity: 2},
    {text: 'Jam'},
    {text: 'jam'},
  ]);
  expect(edit.additions.map(({outcome}) => outcome)).toEqual([
    'increased',
    'restored',
    'added',
  ]);
  expect(getItems(app, listId)).toMatchObject([
    {text: 'Eggs', quantity: 99},
    {
      text: 'Milk',
      quantity: 2,
      checked: false,
      id: milkId,
    },
    {text: 'Jam', quantity: 2},
  ]);

  await edit.undo();
  expect(getItems(app, listId)).toMatchObject([
    {text: 'Milk', quantity: 1, checked: true},
    {text: 'Eggs', quantity: 1},
  ]);
});

test('an edit shows before it is saved, and is taken back if saving fails', async () => {
  const app = await startSignedInApp(server);
  const listId = await createSharedList([app], ['Milk']);
  const {executeStatement} = app.device.sql;
  app.device.sql.executeStatement = (sql, parameters) =>
    sql.includes('INTO outbox')
      ? Promise.reject(new Error('disk is full'))
      : executeStatement(sql, parameters);

  const edit = addTexts(app, listId, ['Eggs']);
  expect(getTexts(app, listId)).toEqual(['Milk', 'Eggs']);
  await expect(edit).rejects.toThrow('disk is full');
  expect(getTexts(app, listId)).toEqual(['Milk']);
});

test.each([HOUR_MS, -HOUR_MS])(
  'with a clock %d ms off, the edit that was really made last wins',
  async offsetMs => {
    const clock = {
      now: () => new Date(server.clock.now().getTime() + offsetMs),
    };
    const {owner, member, listId} = await startSharedList(['Milk'], {clock});
    const itemId = findItem(owner, listId, 'Milk').id;
    [owner, member].forEach(app => app.device.network.setConnected(false));
    await owner.restart();
    for (const [app, fields] of [
      [owner, {quantity: 2}],
      [member, {quantity: 3, text: 'Soy milk'}],
      [owner, {text: 'Oat milk'}],
    ]) {
      await server.advanceClock(MINUTE_MS);
      await getListState(app).updateItem(listId, itemId, fields);
    }
    await server.advanceClock(2 * HOUR_MS);
    [owner, member].forEach(app => app.device.network.setConnected(true));
    await syncApps(owner, member);
    expect(getItems(owner, listId)).toMatchObject([
      {text: 'Oat milk', quantity: 3},
    ]);
  },
);

test("a new display name and list name reach other members, and a removed member's device drops the list", async () => {
  const {owner, member, listId} = await startSharedList(['Milk']);
  await owner.stores.session.getState().changeDisplayName('Dana');
  await syncApps(member);
  expect(getListState(member).listsById[listId].members[0].displayName).toBe(
    'Dana',
  );

  getListState(member).watchList(listId);
  await getListState(owner).renameList(listId, 'Weekly shop');
  await waitUntil(
    () => getListState(member).listsById[listId].name === 'Weekly shop',
  );
  await getListState(owner).removeMember(listId, member.services.userId);
  await waitUntil(() => getListState(member).lists.length === 0);
  expect(
    await member.services.database.query('SELECT * FROM list_items'),
  ).toEqual([]);
});

test('the device refuses a list or items past the limits', async () => {
  const {app, listId, actions} = await startGuestList(['Milk']);
  await expect(
    addTexts(app, listId, createTexts('Item', MAX_LIST_ITEM_COUNT)),
  ).rejects.toMatchObject({code: 'item_limit'});
  expect(getTexts(app, listId)).toEqual(['Milk']);
  await Promise.all(
    Array.from({length: MAX_LIST_COUNT - 1}, () =>
      actions.createList(LIST_FIELDS),
    ),
  );
  await expect(actions.createList(LIST_FIELDS)).rejects.toMatchObject({
    code: 'list_limit',
  });
});

test('edits that the server refused for lack of room are kept, and apply on retry', async () => {
  const {owner, member, listId} = await startSharedList([]);
  member.device.network.setConnected(false);
  await addTexts(member, listId, ['Milk']);
  await addTexts(member, listId, ['Milk']);
  const {undo} = await addTexts(
    owner,
    listId,
    createTexts('Item', MAX_LIST_ITEM_COUNT),
  );
  await syncApps(owner);
  member.device.network.setConnected(true);
  await syncApps(member);
  const {outbox} = member.services;
  expect(await outbox.listEntries(100)).toMatchObject([
    {errorCode: 'item_limit'},
    {errorCode: 'item_not_found'},
  ]);

  await undo();
  await syncApps(owner);
  await outbox.retryRefusedEntries();
  await syncApps(member, owner);
  expect(getItems(owner, listId)).toMatchObject([{text: 'Milk', quantity: 2}]);
  expect(await outbox.listEntries(100)).toEqual([]);
});

test.each([
  [
    'member',
    'You were removed from Groceries',
    ({owner, member, listId}) =>
      getListState(owner).removeMember(listId, member.services.userId),
  ],
  [
    'member',
    'Groceries was deleted',
    ({owner}) => owner.services.api.accounts.deleteAccount(),
  ],
  [
    'owner',
    ' left Groceries',
    ({member, listId}) => getListState(member).leaveList(listId),
  ],
])(
  'the %s reads "%s" until dismissing it',
  async (role, title, endMembership) => {
    const household = await startSharedList(['Milk']);
    const app = household[role];
    await endMembership(household);
    await syncApps(app);
    await app.restart();
    const [notice] = getListState(app).departureNotices;
    expect(notice).toMatchObject({
      title: expect.stringContaining(title),
      isDismissed: false,
    });
    await getListState(app).dismissNotice(notice.id);
    await syncApps(app);
    expect(getListState(app).departureNotices).toMatchObject([
      {isDismissed: true},
    ]);
  },
);
