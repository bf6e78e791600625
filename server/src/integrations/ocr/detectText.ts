import {median, maxBy, sumBy} from 'es-toolkit';
import {
  getBounds,
  getImageBounds,
  rotatePoint,
  type Bounds,
  type TextBox,
} from './textBox';
import {sampleImage, type GrayImage} from './grayImage';
import type {Models} from './models';
import {
  calculateAxis,
  findTextComponents,
  fitTextBox,
  type ComponentAxis,
  type TextComponent,
} from './textComponents';

/** The part of a page that holds text. */
export interface TextArea extends Bounds {
  textAngle: number;
  /** The median thickness of the text components, in image pixels. */
  textThickness: number;
}

/** The detection model needs both sides to be multiples of this. */
export const SIZE_MULTIPLE = 32;
const MAX_ANGLE_DEVIATION = 0.35;

/** Gives each sample the brightness of the darkest of itself and its horizontal neighbors. */
function widenStrokes(samples: Float32Array): void {
  let previous = samples[0]!;
  for (let index = 0; index < samples.length - 1; index++) {
    const current = samples[index]!;
    samples[index] = Math.min(previous, current, samples[index + 1]!);
    previous = current;
  }
}

async function detectComponents(
  models: Models,
  image: GrayImage,
  textAngle: number,
  {left, top, right, bottom}: Bounds,
  scale: number,
  verticalScale: number = scale,
  widensStrokes: boolean = false,
): Promise<TextComponent[]> {
  const getInputSize = (size: number): number =>
    Math.max(1, Math.ceil(Math.round(size) / SIZE_MULTIPLE)) * SIZE_MULTIPLE;
  const width = getInputSize((right - left) * scale);
  const samples = sampleImage(image, textAngle, {
    left,
    columnTops: Array(width).fill(top),
    rowCount: getInputSize((bottom - top) * verticalScale),
    columnStep: 1 / scale,
    rowStep: 1 / verticalScale,
  });
  if (widensStrokes) {
    widenStrokes(samples);
  }
  for (let index = 0; index < samples.length; index++) {
    samples[index] = samples[index]! / 127.5 - 1;
  }
  return findTextComponents(await models.runDetection(samples, width), width);
}

/** Returns the angle between two undirected lines, in [-pi/2, pi/2]. */
function subtractAngles(angle: number, referenceAngle: number): number {
  return Math.atan(Math.tan(angle - referenceAngle));
}

/** Returns the axes, in image coordinates, of the text within `bounds` of an image that is rotated by `viewAngle`. */
export async function detectAxes(
  models: Models,
  image: GrayImage,
  viewAngle: number,
  bounds: Bounds,
  scale: number,
): Promise<ComponentAxis[]> {
  const components = await detectComponents(
    models,
    image,
    viewAngle,
    bounds,
    scale,
  );
  return components
    .map(calculateAxis)
    .map(({center, angle, length, thickness}) => ({
      center: rotatePoint(
        {x: bounds.left + center.x / scale, y: bounds.top + center.y / scale},
        viewAngle,
      ),
      angle: angle + viewAngle,
      length: length / scale,
      thickness: thickness / scale,
    }));
}

/**
 * Finds the angle, size and extent of the text that has `axes`. The angle can
 * be wrong by 180 degrees. Returns null if no axis is long enough for a row.
 */
export function findTextArea(
  image: GrayImage,
  axes: ComponentAxis[],
): TextArea | null {
  const selectParallelAxes = (
    angle: number,
    minAspectRatio: number,
  ): ComponentAxis[] =>
    axes.filter(
      axis =>
        axis.length > minAspectRatio * axis.thickness &&
        Math.abs(subtractAngles(axis.angle, angle)) < MAX_ANGLE_DEVIATION,
    );
  const dominantAngle =
    maxBy(axes, ({angle}) =>
      sumBy(selectParallelAxes(angle, 3), axis => axis.length),
    )?.angle ?? 0;
  const rowAxes = selectParallelAxes(dominantAngle, 3);
  if (rowAxes.length === 0) {
    return null;
  }
  const textAngle =
    dominantAngle +
    median(rowAxes.map(axis => subtractAngles(axis.angle, dominantAngle)));
  const textThickness = median(rowAxes.map(axis => axis.thickness));
  const textBounds = getBounds(
    selectParallelAxes(textAngle, 1.5).flatMap(({center, length}) => {
      const {x, y} = rotatePoint(center, -textAngle);
      return [-0.5, 0.5].map(offset => ({
        x: x + offset * length,
        y,
      }));
    }),
  );
  const imageBounds = getImageBounds(image, textAngle);
  // The margin takes in a price column or last row that the overview missed.
  const margin = Math.max(
    12 * textThickness,
    0.15 * (textBounds.right - textBounds.left),
  );
  return {
    left: Math.max(imageBounds.left - textThickness, textBounds.left - margin),
    top: Math.max(imageBounds.top - textThickness, textBounds.top - 2 * margin),
    right: Math.min(
      imageBounds.right + textThickness,
      textBounds.right + margin,
    ),
    bottom: Math.min(
      imageBounds.bottom + textThickness,
      textBounds.bottom + 2 * margin,
    ),
    textAngle,
    textThickness,
  };
}

/** Detects the boxes within `area`, magnified by `scale` and `verticalScale`. */
export async function detectBoxes(
  models: Models,
  image: GrayImage,
  area: TextArea,
  scale: number,
  verticalScale: number,
  widensStrokes?: boolean,
): Promise<TextBox[]> {
  const components = await detectComponents(
    models,
    image,
    area.textAngle,
    area,
    scale,
    verticalScale,
    widensStrokes,
  );
  return components.map(fitTextBox).map(box => ({
    left: area.left + box.left / scale,
    right: area.left + box.right / scale,
    height: box.height / verticalScale,
    centerYs: box.centerYs.map(y => area.top + y / verticalScale),
  }));
}
