import type {Coordinates} from '../common';

export const EARTH_RADIUS_KM = 6371.0088;

interface DistanceUnit {
  symbol: string;
  lengthKm: number;
}

export function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance, by the haversine formula. */
export function calculateDistanceKm(
  start: Coordinates,
  end: Coordinates,
): number {
  const haversine =
    Math.sin(convertToRadians(end.lat - start.lat) / 2) ** 2 +
    Math.cos(convertToRadians(start.lat)) *
      Math.cos(convertToRadians(end.lat)) *
      Math.sin(convertToRadians(end.lng - start.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function getDistanceUnit(region: string): DistanceUnit {
  return region === 'US'
    ? {symbol: 'mi', lengthKm: 1.609344}
    : {symbol: 'km', lengthKm: 1};
}

/** Returns "0.4 mi" or "12 km", in the unit of `region`. */
export function formatDistance(distanceKm: number, region: string): string {
  const {symbol, lengthKm} = getDistanceUnit(region);
  const distance = distanceKm / lengthKm;
  return `${distance < 9.95 ? distance.toFixed(1) : Math.round(distance).toLocaleString('en-US')} ${symbol}`;
}
