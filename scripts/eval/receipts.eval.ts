import {sumBy} from 'es-toolkit';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import type {ReceiptExtraction} from '@cartpenny/domain';
import sharp from 'sharp';
import {compareLines} from '../../dev/receipts/scoreExtraction';
import {createReceiptExtractor} from '../../server/src/modules/receipts/reading/createReceiptExtractor';

/** A null field is illegible and is not scored. */
interface ReceiptLabel {
  file: string;
  retailer: string | null;
  purchaseDate: string | null;
  totalCents: number | null;
  isPurchase: boolean;
  lines: {description: string; amountCents: number}[] | null;
}

interface ReceiptResult {
  label: ReceiptLabel;
  extraction: ReceiptExtraction;
}

const MIN_SCORES = {
  lineF1: 0.96,
  date: 0.95,
  total: 0.95,
  retailer: 0.95,
  isPurchase: 1,
};
type ScoreName = keyof typeof MIN_SCORES;
const SCORE_NAMES = Object.keys(MIN_SCORES) as ScoreName[];
const ROTATIONS_DEGREES = [90, 180, 10];
const MAX_ROTATION_LOSS = 0.03;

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

function calculateScores(results: ReceiptResult[]): Record<ScoreName, Score> {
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
function reportScores(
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

export async function runEvaluation(dataDirectory: string): Promise<boolean> {
  const receiptDirectory = path.join(dataDirectory, 'receipts');
  const labels: ReceiptLabel[] = JSON.parse(
    await readFile(path.join(receiptDirectory, 'labels.json'), 'utf8'),
  ).map((label: object) => ({isPurchase: true, ...label}));
  const retailers = [
    ...new Set(labels.flatMap(label => label.retailer ?? [])),
  ].map(name => ({name, aliases: []}));
  const extractor = createReceiptExtractor({
    modelDirectory: process.env.OCR_MODEL_DIRECTORY || undefined,
  });

  async function extractReceipts(
    rotationDegrees: number,
  ): Promise<ReceiptResult[]> {
    const results = [];
    for (const label of labels) {
      const bytes = await readFile(path.join(receiptDirectory, label.file));
      const image =
        rotationDegrees === 0
          ? bytes
          : await sharp(bytes)
              .rotate(rotationDegrees, {background: '#777'})
              .jpeg({quality: 90})
              .toBuffer();
      results.push({
        label,
        extraction: await extractor.extractReceipt([image], retailers),
      });
    }
    return results;
  }

  try {
    const uprightResults = await extractReceipts(0);
    const uprightScores = calculateScores(uprightResults);
    const verdicts = [
      reportScores('upright', uprightResults, name => MIN_SCORES[name]),
    ];
    for (const degrees of ROTATIONS_DEGREES) {
      verdicts.push(
        reportScores(
          `rotated ${degrees} degrees`,
          await extractReceipts(degrees),
          name => uprightScores[name].value - MAX_ROTATION_LOSS,
        ),
      );
    }
    return verdicts.every(Boolean);
  } finally {
    await extractor.close();
  }
}
