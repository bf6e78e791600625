import * as fileSystem from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {Linking, Platform} from 'react-native';
import type {DocumentPicker, TemporaryDocument} from '../documents';
import {UNKNOWN_MIME_TYPE} from '../documentTypes';
import {createIncomingDocumentService} from '../incomingDocuments';
import {createDocumentFiles} from './documentFiles';
import {parseFileUri} from './fileUri';

const {moveToTemporaryDirectory, takeInboxDocuments} =
  createDocumentFiles(fileSystem);

const PICKER_TYPES = [
  types.pdf,
  types.images,
  types.plainText,
  ...(Platform.OS === 'ios'
    ? ['public.html', 'public.email-message', 'com.apple.mail.email']
    : // Some Android providers report no specific type for an .eml file.
      ['text/html', 'message/rfc822', UNKNOWN_MIME_TYPE]),
];

async function copyPickedDocument({
  uri,
  name,
  type,
}: DocumentPickerResponse): Promise<TemporaryDocument> {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'document'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked document failed: ${copy.copyError}`);
  }
  return moveToTemporaryDirectory(
    parseFileUri(copy.localUri),
    name ?? 'Document',
    type,
  );
}

export const documentPicker: DocumentPicker = {
  async pickDocuments(maxDocumentCount) {
    try {
      const responses = await pick({
        type: PICKER_TYPES,
        allowMultiSelection: maxDocumentCount > 1,
      });
      return await Promise.all(
        responses.slice(0, maxDocumentCount).map(copyPickedDocument),
      );
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return [];
      }
      throw error;
    }
  },
};

/** A link only signals an arrival. Its path is never read, so no link can make the app import one of its own files. */
export const incomingDocuments = createIncomingDocumentService({
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', () => listener());
    return () => subscription.remove();
  },
  takeDocuments: takeInboxDocuments,
});
