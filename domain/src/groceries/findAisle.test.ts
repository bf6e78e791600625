import {findAisle} from './findAisle';

test.each([
  ['bannanas', 'produce'],
  ['2% milk', 'dairy'],
  ['milk chocolate', 'candy'],
  ['frozen peas', 'frozen'],
  ['can of corn', 'canned'],
  ['dried basil', 'spices'],
  ['pepper', 'spices'],
  ['peppers', 'produce'],
  ['buns for hot dogs', 'bakery'],
  ['Doritos', 'snacks'],
  ['moth balls', 'cleaning'],
  ['bodywash', 'personalCare'],
  ['treats for the dog', 'pet'],
  ['Sam’s favorite', 'other'],
  ['ukulele', 'other'],
  ['', 'other'],
])('%j is in the aisle %s', (text, expectedAisleId) => {
  expect(findAisle(text).id).toBe(expectedAisleId);
});
