import {
  getBoxWidth,
  type Point,
  type TextBox,
} from '../../../integrations/ocr/textBox';

/** Follows the direction of the print from `start` and returns the y reached at `endX`. */
export type TraceRow = (start: Point, endX: number) => number;

/** Kernel radii and the tracing step, in text heights. Paper bends more across a row than between rows. */
const HORIZONTAL_RADIUS = 3;
const VERTICAL_RADIUS = 2;
const TRACE_STEP = 3;

/** Interpolates the slopes of the boxes' center lines across the blank parts of the page. */
export function createRowTracer(
  boxes: TextBox[],
  textHeight: number,
): TraceRow {
  const segments = boxes.flatMap(box => {
    const width = getBoxWidth(box) / (box.centerYs.length - 1);
    return box.centerYs.slice(1).map((endY, index) => ({
      x: box.left + (index + 0.5) * width,
      y: (box.centerYs[index]! + endY) / 2,
      slope: (endY - box.centerYs[index]!) / width,
      // A short box has an imprecise slope.
      weight: Math.min(4, getBoxWidth(box) / box.height) ** 2,
    }));
  });

  function getSlope(x: number, y: number): number {
    let weightedSum = 0;
    let weightSum = 0;
    for (const segment of segments) {
      const squaredDistance =
        ((segment.x - x) / (HORIZONTAL_RADIUS * textHeight)) ** 2 +
        ((segment.y - y) / (VERTICAL_RADIUS * textHeight)) ** 2;
      const weight = segment.weight / (1 + squaredDistance * squaredDistance);
      weightedSum += weight * segment.slope;
      weightSum += weight;
    }
    return weightedSum / weightSum;
  }

  return (start, endX) => {
    const stepCount = Math.ceil(
      Math.abs(endX - start.x) / (TRACE_STEP * textHeight),
    );
    const stepWidth = (endX - start.x) / stepCount;
    let y = start.y;
    for (let step = 0; step < stepCount; step++) {
      y += stepWidth * getSlope(start.x + (step + 0.5) * stepWidth, y);
    }
    return y;
  };
}
