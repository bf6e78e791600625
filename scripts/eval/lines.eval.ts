import {existsSync} from 'node:fs';
import path from 'node:path';
import {matchReceiptLines} from '@cartpenny/domain';
import {partition} from 'es-toolkit';
import {readLabelledPairs, type LabelledPair} from '../lines/labelledPairs';

const WRITTEN_DIRECTORY = 'scripts/lines/written';
const MIN_FOUND_SHARE = 0.9;
const MAX_NEAR_MISS_SHARE = 0.02;

/** Prints how many of `pairs` match, and returns their share. */
function reportMatchShare(title: string, pairs: LabelledPair[]): number {
  const matches = pairs.flatMap(({description, offer}) =>
    matchReceiptLines(
      [{description, itemCode: null, quantity: 1, amountCents: 100}],
      [offer],
    ),
  );
  const formatCount = (count: number): string =>
    `${count} (${((100 * count) / pairs.length).toFixed(1)}%)`;
  const unambiguousCount = matches.filter(
    ({ambiguities}) => ambiguities.length === 0,
  ).length;
  console.log(
    `  ${pairs.length} ${title}: ${formatCount(matches.length)} match, ${formatCount(unambiguousCount)} with no ambiguity`,
  );
  return matches.length / pairs.length;
}

function evaluateDirectory(directory: string): boolean {
  console.log(directory);
  const [offers, nearMisses] = partition(
    readLabelledPairs(directory),
    ({isMatch}) => isMatch,
  );
  const foundShare = reportMatchShare('offers', offers);
  const nearMissShare = reportMatchShare('near misses', nearMisses);
  return foundShare >= MIN_FOUND_SHARE && nearMissShare <= MAX_NEAR_MISS_SHARE;
}

/** Scores the model-written lines, and the real ones in `receipt-lines/` if `dataDirectory` has any. */
export async function runEvaluation(dataDirectory: string): Promise<boolean> {
  const realDirectory = path.join(dataDirectory, 'receipt-lines');
  return [WRITTEN_DIRECTORY, ...[realDirectory].filter(existsSync)]
    .map(evaluateDirectory)
    .every(Boolean);
}
