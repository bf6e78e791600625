import {
  getCalendarDate,
  type ReceiptExtraction,
  type ReceiptLine,
} from '@cartpenny/domain';
import type {Insertable} from 'kysely';
import type {TestServer} from '../../../../../../dev/testing';
import type {Tables} from '../../../../database/schema';
import {insertReceipt, type StoredReceipt} from '../../receiptRepository';
import {createTestLine} from '../../testing/submitTestReceipt';

/** Stores a receipt of any date, with no image, as OCR would leave it. */
export async function insertTestPurchase(
  {database, clock}: TestServer,
  user: {id: string},
  values: Partial<Insertable<Tables['receipts']>>,
  lineOverrides: Partial<ReceiptLine>[],
  extraction: Partial<ReceiptExtraction> = {},
): Promise<StoredReceipt> {
  const lines = lineOverrides.map(createTestLine);
  return (await insertReceipt(database, {
    userId: user.id,
    imageKeys: [],
    purchaseDate: getCalendarDate(clock.now(), 'UTC'),
    timeZone: 'UTC',
    status: 'spending_only',
    submittedAt: clock.now(),
    lines: JSON.stringify(lines),
    extraction: JSON.stringify({lines, ...extraction}),
    ...values,
  }))!;
}
