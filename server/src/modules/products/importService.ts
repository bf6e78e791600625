import {isStoreLabel, type ProductFacts} from '@cartpenny/domain';
import type {DatabaseContext} from '../../context';
import {
  parseExportLine,
  streamLines,
} from '../../integrations/openFoodFacts/exportReader';
import {saveProducts} from './productRepository';

const BATCH_SIZE = 1000;

export interface ImportReport {
  productCount: number;
  skipsByReason: Record<string, {lineCount: number; firstLineNumber: number}>;
}

/** Streams an Open Food Facts JSONL export into the product cache. Batches commit separately, so it can be run again after a failure. */
export async function importProducts(
  {database, clock}: DatabaseContext,
  filePath: string,
): Promise<ImportReport> {
  const report: ImportReport = {productCount: 0, skipsByReason: {}};
  const factsByGtin = new Map<string, ProductFacts>();
  let lineNumber = 0;

  function recordSkip(reason: string): void {
    (report.skipsByReason[reason] ??= {
      lineCount: 0,
      firstLineNumber: lineNumber,
    }).lineCount++;
  }

  async function saveBatch(): Promise<void> {
    await saveProducts(
      database,
      factsByGtin,
      'open_food_facts_export',
      clock.now(),
    );
    report.productCount += factsByGtin.size;
    factsByGtin.clear();
  }

  for await (const line of streamLines(filePath)) {
    lineNumber++;
    // trim() also removes a byte order mark.
    const text = line.trim();
    if (text === '') {
      continue;
    }
    const entry = parseExportLine(text);
    if ('skipReason' in entry) {
      recordSkip(entry.skipReason);
    } else if (isStoreLabel(entry.gtin)) {
      recordSkip('store label');
    } else if (factsByGtin.set(entry.gtin, entry.facts).size === BATCH_SIZE) {
      await saveBatch();
    }
  }
  await saveBatch();
  return report;
}
