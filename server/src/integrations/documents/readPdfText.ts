import {
  getBounds,
  type Bounds,
  type Point,
  type RecognizedBox,
} from '../ocr/textBox';
import {DocumentError} from './documentError';
import {readOutput, type Pdfium} from './pdfium';
import type {PageSize} from './rasterizePage';
import {createExactBox} from './renderedPage';

interface TextRun extends Bounds {
  text: string;
}

const MAX_CHARACTER_COUNT = 100_000;
/** Distances in line heights. */
const MIN_WORD_GAP = 0.15;
const MIN_COLUMN_GAP = 0.6;
const MAX_CENTER_OFFSET = 0.25;
/** `FPDF_PageToDevice` rounds to integers, so it is given a magnified device. */
const DEVICE_MAGNIFICATION = 1000;
const PROBE_DISTANCE = 100;

/** Returns the mapping from page to image coordinates, which includes the page's rotation and crop box. */
function createProjection(
  library: Pdfium,
  page: number,
  {width, height}: PageSize,
): (x: number, y: number) => Point {
  const projectPoint = (x: number, y: number): Point => {
    const output = new Int32Array(
      readOutput(library, 8, pointer =>
        library.FPDF_PageToDevice(
          page,
          0,
          0,
          width * DEVICE_MAGNIFICATION,
          height * DEVICE_MAGNIFICATION,
          0,
          x,
          y,
          pointer,
          pointer + 4,
        ),
      ),
    );
    return {
      x: output[0]! / DEVICE_MAGNIFICATION,
      y: output[1]! / DEVICE_MAGNIFICATION,
    };
  };
  const origin = projectPoint(0, 0);
  const xProbe = projectPoint(PROBE_DISTANCE, 0);
  const yProbe = projectPoint(0, PROBE_DISTANCE);
  return (x, y) => {
    const interpolate = (axis: keyof Point): number =>
      origin[axis] +
      (x * (xProbe[axis] - origin[axis]) + y * (yProbe[axis] - origin[axis])) /
        PROBE_DISTANCE;
    return {x: interpolate('x'), y: interpolate('y')};
  };
}

/** Returns the page's text layer as runs of adjacent characters, in the coordinates of an image of `size`. */
export function readPdfText(
  library: Pdfium,
  page: number,
  size: PageSize,
): RecognizedBox[] {
  const projectPoint = createProjection(library, page, size);
  const textPage = library.FPDFText_LoadPage(page);
  const characterCount = library.FPDFText_CountChars(textPage);
  if (characterCount > MAX_CHARACTER_COUNT) {
    throw new DocumentError(
      'too_large',
      `page must have at most ${MAX_CHARACTER_COUNT} characters, received ${characterCount}`,
    );
  }
  const runs: TextRun[] = [];
  let isAfterSpace = false;
  for (let index = 0; index < characterCount; index++) {
    // PDFium reports a hyphen that ends a line as a control character.
    const character =
      library.FPDFText_IsHyphen(textPage, index) === 1
        ? '-'
        : String.fromCharCode(library.FPDFText_GetUnicode(textPage, index));
    if (/[\s\p{C}]/u.test(character)) {
      isAfterSpace = true;
      continue;
    }
    const [left, top, right, bottom] = new Float32Array(
      readOutput(library, 16, pointer =>
        library.FPDFText_GetLooseCharBox(textPage, index, pointer),
      ),
    );
    const bounds = getBounds([
      projectPoint(left!, top!),
      projectPoint(right!, bottom!),
    ]);
    const run = runs.at(-1);
    const height = Math.max(
      bounds.bottom - bounds.top,
      run ? run.bottom - run.top : 0,
    );
    const gap = run ? (bounds.left - run.right) / height : Infinity;
    if (
      run &&
      gap > -1 &&
      gap < MIN_COLUMN_GAP &&
      Math.abs(bounds.top + bounds.bottom - run.top - run.bottom) / 2 <
        MAX_CENTER_OFFSET * height
    ) {
      run.text += (isAfterSpace || gap > MIN_WORD_GAP ? ' ' : '') + character;
      run.right = Math.max(run.right, bounds.right);
      run.top = Math.min(run.top, bounds.top);
      run.bottom = Math.max(run.bottom, bounds.bottom);
    } else {
      runs.push({text: character, ...bounds});
    }
    isAfterSpace = false;
  }
  library.FPDFText_ClosePage(textPage);
  return runs
    .filter(run => run.right - run.left >= 1 && run.bottom - run.top >= 1)
    .map(run => createExactBox(run.text, run));
}
