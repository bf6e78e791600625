import {readFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {createReceiptExtractor} from '../../server/src/modules/receipts/reading/createReceiptExtractor';
import {
  calculateScores,
  readLabels,
  reportScores,
  type ReceiptResult,
} from './receiptsScores';

const MIN_SCORES = {
  lineF1: 0.96,
  date: 0.95,
  total: 0.95,
  retailer: 0.95,
  isPurchase: 1,
};
const ROTATIONS_DEGREES = [90, 180, 10];
const MAX_ROTATION_LOSS = 0.03;

export async function runEvaluation(dataDirectory: string): Promise<boolean> {
  const receiptDirectory = path.join(dataDirectory, 'receipts');
  const {labels, retailers} = await readLabels(receiptDirectory);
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
