import {getDistanceUnit, type Coordinates} from '@cartpenny/domain';
import {clamp} from 'es-toolkit/math/clamp';
import type {MapViewport} from '../../device';
import {
  calculateBounds,
  getWorldSize,
  getWorldWidthKm,
  projectCoordinates,
  TILE_SIZE,
  unprojectPoint,
  type Point,
} from './projection';

export const MIN_ZOOM = 3;
export const MAX_ZOOM = 13;

/** Above this zoom the bundled data shows too few names to orient the user. */
const MAX_FITTED_ZOOM = 11;
const FIT_PADDING = 44;

export interface MapSize {
  width: number;
  height: number;
}

/** A scaling about the map's centre, followed by a translation in pixels. */
export interface MapTransform {
  x: number;
  y: number;
  scale: number;
}

/** Limits `scale` to the zoom range. */
export function clampScale({zoom}: MapViewport, scale: number): number {
  return clamp(scale, 2 ** (MIN_ZOOM - zoom), 2 ** (MAX_ZOOM - zoom));
}

/** Returns the position of `coordinates` in pixels from the map's centre. */
export function getPixelOffset(
  {center, zoom}: MapViewport,
  coordinates: Coordinates,
): Point {
  const [centerX, centerY] = projectCoordinates(center);
  const [x, y] = projectCoordinates(coordinates);
  return [
    (x - centerX) * getWorldSize(zoom),
    (y - centerY) * getWorldSize(zoom),
  ];
}

export function transformViewport(
  viewport: MapViewport,
  {x, y, scale}: MapTransform,
): MapViewport {
  const zoom = clamp(viewport.zoom + Math.log2(scale), MIN_ZOOM, MAX_ZOOM);
  const [centerX, centerY] = projectCoordinates(viewport.center);
  const center = unprojectPoint([
    clamp(centerX - x / getWorldSize(zoom), 0, 1),
    clamp(centerY - y / getWorldSize(zoom), 0, 1),
  ]);
  return {center, zoom};
}

/** Returns a viewport that shows all of `locations`, which must not be empty. */
export function fitViewport(
  locations: Coordinates[],
  {width, height}: MapSize,
): MapViewport {
  const [minX, minY, maxX, maxY] = calculateBounds(
    locations.map(projectCoordinates),
  );
  const worldSize = Math.min(
    Math.max(1, width - 2 * FIT_PADDING) / (maxX - minX),
    Math.max(1, height - 2 * FIT_PADDING) / (maxY - minY),
  );
  return {
    center: unprojectPoint([(minX + maxX) / 2, (minY + maxY) / 2]),
    zoom: clamp(Math.log2(worldSize / TILE_SIZE), MIN_ZOOM, MAX_FITTED_ZOOM),
  };
}

/** Returns the longest round distance whose bar is at most `maxWidth` pixels wide. */
export function calculateScaleBar(
  {center, zoom}: MapViewport,
  region: string,
  maxWidth: number,
): {width: number; label: string} {
  const {symbol, lengthKm} = getDistanceUnit(region);
  const maxDistance =
    (maxWidth * getWorldWidthKm(center.lat)) / getWorldSize(zoom) / lengthKm;
  const magnitude = 10 ** Math.floor(Math.log10(maxDistance));
  const distance =
    magnitude * ([5, 2].find(factor => factor * magnitude <= maxDistance) ?? 1);
  return {
    width: (maxWidth * distance) / maxDistance,
    label: `${Number(distance.toPrecision(1))} ${symbol}`,
  };
}
