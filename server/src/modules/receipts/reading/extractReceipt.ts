import type {ReceiptExtraction} from '@cartpenny/domain';
import {median} from 'es-toolkit';
import {detectPage, type DetectedPage} from './detectPage';
import type {RunTask} from './ocrThread';
import {orientPage, reorientPage} from './orientPage';
import {classifyLabel} from '../grammar/labels';
import {countOrderSigns} from '../grammar/orders/orderSigns';
import {
  FIRST_PASS,
  LOGO_PASS,
  RETRY_PASSES,
  type ReadingPass,
} from './readingPasses';
import {fuseBoxes} from './fuseBoxes';
import {measureCharacterPitch, type DecodedBox} from './readBox';
import {hasAmount, readPage, removeFooter, type DecodedPage} from './readPage';
import {getScreenAngle, isRenderedImage, readScreen} from './readScreen';
import {scanPriceColumn} from './scanPriceColumn';
import type {KnownRetailer} from './receiptExtractor';
import {getCenterY, getImageBounds} from '../../../integrations/ocr/textBox';

/** The margin, in text thicknesses, that later passes add for rows that the overview missed. */
const EXTRA_MARGIN = 40;
/** A greater text thickness, in character widths, is an overestimate from an overview in which rows fused. */
const MAX_THICKNESS_IN_CHARACTERS = 1.8;
const USUAL_THICKNESS_IN_CHARACTERS = 1.4;
/** About this many pages are read again, which keeps a long receipt within the job's timeout. */
const RETRY_PAGE_BUDGET = 8;

/** An image with its orientation, or null if it has no text, and its first reading. */
interface OrientedImage {
  page: DetectedPage | null;
  firstReading: DecodedPage;
}

async function detectAgain(
  runTask: RunTask,
  {image, area}: DetectedPage,
  pass: ReadingPass,
): Promise<DetectedPage> {
  const margin = EXTRA_MARGIN * area.textThickness;
  const {top, bottom} = getImageBounds(image, area.textAngle);
  const extendedArea = {
    ...area,
    top: Math.min(top, area.top - margin),
    bottom: Math.max(bottom, area.bottom + margin),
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

/** Orients and reads an image. The other orientations are tried before a reading without amounts is accepted. */
async function readImage(
  runTask: RunTask,
  bytes: Uint8Array,
): Promise<OrientedImage> {
  let page = await orientPage(
    runTask,
    await runTask('decodeImage', bytes),
    FIRST_PASS,
  );
  let firstReading = await readPage(runTask, page, FIRST_PASS);
  if (page && !page.isReoriented && !firstReading.boxes.some(hasAmount)) {
    const otherPage = await reorientPage(runTask, page, FIRST_PASS);
    const otherReading = await readPage(runTask, otherPage, FIRST_PASS);
    if (otherReading.boxes.some(hasAmount)) {
      page = otherPage;
      firstReading = otherReading;
    }
  }
  const pitch = measureCharacterPitch(firstReading.boxes);
  if (
    page &&
    pitch &&
    page.area.textThickness > MAX_THICKNESS_IN_CHARACTERS * pitch
  ) {
    page = {
      ...page,
      area: {
        ...page.area,
        textThickness: USUAL_THICKNESS_IN_CHARACTERS * pitch,
      },
    };
  }
  return {page, firstReading};
}

async function readImageAgain(
  runTask: RunTask,
  {page, firstReading}: OrientedImage,
  pass: ReadingPass,
  skipsFooter: boolean,
): Promise<DecodedPage> {
  const detectedPage = page && (await detectAgain(runTask, page, pass));
  return readPage(
    runTask,
    detectedPage && skipsFooter
      ? removeFooter(detectedPage, firstReading)
      : detectedPage,
    pass,
  );
}

function hasAllLines({isReconciled, lines}: ReceiptExtraction): boolean {
  return isReconciled && lines.every(line => line.description);
}

/** A photo that is cut off above the total, or a missing section, cannot reconcile at any scale. */
function canReconcile(
  {totalCents, photoProblem}: ReceiptExtraction,
  pages: DecodedPage[],
): boolean {
  return totalCents === null
    ? pages
        .flatMap(page => page.boxes)
        .some(({text}) => ['total', 'change'].includes(classifyLabel(text)))
    : photoProblem?.kind !== 'missing_section';
}

/**
 * Reads the images in further passes until the lines add up. The grammar gets
 * each pass's reading, and one that is fused from the best boxes of them all.
 */
async function retryExtraction(
  runTask: RunTask,
  images: OrientedImage[],
  firstExtraction: ReceiptExtraction,
  retailers: KnownRetailer[],
): Promise<ReceiptExtraction> {
  const readings: [DecodedPage[], ...DecodedPage[][]] = [
    images.map(image => image.firstReading),
  ];
  let scannedPrices: DecodedBox[][] = [];
  const fuseReadings = (): DecodedPage[] =>
    readings[0].map((page, index) => ({
      ...page,
      boxes: fuseBoxes([
        ...readings.flatMap(reading => reading[index]!.boxes),
        ...(scannedPrices[index] ?? []),
      ]),
    }));
  const parseReadings = (): Promise<ReceiptExtraction> =>
    runTask(
      'parseReceipt',
      [...readings, fuseReadings()],
      retailers,
      firstExtraction.sourceType,
    );

  const passes = RETRY_PASSES.slice(
    0,
    Math.ceil(RETRY_PAGE_BUDGET / images.length),
  );
  let extraction = firstExtraction;
  for (const [passIndex, pass] of passes.entries()) {
    const {retailerName, purchaseDate, totalCents, imageOrder} = extraction;
    const footerIndex =
      retailerName && purchaseDate && totalCents !== null
        ? imageOrder?.at(-1)
        : null;
    readings.push(
      await Promise.all(
        images.map((image, index) =>
          readImageAgain(runTask, image, pass, index === footerIndex),
        ),
      ),
    );
    extraction = await parseReadings();
    if (passIndex === 0 && !extraction.isReconciled) {
      scannedPrices = await Promise.all(
        fuseReadings().map(({boxes}, index) => {
          const {page} = images[index]!;
          return page ? scanPriceColumn(runTask, page, boxes) : [];
        }),
      );
      extraction = await parseReadings();
    }
    if (
      passIndex === 0
        ? hasAllLines(extraction)
        : extraction.isReconciled || !canReconcile(extraction, readings.flat())
    ) {
      break;
    }
  }
  return extraction;
}

/** Reads the images again only if the first reading is incomplete or fails the receipt's arithmetic. */
export async function extractReceipt(
  runTask: RunTask,
  encodedImages: Uint8Array[],
  retailers: KnownRetailer[],
): Promise<ReceiptExtraction> {
  const images = await Promise.all(
    encodedImages.map(bytes => readImage(runTask, bytes)),
  );
  const firstReadings = images.map(image => image.firstReading);
  let extraction: ReceiptExtraction = await runTask(
    'parseReceipt',
    [firstReadings],
    retailers,
    images.some(
      ({page, firstReading}) => page && isRenderedImage(page, firstReading),
    )
      ? 'screenshot'
      : 'paper',
  );
  if (
    extraction.sourceType === 'screenshot' &&
    (countOrderSigns(firstReadings) > 0 || extraction.lines.length === 0)
  ) {
    const screenReadings = await Promise.all(
      images.map(({page, firstReading}) =>
        page
          ? readScreen(runTask, page.image, getScreenAngle(page))
          : firstReading,
      ),
    );
    return runTask(
      'parseReceipt',
      [screenReadings, firstReadings],
      retailers,
      'screenshot',
    );
  }
  if (!hasAllLines(extraction) || !extraction.purchaseDate) {
    extraction = await retryExtraction(runTask, images, extraction, retailers);
  }
  const topPage = images[extraction.imageOrder?.[0] ?? 0]?.page;
  if (topPage) {
    extraction.retailerName ??= await findRetailerByLogo(
      runTask,
      topPage,
      retailers,
    );
  }
  return extraction;
}
