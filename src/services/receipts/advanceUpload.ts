import {
  getErrorCode,
  isPermanentRefusal,
  type ReceiptDocument,
  type RequestOptions,
} from '@cartpenny/domain';
import type {AccountServices} from '../accountServices';
import {ExtractionPendingError, POLL_TIMEOUT_SECONDS} from './extractionPoll';
import {
  isDocumentFile,
  resetUpload,
  type DocumentFile,
  type ReceiptPhoto,
} from './unsentReceipt';

function applyDocumentStatus(
  file: DocumentFile,
  {id, status, imageKeys, problem}: ReceiptDocument,
): ReceiptPhoto {
  const document = {...file.document, id};
  if (status === 'failed') {
    return {...file, errorCode: `document_${problem ?? 'unreadable'}`};
  }
  return status === 'pending'
    ? {...file, document}
    : {...file, key: id, document: {...document, pageKeys: imageKeys}};
}

async function pollDocument(
  {api}: AccountServices,
  file: DocumentFile,
  documentId: string,
): Promise<ReceiptPhoto> {
  try {
    const document = await api.receipts.getDocument({
      params: {documentId},
      query: {timeoutSeconds: POLL_TIMEOUT_SECONDS},
    });
    if (document.status === 'pending') {
      throw new ExtractionPendingError(`document ${documentId}`);
    }
    return applyDocumentStatus(file, document);
  } catch (error) {
    if (getErrorCode(error) === 'not_found') {
      return resetUpload(file);
    }
    throw error;
  }
}

/** Sends the next request of a file's upload, and returns its new state. A document needs further calls until it has its pages. */
export async function advanceUpload(
  services: AccountServices,
  file: ReceiptPhoto,
  options: RequestOptions,
): Promise<ReceiptPhoto> {
  const {device, media} = services;
  if (isDocumentFile(file) && file.document.id) {
    return pollDocument(services, file, file.document.id);
  }
  if (!(await device.files.getFileUri(file.path))) {
    return {
      ...file,
      errorCode: file.document ? 'document_missing' : 'photo_missing',
    };
  }
  try {
    return isDocumentFile(file)
      ? applyDocumentStatus(
          file,
          await media.uploadDocument(file.path, options),
        )
      : {...file, key: await media.uploadPhoto(file.path, options)};
  } catch (error) {
    if (!isPermanentRefusal(error)) {
      throw error;
    }
    return {...file, errorCode: error.code};
  }
}
