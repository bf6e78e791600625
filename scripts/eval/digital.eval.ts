import {existsSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import path from 'node:path';
import {extractFile} from '../../server/src/cli/extractReceipts';
import {createReceiptExtractor} from '../../server/src/modules/receipts';
import {readLabels, reportScores, type ReceiptResult} from './receiptsScores';

const MIN_SCORES = {
  lineF1: 0.95,
  date: 0.94,
  total: 0.94,
  retailer: 0.9,
  isPurchase: 1,
};

/** The labelled files hold their buyers' details and are not distributed, so absent ones are skipped. */
export async function runEvaluation(dataDirectory: string): Promise<boolean> {
  const directory = path.join(dataDirectory, 'digital-receipts');
  const {labels, retailers} = await readLabels(directory);
  const extractor = createReceiptExtractor({
    modelDirectory: process.env.OCR_MODEL_DIRECTORY || undefined,
  });
  const results: ReceiptResult[] = [];
  try {
    for (const label of labels) {
      const filePath = path.join(directory, label.file);
      if (existsSync(filePath)) {
        results.push({
          label,
          extraction: await extractFile(
            extractor,
            await readFile(filePath),
            retailers,
          ),
        });
      } else {
        console.log(`skipped ${label.file}: not in ${directory}`);
      }
    }
  } finally {
    await extractor.close();
  }
  return (
    results.length === 0 ||
    reportScores(`${results.length} files`, results, name => MIN_SCORES[name])
  );
}
