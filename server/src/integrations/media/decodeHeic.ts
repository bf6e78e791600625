import {mapValues} from 'es-toolkit';
import sharp, {type Metadata, type Sharp} from 'sharp';
import {
  HeifReader,
  type Tile,
  type Tiling,
  type Transformation,
} from './HeifReader';
import {
  assertFrameSize,
  assertPixelCount,
  calculateStoredScale,
} from './imageLimits';

const STRIP_HEIGHT = 256;

/** Yields each row of pixels in one reused buffer, and holds one row of tiles at a time. */
function* readRows(
  reader: HeifReader,
  {width, tileWidth, tileHeight}: Tiling,
  channelCount: 3 | 4,
): Generator<Uint8Array, void> {
  const columnCount = Math.ceil(width / tileWidth);
  const tileRowByteSize = tileWidth * channelCount;
  const row = Buffer.alloc(columnCount * tileRowByteSize);
  for (let tileRowIndex = 0; ; tileRowIndex++) {
    const tiles: Tile[] = [];
    try {
      while (tiles.length < columnCount) {
        tiles.push(reader.decodeTile(tiles.length, tileRowIndex, channelCount));
      }
      for (let rowIndex = 0; rowIndex < tileHeight; rowIndex++) {
        for (const [columnIndex, tile] of tiles.entries()) {
          row.set(tile.getRow(rowIndex), columnIndex * tileRowByteSize);
        }
        yield row.subarray(0, width * channelCount);
      }
    } finally {
      tiles.forEach(tile => tile.release());
    }
  }
}

async function readScaledImage(
  reader: HeifReader,
  tiling: Tiling,
  channels: 3 | 4,
  scale: number,
): Promise<Sharp> {
  const width = Math.floor(tiling.width * scale);
  const height = Math.floor(tiling.height * scale);
  const pixels = Buffer.alloc(width * height * channels);
  const rowByteSize = tiling.width * channels;
  const strip = Buffer.alloc(
    rowByteSize * Math.min(tiling.height, Math.ceil(STRIP_HEIGHT / scale)),
  );
  const rows = readRows(reader, tiling, channels);
  try {
    for (let top = 0; top < height; top += STRIP_HEIGHT) {
      const bottom = Math.min(top + STRIP_HEIGHT, height);
      const rowCount = Math.round(bottom / scale) - Math.round(top / scale);
      for (let rowIndex = 0; rowIndex < rowCount; rowIndex++) {
        strip.set(rows.next().value!, rowIndex * rowByteSize);
      }
      const scaledStrip = await sharp(
        strip.subarray(0, rowCount * rowByteSize),
        {
          raw: {width: tiling.width, height: rowCount, channels},
        },
      )
        .resize(width, bottom - top, {fit: 'fill'})
        .raw()
        .toBuffer();
      pixels.set(scaledStrip, top * width * channels);
    }
  } finally {
    rows.return();
  }
  return sharp(pixels, {raw: {width, height, channels}});
}

/** Each step is rendered, because sharp applies one pipeline's operations in an order of its own. */
async function transformImage(
  image: Sharp,
  transformation: Transformation,
  scale: number,
): Promise<Sharp> {
  if (transformation.type === 'rotate') {
    image.rotate(transformation.clockwiseDegrees);
  } else if (transformation.type === 'crop') {
    image.extract(
      mapValues(transformation.region, length => Math.floor(length * scale)),
    );
  } else {
    image[transformation.type]();
  }
  const {
    data,
    info: {width, height, channels},
  } = await image.raw().toBuffer({resolveWithObject: true});
  return sharp(data, {raw: {width, height, channels}});
}

/**
 * Returns a HEIC image upright and at its stored size. Phones encode a grid of small tiles, so decoding
 * and shrinking it strip by strip takes a fraction of the 600 MB that 48 megapixels take at once.
 */
export async function decodeHeic(
  bytes: Uint8Array,
  metadata: Metadata,
): Promise<Sharp> {
  const reader = new HeifReader();
  try {
    const tiling = reader.openFile(bytes);
    // `metadata` has the size after cropping.
    assertPixelCount(tiling);
    assertFrameSize({
      ...metadata,
      width: Math.ceil(tiling.width / tiling.tileWidth) * tiling.tileWidth,
      height: tiling.tileHeight,
    });
    const scale = calculateStoredScale(tiling);
    let image = await readScaledImage(
      reader,
      tiling,
      metadata.hasAlpha ? 4 : 3,
      scale,
    );
    for (const transformation of reader.listTransformations(tiling)) {
      image = await transformImage(image, transformation, scale);
    }
    return image;
  } finally {
    reader.close();
  }
}
