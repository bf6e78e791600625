import {sumBy} from 'es-toolkit';
import type {Point, TextBox} from './textBox';

/** The pixels of one connected area of the detection model's output: the core of a run of text. */
export type TextComponent = Point[];

const MIN_PIXEL_PROBABILITY = 0.3;
const MIN_MEAN_PROBABILITY = 0.5;
const MIN_PIXEL_COUNT = 8;
/** The model is trained on shrunk boxes; this is PaddleOCR's ratio for growing them back. */
const UNCLIP_RATIO = 1.6;

export function findTextComponents(
  probabilities: Float32Array,
  width: number,
): TextComponent[] {
  const components: TextComponent[] = [];
  const isVisited = new Uint8Array(probabilities.length);
  const pixelIndexes: number[] = [];
  function visitPixel(index: number): void {
    if (
      isVisited[index] === 0 &&
      probabilities[index]! > MIN_PIXEL_PROBABILITY
    ) {
      isVisited[index] = 1;
      pixelIndexes.push(index);
    }
  }
  for (let startIndex = 0; startIndex < probabilities.length; startIndex++) {
    visitPixel(startIndex);
    if (pixelIndexes.length === 0) {
      continue;
    }
    for (const index of pixelIndexes) {
      visitPixel(index % width > 0 ? index - 1 : index);
      visitPixel((index + 1) % width > 0 ? index + 1 : index);
      visitPixel(index - width);
      visitPixel(index + width);
    }
    if (
      pixelIndexes.length >= MIN_PIXEL_COUNT &&
      sumBy(pixelIndexes, index => probabilities[index]!) >=
        MIN_MEAN_PROBABILITY * pixelIndexes.length
    ) {
      components.push(
        pixelIndexes.map(index => ({
          x: index % width,
          y: Math.floor(index / width),
        })),
      );
    }
    pixelIndexes.length = 0;
  }
  return components;
}

export interface ComponentAxis {
  center: Point;
  angle: number;
  length: number;
  thickness: number;
}

/** Returns the rectangle that has the same second moments as `component`. */
export function calculateAxis(component: TextComponent): ComponentAxis {
  const calculateMean = (getValue: (point: Point) => number): number =>
    sumBy(component, getValue) / component.length;
  const center = {x: calculateMean(({x}) => x), y: calculateMean(({y}) => y)};
  const xVariance = calculateMean(({x}) => (x - center.x) ** 2);
  const yVariance = calculateMean(({y}) => (y - center.y) ** 2);
  const covariance = calculateMean(({x, y}) => (x - center.x) * (y - center.y));
  const spread = Math.hypot(xVariance - yVariance, 2 * covariance);
  return {
    center,
    angle: Math.atan2(2 * covariance, xVariance - yVariance) / 2,
    length: Math.sqrt(6 * (xVariance + yVariance + spread) + 1),
    thickness: Math.sqrt(6 * (xVariance + yVariance - spread) + 1),
  };
}

/** Fits a box with a curved center line to a roughly horizontal component, in the component's coordinates. */
export function fitTextBox(component: TextComponent): TextBox {
  const start = component.reduce(
    (minimum, {x}) => Math.min(minimum, x),
    Infinity,
  );
  const end = component.reduce((maximum, {x}) => Math.max(maximum, x), 0) + 1;
  const length = end - start;
  const thickness = component.length / length;
  const margin = (component.length * UNCLIP_RATIO) / (2 * (length + thickness));
  const height = thickness + 2 * margin;
  const segmentCount = Math.ceil(length / (3 * height));
  const centerYs = Array.from({length: segmentCount + 1}, (_, index) => {
    const x = start - margin + ((length + 2 * margin) * index) / segmentCount;
    const {center, angle} = calculateAxis(
      component.filter(point => Math.abs(point.x - x) <= 3.5 * height),
    );
    // The axis of a single character says nothing about the row's slope.
    const slope =
      length > 2.5 * thickness && Math.abs(angle) < 0.7 ? Math.tan(angle) : 0;
    return center.y + 0.5 + slope * (x - center.x);
  });
  return {left: start - margin, right: end + margin, height, centerYs};
}
