import fc from 'fast-check';
import {compareItemOrder, planItemMove} from './itemOrder';
import {MAX_ITEM_POSITION} from './list';

const createItems = positions =>
  positions
    .map((position, index) => ({id: `item ${index}`, position}))
    .sort(compareItemOrder);

/** Applies one move to `items`, checks the resulting order and returns the number of edits. */
function applyMove(items, fromIndex, toIndex) {
  const expectedIds = items.map(({id}) => id);
  const [itemId] = expectedIds.splice(fromIndex, 1);
  expectedIds.splice(toIndex, 0, itemId);
  const edits = planItemMove(items, itemId, expectedIds[toIndex - 1] ?? null);
  for (const edit of edits) {
    expect(Math.abs(edit.fields.position)).toBeLessThanOrEqual(
      MAX_ITEM_POSITION,
    );
    items.find(({id}) => id === edit.itemId).position = edit.fields.position;
  }
  expect(items.sort(compareItemOrder).map(({id}) => id)).toEqual(expectedIds);
  return edits.length;
}

test.each([0, MAX_ITEM_POSITION - 300])(
  '200 moves into one gap after position %d keep their order',
  firstPosition => {
    const items = createItems(
      Array.from({length: 202}, (_value, index) => firstPosition + index),
    );
    let editCount = 0;
    for (let moveCount = 0; moveCount < 200; moveCount++) {
      editCount += applyMove(items, items.length - 1, 1);
    }
    expect(editCount).toBeLessThan(300);
  },
);

test('moves keep their order among tied and extreme positions', () => {
  fc.assert(
    fc.property(
      fc.array(
        fc.constantFrom(
          -MAX_ITEM_POSITION,
          0,
          1,
          1 + 1e-12,
          2,
          MAX_ITEM_POSITION,
        ),
        {minLength: 1},
      ),
      fc.array(fc.tuple(fc.nat(), fc.nat())),
      (positions, moves) => {
        const items = createItems(positions);
        for (const [fromIndex, toIndex] of moves) {
          applyMove(items, fromIndex % items.length, toIndex % items.length);
        }
      },
    ),
    {seed: 3, numRuns: 300},
  );
});
