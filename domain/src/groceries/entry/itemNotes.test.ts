import {combineNotes, hasMeasure} from './itemNotes';

test.each([
  [null, null, null],
  ['diced', null, 'diced'],
  [null, 'two gallons', 'two gallons'],
  ['1 cup', '1 1/2 cups, sifted', '2 1/2 cups, sifted'],
  ['⅓ cup', '2/3 cup', '1 cup'],
  ['4 tablespoons, melted', '1 cup, Melted', '1 1/4 cups, melted'],
  ['8 oz', '1 lb', '1 1/2 lb'],
  ['250g', '1 kg', '1.25 kg'],
  ['two gallons', 'half a gallon', '2 1/2 gallons'],
  ['2 cloves, minced', '1 clove, sliced', '3 cloves, minced, sliced'],
  ['1/2', '1/2, diced', '1, diced'],
  ['2 slices', '1 slice', '3 slices'],
  ['14-ounce can', '14-ounce cans', '14-ounce can'],
  ['2-3 cups', '1 cup', '2-3 cups + 1 cup'],
  ['a dozen', 'half a dozen', '1 1/2 dozen'],
  ['two hundred grams', '50 g', 'two hundred grams + 50 g'],
  ['a few', 'a few', 'a few + a few'],
  ['a quarter cup', '1,5 l', 'a quarter cup + 1,5 l'],
  ['1 cup', '1 tsp', '1 cup + 1 tsp'],
  ['2 cups + 100 g', '50 g', '2 cups + 150 g'],
])('%j and %j combine to %j', (left, right, expected) => {
  expect(combineNotes(left, right)).toBe(expected);
});

test.each([
  ['2 cups', true],
  ['ripe, two pounds', true],
  ['diced', false],
  ['(14.5 ounce) can', false],
  ['14 oz can', false],
  ['6-ounce', false],
  ['aisle 4', false],
  [null, false],
])('hasMeasure(%j) is %j', (note, expected) => {
  expect(hasMeasure(note)).toBe(expected);
});
