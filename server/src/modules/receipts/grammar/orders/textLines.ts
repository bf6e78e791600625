import {sortBy, sumBy} from 'es-toolkit';
import {
  getCenterY,
  type RecognizedBox,
  type RecognizedPage,
} from '../../../../integrations/ocr/textBox';
import {replaceDigitLookalikes} from '../amounts';
import type {ReceiptRow} from '../receiptRow';

/** Adjacent text on one line. `y` is its center, measured from the top of the first page. */
export interface Cell {
  text: string;
  left: number;
  right: number;
  y: number;
  height: number;
  lineIndex: number;
  imageIndex: number;
  boxes: RecognizedBox[];
}

/** Precedes a struck amount in a cell's text. */
export const STRUCK_MARK = '≠';

const MAX_CELL_LENGTH = 300;
const MIN_STRUCK_SHARE = 0.65;
/** In text heights. */
const MAX_WORD_GAP = 0.45;
const MAX_LINE_OFFSET = 0.45;

function estimateWidth(text: string): number {
  return sumBy([...text], character => (/[ .,:il]/.test(character) ? 0.5 : 1));
}

function markStruckAmounts({text, struckRange}: RecognizedBox): string {
  if (!struckRange) {
    return text;
  }
  const [start, end] = struckRange.map(
    fraction => fraction * estimateWidth(text),
  );
  return text.replace(
    /\$ ?[^\s$]+|\d+[.,:-]\d\d(?!\d)/g,
    (amount, index: number) => {
      const left = estimateWidth(text.slice(0, index));
      const width = estimateWidth(amount);
      if (
        Math.min(end!, left + width) - Math.max(start!, left) <
        MIN_STRUCK_SHARE * width
      ) {
        return amount;
      }
      // The rule makes OCR misread the point.
      return ` ${STRUCK_MARK}$${(Number(amount.replace(/\D/g, '')) / 100).toFixed(2)} `;
    },
  );
}

/** Undoes the confusions of sans-serif type. OCR reads a trademark sign as a question mark. */
function correctMisreadings(text: string): string {
  return text
    .replace(/(?<=\w)\?/g, ' ')
    .replace(/(?<=\$)[\dOoIil]{1,4}\.[\dOoIil]{2}/g, amount =>
      replaceDigitLookalikes(amount.replaceAll('i', '1')),
    )
    .replace(/(?<![a-z])Ib(?=s?\b)/g, 'lb')
    .replace(/\bl(?=[cdmnrst][a-z])/g, 'I')
    .replace(/\b([FPTVWY]) (?=[a-z]{3})/g, '$1')
    .replace(/\b\d[\d.]*[oO][\doO.]*(?![a-z])/gi, number =>
      number.replace(/o/gi, '0'),
    );
}

/** Writes every amount as a separate word such as "-$1234.50". */
function normalizeText(text: string): string {
  return text
    .replace(/Â?[®™©]/g, '')
    .normalize('NFKC')
    .replace(/[−–—]/g, '-')
    .replace(
      /(?<![A-Za-z\d])S\$?(?=\d+\.\d\d)|\b(?:USD?|CA) ?\$|\$ (?=\d)/g,
      '$',
    )
    .replace(/(?<=\d),(?=\d{3}\.\d\d)|(?<=\.\d\d) ?USD\b/g, '')
    .replace(/(?<=\$\d{1,4})(?: ?[.,:] ?|-)(?=\d\d(?![\d.]))/g, '.')
    .replace(/(?<=[\w:)])(?=[-+]?\$\d)/g, ' ')
    .replace(/(?<=^[-+]) (?=\$)/, '')
    .replace(/\s+/g, ' ')
    .trim();
}

function joinAdjacentCells(line: Cell[]): Cell[] {
  const cells: Cell[] = [];
  for (const cell of sortBy(line, ['left'])) {
    const previous = cells.at(-1);
    if (
      previous &&
      cell.left - previous.right <
        MAX_WORD_GAP * Math.min(cell.height, previous.height)
    ) {
      previous.text += ` ${cell.text}`;
      previous.right = cell.right;
      previous.boxes.push(...cell.boxes);
    } else {
      cells.push(cell);
    }
  }
  return cells.map(cell => ({
    ...cell,
    text: normalizeText(
      cell.boxes[0]!.confidence < 1 ? correctMisreadings(cell.text) : cell.text,
    ).slice(0, MAX_CELL_LENGTH),
  }));
}

/** Groups the boxes of flat pages into lines of cells, in reading order. */
export function readLines(pages: RecognizedPage[]): Cell[][] {
  const lines: Cell[][] = [];
  let pageTop = 0;
  for (const [imageIndex, {boxes, imageHeight}] of pages.entries()) {
    for (const box of sortBy(boxes, [getCenterY])) {
      const {left, right, height} = box;
      const y = pageTop + getCenterY(box);
      const first = lines.at(-1)?.[0];
      if (
        first?.imageIndex !== imageIndex ||
        y - first.y > MAX_LINE_OFFSET * Math.min(height, first.height)
      ) {
        lines.push([]);
      }
      lines.at(-1)!.push({
        text: markStruckAmounts(box),
        left,
        right,
        y,
        height,
        lineIndex: lines.length - 1,
        imageIndex,
        boxes: [box],
      });
    }
    pageTop += imageHeight;
  }
  return lines.map(joinAdjacentCells);
}

export function joinTexts(cells: Cell[]): string {
  return cells.map(cell => cell.text).join(' ');
}

/** Returns the row that a register would print for `cells`. */
export function createRow(
  cells: Cell[],
  content: Partial<ReceiptRow> = {},
): ReceiptRow {
  const {imageIndex} = cells[0]!;
  return {
    text: joinTexts(cells).replaceAll(STRUCK_MARK, ''),
    kind: 'description',
    description: cells[0]!.text,
    amountCents: null,
    quantity: null,
    itemCode: null,
    unitCount: null,
    imageIndex,
    boxes: cells.flatMap(cell =>
      cell.imageIndex === imageIndex ? cell.boxes : [],
    ),
    isInPriceColumn: true,
    ...content,
  };
}
