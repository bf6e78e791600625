import type {ReceiptExtraction} from '@cartpenny/domain';

export interface KnownRetailer {
  name: string;
  aliases: string[];
}

export interface DocumentExtraction {
  /** JPEG images, to which the regions of `extraction` refer. */
  pages: Buffer[];
  extraction: ReceiptExtraction;
}

export interface ReceiptExtractor {
  /**
   * Reads one receipt from its segments, which are encoded images in any order.
   * `retailerName` of the result is the `name` of one of `retailers`, or null.
   */
  extractReceipt(
    images: Buffer[],
    retailers: KnownRetailer[],
  ): Promise<ReceiptExtraction>;
  /**
   * Reads a PDF, a saved e-mail, HTML or plain text. Rejects with a
   * `DocumentError` if the file is encrypted, corrupt, too large or of another type.
   */
  extractDocument(
    bytes: Buffer,
    retailers: KnownRetailer[],
  ): Promise<DocumentExtraction>;
  close(): Promise<void>;
}
