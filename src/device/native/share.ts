import {
  CachesDirectoryPath,
  mkdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type {ShareService} from '../actions';
import {formatFileUri, removeIfExists} from './files';

const SHARED_DIRECTORY = `${CachesDirectoryPath}/shared`;

export const share: ShareService = {
  async shareText(message) {
    await Share.open({message, failOnCancel: false});
  },
  async shareFile({fileName, mimeType, content, encoding}) {
    // The receiving app may read the file after the sheet closes, so the next share removes it.
    await removeIfExists(SHARED_DIRECTORY);
    await mkdir(SHARED_DIRECTORY);
    const path = `${SHARED_DIRECTORY}/${fileName.replace(/[/\\?#%]/g, '-')}`;
    await writeFile(path, content, encoding);
    await Share.open({
      url: formatFileUri(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
  removeSharedFiles: () => removeIfExists(SHARED_DIRECTORY),
};
