import type {RunTask} from './ocrThread';
import type {ReadingPass} from './readingPasses';
import type {DecodedText} from '../../../integrations/ocr/decodeText';
import type {TextArea} from '../../../integrations/ocr/detectText';
import type {GrayImage} from '../../../integrations/ocr/grayImage';
import {
  getBoxWidth,
  getCenterY,
  type TextBox,
} from '../../../integrations/ocr/textBox';

export interface DetectedPage {
  image: GrayImage;
  area: TextArea;
  boxes: TextBox[];
  /** The first crop's reading of each box that was read to orient the page. */
  probeReadings?: Map<TextBox, DecodedText>;
  /** All four orientations have been tried. */
  isReoriented?: boolean;
}

const MAX_DETECTION_PIXEL_COUNT = 5_000_000;
const MAX_DETECTION_WIDTH = 1600;
/** Bounds the detection model's memory, which grows with its input. */
const MAX_TILE_PIXEL_COUNT = 300_000;
const TILE_OVERLAP = 40;
const MAX_BOX_COUNT = 1200;

function containsCenter(outer: TextBox, inner: TextBox): boolean {
  const x = (inner.left + inner.right) / 2;
  return (
    x > outer.left &&
    x < outer.right &&
    Math.abs(getCenterY(outer, x) - getCenterY(inner)) <
      0.3 * Math.min(outer.height, inner.height)
  );
}

function isTouching(left: TextBox, right: TextBox): boolean {
  const minHeight = Math.min(left.height, right.height);
  return (
    right.left < left.right &&
    right.right > left.right &&
    minHeight > 0.65 * Math.max(left.height, right.height) &&
    Math.abs(getCenterY(left, right.left) - getCenterY(right, right.left)) <
      0.25 * minHeight
  );
}

/** Joins overlapping boxes of one row, each of which would read the character that they share. */
function joinTouchingBoxes(boxes: TextBox[]): TextBox[] {
  const joinedBoxes: TextBox[] = [];
  for (const box of boxes.toSorted((left, right) => left.left - right.left)) {
    const previous = joinedBoxes.find(other => isTouching(other, box));
    if (!previous) {
      joinedBoxes.push({...box});
      continue;
    }
    const width = box.right - previous.left;
    const segmentCount = Math.ceil(width / (3 * previous.height));
    previous.centerYs = Array.from({length: segmentCount + 1}, (_, index) => {
      const x = previous.left + (width * index) / segmentCount;
      return getCenterY(x < previous.right ? previous : box, x);
    });
    previous.right = box.right;
    previous.height = Math.max(previous.height, box.height);
  }
  return joinedBoxes;
}

/** Detects in overlapping horizontal tiles, scaled so that text components are `textThickness` pixels thick. */
export async function detectPage(
  runTask: RunTask,
  image: GrayImage,
  area: TextArea,
  {textThickness, verticalStretch = 1, widensStrokes}: ReadingPass,
): Promise<TextBox[]> {
  const width = area.right - area.left;
  const height = area.bottom - area.top;
  const scale = Math.min(
    textThickness / area.textThickness,
    MAX_DETECTION_WIDTH / width,
    Math.sqrt(MAX_DETECTION_PIXEL_COUNT / (width * height)),
  );
  // An even count keeps two threads equally busy.
  const tileCount =
    2 *
    Math.ceil(
      (width * height * scale ** 2 * verticalStretch) /
        MAX_TILE_PIXEL_COUNT /
        2,
    );
  const tiles = await Promise.all(
    Array.from({length: tileCount}, async (_, tileIndex) => {
      const top = area.top + (height * tileIndex) / tileCount;
      const bottom = top + height / tileCount;
      const boxes = await runTask(
        'detectBoxes',
        image,
        {
          ...area,
          top: top - TILE_OVERLAP / scale,
          bottom: bottom + TILE_OVERLAP / scale,
        },
        scale,
        scale * verticalStretch,
        widensStrokes,
      );
      // Two tiles can disagree slightly about a center, so both keep a box on their border.
      return boxes.filter(
        box =>
          getCenterY(box) > top - box.height / 4 &&
          getCenterY(box) < bottom + box.height / 4,
      );
    }),
  );
  const boxes = tiles
    .flat()
    .sort((left, right) => getBoxWidth(right) - getBoxWidth(left))
    .slice(0, MAX_BOX_COUNT);
  return joinTouchingBoxes(
    boxes.filter(
      (box, index) =>
        !boxes.slice(0, index).some(widerBox => containsCenter(widerBox, box)),
    ),
  );
}
