import type {ReceiptExtraction} from '@cartpenny/domain';

export interface KnownRetailer {
  name: string;
  aliases: string[];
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
  close(): Promise<void>;
}
