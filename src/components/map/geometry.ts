import {mapValues} from 'es-toolkit/object/mapValues';
import {decodeRows, encodeRows} from './polylineEncoding';
import {calculateBounds, type Bounds, type Point} from './projection';

/** Grid cells across the world; one is about 230 m at latitude 42, finer than the 1:10,000,000 source. */
const GRID_SIZE = 2 ** 17;
const PLACE_KINDS = ['town', 'district', 'state', 'water'] as const;

export type LayerName =
  | 'otherLand'
  | 'borderLakes'
  | 'usLand'
  | 'lakes'
  | 'rivers'
  | 'counties'
  | 'states'
  | 'countries';

type PlaceKind = (typeof PLACE_KINDS)[number];

/** The format of assets/map/geometry.json. All of it is ASCII, because Hermes stores any other string at twice the size. */
interface EncodedGeometry {
  /** Shapes, separated by spaces. Each has `encodeRows` rows of x and y, in grid cells. */
  layers: Record<LayerName, string>;
  /** `encodeRows` rows of x, y, kind index and population, in descending label priority. */
  places: string;
  /** Percent-encoded names, separated by commas. */
  placeNames: string;
}

/** A polygon ring or a line, in world coordinates. */
export interface Shape {
  points: Point[];
  bounds: Bounds;
}

export interface Place {
  kind: PlaceKind;
  name: string;
  /** For a state or a lake, the population of a town with the same label priority. */
  population: number;
  point: Point;
}

export interface MapGeometry {
  layers: Record<LayerName, Shape[]>;
  places: Place[];
}

function convertToCells(point: Point): number[] {
  return point.map(value => Math.round(value * GRID_SIZE));
}

function convertToPoint(row: number[]): Point {
  return [row[0]! / GRID_SIZE, row[1]! / GRID_SIZE];
}

export function encodeGeometry(
  layers: Record<LayerName, Point[][]>,
  places: Place[],
): EncodedGeometry {
  return {
    layers: mapValues(layers, shapes =>
      shapes.map(points => encodeRows(points.map(convertToCells))).join(' '),
    ),
    places: encodeRows(
      places.map(({kind, population, point}) => [
        ...convertToCells(point),
        PLACE_KINDS.indexOf(kind),
        population,
      ]),
    ),
    placeNames: places
      .map(({name}) => name.replace(/[^ ]+/g, encodeURIComponent))
      .join(','),
  };
}

function decodeShape(encodedPoints: string): Shape {
  const points = decodeRows(encodedPoints, 2).map(convertToPoint);
  return {points, bounds: calculateBounds(points)};
}

export function decodeGeometry({
  layers,
  places,
  placeNames,
}: EncodedGeometry): MapGeometry {
  const names = placeNames.split(',');
  return {
    layers: mapValues(layers, shapes => shapes.split(' ').map(decodeShape)),
    places: decodeRows(places, 4).map((row, index) => ({
      kind: PLACE_KINDS[row[2]!]!,
      name: decodeURIComponent(names[index]!),
      population: row[3]!,
      point: convertToPoint(row),
    })),
  };
}
