import {ApiError, MINUTE_MS} from '@cartpenny/domain';
import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {createThreadPool} from '../threadPool';
import type {NormalizationResult} from './normalizeImageThread';

interface ImageSize {
  width: number;
  height: number;
}

/** Stores each image as `<directory>/<first two characters of key>/<key>.jpg`. */
export class MediaStorage {
  private readonly threadPool = createThreadPool<
    Uint8Array,
    NormalizationResult
  >(__dirname, 'normalizeImageThread', {
    minThreads: 0,
    maxThreads: 1,
    concurrentTasksPerWorker: 2,
    idleTimeout: 5 * MINUTE_MS,
  });

  constructor(private readonly directory: string) {}

  getImagePath(key: string): string {
    return path.resolve(this.directory, key.slice(0, 2), `${key}.jpg`);
  }

  /** Validates, normalizes and durably writes an upload. Throws an ApiError if it is not a usable image. */
  async saveImage(key: string, uploadedBytes: Uint8Array): Promise<ImageSize> {
    const result = await this.threadPool.run(uploadedBytes);
    if ('refusal' in result) {
      const {status, code, message} = result.refusal;
      throw new ApiError(status, code, message);
    }
    const imagePath = this.getImagePath(key);
    try {
      await mkdir(path.dirname(imagePath), {recursive: true, mode: 0o750});
      await writeFile(imagePath, result.bytes, {flush: true, mode: 0o640});
    } catch (error) {
      throw new ApiError(
        503,
        'storage_unavailable',
        `writing to MEDIA_DIRECTORY failed with ${(error as NodeJS.ErrnoException).code}`,
      );
    }
    return {width: result.width, height: result.height};
  }

  readImage(key: string): Promise<Buffer> {
    return readFile(this.getImagePath(key));
  }

  removeImage(key: string): Promise<void> {
    return rm(this.getImagePath(key), {force: true});
  }

  close(): Promise<void> {
    return this.threadPool.close();
  }
}
