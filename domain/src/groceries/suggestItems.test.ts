import {suggestItems} from './suggestItems';

test('past items precede taxonomy names and are not repeated', () => {
  expect(suggestItems('MI', ['Oat milk', 'Mint', 'salami'], 3)).toEqual([
    'Mint',
    'Oat milk',
    'milk',
  ]);
  expect(suggestItems('banan', ['Banana'], 5)).not.toContain('bananas');
});

test('the prefix needs no accents', () => {
  expect(suggestItems('jalapen', [], 1)).toEqual(['jalapeños']);
});

test('an empty prefix returns past items only', () => {
  expect(suggestItems(' ', ['kale', 'rice'], 5)).toEqual(['kale', 'rice']);
});
