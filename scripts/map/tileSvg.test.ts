import sharp from 'sharp';
import {bundledGeometry} from '../../src/components/map/bundledGeometry';
import {MAP_COLORS} from '../../src/components/map/mapColors';
import {
  projectCoordinates,
  TILE_SIZE,
} from '../../src/components/map/projection';
import {createTileRenderer, listTiles} from './tileSvg';

const ZOOM = 7;
const renderTile = createTileRenderer(bundledGeometry, ZOOM);
const tiles = listTiles(bundledGeometry, ZOOM);

test.each([
  ['Lake Michigan', 42.5, -87.1, 'water'],
  ['the Canadian side of Lake Ontario', 43.6, -78.9, 'water'],
  ['the Pacific off Los Angeles', 33.5, -119.6, 'water'],
  ['rural Nevada', 38.2, -116.4, 'land'],
  ['rural Ontario', 45.6, -78.4, 'land'],
])(
  'the tile of %s is rendered and shows its surface',
  async (_name, lat, lng, expectedSurface) => {
    const position = projectCoordinates({lat, lng}).map(
      value => value * 2 ** ZOOM,
    );
    const tile = position.map(Math.floor);
    const [left, top] = position.map(value =>
      Math.floor((value % 1) * TILE_SIZE),
    );
    const pixel = await sharp(Buffer.from(renderTile(tile)))
      .extract({left, top, width: 1, height: 1})
      .raw()
      .toBuffer();
    expect(`#${pixel.toString('hex', 0, 3)}`).toBe(
      MAP_COLORS.light[expectedSurface],
    );
    expect(tiles).toContainEqual(tile);
  },
);
