import {
  copyFileAssets,
  DocumentDirectoryPath,
  exists,
  MainBundlePath,
  mkdir,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {appInfo} from './appInfo';
import {formatFileUri, removeIfExists} from './files';
import {memoizeAsync} from './memoizeAsync';

const DIRECTORY_NAME = 'map-tiles';

/** UrlTile cannot read APK assets, so each build copies them to app storage once. */
async function extractAndroidTiles(): Promise<string> {
  const directory = `${DocumentDirectoryPath}/${DIRECTORY_NAME}`;
  const markerPath = `${directory}/build-${appInfo.buildNumber}`;
  if (!(await exists(markerPath))) {
    await removeIfExists(directory);
    await mkdir(directory);
    await copyFileAssets(DIRECTORY_NAME, directory);
    await writeFile(markerPath, '');
  }
  return directory;
}

export const loadTileUrlTemplate = memoizeAsync(async () => {
  const directory =
    Platform.OS === 'android'
      ? await extractAndroidTiles()
      : `${MainBundlePath}/${DIRECTORY_NAME}`;
  return `${formatFileUri(directory)}/{z}/{x}/{y}.png`;
});
