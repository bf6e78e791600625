import {MAX_DOCUMENT_PAGE_COUNT} from '@cartpenny/domain';
import type {Bounds, RecognizedBox, RecognizedPage} from '../ocr/textBox';
import {DocumentError} from './documentError';

/** A JPEG image and the text that is visible on it. An image-only page has no boxes. */
export interface RenderedPage extends RecognizedPage {
  image: Uint8Array;
  /** Only a PDF, which can be a message's attachment, has pictures and print margins. */
  isFromPdf?: boolean;
}

export const PAGE_WIDTH = 1200;
export const MAX_PAGE_HEIGHT = 4000;
const MAX_BOX_TEXT_LENGTH = 300;

export function createExactBox(
  text: string,
  {left, top, right, bottom}: Bounds,
): RecognizedBox {
  const centerY = (top + bottom) / 2;
  return {
    text: text.slice(0, MAX_BOX_TEXT_LENGTH),
    confidence: 1,
    alternatives: [],
    left,
    right,
    height: bottom - top,
    centerYs: [centerY, centerY],
  };
}

export function assertPageCount(pageCount: number): void {
  if (pageCount > MAX_DOCUMENT_PAGE_COUNT) {
    throw new DocumentError(
      'too_many_pages',
      `document must have at most ${MAX_DOCUMENT_PAGE_COUNT} pages, received ${Math.ceil(pageCount)} or more`,
    );
  }
}
