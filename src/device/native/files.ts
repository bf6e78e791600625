import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  mkdir,
  moveFile,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {MINUTE_MS} from '@cartpenny/domain';
import uuid from 'react-native-uuid';
import type {FileStorage} from '../storage';
import {formatFileUri, parseFileUri} from './fileUri';

/** The server writes a whole export before it sends the first byte. */
const READ_TIMEOUT_MS = 2 * MINUTE_MS;

export async function removeIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

function resolvePath(path: string): string {
  return `${DocumentDirectoryPath}/storage/${path}`;
}

/** Writes through a temporary file, so that a failure or a kill leaves no partial file at `path`. */
async function writeAtomically(
  path: string,
  writeContent: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const temporaryPath = `${CachesDirectoryPath}/${uuid.v4()}`;
  const targetPath = resolvePath(path);
  try {
    await writeContent(temporaryPath);
    await mkdir(targetPath.slice(0, targetPath.lastIndexOf('/')), {
      NSURLIsExcludedFromBackupKey: true,
    });
    // On iOS, moveFile fails if the target exists.
    await removeIfExists(targetPath);
    await moveFile(temporaryPath, targetPath);
  } finally {
    await removeIfExists(temporaryPath);
  }
}

async function getFileUri(path: string): Promise<string | null> {
  const absolutePath = resolvePath(path);
  return (await exists(absolutePath)) ? formatFileUri(absolutePath) : null;
}

export const files: FileStorage = {
  saveImage: (sourceUri, path) =>
    writeAtomically(path, temporaryPath =>
      moveFile(parseFileUri(sourceUri), temporaryPath),
    ),
  saveText: (text, path) =>
    writeAtomically(path, temporaryPath =>
      writeFile(temporaryPath, text, 'utf8'),
    ),
  downloadFile: (fromUrl, headers, path) =>
    writeAtomically(path, async toFile => {
      const {statusCode} = await downloadFile({
        fromUrl,
        toFile,
        headers,
        readTimeout: READ_TIMEOUT_MS,
      }).promise;
      if (statusCode !== 200) {
        throw Object.assign(
          new Error(`Download of "${path}" returned status ${statusCode}`),
          {status: statusCode},
        );
      }
    }),
  getFileUri,
  async createUploadPart(path) {
    const uri = await getFileUri(path);
    if (!uri) {
      throw new Error(`No file exists at path "${path}"`);
    }
    // Android requires a type; the server detects the real one from the bytes.
    return {uri, name: 'image', type: 'application/octet-stream'};
  },
  removePath: path => removeIfExists(resolvePath(path)),
};
