import {getDayEndInstant, getDayStartInstant} from '../catalog/offerDates';
import {isSameProduct, mergeOfferVersions} from './offerVersions';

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

test.each([
  ['10-12 13-15', '10-15', undefined],
  ['10-20 12-14', '10-20', undefined],
  ['10-12 20-22 13-19', '10-22', undefined],
  ['10-12 20-15', '10-12', undefined],
  ['10-12 14-15', '10-15', '10-12 14-15'],
  ['20-22 10-12 21-25', '10-25', '10-12 20-25'],
])('versions on days %s span %s with periods %s', (days, span, periods) => {
  const parsePeriod = text => ({
    startsAt: getDayStartInstant(`2027-03-${text.slice(0, 2)}`),
    endsAt: getDayEndInstant(`2027-03-${text.slice(3)}`),
  });
  const [activatedVersion, ...laterVersions] = days.split(' ').map(text => ({
    ...parseProduct('Tally Cereal|Tally|pantry'),
    ...parsePeriod(text),
  }));
  const terms = mergeOfferVersions(activatedVersion, laterVersions);
  expect(terms).toMatchObject(parsePeriod(span));
  expect(terms.periods).toEqual(periods?.split(' ').map(parsePeriod));
});
