import Mustache from 'mustache';
import sharp from 'sharp';
import {BOTTLES} from './bottles';
import {COLOR_SCHEMES} from './colors';
import type {Container} from './container';
import {FOOD_SYMBOLS} from './foodSymbols';
import {HOME_SYMBOLS} from './homeSymbols';
import {PACKAGES} from './packages';
import {PRODUCE_SYMBOLS} from './produceSymbols';
import {
  applyTransform,
  drawBar,
  drawCircle,
  drawEllipse,
  SHADE,
} from './shapes';

const IMAGE_SIZE_PX = 480;
const MAX_BRAND_FONT_SIZE = 15;
/** The width of an average bold character, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.6;
const UNPACKAGED_SYMBOL = {y: 8, size: 142};

const CONTAINERS = {...PACKAGES, ...BOTTLES};
/** Each symbol fits a square of 100 units that is centred on the origin. */
const SYMBOLS = {...PRODUCE_SYMBOLS, ...FOOD_SYMBOLS, ...HOME_SYMBOLS};

export interface Illustration {
  /** Without a container, the symbol fills the image. */
  container?: keyof typeof CONTAINERS;
  color: keyof typeof COLOR_SCHEMES;
  symbol: keyof typeof SYMBOLS;
}

function drawBrand(
  brand: string,
  {y, width, fill}: Container['brand'],
): string {
  const fontSize = Math.min(
    MAX_BRAND_FONT_SIZE,
    width / (brand.length * CHARACTER_WIDTH_RATIO),
  );
  return `<text y="${y}" fill="${fill}" font-size="${fontSize}" font-family="Roboto, Helvetica, Arial, sans-serif" font-weight="700" text-anchor="middle">${Mustache.escape(brand)}</text>`;
}

/** Returns a JPEG of a square of 200 units that is centred on the origin. */
export function renderShapes(shapes: string[]): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${IMAGE_SIZE_PX}" height="${IMAGE_SIZE_PX}" viewBox="-100 -100 200 200">${shapes.join('')}</svg>`;
  return sharp(Buffer.from(svg))
    .jpeg({quality: 95, chromaSubsampling: '4:4:4'})
    .toBuffer();
}

/** Returns a square JPEG of the offer's product. */
export function renderOfferImage({
  brand,
  illustration,
}: {
  brand: string | null;
  illustration: Illustration;
}): Promise<Buffer> {
  const colors = COLOR_SCHEMES[illustration.color];
  const container =
    illustration.container && CONTAINERS[illustration.container](colors);
  const {y, size} = container?.symbol ?? UNPACKAGED_SYMBOL;
  const shapes = [
    drawBar(-100, 200, 200, colors.background),
    drawCircle(0, 0, 84, `${colors.light}99`),
    drawEllipse(0, 75, 62, 6, SHADE),
    ...(container
      ? [...container.shapes, drawBrand(brand ?? '', container.brand)]
      : []),
    applyTransform(
      `translate(0 ${y}) scale(${size / 100})`,
      ...SYMBOLS[illustration.symbol],
    ),
  ];
  return renderShapes(shapes);
}
