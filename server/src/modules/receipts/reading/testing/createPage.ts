import type {PrintedRow} from '../../../../../../dev/receipts/formats/receiptFormat';
import type {RecognizedPage} from '../../../../integrations/ocr/textBox';

const COLUMN_WIDTH = 13;
const ROW_HEIGHT = 30;

/** Returns the boxes that perfect recognition would give. `getDisplacement` bends the paper. */
export function createPage(
  rows: PrintedRow[],
  getDisplacement: (x: number) => number = () => 0,
): RecognizedPage {
  const boxes = rows.flatMap((row, rowIndex) =>
    [
      ...(typeof row === 'string' ? row : row.text).matchAll(/\S+(?: \S+)*/g),
    ].map(({0: text, index}) => {
      const left = index * COLUMN_WIDTH;
      const right = left + text.length * COLUMN_WIDTH;
      const centerYs = [left, (left + right) / 2, right].map(
        x => (rowIndex + 1) * ROW_HEIGHT + getDisplacement(x),
      );
      return {
        text,
        confidence: 0.99,
        alternatives: [],
        left,
        right,
        height: 28,
        centerYs,
      };
    }),
  );
  return {
    imageWidth: 600,
    imageHeight: (rows.length + 1) * ROW_HEIGHT,
    textAngle: 0,
    boxes,
  };
}
