import {mkdir, rename, rm} from 'node:fs/promises';
import {availableParallelism} from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import {exitWithError} from '../../server/src/startupError';
import {bundledGeometry} from '../../src/components/map/bundledGeometry';
import {MIN_ZOOM} from '../../src/components/map/viewport';
import {createTileRenderer, listTiles} from './tileSvg';

const MAX_TILE_ZOOM = 9;
const OUTPUT_DIRECTORY = path.join(__dirname, '../../build/map-tiles');
/** Renamed when complete, because an iOS debug build reuses any existing output directory. */
const TEMPORARY_DIRECTORY = `${OUTPUT_DIRECTORY}.partial`;

async function writeTile(svg: string, filePath: string): Promise<void> {
  await mkdir(path.dirname(filePath), {recursive: true});
  await sharp(Buffer.from(svg))
    .png({colors: 16, dither: 0, effort: 4})
    .toFile(filePath);
}

async function renderTiles(): Promise<void> {
  await rm(TEMPORARY_DIRECTORY, {recursive: true, force: true});
  for (let zoom = MIN_ZOOM; zoom <= MAX_TILE_ZOOM; zoom++) {
    const renderTile = createTileRenderer(bundledGeometry, zoom);
    const tiles = listTiles(bundledGeometry, zoom);
    const tileQueue = tiles.values();
    await Promise.all(
      Array.from({length: availableParallelism()}, async () => {
        for (const tile of tileQueue) {
          await writeTile(
            renderTile(tile),
            path.join(TEMPORARY_DIRECTORY, `${zoom}/${tile.join('/')}.png`),
          );
        }
      }),
    );
    console.log(`Rendered ${tiles.length} tiles at zoom ${zoom}`);
  }
  await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
  await rename(TEMPORARY_DIRECTORY, OUTPUT_DIRECTORY);
}

renderTiles().catch(exitWithError);
