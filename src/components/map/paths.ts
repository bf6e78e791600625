import type {Shape} from './geometry';
import {
  createBounds,
  getWorldSize,
  hasOverlap,
  type Bounds,
  type Point,
} from './projection';

/** Clipping adds segments along the clip edge. The margin keeps their strokes out of view. */
const CLIP_MARGIN = 4;
const MIN_SEGMENT_LENGTH = 1.5;

/** A rectangle of the map. `center` is in world coordinates, and the size is in pixels. */
export interface MapFrame {
  center: Point;
  zoom: number;
  width: number;
  height: number;
}

/** Returns the world bounds of `frame`, extended by `margin` pixels. */
export function getFrameBounds(
  {center, zoom, width, height}: MapFrame,
  margin: number,
): Bounds {
  const worldSize = getWorldSize(zoom);
  return createBounds(
    center,
    (width + 2 * margin) / worldSize,
    (height + 2 * margin) / worldSize,
  );
}

/** Clips a ring or a line to `bounds` with the Sutherland-Hodgman algorithm. */
function clipPoints(
  points: Point[],
  bounds: Bounds,
  isClosed: boolean,
): Point[] {
  return bounds.reduce((inputPoints, limit, edgeIndex) => {
    const axis = edgeIndex % 2 === 0 ? 0 : 1;
    const sign = edgeIndex < 2 ? 1 : -1;
    const outputPoints: Point[] = [];
    let previous = inputPoints[isClosed ? inputPoints.length - 1 : 0]!;
    for (const point of inputPoints) {
      const isInside = sign * (point[axis] - limit) >= 0;
      if (isInside !== sign * (previous[axis] - limit) >= 0) {
        const ratio = (limit - previous[axis]) / (point[axis] - previous[axis]);
        outputPoints.push([
          previous[0] + ratio * (point[0] - previous[0]),
          previous[1] + ratio * (point[1] - previous[1]),
        ]);
      }
      if (isInside) {
        outputPoints.push(point);
      }
      previous = point;
    }
    return outputPoints;
  }, points);
}

/** Returns SVG path data in the frame's pixels: polygons if `strokeWidth` is 0, and otherwise lines. */
export function createPathData(
  shapes: Shape[],
  frame: MapFrame,
  strokeWidth: number,
): string {
  const isClosed = strokeWidth === 0;
  const worldSize = getWorldSize(frame.zoom);
  const [left, top] = getFrameBounds(frame, 0);
  const clipBounds = getFrameBounds(frame, CLIP_MARGIN + strokeWidth);
  let pathData = '';
  for (const shape of shapes.filter(({bounds}) =>
    hasOverlap(bounds, clipBounds),
  )) {
    const vertices: string[] = [];
    let previousX = Infinity;
    let previousY = Infinity;
    clipPoints(shape.points, clipBounds, isClosed).forEach(
      (point, index, points) => {
        const x = Math.round((point[0] - left) * worldSize * 10) / 10;
        const y = Math.round((point[1] - top) * worldSize * 10) / 10;
        if (
          index === points.length - 1 ||
          Math.hypot(x - previousX, y - previousY) >= MIN_SEGMENT_LENGTH
        ) {
          vertices.push(`${x} ${y}`);
          previousX = x;
          previousY = y;
        }
      },
    );
    if (vertices.length > 1) {
      pathData += `M${vertices.join('L')}${isClosed ? 'Z' : ''}`;
    }
  }
  return pathData;
}
