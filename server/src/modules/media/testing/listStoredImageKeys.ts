import {readdir} from 'node:fs/promises';
import path from 'node:path';
import type {TestServer} from '../../../../../dev/testing';

/** Lists the name, without extension, of every file in the media directory. */
export async function listStoredImageKeys({context}: TestServer) {
  const entries = await readdir(context.config.MEDIA_DIRECTORY, {
    recursive: true,
    withFileTypes: true,
  });
  return entries
    .filter(entry => entry.isFile())
    .map(({name}) => path.parse(name).name)
    .sort();
}
