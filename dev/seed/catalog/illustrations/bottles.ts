import type {DrawContainer} from './container';
import {
  applyTransform,
  CREAM,
  drawBar,
  drawDots,
  drawEllipse,
  drawLine,
  drawPath,
  GLOSS,
  repeatShapes,
  SHADE,
  SILVER,
  STEEL,
  WHITE,
} from './shapes';

/** Bottles, jars and cans. */
export const BOTTLES = {
  jar: ({main, dark}) => ({
    shapes: [
      drawBar(-46, 78, 16, '#b87630'),
      drawBar(-38, 100, 112, '#d3913f', 17),
      drawBar(-64, 92, 22, main, 5),
      repeatShapes('-32,0 -16,0 0,0 16,0 32,0', drawLine('M0-58v10', dark, 2)),
      drawBar(-18, 100, 76, CREAM),
      drawBar(-18, 100, 24, main),
    ],
    brand: {y: -1, width: 80, fill: WHITE},
    symbol: {y: 32, size: 48},
  }),
  sauceJar: ({main, dark}) => ({
    shapes: [
      drawPath(
        'M-30-56H30Q30-44 38-38T44-20V62Q44 74 32 74H-32Q-44 74-44 62V-20Q-44-32-38-38T-30-56Z',
        '#c9352b',
      ),
      drawBar(-70, 68, 16, main, 4),
      drawBar(-16, 88, 74, CREAM),
      drawBar(54, 88, 5, main),
      drawLine('M-34-26Q-32-33-25-38', GLOSS, 4),
    ],
    brand: {y: 1, width: 76, fill: dark},
    symbol: {y: 29, size: 44},
  }),
  can: ({main}) => ({
    shapes: [
      drawBar(-52, 94, 122, CREAM),
      drawBar(-52, 94, 46, main),
      drawPath('M35-52H47V70H35Z', SHADE),
      drawBar(-59, 100, 9, STEEL, 4),
      drawBar(66, 100, 8, STEEL, 4),
    ],
    brand: {y: -23, width: 80, fill: WHITE},
    symbol: {y: 30, size: 56},
  }),
  tin: ({main}) => ({
    shapes: [
      drawEllipse(0, 58, 66, 16, STEEL),
      drawPath('M-64-24H64V54C50 74-50 74-64 54Z', main),
      drawEllipse(0, -24, 67, 20, STEEL),
      drawEllipse(0, -25, 59, 15, '#e3eaed'),
      drawEllipse(-22, -25, 15, 6, STEEL),
      drawEllipse(-24, -25, 8, 3, '#e3eaed'),
      drawEllipse(0, 41, 34, 22, CREAM),
    ],
    brand: {y: 13, width: 84, fill: WHITE},
    symbol: {y: 41, size: 40},
  }),
  drinkCan: ({main}) => ({
    shapes: [
      drawPath('M-30-68H30L38-54V62L30 74H-30L-38 62V-54Z', SILVER),
      drawBar(-73, 64, 6, STEEL, 3),
      drawBar(-54, 76, 117, main),
      drawDots('-24,46 -8,53 22,48 26,-16 -27,-14', 3, GLOSS),
    ],
    brand: {y: -28, width: 62, fill: WHITE},
    symbol: {y: 14, size: 60},
  }),
  bottle: ({main, dark}) => ({
    shapes: [
      drawPath(
        'M-13-62H13V-52C13-40 40-40 40-16V62Q40 74 28 74H-28Q-40 74-40 62V-16C-40-40-13-40-13-52Z',
        main,
      ),
      drawBar(-76, 32, 16, dark, 3),
      drawBar(-10, 80, 68, WHITE),
      drawLine('M-30-20Q-28-29-18-34', GLOSS, 4),
    ],
    brand: {y: 6, width: 72, fill: dark},
    symbol: {y: 33, size: 42},
  }),
  oilBottle: ({dark}) => ({
    shapes: [
      drawPath(
        'M-9-66H9V-40C9-28 30-30 30-10V66Q30 74 22 74H-22Q-30 74-30 66V-10C-30-30-9-28-9-40Z',
        '#9aa52a',
      ),
      drawBar(-80, 22, 26, dark, 3),
      drawBar(-4, 60, 66, CREAM),
      drawLine('M-22-12Q-21-20-13-24', GLOSS, 3),
    ],
    brand: {y: 12, width: 50, fill: dark},
    symbol: {y: 38, size: 40},
  }),
  jug: ({main, dark}) => ({
    shapes: [
      drawBar(-52, 30, 12, dark),
      applyTransform('translate(-14)', drawBar(-74, 36, 26, '#2f6fc9', 5)),
      drawPath(
        'M-34-50H22Q54-50 54-16V60Q54 74 40 74H-40Q-54 74-54 60V-10Q-54-30-34-50ZM20-37Q14-37 16-30L22-16Q24-12 30-12H36Q42-12 42-19Q42-37 20-37Z',
        main,
      ),
      drawBar(-4, 86, 68, WHITE, 16),
    ],
    brand: {y: 13, width: 74, fill: dark},
    symbol: {y: 40, size: 42},
  }),
  squeezeBottle: ({main, dark}) => ({
    shapes: [
      drawBar(-78, 14, 12, dark, 3),
      drawBar(-69, 32, 20, WHITE, 4),
      drawPath(
        'M-18-51H18C34-46 40-10 40 26Q40 74 26 74H-26Q-40 74-40 26C-40-10-34-46-18-51Z',
        main,
      ),
      drawBar(-12, 64, 72, WHITE, 16),
      drawLine('M-24-22Q-22-34-16-40', GLOSS, 4),
    ],
    brand: {y: 6, width: 58, fill: dark},
    symbol: {y: 33, size: 42},
  }),
  pumpBottle: ({main, dark}) => ({
    shapes: [
      drawLine('M0-44V-66M12-68H-24L-32-61', dark, 8),
      drawBar(-48, 30, 16, WHITE, 3),
      drawBar(-34, 86, 108, main, 22),
      drawBar(-12, 68, 72, WHITE, 10),
    ],
    brand: {y: 5, width: 62, fill: dark},
    symbol: {y: 33, size: 42},
  }),
  sprayBottle: ({main, dark}) => ({
    shapes: [
      drawLine('M-17-58Q-18-46-28-39', dark, 6),
      drawPath('M-32-76H14Q28-74 28-58H12V-42H-11V-58H-32Z', WHITE),
      drawPath('M-42-74H-31V-60H-42Z', dark),
      drawPath(
        'M-11-38H13C13-16 39-10 39 16V62Q39 74 27 74H-27Q-39 74-39 62V16C-39-6-11-16-11-38Z',
        main,
      ),
      drawBar(-45, 30, 10, dark, 2),
      drawBar(8, 64, 56, WHITE, 9),
    ],
    brand: {y: 23, width: 56, fill: dark},
    symbol: {y: 44, size: 36},
  }),
} satisfies Record<string, DrawContainer>;
