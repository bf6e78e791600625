import {readFile} from 'node:fs/promises';
import path from 'node:path';
import type {ReceiptExtraction} from '@cartpenny/domain';
import {sumBy} from 'es-toolkit';
import {compareLines} from '../../dev/receipts/scoreExtraction';
import type {KnownRetailer} from '../../server/src/modules/receipts';

/** A null field is illegible and is not scored. */
interface ReceiptLabel {
  file: string;
  retailer: string | null;
  purchaseDate: string | null;
  totalCents: number | null;
  isPurchase: boolean;
  lines: {description: string; amountCents: number}[] | null;
}

export interface ReceiptResult {
  label: ReceiptLabel;
  extraction: ReceiptExtraction;
}

const SCORE_NAMES = [
  'lineF1',
  'date',
  'total',
  'retailer',
  'isPurchase',
] as const;
type ScoreName = (typeof SCORE_NAMES)[number];

interface Score {
  value: number;
  countText: string;
}

function calculateAccuracy(
  results: ReceiptResult[],
  labelField: keyof ReceiptLabel,
  extractionField: keyof ReceiptExtraction,
): Score {
  const legibleResults = results.filter(
    ({label}) => label[labelField] !== null,
  );
  const correctCount = legibleResults.filter(
    ({label, extraction}) => label[labelField] === extraction[extractionField],
  ).length;
  return {
    value: correctCount / legibleResults.length,
    countText: `${correctCount}/${legibleResults.length}`,
  };
}

function calculateLineF1(results: ReceiptResult[]): Score {
  const linePairs = results.flatMap(({label, extraction}) =>
    label.lines ? [{expected: label.lines, actual: extraction.lines}] : [],
  );
  const expectedCount = sumBy(linePairs, ({expected}) => expected.length);
  const actualCount = sumBy(linePairs, ({actual}) => actual.length);
  const correctCount =
    expectedCount -
    sumBy(
      linePairs,
      ({expected, actual}) =>
        compareLines(expected, actual).missingLines.length,
    );
  return {
    value: (2 * correctCount) / (expectedCount + actualCount),
    countText: `${correctCount}/${expectedCount}, ${actualCount - correctCount} extra`,
  };
}

export function calculateScores(
  results: ReceiptResult[],
): Record<ScoreName, Score> {
  return {
    lineF1: calculateLineF1(results),
    date: calculateAccuracy(results, 'purchaseDate', 'purchaseDate'),
    total: calculateAccuracy(results, 'totalCents', 'totalCents'),
    retailer: calculateAccuracy(results, 'retailer', 'retailerName'),
    isPurchase: calculateAccuracy(results, 'isPurchase', 'isPurchase'),
  };
}

function listErrors({label, extraction}: ReceiptResult): string[] {
  const fieldErrors = [
    [label.retailer, extraction.retailerName],
    [label.purchaseDate, extraction.purchaseDate],
    [label.totalCents, extraction.totalCents],
    [label.isPurchase, extraction.isPurchase],
  ]
    .filter(([expected, actual]) => expected !== null && expected !== actual)
    .map(([expected, actual]) => `expected ${expected}, received ${actual}`);
  if (!label.lines) {
    return fieldErrors;
  }
  const {missingLines, extraLines} = compareLines(
    label.lines,
    extraction.lines,
  );
  return [
    ...fieldErrors,
    ...missingLines.map(
      line => `missing "${line.description}" ${line.amountCents}`,
    ),
    ...extraLines.map(
      line => `extra "${line.description}" ${line.amountCents}`,
    ),
  ];
}

/** Prints the scores and returns whether each reaches its minimum. */
export function reportScores(
  title: string,
  results: ReceiptResult[],
  getMinimum: (name: ScoreName) => number,
): boolean {
  const scores = calculateScores(results);
  const missedNames = SCORE_NAMES.filter(
    name => scores[name].value < getMinimum(name),
  );
  const values = SCORE_NAMES.map(
    name =>
      `${name} ${scores[name].value.toFixed(3)} (${scores[name].countText})${missedNames.includes(name) ? ' MISSED' : ''}`,
  );
  console.log(
    `${title}: ${values.join(', ')}, reconciled ${results.filter(({extraction}) => extraction.isReconciled).length}/${results.length}`,
  );
  for (const result of results) {
    for (const error of listErrors(result)) {
      console.log(`  ${result.label.file}: ${error}`);
    }
  }
  return missedNames.length === 0;
}

/** Reads `labels.json` in `directory`, and lists the retailers that it names. */
export async function readLabels(
  directory: string,
): Promise<{labels: ReceiptLabel[]; retailers: KnownRetailer[]}> {
  const labels: ReceiptLabel[] = JSON.parse(
    await readFile(path.join(directory, 'labels.json'), 'utf8'),
  ).map((label: object) => ({isPurchase: true, ...label}));
  const retailers = [
    ...new Set(labels.flatMap(label => label.retailer ?? [])),
  ].map(name => ({name, aliases: []}));
  return {labels, retailers};
}
