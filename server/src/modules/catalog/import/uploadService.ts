import {DAY_MS, MINUTE_MS} from '@cartpenny/domain';
import type {ServerContext} from '../../../context';
import {createThreadPool} from '../../../integrations/threadPool';
import {defineJob} from '../../../jobs/job';
import type {RecordId} from '../catalogRepository';
import type {ImportOptions} from './importCatalog';
import {createFailedResult, FileError} from './importResult';
import type {ImportTask} from './importUploadThread';
import {
  deleteImports,
  findImport,
  finishImport,
  insertImport,
  listStalledImports,
  saveProgress,
} from './uploadRepository';

const HEARTBEAT_TIMEOUT_MS = 10 * MINUTE_MS;
const RETENTION_PERIOD_MS = 30 * DAY_MS;
const INTERRUPTED_RESULT = createFailedResult(
  new FileError('The import was interrupted. Upload the file again'),
);

type ImportJobPayload = RecordId & Pick<ImportOptions, 'dateOrder'>;

/** Few attempts, because the file itself can be what kills the worker. */
export const importUploadJob = defineJob<ImportJobPayload>(
  'import_catalog_upload',
  {maxAttemptCount: 3},
);

export function queueImport(
  {database, clock}: ServerContext,
  {dateOrder, ...options}: ImportOptions & {fileName: string},
  file: Buffer,
): Promise<RecordId> {
  return database.transaction().execute(async transaction => {
    const id = await insertImport(
      transaction,
      {...options, createdAt: clock.now()},
      file,
    );
    await importUploadJob.enqueue(transaction, {id, dateOrder});
    return {id};
  });
}

/** Imports in a thread, because the worker can share its event loop with the API. */
export async function runQueuedImport(
  {database, clock, config, logger}: ServerContext,
  {id, dateOrder}: ImportJobPayload,
): Promise<void> {
  const upload = await findImport(database, id);
  if (!upload || upload.result) {
    return;
  }
  await saveProgress(database, id, 0, clock.now());
  const threadPool = createThreadPool<ImportTask, void>(
    __dirname,
    'importUploadThread',
    {minThreads: 1, maxThreads: 1},
  );
  try {
    await threadPool.run({
      upload: {...upload, dateOrder},
      config: {DATABASE_URL: config.DATABASE_URL, LOG_LEVEL: config.LOG_LEVEL},
      clockOffsetMs: clock.now().getTime() - Date.now(),
    });
  } catch (error) {
    logger.error({error, importId: id}, 'catalog import failed');
    await finishImport(database, id, INTERRUPTED_RESULT);
  } finally {
    await threadPool.destroy();
  }
}

/** Fails the imports of killed workers, and deletes old results. */
export async function sweepImports({
  database,
  clock,
}: ServerContext): Promise<void> {
  const nowMs = clock.now().getTime();
  for (const {id} of await listStalledImports(
    database,
    new Date(nowMs - HEARTBEAT_TIMEOUT_MS),
  )) {
    await finishImport(database, id, INTERRUPTED_RESULT);
  }
  await deleteImports(database, new Date(nowMs - RETENTION_PERIOD_MS));
}
