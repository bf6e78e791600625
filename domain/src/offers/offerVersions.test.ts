import {isSameProduct} from './offerVersions';

function parseProduct(text) {
  const [title, brand, category, ...productBarcodes] = text.split('|');
  return {title, brand: brand || null, category, productBarcodes};
}

test.each([
  ['Tally Cereal|Tally|pantry|1', 'Breakfast Oats|Other|snacks|1|2', true],
  ['Tally Cereal|Tally|pantry|1', 'TALLY CEREAL|Taly|snacks|2', true],
  ['Tally Cereal|Tally|pantry|1', 'Tally Oat Cereal|Tally|pantry|2', true],
  ['Taly Cereal|Taly|pantry', 'Tally Cereal|Tally|pantry', true],
  ['Tally Cerael|Tally|pantry', 'Tally Cereal|Tally|pantry|1', true],
  ['Tally Cereal|Tally|pantry|1', 'Tally Syrup|Tally|pantry|2', false],
  ['Tally Oat Cereal|Tally|pantry', 'Wag Oat Dog Food|Wag|pet', false],
  ['Any Brand Milk, 2 pack||dairy', 'Any Brand Eggs, 2 pack||dairy', false],
])('%s and %s are one product: %s', (left, right, expected) => {
  expect(isSameProduct(parseProduct(left), parseProduct(right))).toBe(expected);
  expect(isSameProduct(parseProduct(right), parseProduct(left))).toBe(expected);
});
