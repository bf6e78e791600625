export interface Point {
  x: number;
  y: number;
}

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A run of text in page coordinates: the image's pixels, rotated so that text is upright. */
export interface TextBox {
  left: number;
  right: number;
  height: number;
  /** The center line's y at two or more evenly spaced positions from `left` to `right`. */
  centerYs: number[];
}

export interface Reading {
  text: string;
  /** The probability of the least certain digit, or the mean probability of text without digits. */
  confidence: number;
}

export interface RecognizedBox extends TextBox, Reading {
  /** Less probable readings, for the receipt's arithmetic to choose from. */
  alternatives: Reading[];
  /** The part of the text that is struck through, in fractions of its width. */
  struckRange?: [start: number, end: number];
}

export interface RecognizedPage {
  imageWidth: number;
  imageHeight: number;
  /** The clockwise angle of the text in the image, in radians. */
  textAngle: number;
  boxes: RecognizedBox[];
}

/** Converts page to image coordinates if `angle` is the text angle, and back if it is negated. */
export function rotatePoint({x, y}: Point, angle: number): Point {
  const cosine = Math.cos(angle);
  const sine = Math.sin(angle);
  return {x: x * cosine - y * sine, y: x * sine + y * cosine};
}

export function getBoxWidth(box: TextBox): number {
  return box.right - box.left;
}

export function getCenterY(
  box: TextBox,
  x: number = (box.left + box.right) / 2,
): number {
  const segmentCount = box.centerYs.length - 1;
  const position = ((x - box.left) / getBoxWidth(box)) * segmentCount;
  const index = Math.max(0, Math.min(segmentCount - 1, Math.floor(position)));
  const startY = box.centerYs[index]!;
  return startY + (box.centerYs[index + 1]! - startY) * (position - index);
}

/** Returns `box` with its left edge moved to `left`, and its center line extrapolated. */
export function extendBoxLeft(box: TextBox, left: number): TextBox {
  const segmentWidth = (box.right - left) / (box.centerYs.length - 1);
  return {
    left,
    right: box.right,
    height: box.height,
    centerYs: box.centerYs.map((_, index) =>
      getCenterY(box, left + index * segmentWidth),
    ),
  };
}

export function getCorners(box: TextBox): Point[] {
  return [box.left, box.right].flatMap(x =>
    [-0.5, 0.5].map(offset => ({
      x,
      y: getCenterY(box, x) + offset * box.height,
    })),
  );
}

export function getBounds(points: Point[]): Bounds {
  const xs = points.map(point => point.x);
  const ys = points.map(point => point.y);
  return {
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  };
}

/** Returns the extent of a whole image in page coordinates. */
export function getImageBounds(
  {width, height}: {width: number; height: number},
  textAngle: number,
): Bounds {
  return getBounds(
    [0, width].flatMap(x =>
      [0, height].map(y => rotatePoint({x, y}, -textAngle)),
    ),
  );
}
