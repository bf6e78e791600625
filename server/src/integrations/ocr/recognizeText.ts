import {median} from 'es-toolkit';
import {getBoxWidth, getCenterY, type TextBox} from './textBox';
import {decodeText, type DecodedText} from './decodeText';
import {sampleImage, type GrayImage} from './grayImage';
import type {Models} from './models';

/** A way to crop a box. Different crops of a hard box give partly independent readings. */
export interface CropVariant {
  /** The height of the model's input. Recognition time is proportional to the input's area. */
  rowCount?: number;
  heightScale: number;
  widthStretch: number;
  removesShadows?: boolean;
  /** The type is not monospaced, so word breaks are found from blank columns. */
  isProportional?: boolean;
}

const DEFAULT_ROW_COUNT = 48;
/** The model emits one step for this many columns. */
const STEP_WIDTH = 8;
const MIN_STEP_COUNT = 4;
const MAX_STEP_COUNT = 256;
/** Limits the amplification of noise in a crop without print. */
const MIN_CONTRAST = 48;
const EDGE_ROW_COUNT = 6;
/** On a scale from -1 for ink to 1 for the background. */
const MAX_INK_LEVEL = 0.2;
/** In columns of a crop. */
const MIN_WORD_GAP = 9;

/** Maps the darkest and brightest samples to -1 and 1, which removes shadow and fading. */
function normalizeContrast(samples: Float32Array): void {
  let minimum = 255;
  let maximum = 0;
  for (let index = 0; index < samples.length; index++) {
    minimum = Math.min(minimum, samples[index]!);
    maximum = Math.max(maximum, samples[index]!);
  }
  const gain = 2 / Math.max(MIN_CONTRAST, maximum - minimum);
  for (let index = 0; index < samples.length; index++) {
    samples[index] = 1 - (maximum - samples[index]!) * gain;
  }
}

/** Divides each column by its brightest sample, which is the paper, so that a shadow's edge within the crop disappears. */
function removeShadows(samples: Float32Array, columnCount: number): void {
  for (let column = 0; column < columnCount; column++) {
    let paperBrightness = 1;
    for (let index = column; index < samples.length; index += columnCount) {
      paperBrightness = Math.max(paperBrightness, samples[index]!);
    }
    for (let index = column; index < samples.length; index += columnCount) {
      samples[index] = (255 * samples[index]!) / paperBrightness;
    }
  }
}

/** Returns the center, in steps, of each run of blank columns that is much wider than those between letters. */
function findWordGaps(samples: Float32Array, columnCount: number): number[] {
  const background = Math.sign(
    samples.reduce((total, sample) => total + sample, 0),
  );
  const inkColumns = Array<string>(columnCount).fill(' ');
  // The outermost rows can touch the neighboring lines.
  for (
    let index = EDGE_ROW_COUNT * columnCount;
    index < samples.length - EDGE_ROW_COUNT * columnCount;
    index++
  ) {
    if (samples[index]! * background < MAX_INK_LEVEL) {
      inkColumns[index % columnCount] = '#';
    }
  }
  const gaps = [...inkColumns.join('').matchAll(/(?<=#) +(?=#)/g)];
  const minWidth = Math.max(
    MIN_WORD_GAP,
    2 * median(gaps.map(([gap]) => gap.length)),
  );
  return gaps.flatMap(({0: gap, index}) =>
    gap.length >= minWidth ? (index + gap.length / 2) / STEP_WIDTH : [],
  );
}

export async function recognizeBox(
  models: Models,
  image: GrayImage,
  textAngle: number,
  box: TextBox,
  {
    heightScale,
    widthStretch,
    rowCount = DEFAULT_ROW_COUNT,
    removesShadows,
    isProportional,
  }: CropVariant,
): Promise<DecodedText> {
  const height = box.height * heightScale;
  const rowStep = height / rowCount;
  const left = box.left - 0.1 * height;
  const width = getBoxWidth(box) + 0.2 * height;
  const stepCount = Math.round((width * widthStretch) / rowStep / STEP_WIDTH);
  const columnCount =
    STEP_WIDTH * Math.max(MIN_STEP_COUNT, Math.min(MAX_STEP_COUNT, stepCount));
  const columnStep = width / columnCount;
  const columnTops = Array.from(
    {length: columnCount},
    (_, column) => getCenterY(box, left + column * columnStep) - height / 2,
  );
  const samples = sampleImage(image, textAngle, {
    left,
    columnTops,
    rowCount,
    columnStep,
    rowStep,
  });
  if (removesShadows) {
    removeShadows(samples, columnCount);
  }
  normalizeContrast(samples);
  const probabilities = await models.runRecognition(samples, columnCount);
  return decodeText(
    probabilities,
    models.alphabet,
    isProportional ? findWordGaps(samples, columnCount) : undefined,
  );
}
