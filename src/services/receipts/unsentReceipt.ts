import type {
  ReceiptFormInput,
  ReceiptPrefill,
  ReceiptSubmission,
} from '@cartpenny/domain';

export interface ReceiptPhoto {
  path: string;
  /** Null until the photo is uploaded. */
  key: string | null;
  /** Why the photo cannot be used. It must then be retaken or removed. */
  errorCode: string | null;
}

/** What the shopper entered. A missing field shows the OCR value, so a prefill cannot overwrite one. */
export type EnteredValues = Partial<
  ReceiptFormInput & {retailerId: string | null}
>;

export type QueuedSubmission = Omit<ReceiptSubmission, 'id' | 'imageKeys'>;

/** A receipt that the server has not acknowledged. */
export interface UnsentReceipt {
  id: string;
  createdAt: string;
  /** The rejected receipt that this one replaces. */
  retakenReceiptId?: string;
  photos: ReceiptPhoto[];
  enteredValues: EnteredValues;
  /** The shopper's selections, which override the OCR matches. */
  selectionByOfferId: Record<string, boolean>;
  /** The OCR result of the current photos. `matchInput` identifies what its matches were computed from. */
  prefill: (ReceiptPrefill & {matchInput: string}) | null;
  /** Null for a draft; set while the receipt is queued. */
  submission: QueuedSubmission | null;
  /** True from the first submission request until its reply. The server may then have the receipt. */
  isOutcomeUnknown: boolean;
  /** Why the latest attempt failed or was refused. */
  errorCode: string | null;
  /** True if `errorCode` needs a change by the shopper; any other failure is retried. */
  isRefused: boolean;
}

/** Returns a receipt's failure after an edit or an upload, which clears all but a photo's refusal. */
export function getPhotoFailure(
  photos: ReceiptPhoto[],
): Pick<UnsentReceipt, 'errorCode' | 'isRefused'> {
  const errorCode = photos.find(photo => photo.errorCode)?.errorCode ?? null;
  return {errorCode, isRefused: errorCode !== null};
}

/** Returns null unless the receipt has photos and all are uploaded. */
export function getImageKeys({photos}: UnsentReceipt): string[] | null {
  const keys = photos.flatMap(({key}) => key ?? []);
  return keys.length > 0 && keys.length === photos.length ? keys : null;
}
