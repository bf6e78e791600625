import {calculateDistanceKm, type Coordinates} from '@cartpenny/domain';
import type {Insertable} from 'kysely';
import zipcodes, {type ZipCode} from 'zipcodes';
import type {Tables} from '../../../server/src/database/schema';
import {bundledGeometry} from '../../../src/components/map/bundledGeometry';
import type {Shape} from '../../../src/components/map/geometry';
import {
  hasOverlap,
  projectCoordinates,
} from '../../../src/components/map/projection';
import {SEED_RETAILERS} from '../catalog';

const METRO_RADIUS_KM = 22;
const MIN_STORE_SPACING_KM = 1.6;

/** One downtown code for each of the larger US cities, and for Toronto. */
const METRO_POSTAL_CODES = `
  10001 90012 60602 77002 85004 19107 78205 92101 75201 95113 78701 32202 76102
  43215 28202 94102 46204 98101 80202 20001 02108 79901 37203 48226 73102 97204
  89101 38103 40202 21201 53202 87102 85701 93721 95814 64106 30303 68102 27601
  33130 55401 70112 44113 33602 32801 15222 63101 45202 84101 96813 99501 M5V`
  .trim()
  .split(/\s+/);

const STREET_NAMES = [
  'Maple Ave',
  'Market St',
  'Lincoln Ave',
  'Oak St',
  'Grand Ave',
  'Park Blvd',
  'Union St',
  'Elm St',
  'Franklin Ave',
  'Central Ave',
  'Cedar Rd',
  'Highland Ave',
  'Mill St',
];

type PostalLocation = ZipCode & Coordinates;

/** The even-odd rule, by ray casting. */
function isInsideShapes(shapes: Shape[], location: Coordinates): boolean {
  const [x, y] = projectCoordinates(location);
  let isInside = false;
  for (const {points} of shapes.filter(({bounds}) =>
    hasOverlap(bounds, [x, y, x, y]),
  )) {
    for (let index = 1; index < points.length; index++) {
      const start = points[index - 1]!;
      const end = points[index]!;
      if (
        start[1] > y !== end[1] > y &&
        x <
          start[0] +
            ((y - start[1]) * (end[0] - start[0])) / (end[1] - start[1])
      ) {
        isInside = !isInside;
      }
    }
  }
  return isInside;
}

function isOnLand(location: PostalLocation): boolean {
  const {layers} = bundledGeometry;
  const isOnLandmass =
    location.country === 'US'
      ? isInsideShapes(layers.usLand, location)
      : isInsideShapes(layers.otherLand, location) &&
        !isInsideShapes(layers.borderLakes, location);
  return isOnLandmass && !isInsideShapes(layers.lakes, location);
}

/** Picks postal code centres around `center`, spaced more widely towards the suburbs. */
function pickLocations(
  center: PostalLocation,
  locations: PostalLocation[],
): PostalLocation[] {
  const candidates = locations
    .filter(
      ({country, lat}) =>
        country === center.country &&
        lat > center.lat - 0.25 &&
        lat < center.lat + 0.25,
    )
    .map(location => ({
      location,
      distanceKm: calculateDistanceKm(center, location),
    }))
    .filter(({distanceKm}) => distanceKm <= METRO_RADIUS_KM)
    .sort((left, right) => left.distanceKm - right.distanceKm);
  const pickedLocations: PostalLocation[] = [];
  for (const {location, distanceKm} of candidates) {
    const spacingKm = MIN_STORE_SPACING_KM + distanceKm / 6;
    if (
      pickedLocations.every(
        picked => calculateDistanceKm(picked, location) >= spacingKm,
      ) &&
      isOnLand(location)
    ) {
      pickedLocations.push(location);
    }
  }
  return pickedLocations;
}

/** Returns stores of the invented retailers, with invented streets in real postal codes. */
export function createSeedStores(): Insertable<Tables['stores']>[] {
  const convertToLocation = (row: ZipCode): PostalLocation => ({
    ...row,
    lat: row.latitude,
    lng: row.longitude,
  });
  const locations = Object.values<ZipCode>(zipcodes.codes).map(
    convertToLocation,
  );
  return METRO_POSTAL_CODES.flatMap(postalCode => {
    const center = convertToLocation(zipcodes.lookup(postalCode)!);
    const region = center.country === 'US' ? 'US' : 'CA';
    const retailers = SEED_RETAILERS.filter(({regions}) =>
      regions.includes(region),
    );
    return pickLocations(center, locations).map(
      ({zip, city, state, lat, lng}, index) => {
        const retailer = retailers[index % retailers.length]!;
        return {
          importKey: `seed:${zip}`,
          retailerId: retailer.id,
          name: retailer.name,
          address: `${100 + (Math.round(lat * 1e4) % 3900)} ${STREET_NAMES[index % STREET_NAMES.length]}`,
          ...(region === 'US'
            ? {city, state, postalCode: zip}
            : {city: 'Toronto', state: 'ON', postalCode: `${zip} 1A1`}),
          region,
          lat,
          lng,
        };
      },
    );
  });
}
