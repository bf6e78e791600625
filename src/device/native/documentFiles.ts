import type * as FileSystem from '@dr.pogodin/react-native-fs';
import {sortBy} from 'es-toolkit/array/sortBy';
import uuid from 'react-native-uuid';
import type {TemporaryDocument} from '../documents';
import {resolveMimeType} from '../documentTypes';
import {formatFileUri} from './fileUri';
import {memoizeAsync} from './memoizeAsync';

interface DocumentFiles {
  moveToTemporaryDirectory(
    sourcePath: string,
    fileName: string,
    reportedType?: string | null,
  ): Promise<TemporaryDocument>;
  takeInboxDocuments(): Promise<TemporaryDocument[]>;
}

export function createDocumentFiles({
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  stat,
  unlink,
}: typeof FileSystem): DocumentFiles {
  // iOS copies an opened document here. On Android, ReceiveDocumentsActivity does.
  const inboxDirectory = `${DocumentDirectoryPath}/Inbox`;
  const temporaryDirectory = `${CachesDirectoryPath}/documents`;

  /** Also removes the documents that an earlier process did not save. */
  const createTemporaryDirectory = memoizeAsync(async () => {
    if (await exists(temporaryDirectory)) {
      await unlink(temporaryDirectory);
    }
    await mkdir(temporaryDirectory);
  });

  async function moveToTemporaryDirectory(
    sourcePath: string,
    fileName: string,
    reportedType?: string | null,
  ): Promise<TemporaryDocument> {
    await createTemporaryDirectory();
    // iOS loads an <Image> file without an extension as NAME.png.
    const extension = /\.\w{1,8}$/.exec(fileName)?.[0] ?? '.bin';
    const path = `${temporaryDirectory}/${uuid.v4()}${extension}`;
    await moveFile(sourcePath, path);
    return {
      uri: formatFileUri(path),
      fileName,
      mimeType: resolveMimeType(fileName, reportedType),
      byteSize: (await stat(path)).size,
    };
  }

  /** Empties `directory`, and returns its files and those of its subdirectories in name order. */
  async function takeDocuments(
    directory: string,
  ): Promise<TemporaryDocument[]> {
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

  return {
    moveToTemporaryDirectory,
    takeInboxDocuments: async () =>
      (await exists(inboxDirectory)) ? takeDocuments(inboxDirectory) : [],
  };
}
