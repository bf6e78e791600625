const FIRST_CHARACTER_CODE = 63;
/** A character holds one digit of this radix. Adding the radix marks that another digit follows. */
const RADIX = 32;

function encodeInteger(value: number): string {
  let remainder = value < 0 ? -2 * value - 1 : 2 * value;
  let text = '';
  for (; remainder >= RADIX; remainder = Math.floor(remainder / RADIX)) {
    text += String.fromCharCode(
      FIRST_CHARACTER_CODE + RADIX + (remainder % RADIX),
    );
  }
  return text + String.fromCharCode(FIRST_CHARACTER_CODE + remainder);
}

/** Writes rows of integers in the Encoded Polyline format: each value as its difference from the previous row's. */
export function encodeRows(rows: number[][]): string {
  return rows
    .flatMap((row, rowIndex) =>
      row.map((value, columnIndex) =>
        encodeInteger(value - (rows[rowIndex - 1]?.[columnIndex] ?? 0)),
      ),
    )
    .join('');
}

export function decodeRows(text: string, columnCount: number): number[][] {
  const rows: number[][] = [];
  let row = new Array<number>(columnCount).fill(0);
  for (let index = 0; index < text.length;) {
    row = row.slice();
    for (let columnIndex = 0; columnIndex < columnCount; columnIndex++) {
      let value = 0;
      for (let factor = 1, digit = RADIX; digit >= RADIX; factor *= RADIX) {
        digit = text.charCodeAt(index++) - FIRST_CHARACTER_CODE;
        value += (digit % RADIX) * factor;
      }
      row[columnIndex]! += value % 2 === 1 ? -(value + 1) / 2 : value / 2;
    }
    rows.push(row);
  }
  return rows;
}
