import {maxBy} from 'es-toolkit';
import type {ReceiptRow} from './receiptRow';
import {calculateSimilarity} from './textSimilarity';

interface Overlap {
  score: number;
  /** Indexes of the same printed row in the upper and the lower segment. */
  pairs: [upperIndex: number, lowerIndex: number][];
}

export interface MergedSegments {
  rows: ReceiptRow[];
  /** The images that share no row with the image above them. */
  detachedImageIndexes: number[];
}

const MIN_ROW_SIMILARITY = 0.75;
const GAP_PENALTY = 0.8;
/** A photo's edge cuts through its outermost rows, so they can be unreadable. */
const EDGE_ROW_COUNT = 3;
const EDGE_GAP_PENALTY = 0.3;
const MAX_CANDIDATE_COUNT = 24;
/** Bounds the work of scoring every pair of segments, which is quadratic in their rows. */
const MAX_SCORED_ROW_COUNT = 60;

function scoreRowPair(upper: ReceiptRow, lower: ReceiptRow): number {
  const similarity = calculateSimilarity(upper.text, lower.text);
  if (similarity < MIN_ROW_SIMILARITY) {
    return -Infinity;
  }
  return upper.amountCents === lower.amountCents
    ? similarity
    : similarity - MIN_ROW_SIMILARITY;
}

/** A complete item row that only one segment has is evidence against an overlap, even at an edge. */
function getGapPenalty(row: ReceiptRow, distanceFromEdge: number): number {
  const isComplete =
    row.amountCents !== null &&
    row.description !== '' &&
    row.boxes.every(box => box.confidence > 0.9);
  return distanceFromEdge < EDGE_ROW_COUNT && !isComplete
    ? EDGE_GAP_PENALTY
    : isComplete
      ? 1.5 * GAP_PENALTY
      : GAP_PENALTY;
}

/** Aligns a suffix of `upperRows` with each prefix of `lowerRows`. */
function findOverlaps(
  upperRows: ReceiptRow[],
  lowerRows: ReceiptRow[],
): Overlap[] {
  const addGap = ({score, pairs}: Overlap, penalty: number): Overlap => ({
    score: score - penalty,
    pairs,
  });
  let overlaps: Overlap[] = [{score: 0, pairs: []}];
  lowerRows.forEach((lower, lowerIndex) =>
    overlaps.push(
      addGap(overlaps[lowerIndex]!, getGapPenalty(lower, lowerIndex)),
    ),
  );
  upperRows.forEach((upper, upperIndex) => {
    const previous = overlaps;
    overlaps = [{score: 0, pairs: []}];
    lowerRows.forEach((lower, lowerIndex) => {
      const {score, pairs} = previous[lowerIndex]!;
      const options: Overlap[] = [
        {
          score: score + scoreRowPair(upper, lower),
          pairs: [...pairs, [upperIndex, lowerIndex]],
        },
        addGap(
          previous[lowerIndex + 1]!,
          getGapPenalty(upper, upperRows.length - 1 - upperIndex),
        ),
        addGap(overlaps[lowerIndex]!, getGapPenalty(lower, lowerIndex)),
      ];
      overlaps.push(maxBy(options, option => option.score)!);
    });
  });
  return overlaps.filter(({score, pairs}) => pairs.length > 0 && score > -2);
}

/** Returns about the number of rows that end `upperRows` and also begin `lowerRows`. */
export function scoreOverlap(
  upperRows: ReceiptRow[],
  lowerRows: ReceiptRow[],
): number {
  return Math.max(
    0,
    ...findOverlaps(
      upperRows.slice(-MAX_SCORED_ROW_COUNT),
      lowerRows.slice(0, MAX_SCORED_ROW_COUNT),
    ).map(({score}) => score),
  );
}

/** Returns the length of the longest common subsequence of two segments. */
export function countCommonRows(
  firstRows: ReceiptRow[],
  secondRows: ReceiptRow[],
): number {
  let counts: number[] = Array(secondRows.length + 1).fill(0);
  for (const first of firstRows) {
    const previous = counts;
    counts = [0];
    for (const [index, second] of secondRows.entries()) {
      const isSameRow =
        first.amountCents === second.amountCents &&
        scoreRowPair(first, second) >= MIN_ROW_SIMILARITY;
      counts.push(
        Math.max(
          counts[index]!,
          previous[index + 1]!,
          previous[index]! + Number(isSameRow),
        ),
      );
    }
  }
  return counts.at(-1)!;
}

/**
 * Returns the ways to join ordered, non-empty segments, most probable first.
 * Where an overlap holds only repeats of one item, the text cannot tell how
 * many there are, and the caller decides by the receipt's arithmetic.
 */
export function mergeSegments([
  firstRows = [],
  ...otherSegments
]: ReceiptRow[][]): MergedSegments[] {
  let candidates = [
    {rows: firstRows, detachedImageIndexes: [] as number[], score: 0},
  ];
  for (const lowerRows of otherSegments) {
    candidates = candidates
      .flatMap(({rows, detachedImageIndexes, score}) => {
        const startIndex = Math.max(
          0,
          rows.length - lowerRows.length - EDGE_ROW_COUNT,
        );
        return [
          {
            rows: [...rows, ...lowerRows],
            detachedImageIndexes: [
              ...detachedImageIndexes,
              lowerRows[0]!.imageIndex,
            ],
            score,
          },
          ...findOverlaps(rows.slice(startIndex), lowerRows).map(overlap => {
            // The middle of the overlap is farthest from both photos' edges.
            const [upperIndex, lowerIndex] =
              overlap.pairs[Math.floor(overlap.pairs.length / 2)]!;
            return {
              rows: [
                ...rows.slice(0, startIndex + upperIndex),
                ...lowerRows.slice(lowerIndex),
              ],
              detachedImageIndexes,
              score: score + overlap.score,
            };
          }),
        ];
      })
      .sort((left, right) => right.score - left.score)
      .slice(0, MAX_CANDIDATE_COUNT);
  }
  return candidates;
}
