import type {ReceiptExtraction} from '@cartpenny/domain';
import {detectPage} from './detectPage';
import type {RunTask} from './ocrThread';
import {orientPage} from './orientPage';
import {classifyLabel} from './parsing/labels';
import {
  readPage,
  removeFooter,
  type DetectedPage,
  type ReadingPass,
} from './readPage';
import type {KnownRetailer} from './receiptExtractor';
import {calculateMedian} from './statistics';
import {getCenterY, type RecognizedPage} from './textBox';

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

/** Whether detection fuses tightly spaced rows varies with the scale, so each retry uses another. */
const RETRY_PASSES: ReadingPass[] = [
  SECOND_PASS,
  {...FIRST_PASS, textThickness: 10, verticalStretch: 1.6},
  {...FIRST_PASS, textThickness: 17},
];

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
    boxes: await detectPage(runTask, image, extendedArea, pass),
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

/** Reads a receipt's pages in order. Only the last can have a footer to skip. */
async function readPages(
  runTask: RunTask,
  pages: (DetectedPage | null)[],
  pass: ReadingPass,
  previousReadings: RecognizedPage[][],
  retailers: KnownRetailer[],
): Promise<RecognizedPage[]> {
  const reading: RecognizedPage[] = [];
  const isComplete = (partialPage: RecognizedPage): Promise<boolean> =>
    runTask(
      'isReceiptComplete',
      [...previousReadings, [...reading, partialPage]],
      retailers,
    );
  for (const [index, page] of pages.entries()) {
    const isLastPage = index === pages.length - 1;
    reading.push(
      await readPage(runTask, page, pass, isLastPage ? isComplete : undefined),
    );
  }
  return reading;
}

function needsRetry(
  {isReconciled, purchaseDate, totalCents, lines}: ReceiptExtraction,
  readings: RecognizedPage[][],
): boolean {
  if (readings.length === 1) {
    return (
      !isReconciled || !purchaseDate || lines.some(line => !line.description)
    );
  }
  const hasTotalLabel = readings
    .flat()
    .flatMap(page => page.boxes)
    .some(({text}) => ['total', 'change'].includes(classifyLabel(text)));
  // A photo that is cut off above the total cannot reconcile at any scale.
  return !isReconciled && (totalCents !== null || hasTotalLabel);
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
  const firstReading = await readPages(
    runTask,
    pages,
    FIRST_PASS,
    [],
    retailers,
  );
  const readings: [RecognizedPage[], ...RecognizedPage[][]] = [firstReading];
  let extraction = await runTask('parseReceipt', readings, retailers);
  for (const pass of RETRY_PASSES) {
    if (!needsRetry(extraction, readings)) {
      break;
    }
    const detectedPages = await Promise.all(
      pages.map(async page => page && detectAgain(runTask, page, pass)),
    );
    const lastPage = detectedPages.at(-1);
    const {retailerName, purchaseDate, totalCents} = extraction;
    if (lastPage && retailerName && purchaseDate && totalCents !== null) {
      detectedPages[pages.length - 1] = removeFooter(
        lastPage,
        firstReading.at(-1)!,
      );
    }
    readings.push(
      await readPages(runTask, detectedPages, pass, readings, retailers),
    );
    extraction = await runTask('parseReceipt', readings, retailers);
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
