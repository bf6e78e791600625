import {sampleImage, type GrayImage} from './grayImage';
import {
  getBoxWidth,
  getCenterY,
  type RecognizedBox,
  type TextBox,
} from './textBox';

const MAX_ROW_COUNT = 48;
const MAX_COLUMN_COUNT = 2000;
const MIN_CONTRAST = 24;
/** A thin rule is fainter than the glyphs, because it can fall between two pixel rows. */
const MIN_INK_SHARE = 0.25;
/** In box heights; about four digits. */
const MIN_STRIKE_LENGTH = 1.2;
/** In box heights from the top; an underline lies below this range. */
const STRIKE_BAND = [0.33, 0.67] as const;
/** Beside a rule, glyphs leave more gaps than this. */
const MAX_GLYPH_COVERAGE = 0.8;

/** Returns one string for each pixel row of `box`, with "#" for ink of either polarity, or no rows if the box is blank. */
function sampleInk(
  image: GrayImage,
  textAngle: number,
  box: TextBox,
): string[] {
  const step = Math.max(
    1,
    box.height / MAX_ROW_COUNT,
    getBoxWidth(box) / MAX_COLUMN_COUNT,
  );
  const rowCount = Math.ceil(box.height / step);
  const columnCount = Math.ceil(getBoxWidth(box) / step);
  const samples = sampleImage(image, textAngle, {
    left: box.left,
    columnTops: Array.from({length: columnCount}, (_, column) =>
      Math.round(
        getCenterY(
          box,
          textAngle === 0 ? undefined : box.left + column * step,
        ) -
          box.height / 2,
      ),
    ),
    rowCount,
    columnStep: step,
    rowStep: step,
  });
  const sorted = Uint8Array.from(samples).sort();
  const background = sorted[Math.floor(sorted.length / 2)]!;
  const contrast = Math.max(
    background - sorted[0]!,
    sorted.at(-1)! - background,
  );
  return Array.from(
    {length: contrast >= MIN_CONTRAST ? rowCount : 0},
    (_, row) => {
      let marks = '';
      for (const sample of samples.subarray(
        row * columnCount,
        (row + 1) * columnCount,
      )) {
        marks +=
          Math.abs(sample - background) > MIN_INK_SHARE * contrast ? '#' : ' ';
      }
      return marks;
    },
  );
}

/** Tests whether anything is visible along the center line of a horizontal box. */
export function hasInk({pixels, width}: GrayImage, box: TextBox): boolean {
  return [-0.15, 0, 0.2].some(offset => {
    const rowStart = Math.round(getCenterY(box) + offset * box.height) * width;
    const samples = pixels.subarray(
      rowStart + Math.max(0, box.left - 1),
      rowStart + Math.min(width, box.right + 1),
    );
    return Math.max(...samples) - Math.min(...samples) >= MIN_CONTRAST;
  });
}

function findStruckRange(inkRows: string[]): RecognizedBox['struckRange'] {
  const height = inkRows.length;
  const markedRows = inkRows.filter(row => row.includes('#'));
  const textStart = Math.min(...markedRows.map(row => row.indexOf('#')));
  const textWidth =
    Math.max(...markedRows.map(row => row.lastIndexOf('#'))) + 1 - textStart;
  let range: RecognizedBox['struckRange'];
  let minLength = MIN_STRIKE_LENGTH * height;
  for (
    let row = Math.floor(STRIKE_BAND[0] * height);
    row < STRIKE_BAND[1] * height;
    row++
  ) {
    for (const {0: run, index} of inkRows[row]!.matchAll(/#+/g)) {
      const isThin = (direction: number): boolean =>
        (inkRows[row + direction * Math.ceil(0.12 * height)] ?? '')
          .slice(index, index + run.length)
          .replaceAll(' ', '').length <
        MAX_GLYPH_COVERAGE * run.length;
      if (run.length > minLength && isThin(-1) && isThin(1)) {
        minLength = run.length;
        range = [
          (index - textStart) / textWidth,
          (index + run.length - textStart) / textWidth,
        ];
      }
    }
  }
  return range;
}

/** Sets `struckRange` of each box that holds a struck price. */
export function markStruckPrices<Box extends RecognizedBox>(
  image: GrayImage,
  textAngle: number,
  boxes: Box[],
): Box[] {
  return boxes.map(box =>
    /\$|\d[.:-]\d\d/.test(box.text)
      ? {...box, struckRange: findStruckRange(sampleInk(image, textAngle, box))}
      : box,
  );
}
