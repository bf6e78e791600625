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
  ['Hearty Thick Cut Bacon', 'meat'],
  ['Red Food Color', 'baking'],
  ['Sliced Pears in Light Syrup', 'canned'],
  ['Turkey & Rice Dinner in Gravy Wet Cat Food', 'pet'],
  ['Stage 2 Pear & Spinach', 'baby'],
  ['Grade AA Brown Eggs', 'dairy'],
  ['Turmeric 500 mg Softgels', 'health'],
  ['Kettle Potato Chips Dill Pickle', 'snacks'],
  ['dried pineapple', 'snacks'],
  ['hot dog relish', 'condiments'],
  ['almond mlik', 'dairy'],
  ['ukulele', 'other'],
  ['', 'other'],
])('%j is in the aisle %s', (text, expectedAisleId) => {
  expect(findAisle(text).id).toBe(expectedAisleId);
});
