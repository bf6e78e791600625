import type {Database} from '../../../database/schema';
import type {StoredReceipt} from '../receiptRepository';

export async function deleteClaims(
  transaction: Database,
  receiptId: string,
): Promise<void> {
  await transaction
    .deleteFrom('receiptClaims')
    .where('receiptId', '=', receiptId)
    .execute();
}

/** The receipt's retake inherits its link, so that a chain of retakes remains one purchase. */
export async function deleteReceiptRow(
  transaction: Database,
  {id, retakenReceiptId}: StoredReceipt,
): Promise<void> {
  await transaction
    .updateTable('receipts')
    .set({retakenReceiptId})
    .where('retakenReceiptId', '=', id)
    .execute();
  await transaction.deleteFrom('receipts').where('id', '=', id).execute();
}
