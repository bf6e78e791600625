import Mustache from 'mustache';
import sharp from 'sharp';
import {COLUMN_COUNT, type PrintedRow} from './formats/receiptFormat';

/** One byte of brightness per pixel. */
export interface PaperImage {
  pixels: Buffer;
  width: number;
  height: number;
}

const FONT_FAMILY =
  "'DejaVu Sans Mono', Menlo, Consolas, 'Liberation Mono', monospace";
const LOGO_FONT_FAMILY = "'DejaVu Sans', Helvetica, Arial, sans-serif";
const FONT_SIZE = 26;
/** Thermal printers' glyphs are narrower than a screen font's. */
const GLYPH_WIDTH_SCALE = 0.86;
const COLUMN_WIDTH = FONT_SIZE * 0.602 * GLYPH_WIDTH_SCALE;
const ROW_HEIGHT = 30;
const MARGIN = 36;

function drawText(text: string, baseline: number, color: string): string {
  return `<text transform="translate(${MARGIN} ${baseline}) scale(${GLYPH_WIDTH_SCALE} 1)" fill="${color}" xml:space="preserve">${Mustache.escape(text)}</text>`;
}

function drawRow(
  row: PrintedRow,
  baseline: number,
  paperWidth: number,
): string {
  if (typeof row === 'string') {
    return drawText(row, baseline, '#000');
  }
  if (row.style === 'logo') {
    const fontSize = Math.min(
      56,
      (paperWidth - 2 * MARGIN) / (row.text.length * 0.75),
    );
    return `<text x="${paperWidth / 2}" y="${baseline - 14}" text-anchor="middle" font-family="${LOGO_FONT_FAMILY}" font-size="${fontSize}" font-weight="bold">${Mustache.escape(row.text)}</text>`;
  }
  const amountIndex = row.text.lastIndexOf(' ');
  return [
    drawText(row.text.slice(0, amountIndex), baseline, '#000'),
    `<rect x="${MARGIN + (amountIndex - 1) * COLUMN_WIDTH}" y="${baseline - 24}" width="${(row.text.length - amountIndex + 2) * COLUMN_WIDTH}" height="${ROW_HEIGHT - 1}"/>`,
    drawText(
      row.text.slice(amountIndex).padStart(row.text.length),
      baseline,
      '#fff',
    ),
  ].join('');
}

/** Draws rows in black on flat white paper, widened to fit the longest row. */
export async function renderPaper(rows: PrintedRow[]): Promise<PaperImage> {
  const columnCount = Math.max(
    COLUMN_COUNT,
    ...rows.map(row => (typeof row === 'string' ? row.length : 0)),
  );
  const width = Math.ceil(columnCount * COLUMN_WIDTH + 2 * MARGIN);
  let baseline = MARGIN;
  const elements = rows.map(row => {
    baseline +=
      typeof row !== 'string' && row.style === 'logo'
        ? 3 * ROW_HEIGHT
        : ROW_HEIGHT;
    return drawRow(row, baseline, width);
  });
  const height = baseline + 2 * MARGIN;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" font-family="${FONT_FAMILY}" font-size="${FONT_SIZE}"><rect width="100%" height="100%" fill="#fff"/>${elements.join('')}</svg>`;
  const pixels = await sharp(Buffer.from(svg))
    .extractChannel(0)
    .raw()
    .toBuffer();
  return {pixels, width, height};
}
