import {ApiError, MINUTE_MS, SECOND_MS} from '@cartpenny/domain';
import {mkdir, readFile, rm, writeFile} from 'node:fs/promises';
import path from 'node:path';
import type Piscina from 'piscina';
import {createThreadPool} from '../threadPool';
import {
  calculateFrameByteSize,
  readImageMetadata,
  type ImageSize,
} from './imageLimits';
import type {NormalizationResult} from './normalizeImageThread';
import {throwStorageError} from './storageError';

/** A 13-megapixel photo in 8-bit RGB. */
const MAX_ORDINARY_FRAME_BYTE_SIZE = 40_000_000;

function createDecoder(
  concurrentTasksPerWorker: number,
  idleTimeout: number,
): Piscina<Uint8Array, NormalizationResult> {
  return createThreadPool(__dirname, 'normalizeImageThread', {
    minThreads: 0,
    maxThreads: 1,
    concurrentTasksPerWorker,
    idleTimeout,
  });
}

async function writeDurably(
  filePath: string,
  bytes: Uint8Array,
): Promise<void> {
  try {
    await mkdir(path.dirname(filePath), {recursive: true, mode: 0o750});
    await writeFile(filePath, bytes, {flush: true, mode: 0o640});
  } catch (error) {
    throwStorageError(error);
  }
}

/**
 * Stores each image as `<directory>/<first two characters of key>/<key>.jpg`. A document that awaits
 * the worker has another extension and a private path, so that no route can serve it.
 */
export class MediaStorage {
  private readonly decoder = createDecoder(2, 5 * MINUTE_MS);
  /** Takes one image at a time, and ends soon after, since WebAssembly memory never shrinks. */
  private readonly largeImageDecoder = createDecoder(1, SECOND_MS);

  constructor(private readonly directory: string) {}

  getImagePath(key: string): string {
    return this.getFilePath(key, 'jpg');
  }

  /** Validates, normalizes and durably writes an upload. Throws an ApiError if it is not a usable image. */
  async saveImage(key: string, uploadedBytes: Uint8Array): Promise<ImageSize> {
    const frameByteSize = calculateFrameByteSize(
      await readImageMetadata(uploadedBytes),
    );
    const decoder =
      frameByteSize > MAX_ORDINARY_FRAME_BYTE_SIZE
        ? this.largeImageDecoder
        : this.decoder;
    const result = await decoder.run(uploadedBytes);
    if ('refusal' in result) {
      const {status, code, message} = result.refusal;
      throw new ApiError(status, code, message);
    }
    await writeDurably(this.getImagePath(key), result.bytes);
    return {width: result.width, height: result.height};
  }

  /** Writes a JPEG that the server rendered, unchanged. */
  async savePage(key: string, bytes: Uint8Array): Promise<ImageSize> {
    const {width, height} = await readImageMetadata(bytes);
    await writeDurably(this.getImagePath(key), bytes);
    return {width, height};
  }

  saveDocument(key: string, bytes: Uint8Array): Promise<void> {
    return writeDurably(this.getFilePath(key, 'document'), bytes);
  }

  readImage(key: string): Promise<Buffer> {
    return readFile(this.getImagePath(key));
  }

  readDocument(key: string): Promise<Buffer> {
    return readFile(this.getFilePath(key, 'document'));
  }

  /** Removes the image or document of `key`, if there is one. */
  async removeFile(key: string): Promise<void> {
    await rm(this.getImagePath(key), {force: true});
    await rm(this.getFilePath(key, 'document'), {force: true});
  }

  async close(): Promise<void> {
    await Promise.all([this.decoder.close(), this.largeImageDecoder.close()]);
  }

  private getFilePath(key: string, extension: 'jpg' | 'document'): string {
    return path.resolve(this.directory, key.slice(0, 2), `${key}.${extension}`);
  }
}
