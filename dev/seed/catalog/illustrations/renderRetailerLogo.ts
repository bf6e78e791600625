import {COLOR_SCHEMES} from './colors';
import {renderShapes} from './renderOfferImage';
import {
  CREAM,
  drawBar,
  drawCircle,
  drawDots,
  drawLine,
  drawPath,
  repeatShapes,
} from './shapes';

const GOLD = COLOR_SCHEMES.yellow.main;
const GRAIN_PAIR = drawPath(
  'M0 0Q-32 -2 -34 -30Q-4 -28 0 0Q4 -28 34 -30Q32 -2 0 0',
  GOLD,
);

/** Invented marks. Each fits a circle of radius 80, and takes the background color for its cut-outs. */
const MARKS = {
  wheatEar: () => [
    repeatShapes('0,-10 0,16 0,42', GRAIN_PAIR),
    drawPath('M0 -24Q-20 -48 0 -70Q20 -48 0 -24', CREAM),
    drawLine('M0 -12V66', CREAM, 7),
  ],
  whistle: (color: string) => [
    drawCircle(-22, 16, 38, CREAM),
    drawPath('M-22 -22H64V4H-22Z', CREAM),
    drawCircle(-22, 16, 15, color),
    drawLine('M-6 -38L-14 -54M16 -40V-58M38 -38L46 -54', GOLD, 8),
  ],
  monogram: () => [
    drawLine('M-42 32V-42L0 8L42 -42V32', CREAM, 17),
    drawLine('M-34 58H34', GOLD, 8),
  ],
  crate: (color: string) => [
    repeatShapes('0,-48 0,-14 0,20', drawBar(0, 112, 27, CREAM, 6)),
    drawBar(-40, 38, 11, color, 5),
    drawDots('-42,0 42,0 -42,34 42,34', 4, color),
  ],
  berries: () => [
    drawLine('M0 -8V-64M-8 -14L-38 -50M8 -14L38 -50', GOLD, 9),
    drawDots('-23,10 23,10 0,48', 20, CREAM),
  ],
  barn: (color: string) => [
    drawPath('M0 -64L42 -42L56 -4V52H-56V-4L-42 -42Z', CREAM),
    drawLine('M-24 52V0H24V52M-24 0L24 52M24 0L-24 52', color, 7),
    drawCircle(0, -28, 9, color),
  ],
  pine: () => [
    drawBar(40, 16, 26, GOLD),
    drawPath(
      'M0 -70L32 -26H18L44 8H28L56 44H-56L-28 8H-44L-18 -26H-32Z',
      CREAM,
    ),
  ],
  cart: () => [
    drawLine('M-62 -34H-44L-26 28H38L54 -14', CREAM, 10),
    drawDots('-18,52 30,52', 10, CREAM),
    drawPath(
      'M6 -62L18 -38L34 -44L28 -18L40 -12L9 4V16H3V4L-28 -12L-16 -18L-22 -44L-6 -38Z',
      GOLD,
    ),
  ],
};

export type LogoMark = keyof typeof MARKS;

/** Returns a square JPEG of `mark` on `color`. */
export function renderRetailerLogo(
  mark: LogoMark,
  color: string,
): Promise<Buffer> {
  return renderShapes([drawBar(-100, 200, 200, color), ...MARKS[mark](color)]);
}
