import {sortBy, uniqBy} from 'es-toolkit';
import {countCommonRows, scoreOverlap} from './mergeSegments';
import type {ReceiptRow} from './receiptRow';
import {hasHeader, isPricedItemRow, splitSections} from './sections';

/** The rows of one image. */
type Segment = ReceiptRow[];

const MIN_REPEATED_SHARE = 0.85;
/** Scores in overlapping rows. */
const MISPLACEMENT_PENALTY = 3;
const SENT_ORDER_BONUS = 0.6;
const BEAM_WIDTH = 200;
const MAX_ORDER_COUNT = 2;

/** Returns 0 for the top of a receipt, 1 for items alone, 2 for the end of the items and 3 for what follows. */
function getSectionRank(rows: Segment): number {
  const {bodyRows, summaryRows} = splitSections(rows);
  const hasItems = bodyRows.some(isPricedItemRow);
  if (hasHeader(rows) && (hasItems || rows[0]!.imageIndex === 0)) {
    return 0;
  }
  if (!hasItems) {
    return 3;
  }
  return summaryRows.length > 0 ? 2 : 1;
}

/** Removes each segment whose rows are in a longer one, or in a later one of the same length. */
function removeRepeats(segments: Segment[]): Segment[] {
  const ascending = sortBy(segments, [rows => rows.length]);
  return segments.filter(
    rows =>
      !ascending
        .slice(ascending.indexOf(rows) + 1)
        .some(
          other =>
            countCommonRows(rows, other) >= MIN_REPEATED_SHARE * rows.length,
        ),
  );
}

/** Finds the best orders by beam search over the scores of adjacent pairs. */
function findOrders(segments: Segment[]): Segment[][] {
  const ranks = segments.map(getSectionRank);
  const pairScores = segments.map((upper, upperIndex) =>
    segments.map((lower, lowerIndex) =>
      upper === lower
        ? 0
        : scoreOverlap(upper, lower) +
          (lowerIndex > upperIndex ? SENT_ORDER_BONUS : 0) -
          MISPLACEMENT_PENALTY *
            Math.max(0, ranks[upperIndex]! - ranks[lowerIndex]!),
    ),
  );
  let orders = segments.map((_, index) => ({indexes: [index], score: 0}));
  for (let length = 1; length < segments.length; length++) {
    orders = orders
      .flatMap(({indexes, score}) =>
        pairScores[indexes.at(-1)!]!.flatMap((pairScore, index) =>
          indexes.includes(index)
            ? []
            : {indexes: [...indexes, index], score: score + pairScore},
        ),
      )
      .sort((left, right) => right.score - left.score)
      .slice(0, BEAM_WIDTH);
  }
  return orders
    .slice(0, MAX_ORDER_COUNT)
    .map(({indexes}) => indexes.map(index => segments[index]!));
}

/**
 * Returns top-to-bottom orders of the non-empty segments, most probable first.
 * An apparent repeat can be a run of identical items, so later orders keep it,
 * and the caller decides by the receipt's arithmetic.
 */
export function orderSegments(allSegments: Segment[]): Segment[][] {
  const segments = allSegments.filter(rows => rows.length > 0);
  const distinctSegments = removeRepeats(segments);
  return uniqBy(
    [
      ...findOrders(distinctSegments),
      ...(distinctSegments.length < segments.length
        ? findOrders(segments)
        : []),
      segments,
    ],
    order => order.map(rows => rows[0]!.imageIndex).join(),
  );
}
