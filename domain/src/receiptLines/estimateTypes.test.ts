import {resolveBrand} from './brands';
import {estimateTypes, sumProbabilities} from './estimateTypes';
import {getType} from './vocabulary';

function getProbability(text, brandName, typeName) {
  return sumProbabilities(estimateTypes(text, resolveBrand(brandName)), [
    getType(typeName),
  ]).same;
}

test.each([
  ['a compound is not its last word', 'cashew milk', '', 'cashew milk', 'milk'],
  ['a compound can describe', 'olive oil crkrs', '', 'crackers', 'olive oil'],
  ['usual words decide', 'genoa sal', '', 'salami', 'salad'],
  ['words imply a type', 'clumping unscented', '', 'cat litter', 'deodorant'],
  ['a brand implies a type', 'mango', 'Spindrift', 'sparkling water', 'fruit'],
  [
    'words select a type of a brand',
    'mint chip',
    'Tillamook',
    'ice cream',
    'cheese',
  ],
])('%s', (_, text, brandName, expectedName, otherName) => {
  expect(getProbability(text, brandName, expectedName)).toBeGreaterThan(0.5);
  expect(getProbability(text, brandName, otherName)).toBeLessThan(0.2);
});

test('a long text of unknown words has a finite cost and no type', () => {
  const {cost, probabilities} = estimateTypes(
    Array(10).fill('qzxv'.repeat(7)).join(' '),
    null,
  );
  expect(cost).toBeLessThan(Infinity);
  expect(probabilities.size).toBe(0);
});
