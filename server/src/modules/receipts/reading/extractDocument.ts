import type {ReceiptExtraction} from '@cartpenny/domain';
import {omit} from 'es-toolkit';
import type {DocumentType} from '../../../integrations/documents/detectFileType';
import type {RenderedPage} from '../../../integrations/documents/renderedPage';
import {
  countOrderSigns,
  MIN_ORDER_SIGN_COUNT,
} from '../grammar/orders/orderSigns';
import {extractReceipt} from './extractReceipt';
import type {RunTask} from './ocrThread';
import {hasAmount} from './readPage';
import {readLogos, readScreen} from './readScreen';
import type {KnownRetailer} from './receiptExtractor';

/** Reads the pages of a PDF whose amounts are not in its text layer. */
async function extractImagePdf(
  runTask: RunTask,
  pages: RenderedPage[],
  retailers: KnownRetailer[],
): Promise<ReceiptExtraction> {
  const readings = await Promise.all(
    pages.map(async page =>
      page.boxes.some(hasAmount)
        ? omit(page, ['image'])
        : readScreen(runTask, await runTask('decodeImage', page.image), 0),
    ),
  );
  const extraction = await runTask(
    'parseReceipt',
    [readings],
    retailers,
    'pdf',
  );
  if (
    extraction.isReconciled ||
    countOrderSigns(readings) >= MIN_ORDER_SIGN_COUNT ||
    pages.some(page => page.boxes.some(hasAmount))
  ) {
    return extraction;
  }
  // Scanned paper can be rotated, curled or faint, as in a photo.
  const scanExtraction = await extractReceipt(
    runTask,
    pages.map(page => page.image),
    retailers,
  );
  return {...scanExtraction, sourceType: 'pdf', photoProblem: null};
}

/** Parses a document's own text, and uses OCR only for what a PDF shows as pictures. */
export async function extractDocument(
  runTask: RunTask,
  pages: RenderedPage[],
  type: DocumentType,
  retailers: KnownRetailer[],
): Promise<ReceiptExtraction> {
  const [firstPage] = pages;
  const isPdf = firstPage!.isFromPdf;
  let extraction: ReceiptExtraction = await runTask(
    'parseReceipt',
    [pages.map(page => omit(page, ['image']))],
    retailers,
    isPdf ? 'pdf' : type,
  );
  if (
    isPdf &&
    (extraction.lines.length === 0 || extraction.totalCents === null)
  ) {
    extraction = await extractImagePdf(runTask, pages, retailers);
  }
  if (isPdf && extraction.retailerName === null) {
    const image = await runTask('decodeImage', firstPage!.image);
    for await (const logoPage of readLogos(runTask, image, firstPage!.boxes)) {
      const {retailerName} = await runTask(
        'parseReceipt',
        [[logoPage]],
        retailers,
      );
      if (retailerName) {
        return {...extraction, retailerName, sourceType: type};
      }
    }
  }
  return {...extraction, sourceType: type};
}
