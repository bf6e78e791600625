import {escape, sumBy} from 'es-toolkit';
import {PDFDocument, StandardFonts} from 'pdf-lib';
import sharp from 'sharp';

export interface OrderContent {
  retailerName: string;
  purchaseDate: string;
  /** At least six characters, with a digit among the first five. */
  orderNumber: string;
  /** `amountCents` is the extended price of all `quantity` units. */
  items: {description: string; quantity?: number; amountCents: number}[];
  taxCents?: number;
  tipCents?: number;
}

type OrderRow = [label: string, quantity?: string, amount?: string];

/** Sizes in points. */
const PAGE_SIZE: [number, number] = [612, 792];
const MARGIN = 48;
const FONT_SIZE = 11;
const ROW_HEIGHT = 26;
const COLUMN_LEFTS = [MARGIN, 450, 520];
const ROWS_PER_PAGE = 26;
const SCREENSHOT_DENSITY = 144;

function listOrderRows({
  retailerName,
  purchaseDate,
  orderNumber,
  items,
  taxCents = 0,
  tipCents = 0,
}: OrderContent): OrderRow[] {
  const createRow = (label: string, cents: number, quantity = ''): OrderRow => [
    label,
    quantity,
    `$${(cents / 100).toFixed(2)}`,
  ];
  const subtotalCents = sumBy(items, item => item.amountCents);
  return [
    [retailerName],
    [
      `Order placed ${new Date(purchaseDate).toLocaleDateString('en-US', {dateStyle: 'medium', timeZone: 'UTC'})}`,
    ],
    [`Order# ${orderNumber}`],
    ...items.map(({description, quantity = 1, amountCents}) =>
      createRow(description, amountCents, `Qty ${quantity}`),
    ),
    createRow('Subtotal', subtotalCents),
    createRow('Tax', taxCents),
    createRow('Driver tip', tipCents),
    createRow('Total', subtotalCents + taxCents + tipCents),
  ];
}

async function renderPdf(rows: OrderRow[]): Promise<Uint8Array> {
  const document = await PDFDocument.create({updateMetadata: false});
  const font = await document.embedFont(StandardFonts.Helvetica);
  for (const [rowIndex, row] of rows.entries()) {
    const page =
      rowIndex % ROWS_PER_PAGE === 0
        ? document.addPage(PAGE_SIZE)
        : document.getPages().at(-1)!;
    for (const [columnIndex, text = ''] of row.entries()) {
      page.drawText(text, {
        font,
        size: FONT_SIZE,
        x: COLUMN_LEFTS[columnIndex],
        y:
          PAGE_SIZE[1] - MARGIN - ROW_HEIGHT * (1 + (rowIndex % ROWS_PER_PAGE)),
      });
    }
  }
  return document.save();
}

function renderHtml(rows: OrderRow[]): string {
  const tableRows = rows.map(
    row =>
      `<tr>${row.map((text = '') => `<td>${escape(text)}</td>`).join('')}</tr>`,
  );
  return `<html><body><table>\n${tableRows.join('\n')}\n</table></body></html>`;
}

function renderEmail(rows: OrderRow[]): string {
  return [
    'From: orders@example.com',
    'Subject: Your receipt',
    'MIME-Version: 1.0',
    'Content-Type: text/html; charset=utf-8',
    '',
    renderHtml(rows),
  ].join('\r\n');
}

function renderText(rows: OrderRow[]): string {
  return rows.flat().filter(Boolean).join('\n');
}

function renderDarkScreenshot(rows: OrderRow[]): Promise<Buffer> {
  const texts = rows.flatMap((row, rowIndex) =>
    row.map(
      (text = '', columnIndex) =>
        `<text x="${COLUMN_LEFTS[columnIndex]}" y="${MARGIN + ROW_HEIGHT * rowIndex}">${escape(text)}</text>`,
    ),
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${PAGE_SIZE[0]}" height="${2 * MARGIN + ROW_HEIGHT * rows.length}" font-family="sans-serif" font-size="${FONT_SIZE}" fill="#eee">${texts.join('')}</svg>`;
  return sharp(Buffer.from(svg), {density: SCREENSHOT_DENSITY})
    .flatten({background: '#121212'})
    .png()
    .toBuffer();
}

const RENDERERS = {
  pdf: renderPdf,
  email: renderEmail,
  html: renderHtml,
  text: renderText,
  screenshot: renderDarkScreenshot,
};

export type OrderFormat = keyof typeof RENDERERS;

/** Returns an online order whose total is the sum of its items, `taxCents` and `tipCents`. A screenshot is a PNG. */
export async function renderOrderDocument(
  order: OrderContent,
  format: OrderFormat,
): Promise<Buffer> {
  return Buffer.from(await RENDERERS[format](listOrderRows(order)));
}
