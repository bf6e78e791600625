import {calculateBounds, type Bounds, type Point} from './projection';

/** Grid cells across the world; one is about 57 m at latitude 42. */
const GRID_SIZE = 2 ** 19;
const RADIX = 36;

export type LayerName =
  | 'otherLand'
  | 'borderLakes'
  | 'usLand'
  | 'lakes'
  | 'rivers'
  | 'counties'
  | 'states'
  | 'countries';

type PlaceKind = 'town' | 'district' | 'state' | 'water';

/** The format of assets/map/geometry.json. Points are written by `encodePoints`. */
export interface EncodedGeometry {
  layers: Record<LayerName, string[]>;
  /** One `kind|name|population|point` string per place, in descending label priority. Hermes would store them joined as UTF-16, at twice the size. */
  places: string[];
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

/** Encodes each coordinate as its base-36 difference from the previous point, in grid cells. */
export function encodePoints(points: Point[]): string {
  const cells = points.flat().map(value => Math.round(value * GRID_SIZE));
  return cells
    .map((cell, index) => (cell - (cells[index - 2] ?? 0)).toString(RADIX))
    .join(',');
}

function decodePoints(encodedPoints: string): Point[] {
  const deltas = encodedPoints.split(',');
  const points: Point[] = [];
  for (let index = 0, x = 0, y = 0; index < deltas.length; index += 2) {
    x += parseInt(deltas[index]!, RADIX);
    y += parseInt(deltas[index + 1]!, RADIX);
    points.push([x / GRID_SIZE, y / GRID_SIZE]);
  }
  return points;
}

function decodeShape(encodedPoints: string): Shape {
  const points = decodePoints(encodedPoints);
  return {points, bounds: calculateBounds(points)};
}

function decodePlace(line: string): Place {
  const [kind, name, population, point] = line.split('|') as [
    PlaceKind,
    string,
    string,
    string,
  ];
  return {
    kind,
    name,
    population: Number(population),
    point: decodePoints(point)[0]!,
  };
}

export function decodeGeometry({layers, places}: EncodedGeometry): MapGeometry {
  return {
    layers: Object.fromEntries(
      Object.entries(layers).map(([name, shapes]) => [
        name,
        shapes.map(decodeShape),
      ]),
    ) as MapGeometry['layers'],
    places: places.map(decodePlace),
  };
}
