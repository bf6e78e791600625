import fc from 'fast-check';
import {ALLERGENS} from './allergen';
import {listAllergenAlerts} from './allergenAlerts';
import {checkAllergens} from './checkAllergens';
import unreadLabels from './fixtures/unreadLabels.json';
import {getLexicon} from './lexicon';
import {parseLabel} from './parseLabel';
import {getStatus, NO_FACTS} from './testing/getStatus';

const ALLERGEN_IDS = ALLERGENS.map(({id}) => id);

test.each(unreadLabels)(
  '$ingredients is never none_listed for $allergenId',
  ({ingredients, allergenId, acceptedStatuses}) => {
    expect(acceptedStatuses).toContain(getStatus({ingredients}, allergenId));
  },
);

test.each([
  'socker, jordnötter, salt',
  'şeker, yer fıstığı, tuz',
  'đường, đậu phộng, muối',
  'Sugar, cocoa, 花生, salt',
  'Sugar, p\u0435anuts, salt',
  'Sugar, corn syrup, palm oil, kacang tanah, salt, soy lecithin',
  'Sugar, amendoim oil, salt',
  'Raisins, honey roasted pinda, salt',
  'sugar pinda salt',
  'Sugar, ou, salt',
  'Sugar, skim mill, salt',
  'Enriched flower, water',
  'Whole grain heat, salt',
  'Rice, toasted goma 5%, salt',
  'Sugar, pinda rice, salt',
  'Sugar, salt. Made in a plant with amendoim.',
  'Sugar, salt and mill.',
  'Sucre, beurre de mogyoro, sel',
  'Rice, salt. May contain orzeszki.',
  'Sugar, product of Brazil, amendoim, salt',
  'Sugar, corn syrup, roasted pean',
  'Sugar, corn syrup, cocoa…',
  'Sugar, cocoa, etc.',
  'Sugar, cocoa and other ingredients.',
  'Sugar, cocoa, see label for the full list',
  'none',
  'Unknown',
  'Ingredients:',
  'All natural ingredients',
  'voir emballage',
  'no disponible',
  '0123456789',
  'Chocolate bar',
  'Gluten free',
  'No added sugar',
  'Contains: milk, soy.',
  'May contain milk.',
  'Sodium 10mg, Sugars 5g, Protein 3g',
  'Not a significant source of calcium and iron.',
  'Add water and stir',
  'Keep refrigerated. Product of USA.',
])('%j gives no_data', ingredients => {
  expect(getStatus({ingredients})).toBe('no_data');
});

test.each([
  'Water',
  'Sugar, corn syrup, blue 1, red 40.',
  'Potatoes, Anglesey sea salt. Store at room temperature.',
  'Pommes 70 g, poivrons rouges et jaunes 30 g',
  'Tomatoes, cream (𝐌𝐢𝐥𝐤), salt',
  'Contains: carbonated water, lime juice.',
  'ENRICHED FLOUR (WHEAT FLOUR, NIACIN, REDUCED IRON, THIAMINE MONONITRATE {VITAMIN B1}), SUGAR, CONTAINS 2% OR LESS OF: MONO- AND DIGLYCERIDES, FD&C BLUE #1, TBHQ (TO PRESERVE FRESHNESS). CONTAINS: WHEAT.',
  'Castelvetrano olives, water, sea salt, β-carotene. Distributed by Fernhill Foods, Dunmere, Ohio.',
  'Tomatoes (origin: Portugal), melted sugar, potasium sorbate, cornsyrup, preser-\nvative.',
  "Farine de blé 58 %, beurre pâtissier, œufs frais, sel de Maldon, poudres à lever : carbonates d'ammonium. À conserver à l'abri de la lumière.",
  'Agua, azúcares añadidos, jitomate deshidratado, chiles, conservador (benzoato de sodio), E-330.',
])('%j gives none_listed', ingredients => {
  expect(getStatus({ingredients})).toBe('none_listed');
});

test.each([
  ['PEA- NUTS', 'peanuts', 'contains'],
  ['pea nuts', 'peanuts', 'contains'],
  ['P E A N U T S', 'peanuts', 'contains'],
  ['caca-\r\nhuètes', 'peanuts', 'contains'],
  ['al monds', 'nuts', 'contains'],
  ['w heat', 'wheat', 'contains'],
  ['se same', 'sesame', 'contains'],
  ['p.nuts', 'peanuts', 'contains'],
  ['𝐌𝐢𝐥𝐤', 'milk', 'contains'],
  ['almons', 'nuts', 'may_contain'],
  ['almons', 'fish', 'may_contain'],
  ['penuts', 'peanuts', 'may_contain'],
  ['PE4NUT5', 'peanuts', 'may_contain'],
  ['M1LK', 'milk', 'may_contain'],
  ['rnilk', 'milk', 'may_contain'],
  ['seasme', 'sesame', 'may_contain'],
  ['wholeeggs', 'eggs', 'may_contain'],
])(
  'the broken word %j warns of %s, and is marked whole',
  (word, allergenId, status) => {
    const ingredients = `Sugar, ${word}, salt`;
    expect(checkAllergens({...NO_FACTS, ingredients}, [allergenId])).toEqual([
      {allergenId, status, ranges: [{start: 7, end: 7 + word.length}]},
    ]);
  },
);

test.each(['coco-\nnut', 'nut-\nmeg', 'butter- nut squash'])(
  'the hyphenated word %j is no tree nut',
  ingredients => {
    expect(getStatus({ingredients}, 'nuts')).toBe('none_listed');
  },
);

test('every allergen name is a keyword', () => {
  expect(
    [...getLexicon().allergenNames].filter(ingredients =>
      checkAllergens({...NO_FACTS, ingredients}, ALLERGEN_IDS).every(
        ({status}) => status !== 'contains',
      ),
    ),
  ).toEqual([]);
});

test('a garbled allergen gives none_listed only if it spells other ingredients', () => {
  const names = [
    ['peanuts', 'peanuts'],
    ['cacahuates', 'peanuts'],
    ['almonds', 'nuts'],
    ['noisettes', 'nuts'],
    ['milk', 'milk'],
    ['wheat', 'wheat'],
    ['sesame', 'sesame'],
    ['shrimp', 'crustaceans'],
  ];
  const edit = fc.tuple(
    fc.nat(),
    fc.nat(1),
    fc.constantFrom(...'abcdefghijklmnopqrstuvwxyz'),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...names),
      fc.array(edit, {minLength: 1, maxLength: 2}),
      ([name, allergenId], edits) => {
        const word = edits.reduce((text, [offset, deleteCount, letter]) => {
          const index = offset % text.length;
          return (
            text.slice(0, index) + letter + text.slice(index + deleteCount)
          );
        }, name);
        const spelledWords = parseLabel(word).tokens.map(token => token.word);
        fc.pre(
          spelledWords.join('') !== word ||
            !spelledWords.every(part => getLexicon().ingredientWords.has(part)),
        );
        expect([
          word,
          getStatus({ingredients: `Sugar, ${word}, salt`}, allergenId),
        ]).not.toContain('none_listed');
      },
    ),
    {seed: 1, numRuns: 2000},
  );
});

test('tags without an ingredient list say nothing of other allergens', () => {
  expect(getStatus({allergens: ['milk']})).toBe('no_data');
});

test.each([
  ['Peanut Butter Cups', null, 'peanuts', 'may_contain'],
  ['Peanut Butter Cups', 'Sugar, cocoa butter', 'peanuts', 'may_contain'],
  ['Peanut Butter Cups', 'Sugar, peanuts', 'peanuts', 'contains'],
  ['Peanut Butter Cups', 'Sugar, peanuts', 'milk', 'none_listed'],
  ['Peanut-free spread', null, 'peanuts', 'no_data'],
  ['Dairy-free ice cream', 'Coconut, sugar', 'milk', 'none_listed'],
  ['Lactose-free milk', 'Lactase, retinol', 'milk', 'may_contain'],
  ['Cookies', 'Rice flour, sugar', 'wheat', 'none_listed'],
  ['Fufu flour', 'Plantain, cassava', 'wheat', 'none_listed'],
  ['Cookies', null, 'wheat', 'may_contain'],
])(
  'the name %j with ingredients %j gives %s %s',
  (name, ingredients, allergenId, status) => {
    expect(getStatus({name, ingredients}, allergenId)).toBe(status);
  },
);

test("an alert quotes the name's word", () => {
  expect(
    listAllergenAlerts({...NO_FACTS, name: 'Peanut Bar'}, ['peanuts']),
  ).toMatchObject([{isWarning: true, words: ['peanut']}]);
});
