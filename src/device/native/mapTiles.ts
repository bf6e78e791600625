import {
  copyFileAssets,
  DocumentDirectoryPath,
  exists,
  MainBundlePath,
  mkdir,
  readDirAssets,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {Platform} from 'react-native';
import {appInfo} from './appInfo';
import {removeIfExists} from './files';
import {formatFileUri} from './fileUri';
import {memoizeAsync} from './memoizeAsync';

const DIRECTORY_NAME = 'map-tiles';

/** UrlTile cannot read APK assets, so each build copies them to app storage once. */
async function extractAndroidTiles(): Promise<string> {
  const directory = `${DocumentDirectoryPath}/${DIRECTORY_NAME}`;
  const markerPath = `${directory}/build-${appInfo.buildNumber}`;
  if (!(await exists(markerPath))) {
    await removeIfExists(directory);
    // Each call blocks the thread that all native modules share, including SQLite, so it copies one column.
    for (const zoomLevel of await readDirAssets(DIRECTORY_NAME)) {
      for (const column of await readDirAssets(zoomLevel.path)) {
        const columnDirectory = `${DocumentDirectoryPath}/${column.path}`;
        await mkdir(columnDirectory);
        await copyFileAssets(column.path, columnDirectory);
      }
    }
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
