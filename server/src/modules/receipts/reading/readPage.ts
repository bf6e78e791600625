import {limitAsync, median, sortBy, sumBy} from 'es-toolkit';
import type {DetectedPage} from './detectPage';
import type {RunTask} from './ocrThread';
import {TIME_PATTERN} from '../grammar/findPurchaseDate';
import {readBox, type DecodedBox} from './readBox';
import type {ReadingPass} from './readingPasses';
import type {DecodedText} from '../../../integrations/ocr/decodeText';
import {
  getCenterY,
  type RecognizedPage,
  type TextBox,
} from '../../../integrations/ocr/textBox';

const MIN_TEXT_PROBABILITY = 0.45;
const MAX_STACKED_ROW_COUNT = 4;
const MIN_STACKED_ROW_PROBABILITY = 0.75;
const MIN_HEADING_PROBABILITY = 0.93;
const MIN_HEADING_LENGTH = 8;
/** One more than the threads, so that a finished thread finds a queued box. */
const CONCURRENT_BOX_COUNT = 3;
/** This many consecutive boxes without an amount can be the start of the footer. */
const FOOTER_BOX_COUNT = 3;
/** Each check parses the whole page, so unlimited checks take minutes on a page of dense text. */
const MAX_COMPLETION_CHECK_COUNT = 60;
/** In box heights. */
const FOOTER_MARGIN = 4;
const AMOUNT_PATTERN = /[.,] ?\d\d(?!\d)/;

/** Detection can fuse the prices of tightly spaced rows. Returns the rows that `box` would then hold, or none. */
function splitStackedRows(box: TextBox, textHeight: number): TextBox[] {
  const rowCount = Math.round(box.height / textHeight);
  if (rowCount < 2 || rowCount > MAX_STACKED_ROW_COUNT) {
    return [];
  }
  const rowPitch = box.height / (rowCount + 0.2);
  return Array.from({length: rowCount}, (_, index) => ({
    ...box,
    height: 1.2 * rowPitch,
    centerYs: box.centerYs.map(
      y => y + (index - (rowCount - 1) / 2) * rowPitch,
    ),
  }));
}

function countLegibleCharacters({text, meanProbability}: DecodedText): number {
  return text.length * meanProbability ** 4;
}

async function readRowsOfBox(
  runTask: RunTask,
  page: DetectedPage,
  box: TextBox,
  pass: ReadingPass,
  textHeight: number,
): Promise<DecodedBox[]> {
  const whole = await readBox(runTask, page, box, pass);
  // A tall box that reads well is a heading. In a stack of prices, one row can read well alone.
  if (
    whole.meanProbability >= MIN_HEADING_PROBABILITY &&
    whole.text.length >= MIN_HEADING_LENGTH &&
    !AMOUNT_PATTERN.test(whole.text)
  ) {
    return [whole];
  }
  const rows = [];
  for (const rowBox of splitStackedRows(box, textHeight)) {
    const row = await readBox(runTask, page, rowBox, pass);
    if (row.meanProbability <= MIN_STACKED_ROW_PROBABILITY) {
      return [whole];
    }
    rows.push(row);
  }
  return sumBy(rows, countLegibleCharacters) >
    1.3 * countLegibleCharacters(whole)
    ? rows
    : [whole];
}

/** Returns `page` without the boxes that lie well below the last amount of an earlier reading. */
export function removeFooter(
  page: DetectedPage,
  {boxes}: RecognizedPage,
): DetectedPage {
  const lastAmountBox = boxes.findLast(({text}) => AMOUNT_PATTERN.test(text));
  const bottom = lastAmountBox
    ? getCenterY(lastAmountBox) + FOOTER_MARGIN * lastAmountBox.height
    : Infinity;
  return {...page, boxes: page.boxes.filter(box => getCenterY(box) < bottom)};
}

/** Reads from top to bottom. Skips the footer if `isComplete` accepts the boxes above it. */
export async function readPage(
  runTask: RunTask,
  page: DetectedPage | null,
  pass: ReadingPass,
  isComplete?: (partialPage: RecognizedPage) => Promise<boolean>,
): Promise<RecognizedPage> {
  if (!page) {
    return {imageWidth: 0, imageHeight: 0, textAngle: 0, boxes: []};
  }
  const recognizedPage: RecognizedPage = {
    imageWidth: page.image.width,
    imageHeight: page.image.height,
    textAngle: page.area.textAngle,
    boxes: [],
  };
  const textHeight = median(page.boxes.map(box => box.height));
  let unpricedBoxCount = 0;
  let checkCount = 0;
  let isFooterReached = false;
  const readings = sortBy(page.boxes, [getCenterY]).map(
    limitAsync(
      async (box: TextBox) =>
        isFooterReached
          ? []
          : readRowsOfBox(runTask, page, box, pass, textHeight),
      CONCURRENT_BOX_COUNT,
    ),
  );
  // Marks the readings as handled, since the loop awaits none after a failure or the footer.
  void Promise.allSettled(readings);
  for await (const rows of readings) {
    recognizedPage.boxes.push(
      ...rows.filter(row => row.meanProbability >= MIN_TEXT_PROBABILITY),
    );
    // A tax flag or currency sign in its own box is not footer text.
    unpricedBoxCount = rows.some(({text}) => AMOUNT_PATTERN.test(text))
      ? 0
      : unpricedBoxCount + rows.filter(({text}) => text.length > 2).length;
    // Until a time has been read, a date with a time can still follow and outrank the others.
    if (
      unpricedBoxCount >= FOOTER_BOX_COUNT &&
      recognizedPage.boxes.some(({text}) => TIME_PATTERN.test(text)) &&
      checkCount++ < MAX_COMPLETION_CHECK_COUNT &&
      (await isComplete?.(recognizedPage))
    ) {
      isFooterReached = true;
      break;
    }
  }
  return recognizedPage;
}
