import {readdirSync} from 'node:fs';
import {findTypeByName} from '../groceries/taxonomy/taxonomy';
import {findFoodPicture} from './findFoodPicture';
import {
  listPictureNames,
  PICTURE_NAMES_BY_AISLE,
  TYPE_NAMES_BY_PICTURE,
} from './pictureNames';

test.each([
  ['Honeycrisp Apples', 'red-apple'],
  ['2% milk', 'glass-of-milk'],
  ['Boneless Skinless Chicken Breasts', 'poultry-leg'],
  ['raspberries', 'strawberry+blueberries'],
  ['strawberry ice cream', 'ice-cream'],
  ['chicken dog food', 'dog-face'],
  ['banana bread', PICTURE_NAMES_BY_AISLE.bakery],
  ['potato chips', PICTURE_NAMES_BY_AISLE.snacks],
  ['qwxz', PICTURE_NAMES_BY_AISLE.other],
])('"%s" has the picture %s', (text, expectedName) => {
  expect(findFoodPicture({text}).name).toBe(expectedName);
});

test('an unknown product has the picture of its aisle, or else of its category', () => {
  const subject = {text: 'qwxz', category: 'pet'};
  expect(findFoodPicture(subject).aisleId).toBe('pet');
  expect(findFoodPicture({...subject, aisleId: 'frozen'})).toEqual({
    name: 'snowflake',
    aisleId: 'frozen',
  });
});

test('a category overrides a title that names another kind of product', () => {
  expect(
    findFoodPicture({text: 'Coconut', category: 'personal_care'}).name,
  ).toBe(PICTURE_NAMES_BY_AISLE.personalCare);
});

test('every type with a picture is in the taxonomy, once', () => {
  const typeNames = Object.values(TYPE_NAMES_BY_PICTURE).join('|').split('|');
  const types = typeNames.map(findTypeByName);
  expect(
    typeNames.filter(
      (_, index) => !types[index] || types.indexOf(types[index]) < index,
    ),
  ).toEqual([]);
});

test('exactly the pictures in use are bundled', () => {
  const bundledNames = readdirSync('src/assets/food')
    .filter(fileName => fileName.endsWith('.png'))
    .map(fileName => fileName.replace('.png', '').replace('_', '+'));
  expect(bundledNames.sort()).toEqual(listPictureNames());
});
