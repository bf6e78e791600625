import type {
  CalendarDate,
  LineProduct,
  LinePurchase,
  ReceiptCharges,
  ReceiptLine,
} from '@cartpenny/domain';

/** What OCR read of a receipt, apart from its lines. */
export interface ReceiptReading extends ReceiptCharges {
  retailerId: string | null;
  purchaseDate: CalendarDate | null;
  purchaseTime: string | null;
  totalCents: number | null;
  isReconciled: boolean;
  orderKey: string | null;
  /** Two receipts that share one of these show the same sale. */
  identityKeys: string[];
}

export type ReceiptItem = Omit<LineProduct, 'searchWords'> &
  Omit<LinePurchase, 'purchaseDate'> &
  Pick<ReceiptLine, 'description' | 'itemCode' | 'amountCents'>;

export interface ReceiptDigest {
  reading: ReceiptReading;
  /** One for each line, as are `searchTexts`. */
  items: ReceiptItem[];
  searchTexts: string[];
}

/** A cache of what spending and search derive from a receipt. A missing or outdated row is computed on reading. */
export interface DigestTable extends ReceiptDigest {
  receiptId: string;
  version: string;
}
