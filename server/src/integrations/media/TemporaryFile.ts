import {randomUUID} from 'node:crypto';
import {mkdir, open, unlink, type FileHandle} from 'node:fs/promises';
import path from 'node:path';
import type {Readable} from 'node:stream';
import {throwStorageError} from './storageError';

/** Holds a request's or response's body on disk. The file has no name, so not even a crash leaves it behind. */
export class TemporaryFile {
  byteSize = 0;

  private constructor(private readonly handle: FileHandle) {}

  static async create(directory: string): Promise<TemporaryFile> {
    const filePath = path.join(directory, randomUUID());
    try {
      await mkdir(directory, {recursive: true, mode: 0o750});
      const handle = await open(filePath, 'wx+', 0o600);
      await unlink(filePath);
      return new TemporaryFile(handle);
    } catch (error) {
      throwStorageError(error);
    }
  }

  async appendChunk(chunk: string | Uint8Array): Promise<void> {
    await this.handle.appendFile(chunk).catch(throwStorageError);
    this.byteSize += Buffer.byteLength(chunk);
  }

  async readBytes(): Promise<Buffer> {
    const buffer = Buffer.alloc(this.byteSize);
    await this.handle.read(buffer, 0, buffer.length, 0);
    return buffer;
  }

  createReadStream(): Readable {
    return this.handle.createReadStream({start: 0});
  }

  close(): Promise<void> {
    return this.handle.close();
  }
}
