import {
  ApiError,
  createNotFoundError,
  DAY_MS,
  getImportStatus,
  isConfirmable,
  MINUTE_MS,
} from '@cartpenny/domain';
import type {ServerContext} from '../../../context';
import {createThreadPool} from '../../../integrations/threadPool';
import {defineJob} from '../../../jobs/job';
import type {CatalogChange} from '../catalogChange';
import type {RecordId} from '../catalogRepository';
import type {ImportOptions} from './importCatalog';
import {createFailedResult, FileError} from './importResult';
import type {ImportTask} from './importUploadThread';
import {
  deleteCheckedFiles,
  deleteImports,
  findImport,
  finishImport,
  insertImport,
  listStalledImports,
  lockImport,
  reopenImport,
  saveProgress,
} from './uploadRepository';

const HEARTBEAT_TIMEOUT_MS = 10 * MINUTE_MS;
const CONFIRMATION_PERIOD_MS = DAY_MS;
const RETENTION_PERIOD_MS = 30 * DAY_MS;
const INTERRUPTED_RESULT = createFailedResult(
  new FileError('The import was interrupted. Upload the file again'),
);

type ImportJobPayload = RecordId &
  Pick<ImportOptions, 'dateOrder' | 'sheetName' | 'choices' | 'previewId'>;

/** Few attempts, because the file itself can be what kills the worker. */
export const importUploadJob = defineJob<ImportJobPayload>(
  'import_catalog_upload',
  {maxAttemptCount: 3},
);

export function queueImport(
  {database, clock}: ServerContext,
  {
    dateOrder,
    sheetName,
    previewId,
    ...options
  }: ImportOptions & {fileName: string},
  file: Buffer,
): Promise<RecordId> {
  const readOptions = {dateOrder, sheetName};
  return database.transaction().execute(async transaction => {
    const id = await insertImport(
      transaction,
      {
        ...options,
        readOptions: JSON.stringify(readOptions),
        createdAt: clock.now(),
      },
      file,
    );
    await importUploadJob.enqueue(transaction, {id, ...readOptions, previewId});
    return {id};
  });
}

/** Queues a checked file for saving. A repeated request changes nothing. */
export function confirmImport(
  {database, clock}: ServerContext,
  {id, staffUserId}: Required<CatalogChange>,
  confirmation: Pick<ImportOptions, 'choices' | 'previewId'>,
): Promise<RecordId> {
  return database.transaction().execute(async transaction => {
    const upload = await lockImport(transaction, id);
    if (!upload) {
      throw createNotFoundError('import', id);
    }
    const {result, isDryRun, createdAt, readOptions} = upload;
    if (!isDryRun && (!result || getImportStatus(result, false) === 'saved')) {
      return {id};
    }
    if (
      !result ||
      !isConfirmable(result, isDryRun) ||
      clock.now().getTime() - Date.parse(createdAt) >= CONFIRMATION_PERIOD_MS
    ) {
      throw new ApiError(
        409,
        'import_not_confirmable',
        `import ${id} is unfinished, has errors or was uploaded over a day ago`,
      );
    }
    await reopenImport(transaction, id, staffUserId);
    await importUploadJob.enqueue(transaction, {
      id,
      ...readOptions,
      ...confirmation,
    });
    return {id};
  });
}

/** Imports in a thread, because the worker can share its event loop with the API. */
export async function runQueuedImport(
  {database, clock, config, logger}: ServerContext,
  {id, ...options}: ImportJobPayload,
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
      upload: {...upload, ...options},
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

/** Fails the imports of killed workers, and deletes old files and results. */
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
  await deleteCheckedFiles(database, new Date(nowMs - CONFIRMATION_PERIOD_MS));
  await deleteImports(database, new Date(nowMs - RETENTION_PERIOD_MS));
}
