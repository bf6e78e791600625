import type {ReceiptExtraction} from '@cartpenny/domain';
import {median} from 'es-toolkit';
import {detectPage, type DetectedPage} from './detectPage';
import type {RunTask} from './ocrThread';
import {orientPage} from './orientPage';
import {classifyLabel} from '../grammar/labels';
import {
  FIRST_PASS,
  LOGO_PASS,
  RETRY_PASSES,
  type ReadingPass,
} from './readingPasses';
import {readPage, removeFooter} from './readPage';
import type {KnownRetailer} from './receiptExtractor';
import {
  getCenterY,
  type RecognizedPage,
} from '../../../integrations/ocr/textBox';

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
  const minHeight = 1.3 * median(page.boxes.map(box => box.height));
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
