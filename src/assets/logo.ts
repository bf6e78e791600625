import {lightPalette} from '@cartpenny/domain';

/** A path on the 108-unit canvas of an Android adaptive icon, within its 66-unit safe circle. */
export interface LogoShape {
  path: string;
  fill?: string;
  stroke?: {color: string; width: number};
}

const WHITE = lightPalette.onFill;
const COPPER = '#ffab5e';
const DARK_COPPER = '#8a3b00';

function createCirclePath(x: number, y: number, radius: number): string {
  const arc = `a${radius},${radius} 0 1,0`;
  return `M${x - radius},${y} ${arc} ${2 * radius},0 ${arc} ${-2 * radius},0 Z`;
}

const CENT_SIGN_PATH =
  'M59.6,41.2 a4.7,4.7 0 1,0 0,6.6 M56.5,37.3 v2.3 M56.5,49.4 v2.3';

const CART_SHAPES: LogoShape[] = [
  {
    path: 'M29,39 h6.5 l7.5,26 h27 l5.5,-19',
    stroke: {color: WHITE, width: 4.5},
  },
  {path: createCirclePath(46.5, 74.5, 3.75), fill: WHITE},
  {path: createCirclePath(66.5, 74.5, 3.75), fill: WHITE},
];

export const LOGO_SHAPES: LogoShape[] = [
  ...CART_SHAPES,
  {path: createCirclePath(56.5, 44.5, 12.5), fill: COPPER},
  {path: CENT_SIGN_PATH, stroke: {color: DARK_COPPER, width: 2.4}},
];

/** For themed and notification icons, of which Android uses only the alpha channel. */
export const MONOCHROME_LOGO_SHAPES: LogoShape[] = [
  ...CART_SHAPES,
  {
    path: createCirclePath(56.5, 44.5, 11.5),
    stroke: {color: WHITE, width: 2.4},
  },
  {path: CENT_SIGN_PATH, stroke: {color: WHITE, width: 2.4}},
];

/** Returns the 72-unit app icon. A `cornerRadius` of 36 makes it a circle. */
export function createLogoSvg(cornerRadius = 16): string {
  const paths = LOGO_SHAPES.map(
    ({path, fill = 'none', stroke}) =>
      `<path d="${path}" fill="${fill}"${stroke ? ` stroke="${stroke.color}" stroke-width="${stroke.width}"` : ''}/>`,
  );
  return [
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="18 18 72 72">',
    `<rect x="18" y="18" width="72" height="72" rx="${cornerRadius}" fill="${lightPalette.primaryFill}"/>`,
    `<g stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</g>`,
    '</svg>',
  ].join('');
}
