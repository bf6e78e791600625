import {receiptExtractionSchema} from '@cartpenny/domain';
import {hash} from 'node:crypto';
import type {ServerContext} from '../../context';
import {
  detectFileType,
  type DocumentType,
} from '../../integrations/documents/detectFileType';
import {DocumentError} from '../../integrations/documents/documentError';
import {findDocumentType, savePage} from '../media';
import {listRetailers} from '../offers';
import type {ExtractionOutcome, StoredExtraction} from './extractionRepository';

async function readImages(
  {database, logger, mediaStorage, receiptExtractor}: ServerContext,
  {id, imageKeys}: StoredExtraction,
): Promise<ExtractionOutcome> {
  const retailers = await listRetailers(database);
  const documentType = await findDocumentType(database, imageKeys);
  try {
    const images = await Promise.all(
      imageKeys.map(key => mediaStorage.readImage(key)),
    );
    const result = receiptExtractionSchema.parse({
      ...(await receiptExtractor.extractReceipt(images, retailers)),
      ...(documentType && {sourceType: documentType}),
    });
    return {result};
  } catch (error) {
    logger.error({error, extractionId: id}, 'receipt OCR failed');
    return {result: null};
  }
}

/** A document without pages cannot be submitted, so an error that the file did not cause is thrown for the job's retry. */
async function readDocument(
  context: ServerContext,
  {id, userId}: StoredExtraction,
): Promise<ExtractionOutcome> {
  const {database, mediaStorage, receiptExtractor} = context;
  const bytes = await mediaStorage.readDocument(id);
  const origin = {
    userId,
    documentType: detectFileType(bytes) as DocumentType,
    documentHash: hash('sha256', bytes),
  };
  try {
    const {pages, extraction} = await receiptExtractor.extractDocument(
      bytes,
      await listRetailers(database),
    );
    return {
      result: receiptExtractionSchema.parse({
        ...extraction,
        sourceType: origin.documentType,
      }),
      imageKeys: await Promise.all(
        pages.map(page => savePage(context, origin, page)),
      ),
    };
  } catch (error) {
    if (error instanceof DocumentError) {
      return {result: null, problem: error.problem};
    }
    throw error;
  }
}

/** Reads an extraction's images, or its document, whose pages it stores. */
export function readUploads(
  context: ServerContext,
  extraction: StoredExtraction,
): Promise<ExtractionOutcome> {
  return extraction.isDocument
    ? readDocument(context, extraction)
    : readImages(context, extraction);
}
