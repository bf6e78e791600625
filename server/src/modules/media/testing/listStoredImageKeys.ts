import {readdir} from 'node:fs/promises';
import path from 'node:path';
import type {TestServer} from '../../../../../dev/testing';
import {MARKER_DIRECTORY_NAME} from '../../../integrations/media/deletionMarkers';

/** Lists the name, without extension, of every file in the media directory but the deletion markers. */
export async function listStoredImageKeys({context}: TestServer) {
  const entries = await readdir(context.config.MEDIA_DIRECTORY, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter(
      entry =>
        entry.isFile() &&
        path.basename(entry.parentPath) !== MARKER_DIRECTORY_NAME,
    )
    .map(({name}) => path.parse(name).name)
    .sort();
}
