import {
  convertToRadians,
  EARTH_RADIUS_KM,
  type Coordinates,
} from '@cartpenny/domain';
import {clamp} from 'es-toolkit/math/clamp';

export const TILE_SIZE = 256;

export type Point = [x: number, y: number];
export type Bounds = [minX: number, minY: number, maxX: number, maxY: number];

const MAX_LATITUDE = 85.05;

/** Returns the width of the world in pixels. */
export function getWorldSize(zoom: number): number {
  return TILE_SIZE * 2 ** zoom;
}

/** Returns Web Mercator world coordinates: 0 to 1, from the north-west corner. */
export function projectCoordinates({lat, lng}: Coordinates): Point {
  const radians = convertToRadians(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE));
  return [lng / 360 + 0.5, 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI)];
}

export function unprojectPoint([x, y]: Point): Coordinates {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lng: (x - 0.5) * 360,
  };
}

/** Returns the length of one world unit at a latitude. */
export function getWorldWidthKm(lat: number): number {
  return 2 * Math.PI * EARTH_RADIUS_KM * Math.cos(convertToRadians(lat));
}

export function calculateBounds(points: Point[]): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    bounds[0] = Math.min(bounds[0], point[0]);
    bounds[1] = Math.min(bounds[1], point[1]);
    bounds[2] = Math.max(bounds[2], point[0]);
    bounds[3] = Math.max(bounds[3], point[1]);
  }
  return bounds;
}

export function createBounds(
  [x, y]: Point,
  width: number,
  height: number,
): Bounds {
  return [x - width / 2, y - height / 2, x + width / 2, y + height / 2];
}

export function hasOverlap(left: Bounds, right: Bounds): boolean {
  return (
    left[0] <= right[2] &&
    right[0] <= left[2] &&
    left[1] <= right[3] &&
    right[1] <= left[3]
  );
}
