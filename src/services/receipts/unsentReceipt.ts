import type {
  ReceiptFormInput,
  ReceiptPrefill,
  ReceiptSubmission,
} from '@cartpenny/domain';

/** A receipt has either photos or one document. */
export interface ReceiptPhoto {
  path: string;
  /** Null until the photo is uploaded, or the document is rendered. */
  key: string | null;
  /** Why the photo cannot be used. It must then be retaken or removed. */
  errorCode: string | null;
  /** Set if the file is a PDF, an e-mail, HTML or text. */
  document?: {
    fileName: string;
    /** Set once the server has the file. */
    id?: string;
    pageKeys?: string[];
  };
}

export type DocumentFile = Required<ReceiptPhoto>;

/** What the shopper entered. A missing field shows the OCR value, so a prefill cannot overwrite one. */
export type EnteredValues = Partial<
  ReceiptFormInput & {retailerId: string | null; isReturn: boolean}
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

export function isDocumentFile(file: ReceiptPhoto): file is DocumentFile {
  return file.document !== undefined;
}

export function hasUsableFile(photos: ReceiptPhoto[]): boolean {
  return photos.some(({errorCode}) => errorCode === null);
}

/** Returns the file as it was before its upload. */
export function resetUpload({path, document}: ReceiptPhoto): ReceiptPhoto {
  return {
    path,
    key: null,
    errorCode: null,
    ...(document && {document: {fileName: document.fileName}}),
  };
}

export function listFileImageKeys({key, document}: ReceiptPhoto): string[] {
  return key ? (document?.pageKeys ?? [key]) : [];
}

/** Returns null unless the receipt has files and all are uploaded. */
export function getImageKeys({photos}: UnsentReceipt): string[] | null {
  return photos.length > 0 && photos.every(({key}) => key)
    ? photos.flatMap(listFileImageKeys)
    : null;
}
