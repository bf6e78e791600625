import {listItemSchema} from '@cartpenny/domain';
import fc from 'fast-check';
import {isDeepStrictEqual} from 'node:util';
import {buildListView} from './buildListView';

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

test('a view is sorted, hides deleted items and keeps the identity of its unchanged parts', () => {
  const base = {header: HEADER, itemsById: new Map()};
  fc.assert(
    fc.property(fc.array(operationArbitrary, {minLength: 8}), operations => {
      const previousView = buildListView(base, operations.slice(0, -2), 'user');
      const view = buildListView(base, operations, 'user', previousView);

      expect(view.items).toMatchObject(
        listItemSchema
          .array()
          .parse(buildListView(base, operations, 'user').items),
      );
      const sortKeys = view.items.map(item => `${item.position} ${item.id}`);
      expect(sortKeys).toEqual(sortKeys.toSorted());
      for (const item of view.items) {
        expect(item.deleted).toBe(false);
        expect(item).toBe(
          previousView.items.find(previousItem =>
            isDeepStrictEqual(previousItem, item),
          ) ?? item,
        );
      }
      expect(buildListView(base, operations, 'user', view)).toBe(view);
    }),
    {seed: 8, numRuns: 200},
  );
});
