import type {ReceiptExtraction} from '@cartpenny/domain';
import {detectPage} from './detectPage';
import type {RunTask} from './ocrThread';
import {orientPage} from './orientPage';
import {readPage, type DetectedPage, type ReadingPass} from './readPage';
import type {KnownRetailer} from './receiptExtractor';
import {calculateMedian} from './statistics';
import {getCenterY} from './textBox';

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

/** Detects at a low resolution, at which the model finds letters as large as a logo's. */
const LOGO_PASS: ReadingPass = {...FIRST_PASS, textThickness: 3};

/** The margin, in text thicknesses, that later passes add for rows that the overview missed. */
const EXTRA_MARGIN = 40;

async function detectAgain(
  runTask: RunTask,
  {image, area}: DetectedPage,
  pass: ReadingPass,
): Promise<DetectedPage> {
  const margin = EXTRA_MARGIN * area.textThickness;
  const extendedArea = {
    ...area,
    top: area.top - margin,
    bottom: area.bottom + margin,
    left: area.left - margin / 4,
    right: area.right + margin / 4,
  };
  return {
    image,
    area,
    boxes: await detectPage(runTask, image, extendedArea, pass.textThickness),
  };
}

async function findRetailerByLogo(
  runTask: RunTask,
  page: DetectedPage,
  retailers: KnownRetailer[],
): Promise<string | null> {
  const minHeight = 1.3 * calculateMedian(page.boxes.map(box => box.height));
  const headerBottom = page.area.top + 0.7 * (page.area.right - page.area.left);
  const {boxes} = await detectAgain(runTask, page, LOGO_PASS);
  const logoBoxes = boxes.filter(
    box => box.height > minHeight && getCenterY(box) < headerBottom,
  );
  const logoPage = await readPage(
    runTask,
    {...page, boxes: logoBoxes},
    LOGO_PASS,
  );
  return (await runTask('parseReceipt', [[logoPage]], retailers)).retailerName;
}

/** Reads the images again only if the first reading is incomplete or fails the receipt's arithmetic. */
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
  let extraction = await runTask('parseReceipt', [firstReading], retailers);
  if (
    !extraction.isReconciled ||
    !extraction.purchaseDate ||
    extraction.lines.some(line => !line.description)
  ) {
    const secondReading = await Promise.all(
      pages.map(async page =>
        readPage(
          runTask,
          page && (await detectAgain(runTask, page, SECOND_PASS)),
          SECOND_PASS,
        ),
      ),
    );
    extraction = await runTask(
      'parseReceipt',
      [firstReading, secondReading],
      retailers,
    );
  }
  if (pages[0]) {
    extraction.retailerName ??= await findRetailerByLogo(
      runTask,
      pages[0],
      retailers,
    );
  }
  return extraction;
}
