import type {ReceiptExtraction} from '@cartpenny/domain';
import type {PrintedRow} from '../../../../../../dev/receipts/formats/receiptFormat';
import {GENERATED_RETAILER_NAMES} from '../../../../../../dev/receipts/generateReceipt';
import type {RecognizedPage} from '../../../../integrations/ocr/textBox';
import {createPage} from '../../reading/testing/createPage';
import {parseReceipt} from '../parseReceipt';

export const TEST_RETAILERS = [
  ...GENERATED_RETAILER_NAMES,
  'Giant',
  'Giant Eagle',
  'Birch & Mill',
  'Queen Hoopers',
  'Northfield Farmers Market',
].map(name => ({name, aliases: []}));

export function parsePages(...pages: RecognizedPage[]): ReceiptExtraction {
  return parseReceipt([pages], TEST_RETAILERS);
}

/** Parses one list of perfectly recognized rows for each photo. */
export function parseRows(...segments: PrintedRow[][]): ReceiptExtraction {
  return parsePages(...segments.map(rows => createPage(rows)));
}
