/** One byte per pixel, in shared memory so that threads read it without a copy. */
export interface GrayImage {
  pixels: Uint8Array;
  width: number;
  height: number;
}

function interpolatePixel(
  {pixels, width, height}: GrayImage,
  x: number,
  y: number,
): number {
  const clampedX = Math.max(0, Math.min(width - 1.001, x - 0.5));
  const clampedY = Math.max(0, Math.min(height - 1.001, y - 0.5));
  const column = Math.floor(clampedX);
  const row = Math.floor(clampedY);
  const index = row * width + column;
  const xFraction = clampedX - column;
  const upper =
    pixels[index]! + (pixels[index + 1]! - pixels[index]!) * xFraction;
  const lower =
    pixels[index + width]! +
    (pixels[index + width + 1]! - pixels[index + width]!) * xFraction;
  return upper + (lower - upper) * (clampedY - row);
}

/** A grid of samples in page coordinates. Each column has its own top, so a grid can follow a curved row. */
export interface SampleGrid {
  left: number;
  columnTops: number[];
  rowCount: number;
  columnStep: number;
  rowStep: number;
}

/** Rotates, crops and scales in one pass. Returns brightness in row-major order; edge pixels repeat outside the image. */
export function sampleImage(
  image: GrayImage,
  textAngle: number,
  {left, columnTops, rowCount, columnStep, rowStep}: SampleGrid,
): Float32Array {
  const columnCount = columnTops.length;
  const samples = new Float32Array(columnCount * rowCount);
  const cosine = Math.cos(textAngle);
  const sine = Math.sin(textAngle);
  // A single tap would skip thin strokes in a strong reduction.
  const tapOffset = rowStep > 1.5 ? rowStep / 4 : 0;
  for (let row = 0; row < rowCount; row++) {
    for (let column = 0; column < columnCount; column++) {
      const pageX = left + (column + 0.5) * columnStep;
      const pageY = columnTops[column]! + (row + 0.5) * rowStep;
      const x = pageX * cosine - pageY * sine;
      const y = pageX * sine + pageY * cosine;
      samples[row * columnCount + column] =
        tapOffset === 0
          ? interpolatePixel(image, x, y)
          : (interpolatePixel(image, x - tapOffset, y - tapOffset) +
              interpolatePixel(image, x + tapOffset, y - tapOffset) +
              interpolatePixel(image, x - tapOffset, y + tapOffset) +
              interpolatePixel(image, x + tapOffset, y + tapOffset)) /
            4;
    }
  }
  return samples;
}
