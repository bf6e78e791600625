import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  stat,
  unlink,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import {sortBy} from 'es-toolkit/array/sortBy';
import {Linking, Platform} from 'react-native';
import uuid from 'react-native-uuid';
import type {DocumentPicker, TemporaryDocument} from '../documents';
import {resolveMimeType, UNKNOWN_MIME_TYPE} from '../documentTypes';
import {createIncomingDocumentService} from '../incomingDocuments';
import {formatFileUri, parseFileUri, removeIfExists} from './files';
import {memoizeAsync} from './memoizeAsync';

/** iOS copies an opened document here. On Android, ReceiveDocumentsActivity does. */
const INBOX_DIRECTORY = `${DocumentDirectoryPath}/Inbox`;
const TEMPORARY_DIRECTORY = `${CachesDirectoryPath}/documents`;

const PICKER_TYPES = [
  types.pdf,
  types.images,
  types.plainText,
  ...(Platform.OS === 'ios'
    ? ['public.html', 'public.email-message', 'com.apple.mail.email']
    : // Some Android providers report no specific type for an .eml file.
      ['text/html', 'message/rfc822', UNKNOWN_MIME_TYPE]),
];

/** Also removes the documents that an earlier process did not save. */
const createTemporaryDirectory = memoizeAsync(async () => {
  await removeIfExists(TEMPORARY_DIRECTORY);
  await mkdir(TEMPORARY_DIRECTORY);
});

async function moveToTemporaryDirectory(
  sourcePath: string,
  fileName: string,
  reportedType?: string | null,
): Promise<TemporaryDocument> {
  await createTemporaryDirectory();
  // iOS loads an <Image> file without an extension as NAME.png.
  const extension = /\.\w{1,8}$/.exec(fileName)?.[0] ?? '.bin';
  const path = `${TEMPORARY_DIRECTORY}/${uuid.v4()}${extension}`;
  await moveFile(sourcePath, path);
  return {
    uri: formatFileUri(path),
    fileName,
    mimeType: resolveMimeType(fileName, reportedType),
    byteSize: (await stat(path)).size,
  };
}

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

/** Empties `directory`, and returns its files and those of its subdirectories in name order. */
async function takeDocuments(directory: string): Promise<TemporaryDocument[]> {
  const documents: TemporaryDocument[] = [];
  for (const entry of sortBy(await readDir(directory), ['name'])) {
    if (entry.isDirectory()) {
      documents.push(...(await takeDocuments(entry.path)));
      await unlink(entry.path);
    } else if (entry.isFile()) {
      documents.push(await moveToTemporaryDirectory(entry.path, entry.name));
    }
  }
  return documents;
}

/** A link only signals an arrival. Its path is never read, so no link can make the app import one of its own files. */
export const incomingDocuments = createIncomingDocumentService({
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', () => listener());
    return () => subscription.remove();
  },
  takeDocuments: async () =>
    (await exists(INBOX_DIRECTORY)) ? takeDocuments(INBOX_DIRECTORY) : [],
});
