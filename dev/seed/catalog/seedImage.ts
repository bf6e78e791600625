import {existsSync} from 'node:fs';
import type {ServerContext} from '../../../server/src/context';
import {saveImage} from '../../../server/src/modules/media/mediaService';

/** Returns `storedKey` if its file exists, and otherwise the key of a newly rendered image. */
export async function seedImage(
  context: ServerContext,
  storedKey: string | null | undefined,
  renderImage: () => Promise<Buffer>,
): Promise<string> {
  return storedKey && existsSync(context.mediaStorage.getImagePath(storedKey))
    ? storedKey
    : saveImage(context, null, await renderImage());
}
