import {calculateDistanceKm} from '@cartpenny/domain';
import {
  calculateScaleBar,
  fitViewport,
  getPixelOffset,
  transformViewport,
} from './viewport';

const CHICAGO = {lat: 41.88, lng: -87.63};
const MILWAUKEE = {lat: 43.04, lng: -87.91};

test('a fitted viewport shows every location, and one location gets a finite zoom', () => {
  const size = {width: 320, height: 200};
  const viewport = fitViewport([CHICAGO, MILWAUKEE], size);
  expect(getPixelOffset(viewport, CHICAGO)[1]).toBeCloseTo(56);
  expect(getPixelOffset(viewport, MILWAUKEE)[1]).toBeCloseTo(-56);
  expect(fitViewport([CHICAGO], size).zoom).toBe(11);
});

test('a redraw leaves each location where the gesture moved it', () => {
  const viewport = {center: CHICAGO, zoom: 7};
  const [x, y] = getPixelOffset(viewport, MILWAUKEE);
  expect(
    getPixelOffset(
      transformViewport(viewport, {x: 30, y: -70, scale: 1.7}),
      MILWAUKEE,
    ),
  ).toEqual([expect.closeTo(x * 1.7 + 30), expect.closeTo(y * 1.7 - 70)]);
});

test.each([21, 42, 71])(
  'the scale bar spans its stated distance at latitude %d',
  lat => {
    const viewport = {center: {lat, lng: -150}, zoom: 10.4};
    const {width, label} = calculateScaleBar(viewport, 'CA', 90);
    const {center} = transformViewport(viewport, {x: width, y: 0, scale: 1});
    expect(calculateDistanceKm(viewport.center, center)).toBeCloseTo(
      parseFloat(label),
    );
  },
);
