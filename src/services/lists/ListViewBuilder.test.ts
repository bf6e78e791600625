import {compareItemOrder, listItemSchema} from '@cartpenny/domain';
import fc from 'fast-check';
import {ListViewBuilder} from './ListViewBuilder';
import {mergeOperations} from './mergeOperations';

const HEADER = {id: 'list', name: 'Groceries', updatedAt: '', members: []};
const FIELDS = {text: 'Milk', barcode: null, quantity: 1, checked: false};

const itemId = fc.constantFrom('a', 'b', 'c', 'd');
const position = fc.nat(3);
const operationArbitrary = fc.record({
  deviceId: fc.constant('device'),
  updatedAt: fc.nat(9).map(timeMs => new Date(timeMs).toISOString()),
  edit: fc.oneof(
    fc.record({
      kind: fc.constant('addItem'),
      itemId,
      fields: position.map(value => ({...FIELDS, position: value})),
    }),
    fc.record({
      kind: fc.constantFrom('updateItem', 'updateItem', 'deleteItem'),
      itemId,
      fields: fc.record({checked: fc.boolean(), position}, {requiredKeys: []}),
    }),
  ),
});
const stepArbitrary = fc.record({
  isReset: fc.constantFrom(false, false, false, true),
  storedOperations: fc.array(operationArbitrary, {maxLength: 3}),
  queuedOperations: fc.array(operationArbitrary, {maxLength: 3}),
});

const getVisibleFields = item => listItemSchema.parse(item);

function saveOperations(builder, base, operations) {
  const {changedItemsById} = mergeOperations(base, operations, 'member');
  changedItemsById.forEach((item, id) =>
    item.deleted ? base.itemsById.delete(id) : base.itemsById.set(id, item),
  );
  builder.invalidateItems([...changedItemsById.values()]);
}

function listExpectedItems(base, operations) {
  const {changedItemsById} = mergeOperations(base, operations, 'user');
  return [...new Map([...base.itemsById, ...changedItemsById]).values()]
    .filter(({deleted}) => !deleted)
    .sort(compareItemOrder)
    .map(getVisibleFields);
}

test('each view equals a full rebuild, and its unchanged parts keep their identity', () => {
  fc.assert(
    fc.property(fc.array(stepArbitrary, {minLength: 8}), steps => {
      const builder = new ListViewBuilder('user');
      const base = {header: HEADER, itemsById: new Map()};
      let previousItemsByJson = new Map();
      for (const {isReset, storedOperations, queuedOperations} of steps) {
        if (isReset) {
          base.itemsById = new Map();
        }
        saveOperations(builder, base, storedOperations);
        const view = builder.buildView(base, queuedOperations);

        expect(view.items.map(getVisibleFields)).toEqual(
          listExpectedItems(base, queuedOperations),
        );
        const itemsByJson = new Map(
          view.items.map(item => [
            JSON.stringify(getVisibleFields(item)),
            item,
          ]),
        );
        for (const [json, item] of itemsByJson) {
          expect(item).toBe(previousItemsByJson.get(json) ?? item);
        }
        previousItemsByJson = itemsByJson;
      }
      expect(builder.buildView(base, [])).toBe(
        builder.buildView(structuredClone(base), []),
      );
    }),
    {seed: 8, numRuns: 200},
  );
});
