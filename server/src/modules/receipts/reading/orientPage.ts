import {maxBy, sum} from 'es-toolkit';
import {detectPage, type DetectedPage} from './detectPage';
import {locateText} from './locateText';
import type {RunTask} from './ocrThread';
import type {ReadingPass} from './readingPasses';
import type {DecodedText} from '../../../integrations/ocr/decodeText';
import type {TextArea} from '../../../integrations/ocr/detectText';
import type {GrayImage} from '../../../integrations/ocr/grayImage';
import {
  getBoxWidth,
  getCenterY,
  getImageBounds,
  type TextBox,
} from '../../../integrations/ocr/textBox';

const PROBE_BOX_COUNT = 8;
/** The other probe boxes can be barcodes, rules or logos, which read badly in any orientation. */
const SCORED_BOX_COUNT = 6;
const MIN_UPRIGHT_SCORE = 0.92;
const MIN_LEGIBLE_SCORE = 0.78;
/** The overview overestimates the size of dense print by up to this factor. */
const DENSE_PRINT_MAGNIFICATION = 1.8;

interface ScoredPage extends DetectedPage {
  score: number;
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

/** Returns how well the most legible boxes read, from 0 to 1. */
function scoreOrientation(probeReadings: Map<TextBox, DecodedText>): number {
  const scores = [...probeReadings].map(
    ([box, {text, meanProbability}]) =>
      meanProbability *
      Math.min(1, (text.length * box.height) / getBoxWidth(box)),
  );
  return (
    sum(scores.sort((left, right) => right - left).slice(0, SCORED_BOX_COUNT)) /
    SCORED_BOX_COUNT
  );
}

/** Detects the text in `area`, and returns it upright or inverted, whichever reads better. */
async function detectAlongAxis(
  runTask: RunTask,
  image: GrayImage,
  area: TextArea,
  pass: ReadingPass,
): Promise<ScoredPage> {
  const detectedPage = {
    image,
    area,
    boxes: await detectPage(runTask, image, area, pass),
  };
  const candidates: ScoredPage[] = [];
  for (const page of [detectedPage, invertPage(detectedPage)]) {
    const probeReadings = await readProbeBoxes(runTask, page, pass);
    const score = scoreOrientation(probeReadings);
    candidates.push({...page, probeReadings, score});
    if (score >= MIN_UPRIGHT_SCORE) {
      break;
    }
  }
  return maxBy(candidates, ({score}) => score)!;
}

/** Tries all four orientations of the whole image at a higher resolution, whichever axis the overview found. */
export async function reorientPage(
  runTask: RunTask,
  {image, area}: DetectedPage,
  pass: ReadingPass,
): Promise<ScoredPage> {
  const candidates = await Promise.all(
    [area.textAngle, area.textAngle - Math.PI / 2].map(textAngle =>
      detectAlongAxis(
        runTask,
        image,
        {
          ...getImageBounds(image, textAngle),
          textAngle,
          textThickness: area.textThickness / DENSE_PRINT_MAGNIFICATION,
        },
        {...pass, widensStrokes: true},
      ),
    ),
  );
  return {...maxBy(candidates, ({score}) => score)!, isReoriented: true};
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
  const candidates: ScoredPage[] = [];
  for (const viewAngle of [0, Math.PI / 2]) {
    const area = await locateText(runTask, image, viewAngle);
    if (area) {
      const page = await detectAlongAxis(runTask, image, area, pass);
      if (page.score >= MIN_UPRIGHT_SCORE) {
        return page;
      }
      candidates.push(page);
    }
  }
  const bestPage = maxBy(candidates, ({score}) => score);
  if (!bestPage || bestPage.score >= MIN_LEGIBLE_SCORE) {
    return bestPage ?? null;
  }
  const reorientedPage = await reorientPage(runTask, bestPage, pass);
  return reorientedPage.score > bestPage.score
    ? reorientedPage
    : {...bestPage, isReoriented: true};
}
