import {detectPage} from './detectPage';
import type {RunTask} from './ocrThread';
import type {DetectedPage, ReadingPass} from './readPage';
import type {TextArea} from './recognition/detectText';
import type {GrayImage} from './recognition/grayImage';
import {sumBy} from './statistics';
import {getBoxWidth, type TextBox} from './textBox';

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

/** Returns `page` turned by half a turn. */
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

/** Returns how well a few boxes read, from 0 to 1. */
async function scoreOrientation(
  runTask: RunTask,
  {image, area, boxes}: DetectedPage,
  pass: ReadingPass,
): Promise<number> {
  // Boxes of about a dozen characters are cheap, and unlike prices they rarely read well both ways.
  const getProbeRank = (box: TextBox): number =>
    Math.abs(getBoxWidth(box) / box.height - 6);
  const scores = await Promise.all(
    boxes
      .toSorted((left, right) => getProbeRank(left) - getProbeRank(right))
      .slice(0, PROBE_BOX_COUNT)
      .map(async box => {
        const {text, meanProbability} = await runTask(
          'recognizeBox',
          image,
          area.textAngle,
          box,
          pass.crops[0],
        );
        return (
          meanProbability *
          Math.min(1, (text.length * box.height) / getBoxWidth(box))
        );
      }),
  );
  return sumBy(scores, score => score) / PROBE_BOX_COUNT;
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
      const score = await scoreOrientation(runTask, page, pass);
      if (score >= MIN_UPRIGHT_SCORE) {
        return page;
      }
      if (score > bestScore) {
        bestPage = page;
        bestScore = score;
      }
    }
  }
  return bestPage;
}
