import {AISLES, ALLERGENS, type ListItem} from '@cartpenny/domain';
import fc from 'fast-check';
import type {TestApp} from '../../../../dev/testing/testApp';
import type {ListState} from '../../../stores/listStore';
import {getItems, getListState} from './listApps';

/** Few names, in several spellings, so that devices often add or rename to the same product. */
const TEXTS = ['eggs', 'Egg', 'Jam', 'jam', 'Staple 1', 'Staple 2'];
const RETAILER_IDS = [
  null,
  '11111111-1111-4111-8111-111111111111',
  '22222222-2222-4222-8222-222222222222',
];

interface EditContext {
  actions: ListState;
  listId: string;
  item: ListItem;
  value: number;
  selectValue<Value>(values: readonly Value[]): Value;
}

interface Step {
  appIndex: number;
  action: string;
  itemIndex: number;
  value: number;
}

const EDIT_FUNCTIONS: Record<
  string,
  (context: EditContext) => Promise<unknown>
> = {
  add: ({actions, listId, selectValue}) =>
    actions.addItems(listId, [{text: selectValue(TEXTS)}]),
  addAgain: ({actions, listId, item}) =>
    actions.addItems(listId, [{text: item.text}]),
  toggle: ({actions, listId, item}) =>
    actions.setItemsChecked(listId, [item.id], !item.checked),
  rename: ({actions, listId, item, selectValue}) =>
    actions.updateItem(listId, item.id, {text: selectValue(TEXTS)}),
  async renameAndAddAgain({actions, listId, item, value}) {
    await actions.updateItem(listId, item.id, {text: `Renamed ${value}`});
    await actions.addItems(listId, [{text: item.text}]);
  },
  setField: ({actions, listId, item, value, selectValue}) =>
    actions.updateItem(
      listId,
      item.id,
      selectValue([
        {quantity: value},
        {note: value % 2 ? `Note ${value}` : null},
        {retailerId: selectValue(RETAILER_IDS)},
        {priceCents: value},
        {aisleId: AISLES[value % 7]!.id},
      ]),
    ),
  move: ({actions, listId, item, value}) =>
    actions.moveItem(
      listId,
      item.id,
      actions.listsById[listId]!.items[value % 5]?.id ?? null,
    ),
  delete: ({actions, listId, item}) => actions.deleteItems(listId, [item.id]),
  deleteAndUndo: async ({actions, listId, item}) =>
    (await actions.deleteItems(listId, [item.id])).undo(),
  clearChecked: ({actions, listId}) => actions.clearCheckedItems(listId),
  clearAndUndo: async ({actions, listId}) =>
    (await actions.clearCheckedItems(listId)).undo(),
  changeSettings: ({actions, listId, value, selectValue}) =>
    Promise.all([
      actions.setAllergen(listId, ALLERGENS[value % 3]!.id, value % 2 === 0),
      actions.orderAisles(listId, selectValue(RETAILER_IDS), [
        selectValue(AISLES).id,
      ]),
    ]),
};

/** A step of one of three apps: an edit, or one of `otherActions`. */
export function createStepArbitrary(
  otherActions: string[] = [],
): fc.Arbitrary<Step> {
  return fc.record({
    appIndex: fc.nat(2),
    action: fc.constantFrom(
      ...Object.keys(EDIT_FUNCTIONS),
      'add',
      'toggle',
      'toggle',
      'setField',
      ...otherActions,
    ),
    itemIndex: fc.nat(99),
    value: fc.integer({min: 1, max: 99}),
  });
}

export async function applyRandomEdit(
  app: TestApp,
  listId: string,
  {action, itemIndex, value}: Step,
): Promise<void> {
  const items = getItems(app, listId);
  await EDIT_FUNCTIONS[items.length > 0 ? action : 'add']!({
    actions: getListState(app),
    listId,
    item: items[itemIndex % items.length]!,
    value,
    selectValue: values => values[value % values.length]!,
  });
}
