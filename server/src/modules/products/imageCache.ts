import {hash, randomUUID} from 'node:crypto';
import {mkdir, readdir, rename, rm, stat, writeFile} from 'node:fs/promises';
import path from 'node:path';

/** With 256 shard directories, this bounds the cache without a cleanup job. */
export const MAX_SHARD_FILE_COUNT = 100;

/** The provider's URLs contain the photo's revision, so a key's content never changes. */
export function getImageKey(sourceUrl: string): string {
  return hash('sha256', sourceUrl).slice(0, 32);
}

export function getCacheFilePath(
  mediaDirectory: string,
  sourceUrl: string,
): string {
  const key = getImageKey(sourceUrl);
  return path.resolve(
    mediaDirectory,
    'products',
    key.slice(0, 2),
    `${key}.jpg`,
  );
}

/** Resolves with 0 if the file does not exist. */
function readModificationTimeMs(filePath: string): Promise<number> {
  return stat(filePath).then(
    ({mtimeMs}) => mtimeMs,
    () => 0,
  );
}

export async function hasCacheFile(filePath: string): Promise<boolean> {
  return (await readModificationTimeMs(filePath)) > 0;
}

async function evictOldestFiles(shardDirectory: string): Promise<void> {
  const files = await Promise.all(
    (await readdir(shardDirectory)).map(async fileName => {
      const filePath = path.join(shardDirectory, fileName);
      return {filePath, timeMs: await readModificationTimeMs(filePath)};
    }),
  );
  await Promise.all(
    files
      .sort((left, right) => right.timeMs - left.timeMs)
      .slice(MAX_SHARD_FILE_COUNT)
      .map(({filePath}) => rm(filePath, {force: true})),
  );
}

/** Writes atomically, because a client caches a response for a year. */
export async function writeCacheFile(
  filePath: string,
  bytes: Buffer,
): Promise<void> {
  const shardDirectory = path.dirname(filePath);
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await mkdir(shardDirectory, {recursive: true, mode: 0o750});
  try {
    await writeFile(temporaryPath, bytes, {flush: true, mode: 0o640});
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, {force: true});
  }
  await evictOldestFiles(shardDirectory);
}
