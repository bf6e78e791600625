import fc from 'fast-check';
import {getStatus} from './testing/getStatus';

test.each([
  'Sugar, glucose, coating (sugar, palm oil',
  'Sugar, glucose, coating (sugar, palm oil.',
  'Sugar, glucose, salt,',
  'Sugar 60%, cocoa. May contain milk,',
  'Sugar, glucose and',
  'Sucre, huile de',
  'Sugar, glucose, dry roasted',
  'Sugar, glucose, roasted pea',
  'Sugar, salt. May contain',
  'Sugar, salt. Allergy advice:',
  'Sugar, salt, contains 2% or less of',
  'Sugar, [...], salt',
  'riboflavin), sugar, salt.',
  'and salt.',
  'Contains 2% or less of: salt, citric acid.',
  'Other ingredients: gelatin, glycerin.',
  'Ingrédients principaux : sucre, cacao.',
  'Azúcar, cacao, entre otros.',
  'Dates 45%, raisins 20%',
  'Made with real strawberries',
  'Sugar, salt. May contain other allergens.',
  'Sugar, salt. Made on shared equipment.',
  'Sugar, salt. Allergens: 1, 5, 7',
  'Chicken, sauce, rice',
  'Strawberry snack bar',
  'Sugar, nonfat dry, cocoa',
  'Spanish redskins, oil, salt',
  'Ingredients (1/2): sugar, cocoa, salt.',
  'Sugar, cocoa, salt (1/2)',
  '2/2 Sugar, cocoa, salt.',
  'Sugar, cocoa, salt. Keep cool. 1 of 3',
  'Ingrédients 1 sur 2 : sucre, cacao.',
  'Part 1: sugar, cocoa, salt.',
  'Sugar, cocoa, salt. Keep cool (continued on back).',
  'Sugar, cocoa, salt [label torn]',
  'Sugar, cocoa, salt -->',
  'Sucre, cacao, sel (suite)',
  'Sugar, creamy, salt.',
  'Sugar, white chips, salt.',
  'Side 1: corn, sugar, salt.',
  'Chicken, chipotle spread, salt',
  'Raisins, Spanish (roasted in canola oil), salt',
  'Rice, salt. Made in a facility that handles allergens including milk.',
])('the partial list %j gives no_data', ingredients => {
  expect(getStatus({ingredients})).toBe('no_data');
});

test.each([
  'Dates (88%), raisins (12%),',
  'Tomatoes 80%, water, onions, citric acid,',
  'Paste (tomatoes, water, onions, basil, garlic, sugar, salt.',
  'Salt, onion*, garlic*. *Dried',
  'Agua, tomate, sal',
  'Lait de brebis, pistaches en coque, sel.',
  'Beans (pinto, navy), spices, natural flavors, red 40',
  'Miel, origine France, Espagne',
  'Orange juice, vitamin C',
  'Olives, water, salt. May contain pits.',
  'Chicken, sauce (tomatoes, salt), rice',
  'Rice, salt. Made in a nut-free facility.',
  'Lait 1/2 écrémé, sucre',
  'Rice, salt, contains 1/2% or less of turmeric.',
  'Rice, salt, less than 1/10 of 1% sodium benzoate.',
  'Rice, salt. Best before 1/2/2027.',
  'Oranges. Calibre 4/5.',
  'Rice, lemon filling (sugar, lemons), tomato sauce',
  'Rice, salt. May contain tree nuts including almonds.',
])('the complete list %j gives none_listed', ingredients => {
  expect(getStatus({ingredients})).toBe('none_listed');
});

test('a list that is cut inside a bracket, or inside or just before an allergen, is never none_listed', () => {
  const foods = fc
    .array(
      fc.constantFrom('sugar', 'corn syrup', 'palm oil', 'salt', 'cocoa'),
      {minLength: 1, maxLength: 6},
    )
    .map(names => names.join(', '));
  const allergen = fc.constantFrom(
    ['dry roasted peanuts', 'peanuts'],
    ['skim milk', 'milk'],
    ['butter', 'milk'],
    ['organic almonds', 'nuts'],
    ['sesame seeds', 'sesame'],
    ['barley', 'gluten'],
    ['mustard', 'mustard'],
  );
  fc.assert(
    fc.property(
      foods,
      foods,
      allergen,
      fc.boolean(),
      fc.nat(),
      (head, sublist, [name, allergenId], isNested, offset) => {
        const [prefix, rest] = isNested
          ? [`${head}, filling (`, `${sublist}, ${name}`]
          : [`${head}, `, name];
        const ingredients = prefix + rest.slice(0, offset % rest.length);
        expect([
          ingredients,
          getStatus({ingredients}, allergenId),
        ]).not.toContain('none_listed');
      },
    ),
    {seed: 1, numRuns: 500},
  );
});

test('an item that has lost its noun prevents none_listed', () => {
  const adjectives = fc.array(
    fc.constantFrom(
      'roasted',
      'skim',
      'cultured',
      'free range',
      'all purpose',
      'entier',
      'desnatada',
    ),
    {minLength: 1, maxLength: 3},
  );
  fc.assert(
    fc.property(adjectives, fc.nat(3), (words, index) => {
      const items = ['sugar', 'oil (palm, canola)', 'salt'];
      items.splice(index, 0, words.join(' '));
      expect(getStatus({ingredients: `${items.join(', ')}.`})).toBe('no_data');
    }),
    {seed: 1, numRuns: 200},
  );
});
