import type {JobHandler} from '../../jobs/job';
import {
  importUploadJob,
  runQueuedImport,
  sweepImports,
} from './import/uploadService';

export const catalogJobHandlers: JobHandler[] = [
  importUploadJob.createHandler(runQueuedImport),
  {name: 'sweep_catalog_imports', schedule: '*/5 * * * *', run: sweepImports},
];
