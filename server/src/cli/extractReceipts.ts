import {readFile} from 'node:fs/promises';
import type {ReceiptExtraction} from '@cartpenny/domain';
import type {Command} from 'commander';
import {detectFileType} from '../integrations/documents/detectFileType';
import {
  createReceiptExtractor,
  type KnownRetailer,
  type ReceiptExtractor,
} from '../modules/receipts';

/** Reads one name per line of UTF-8. A spreadsheet's export can quote a name and end a line with empty cells. */
export function parseRetailerFile(bytes: Buffer): KnownRetailer[] {
  return new TextDecoder('utf-8', {fatal: true})
    .decode(bytes)
    .split(/[\r\n]+/)
    .map(line => line.replace(/^[\s,;]+|[\s,;]+$/g, ''))
    .map(
      line => /^"(.*)"$/.exec(line)?.[1]?.replaceAll('""', '"').trim() ?? line,
    )
    .filter(Boolean)
    .map(name => ({name, aliases: []}));
}

export async function extractFile(
  extractor: ReceiptExtractor,
  bytes: Buffer,
  retailers: KnownRetailer[],
): Promise<ReceiptExtraction> {
  return detectFileType(bytes) === 'image'
    ? extractor.extractReceipt([bytes], retailers)
    : (await extractor.extractDocument(bytes, retailers)).extraction;
}

async function extractReceipts(
  imagePaths: string[],
  options: {retailers: string},
): Promise<void> {
  const retailers = parseRetailerFile(await readFile(options.retailers));
  const extractor = createReceiptExtractor({
    modelDirectory: process.env.OCR_MODEL_DIRECTORY || undefined,
  });
  for (const imagePath of imagePaths) {
    try {
      const {retailerName, purchaseDate, totalCents, isPurchase, lines} =
        await extractFile(extractor, await readFile(imagePath), retailers);
      console.log(
        JSON.stringify({
          imagePath,
          retailerName,
          purchaseDate,
          totalCents,
          isPurchase,
          lines: lines.map(
            ({description, itemCode, quantity, amountCents}) => ({
              description,
              itemCode,
              quantity,
              amountCents,
            }),
          ),
        }),
      );
    } catch (error) {
      console.error(`${imagePath}: ${(error as Error).message}`);
      process.exitCode = 1;
    }
  }
  await extractor.close();
}

export function registerExtractReceipts(program: Command): void {
  program
    .command('extract-receipts')
    .description('read receipts and print one JSON line for each')
    .requiredOption(
      '--retailers <file>',
      'UTF-8 text file with one retailer name per line',
    )
    .argument(
      '<receipts...>',
      'JPEG, PNG, WebP, HEIC, PDF, .eml, HTML or text files, one receipt each',
    )
    .action(extractReceipts);
}
