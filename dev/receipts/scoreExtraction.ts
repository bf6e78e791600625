import {calculateSimilarity} from '../../server/src/modules/receipts/grammar/textSimilarity';

interface ScoredLine {
  description: string;
  amountCents: number;
}

const MIN_DESCRIPTION_SIMILARITY = 0.6;

/** A line is correct if its amount is exact and its description is similar. Each line matches at most once. */
export function compareLines(
  expectedLines: ScoredLine[],
  actualLines: ScoredLine[],
): {missingLines: ScoredLine[]; extraLines: ScoredLine[]} {
  const extraLines = [...actualLines];
  const missingLines = expectedLines.filter(expected => {
    const similarities = extraLines.map(actual =>
      actual.amountCents === expected.amountCents
        ? calculateSimilarity(actual.description, expected.description)
        : 0,
    );
    const bestSimilarity = Math.max(0, ...similarities);
    if (bestSimilarity < MIN_DESCRIPTION_SIMILARITY) {
      return true;
    }
    extraLines.splice(similarities.indexOf(bestSimilarity), 1);
    return false;
  });
  return {missingLines, extraLines};
}
