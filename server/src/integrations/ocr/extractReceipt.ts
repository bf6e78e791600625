import type {ReceiptExtraction} from '@cartpenny/domain';
import type {RunTask} from './ocrThread';
import {locateImage, readPage, type ReadingPass} from './readPage';
import type {KnownRetailer} from './receiptExtractor';
import type {RecognizedPage} from './textBox';

export const FIRST_PASS: ReadingPass = {
  textThickness: 8,
  crops: [
    {heightScale: 1, widthStretch: 1},
    {heightScale: 1.2, widthStretch: 1.4},
    {heightScale: 0.88, widthStretch: 1.15},
  ],
  minConfidence: 0.8,
};

/** Detects at a higher resolution, which finds faint prices and separates touching rows. */
export const SECOND_PASS: ReadingPass = {
  textThickness: 12,
  crops: [
    {heightScale: 1.1, widthStretch: 1.3},
    {heightScale: 1.3, widthStretch: 1.7},
    {heightScale: 0.95, widthStretch: 1},
  ],
  minConfidence: 0.95,
};

/** Reads the images a second time only if the first reading fails the receipt's arithmetic. */
export async function extractReceipt(
  runTask: RunTask,
  images: Uint8Array[],
  retailers: KnownRetailer[],
): Promise<ReceiptExtraction> {
  const locatedImages = await Promise.all(
    images.map(bytes => locateImage(runTask, bytes)),
  );
  const readPages = (pass: ReadingPass): Promise<RecognizedPage[]> =>
    Promise.all(locatedImages.map(image => readPage(runTask, image, pass)));
  const firstPages = await readPages(FIRST_PASS);
  const extraction = await runTask('parseReceipt', [firstPages], retailers);
  return extraction.isReconciled
    ? extraction
    : runTask(
        'parseReceipt',
        [firstPages, await readPages(SECOND_PASS)],
        retailers,
      );
}
