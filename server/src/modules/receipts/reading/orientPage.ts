import {sumBy} from 'es-toolkit';
import {detectPage, type DetectedPage} from './detectPage';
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

const OVERVIEW_PIXEL_COUNTS = [200_000, 450_000];
/** Thinner components mean that the overview is too small to show every row. */
const MIN_OVERVIEW_THICKNESS = 3.5;
const PROBE_BOX_COUNT = 8;
const MIN_UPRIGHT_SCORE = 0.9;

async function locateText(
  runTask: RunTask,
  image: GrayImage,
  viewAngle: number,
): Promise<TextArea | null> {
  let area = null;
  for (const pixelCount of OVERVIEW_PIXEL_COUNTS) {
    area = await runTask('locateText', image, viewAngle, pixelCount);
    if (
      area &&
      area.textThickness * area.overviewScale >= MIN_OVERVIEW_THICKNESS
    ) {
      break;
    }
  }
  return area;
}

/** Returns `page` rotated by 180 degrees. */
function invertPage({image, area, boxes}: DetectedPage): DetectedPage {
  return {
    image,
    area: {
      ...area,
      left: -area.right,
      top: -area.bottom,
      right: -area.left,
      bottom: -area.top,
      textAngle: area.textAngle + Math.PI,
    },
    boxes: boxes.map(({left, right, height, centerYs}) => ({
      left: -right,
      right: -left,
      height,
      centerYs: centerYs.map(y => -y).reverse(),
    })),
  };
}

async function readProbeBoxes(
  runTask: RunTask,
  {image, area, boxes}: DetectedPage,
  pass: ReadingPass,
): Promise<Map<TextBox, DecodedText>> {
  // Boxes of about a dozen characters are cheap, and unlike prices they rarely
  // read well both ways. Upper boxes rank first because the footer is often skipped.
  const getProbeRank = (box: TextBox): number =>
    Math.abs(getBoxWidth(box) / box.height - 6) +
    (6 * (getCenterY(box) - area.top)) / (area.bottom - area.top);
  return new Map(
    await Promise.all(
      boxes
        .toSorted((left, right) => getProbeRank(left) - getProbeRank(right))
        .slice(0, PROBE_BOX_COUNT)
        .map(
          async box =>
            [
              box,
              await runTask(
                'recognizeBox',
                image,
                area.textAngle,
                box,
                pass.crops[0],
              ),
            ] as const,
        ),
    ),
  );
}

/** Returns how well the boxes read, from 0 to 1. */
function scoreOrientation(probeReadings: Map<TextBox, DecodedText>): number {
  return (
    sumBy(
      [...probeReadings],
      ([box, {text, meanProbability}]) =>
        meanProbability *
        Math.min(1, (text.length * box.height) / getBoxWidth(box)),
    ) / PROBE_BOX_COUNT
  );
}

/**
 * Detects the text of `image` in the orientation in which it reads best, or
 * returns null if there is none. The model can take the columns of a sideways
 * receipt for rows, so a page that reads badly is also viewed from the side.
 */
export async function orientPage(
  runTask: RunTask,
  image: GrayImage,
  pass: ReadingPass,
): Promise<DetectedPage | null> {
  let bestPage = null;
  let bestScore = 0;
  for (const viewAngle of [0, Math.PI / 2]) {
    const area = await locateText(runTask, image, viewAngle);
    if (!area) {
      continue;
    }
    const detectedPage = {
      image,
      area,
      boxes: await detectPage(runTask, image, area, pass),
    };
    for (const page of [detectedPage, invertPage(detectedPage)]) {
      const probeReadings = await readProbeBoxes(runTask, page, pass);
      const score = scoreOrientation(probeReadings);
      if (score >= MIN_UPRIGHT_SCORE) {
        return {...page, probeReadings};
      }
      if (score > bestScore) {
        bestPage = {...page, probeReadings};
        bestScore = score;
      }
    }
  }
  return bestPage;
}
