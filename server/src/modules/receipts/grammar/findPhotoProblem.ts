import type {PhotoProblem} from '@cartpenny/domain';
import {maxBy, sumBy} from 'es-toolkit';
import type {JoinedReceipt} from './joinPages';
import {getAmountConfidence} from './receiptRow';
import {hasHeader, splitSections} from './sections';

/** A smaller shortfall is more probably a misread digit than a missing line. */
const MIN_MISSING_CENTS = 25;
/** An image with this many doubtful rows explains a shortfall better than a gap does. */
const MIN_ILLEGIBLE_ROW_COUNT = 3;

/** Counts the image's rows among the items that have no price, no description or an uncertain amount. */
function countDoubtfulRows(
  {rows, items}: JoinedReceipt,
  imageIndex: number,
): number {
  const itemsByRow = new Map(
    items.flatMap(item => item.rows.map(row => [row, item])),
  );
  const {bodyRows} = splitSections(rows);
  return sumBy(
    bodyRows
      .slice(bodyRows.findIndex(row => itemsByRow.has(row)))
      .filter(
        row => row.imageIndex === imageIndex && row.kind === 'description',
      ),
    row => {
      if (row.amountCents === null) {
        return Number(!itemsByRow.has(row));
      }
      return itemsByRow.get(row)?.description === ''
        ? 1
        : 1 - getAmountConfidence(row);
    },
  );
}

/** Returns the most probable reason why the lines of `receipt` do not reach `totalCents`. */
export function findPhotoProblem(
  receipt: JoinedReceipt,
  totalCents: number | null,
): PhotoProblem {
  const {
    pages,
    rows,
    items,
    adjustmentCents,
    imageOrder,
    detachedImageIndexes,
  } = receipt;
  const blankIndex = pages.findIndex(page => page.boxes.length === 0);
  if (blankIndex >= 0 || (items.length === 0 && totalCents === null)) {
    return {kind: 'illegible', imageIndex: Math.max(0, blankIndex)};
  }
  const {bodyRows, summaryRows} = splitSections(rows);
  if (totalCents === null) {
    const totalRow = summaryRows.find(({kind}) =>
      ['total', 'tender', 'change'].includes(kind),
    );
    return totalRow
      ? {kind: 'illegible', imageIndex: totalRow.imageIndex}
      : {
          kind: 'missing_section',
          afterImageIndex: imageOrder.at(-1)!,
          beforeImageIndex: null,
        };
  }
  const worstIndex = maxBy(imageOrder, index =>
    countDoubtfulRows(receipt, index),
  )!;
  const shortfallCents =
    totalCents - adjustmentCents - sumBy(items, item => item.amountCents);
  if (
    shortfallCents >= MIN_MISSING_CENTS &&
    countDoubtfulRows(receipt, worstIndex) < MIN_ILLEGIBLE_ROW_COUNT
  ) {
    // A gap below the total loses no line.
    const upperRows = rows.slice(0, bodyRows.length + 1);
    const gapIndex = detachedImageIndexes.find(index =>
      upperRows.some(row => row.imageIndex === index),
    );
    const startsAtItems =
      !hasHeader(rows) &&
      rows.slice(0, 2).some(row => row.amountCents !== null);
    const beforeImageIndex =
      gapIndex ?? (startsAtItems ? imageOrder[0] : undefined);
    if (beforeImageIndex !== undefined) {
      return {
        kind: 'missing_section',
        afterImageIndex:
          imageOrder[imageOrder.indexOf(beforeImageIndex) - 1] ?? null,
        beforeImageIndex,
      };
    }
  }
  return {kind: 'illegible', imageIndex: worstIndex};
}
