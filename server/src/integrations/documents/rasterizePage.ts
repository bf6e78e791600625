import {minBy, range} from 'es-toolkit';
import sharp from 'sharp';
import type {GrayImage} from '../ocr/grayImage';
import {hasInk, markStruckPrices} from '../ocr/inspectInk';
import {getCenterY, type RecognizedBox} from '../ocr/textBox';
import {DocumentError} from './documentError';
import {readOutput, type Pdfium} from './pdfium';
import {
  assertPageCount,
  MAX_PAGE_HEIGHT,
  type RenderedPage,
} from './renderedPage';

export interface PageSize {
  width: number;
  height: number;
}

const FPDF_BITMAP_BGR = 2;
const FPDF_REVERSE_BYTE_ORDER = 0x10;
const CHANNEL_COUNT = 3;
const WHITE = 0xffffffff;
const CUT_SEARCH_ROW_COUNT = 300;
/** The blank rows that a cut prefers on each side. */
const CUT_MARGIN = 5;
/** Bounds the grammar's work, which is quadratic in the boxes of a page. */
const MAX_BOX_COUNT = 1200;

/** Returns the RGB pixels of `rowCount` rows from `top`. Annotations and forms are not drawn. */
function renderRows(
  library: Pdfium,
  page: number,
  {width, height}: PageSize,
  top: number,
  rowCount: number,
): Uint8Array {
  const stride = CHANNEL_COUNT * width;
  return new Uint8Array(
    readOutput(library, stride * rowCount, pointer => {
      const bitmap = library.FPDFBitmap_CreateEx(
        width,
        rowCount,
        FPDF_BITMAP_BGR,
        pointer,
        stride,
      );
      library.FPDFBitmap_FillRect(bitmap, 0, 0, width, rowCount, WHITE);
      library.FPDF_RenderPageBitmap(
        bitmap,
        page,
        0,
        -top,
        width,
        height,
        0,
        FPDF_REVERSE_BYTE_ORDER,
      );
      library.FPDFBitmap_Destroy(bitmap);
    }),
  );
}

function convertToGray(rgbPixels: Uint8Array, width: number): GrayImage {
  const pixels = new Uint8Array(rgbPixels.length / CHANNEL_COUNT);
  for (let index = 0; index < pixels.length; index++) {
    const offset = CHANNEL_COUNT * index;
    pixels[index] =
      (rgbPixels[offset]! +
        2 * rgbPixels[offset + 1]! +
        rgbPixels[offset + 2]!) /
      4;
  }
  return {pixels, width, height: pixels.length / width};
}

/** Returns the row near the bottom of `image` that crosses the fewest edges. */
function findCutRow({pixels, width, height}: GrayImage): number {
  return minBy(
    range(height - CUT_MARGIN, height - CUT_SEARCH_ROW_COUNT, -2),
    row => {
      let variation = 0;
      for (
        let index = (row - CUT_MARGIN) * width;
        index < (row + CUT_MARGIN) * width;
        index++
      ) {
        variation += Math.abs(pixels[index]! - pixels[index - 1]!);
      }
      return variation;
    },
  )!;
}

/**
 * Renders a PDFium page at `size`, cut between rows of text if it is tall.
 * Each image keeps those of `boxes` that are visible on it.
 */
export async function rasterizePage(
  library: Pdfium,
  page: number,
  size: PageSize,
  boxes: RecognizedBox[],
): Promise<RenderedPage[]> {
  const {width} = size;
  const pages: RenderedPage[] = [];
  assertPageCount(size.height / MAX_PAGE_HEIGHT);
  for (let top = 0; top < size.height;) {
    const rowCount = Math.min(MAX_PAGE_HEIGHT, size.height - top);
    const rgbPixels = renderRows(library, page, size, top, rowCount);
    const grayImage = convertToGray(rgbPixels, width);
    const height =
      top + rowCount < size.height ? findCutRow(grayImage) : rowCount;
    const visibleBoxes = boxes
      .map(box => ({...box, centerYs: box.centerYs.map(y => y - top)}))
      .filter(
        box =>
          getCenterY(box) >= 0 &&
          getCenterY(box) < height &&
          hasInk(grayImage, box),
      );
    if (visibleBoxes.length > MAX_BOX_COUNT) {
      throw new DocumentError(
        'too_large',
        `page must have at most ${MAX_BOX_COUNT} text runs, received ${visibleBoxes.length}`,
      );
    }
    pages.push({
      image: await sharp(
        rgbPixels.subarray(0, CHANNEL_COUNT * width * height),
        {
          raw: {width, height, channels: CHANNEL_COUNT},
        },
      )
        .jpeg({quality: 88})
        .toBuffer(),
      imageWidth: width,
      imageHeight: height,
      textAngle: 0,
      boxes: markStruckPrices(grayImage, 0, visibleBoxes),
    });
    top += height;
  }
  assertPageCount(pages.length);
  return pages;
}
