import type {Clock, DateOrder} from '@cartpenny/domain';
import type {Config} from '../../../config';
import {connectPool, createDatabase} from '../../../database/connection';
import {createLogger} from '../../../logger';
import {importCatalog} from './importCatalog';
import {
  finishImport,
  readChunk,
  saveProgress,
  type ImportRow,
} from './uploadRepository';

/** One connection holds the import's transaction; the other reads chunks and publishes progress. */
const CONNECTION_COUNT = 2;

export interface ImportTask {
  upload: ImportRow & {dateOrder?: DateOrder};
  config: Pick<Config, 'DATABASE_URL' | 'LOG_LEVEL'>;
  /** The worker's clock minus the system's, because a Clock cannot be sent to a thread. */
  clockOffsetMs: number;
}

export default async function importUpload({
  upload,
  config,
  clockOffsetMs,
}: ImportTask): Promise<void> {
  const pool = await connectPool(
    config.DATABASE_URL,
    {max: CONNECTION_COUNT},
    createLogger(config.LOG_LEVEL),
  );
  const database = createDatabase(pool);
  const clock: Clock = {now: () => new Date(Date.now() + clockOffsetMs)};
  const {id, chunkCount} = upload;

  async function* readChunks(): AsyncGenerator<Buffer> {
    for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
      await saveProgress(database, id, chunkIndex / chunkCount, clock.now());
      yield await readChunk(database, id, chunkIndex);
    }
  }

  try {
    const result = await importCatalog(
      {database, clock},
      readChunks(),
      upload,
      async (transaction, committedResult) => {
        // The result commits with the rows, so that an import reported as interrupted has saved nothing.
        if (!(await finishImport(transaction, id, committedResult))) {
          throw new Error(`import ${id} already has a result`);
        }
      },
    );
    await finishImport(database, id, result);
  } finally {
    await pool.end();
  }
}
