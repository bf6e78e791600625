import {readFile} from 'node:fs/promises';
import {memoize, once, sumBy} from 'es-toolkit';
import type {Block} from './blocks';
import {DocumentError} from './documentError';
import {FONT_SIZE, layOutBlocks, type PositionedSpan} from './layOutBlocks';
import {
  copyToHeap,
  freeMemory,
  loadPdfium,
  readOutput,
  type Pdfium,
} from './pdfium';
import {rasterizePage} from './rasterizePage';
import {createExactBox, PAGE_WIDTH, type RenderedPage} from './renderedPage';

/** An empty PDF document with the bundled font. It lives as long as the process, since the font loads slowly. */
interface Canvas {
  library: Pdfium;
  document: number;
  font: number;
  measureText(text: string): number;
}

const FPDF_FONT_TRUETYPE = 2;
const FPDF_FILLMODE_WINDING = 2;
/** In pixels above the bottom of a line. */
const BASELINE_OFFSET = 7;
const STRIKE_OFFSET = 15;
const STRIKE_THICKNESS = 2;

const loadCanvas = once(async (): Promise<Canvas> => {
  const library = await loadPdfium();
  const fontBytes = await readFile(
    require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf'),
  );
  const document = library.FPDF_CreateNewDocument();
  const font = library.FPDFText_LoadFont(
    document,
    copyToHeap(library, fontBytes),
    fontBytes.length,
    FPDF_FONT_TRUETYPE,
    true,
  );
  const measureCharacter = memoize(
    (character: string) =>
      new Float32Array(
        readOutput(library, 4, pointer =>
          library.FPDFFont_GetGlyphWidth(
            font,
            character.charCodeAt(0),
            FONT_SIZE,
            pointer,
          ),
        ),
      )[0]!,
  );
  return {
    library,
    document,
    font,
    measureText: text =>
      sumBy([...text], character => measureCharacter(character)),
  };
});

function drawSpan(
  {library, document, font}: Canvas,
  page: number,
  pageHeight: number,
  {text, isStruck, left, right, bottom}: PositionedSpan,
): void {
  const textObject = library.FPDFPageObj_CreateTextObj(
    document,
    font,
    FONT_SIZE,
  );
  const pointer = copyToHeap(library, Buffer.from(`${text}\0`, 'utf16le'));
  library.FPDFText_SetText(textObject, pointer);
  freeMemory(library, pointer);
  library.FPDFPageObj_Transform(
    textObject,
    1,
    0,
    0,
    1,
    left,
    pageHeight - bottom + BASELINE_OFFSET,
  );
  library.FPDFPage_InsertObject(page, textObject);
  if (isStruck) {
    const rule = library.FPDFPageObj_CreateNewRect(
      left,
      pageHeight - bottom + STRIKE_OFFSET,
      right - left,
      STRIKE_THICKNESS,
    );
    library.FPDFPageObj_SetFillColor(rule, 0, 0, 0, 255);
    library.FPDFPath_SetDrawMode(rule, FPDF_FILLMODE_WINDING, false);
    library.FPDFPage_InsertObject(page, rule);
  }
}

/** Draws text in black on white, so that everything that is read is also visible. */
export async function renderBlocks(blocks: Block[]): Promise<RenderedPage[]> {
  const canvas = await loadCanvas();
  const {library, document} = canvas;
  const layout = layOutBlocks(blocks, canvas.measureText);
  if (layout.spans.length === 0) {
    throw new DocumentError('unsupported', 'document has no visible text');
  }
  const size = {width: PAGE_WIDTH, height: Math.max(PAGE_WIDTH, layout.height)};
  const page = library.FPDFPage_New(document, 0, size.width, size.height);
  for (const span of layout.spans) {
    drawSpan(canvas, page, size.height, span);
  }
  const pages = await rasterizePage(
    library,
    page,
    size,
    layout.spans.map(span => createExactBox(span.text, span)),
  );
  library.FPDF_ClosePage(page);
  library.FPDFPage_Delete(document, 0);
  return pages;
}
