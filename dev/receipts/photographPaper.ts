import sharp from 'sharp';
import type {PaperImage} from './renderPaper';
import {createSeededRandom, type SeededRandom} from './seededRandom';

export interface PhotoOptions {
  /** Selects the noise and the positions of creases and shadow. Different seeds give different bytes. */
  seed?: number;
  /** Clockwise rotation of the paper in the photo. */
  rotationDegrees?: number;
  /** Vertical displacement of a row's ends, in pixels; rows are 30 pixels apart. */
  curlPixels?: number;
  creaseCount?: number;
  /** The fraction by which the top of the paper is narrower than the bottom. */
  perspective?: number;
  /** The fraction of light that the shadow removes. */
  shadowStrength?: number;
  /** 1 for black print; lower for faded print. */
  inkOpacity?: number;
  blurSigma?: number;
  /** Resolution relative to the default of about 600 pixels across the paper. */
  scale?: number;
  /** The part of the paper in the photo, as fractions of its height. */
  verticalRange?: [start: number, end: number];
}

const TABLE_COLOR = [112, 84, 62];
const PAPER_COLOR = [246, 243, 235];
const TABLE_MARGIN = 48;

interface Crease {
  y: number;
  slope: number;
  displacement: number;
}

function generateCreases(
  random: SeededRandom,
  paper: PaperImage,
  creaseCount: number,
): Crease[] {
  return Array.from({length: creaseCount}, () => ({
    y: random.getNumber(0.15, 0.9) * paper.height,
    slope: random.getNumber(-0.4, 0.4),
    displacement: random.getNumber(8, 18) * random.getElement([-1, 1]),
  }));
}

function sampleInk({pixels, width}: PaperImage, x: number, y: number): number {
  const index = Math.floor(y) * width + Math.floor(x);
  const xFraction = x - Math.floor(x);
  const upper =
    pixels[index]! + (pixels[index + 1]! - pixels[index]!) * xFraction;
  const lower =
    pixels[index + width]! +
    (pixels[index + width + 1]! - pixels[index + width]!) * xFraction;
  return 1 - (upper + (lower - upper) * (y - Math.floor(y))) / 255;
}

/** Returns a JPEG of `paper` lying on a table, as a phone would photograph it. */
export function photographPaper(
  paper: PaperImage,
  {
    seed = 1,
    rotationDegrees = 1.2,
    curlPixels = 4,
    creaseCount = 0,
    perspective = 0.02,
    shadowStrength = 0.12,
    inkOpacity = 0.86,
    blurSigma = 0.5,
    scale = 1,
    verticalRange = [0, 1],
  }: PhotoOptions = {},
): Promise<Buffer> {
  const random = createSeededRandom(seed);
  const creases = generateCreases(random, paper, creaseCount);
  const curlPhase = random.getNumber(0, 2 * Math.PI);
  const shadowY = random.getNumber(0.3, 0.8) * paper.height;
  const shadowSlope = random.getNumber(-1.5, 1.5);

  const [start, end] = verticalRange;
  const top = start * paper.height - (start === 0 ? TABLE_MARGIN : 0);
  const bottom = end * paper.height + (end === 1 ? TABLE_MARGIN : 0);
  const frameWidth = paper.width + 2 * TABLE_MARGIN;
  const cosine = Math.cos((rotationDegrees * Math.PI) / 180);
  const sine = Math.sin((rotationDegrees * Math.PI) / 180);
  const width = Math.round(
    Math.abs(frameWidth * cosine) + Math.abs((bottom - top) * sine),
  );
  const height = Math.round(
    Math.abs(frameWidth * sine) + Math.abs((bottom - top) * cosine),
  );

  const pixels = new Uint8ClampedArray(width * height * 3);
  for (let pixelIndex = 0; pixelIndex < width * height; pixelIndex++) {
    const photoX = (pixelIndex % width) - width / 2;
    const photoY = Math.floor(pixelIndex / width) - height / 2;
    const flatY = photoY * cosine - photoX * sine + (top + bottom) / 2;
    const centeredX =
      (photoX * cosine + photoY * sine) /
      (1 - perspective * (1 - flatY / paper.height));
    const relativeX = (2 * centeredX) / paper.width;

    let y =
      flatY +
      curlPixels *
        relativeX *
        (relativeX * Math.cos(flatY / 500 + curlPhase) +
          0.5 * Math.sin(flatY / 350 + curlPhase));
    const shadowDistance = (flatY - shadowY - shadowSlope * centeredX) / 40;
    let light =
      1 -
      (shadowStrength * (1 + shadowDistance / (1 + Math.abs(shadowDistance)))) /
        2;
    for (const crease of creases) {
      const distance = flatY - crease.y - crease.slope * centeredX;
      const proximity = Math.max(0, 1 - Math.abs(distance) / 160);
      y += crease.displacement * proximity * Math.max(0, relativeX + 0.2);
      light *= 1 - (distance > 0 ? 0.16 : 0.03) * proximity ** 4;
    }

    const x = centeredX + paper.width / 2;
    const isPaper =
      x >= 0 && x < paper.width - 1 && y >= 0 && y < paper.height - 1;
    light *= isPaper
      ? 1 - inkOpacity * sampleInk(paper, x, y)
      : 1 +
        0.06 * Math.sin(photoX / 5 + 3 * Math.sin(photoY / 190 + photoX / 47));
    const color = isPaper ? PAPER_COLOR : TABLE_COLOR;
    const noise = random.getNumber(-6, 6);
    for (let channel = 0; channel < 3; channel++) {
      pixels[pixelIndex * 3 + channel] = color[channel]! * light + noise;
    }
  }
  return sharp(pixels, {raw: {width, height, channels: 3}})
    .resize({width: Math.round(width * scale)})
    .blur(blurSigma)
    .jpeg({quality: 80})
    .toBuffer();
}

/** Returns the options of a careless photo: skewed, curled, creased, shadowed, faded and small. */
export function generateDistortions(seed: number): PhotoOptions {
  const random = createSeededRandom(seed);
  return {
    seed,
    rotationDegrees:
      random.getElement([0, 0, 0, 90, 180, 270]) + random.getNumber(-12, 12),
    curlPixels: random.getNumber(0, 20),
    creaseCount: random.getInteger(0, 4),
    perspective: random.getNumber(0, 0.18),
    shadowStrength: random.getNumber(0.1, 0.6),
    inkOpacity: random.getNumber(0.45, 0.9),
    blurSigma: random.getNumber(0.4, 0.9),
    scale: random.getNumber(0.55, 1.1),
  };
}
