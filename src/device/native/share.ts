import {
  CachesDirectoryPath,
  mkdir,
  moveFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type {FileDescription, ShareService} from '../actions';
import {removeIfExists} from './files';
import {formatFileUri, parseFileUri} from './fileUri';

const SHARED_DIRECTORY = `${CachesDirectoryPath}/shared`;

async function openShareSheet(
  {fileName, mimeType}: FileDescription,
  createFile: (path: string) => Promise<void>,
): Promise<void> {
  // The receiving app may read the file after the sheet closes, so the next share removes it.
  await removeIfExists(SHARED_DIRECTORY);
  await mkdir(SHARED_DIRECTORY);
  const path = `${SHARED_DIRECTORY}/${fileName.replace(/[/\\?#%]/g, '-')}`;
  await createFile(path);
  await Share.open({
    url: formatFileUri(path),
    type: mimeType,
    failOnCancel: false,
  });
}

export const share: ShareService = {
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },
  shareFile: file =>
    openShareSheet(file, path => writeFile(path, file.content, file.encoding)),
  shareLocalFile: (uri, description) =>
    openShareSheet(description, path => moveFile(parseFileUri(uri), path)),
  removeSharedFiles: () => removeIfExists(SHARED_DIRECTORY),
};
