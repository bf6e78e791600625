import fc from 'fast-check';
import {decodeGeometry, encodeGeometry} from './geometry';
import {decodeRows, encodeRows} from './polylineEncoding';

test('rows of integers survive encoding', () => {
  fc.assert(
    fc.property(
      fc.array(
        fc.tuple(fc.integer(), fc.integer({min: -40, max: 40}), fc.nat()),
      ),
      rows => {
        expect(decodeRows(encodeRows(rows), 3)).toEqual(rows);
      },
    ),
    {seed: 23},
  );
});

test('shapes and accented place names survive encoding as ASCII', () => {
  const points = [
    [0.25, 0.5],
    [0.125, 0.75],
  ];
  const places = [
    {
      kind: 'town',
      name: 'Sainte-Hélène, 100% Nord',
      population: 900,
      point: points[0],
    },
    {kind: 'water', name: 'Lake Ōne', population: 4000, point: points[1]},
  ];
  const encodedGeometry = encodeGeometry(
    {rivers: [points, points.slice(1)]},
    places,
  );
  expect(JSON.stringify(encodedGeometry)).toMatch(/^[ -~]+$/);
  expect(decodeGeometry(encodedGeometry)).toMatchObject({
    layers: {rivers: [{points}, {points: points.slice(1)}]},
    places,
  });
});
