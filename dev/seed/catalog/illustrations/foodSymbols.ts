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
  INK,
  repeatShapes,
  STEEL,
  WHITE,
} from './shapes';

const CRUST = '#c9833b';
const DOUGH = '#e9b468';
const CRUMB = '#fbe5b8';
const COCOA = '#5d3722';

function drawSlice(transform: string): string {
  const outline =
    'M-30-8C-48-16-40-40 0-40S48-16 30-8V34Q30 40 24 40H-24Q-30 40-30 34Z';
  return applyTransform(
    transform,
    drawPath(outline, '#b06f2e'),
    applyTransform('scale(.86)', drawPath(outline, CRUMB)),
    drawDots('-12,-16 10,-20 14,4 -4,0 -14,18 8,22', 1.7, DOUGH),
  );
}

export const FOOD_SYMBOLS = {
  cheese: [
    drawPath('M-48 0L16-32Q40-26 48-6Z', '#ffd45e'),
    drawPath('M-48 0L48-6V36L-48 42V28A7 7 0 0 0-48 14Z', '#fbab24'),
    drawDots('-16,22 28,10', 7.5, '#e08a10'),
    drawDots('8,29 -29,9 4,8 36,27', 4, '#e08a10'),
    drawEllipse(12, -16, 8, 3.5, '#f2b431'),
  ],
  butter: [
    drawPath('M-50 20H50L40 32H-40Z', '#7db4e8'),
    drawPath('M-38-6H22V20H-38Z', '#fbd651'),
    drawPath('M22-6L40-22V6L22 20Z', '#eabb2c'),
    drawPath('M-38-6L-20-22H40L22-6Z', '#ffe88f'),
  ],
  drumstick: [
    applyTransform(
      'rotate(55)',
      drawLine('M0 10V40', CREAM, 11),
      drawDots('-7,45 7,45', 8, CREAM),
      drawPath('M0-50C40-50 34-2 9 20H-9C-34-2-40-50 0-50Z', '#e39a56'),
      drawLine('M-16-20Q-17-35-5-39', GLOSS, 5),
      drawDots('10,-24 15,-14 5,-12', 1.6, '#b9702f'),
    ),
  ],
  steak: [
    drawPath(
      'M-48 0C-50-34-6-40 22-30C56-20 56 18 30 22C10 24 6 38-16 36C-36 34-47 20-48 0Z',
      '#fbe3d6',
    ),
    applyTransform(
      'scale(.87)',
      drawPath(
        'M-48 0C-50-34-6-40 22-30C56-20 56 18 30 22C10 24 6 38-16 36C-36 34-47 20-48 0Z',
        '#d0403f',
      ),
    ),
    drawLine(
      'M-14 0Q8-8 34-4M-14 0Q-10 14-16 26M4-5Q6-16 0-24',
      '#f4aaa0',
      2.5,
    ),
    drawCircle(-18, -4, 8, CREAM),
    drawCircle(-18, -4, 3.5, '#f4aaa0'),
  ],
  bacon: [
    repeatShapes(
      '0,-22 0,2 0,26',
      drawLine('M-44 0Q-30-10-15-2T15-2T44-4', '#d9534a', 18),
      drawLine('M-47 1Q-30-10-15-2T15-2T47-5', '#fbd9cb', 5),
    ),
  ],
  fish: [
    drawPath('M22 0L50-22Q43 0 50 22ZM-14-20L8-34 14-12Z', '#e2634a'),
    drawPath('M-50 0C-30-32 14-30 34 0C14 30-30 32-50 0Z', '#fa8a6b'),
    drawPath('M-47 5H30C10 30-28 30-47 5Z', GLOSS),
    drawCircle(-32, -5, 3.5, INK),
    drawLine(
      'M-20-14Q-12 0-20 14M-2-10Q3-5-2 0M10-6Q14-2 10 2',
      '#d9573e',
      2.5,
    ),
  ],
  toast: [
    drawSlice('translate(20 -2) rotate(12) scale(.88)'),
    drawSlice('translate(3 1) rotate(2) scale(.92)'),
    drawSlice('translate(-15 6) rotate(-8) scale(.95)'),
  ],
  loaf: [
    drawPath('M-54 20C-54-42 54-42 54 20Q54 40 30 40H-30Q-54 40-54 20Z', CRUST),
    drawPath('M-54 20Q0 36 54 20Q54 40 30 40H-30Q-54 40-54 20Z', DOUGH),
    repeatShapes(
      '-24,2 0,-3 24,2',
      drawPath('M-9 14Q-10-8 8-16Q9 4-9 14Z', CRUMB),
    ),
  ],
  bagel: [
    drawEllipse(0, 12, 48, 34, CRUST),
    drawEllipse(0, 6, 48, 33, WHITE),
    drawEllipse(0, -2, 48, 35, '#dc9a49'),
    drawEllipse(0, -5, 14, 8, '#9a5c22'),
    repeatShapes(
      '-32,-8 -20,-23 6,-27 28,-17 34,2 16,15 -8,19 -27,10',
      drawLine('M-1.5 1l3-2', CREAM, 2.6),
    ),
    drawDots(
      '-24,-2 -8,-24 18,-23 25,-3 27,14 4,12 -17,11 -34,-17 4,24',
      1.3,
      INK,
    ),
  ],
  muffin: [
    drawPath('M-34 4H34L26 46H-26Z', '#5b93d9'),
    drawLine('M-19 10l3 33M-6 10l1 33M6 10l-1 33M19 10l-3 33', GLOSS, 2.5),
    drawPath(
      'M-34 12C-52 10-48-14-34-18C-30-48 30-48 34-18C48-14 52 10 34 12Q0 18-34 12Z',
      DOUGH,
    ),
    drawDots('-18,-20 8,-27 24,-8 -2,-6 -28,1 12,5', 4.6, '#46479b'),
  ],
  pizza: [
    applyTransform(
      'rotate(20)',
      drawPath('M-34-28H34L0 48Z', '#ffd257'),
      drawLine('M-34-30Q0-46 34-30', '#e2492f', 12),
      drawLine('M-35-35Q0-51 35-35', DOUGH, 12),
      drawPath('M-26-27Q0-37 26-27Z', '#ffd257'),
      drawDots('-12,-16 12,-10 -1,14', 8, '#d63c2f'),
    ),
  ],
  iceCream: [
    drawPath('M-22 0H22L0 50Z', DOUGH),
    drawLine('M-13 8L7 28M2 6L13 17M13 8L-7 28', CRUST, 2),
    drawCircle(0, -22, 26, '#f582a8'),
    drawDots('-19,-3 0,0 19,-3', 10.5, '#f582a8'),
    drawLine('M-15-26Q-12-37-2-39', GLOSS, 4),
  ],
  waffle: [
    drawCircle(0, 0, 45, CRUST),
    drawCircle(0, 0, 42, '#f2c06b'),
    ...[-30, -14, 2, 18].map((top, index) =>
      repeatShapes(
        index % 3 === 0 ? '-8,0 8,0' : '-24,0 -8,0 8,0 24,0',
        drawBar(top, 11, 11, CRUST, 2),
      ),
    ),
    applyTransform('rotate(20)', drawBar(-9, 20, 17, '#fff1a8', 3)),
  ],
  pasta: [
    applyTransform(
      'rotate(30)',
      repeatShapes(
        '-26,4 0,-4 26,2',
        drawPath('M-10-26L10-38V26L-10 38Z', '#f5c04a'),
        drawLine('M-4-24V29M4-28V24', '#dc9c22', 2),
      ),
    ),
  ],
  bowl: [
    drawEllipse(0, -4, 44, 10, '#e8f1fa'),
    repeatShapes(
      '-27,-9 27,-9 -9,-8 9,-8 -18,-22 18,-22 0,-26',
      drawCircle(0, 0, 10, '#e3a345'),
      drawCircle(0, 0, 3.5, '#a86c22'),
    ),
    drawPath('M-46-4H46Q44 26 18 34V40H-18V34Q-44 26-46-4Z', '#3d8be0'),
    drawLine('M-36 9H36', WHITE, 3),
  ],
  chips: [
    applyTransform(
      'translate(13 -12) rotate(35)',
      drawEllipse(0, 0, 34, 24, '#edb43c'),
    ),
    applyTransform(
      'translate(-8 10) rotate(-22)',
      drawEllipse(0, 0, 39, 27, '#fbd466'),
      drawLine(
        'M-24-11Q0-17 24-11M-30 1Q0-5 30 1M-24 13Q0 7 24 13',
        '#e5a92f',
        3,
      ),
    ),
  ],
  cookie: [
    drawCircle(0, 0, 44, CRUST),
    drawCircle(-1, -2, 41, DOUGH),
    repeatShapes(
      '-18,-20 12,-24 24,2 -2,-2 -24,10 4,24',
      drawPath('M-6-4L2-7 7 1 1 7-6 4Z', COCOA),
    ),
  ],
  chocolate: [
    applyTransform(
      'rotate(16) scale(.95)',
      drawBar(-48, 54, 60, COCOA, 4),
      repeatShapes(
        '-16,-44 0,-44 16,-44 -16,-27 0,-27 16,-27',
        drawBar(0, 13, 14, '#7d4c30', 2),
      ),
      drawPath('M-30-16L-14-9 0-16 14-7 30-13V4H-30Z', '#f1cf6b'),
      drawBar(-2, 58, 50, '#6a45b5', 3),
      drawEllipse(0, 22, 19, 13, CREAM),
      drawEllipse(0, 22, 11, 6, COCOA),
      drawLine('M-8 22H8', DOUGH, 1.5),
    ),
  ],
  cup: [
    drawLine('M28-2C52-6 50 22 24 21', '#e2643c', 7),
    drawPath('M-34-10H32V8Q32 36 0 36T-34 8Z', '#e2643c'),
    drawEllipse(-1, -10, 33, 6, COCOA),
    drawLine('M-38 40H36', '#b9492a', 6),
    repeatShapes(
      '-16,0 0,-2 16,0',
      drawLine('M0-23C-8-31 8-34 0-43', STEEL, 3.5),
    ),
  ],
};
