import type {DrawContainer} from './container';
import {
  applyTransform,
  CREAM,
  drawBar,
  drawCircle,
  drawDots,
  drawEllipse,
  drawLine,
  drawPath,
  GLOSS,
  repeatShapes,
  SHADE,
  SILVER,
  WHITE,
} from './shapes';

export const PACKAGES = {
  carton: ({main, dark}) => ({
    shapes: [
      drawBar(-76, 62, 11, dark, 2),
      drawPath('M-31-66H31L38-40H-38Z', main),
      drawBar(-40, 76, 114, WHITE, 3),
      drawBar(-41, 76, 27, dark),
      drawPath(
        'M-38 52Q-19 42 0 52T38 52V71Q38 74 35 74H-35Q-38 74-38 71Z',
        main,
      ),
      drawEllipse(0, -53, 9, 7, WHITE),
    ],
    brand: {y: -24, width: 68, fill: WHITE},
    symbol: {y: 17, size: 52},
  }),
  tub: ({main, dark}) => ({
    shapes: [
      drawPath('M-58-32H58L48 67Q47 74 40 74H-40Q-47 74-48 67Z', WHITE),
      drawPath('M-50 50Q0 66 50 50L48 67Q47 74 40 74H-40Q-47 74-48 67Z', main),
      drawBar(-32, 115, 6, SHADE),
      drawBar(-48, 116, 10, dark, 4),
      drawBar(-41, 128, 11, main, 4),
    ],
    brand: {y: -7, width: 90, fill: dark},
    symbol: {y: 26, size: 52},
  }),
  pint: ({main, dark}) => ({
    shapes: [
      drawPath('M-52-36H52L41 68Q40 74 34 74H-34Q-40 74-41 68Z', main),
      drawBar(-36, 103, 7, SHADE),
      drawBar(-58, 114, 25, dark, 5),
      drawCircle(0, 20, 37, CREAM),
    ],
    brand: {y: -41, width: 84, fill: WHITE},
    symbol: {y: 21, size: 60},
  }),
  box: ({main, dark}) => ({
    shapes: [
      drawPath('M-46-62L-34-72H58L46-62Z', dark),
      drawPath('M45-62L58-72V63L45 74Z', dark),
      drawBar(-62, 92, 136, main, 1),
      drawCircle(0, 14, 38, CREAM),
      drawBar(60, 44, 4, GLOSS, 2),
    ],
    brand: {y: -37, width: 82, fill: WHITE},
    symbol: {y: 13, size: 58},
  }),
  wideBox: ({main, dark}) => ({
    shapes: [
      drawPath('M-62-36L-51-47H72V62L61 74Z', dark),
      drawBar(-36, 124, 110, main, 1),
      drawBar(-36, 124, 26, CREAM),
      drawCircle(0, 32, 36, CREAM),
    ],
    brand: {y: -18, width: 104, fill: dark},
    symbol: {y: 32, size: 60},
  }),
  bag: ({main, dark}) => ({
    shapes: [
      drawPath(
        'M-52-60H52Q46-48 52-20Q58 10 52 40Q48 54 52 64H-52Q-48 54-52 40Q-58 10-52-20Q-46-48-52-60Z',
        main,
      ),
      drawBar(-70, 108, 11, dark, 2),
      drawBar(63, 108, 11, dark, 2),
      drawCircle(0, 16, 37, CREAM),
      drawLine('M-44-14Q-48 8-45 28', GLOSS, 3),
    ],
    brand: {y: -33, width: 84, fill: WHITE},
    symbol: {y: 16, size: 58},
  }),
  pouch: ({main, dark}) => ({
    shapes: [
      drawPath(
        'M-46-66H46Q52-66 52-60L46 66Q0 80-46 66L-52-60Q-52-66-46-66Z',
        main,
      ),
      drawPath('M-46 60Q0 70 46 60V74H-46Z', dark),
      drawLine('M-48-51H48', dark, 3),
      drawBar(-61, 18, 4, WHITE, 2),
      drawCircle(0, 20, 35, CREAM),
    ],
    brand: {y: -26, width: 82, fill: WHITE},
    symbol: {y: 20, size: 54},
  }),
  spoutPouch: ({main, dark}) => ({
    shapes: [
      drawBar(-56, 13, 18, WHITE),
      drawBar(-72, 34, 19, '#f9811e', 7),
      drawPath(
        'M-26-42H26Q42-42 42-24L45 64Q45 74 34 74H-34Q-45 74-45 64L-42-24Q-42-42-26-42Z',
        main,
      ),
      drawEllipse(0, 70, 36, 4, dark),
      drawCircle(0, 26, 33, CREAM),
    ],
    brand: {y: -17, width: 70, fill: WHITE},
    symbol: {y: 26, size: 54},
  }),
  sack: ({main, dark}) => ({
    shapes: [
      drawPath('M-40-56H40L50-26V68Q50 74 44 74H-44Q-50 74-50 68V-26Z', main),
      drawPath('M40-56L50-26V68Q50 74 44 74L41-24Z', SHADE),
      drawBar(-70, 88, 16, dark, 3),
      drawBar(-26, 74, 86, CREAM, 6),
    ],
    brand: {y: -9, width: 66, fill: dark},
    symbol: {y: 27, size: 52},
  }),
  softPack: ({main, dark, light}) => ({
    shapes: [
      drawPath('M-20-30Q-32-52-16-62Q0-50 22-60Q30-44 18-30Z', WHITE),
      drawBar(-16, 152, 76, dark, 5),
      drawBar(-30, 138, 104, main, 22),
      drawBar(-36, 66, 11, light, 5),
      drawCircle(0, 36, 30, CREAM),
      drawDots('-48,30 48,30 -42,54 42,54', 4, GLOSS),
    ],
    brand: {y: -4, width: 96, fill: WHITE},
    symbol: {y: 36, size: 44},
  }),
  tray: ({main, dark}) => ({
    shapes: [
      drawBar(-48, 152, 122, dark, 16),
      drawBar(-41, 138, 108, main, 11),
      drawBar(44, 152, 22, WHITE),
      drawLine('M-60-16L-44-32M-60-4L-52-12', GLOSS, 3),
    ],
    brand: {y: 60, width: 104, fill: dark},
    symbol: {y: 1, size: 92},
  }),
  punnet: ({dark}) => ({
    shapes: [
      repeatShapes(
        '-40,-22 0,-32 40,-22 -20,-8 20,-8 -42,18 42,18 -36,48 0,48 36,48',
        drawPath('M0-18C26-26 26 8 0 24C-26 8-26-26 0-18Z', '#e8383d'),
        drawPath('M-13-23L0-20 13-23 7-15 0-9-7-15Z', '#43a047'),
        drawDots('-9,-4 9,-4 0,2 -4,11 5,10', 1.2, '#ffe9a8'),
      ),
      drawPath('M-68-2H68L59 66Q58 74 50 74H-50Q-58 74-59 66Z', '#ffffff70'),
      drawBar(-6, 144, 7, WHITE, 3),
      drawBar(12, 70, 52, WHITE, 7),
    ],
    brand: {y: 27, width: 62, fill: dark},
    symbol: {y: 46, size: 28},
  }),
  eggCarton: ({main, dark}) => ({
    shapes: [
      drawBar(-46, 144, 66, dark, 12),
      ...[-51, -17, 17, 51].map((x, index) =>
        applyTransform(
          `translate(${x})`,
          drawPath(
            'M0-32C11-32 17-12 17-2A17 17 0 0 1-17-2C-17-12-11-32 0-32Z',
            index % 2 === 0 ? CREAM : '#edbf8c',
          ),
          drawPath('M-19 40H19L13 70Q12 74 8 74H-8Q-12 74-13 70Z', main),
        ),
      ),
      drawBar(6, 152, 42, main, 6),
      drawBar(13, 84, 46, CREAM, 6),
    ],
    brand: {y: 52, width: 76, fill: dark},
    symbol: {y: 28, size: 24},
  }),
  roll: ({main, dark}) => ({
    shapes: [
      drawBar(-62, 84, 128, WHITE),
      drawEllipse(0, 66, 42, 9, WHITE),
      drawPath('M42-56H62V64H42Z', '#f1f5f6'),
      drawEllipse(0, -62, 42, 11, '#e2e9ec'),
      drawEllipse(0, -62, 13, 4, '#a9825a'),
      drawPath('M-42-26Q0-14 42-26V50Q0 62-42 50Z', main),
      drawPath('M42-26H62V50H42Z', dark),
      drawCircle(0, 28, 22, WHITE),
      drawDots('-26,-40 -9,-36 9,-36 26,-40', 2, SILVER),
    ],
    brand: {y: -1, width: 70, fill: WHITE},
    symbol: {y: 28, size: 32},
  }),
  tube: ({main, dark}) => ({
    shapes: [
      drawBar(50, 46, 24, WHITE, 5),
      drawBar(60, 16, 4, SILVER, 2),
      drawPath('M-42-64H42L27 46Q26 53 20 53H-20Q-26 53-27 46Z', main),
      drawBar(-74, 86, 11, dark, 2),
      drawCircle(0, 4, 26, WHITE),
    ],
    brand: {y: -36, width: 66, fill: WHITE},
    symbol: {y: 4, size: 40},
  }),
} satisfies Record<string, DrawContainer>;
