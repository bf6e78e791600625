/** Each deleted account leaves an empty file named by its random id, outside the database, so that a restore cannot undo the deletion. */
import {idSchema} from '@cartpenny/domain';
import {mkdir, readdir, writeFile} from 'node:fs/promises';
import path from 'node:path';

export const MARKER_DIRECTORY_NAME = 'deleted-accounts';

async function createMarkerDirectory(mediaDirectory: string): Promise<string> {
  const directory = path.join(mediaDirectory, MARKER_DIRECTORY_NAME);
  await mkdir(directory, {recursive: true, mode: 0o750});
  return directory;
}

export async function writeDeletionMarker(
  mediaDirectory: string,
  userId: string,
): Promise<void> {
  const directory = await createMarkerDirectory(mediaDirectory);
  await writeFile(path.join(directory, userId), '', {flush: true});
}

export async function listDeletedUserIds(
  mediaDirectory: string,
): Promise<string[]> {
  const names = await readdir(await createMarkerDirectory(mediaDirectory));
  return names.filter(name => idSchema.safeParse(name).success);
}
