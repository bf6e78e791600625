import {createTestCredit} from '../../../../../dev/testing';

/** As `createTestCredit`, but returns the id of the ledger entry. */
export async function createCreditEntry(
  ...parameters: Parameters<typeof createTestCredit>
): Promise<string> {
  const receiptId = await createTestCredit(...parameters);
  const {id} = await parameters[0].context.database
    .selectFrom('rewardEntries')
    .select('id')
    .where('receiptId', '=', receiptId)
    .executeTakeFirstOrThrow();
  return id;
}
