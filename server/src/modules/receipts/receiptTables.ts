import type {
  CalendarDate,
  ReceiptClaim,
  ReceiptExtraction,
  ReceiptLine,
  ReceiptPrefill,
  ReceiptStatus,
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
    /** `in_review` with an expired lease means `submitted`. */
    status: ReceiptStatus;
    rejectReason: string | null;
    /** True if the shopper submitted without seeing the OCR matches, so the claims can be incomplete. */
    shouldMatchOffers: Generated<boolean>;
    /** The offers that the shopper deselected, which OCR does not claim. */
    declinedOfferIds: Generated<string[]>;
    /** True until OCR succeeds or fails. */
    isExtracting: Generated<boolean>;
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
    result: ReceiptClaim['result'];
    rejectReason: string | null;
  };
  /** One OCR run of one sequence of images, shared by the prefill and the submission. */
  receiptExtractions: {
    id: Generated<string>;
    userId: string;
    imageKeys: string[];
    status: ReceiptPrefill['status'];
    result: JsonColumn<ReceiptExtraction> | null;
    attemptCount: Generated<number>;
    /** When a run that is still pending counts as lost. */
    retryAt: InstantColumn;
  };
}
