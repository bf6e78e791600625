import {maxBy, median, sumBy} from 'es-toolkit';
import type {DetectedPage} from './detectPage';
import type {RunTask} from './ocrThread';
import type {ReadingPass} from './readingPasses';
import type {DecodedText} from '../../../integrations/ocr/decodeText';
import type {CropVariant} from '../../../integrations/ocr/recognizeText';
import {
  extendBoxLeft,
  getBoxWidth,
  getCenterY,
  type TextBox,
} from '../../../integrations/ocr/textBox';

export type DecodedBox = TextBox & DecodedText;

/** A reading with a lower mean probability is not text. */
export const MIN_TEXT_PROBABILITY = 0.5;
const NUMBER_PATTERN = /[.,/-] ?\d\d|\d{9}/;
/** A date at the start of a box, whose month can have lost a digit or both. */
const TRUNCATED_DATE_PATTERN = /^\D?[012]?(?<dayAndYear>\/\d\d?\/\d\d)/;
/** In box heights; about three characters. */
const DATE_MARGIN = 1.3;
const MIN_EXTENDED_DATE_CONFIDENCE = 0.7;
const MIN_PITCH_SAMPLE_LENGTH = 8;
/** A separator or masked card number. Its asterisks have a low probability in every crop. */
const ASTERISK_RUN_PATTERN = /^(?=(?:.*\*){3})[*XKAx. ]{8,}\d{0,4}$/;

/** Returns the median width of a character in image pixels, or null if no box is long enough to tell. */
export function measureCharacterPitch(boxes: DecodedBox[]): number | null {
  // A box's margins add about one character.
  const pitches = boxes
    .filter(({text}) => text.length >= MIN_PITCH_SAMPLE_LENGTH)
    .map(box => getBoxWidth(box) / (box.text.length + 1));
  return pitches.length > 0 ? median(pitches) : null;
}

/** Returns the reading whose numbers the other readings support most, with the others as its alternatives. */
function mergeReadings(readings: DecodedText[]): DecodedText {
  const getNumbers = ({text}: DecodedText): string =>
    text.replace(/[^\d.]/g, '');
  const bestReading = maxBy(
    readings,
    reading =>
      reading.meanProbability +
      sumBy(readings, other =>
        getNumbers(other) === getNumbers(reading) ? other.confidence : 0,
      ),
  )!;
  return {
    ...bestReading,
    alternatives: readings
      .flatMap(({text, confidence, alternatives}) => [
        {text, confidence},
        ...alternatives,
      ])
      .filter(({text}) => text !== bestReading.text),
  };
}

/** Detection can end a box at a shadow's edge or a faint digit. Reads a truncated date again with a left margin. */
async function extendTruncatedDate(
  runTask: RunTask,
  {image, area, boxes}: DetectedPage,
  box: DecodedBox,
  {crops}: ReadingPass,
): Promise<DecodedBox> {
  const dayAndYear = TRUNCATED_DATE_PATTERN.exec(box.text)?.groups!.dayAndYear;
  if (!dayAndYear) {
    return box;
  }
  // The margin stops at the previous box, whose last digit would join the month.
  const previousBoxes = boxes.filter(
    other =>
      other.left < box.left &&
      Math.abs(getCenterY(other, other.right) - getCenterY(box, box.left)) <
        box.height / 2,
  );
  const extendedBox = extendBoxLeft(
    box,
    Math.max(
      box.left - DATE_MARGIN * box.height,
      ...previousBoxes.map(({right}) => Math.min(right, box.left)),
    ),
  );
  const readings = await Promise.all(
    crops.map(crop =>
      runTask('recognizeBox', image, area.textAngle, extendedBox, {
        ...crop,
        removesShadows: true,
      }),
    ),
  );
  const datePattern = new RegExp(`^\\D*(?:0?[1-9]|1[012])${dayAndYear}`);
  const dateReadings = readings.filter(
    ({text, confidence}) =>
      datePattern.test(text) && confidence >= MIN_EXTENDED_DATE_CONFIDENCE,
  );
  return dateReadings.length > 0
    ? {...extendedBox, ...mergeReadings(dateReadings)}
    : box;
}

/** Tests whether another crop can still change the result of `readings`. */
function needsAnotherCrop(
  [first, second]: [DecodedText, ...DecodedText[]],
  {minConfidence}: ReadingPass,
): boolean {
  const hasNumber = NUMBER_PATTERN.test(first.text);
  if (!second) {
    return (
      Math.min(hasNumber ? first.confidence : 1, first.meanProbability) <
        minConfidence && !ASTERISK_RUN_PATTERN.test(first.text)
    );
  }
  const isLegible =
    Math.max(first.meanProbability, second.meanProbability) >=
    MIN_TEXT_PROBABILITY;
  // Even equal readings of a number can be wrong, and the arithmetic needs its alternatives.
  return hasNumber || (isLegible && first.text !== second.text);
}

export async function readBox(
  runTask: RunTask,
  page: DetectedPage,
  box: TextBox,
  pass: ReadingPass,
): Promise<DecodedBox> {
  const [firstCrop, ...otherCrops] = pass.crops;
  const recognizeCrop = (crop: CropVariant): Promise<DecodedText> =>
    runTask('recognizeBox', page.image, page.area.textAngle, box, crop);
  const readings: [DecodedText, ...DecodedText[]] = [
    page.probeReadings?.get(box) ?? (await recognizeCrop(firstCrop)),
  ];
  for (const crop of otherCrops) {
    if (needsAnotherCrop(readings, pass)) {
      readings.push(await recognizeCrop(crop));
    }
  }
  return extendTruncatedDate(
    runTask,
    page,
    {...box, ...mergeReadings(readings)},
    pass,
  );
}
