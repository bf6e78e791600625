import Mustache from 'mustache';
import type {MapGeometry} from '../../src/components/map/geometry';
import {
  createMapLabels,
  LABEL_HALO_WIDTH,
} from '../../src/components/map/labels';
import {createMapLayers} from '../../src/components/map/layers';
import {MAP_COLORS} from '../../src/components/map/mapColors';
import {
  createBounds,
  getWorldSize,
  hasOverlap,
  TILE_SIZE,
  type Point,
} from '../../src/components/map/projection';

/** Tiles are rendered within this many tiles of a named place. */
const COVERAGE_RADIUS = 2;

const TILE_TEMPLATE = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE}" height="${TILE_SIZE}" stroke-linejoin="round">
<rect width="100%" height="100%" fill="${MAP_COLORS.light.water}"/>
{{#layers}}
{{#clipPathData}}<clipPath id="{{id}}"><path d="{{.}}"/></clipPath>{{/clipPathData}}
<path d="{{pathData}}" fill="{{fill}}" stroke="{{stroke}}" stroke-width="{{strokeWidth}}" {{#clipPathData}}clip-path="url(#{{id}})"{{/clipPathData}}/>
{{/layers}}
{{#labels}}
<g transform="translate({{x}} {{y}})" font-family="Roboto, Helvetica, Arial, sans-serif" font-size="{{fontSize}}" font-weight="{{fontWeight}}" text-anchor="middle">
<text stroke="{{haloColor}}" stroke-width="${LABEL_HALO_WIDTH}">{{text}}</text><text fill="{{color}}">{{text}}</text>
</g>
{{/labels}}
</svg>`;

/** Returns the column and row of each tile to render at `zoom`. */
export function listTiles({places}: MapGeometry, zoom: number): Point[] {
  const tileCount = 2 ** zoom;
  const tileIndexes = new Set<number>();
  for (const {point} of places) {
    const [column, row] = point.map(value =>
      Math.floor(value * tileCount),
    ) as Point;
    for (let y = row - COVERAGE_RADIUS; y <= row + COVERAGE_RADIUS; y++) {
      for (
        let x = column - COVERAGE_RADIUS;
        x <= column + COVERAGE_RADIUS;
        x++
      ) {
        tileIndexes.add(y * tileCount + ((x + tileCount) % tileCount));
      }
    }
  }
  return [...tileIndexes]
    .filter(index => index >= 0 && index < tileCount ** 2)
    .map(index => [index % tileCount, Math.floor(index / tileCount)]);
}

/** Returns a function that draws a tile of `zoom` as SVG. */
export function createTileRenderer(
  geometry: MapGeometry,
  zoom: number,
): (tile: Point) => string {
  const worldSize = getWorldSize(zoom);
  // One layout for the whole zoom level makes a label that crosses a tile edge appear in both tiles.
  const worldLabels = createMapLabels(
    geometry.places,
    {center: [0.5, 0.5], zoom, width: worldSize, height: worldSize},
    MAP_COLORS.light,
  );
  return ([column, row]) => {
    const [centerX, centerY] = [
      (column + 0.5) * TILE_SIZE,
      (row + 0.5) * TILE_SIZE,
    ];
    // Label widths are estimates, so the area is wider than the tile.
    const labelArea = createBounds(
      [centerX, centerY],
      1.25 * TILE_SIZE,
      1.25 * TILE_SIZE,
    );
    return Mustache.render(TILE_TEMPLATE, {
      layers: createMapLayers(
        geometry,
        {
          center: [centerX / worldSize, centerY / worldSize],
          zoom,
          width: TILE_SIZE,
          height: TILE_SIZE,
        },
        MAP_COLORS.light,
      ),
      labels: worldLabels
        .filter(({bounds}) => hasOverlap(bounds, labelArea))
        .map(label => ({
          ...label,
          x: label.x - column * TILE_SIZE,
          y: label.y - row * TILE_SIZE,
        })),
    });
  };
}
