import {clamp} from 'es-toolkit';
import type {CropVariant} from '../../../integrations/ocr/recognizeText';

export interface ReadingPass {
  /** The thickness to which text components are scaled for detection, in pixels. */
  textThickness: number;
  verticalStretch?: number;
  /** Widens strokes before detection, which joins the characters of thin or faint print into rows. */
  widensStrokes?: boolean;
  /** Reads the footer with the crop from `createFooterCrop`. */
  skimsFooter?: boolean;
  /** The first crop is always read, and the others only for a reading below `minConfidence`. */
  crops: [CropVariant, ...CropVariant[]];
  minConfidence: number;
}

/** At this width words stay legible, but repeated digits merge. */
const FOOTER_COLUMNS_PER_CHARACTER = 12;
const FOOTER_ROW_COUNT = 32;
const FOOTER_HEIGHT_SCALE = 0.9;

/** `characterWidth` is in box heights. */
export function createFooterCrop(characterWidth: number): CropVariant {
  return {
    rowCount: FOOTER_ROW_COUNT,
    heightScale: FOOTER_HEIGHT_SCALE,
    widthStretch: clamp(
      (FOOTER_COLUMNS_PER_CHARACTER * FOOTER_HEIGHT_SCALE) /
        (FOOTER_ROW_COUNT * characterWidth),
      0.75,
      1,
    ),
  };
}

export const FIRST_PASS: ReadingPass = {
  textThickness: 8,
  skimsFooter: true,
  crops: [
    {heightScale: 1, widthStretch: 1},
    {heightScale: 1.2, widthStretch: 1.4},
    {heightScale: 0.88, widthStretch: 1.15},
  ],
  minConfidence: 0.8,
};

/** Detects at a higher resolution, which finds faint prices and separates touching rows. */
const SECOND_PASS: ReadingPass = {
  textThickness: 12,
  crops: [
    {heightScale: 1.1, widthStretch: 1.3},
    {heightScale: 1.3, widthStretch: 1.7},
    {heightScale: 0.95, widthStretch: 1},
  ],
  minConfidence: 0.95,
};

/** Whether detection fuses tightly spaced rows varies with the scale, so each retry uses another. */
export const RETRY_PASSES: ReadingPass[] = [
  SECOND_PASS,
  {...FIRST_PASS, textThickness: 12, widensStrokes: true},
  {...FIRST_PASS, textThickness: 10, verticalStretch: 1.6},
  {...FIRST_PASS, textThickness: 17},
];

/** Proportional type is narrower than a register's, and a wider crop keeps its spaces. */
export const SCREEN_PASS: ReadingPass = {
  textThickness: 10,
  crops: [
    {heightScale: 1, widthStretch: 1.15, isProportional: true},
    {heightScale: 1.2, widthStretch: 1.5, isProportional: true},
  ],
  minConfidence: 0.85,
};

/** Detects at a low resolution, at which the model finds letters as large as a logo's. */
export const LOGO_PASS: ReadingPass = {...FIRST_PASS, textThickness: 3};
