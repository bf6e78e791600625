import fc from 'fast-check';
import {getItemKey} from './itemKey';
import {PROPERTY_OPTIONS, typeNameArbitrary} from './testing/arbitraries';

test('case and Unicode form do not change the key', () => {
  expect(
    new Set(['Öl', 'öl', 'öl'.normalize('NFD')].map(getItemKey)).size,
  ).toBe(1);
});

test.each([
  ['tomato', 'Tomatoes'],
  ['berry', 'berries'],
  ['cookie', 'cookies'],
  ['loaf', 'loaves'],
  ['peach', 'peaches'],
  ['jalapeño', 'jalapenos'],
  ['ice cream', 'icecream'],
  ['Half & Half', 'half-and-half'],
])('%s and %s share a key', (left, right) => {
  expect(getItemKey(left)).toBe(getItemKey(right));
});

test.each([
  ['1% milk', '2% milk'],
  ['1.5 lb beef', '15 lb beef'],
  ['1 1/2 lb beef', '11/2 lb beef'],
  ['milk chocolate', 'chocolate milk'],
  ['pepper', 'peppers'],
  ['🥑', '🥛'],
  ['молоко', 'хлеб'],
])('%s and %s have different keys', (left, right) => {
  expect(getItemKey(left)).not.toBe(getItemKey(right));
});

test('case, Unicode form and spacing never change the key of a product name', () => {
  fc.assert(
    fc.property(typeNameArbitrary, name => {
      expect(
        getItemKey(
          ` ${name.toUpperCase().normalize('NFD').replace(/ /g, '\u00a0 ')}\t`,
        ),
      ).toBe(getItemKey(name));
    }),
    PROPERTY_OPTIONS,
  );
});
