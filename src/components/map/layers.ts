import type {LayerName, MapGeometry, Place, Shape} from './geometry';
import type {MapColors} from './mapColors';
import {createPathData, getFrameBounds, type MapFrame} from './paths';
import {
  createBounds,
  getWorldSize,
  getWorldWidthKm,
  hasOverlap,
  type Point,
} from './projection';

const MIN_COUNTY_ZOOM = 7;
const MIN_RIVER_ZOOM = 5;

/** About 4 km in world units: the largest gap between the US outline and its neighbours, which has another source. */
const BORDER_SEAM_WIDTH = 1 / 7000;

const URBAN_POPULATION_PER_KM2 = 900;
const MAX_URBAN_RADIUS_KM = 24;
const MIN_URBAN_RADIUS_PIXELS = 2;
const URBAN_VERTEX_COUNT = 14;
/** Urban radii use the scale of one typical latitude. */
const WORLD_WIDTH_KM = getWorldWidthKm(40);

/** The attributes of one SVG path. */
interface MapLayer {
  id: string;
  pathData: string;
  fill: string;
  stroke: string;
  strokeWidth: number;
  clipPathData?: string;
}

/** Approximates built-up areas, which the data lacks, as irregular polygons sized by population. */
function createUrbanShapes(places: Place[], frame: MapFrame): Shape[] {
  const frameBounds = getFrameBounds(frame, 0);
  const minRadius = MIN_URBAN_RADIUS_PIXELS / getWorldSize(frame.zoom);
  const shapes: Shape[] = [];
  for (const {kind, point, population} of places) {
    const radius =
      Math.min(
        MAX_URBAN_RADIUS_KM,
        Math.sqrt(population / URBAN_POPULATION_PER_KM2 / Math.PI),
      ) / WORLD_WIDTH_KM;
    if (radius < minRadius) {
      break;
    }
    const bounds = createBounds(point, 2 * radius, 2 * radius);
    if (
      (kind === 'town' || kind === 'district') &&
      hasOverlap(bounds, frameBounds)
    ) {
      const points = Array.from(
        {length: URBAN_VERTEX_COUNT},
        (_value, index): Point => {
          const angle = (2 * Math.PI * index) / URBAN_VERTEX_COUNT;
          // The population seeds the variation, so that adjacent tiles draw the same outline.
          const distance =
            radius * (0.88 + 0.12 * Math.sin(population * (index + 1) ** 2));
          return [
            point[0] + distance * Math.cos(angle),
            point[1] + distance * Math.sin(angle),
          ];
        },
      );
      shapes.push({points, bounds});
    }
  }
  return shapes;
}

/** Returns the paths to draw in order over a background of `colors.water`. */
export function createMapLayers(
  {layers, places}: MapGeometry,
  frame: MapFrame,
  colors: MapColors,
): MapLayer[] {
  function createLayer(
    id: LayerName,
    color: string,
    strokeWidth = 0,
    minZoom = 0,
  ): MapLayer {
    return {
      id,
      pathData:
        frame.zoom >= minZoom
          ? createPathData(layers[id], frame, strokeWidth)
          : '',
      fill: strokeWidth ? 'none' : color,
      stroke: strokeWidth ? color : 'none',
      strokeWidth,
    };
  }

  const urbanPathData = createPathData(
    createUrbanShapes(places, frame),
    frame,
    0,
  );
  function createLandLayers(name: LayerName): MapLayer[] {
    const land = createLayer(name, colors.land);
    return [
      land,
      {
        ...land,
        id: `${name}Urban`,
        pathData: land.pathData && urbanPathData,
        fill: colors.urban,
        clipPathData: land.pathData,
      },
    ];
  }

  return [
    {
      ...createLayer(
        'countries',
        colors.land,
        BORDER_SEAM_WIDTH * getWorldSize(frame.zoom),
      ),
      id: 'borderSeam',
    },
    ...createLandLayers('otherLand'),
    createLayer('borderLakes', colors.water),
    ...createLandLayers('usLand'),
    createLayer('counties', colors.county, 1, MIN_COUNTY_ZOOM),
    createLayer('lakes', colors.water),
    createLayer('rivers', colors.water, frame.zoom / 4, MIN_RIVER_ZOOM),
    createLayer('states', colors.state, 1),
    createLayer('countries', colors.country, 1.25),
  ].filter(({pathData}) => pathData !== '');
}
