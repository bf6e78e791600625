import type {RunTask} from './ocrThread';
import type {DecodedText} from './recognition/decodeText';
import type {TextArea} from './recognition/detectText';
import type {GrayImage} from './recognition/grayImage';
import type {CropVariant} from './recognition/recognizeText';
import {calculateMedian, maxBy, sumBy} from './statistics';
import type {RecognizedPage, TextBox} from './textBox';

export interface DetectedPage {
  image: GrayImage;
  area: TextArea;
  boxes: TextBox[];
}

export interface ReadingPass {
  /** The thickness to which text components are scaled for detection, in pixels. */
  textThickness: number;
  verticalStretch?: number;
  /** The first crop is always read, and the others only for a reading below `minConfidence`. */
  crops: [CropVariant, ...CropVariant[]];
  minConfidence: number;
}

type DecodedBox = TextBox & DecodedText;

const MIN_TEXT_PROBABILITY = 0.45;
const MAX_STACKED_ROW_COUNT = 4;

async function readBox(
  runTask: RunTask,
  {image, area}: DetectedPage,
  box: TextBox,
  {crops: [firstCrop, ...otherCrops], minConfidence}: ReadingPass,
): Promise<DecodedBox> {
  const recognizeCrop = (crop: CropVariant): Promise<DecodedText> =>
    runTask('recognizeBox', image, area.textAngle, box, crop);
  const firstReading = await recognizeCrop(firstCrop);
  const hasNumber = /[.,/-] ?\d\d|\d{9}/.test(firstReading.text);
  if (
    Math.min(
      hasNumber ? firstReading.confidence : 1,
      firstReading.meanProbability,
    ) >= minConfidence
  ) {
    return {...box, ...firstReading};
  }
  const readings = [
    firstReading,
    ...(await Promise.all(otherCrops.map(recognizeCrop))),
  ];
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
    ...box,
    ...bestReading,
    alternatives: readings
      .flatMap(({text, confidence, alternatives}) => [
        {text, confidence},
        ...alternatives,
      ])
      .filter(({text}) => text !== bestReading.text),
  };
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

export async function readPage(
  runTask: RunTask,
  page: DetectedPage | null,
  pass: ReadingPass,
): Promise<RecognizedPage> {
  if (!page) {
    return {imageWidth: 0, imageHeight: 0, textAngle: 0, boxes: []};
  }
  const textHeight = calculateMedian(page.boxes.map(box => box.height));
  const boxes = await Promise.all(
    page.boxes.map(async box => {
      const [whole, ...rows] = await Promise.all(
        [box, ...splitStackedRows(box, textHeight)].map(part =>
          readBox(runTask, page, part, pass),
        ),
      );
      const isStacked =
        rows.every(row => row.meanProbability > 0.75) &&
        sumBy(rows, countLegibleCharacters) >
          1.3 * countLegibleCharacters(whole!);
      return isStacked ? rows : [whole!];
    }),
  );
  return {
    imageWidth: page.image.width,
    imageHeight: page.image.height,
    textAngle: page.area.textAngle,
    boxes: boxes
      .flat()
      .filter(box => box.meanProbability >= MIN_TEXT_PROBABILITY),
  };
}
