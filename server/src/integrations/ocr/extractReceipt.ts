import type {ReceiptExtraction} from '@cartpenny/domain';
import {detectPage} from './detectPage';
import type {RunTask} from './ocrThread';
import {orientPage} from './orientPage';
import {readPage, type ReadingPass} from './readPage';
import type {KnownRetailer} from './receiptExtractor';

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

/** Reads the images a second time only if the first reading is incomplete or fails the receipt's arithmetic. */
export async function extractReceipt(
  runTask: RunTask,
  images: Uint8Array[],
  retailers: KnownRetailer[],
): Promise<ReceiptExtraction> {
  const pages = await Promise.all(
    images.map(async bytes =>
      orientPage(runTask, await runTask('decodeImage', bytes), FIRST_PASS),
    ),
  );
  const firstReading = await Promise.all(
    pages.map(page => readPage(runTask, page, FIRST_PASS)),
  );
  const extraction = await runTask('parseReceipt', [firstReading], retailers);
  if (
    extraction.isReconciled &&
    extraction.purchaseDate &&
    extraction.lines.every(line => line.description)
  ) {
    return extraction;
  }
  const secondReading = await Promise.all(
    pages.map(async page =>
      readPage(
        runTask,
        page && {
          ...page,
          boxes: await detectPage(
            runTask,
            page.image,
            page.area,
            SECOND_PASS.textThickness,
          ),
        },
        SECOND_PASS,
      ),
    ),
  );
  return runTask('parseReceipt', [firstReading, secondReading], retailers);
}
