import type {JobHandler} from '../../jobs/job';
import {
  deleteAbandonedUploads,
  removeOrphanedFiles,
  removeOrphanedFilesJob,
} from './mediaService';

export const mediaJobHandlers: JobHandler[] = [
  {
    ...removeOrphanedFilesJob.createHandler(removeOrphanedFiles),
    schedule: '*/10 * * * *',
  },
  {
    name: 'delete_abandoned_uploads',
    schedule: '20 8 * * *',
    run: deleteAbandonedUploads,
  },
];
