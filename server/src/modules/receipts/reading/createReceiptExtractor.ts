import {availableParallelism} from 'node:os';
import type Piscina from 'piscina';
import {DocumentError} from '../../../integrations/documents/documentError';
import {DocumentRenderer} from '../../../integrations/documents/DocumentRenderer';
import {createThreadPool} from '../../../integrations/threadPool';
import {extractDocument} from './extractDocument';
import {extractReceipt} from './extractReceipt';
import type {OcrTask, RunTask} from './ocrThread';
import type {ReceiptExtractor} from './receiptExtractor';

export type {KnownRetailer, ReceiptExtractor} from './receiptExtractor';

/** Each thread holds its own copy of both models. */
export const OCR_THREAD_COUNT = Math.min(2, availableParallelism());

const DOCUMENT_GRAMMAR_TIMEOUT_MS = 20_000;

/** Threads start, and load the models, on the first extraction. */
export function createReceiptExtractor({
  modelDirectory,
}: {modelDirectory?: string} = {}): ReceiptExtractor {
  let pool: Piscina<OcrTask> | undefined;
  let isClosed = false;
  const documentRenderer = new DocumentRenderer();

  function startPool(): Piscina<OcrTask> {
    // Native code does not see a worker's process.env, so this is set before the workers start.
    process.env.ORT_DISABLE_TELEMETRY = '1';
    return createThreadPool(__dirname, 'ocrThread', {
      minThreads: OCR_THREAD_COUNT,
      maxThreads: OCR_THREAD_COUNT,
      workerData: {modelDirectory},
    });
  }

  const createRunner =
    (grammarTimeoutMs?: number): RunTask =>
    (name, ...taskArguments) => {
      if (isClosed) {
        return Promise.reject(new Error('ReceiptExtractor is closed'));
      }
      pool ??= startPool();
      return pool.run(
        {name, taskArguments},
        {
          signal:
            grammarTimeoutMs && name === 'parseReceipt'
              ? AbortSignal.timeout(grammarTimeoutMs)
              : null,
        },
      );
    };

  return {
    extractReceipt: (images, retailers) =>
      extractReceipt(createRunner(), images, retailers),
    async extractDocument(bytes, retailers) {
      const {type, pages} = await documentRenderer.renderDocument(bytes);
      return {
        pages: pages.map(page => Buffer.from(page.image)),
        extraction: await extractDocument(
          createRunner(DOCUMENT_GRAMMAR_TIMEOUT_MS),
          pages,
          type,
          retailers,
        ).catch((error: Error) => {
          throw error.name === 'AbortError' && !isClosed
            ? new DocumentError(
                'too_large',
                `document text needs more than ${DOCUMENT_GRAMMAR_TIMEOUT_MS} ms to parse`,
              )
            : error;
        }),
      };
    },
    async close() {
      if (!isClosed) {
        isClosed = true;
        await Promise.all([pool?.close(), documentRenderer.close()]);
      }
    },
  };
}
