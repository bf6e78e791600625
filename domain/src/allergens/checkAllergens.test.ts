import fc from 'fast-check';
import {ALLERGENS} from './allergen';
import {checkAllergens} from './checkAllergens';
import {getStatus} from './testing/getStatus';

const ALLERGEN_IDS = ALLERGENS.map(({id}) => id);
const checkProduct = (facts, allergenIds = ALLERGEN_IDS) =>
  checkAllergens(
    {ingredients: null, allergens: [], traces: [], ...facts},
    allergenIds,
  );

/** Lists the flagged ids, with `?` after those whose status is may_contain. */
const summarizeWarnings = facts =>
  checkProduct(facts)
    .flatMap(
      ({allergenId, status}) =>
        ({contains: allergenId, may_contain: `${allergenId}?`})[status] ?? [],
    )
    .join(' ');

const CASES = {
  'derived ingredients': [
    ['WHEY, dried albumen, tahini', 'milk eggs sesame'],
    ['non-dairy creamer (sodium caseinate)', 'milk'],
    ['durum semolina', 'wheat gluten'],
    ['enriched flour', 'wheat gluten'],
    ['malted barley flour, oat bran', 'gluten'],
    ['anchovies, prawns, oyster extract', 'fish crustaceans molluscs'],
    ['celeriac, Dijon, lupini beans, E-223', 'mustard celery lupin sulphites'],
    ['sulphur\ndioxide, groundnut oil', 'peanuts sulphites'],
    ['skimmilk2%, _soy_lecithin, wheatflour', 'milk wheat soy gluten'],
    ['soy sauce', 'wheat? soy gluten?'],
  ],
  'false friends': [
    [
      'cocoa butter, coconut milk, cream of tartar, butter beans, calcium lactate',
      '',
    ],
    [
      'eggplant, buckwheat flour, water chestnuts, oyster mushrooms, maltodextrin',
      '',
    ],
    [
      'glutinous rice flour, doughnuts, tamarind, ferrous sulfate, crab apples',
      '',
    ],
    ['peanut butter', 'peanuts'],
    ['almond milk, soymilk', 'nuts soy'],
    ['crayfish, cuttlefish', 'crustaceans molluscs'],
    ['cocoa, butter', 'milk'],
    ['coconut\nmilk', 'milk'],
    ['rice - milk', 'milk'],
    ['almond milk chocolate', 'milk nuts'],
  ],
  dishes: [
    ['apples, shortcrust, sugar', 'wheat? gluten?'],
    ['sesame noodles, banana cake', 'wheat? sesame gluten?'],
    ['Pastry. Filling: apples, sugar.', 'wheat? gluten?'],
    ['cake and icing (sugar, water)', 'wheat? gluten?'],
    ['pastry (France, Belgium)', 'wheat? gluten?'],
    ['enriched penne (niacin, iron, folic acid)', 'wheat? gluten?'],
    ['beans, elbows, salt', 'wheat? gluten?'],
    ['cocoa, sugar cone pieces', 'wheat? gluten?'],
    ['pastry (40.5%) (rice flour, water), rice noodles, sucre roux', ''],
  ],
  'elided nouns': [
    ['nuts (pea, cashew)', 'peanuts? nuts'],
    ['tree nuts 12% [almond, roasted pea]', 'peanuts? nuts'],
    ['nut butters (cashew, ground)', 'peanuts? nuts'],
    ['fish (shell, cod)', 'fish crustaceans? molluscs?'],
    ['chocolate (dark, white)', 'milk?'],
    ['protein (pea, rice), nuts (cashew), pea', 'nuts'],
    ['nuts (almonds, pea protein)', 'nuts'],
  ],
  'precautionary statements': [
    [
      'Milk. May contain 0.1% peanuts, tree nuts (pecans) and milk.',
      'milk peanuts? nuts?',
    ],
    ['Made in a facility that also processes sesame. Eggs.', 'eggs sesame?'],
    ['oil (may contain soybean), eggs', 'eggs soy?'],
    ['MAY CONTAIN SOY CONTAINS MILK', 'milk soy?'],
    ['Contains traces of celery', 'celery?'],
    ['trace minerals, milk, contains 2% or less of: soy', 'milk soy'],
  ],
  negations: [
    [
      'Gluten-free oats, rice. Dairy free. Made in a tree nut-free facility.',
      '',
    ],
    ['Contains no sugar, wheat, soy, milk, or preservatives.', ''],
    ["This product doesn't contain peanuts or tree nuts", ''],
    ['Free from: gluten, dairy & soy. No milk, eggs or nuts.', ''],
    ['Contains no nuts but may contain peanuts', 'peanuts?'],
    ['Contains no nuts or soy, milk, eggs', 'milk eggs'],
    ['Contains no preservatives, milk, sugar and eggs', 'milk eggs'],
    ['Free from colours, made with milk or eggs', 'milk eggs'],
    ['No salt added tomatoes, milk, canola or corn oil', 'milk'],
    ['rice, starch free from gluten, milk, eggs', 'milk eggs'],
    ['Starch free from gluten, milk, eggs', 'milk eggs'],
    ['Avena libre de gluten, leche, aceite de girasol o canola', 'milk gluten'],
    ['lactose-free milk', 'milk'],
    ['non fat milk, eggs free range', 'milk eggs'],
    ['fat free milk, gluten free', 'milk'],
    ['milk free of rBST', 'milk'],
    ['gluten-free wheat starch', 'wheat gluten'],
    ['Peanut free: no', 'peanuts?'],
    ['Peanut free except the blue ones', 'peanuts?'],
    ['Peanut free, no preservatives', ''],
    ['99% dairy free. Almost egg-free.', 'milk? eggs?'],
    ['Not gluten-free', 'wheat? gluten?'],
    [
      'We cannot guarantee that it is free from peanuts or sesame',
      'peanuts? sesame?',
    ],
  ],
  French: [
    [
      "Farine de BLÉ, BEURRE, jaunes d'ŒUFS. Peut contenir : SOJA, fruits à coque.",
      'milk eggs nuts? wheat soy? gluten',
    ],
    [
      'beurre de cacao, lait de noix de coco, noix de muscade, farine de blé noir',
      '',
    ],
    ['noix de Saint-Jacques, beurre d’arachide', 'peanuts molluscs'],
    ['sans gluten, lait, oeufs', 'milk eggs'],
    ['Nos œufs sont frais', 'eggs'],
    ["Ne contient pas d'arachides ni de noix", ''],
  ],
  Spanish: [
    [
      'Harina de trigo, maní. PUEDE CONTENER TRAZAS DE HUEVO Y LECHE.',
      'milk? eggs? peanuts wheat gluten',
    ],
    [
      'manteca de cacao, nuez moscada, harina de maíz, pasta de tomate. Sin gluten.',
      '',
    ],
    [
      'leche sin lactosa. Elaborado en equipo que procesa ajonjolí',
      'milk sesame?',
    ],
    ['No contiene huevo ni soya', ''],
  ],
};

describe.each(Object.entries(CASES))('%s', (_title, cases) => {
  test.each(cases)('%j warns of %j', (ingredients, expectedWarnings) => {
    expect(summarizeWarnings({ingredients})).toBe(expectedWarnings);
  });
});

test('flags cashews, but not tigernuts, nutmeg or butternut squash, and keeps a tag', () => {
  const ingredients = 'tigernuts, tiger nuts, nutmeg, butternut squash';
  expect(getStatus({ingredients}, 'nuts')).toBe('none_listed');
  expect(getStatus({ingredients: `${ingredients}, cashews`}, 'nuts')).toBe(
    'contains',
  );
  expect(getStatus({ingredients, allergens: ['nuts']}, 'nuts')).toBe(
    'contains',
  );
});

test.each([
  ['peanuts', 'Sugar, nuts, salt', 'Sugar, nuts (pecans), cashew nuts, salt'],
  ['soy', 'Cocoa, lecithin', 'Cocoa, sunflower lecithin'],
  ['wheat', 'Cereals, sugar', 'Cereals (rice), sugar'],
  ['sulphites', 'Figs, preservative (220)', 'Figs, preservative (202)'],
  ['milk', 'Coconut Milk Sugar', 'Coconut Milk, Sugar'],
  ['milk', 'Lactose free', 'Dairy free'],
  ['nuts', 'No almonds', 'No tree nuts'],
  ['milk', 'Apples, caramel, salt', 'Apples, caramel color, salt'],
  ['milk', 'Popcorn, caramel bits', 'Popcorn, caramel (sugar, water)'],
  ['milk', 'Rice, color (beet), caramel', 'Rice, colors (beet, caramel)'],
  ['milk', 'Rice, caramel (12%)', 'Rice, caramel (E150d)'],
  ['milk', 'Riz, colorant : rocou, caramel', 'Riz, colorant : caramel'],
  ['milk', 'Rice\nColor: beet\nCaramel', 'Rice\nColor: caramel'],
  ['milk', 'Figs, vinegar, caramel', 'Grape must, wine vinegar, caramel.'],
  ['milk', 'Glaze (vinegar, must), caramel', 'Glaze (vinegar, must, caramel)'],
  ['milk', 'Arroz, caramelo', 'Arroz, color caramelo clase IV'],
  ['milk', 'Rice, brownie pieces', 'Rice cakes, salt'],
  ['milk', 'Riz, pépites de chocolat', 'Riz, pépites de chocolat (cacao)'],
  ['eggs', 'Sugar, cookie pieces', 'Sugar, cookies (rice, sugar)'],
  ['milk', 'Nopales, panela, sal', 'Cacao, panela (azúcar de caña)'],
  ['milk', 'Panela fresca de vaca, sal', 'Carne de vaca, azúcar panela'],
  ['milk', 'Beets, goat crumbles', 'Goat meat, salt, sheep casing'],
  ['peanuts', 'Pea, cashew and pine nuts', 'Peas, cashew and pine nuts'],
  ['peanuts', 'Figs, nuts (canola oil, salt)', 'Figs, nuts (pecans, salt)'],
  ['peanuts', 'Figs, nuts (including pecans)', 'Figs, nuts (pecans)'],
  ['peanuts', 'Dattes, fruits secs', 'Dattes, fruits secs (figues)'],
  ['peanuts', 'Pasas, nueces mixtas', 'Pasas, nueces'],
  ['milk', 'Corn, nacho seasoning', 'Corn, nacho seasoning (salt, chili)'],
  ['milk', 'Figs, chocolate covered raisins', 'Figs, sugar coated raisins'],
  ['fish', 'Capers, fillets in oil', 'Capers, chicken fillets in oil'],
  ['crustaceans', 'Rice, claw meat', 'Rice, chicken meat'],
  ['sulphites', 'Figs, preservative.', 'Figs, sorbic acid (preservative).'],
  ['sulphites', 'Figues, conservateur', 'Figues, conservateur, E202'],
  ['sulphites', 'Grapes, antioxidant', 'Grapes, antioxidant (E300)'],
  ['milk', 'Pears, blue, vinegar', 'Pears, blue 1, vinegar'],
  ['milk', 'Rice, creamy garlic sauce', 'Rice, creamy peanut butter'],
  ['milk', 'Figs, chocolate pieces', 'Figs, chocolate pieces (cocoa)'],
  ['milk', 'Cocoa, protein isolate', 'Cocoa, pea protein isolate'],
  ['soy', 'Cocoa, protein blend', 'Cocoa, protein blend (pea, rice)'],
  ['soy', 'Cocoa, emulsifier, salt', 'Cocoa, emulsifier: E476, salt'],
])(
  'for %s, %j is ambiguous and %j is not',
  (allergenId, ambiguousText, clearText) => {
    expect(getStatus({ingredients: ambiguousText}, allergenId)).toBe('no_data');
    expect(getStatus({ingredients: clearText}, allergenId)).toBe('none_listed');
  },
);

test.each([null, '', ' - ', 'молоко, сахар, E322'])(
  'ingredients %j without tags give no_data',
  ingredients => {
    expect(getStatus({ingredients}, 'milk')).toBe('no_data');
  },
);

test.each(ALLERGEN_IDS)('a %s tag holds against the text', id => {
  const ingredients = `Contains no ${id}.`;
  expect(getStatus({ingredients}, id)).toBe('none_listed');
  expect(getStatus({ingredients, traces: [id]}, id)).toBe('may_contain');
  expect(getStatus({ingredients, allergens: [id], traces: [id]}, id)).toBe(
    'contains',
  );
});

test.each([
  [['gluten'], 'wheat? gluten'],
  [['wheat'], 'wheat gluten'],
  [['corn', 'contient : noisettes'], 'nuts'],
])('the tags %j warn of %j', (allergens, expectedWarnings) => {
  expect(summarizeWarnings({allergens})).toBe(expectedWarnings);
});

test('ranges index the original text', () => {
  const ingredients = '🥛 İ ﬁne  CRE\u0300ME, _whey_, cocoa butter; tree nuts';
  expect(
    checkProduct({ingredients}, ['nuts', 'milk']).map(({ranges}) =>
      ranges.map(({start, end}) => ingredients.slice(start, end)),
    ),
  ).toEqual([['tree nuts'], ['CRE\u0300ME', 'whey']]);
});

test('no surrounding text hides a declared allergen, and ranges are disjoint', () => {
  const fragments = Object.values(CASES)
    .flat()
    .flatMap(([ingredients]) => ingredients.split(' '));
  const text = fc
    .array(
      fc.oneof(
        {arbitrary: fc.constantFrom(...fragments), weight: 5},
        fc.string({unit: 'binary'}),
      ),
    )
    .map(words => words.join(' '));
  fc.assert(
    fc.property(
      text,
      fc.constantFrom(...ALLERGEN_IDS),
      text,
      (prefix, id, suffix) => {
        const [{status, ranges}] = checkProduct(
          {ingredients: `${prefix}. Contains ${id}. ${suffix}`},
          [id],
        );
        const offsets = ranges.flatMap(({start, end}) => [start, end]);
        return (
          status === 'contains' &&
          offsets.every(
            (offset, index) => index === 0 || offset > offsets[index - 1],
          )
        );
      },
    ),
    {seed: 1, numRuns: 1000},
  );
});
