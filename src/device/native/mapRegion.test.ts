import {convertToRegion, convertToViewport} from './mapRegion';

test('one tile at zoom 3 spans 45 degrees of longitude', () => {
  const viewport = {center: {lat: 60, lng: -100}, zoom: 3};
  const region = convertToRegion(viewport, {width: 256, height: 256});
  expect(region.longitudeDelta).toBe(45);
  expect(region.latitudeDelta).toBeCloseTo(22.5);
  expect(convertToViewport(region, {width: 256, height: 256})).toEqual(
    viewport,
  );
});
