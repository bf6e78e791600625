import {
  MAX_LISTED_IMPORT_ROW_COUNT,
  type Clock,
  type ImportResult,
} from '@cartpenny/domain';
import type {Config} from '../../../config';
import {connectPool, createDatabase} from '../../../database/connection';
import {createLogger} from '../../../logger';
import {importCatalog, type ImportOptions} from './importCatalog';
import {deletePreviewRows, insertPreviewRows} from './previewRepository';
import {
  finishImport,
  readChunk,
  saveProgress,
  type ImportRow,
} from './uploadRepository';

/** One connection holds the import's transaction; the other reads chunks and publishes progress and rows. */
const CONNECTION_COUNT = 2;

export interface ImportTask {
  upload: ImportRow & ImportOptions;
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

  async function importFile(options: ImportOptions): Promise<ImportResult> {
    await deletePreviewRows(database, id);
    return importCatalog({database, clock}, readChunks(), options, {
      rowListener: {
        maxRowCount: MAX_LISTED_IMPORT_ROW_COUNT,
        onRows: rows => insertPreviewRows(database, id, rows),
      },
      // The result commits with the rows, so that an import reported as interrupted has saved nothing.
      async onBeforeCommit(transaction, result) {
        if (!(await finishImport(transaction, id, result))) {
          throw new Error(`import ${id} already has a result`);
        }
      },
    });
  }

  try {
    let result = await importFile(upload);
    if (result.isPreviewOutdated) {
      // The choices were made for other matches, so the new preview asks for them again.
      result = await importFile({...upload, isDryRun: true, choices: {}});
    }
    await finishImport(database, id, result);
  } finally {
    await pool.end();
  }
}
