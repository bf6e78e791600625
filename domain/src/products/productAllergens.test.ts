import {splitIngredients, summarizeAllergens} from './productAllergens';

const EMPTY_PRODUCT = {ingredients: null, allergens: [], traces: []};

test('adds allergens that only the ingredients name, and keeps every tag', () => {
  expect(
    summarizeAllergens({
      ingredients: 'Rice, peanuts, nutmeg. May contain sesame.',
      allergens: ['corn'],
      traces: ['peanuts', 'milk'],
    }),
  ).toEqual({
    contains: ['corn', 'peanuts'],
    mayContain: ['milk', 'sesame'],
    hasData: true,
  });
});

test('missing data differs from none listed', () => {
  expect(summarizeAllergens(EMPTY_PRODUCT).hasData).toBe(false);
  expect(
    summarizeAllergens({...EMPTY_PRODUCT, ingredients: 'Lettuce'}),
  ).toEqual({contains: [], mayContain: [], hasData: true});
});

test('segments cover the text once, and mark only the selected allergens as selected', () => {
  const ingredients = 'Sugar, wheat, peanuts, nuts, salt';
  const segments = splitIngredients({...EMPTY_PRODUCT, ingredients}, [
    'nuts',
    'wheat',
  ]);
  expect(segments.map(({text}) => text).join('')).toBe(ingredients);
  expect(segments.filter(({kind}) => kind !== 'plain')).toEqual([
    {text: 'wheat', kind: 'selected_allergen'},
    {text: 'peanuts', kind: 'allergen'},
    {text: 'nuts', kind: 'selected_allergen'},
  ]);
});
