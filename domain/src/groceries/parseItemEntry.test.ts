import fc from 'fast-check';
import dictationCases from './fixtures/dictation.json';
import extendedCases from './fixtures/item-entry-extended.json';
import cases from './fixtures/item-entry.json';
import {parseItemEntry} from './parseItemEntry';
import {
  noisyTextArbitrary,
  PROPERTY_OPTIONS,
  stapleArbitrary,
  typeNameArbitrary,
} from './testing/arbitraries';

const getWords = text =>
  (text.toLowerCase().match(/[^ ,()-]+/g) ?? [])
    .filter(word => word !== 'of')
    .sort();
/** The fixtures keep a measure in `text`, so the words of `text` and `note` are compared together. */
const mergeNotes = items =>
  items.map(({text, quantity, note}) => ({
    words: getWords(`${text} ${note?.replace(/ each$/, '') ?? ''}`),
    quantity,
  }));
const parseTexts = input => parseItemEntry(input).map(({text}) => text);

test.each([...cases, ...extendedCases])(
  'parses $input',
  ({input, expected}) => {
    expect(mergeNotes(parseItemEntry(input))).toEqual(mergeNotes(expected));
  },
);

test.each([
  ['two gallons of milk', 'milk', 1, 'two gallons'],
  ['milk 0.5 l', 'milk', 1, '0.5 l'],
  ['2 lb ground beef', 'ground beef', 1, '2 lb'],
  ['ground beef, 2 lb', 'ground beef', 1, '2 lb'],
  ['3 cans of tuna', 'tuna', 3, 'cans'],
  ['2 x 500 ml cream', '500 ml cream', 2, null],
  ['13 gallon trash bags', '13 gallon trash bags', 1, null],
  ['bag clips', 'bag clips', 1, null],
  ['2 bottle brushes', 'bottle brushes', 2, null],
  ['sliced almonds', 'sliced almonds', 1, null],
  ['apples (not green)', 'apples', 1, 'not green'],
  [
    '1 1/2 cups finely chopped walnuts, toasted',
    'walnuts',
    1,
    '1 1/2 cups, finely chopped, toasted',
  ],
  [
    '2 (14.5 ounce) cans diced tomatoes, drained',
    'diced tomatoes',
    2,
    '(14.5 ounce) cans, drained',
  ],
  [
    '4 garlic cloves, peeled and crushed',
    'garlic',
    1,
    '4 cloves, peeled and crushed',
  ],
  ['3 large eggs, beaten', 'eggs', 3, 'large, beaten'],
  [
    '100g/3½oz plain flour, plus extra for dusting',
    'plain flour',
    1,
    '100g/3½oz, plus extra for dusting',
  ],
  [
    '4 skinless, boneless chicken thighs',
    'skinless, boneless chicken thighs',
    4,
    null,
  ],
  ['Juice and zest of 2 lemons', 'lemons', 2, 'Juice and zest'],
  [
    'Freshly ground black pepper to taste',
    'black pepper',
    1,
    'Freshly ground, to taste',
  ],
  [
    '1 pound pasta, such as ziti, penne or rigatoni',
    'pasta',
    1,
    '1 pound, such as ziti, penne or rigatoni',
  ],
])('%s is %s', (input, text, quantity, note) => {
  expect(parseItemEntry(input)).toEqual([{text, quantity, note}]);
});

test.each(Object.entries(dictationCases))(
  'splits the dictated %j',
  (input, expected) => {
    expect(parseTexts(input).join('|').toLowerCase()).toBe(expected);
  },
);

test.each([
  ['Produce:\n- apples\n- kale\nDAIRY\n- milk', ['apples', 'kale', 'milk']],
  ['eggs, large, milk', ['eggs', 'milk']],
  ['Costco: rice, olive oil', ['rice', 'olive oil']],
  ['milk\t2\neggs\t12', ['milk', 'eggs']],
  [
    'Paper Towels\nMethod\nsalad\n2 lb beef',
    ['Paper Towels', 'Method', 'salad', 'beef'],
  ],
  [
    'Paper Towels\n2 cups rice\nspread for toast\nfrosting',
    ['Paper Towels', 'rice', 'spread for toast', 'frosting'],
  ],
  [
    '2 cups flour, milk, sliced almonds, 3 eggs',
    ['flour', 'milk', 'sliced almonds', 'eggs'],
  ],
  [
    '2 apples, birdseed, Easy Off, zorbo',
    ['apples', 'birdseed', 'Easy Off', 'zorbo'],
  ],
  ['zorbo, quux, 2 cups rice', ['zorbo', 'quux', 'rice']],
  [
    'For the sauce:\n2 cloves garlic, minced\nSalt and pepper, to taste\n3 eggs, beaten',
    ['garlic', 'Salt', 'pepper', 'eggs'],
  ],
  [
    'Weeknight Chili\nJump to Recipe\nMy family loves this one.\nPrep Time: 10 mins\nServes 4\nIngredients\n1x2x3x\n▢ 1 lb ground beef\n▢ 1 onion, diced\nTopping\n▢ ½ cup sour cream\nInstructions\n1. Brown the beef and onion.\n2. Simmer.\nNutrition\nCalories: 410',
    ['ground beef', 'onion', 'sour cream'],
  ],
  [
    'Easy Sunday Pancakes\n2 cups flour\n2 eggs\nWhisk everything together and fry.\n20 minutes',
    ['flour', 'eggs'],
  ],
])('keeps only the items of the paste %j', (input, expectedTexts) => {
  expect(parseTexts(input)).toEqual(expectedTexts);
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

test('returns trimmed words of the input and quantities from 1 to 99', () => {
  fc.assert(
    fc.property(noisyTextArbitrary, input => {
      for (const {text, quantity} of parseItemEntry(input)) {
        expect(text).toMatch(/^\S(.*\S)?$/);
        expect(
          text.match(/[a-z]+/g)?.filter(word => !input.includes(word)) ?? [],
        ).toEqual([]);
        expect(String(quantity)).toMatch(/^[1-9]\d?$/);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

test('keeps every word of a product in a text or a note', () => {
  fc.assert(
    fc.property(
      fc.array(
        fc.tuple(
          fc.constantFrom('', '2 cups ', 'a bag of ', 'we need ', 'chopped '),
          typeNameArbitrary.filter(name => !/\d|five/.test(name)),
          fc.constantFrom(' ', ', ', ' and ', ' um ', ', diced, ', ' (ripe) '),
        ),
      ),
      parts => {
        const items = parseItemEntry(parts.flat().join(''));
        const words = getWords(
          items.map(({text, note}) => `${text} ${note}`).join(' '),
        );
        expect(
          parts
            .flatMap(([, name]) => getWords(name))
            .filter(word => word !== 'and' && !words.includes(word)),
        ).toEqual([]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

// Quadratic time on these inputs would take minutes.
test.each([
  'milk ',
  '1 ',
  '1',
  '( ',
  'um ',
  'and ',
  'red, ',
  '1 cup ',
  'chopped ',
  'a',
  '- ',
  '1 cup rice, diced\n',
  'so ',
  '1x ',
])('parses 60,000 characters of %j and keeps the line after them', unit => {
  const input = `${unit.repeat(60_000 / unit.length)}\neggs`;
  expect(parseTexts(input).pop()).toBe('eggs');
});
