import fc from 'fast-check';
import {
  createSteppedGetter,
  filterInSteps,
  mapInSteps,
  runSteps,
  sortInSteps,
} from './steps';

test('stepped mapping, filtering and sorting equal the array methods', () => {
  fc.assert(
    fc.property(fc.array(fc.nat(20), {maxLength: 300, size: 'max'}), keys => {
      const rows = keys.map((key, index) => ({key, index}));
      const isEven = ({key}) => key % 2 === 0;
      const compareRows = (left, right) => left.key - right.key;
      expect(runSteps(sortInSteps(rows, compareRows))).toEqual(
        [...rows].sort(compareRows),
      );
      expect(runSteps(mapInSteps(rows, ({key}) => key))).toEqual(keys);
      expect(runSteps(filterInSteps(rows, isEven))).toEqual(
        rows.filter(isEven),
      );
    }),
    {seed: 1, numRuns: 30},
  );
});

test('no step of a sort grows with the number of values', () => {
  let comparisonCount = 0;
  let maxComparisonCount = 0;
  const steps = sortInSteps(
    fc.sample(fc.nat(), {seed: 1, numRuns: 5000}),
    (left, right) => {
      maxComparisonCount = Math.max(maxComparisonCount, ++comparisonCount);
      return left - right;
    },
  );
  while (!steps.next().done) {
    comparisonCount = 0;
  }
  expect(maxComparisonCount).toBeLessThan(500);
});

test('a stepped getter finishes a partial preparation, and builds its value once', () => {
  const createSteps = jest.fn(function* () {
    yield;
    yield;
    return {};
  });
  const getValue = createSteppedGetter(createSteps);
  const preparation = getValue.prepare();
  preparation.next();
  const value = getValue();
  expect(runSteps(preparation)).toBe(value);
  expect(getValue()).toBe(value);
  expect(createSteps).toHaveBeenCalledTimes(1);
});

test('a stepped getter throws its error at each call', () => {
  const getValue = createSteppedGetter(function* () {
    yield;
    throw new Error('invalid data');
  });
  expect(getValue).toThrow('invalid data');
  expect(getValue).toThrow('invalid data');
});
