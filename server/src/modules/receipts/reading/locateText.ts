import type {RunTask} from './ocrThread';
import {
  SIZE_MULTIPLE,
  type TextArea,
} from '../../../integrations/ocr/detectText';
import type {GrayImage} from '../../../integrations/ocr/grayImage';
import {getImageBounds, type Bounds} from '../../../integrations/ocr/textBox';

const OVERVIEW_PIXEL_COUNTS = [200_000, 450_000];
const MAX_OVERVIEW_SIDE = 4096;
/** Thinner components mean that the overview is too small to show every row. */
const MIN_OVERVIEW_THICKNESS = 3.5;

/** Returns an upper and a lower tile, one for each thread. At `scale`, the upper tile needs no padding. */
function splitBounds(bounds: Bounds, scale: number): Bounds[] {
  const step = SIZE_MULTIPLE / scale;
  const borderY =
    bounds.top + step * Math.round((bounds.bottom - bounds.top) / 2 / step);
  return [
    {...bounds, bottom: borderY},
    {...bounds, top: borderY},
  ];
}

/** Finds the text in a reduced overview of `image`, rotated by `viewAngle`. Returns null if there is none. */
export async function locateText(
  runTask: RunTask,
  image: GrayImage,
  viewAngle: number,
): Promise<TextArea | null> {
  const {width, height} = image;
  let area = null;
  for (const pixelCount of OVERVIEW_PIXEL_COUNTS) {
    const scale = Math.min(
      2,
      Math.sqrt(pixelCount / (width * height)),
      MAX_OVERVIEW_SIDE / Math.max(width, height),
    );
    const axesByTile = await Promise.all(
      splitBounds(getImageBounds(image, viewAngle), scale).map(bounds =>
        runTask('detectAxes', image, viewAngle, bounds, scale),
      ),
    );
    area = await runTask('findTextArea', image, axesByTile.flat());
    if (area && area.textThickness * scale >= MIN_OVERVIEW_THICKNESS) {
      break;
    }
  }
  return area;
}
