import fc from 'fast-check';
import {DEFAULT_ITEM_FIELDS, ITEM_FIELDS} from './list';
import {mergeItemOperation} from './mergeItem';
import {clampOperationTime, mergeListOperation} from './mergeList';
import {listEditSchema} from './operation';

const FIELDS = {
  text: 'Milk',
  barcode: null,
  quantity: 1,
  checked: false,
  position: 1,
};

const createOperation = (timeMs, deviceId, edit) => ({
  id: `${timeMs} ${deviceId}`,
  listId: 'list',
  deviceId,
  updatedAt: new Date(timeMs).toISOString(),
  edit: {itemId: 'item', ...edit},
});
const createUpdate = (timeMs, deviceId, fields) =>
  createOperation(timeMs, deviceId, {kind: 'updateItem', fields});
const getVersion = (timeMs, deviceId) =>
  `${new Date(timeMs).toISOString()} ${deviceId}`;
const addition = createOperation(0, 'a', {kind: 'addItem', fields: FIELDS});
const creation = createOperation(0, 'a', {
  kind: 'createList',
  fields: {name: 'Groceries', type: 'grocery'},
});

const mergeAll = (mergeOperation, operations) =>
  operations.reduce(
    (record, operation) =>
      mergeOperation(record, operation, `user ${operation.deviceId}`),
    undefined,
  );

test('any order and repetition of edits gives the same item', () => {
  const updatesArbitrary = fc.uniqueArray(
    fc
      .tuple(
        fc.integer({min: 1, max: 5}),
        fc.constantFrom('a', 'b', 'c'),
        fc.record(
          {
            kind: fc.constantFrom(
              'updateItem',
              'updateItem',
              'addItem',
              'deleteItem',
              'deleteItemIfChecked',
            ),
            fields: fc.record(
              {
                text: fc.string(),
                quantity: fc.nat(),
                checked: fc.boolean(),
                position: fc.nat(),
                note: fc.option(fc.string()),
                barcode: fc.string(),
                scanCount: fc.nat(),
              },
              {requiredKeys: []},
            ),
            seenVersions: fc.subarray([
              getVersion(0, 'a'),
              getVersion(2, 'b'),
              getVersion(3, 'c'),
            ]),
          },
          {requiredKeys: ['kind', 'fields']},
        ),
      )
      .map(values => createOperation(...values)),
    {selector: ({id}) => id},
  );
  fc.assert(
    fc.property(updatesArbitrary, fc.gen(), (updates, generate) => {
      const repeatedOperations = [addition, ...updates, ...updates];
      const shuffledOperations = generate(
        fc.shuffledSubarray,
        repeatedOperations,
        {minLength: repeatedOperations.length},
      );
      expect(
        mergeAll(mergeItemOperation, [addition, ...shuffledOperations]),
      ).toEqual(mergeAll(mergeItemOperation, [addition, ...updates]));
    }),
    {seed: 3, numRuns: 300},
  );
});

test('each field keeps its latest edit, the device id breaks a tie, and a move names no editor', () => {
  expect(
    mergeAll(mergeItemOperation, [
      addition,
      createUpdate(9, 'b', {text: 'Oat milk'}),
      createUpdate(9, 'a', {text: 'Soy milk'}),
      createUpdate(5, 'c', {text: 'Whole milk', checked: true}),
      createUpdate(12, 'c', {position: 4}),
    ]),
  ).toMatchObject({
    text: 'Oat milk',
    checked: true,
    position: 4,
    updatedBy: 'user b',
  });
});

test.each(ITEM_FIELDS)(
  'an edit of %s changes that field and no other',
  field => {
    const item = mergeAll(mergeItemOperation, [addition]);
    const update = createUpdate(1, 'a', {[field]: 'edited'});
    expect(mergeAll(mergeItemOperation, [addition, update])).toEqual({
      ...item,
      [field]: 'edited',
      updatedAt: field === 'position' ? item.updatedAt : update.updatedAt,
      versions: expect.objectContaining({[field]: getVersion(1, 'a')}),
    });
  },
);

test.each([
  // The removal is at time 5, and its author has seen only the addition and the check.
  ['deleteItem', 3, {checked: false}, true],
  ['deleteItem', 7, {checked: false}, false],
  ['deleteItem', 7, {note: 'whole'}, false],
  ['deleteItem', 7, {checked: true, barcode: '1', position: 2}, true],
  ['deleteItemIfChecked', 3, {checked: false}, false],
  ['deleteItemIfChecked', 1, {quantity: 2}, false],
  ['deleteItemIfChecked', 7, {text: 'Oat milk'}, false],
  ['deleteItemIfChecked', 7, {checked: true, position: 2}, true],
])(
  "after %s and another device's edit at time %d of %j, deleted is %s",
  (kind, timeMs, fields, expectedValue) => {
    const item = mergeAll(mergeItemOperation, [
      addition,
      createUpdate(2, 'b', {checked: true}),
      createOperation(5, 'b', {kind, seenVersions: [getVersion(0, 'a')]}),
      createUpdate(timeMs, 'c', fields),
    ]);
    expect(item.deleted).toBe(expectedValue);
  },
);

test.each([
  [{checked: false}, {barcode: '1', scanCount: 0}],
  [{text: 'Light bulbs'}, {barcode: null, scanCount: 0}],
  [{quantity: 2}, {barcode: '1', scanCount: 1}],
])('the edit %j of a scanned item leaves %j', (fields, expectedFields) => {
  expect(
    mergeAll(mergeItemOperation, [
      addition,
      createUpdate(1, 'a', {checked: true, barcode: '1', scanCount: 1}),
      createUpdate(2, 'b', fields),
    ]),
  ).toMatchObject(expectedFields);
});

test('an omitted field gets its default in an addition, and stays omitted in an update', () => {
  const itemId = '5d2c8a90-41b7-4e0c-8f3a-9b7e6d5c4a22';
  const fields = {text: 'Milk', position: 1};
  const edit = listEditSchema.parse({kind: 'addItem', itemId, fields});
  expect(
    mergeAll(mergeItemOperation, [createOperation(0, 'a', edit)]),
  ).toMatchObject({...DEFAULT_ITEM_FIELDS, ...fields});
  expect(
    listEditSchema.parse({kind: 'updateItem', itemId, fields}).fields,
  ).toEqual(fields);
});

test('the latest rename wins, and a deleted list stays deleted', () => {
  const renames = [
    createOperation(9, 'a', {kind: 'renameList', name: 'Latest'}),
    createOperation(5, 'b', {kind: 'renameList', name: 'Earlier'}),
  ];
  expect(mergeAll(mergeListOperation, [creation, ...renames]).name).toBe(
    'Latest',
  );
  expect(
    mergeAll(mergeListOperation, [
      creation,
      createOperation(1, 'a', {kind: 'deleteList'}),
      creation,
      ...renames,
    ]).deleted,
  ).toBe(true);
});

test.each([
  {timeMs: 50, listTimeMs: 80, expectedMs: 50},
  {timeMs: 9000, listTimeMs: 80, expectedMs: 100},
  {timeMs: 9000, listTimeMs: 100, expectedMs: 101},
])(
  'at time 100, an edit of $timeMs on a list of $listTimeMs counts as $expectedMs',
  ({timeMs, listTimeMs, expectedMs}) => {
    const list = {updatedAt: new Date(listTimeMs).toISOString()};
    expect(
      Date.parse(
        clampOperationTime(list, createUpdate(timeMs, 'a', {}), new Date(100))
          .updatedAt,
      ),
    ).toBe(expectedMs);
  },
);

test.each(['2026-01-01T00:00:00Z', '2026-01-01T00:00:00.000400Z'])(
  'the time %s gets three decimals, so that versions compare as strings',
  updatedAt => {
    expect(
      clampOperationTime(undefined, {updatedAt}, new Date('2027-01-01')),
    ).toEqual({updatedAt: '2026-01-01T00:00:00.000Z'});
  },
);
