import {
  applyTransform,
  drawBar,
  drawCircle,
  drawDots,
  drawEllipse,
  drawLine,
  drawPath,
  INK,
  repeatRadially,
  repeatShapes,
  WHITE,
} from './shapes';

const WATER = '#4aa8f0';
const GOLD = '#fbc02d';
const SPARKLE = 'M0-30Q4-4 30 0Q4 4 0 30Q-4 4-30 0Q-4-4 0-30Z';

export const HOME_SYMBOLS = {
  drop: [
    drawPath(
      'M0-46C14-24 32-6 32 13A32 32 0 0 1-32 13C-32-6-14-24 0-46Z',
      WATER,
    ),
    drawLine('M-19 13Q-18 28-5 32', WHITE, 5),
  ],
  sun: [
    drawCircle(0, 0, 25, GOLD),
    repeatRadially(10, drawLine('M0-34V-44', '#f79a1e', 6)),
  ],
  bubbles: [
    'translate(-12 12)',
    'translate(22 -22) scale(.65)',
    'translate(33 22) scale(.42)',
    'translate(-20 -34) scale(.33)',
  ].map(transform =>
    applyTransform(
      transform,
      drawCircle(0, 0, 31, WATER),
      drawCircle(0, 0, 26, '#b9e0fc'),
      drawLine('M-17-2Q-15-15-3-17', WHITE, 5),
    ),
  ),
  sparkles: [
    applyTransform('translate(-10 8) scale(1.3)', drawPath(SPARKLE, GOLD)),
    applyTransform('translate(26 -26) scale(.65)', drawPath(SPARKLE, WATER)),
  ],
  tooth: [
    drawPath(
      'M0-32C40-54 48-12 32 10C28 50 12 52 8 24Q0 8-8 24C-12 52-28 50-32 10C-48-12-40-54 0-32Z',
      '#9ad4f7',
    ),
    drawLine('M-26-14Q-28-28-14-26', WHITE, 5),
  ],
  flower: [
    repeatRadially(6, drawEllipse(0, -26, 14, 19, '#f27fae')),
    drawCircle(0, 0, 14, GOLD),
  ],
  moon: [
    drawPath('M2-42A42 42 0 1 0 40 16A34 34 0 0 1 2-42Z', GOLD),
    applyTransform('translate(26 -18) scale(.55)', drawPath(SPARKLE, WATER)),
  ],
  duck: [
    drawPath('M-30-24L-50-17-30-10Z', '#f57f20'),
    drawCircle(-16, -20, 20, GOLD),
    drawPath('M-28-4Q10 6 42-10C50 22 28 38-2 38S-44 14-28-4Z', GOLD),
    drawPath('M-8 12H24Q18 28 4 27T-8 12Z', '#efa416'),
    drawCircle(-21, -24, 3, INK),
  ],
  bone: [
    applyTransform(
      'rotate(-30)',
      drawBar(-11, 68, 22, '#d9a05b'),
      drawDots('-34,-11 -34,11 34,-11 34,11', 14, '#d9a05b'),
    ),
  ],
  paw: [
    drawPath(
      'M0-4C14-4 16 8 26 17C36 32 20 42 8 37Q0 34-8 37C-20 42-36 32-26 17C-16 8-14-4 0-4Z',
      '#6b4a3a',
    ),
    repeatShapes(
      '-34,-6 -13,-27 13,-27 34,-6',
      drawEllipse(0, 0, 10, 14, '#6b4a3a'),
    ),
  ],
};
