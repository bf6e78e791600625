import type {
  CalendarDate,
  ReceiptExtraction,
  ReceiptLine,
} from '@cartpenny/domain';
import type {ColumnType, Generated} from 'kysely';
import type {InstantColumn, JsonColumn} from '../../database/columns';

export interface ReceiptTables {
  receipts: {
    id: Generated<string>;
    userId: string;
    imageKeys: string[];
    retailerId: string | null;
    purchaseDate: CalendarDate;
    totalCents: number | null;
    timeZone: string;
    status:
      | 'submitted'
      | 'in_review'
      | 'approved'
      | 'partially_approved'
      | 'rejected'
      | 'spending_only';
    rejectReason: string | null;
    /** The OCR result, unedited; null until OCR succeeds. */
    extraction: JsonColumn<ReceiptExtraction> | null;
    /** The OCR lines with the reviewer's corrections. */
    lines: ColumnType<ReceiptLine[], string | undefined, string>;
    submittedAt: InstantColumn;
    reviewerId: string | null;
    leaseExpiresAt: InstantColumn | null;
    decidedAt: InstantColumn | null;
  };
  receiptClaims: {
    receiptId: string;
    offerId: string;
    result: 'pending' | 'credited' | 'rejected';
    rejectReason: string | null;
  };
}
