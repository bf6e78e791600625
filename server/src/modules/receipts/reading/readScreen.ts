import {median} from 'es-toolkit';
import {sampleImage, type GrayImage} from '../../../integrations/ocr/grayImage';
import {markStruckPrices} from '../../../integrations/ocr/inspectInk';
import {getImageBounds} from '../../../integrations/ocr/textBox';
import {detectPage, type DetectedPage} from './detectPage';
import type {RunTask} from './ocrThread';
import {SCREEN_PASS} from './readingPasses';
import {readPage, type DecodedPage} from './readPage';

/** In radians; the error of the estimated angle of level text. */
const MAX_RENDERED_SKEW = 0.03;
const MIN_BACKGROUND_SHARE = 0.55;
const SAMPLE_GRID_SIZE = 40;
/** Sizes in pixels of the detection model's input. This width suits a phone's screen. */
const DETECTION_WIDTH = 720;
const MIN_BOX_HEIGHT = 17;
const SMALL_TEXT_MAGNIFICATION = 2;

/** Tests for level text on one or two exact background colors, which a camera's noise and lighting rule out. */
export function isRenderedImage({image, area}: DetectedPage): boolean {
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

/** Returns the angle of the text, which is an exact quarter turn in a rendered image. */
export function getScreenAngle(page: DetectedPage): number {
  const {textAngle} = page.area;
  return isRenderedImage(page)
    ? Math.round(textAngle / (Math.PI / 2)) * (Math.PI / 2)
    : textAngle;
}

/** Reads the proportional text of a screen or page, light or dark, down to `bottom`. */
export async function readScreen(
  runTask: RunTask,
  image: GrayImage,
  textAngle: number,
  bottom?: number,
): Promise<DecodedPage> {
  const bounds = getImageBounds(image, textAngle);
  const scale = DETECTION_WIDTH / (bounds.right - bounds.left);
  const detectText = async (magnification: number): Promise<DetectedPage> => {
    const area = {
      ...bounds,
      bottom: bottom ?? bounds.bottom,
      textAngle,
      textThickness: SCREEN_PASS.textThickness / (scale * magnification),
    };
    return {
      image,
      area,
      boxes: await detectPage(runTask, image, area, SCREEN_PASS),
    };
  };
  let page = await detectText(1);
  if (
    bottom === undefined &&
    scale * median(page.boxes.map(box => box.height)) < MIN_BOX_HEIGHT
  ) {
    page = await detectText(SMALL_TEXT_MAGNIFICATION);
  }
  const reading = await readPage(runTask, page, SCREEN_PASS);
  return {...reading, boxes: markStruckPrices(image, textAngle, reading.boxes)};
}
