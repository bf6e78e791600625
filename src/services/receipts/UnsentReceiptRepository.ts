import {Emitter} from '../../utils/emitter';
import type {AccountServices} from '../accountServices';
import {replaceRows} from '../database/bulkStatements';
import type {UnsentReceipt} from './unsentReceipt';

type ReceiptTransform = (
  receipt: UnsentReceipt | undefined,
) => UnsentReceipt | undefined;

/** Drafts and queued receipts, newest first. The copy in memory changes only after a commit. */
export class UnsentReceiptRepository {
  readonly changes = new Emitter<UnsentReceipt[]>();
  private receipts: UnsentReceipt[] = [];

  constructor(private readonly services: AccountServices) {}

  async loadReceipts(): Promise<void> {
    const rows = await this.services.database.query<{receipt_json: string}>(
      'SELECT receipt_json FROM unsent_receipts WHERE user_id = ? ORDER BY created_at DESC',
      [this.services.userId],
    );
    this.publishReceipts(rows.map(row => JSON.parse(row.receipt_json)));
  }

  listReceipts(): UnsentReceipt[] {
    return this.receipts;
  }

  findReceipt(receiptId: string): UnsentReceipt | undefined {
    return this.receipts.find(({id}) => id === receiptId);
  }

  /** Does nothing if the receipt has been sent or deleted. */
  updateReceipt(
    receiptId: string,
    getChanges: (receipt: UnsentReceipt) => Partial<UnsentReceipt>,
  ): Promise<void> {
    return this.transformReceipt(
      receiptId,
      receipt => receipt && {...receipt, ...getChanges(receipt)},
    );
  }

  /** Atomically replaces a receipt, where undefined is none, and then removes the photos that it dropped. */
  async transformReceipt(
    receiptId: string,
    transform: ReceiptTransform,
  ): Promise<void> {
    const {database, device, userId} = this.services;
    const droppedPhotos = await database.runTransaction(async transaction => {
      const previous = this.findReceipt(receiptId);
      const next = transform(previous);
      if (next) {
        await replaceRows(transaction, 'unsent_receipts', [
          {
            id: receiptId,
            user_id: userId,
            receipt_json: JSON.stringify(next),
            created_at: next.createdAt,
          },
        ]);
      } else {
        await transaction.query('DELETE FROM unsent_receipts WHERE id = ?', [
          receiptId,
        ]);
      }
      transaction.onCommit(() =>
        this.publishReceipts(
          next && !previous
            ? [next, ...this.receipts]
            : this.receipts.flatMap(receipt =>
                receipt === previous ? (next ?? []) : receipt,
              ),
        ),
      );
      return (previous?.photos ?? []).filter(
        ({path}) => !next?.photos.some(photo => photo.path === path),
      );
    });
    // A file that cannot be removed now is removed with the account's directory.
    await Promise.allSettled(
      droppedPhotos.map(({path}) => device.files.removePath(path)),
    );
  }

  private publishReceipts(receipts: UnsentReceipt[]): void {
    this.receipts = receipts;
    this.changes.emit(receipts);
  }
}
