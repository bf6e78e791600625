import fc from 'fast-check';
import extendedCases from './fixtures/item-entry-extended.json';
import cases from './fixtures/item-entry.json';
import {parseItemEntry} from './parseItemEntry';
import {
  noisyTextArbitrary,
  PROPERTY_OPTIONS,
  stapleArbitrary,
} from './testing/arbitraries';

const foldCase = items =>
  items.map(({text, quantity, note}) => ({
    text: (note ? `${note} ${text}` : text).toLowerCase().replace(' of ', ' '),
    quantity,
  }));

test.each([...cases, ...extendedCases])(
  'parses $input',
  ({input, expected}) => {
    expect(foldCase(parseItemEntry(input))).toEqual(foldCase(expected));
  },
);

test('moves a measure to the note', () => {
  expect(parseItemEntry('two gallons of milk')).toEqual([
    {text: 'milk', quantity: 1, note: 'two gallons'},
  ]);
});

test.each(['100 napkins', 'napkins x250', '0 milk', 'two hundred napkins'])(
  'the out-of-range count of %s stays in the text',
  text => {
    expect(parseItemEntry(text)).toEqual([{text, quantity: 1, note: null}]);
  },
);

test('parses any formatted list back to its items', () => {
  const formats = [
    ({text, quantity}) => `${quantity} ${text}`,
    ({text, quantity}) => `${quantity}x ${text}`,
    ({text, quantity}) => `- ${text} x${quantity}`,
    ({text, quantity}) => `[ ] ${text} (${quantity}).`,
  ];
  fc.assert(
    fc.property(
      fc.array(
        fc.record({
          text: stapleArbitrary,
          quantity: fc.integer({min: 1, max: 99}),
        }),
      ),
      fc.constantFrom(...formats),
      fc.constantFrom('\n', '\r\n', ', ', ';', ', and '),
      (items, formatItem, separator) => {
        expect(
          parseItemEntry(items.map(formatItem).join(separator)),
        ).toMatchObject(items);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('returns trimmed excerpts of the input and quantities from 1 to 99', () => {
  fc.assert(
    fc.property(noisyTextArbitrary, input => {
      for (const {text, quantity} of parseItemEntry(input)) {
        expect(text).toMatch(/^\S(.*\S)?$/);
        expect(input.replace(/[\s\u200b]+/g, ' ')).toContain(text);
        expect(String(quantity)).toMatch(/^[1-9]\d?$/);
      }
    }),
    PROPERTY_OPTIONS,
  );
});
