import {
  ApiError,
  createNotFoundError,
  SECOND_MS,
  type ReceiptDocument,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import {detectFileType} from '../../integrations/documents/detectFileType';
import {saveImage, saveMediaFile, USER_UPLOAD_LIMIT} from '../media';
import {findDocumentExtraction} from './extractionRepository';
import {
  EXTRACTION_LIMIT,
  getExtractionTopic,
  startDocumentExtraction,
} from './extractionService';

/** Stores a file for the worker, without parsing it. An image needs no rendering, and is its own page. */
export async function uploadDocument(
  context: ServerContext,
  userId: string,
  bytes: Buffer,
): Promise<ReceiptDocument> {
  const {clock, mediaStorage, rateLimiter} = context;
  await rateLimiter.consumeQuota(USER_UPLOAD_LIMIT, userId);
  const fileType = detectFileType(bytes);
  if (fileType === null) {
    throw new ApiError(
      415,
      'document_unsupported',
      'file must be a PDF, an e-mail, HTML, text or an image',
    );
  }
  if (fileType === 'image') {
    const key = await saveImage(context, userId, bytes);
    return {id: key, status: 'completed', imageKeys: [key], problem: null};
  }
  await rateLimiter.consumeQuota(EXTRACTION_LIMIT, userId);
  const id = await saveMediaFile(
    context,
    key => mediaStorage.saveDocument(key, bytes),
    (transaction, key) =>
      startDocumentExtraction(transaction, userId, key, clock.now()),
  );
  return {id, status: 'pending', imageKeys: [], problem: null};
}

export async function waitForDocument(
  {database, changeFeed}: ServerContext,
  userId: string,
  documentId: string,
  timeoutSeconds: number,
  signal: AbortSignal,
): Promise<ReceiptDocument> {
  const extraction = await changeFeed.pollForChanges({
    topic: getExtractionTopic(documentId),
    timeoutMs: timeoutSeconds * SECOND_MS,
    signal,
    readResult: () => findDocumentExtraction(database, userId, documentId),
    hasChanges: row => row?.status !== 'pending',
  });
  if (!extraction) {
    throw createNotFoundError('document', documentId);
  }
  const {id, status, imageKeys, problem} = extraction;
  return {
    id,
    status,
    imageKeys: status === 'completed' ? imageKeys : [],
    problem,
  };
}
