import {checkAllergens, productFactsSchema} from '@cartpenny/domain';
import fc from 'fast-check';
import {parseExportLine} from './exportReader';
import {mapRecord, mapReply, PRODUCT_FIELDS} from './productMapping';

test('prefers English text, and removes markup', () => {
  expect(
    mapRecord({
      product_name: 'Biscuits',
      product_name_en: ' Milk &amp; Honey  Cookies',
      brands: ', Fernhill',
      ingredients_text: 'Farine de _blé_',
      ingredients_text_en: '',
      allergens_tags: ['en:soybeans', 'en:none', 'en:Corn'],
      image_url: 'file:///front.jpg',
      nutriscore_grade: 'not-applicable',
    }),
  ).toEqual({
    name: 'Milk & Honey Cookies',
    brand: 'Fernhill',
    packageSize: null,
    imageUrl: null,
    ingredients: 'Farine de blé',
    allergens: ['soy', 'corn'],
    traces: [],
    nutriScore: null,
  });
});

test('ingredients on separate lines stay separate', () => {
  const facts = mapRecord({
    ingredients_text: 'Coconut \r\n\r\nMilk\u2028Sugar',
  });
  expect(facts.ingredients).toBe('Coconut\nMilk\nSugar');
  expect(checkAllergens(facts, ['milk'])[0].status).toBe('contains');
});

test('a list that is cut at the length limit gives no_data', () => {
  const facts = mapRecord({ingredients_text: `${'salt,'.repeat(4000)}peanuts`});
  expect(checkAllergens(facts, ['peanuts'])[0].status).toBe('no_data');
});

test.each([
  {
    nutriments: {
      sugars_100g: '5.5',
      salt_100g: 450,
      fiber_100g: '',
      proteins_100g: null,
    },
  },
  {
    nutrition: {
      aggregated_set: {
        per: '100g',
        nutrients: {sugars: {value: 5.5}, salt: {}},
      },
    },
  },
])('maps the plausible nutrients of %j', fields => {
  expect(
    mapRecord({
      product_name: 'Oats',
      nutrient_levels: {sugars: 'moderate'},
      ...fields,
    }).nutrients,
  ).toEqual({sugars: {amount: 5.5, level: 'moderate'}});
});

test.each(['Ferrero, Nutella', 'NUTELLA,Ferrero'])(
  'brands %j give the maker',
  brands => {
    expect(mapRecord({product_name: 'Nutella', brands}).brand).toBe('Ferrero');
  },
);

test.each([
  [200, {status: 1, product: {product_name: 'Oats'}}, 'found'],
  [200, {status: 'success', product: {allergens_tags: ['en:milk']}}, 'found'],
  [200, {status: 'success', product: {code: '1'}}, 'not_found'],
  [200, {status: 0}, 'not_found'],
  [404, {status: 'failure'}, 'not_found'],
  [404, '<h1>Not Found</h1>', 'failed'],
  [200, '<h1>Maintenance</h1>', 'failed'],
  [500, {status: 'failure'}, 'failed'],
  [503, {status: 'failure'}, 'overloaded'],
  [429, '<h1>Too Many Requests</h1>', 'throttled'],
])('HTTP %d with %j is %s', (httpStatus, body, expectedStatus) => {
  expect(mapReply(httpStatus, body).status).toBe(expectedStatus);
});

test.each([{front_fr: {rev: '879'}}, {selected: {front: {fr: {rev: 879}}}}])(
  'derives an image URL from export images %j',
  images => {
    const line = JSON.stringify({
      code: '3017620422003',
      lang: 'fr',
      product_name: 'Nutella',
      images,
    });
    expect(parseExportLine(line).facts.imageUrl).toBe(
      'https://images.openfoodfacts.org/images/products/301/762/042/2003/front_fr.879.400.jpg',
    );
  },
);

test('any record maps to facts that PostgreSQL can store', () => {
  const text = fc.string({
    unit: fc.constantFrom('a', ',', ' ', '\0', '\ud83d', '😀', '&quot;'),
  });
  const value = fc.oneof(text, fc.array(text), fc.jsonValue());
  fc.assert(
    fc.property(
      fc.dictionary(fc.constantFrom(...PRODUCT_FIELDS), value),
      record => {
        const facts = productFactsSchema.nullable().parse(mapRecord(record));
        const allText = Object.values(facts ?? {}).join();
        expect(allText.isWellFormed() && !allText.includes('\0')).toBe(true);
      },
    ),
    {seed: 1, numRuns: 300},
  );
});
