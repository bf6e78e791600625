import {parseItemEntry} from '@cartpenny/domain';
import {createFakeDevice} from '../../../dev/fakes/device';
import {startAppRuntime} from '../../stores/appRuntime';

const RETAILER_ID = '11111111-1111-4111-8111-111111111111';
const DETAILS = {
  note: 'whole',
  retailerId: RETAILER_ID,
  priceCents: 379,
  aisleId: 'deli',
};

let runtime;
let listId;
let otherListId;

const getState = () => runtime.getState().stores.lists.getState();
const getItems = (id = listId) => getState().listsById[id].items;
const getIds = () => getItems().map(({id}) => id);
const addItems = (...items) => getState().addItems(listId, items);

beforeEach(async () => {
  runtime = await startAppRuntime(createFakeDevice());
  listId = await getState().createList({name: 'Groceries', type: 'grocery'});
  otherListId = await getState().createList({name: 'Party', type: 'event'});
});
afterEach(() => runtime.stop());

test("a cleared product's details return on any list, until they are erased", async () => {
  await addItems({text: 'milk'});
  await getState().updateItem(listId, getIds()[0], {...DETAILS, checked: true});
  await getState().clearCheckedItems(listId);
  await addItems({text: 'Milk'});
  const {undo} = await getState().addItems(otherListId, [
    {text: 'milk', priceCents: 299},
  ]);
  expect([...getItems(), ...getItems(otherListId)]).toMatchObject([
    {...DETAILS, text: 'Milk', checked: false},
    {...DETAILS, priceCents: 299},
  ]);

  await undo();
  await getState().assignRetailers(listId, {[getIds()[0]]: null});
  listId = await getState().createList({name: 'Camping', type: 'event'});
  await addItems({text: 'milk'});
  expect(getItems()).toMatchObject([{...DETAILS, retailerId: null}]);
});

test.each([
  [['two gallons of milk', 'Milk'], {quantity: 1, note: 'two gallons'}],
  [['Milk', 'two gallons of milk'], {quantity: 1, note: 'two gallons'}],
  [['1 cup milk', '2 cups milk'], {quantity: 1, note: '3 cups'}],
  [['2 onions', '1 onion'], {quantity: 3, note: null}],
])('the entries %j give one item with %j', async (entries, expectedFields) => {
  for (const entry of entries) {
    await addItems(...parseItemEntry(entry));
  }
  expect(getItems()).toMatchObject([expectedFields]);
});

test('a deleted, undone or corrected text is not suggested, unless it was bought', async () => {
  await addItems({text: 'jam'}, {text: 'diced'}, {text: 'mlik'});
  await (await addItems({text: 'to taste'})).undo();
  const [jamId, mistypedId, milkId] = getIds();
  await getState().updateItem(listId, milkId, {text: 'milk'});
  await getState().setItemsChecked(listId, [jamId], true);
  await getState().clearCheckedItems(listId);
  await addItems({text: 'jam'});
  await getState().deleteItems(listId, [jamId, mistypedId]);
  expect(getState().pastItemTexts).toEqual(['jam', 'milk']);
});

test('clearing records the product and the time, and Undo takes the record back', async () => {
  await addItems({text: 'jam', quantity: 2}, {text: 'tea'});
  await getState().setItemsChecked(listId, getIds(), true);
  const {undo} = await getState().clearCheckedItems(listId, [getIds()[0]]);
  expect(getState().clearedItems).toMatchObject([
    {text: 'jam', quantity: 2, clearedAt: expect.any(String)},
  ]);
  await undo();
  expect(getState().clearedItems).toEqual([]);
});

test.each([
  ['move', ['tea']],
  ['copy', ['milk', 'tea']],
])(
  'a %s carries the details to the other list, and Undo reverses it',
  async (mode, expectedTexts) => {
    const milk = {text: 'milk', quantity: 2, ...DETAILS};
    await addItems(milk, {text: 'tea'});
    const {undo} = await getState().transferItems(
      listId,
      [getIds()[0]],
      otherListId,
      mode,
    );
    expect(getItems().map(({text}) => text)).toEqual(expectedTexts);
    expect(getItems(otherListId)).toMatchObject([milk]);
    await undo();
    expect([getItems(), getItems(otherListId)]).toMatchObject([[milk, {}], []]);
  },
);

test('a duplicate has the settings and the items, unchecked', async () => {
  await addItems({text: 'milk', ...DETAILS});
  await getState().setItemsChecked(listId, getIds(), true);
  await getState().setAllergen(listId, 'peanuts', true);
  await getState().orderAisles(listId, RETAILER_ID, ['dairy']);
  const copyId = await getState().duplicateList(listId);
  expect(getState().listsById[copyId]).toMatchObject({
    name: 'Groceries copy',
    allergenIds: ['peanuts'],
    aisleOrders: {[RETAILER_ID]: ['dairy']},
    items: [{...DETAILS, checked: false}],
  });
});

test("an item that moves to another store loses the first store's price, until Undo", async () => {
  await addItems({text: 'milk', ...DETAILS});
  const retailerId = RETAILER_ID.replace(/1$/, '2');
  const {undo} = await getState().assignRetailers(listId, {
    [getIds()[0]]: retailerId,
  });
  expect(getItems()).toMatchObject([{retailerId, priceCents: null}]);
  await undo();
  expect(getItems()).toMatchObject([DETAILS]);
});
