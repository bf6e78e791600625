import {MAX_DOCUMENT_PAGE_COUNT} from '@cartpenny/domain';
import {clamp} from 'es-toolkit';
import {DocumentError} from './documentError';
import {copyToHeap, freeMemory, loadPdfium, type Pdfium} from './pdfium';
import {rasterizePage, type PageSize} from './rasterizePage';
import {readPdfText} from './readPdfText';
import {
  assertPageCount,
  MAX_PAGE_HEIGHT,
  PAGE_WIDTH,
  type RenderedPage,
} from './renderedPage';

const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;

/** A page that would give too many images is rendered at down to half the usual width. */
function getImageSize(library: Pdfium, page: number): PageSize {
  const aspectRatio =
    library.FPDF_GetPageHeightF(page) / library.FPDF_GetPageWidthF(page);
  const width = Math.round(
    clamp(
      ((MAX_DOCUMENT_PAGE_COUNT - 1) * MAX_PAGE_HEIGHT) / aspectRatio,
      PAGE_WIDTH / 2,
      PAGE_WIDTH,
    ),
  );
  return {width, height: Math.ceil(width * aspectRatio)};
}

/** This build of PDFium has no JavaScript engine. After a failure the process ends, which frees its memory. */
export async function renderPdf(bytes: Uint8Array): Promise<RenderedPage[]> {
  const library = await loadPdfium();
  const pointer = copyToHeap(library, bytes);
  const document = library.FPDF_LoadMemDocument(pointer, bytes.length, '');
  if (!document) {
    const errorCode = library.FPDF_GetLastError();
    throw [FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY].includes(errorCode)
      ? new DocumentError('encrypted', 'PDF requires a password')
      : new DocumentError(
          'corrupt',
          `PDF is corrupt: PDFium error ${errorCode}`,
        );
  }
  const pageCount = library.FPDF_GetPageCount(document);
  assertPageCount(pageCount);
  const pages: RenderedPage[] = [];
  for (let pageIndex = 0; pageIndex < Math.max(1, pageCount); pageIndex++) {
    const page = library.FPDF_LoadPage(document, pageIndex);
    if (!page) {
      throw new DocumentError(
        'corrupt',
        `PDF page at index ${pageIndex} is corrupt`,
      );
    }
    const size = getImageSize(library, page);
    pages.push(
      ...(await rasterizePage(
        library,
        page,
        size,
        readPdfText(library, page, size),
      )),
    );
    library.FPDF_ClosePage(page);
    assertPageCount(pages.length);
  }
  library.FPDF_CloseDocument(document);
  freeMemory(library, pointer);
  return pages.map(page => ({...page, isFromPdf: true}));
}
