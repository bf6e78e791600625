import type {RunTask} from './ocrThread';
import type {DecodedText} from './recognition/decodeText';
import type {TextArea} from './recognition/detectText';
import type {GrayImage} from './recognition/grayImage';
import type {CropVariant} from './recognition/recognizeText';
import {maxBy, sumBy} from './statistics';
import {
  getBoxWidth,
  getCenterY,
  type RecognizedPage,
  type TextBox,
} from './textBox';

export interface LocatedImage {
  image: GrayImage;
  area: TextArea | null;
}

export interface ReadingPass {
  /** The thickness to which text components are scaled for detection, in pixels. */
  textThickness: number;
  /** The first crop is always read, and the others only for a number below `minConfidence`. */
  crops: [CropVariant, ...CropVariant[]];
  minConfidence: number;
}

const OVERVIEW_PIXEL_COUNTS = [250_000, 800_000];
/** Thinner components mean that the overview is too small to show every row. */
const MIN_OVERVIEW_THICKNESS = 2.8;
const MAX_DETECTION_PIXEL_COUNT = 5_000_000;
const MAX_DETECTION_WIDTH = 1600;
/** Bounds the detection model's memory, which grows with its input. */
const MAX_TILE_PIXEL_COUNT = 400_000;
const TILE_OVERLAP = 40;
const MAX_BOX_COUNT = 1200;
const PROBE_BOX_COUNT = 6;
const MIN_UPRIGHT_PROBABILITY = 0.93;
const MIN_TEXT_PROBABILITY = 0.45;

export async function locateImage(
  runTask: RunTask,
  bytes: Uint8Array,
): Promise<LocatedImage> {
  const image = await runTask('decodeImage', bytes);
  let area = null;
  for (const pixelCount of OVERVIEW_PIXEL_COUNTS) {
    area = await runTask('locateText', image, pixelCount);
    if (
      area &&
      area.textThickness * area.overviewScale >= MIN_OVERVIEW_THICKNESS
    ) {
      break;
    }
  }
  return {image, area};
}

/** Detects in overlapping horizontal tiles. A box belongs to the tile that holds its center. */
async function detectTiles(
  runTask: RunTask,
  image: GrayImage,
  area: TextArea,
  textThickness: number,
): Promise<TextBox[]> {
  const width = area.right - area.left;
  const height = area.bottom - area.top;
  const scale = Math.min(
    textThickness / area.textThickness,
    MAX_DETECTION_WIDTH / width,
    Math.sqrt(MAX_DETECTION_PIXEL_COUNT / (width * height)),
  );
  const tileCount =
    2 * Math.ceil((width * height * scale ** 2) / MAX_TILE_PIXEL_COUNT / 2);
  const tiles = await Promise.all(
    Array.from({length: tileCount}, async (_, tileIndex) => {
      const top = area.top + (height * tileIndex) / tileCount;
      const bottom = top + height / tileCount;
      const boxes = await runTask(
        'detectBoxes',
        image,
        {
          ...area,
          top: top - TILE_OVERLAP / scale,
          bottom: bottom + TILE_OVERLAP / scale,
        },
        scale,
      );
      // Two tiles can disagree slightly about a center, so both keep a box on their border.
      return boxes.filter(
        box =>
          getCenterY(box) > top - box.height / 4 &&
          getCenterY(box) < bottom + box.height / 4,
      );
    }),
  );
  const boxes = tiles
    .flat()
    .sort((left, right) => getBoxWidth(right) - getBoxWidth(left))
    .slice(0, MAX_BOX_COUNT);
  return boxes.filter(
    (box, index) =>
      !boxes.slice(0, index).some(widerBox => containsCenter(widerBox, box)),
  );
}

function containsCenter(outer: TextBox, inner: TextBox): boolean {
  const x = (inner.left + inner.right) / 2;
  return (
    x > outer.left &&
    x < outer.right &&
    Math.abs(getCenterY(outer, x) - getCenterY(inner)) <
      0.3 * Math.min(outer.height, inner.height)
  );
}

/** Returns `box` in the coordinates of the page turned by half a turn. */
function invertBox({left, right, height, centerYs}: TextBox): TextBox {
  return {
    left: -right,
    right: -left,
    height,
    centerYs: centerYs.map(y => -y).reverse(),
  };
}

async function isUpsideDown(
  runTask: RunTask,
  image: GrayImage,
  textAngle: number,
  boxes: TextBox[],
  crop: CropVariant,
): Promise<boolean> {
  // Boxes of about a dozen characters are cheap, and unlike prices they rarely read well both ways.
  const getProbeRank = (box: TextBox): number =>
    Math.abs(getBoxWidth(box) / box.height - 6);
  const probes = boxes
    .toSorted((left, right) => getProbeRank(left) - getProbeRank(right))
    .slice(0, PROBE_BOX_COUNT);
  async function scoreOrientation(
    angle: number,
    orientedProbes: TextBox[],
  ): Promise<number> {
    const readings = await Promise.all(
      orientedProbes.map(box =>
        runTask('recognizeBox', image, angle, box, crop),
      ),
    );
    return (
      sumBy(readings, reading => reading.meanProbability) / readings.length
    );
  }
  const uprightScore = await scoreOrientation(textAngle, probes);
  return (
    uprightScore < MIN_UPRIGHT_PROBABILITY &&
    (await scoreOrientation(textAngle + Math.PI, probes.map(invertBox))) >
      uprightScore
  );
}

async function readBox(
  runTask: RunTask,
  image: GrayImage,
  textAngle: number,
  box: TextBox,
  {crops: [firstCrop, ...otherCrops], minConfidence}: ReadingPass,
): Promise<DecodedText> {
  const firstReading = await runTask(
    'recognizeBox',
    image,
    textAngle,
    box,
    firstCrop,
  );
  const isShort = getBoxWidth(box) < 4 * box.height;
  if (
    Math.min(firstReading.confidence, firstReading.meanProbability) >=
      minConfidence ||
    !(isShort || /[.,/-] ?\d\d/.test(firstReading.text))
  ) {
    return firstReading;
  }
  const readings = [
    firstReading,
    ...(await Promise.all(
      otherCrops.map(crop =>
        runTask('recognizeBox', image, textAngle, box, crop),
      ),
    )),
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
    ...bestReading,
    alternatives: readings
      .flatMap(({text, confidence, alternatives}) => [
        {text, confidence},
        ...alternatives,
      ])
      .filter(({text}) => text !== bestReading.text),
  };
}

export async function readPage(
  runTask: RunTask,
  {image, area}: LocatedImage,
  pass: ReadingPass,
): Promise<RecognizedPage> {
  const imageSize = {imageWidth: image.width, imageHeight: image.height};
  if (!area) {
    return {...imageSize, textAngle: 0, boxes: []};
  }
  const detectedBoxes = await detectTiles(
    runTask,
    image,
    area,
    pass.textThickness,
  );
  const isInverted = await isUpsideDown(
    runTask,
    image,
    area.textAngle,
    detectedBoxes,
    pass.crops[0],
  );
  const textAngle = area.textAngle + (isInverted ? Math.PI : 0);
  const boxes = await Promise.all(
    (isInverted ? detectedBoxes.map(invertBox) : detectedBoxes).map(
      async box => ({
        ...box,
        ...(await readBox(runTask, image, textAngle, box, pass)),
      }),
    ),
  );
  return {
    ...imageSize,
    textAngle,
    boxes: boxes.filter(box => box.meanProbability >= MIN_TEXT_PROBABILITY),
  };
}
