import {calculateDistanceKm, formatDistance} from './distance';

test('the equator is a quarter of a great circle from the pole', () => {
  expect(
    calculateDistanceKm({lat: 0, lng: -87}, {lat: 90, lng: 12}),
  ).toBeCloseTo(10_007.6, 0);
});

test.each([
  [0.64, 'US', '0.4 mi'],
  [16.05, 'US', '10 mi'],
  [1234.4, 'CA', '1,234 km'],
])('%d km in %s is %s', (distanceKm, region, expectedText) => {
  expect(formatDistance(distanceKm, region)).toBe(expectedText);
});
