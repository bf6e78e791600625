import {maxBy} from 'es-toolkit';

export interface LabelCandidate {
  /** Increases down the page. */
  labelIndex: number;
  /** The price's distance below the label's traced row, in text heights. */
  offset: number;
  /** Negative for a label that needs a price, and positive for one that rarely has one. */
  labelCost: number;
}

export interface PricePosition {
  /** In text heights. */
  y: number;
  candidates: LabelCandidate[];
}

interface Alignment {
  cost: number;
  labelIndexes: (number | null)[];
  lastMatch: {labelIndex: number; offset: number; y: number};
}

const UNMATCHED_COST = 2;
const OFFSET_WEIGHT = 0.4;
const OFFSET_CHANGE_WEIGHT = 6;
const BEAM_WIDTH = 12;

/**
 * Assigns a column of prices to labels, in order, and returns each price's
 * label index. A crease displaces neighboring prices by about the same
 * distance, which can exceed half a row, so a change of offset between prices
 * costs more than the offset itself.
 */
export function alignPrices(prices: PricePosition[]): (number | null)[] {
  let alignments: Alignment[] = [
    {
      cost: 0,
      labelIndexes: [],
      lastMatch: {labelIndex: -1, offset: 0, y: -Infinity},
    },
  ];
  for (const {y, candidates} of prices) {
    const previousAlignments = alignments;
    const matchedAlignments = candidates.flatMap(
      ({labelIndex, offset, labelCost}) => {
        const extensions = previousAlignments
          .filter(({lastMatch}) => lastMatch.labelIndex < labelIndex)
          .map(({cost, labelIndexes, lastMatch}) => ({
            cost:
              cost +
              labelCost +
              OFFSET_WEIGHT * offset ** 2 +
              (OFFSET_CHANGE_WEIGHT * (offset - lastMatch.offset) ** 2) /
                Math.max(1, y - lastMatch.y),
            labelIndexes: [...labelIndexes, labelIndex],
            lastMatch: {labelIndex, offset, y},
          }));
        return maxBy(extensions, ({cost}) => -cost) ?? [];
      },
    );
    const unmatchedAlignments = previousAlignments.map(
      ({cost, labelIndexes, lastMatch}) => ({
        cost: cost + UNMATCHED_COST,
        labelIndexes: [...labelIndexes, null],
        lastMatch,
      }),
    );
    alignments = [...matchedAlignments, ...unmatchedAlignments]
      .sort((left, right) => left.cost - right.cost)
      .slice(0, BEAM_WIDTH);
  }
  return alignments[0]!.labelIndexes;
}
