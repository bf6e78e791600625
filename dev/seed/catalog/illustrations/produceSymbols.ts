import {
  applyTransform,
  CREAM,
  drawCircle,
  drawDots,
  drawEllipse,
  drawLine,
  drawPath,
  GLOSS,
  repeatRadially,
  repeatShapes,
  SHADE,
} from './shapes';

const LEAF = '#43a047';
const DARK_LEAF = '#2e7d32';
const STEM = '#6d4c2f';

function drawBanana(angle: number, fill: string): string {
  return applyTransform(
    `rotate(${angle} 30 -34)`,
    drawPath('M26-32C24 0-4 18-42 12Q-47 17-41 22C2 44 46 14 35-32Z', fill),
    drawLine('M31-24C30 8-2 27-38 18', SHADE, 1.5),
    drawCircle(-43, 17, 3, STEM),
  );
}

export const PRODUCE_SYMBOLS = {
  bananas: [
    applyTransform(
      'translate(-2 -4) scale(.92)',
      drawBanana(18, '#f0b91c'),
      drawBanana(-1, '#fbcd2f'),
      drawBanana(-22, '#ffdc4d'),
      drawLine('M31-31l2-11', '#8a8a2c', 10),
      drawLine('M29-46l9 2', STEM, 4),
    ),
  ],
  strawberry: [
    drawPath(
      'M0-28C24-38 42-22 36 2C31 22 12 44 0 44S-31 22-36 2C-42-22-24-38 0-28Z',
      '#e8383d',
    ),
    repeatShapes(
      '-22,-4 0,-2 22,-4 -12,11 12,11 0,22 -15,23 15,23 0,35',
      drawEllipse(0, 0, 1.7, 2.7, '#ffe9a8'),
    ),
    drawPath('M0-36L26-36 16-27 26-17 8-20 0-9-8-20-26-17-16-27-26-36Z', LEAF),
    drawLine('M0-33l3-12', DARK_LEAF, 5),
  ],
  avocado: [
    applyTransform(
      'translate(19 -2) rotate(20) scale(.9)',
      drawPath(
        'M0-44C18-44 18-22 27-6C42 22 22 44 0 44S-42 22-27-6C-18-22-18-44 0-44Z',
        '#2f5a2b',
      ),
    ),
    applyTransform(
      'translate(-14 3) rotate(-12)',
      drawPath(
        'M0-44C18-44 18-22 27-6C42 22 22 44 0 44S-42 22-27-6C-18-22-18-44 0-44Z',
        '#3f7a32',
      ),
      drawPath(
        'M0-39C15-39 14-19 23-3C35 20 19 39 0 39S-35 20-23-3C-14-19-15-39 0-39Z',
        '#b5d65a',
      ),
      drawPath(
        'M0-31C10-31 10-15 17-1C27 18 15 33 0 33S-27 18-17-1C-10-15-10-31 0-31Z',
        '#eef3a6',
      ),
      drawCircle(0, 13, 15, '#8d5530'),
      drawEllipse(-5, 8, 3, 5, GLOSS),
    ),
  ],
  apple: [
    drawLine('M0-20Q-1-34-7-42', STEM, 5),
    drawPath('M2-30Q8-50 30-45Q26-26 2-30Z', LEAF),
    drawPath(
      'M0-22C22-36 44-20 41 8C38 34 18 52 0 42C-18 52-38 34-41 8C-44-20-22-36 0-22Z',
      '#e53f3a',
    ),
    drawPath('M22-26C52-16 44 36 12 45C32 24 34-4 22-26Z', SHADE),
    drawLine('M-29 4Q-29-12-18-15', GLOSS, 5),
  ],
  leaf: [
    applyTransform(
      'rotate(-32 0 40) scale(.9)',
      drawPath('M0 32C-34 16-26-26 0-40C26-26 34 16 0 32Z', DARK_LEAF),
      drawLine('M0 46V-20', '#7cc47f', 2.5),
    ),
    applyTransform(
      'rotate(20 0 40)',
      drawPath('M0 30C-36 14-28-30 0-46C28-30 36 14 0 30Z', '#56b35a'),
      drawLine('M0 46V-28M0 14L-14 0M0 2L14-12M0-10L-10-20', '#c9ebc1', 2.5),
    ),
  ],
  blueberries: [
    drawPath('M4-22Q12-48 40-40Q34-16 4-22Z', LEAF),
    repeatShapes(
      '-6,-14 -22,18 21,14',
      drawCircle(0, 0, 23, '#34449c'),
      drawCircle(-1, -1, 21, '#4d62c9'),
      drawPath('M3-14l3 5 6 0-4 5 2 5-6-2-5 3 0-6-4-4 6-1Z', '#263272'),
      drawLine('M-15 2Q-13 11-6 14', GLOSS, 3),
    ),
  ],
  peas: [
    applyTransform(
      'rotate(-28)',
      drawPath('M-52-6Q0-30 50-8Q34 26 0 26T-52-6Z', DARK_LEAF),
      repeatShapes(
        '-28,-2 -9,-1 10,-1 29,-3',
        drawCircle(0, 0, 10.5, '#9bd655'),
        drawCircle(-3, -4, 2.5, GLOSS),
      ),
      drawPath('M-52-6Q0 24 50-8Q34 28 0 28T-52-6Z', LEAF),
    ),
    drawDots('14,36 34,27', 8, '#86c544'),
  ],
  tomato: [
    drawEllipse(0, 6, 43, 37, '#ea4335'),
    drawPath(
      'M0-32L24-35 14-25 28-15 8-17 0-6-8-17-28-15-14-25-24-35Z',
      DARK_LEAF,
    ),
    drawLine('M0-27Q0-38 6-43', DARK_LEAF, 5),
    drawLine('M-32 6Q-31 20-20 28', GLOSS, 5),
  ],
  olives: [
    drawLine('M-38-34Q0-30 36-10M-14-29V-8M16-19V4', STEM, 3),
    drawPath('M0-26Q16-52 44-42Q30-20 0-26Z', DARK_LEAF),
    drawEllipse(-18, 10, 18, 24, '#8fa832'),
    drawEllipse(19, 22, 17, 22, '#4a3d55'),
    repeatShapes('-25,2 13,15', drawEllipse(0, 0, 3, 7, GLOSS)),
  ],
  orange: [
    drawCircle(-10, -2, 35, '#fb8c14'),
    drawPath('M-10-34Q0-54 24-44Q12-26-10-34Z', LEAF),
    applyTransform(
      'translate(20 20)',
      drawCircle(0, 0, 27, '#f57c00'),
      drawCircle(0, 0, 24, CREAM),
      repeatRadially(8, drawPath('M0-3L-7-20Q0-23 7-20Z', '#ffa733')),
    ),
  ],
  lemon: [
    drawCircle(0, 0, 44, '#f9c80e'),
    drawCircle(0, 0, 38, CREAM),
    repeatRadially(8, drawPath('M0-5L-11-32Q0-37 11-32Z', '#fddf55')),
  ],
  carrot: [
    applyTransform(
      'rotate(35)',
      drawLine('M0-24V-48M0-24L-13-43M0-24L13-43', LEAF, 8),
      drawPath('M-17-16Q-18-28 0-28T17-16L4 48Q0 54-4 48Z', '#f9811e'),
      drawLine('M-13-8h10M11 6h-9M-7 20h7', '#d1600c', 2.5),
    ),
  ],
  wheat: [
    applyTransform(
      'rotate(18)',
      drawLine('M0 48V-26', '#b9822a', 3.5),
      repeatShapes(
        '0,-10 0,8 0,26',
        drawPath('M0 4Q-24 2-22-20Q-2-18 0 4Z', '#e9b343'),
        drawPath('M0 4Q24 2 22-20Q2-18 0 4Z', '#d99b2b'),
      ),
      drawPath('M0-20Q-15-36 0-52Q15-36 0-20Z', '#e9b343'),
    ),
  ],
  peanut: [
    applyTransform(
      'rotate(38)',
      drawPath(
        'M0-48C24-48 26-22 18-8Q14 0 19 8C30 26 20 48 0 48S-30 26-19 8Q-14 0-18-8C-26-22-24-48 0-48Z',
        '#d9a05b',
      ),
      repeatShapes(
        '-8,-34 7,-32 -9,-19 7,-17 -1,-3 -10,14 8,13 -9,30 8,30',
        drawLine('M0 0v5', '#a66d2f', 3.5),
      ),
    ),
  ],
  mapleLeaf: [
    drawPath(
      'M0-46L10-27 21-32 17-6 30-19 33-10 46-12 41 5 47 9 23 28 25 37 2 33V48H-2V33L-25 37-23 28-47 9-41 5-46-12-33-10-30-19-17-6-21-32-10-27Z',
      '#dc3a2f',
    ),
  ],
};
