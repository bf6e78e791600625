import type {DocumentProblem} from '@cartpenny/domain';
import type {DocumentType} from './detectFileType';
import {DocumentError} from './documentError';
import {loadPdfium} from './pdfium';
import {renderDocument} from './renderDocument';
import type {RenderedPage} from './renderedPage';

export interface RenderRequest {
  bytes: Uint8Array;
  type: DocumentType;
}

export type RenderResponse =
  {pages: RenderedPage[]} | {problem: DocumentProblem; message: string};

/** PDFium aborts when an allocation fails, and deeply nested markup exhausts the stack. */
function getProblem(error: Error): DocumentProblem {
  if (error instanceof DocumentError) {
    return error.problem;
  }
  return ['RangeError', 'RuntimeError'].includes(error.name)
    ? 'too_large'
    : 'corrupt';
}

async function handleRequest({
  bytes,
  type,
}: RenderRequest): Promise<RenderResponse> {
  try {
    return {pages: await renderDocument(bytes, type)};
  } catch (error) {
    return {
      problem: getProblem(error as Error),
      message: (error as Error).message,
    };
  }
}

process.on('message', async (request: RenderRequest) => {
  process.send!(await handleRequest(request));
});
// The first message tells the parent that any later failure is caused by a document.
void loadPdfium().then(() => process.send!('ready'));
