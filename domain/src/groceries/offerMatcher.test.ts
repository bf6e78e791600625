import fc from 'fast-check';
import brandedCases from './fixtures/offer-matching-branded.json';
import plainCases from './fixtures/offer-matching-plain.json';
import cases from './fixtures/offer-matching.json';
import {createOfferMatcher} from './offerMatcher';
import {
  noisyTextArbitrary,
  PROPERTY_OPTIONS,
  typeNameArbitrary,
} from './testing/arbitraries';
import {scoreMatching} from './testing/scoreMatching';

const createOffer = (title, fields = {}) => ({
  id: title,
  title,
  brand: null,
  category: null,
  ...fields,
});

test.each([
  ['coupon', cases],
  ['branded', brandedCases],
  ['plain', plainCases],
])('F1 is at least 0.95 on %s titles', (_name, matchingCases) => {
  expect(scoreMatching(matchingCases).f1).toBeGreaterThanOrEqual(0.95);
});

test('a lookup completes a partial index', () => {
  const titles = ['Whole Milk', 'Skim Milk', 'Organic Milk'];
  const matcher = createOfferMatcher(titles.map(title => createOffer(title)));
  expect(matcher.indexNextOffers(2)).toBe(true);
  expect(matcher.findSimilarOfferIds('milk')).toEqual(titles);
  expect(matcher.indexNextOffers(2)).toBe(false);
});

test('matches by barcode precede matches by text', () => {
  const matcher = createOfferMatcher([
    createOffer('Whole Milk'),
    createOffer('Any item', {productBarcodes: ['00036000291452']}),
  ]);
  expect(matcher.findOfferIds('milk', '036000291452')).toEqual([
    'Any item',
    'Whole Milk',
  ]);
  expect(matcher.findOfferIds('milk', 'invalid')).toEqual(['Whole Milk']);
});

test.each([
  ['meadowbrook', ['Greek Yogurt, 32 oz']],
  ['medowbrook', ['Greek Yogurt, 32 oz']],
  ['Meadowbrook yogurt', ['Greek Yogurt, 32 oz']],
  ['yogurt', ['Greek Yogurt, 32 oz', 'Peach Yogurt']],
  ['ukuleles', ['Soprano Ukulele']],
  ['', []],
])(
  'findOfferIds(%j) handles words outside the taxonomy',
  (text, expectedIds) => {
    const matcher = createOfferMatcher([
      createOffer('Greek Yogurt, 32 oz', {brand: 'Meadowbrook'}),
      createOffer('Peach Yogurt', {brand: 'Oakvale'}),
      createOffer('Soprano Ukulele'),
    ]);
    expect(matcher.findOfferIds(text)).toEqual(expectedIds);
  },
);

test('mutating a result does not change the cache', () => {
  const matcher = createOfferMatcher([createOffer('Milk')]);
  matcher.findOfferIds('milk').pop();
  expect(matcher.findOfferIds('milk')).toEqual(['Milk']);
});

test('a type name finds its offer in every title style', () => {
  fc.assert(
    fc.property(typeNameArbitrary, name => {
      const titles = [
        name,
        `$0.50 back on Oakvale® ${name.toUpperCase()}, 16 oz or larger`,
        `Save $1 on TWO Oakvale ${name} (excludes rice)`,
      ];
      const matcher = createOfferMatcher(
        titles.map(title => createOffer(title, {brand: 'Oakvale'})),
      );
      expect(matcher.findOfferIds(name)).toEqual(titles);
    }),
    PROPERTY_OPTIONS,
  );
});

test('results for arbitrary text do not depend on the order of offers', () => {
  fc.assert(
    fc.property(
      fc.array(noisyTextArbitrary),
      noisyTextArbitrary,
      (titles, text) => {
        const offers = [...titles, text].map(title => createOffer(title));
        expect(createOfferMatcher(offers).findOfferIds(text).sort()).toEqual(
          createOfferMatcher(offers.toReversed()).findOfferIds(text).sort(),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});
