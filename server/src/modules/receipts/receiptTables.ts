import type {
  CalendarDate,
  DocumentProblem,
  FlagKind,
  MissedOffer,
  PurchaseValues,
  QueueReason,
  ReceiptClaim,
  ReceiptExtraction,
  ReceiptLine,
  ReceiptPrefill,
  ReceiptStatus,
} from '@cartpenny/domain';
import type {ColumnType, Generated} from 'kysely';
import type {InstantColumn, JsonColumn} from '../../database/columns';
import type {DigestTable} from './history/digestTable';

/** HMACs that recognise a purchase and hold no identity. */
export interface PurchaseFingerprint {
  /** Of each uploaded file. */
  imageHashes: string[];
  /** Of an online order's number, once for each scope in which it is compared. */
  orderHashes: string[];
  /** Of the retailer, date and total. */
  valueHashes: string[];
  /** Of the retailer and date. The remaining hashes are compared only within one of these. */
  dayHashes: string[];
  /** Of each distinct description and price. */
  lineHashes: string[];
  timeHash: string | null;
  transactionNumberHash: string | null;
}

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
    /** True if a reviewer overruled an OCR result that is not a purchase. */
    isPurchaseConfirmed: Generated<boolean>;
    missedOffers: ColumnType<MissedOffer[], string | undefined, string>;
    /** True from the end of OCR until the server has approved or queued the receipt. */
    isScreening: Generated<boolean>;
    queueReasons: Generated<QueueReason[]>;
    /** The flags at the latest screening, for the queue's filter. The rules compute their own. */
    flagKinds: Generated<FlagKind[]>;
    /** The shopper's rejected receipt that this one replaces. */
    retakenReceiptId: string | null;
    /** The shopper's choice between purchase and return. Null leaves it to OCR. */
    isReturn: boolean | null;
    /** True if it was too old for cash back at submission. It then stays `spending_only`, whatever date it is given. */
    isLate: Generated<boolean>;
    /** The values before the shopper's first correction. A constraint keeps a corrected or withdrawn receipt out of review. */
    originalPurchase: JsonColumn<PurchaseValues> | null;
    isWithdrawn: Generated<boolean>;
    submittedAt: InstantColumn;
    reviewerId: string | null;
    leaseExpiresAt: InstantColumn | null;
    decidedAt: InstantColumn | null;
  };
  receiptDigests: DigestTable;
  receiptClaims: {
    receiptId: string;
    offerId: string;
    result: ReceiptClaim['result'];
    rejectReason: string | null;
    /** The lines that a credit was linked to. */
    lineIndexes: Generated<number[]>;
  };
  purchaseFingerprints: PurchaseFingerprint & {
    id: Generated<string>;
    /** Null after the deletion of the receipt or its account. */
    receiptId: string | null;
    isCredited: boolean;
  };
  /** The receipts stored before 2.0.0 whose fingerprints are still to be computed. */
  unfingerprintedReceipts: {receiptId: string};
  /** One reading of a sequence of images or of a document, shared by the prefill and the submission. */
  receiptExtractions: {
    id: Generated<string>;
    userId: string;
    /** For a document, `[id]` until its pages are rendered. */
    imageKeys: string[];
    /** True if the input is the stored document whose key is `id`. That file exists only while `status` is `pending`. */
    isDocument: Generated<boolean>;
    problem: DocumentProblem | null;
    status: ReceiptPrefill['status'];
    result: JsonColumn<ReceiptExtraction> | null;
    attemptCount: Generated<number>;
    /** When a run that is still pending counts as lost. */
    retryAt: InstantColumn;
  };
}
