import {rename, rm, writeFile} from 'node:fs/promises';
import type {TestServer} from '../../../../dev/testing';

/** Replaces the media directory with a file during `action`, because permissions do not stop root. */
export async function withUnwritableMedia<Result>(
  {context}: TestServer,
  action: () => Promise<Result>,
): Promise<Result> {
  const directory = context.config.MEDIA_DIRECTORY;
  const movedDirectory = `${directory}-moved`;
  await rename(directory, movedDirectory);
  await writeFile(directory, '');
  try {
    return await action();
  } finally {
    await rm(directory);
    await rename(movedDirectory, directory);
  }
}
