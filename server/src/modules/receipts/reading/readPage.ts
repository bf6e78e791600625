import {median, sortBy, sumBy} from 'es-toolkit';
import type {DetectedPage} from './detectPage';
import type {RunTask} from './ocrThread';
import {classifyLabel} from '../grammar/labels';
import {
  measureCharacterPitch,
  MIN_TEXT_PROBABILITY,
  readBox,
  type DecodedBox,
} from './readBox';
import {createFooterCrop, type ReadingPass} from './readingPasses';
import type {DecodedText} from '../../../integrations/ocr/decodeText';
import {
  getBoxWidth,
  getCenterY,
  type Reading,
  type RecognizedPage,
  type TextBox,
} from '../../../integrations/ocr/textBox';

export interface DecodedPage extends RecognizedPage {
  boxes: DecodedBox[];
}

/** In text heights. A box that is smaller on both sides is noise. */
const MIN_BOX_SIZE = 0.5;
const MAX_STACKED_ROW_COUNT = 4;
const MIN_STACKED_ROW_PROBABILITY = 0.75;
const MIN_HEADING_PROBABILITY = 0.93;
const MIN_HEADING_LENGTH = 8;
/** More than the threads, so that a finished thread finds a queued box. */
const CONCURRENT_BOX_COUNT = 5;
/** In box heights. */
const FOOTER_MARGIN = 4;
/** In box heights. A narrower box costs little, and is usually a field. */
const MIN_SKIMMED_WIDTH = 2.5;
const AMOUNT_PATTERN = /[.,] ?\d\d(?!\d)/;
/** Footer text that must be exact: an amount, date, time or transaction number, or a sign of a non-purchase. */
const FOOTER_FIELD_PATTERN =
  /\d[.:/] ?\d\d?(?!\d)|\d-\d\d?-\d|\b20\d\d\b|^[\d ]{3,20}$|\b(?:TRA?N|TRX|TXN|TICKET|REC|RFN|TC ?#|TR ?#).*\d|V[O0].?D|SUSP|CANCE|DECL|NPAID/i;

export function hasAmount({text}: Reading): boolean {
  return AMOUNT_PATTERN.test(text);
}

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
    !hasAmount(whole)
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
  const lastAmountBox = boxes.findLast(hasAmount);
  const bottom = lastAmountBox
    ? getCenterY(lastAmountBox) + FOOTER_MARGIN * lastAmountBox.height
    : Infinity;
  return {...page, boxes: page.boxes.filter(box => getCenterY(box) < bottom)};
}

/** Reads a narrow crop of `box`, and the usual crops only if that shows a field. */
async function readFooterBox(
  runTask: RunTask,
  page: DetectedPage,
  box: TextBox,
  pass: ReadingPass,
  textHeight: number,
  characterPitch: number,
): Promise<DecodedBox[]> {
  const reading =
    page.probeReadings?.get(box) ??
    (await runTask(
      'recognizeBox',
      page.image,
      page.area.textAngle,
      box,
      createFooterCrop(characterPitch / box.height),
    ));
  return FOOTER_FIELD_PATTERN.test(reading.text)
    ? readRowsOfBox(runTask, page, box, pass, textHeight)
    : [{...box, ...reading}];
}

/** Reads from top to bottom. The footer starts at the first tender or change below a total. */
export async function readPage(
  runTask: RunTask,
  page: DetectedPage | null,
  pass: ReadingPass,
): Promise<DecodedPage> {
  if (!page) {
    return {imageWidth: 0, imageHeight: 0, textAngle: 0, boxes: []};
  }
  const textHeight = median(page.boxes.map(box => box.height));
  const unreadBoxes = sortBy(
    page.boxes.filter(
      box =>
        Math.max(box.height, getBoxWidth(box)) >= MIN_BOX_SIZE * textHeight,
    ),
    [getCenterY],
  );
  const pendingReadings: Promise<DecodedBox[]>[] = [];
  const boxes: DecodedBox[] = [];
  let hasTotal = false;
  /** The character pitch above the footer, or null until the footer starts. */
  let bodyPitch: number | null = null;
  // Results are consumed in order, so the start of the footer does not depend on thread timing.
  while (unreadBoxes.length + pendingReadings.length > 0) {
    for (const box of unreadBoxes.splice(
      0,
      CONCURRENT_BOX_COUNT - pendingReadings.length,
    )) {
      pendingReadings.push(
        bodyPitch && getBoxWidth(box) >= MIN_SKIMMED_WIDTH * box.height
          ? readFooterBox(runTask, page, box, pass, textHeight, bodyPitch)
          : readRowsOfBox(runTask, page, box, pass, textHeight),
      );
    }
    // Marks the readings as handled, since the loop awaits none after a failure.
    void Promise.allSettled(pendingReadings);
    for (const box of await pendingReadings.shift()!) {
      if (box.meanProbability >= MIN_TEXT_PROBABILITY) {
        const kind = classifyLabel(box.text);
        if (
          pass.skimsFooter &&
          hasTotal &&
          (kind === 'tender' || kind === 'change')
        ) {
          bodyPitch ??= measureCharacterPitch(boxes);
        }
        hasTotal ||= kind === 'total' || kind === 'subtotal';
        boxes.push(box);
      }
    }
  }
  return {
    imageWidth: page.image.width,
    imageHeight: page.image.height,
    textAngle: page.area.textAngle,
    boxes,
  };
}
