import {getAllergenLabel, normalizeAllergenTags} from './allergen';

test('normalizeAllergenTags maps provider names, keeps free text and drops en:none', () => {
  expect(
    normalizeAllergenTags([
      'en:milk',
      'en:soybeans',
      'en:none',
      'en:sesame-seeds',
      'en:sulphur-dioxide-and-sulphites',
      'en:Corn',
      'fr:Contient : tartrazine',
      'en:Milk',
      '',
    ]),
  ).toEqual([
    'milk',
    'soy',
    'sesame',
    'sulphites',
    'corn',
    'contient : tartrazine',
  ]);
});

test('getAllergenLabel labels ids and free text', () => {
  expect(['nuts', 'red-caviar'].map(getAllergenLabel)).toEqual([
    'Tree nuts',
    'Red caviar',
  ]);
});
