import {median} from 'es-toolkit';
import {sampleImage, type GrayImage} from '../../../integrations/ocr/grayImage';
import {markStruckPrices} from '../../../integrations/ocr/inspectInk';
import type {TextArea} from '../../../integrations/ocr/detectText';
import {
  getCenterY,
  getImageBounds,
  type TextBox,
} from '../../../integrations/ocr/textBox';
import {countOrderSigns} from '../grammar/orders/orderSigns';
import {detectPage, type DetectedPage} from './detectPage';
import type {RunTask} from './ocrThread';
import {SCREEN_PASS} from './readingPasses';
import {readPage, type DecodedPage} from './readPage';

/** In radians; the error of the estimated angle of level text. */
const MAX_RENDERED_SKEW = 0.03;
const MIN_BACKGROUND_SHARE = 0.55;
const SAMPLE_GRID_SIZE = 40;
const EDGE_SAMPLE_STEP = 7;
const MIN_EDGE_RISE = 20;
const MAX_JPEG_ERROR = 5;
const MIN_EDGE_REGULARITY = 0.125;
/** Sizes in pixels of the detection model's input. This width suits a phone's screen. */
const DETECTION_WIDTH = 720;
const MIN_BOX_HEIGHT = 17;
const SMALL_TEXT_DETECTION_WIDTH = 1440;
const LOGO_DETECTION_WIDTHS = [416, 960];
/** In page widths. */
const LOGO_BAND_HEIGHT = 0.22;

/** Returns the share of antialiased pixels on vertical edges that recur below themselves. Print and scanning fray such edges. */
function measureEdgeRegularity({pixels, width}: GrayImage): number {
  let edgeCount = 0;
  let regularCount = 0;
  for (
    let index = 1;
    index < pixels.length - 3 * width;
    index += EDGE_SAMPLE_STEP
  ) {
    const pixel = pixels[index]!;
    const rise = pixel - pixels[index - 1]!;
    const nextRise = pixels[index + 1]! - pixel;
    if (
      rise * nextRise > 0 &&
      Math.min(Math.abs(rise), Math.abs(nextRise)) > MIN_EDGE_RISE
    ) {
      edgeCount++;
      regularCount += Number(
        [1, 2, 3].every(
          rowCount =>
            Math.abs(pixels[index + rowCount * width]! - pixel) <=
            MAX_JPEG_ERROR,
        ),
      );
    }
  }
  return edgeCount > 0 ? regularCount / edgeCount : 1;
}

/** Tests for level text on one or two exact background colors, which a camera's noise and lighting rule out. */
function isFlatImage({image, area}: DetectedPage): boolean {
  if (Math.abs(Math.sin(2 * area.textAngle)) > 2 * MAX_RENDERED_SKEW) {
    return false;
  }
  const samples = sampleImage(image, area.textAngle, {
    left: area.left,
    columnTops: Array(SAMPLE_GRID_SIZE).fill(area.top),
    rowCount: SAMPLE_GRID_SIZE,
    columnStep: (area.right - area.left) / SAMPLE_GRID_SIZE,
    rowStep: (area.bottom - area.top) / SAMPLE_GRID_SIZE,
  });
  const histogram = new Uint16Array(256);
  samples.filter(Number.isInteger).forEach(sample => histogram[sample]!++);
  const [first, second] = histogram.sort().reverse();
  return first! + second! >= MIN_BACKGROUND_SHARE * samples.length;
}

/** Tells a screenshot from a photo, and from a scan of paper, which is as flat. */
export function isRenderedImage(
  page: DetectedPage,
  reading: DecodedPage,
): boolean {
  return (
    isFlatImage(page) &&
    (countOrderSigns([reading]) > 0 ||
      measureEdgeRegularity(page.image) >= MIN_EDGE_REGULARITY)
  );
}

/** Returns the angle of the text, which is an exact quarter turn in a rendered image. */
export function getScreenAngle(page: DetectedPage): number {
  const {textAngle} = page.area;
  return isFlatImage(page)
    ? Math.round(textAngle / (Math.PI / 2)) * (Math.PI / 2)
    : textAngle;
}

async function detectText(
  runTask: RunTask,
  image: GrayImage,
  bounds: Omit<TextArea, 'textThickness'>,
  detectionWidth: number,
): Promise<DetectedPage> {
  const area = {
    ...bounds,
    textThickness:
      (SCREEN_PASS.textThickness * (bounds.right - bounds.left)) /
      detectionWidth,
  };
  return {
    image,
    area,
    boxes: await detectPage(runTask, image, area, SCREEN_PASS),
  };
}

/** Reads the proportional text of a screen or page, light or dark. */
export async function readScreen(
  runTask: RunTask,
  image: GrayImage,
  textAngle: number,
): Promise<DecodedPage> {
  const bounds = {...getImageBounds(image, textAngle), textAngle};
  let page = await detectText(runTask, image, bounds, DETECTION_WIDTH);
  const boxHeight =
    (median(page.boxes.map(box => box.height)) * DETECTION_WIDTH) /
    (bounds.right - bounds.left);
  if (page.boxes.length === 0 || boxHeight < MIN_BOX_HEIGHT) {
    page = await detectText(runTask, image, bounds, SMALL_TEXT_DETECTION_WIDTH);
  }
  const reading = await readPage(runTask, page, SCREEN_PASS);
  return {...reading, boxes: markStruckPrices(image, textAngle, reading.boxes)};
}

/** Yields readings of what the top of a page shows outside `textBoxes`, at scales that suit logos of different sizes. */
export async function* readLogos(
  runTask: RunTask,
  image: GrayImage,
  textBoxes: TextBox[],
): AsyncGenerator<DecodedPage> {
  const bounds = {
    ...getImageBounds(image, 0),
    bottom: LOGO_BAND_HEIGHT * image.width,
    textAngle: 0,
  };
  for (const detectionWidth of LOGO_DETECTION_WIDTHS) {
    const page = await detectText(runTask, image, bounds, detectionWidth);
    const boxes = page.boxes.filter(
      box =>
        !textBoxes.some(
          other =>
            other.left < box.right &&
            other.right > box.left &&
            Math.abs(getCenterY(other) - getCenterY(box)) < other.height,
        ),
    );
    yield readPage(runTask, {...page, boxes}, SCREEN_PASS);
  }
}
