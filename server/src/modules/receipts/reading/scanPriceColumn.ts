import {median, range, sortBy} from 'es-toolkit';
import {
  getBoxWidth,
  getCenterY,
  type Point,
  type TextBox,
} from '../../../integrations/ocr/textBox';
import {classifyLabel} from '../grammar/labels';
import {createRowTracer} from '../grammar/slopeField';
import type {DetectedPage} from './detectPage';
import type {RunTask} from './ocrThread';
import {measureCharacterPitch, type DecodedBox} from './readBox';

/** Distances in text heights. */
const WINDOW_STEP = 0.2;
const WINDOW_HEIGHT = 0.9;
const MIN_ROW_DISTANCE = 0.55;
const COLUMN_TOLERANCE = 1.2;
const SCAN_MARGIN = 4;
/** In characters, on each side of the decimal point. */
const WINDOW_RADIUS = 3.5;
const NEIGHBOR_COUNT = 5;
const MAX_WINDOW_COUNT = 300;
const MIN_PRICE_PROBABILITY = 0.88;

const TRAILING_PRICE_PATTERN = /(?<=\d)\.\d\d\D{0,4}$/;
const WINDOW_PRICE_PATTERN = /^-?\$?\d{1,3}\.\d\d-?(?: ?[A-Z])?$/;

/** Returns the decimal points of the legible prices in the rightmost column that has several. */
function findDecimalPoints(boxes: DecodedBox[], textHeight: number): Point[] {
  const points = boxes.flatMap(box => {
    const match = TRAILING_PRICE_PATTERN.exec(box.text);
    if (
      !match ||
      box.confidence < MIN_PRICE_PROBABILITY ||
      box.height > 1.4 * textHeight
    ) {
      return [];
    }
    const x =
      box.left + (getBoxWidth(box) * (match.index + 1)) / (box.text.length + 1);
    return {x, y: getCenterY(box, x)};
  });
  return (
    sortBy(points, [({x}) => -x])
      .map(({x}) =>
        points.filter(
          other => Math.abs(other.x - x) < COLUMN_TOLERANCE * textHeight,
        ),
      )
      .find(column => column.length >= Math.max(2, points.length / 4)) ?? []
  );
}

/**
 * Detection takes a column of tightly spaced prices for vertical text, or
 * misses a faint one. Slides a window down the price column, without detection,
 * and returns the prices that it reads where `boxes` have none.
 */
export async function scanPriceColumn(
  runTask: RunTask,
  {image, area}: DetectedPage,
  boxes: DecodedBox[],
): Promise<DecodedBox[]> {
  const textHeight = median(boxes.map(box => box.height));
  const pitch = measureCharacterPitch(boxes);
  const totalBox = boxes.find(({text}) => classifyLabel(text) === 'total');
  const totalY = totalBox ? getCenterY(totalBox) + textHeight : Infinity;
  const points = findDecimalPoints(
    boxes.filter(box => getCenterY(box) < totalY + textHeight),
    textHeight,
  );
  if (points.length === 0 || pitch === null) {
    return [];
  }
  const traceRow = createRowTracer(boxes, textHeight);
  const ys = points.map(({y}) => y);
  const isSameRow = (firstY: number, secondY: number): boolean =>
    Math.abs(firstY - secondY) < MIN_ROW_DISTANCE * textHeight;
  const top = Math.min(...ys) - SCAN_MARGIN * textHeight;
  const bottom = totalBox ? totalY : Math.max(...ys) + SCAN_MARGIN * textHeight;
  const step = WINDOW_STEP * textHeight;
  const windows = range(Math.ceil((bottom - top) / step))
    .map(index => top + index * step)
    .filter(y => !ys.some(priceY => isSameRow(y, priceY)))
    .slice(0, MAX_WINDOW_COUNT)
    .map((y): TextBox => {
      const x = median(
        sortBy(points, [point => Math.abs(point.y - y)])
          .slice(0, NEIGHBOR_COUNT)
          .map(point => point.x),
      );
      const left = x - WINDOW_RADIUS * pitch;
      const right = x + WINDOW_RADIUS * pitch;
      return {
        left,
        right,
        height: textHeight,
        centerYs: [left, right].map(endX => traceRow({x, y}, endX)),
      };
    });
  const readings = await Promise.all(
    windows.map(async box => ({
      ...box,
      ...(await runTask('recognizeBox', image, area.textAngle, box, {
        heightScale: WINDOW_HEIGHT,
        widthStretch: 1,
      })),
    })),
  );
  const prices: DecodedBox[] = [];
  for (const reading of sortBy(readings, [
    ({meanProbability}) => -meanProbability,
  ])) {
    if (
      WINDOW_PRICE_PATTERN.test(reading.text) &&
      reading.meanProbability >= MIN_PRICE_PROBABILITY &&
      !prices.some(price => isSameRow(getCenterY(price), getCenterY(reading)))
    ) {
      prices.push(reading);
    }
  }
  return prices;
}
