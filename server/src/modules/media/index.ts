export {mediaJobHandlers} from './mediaJobs';
export {
  deleteMediaIfUnreferenced,
  findDocumentType,
  findMedia,
  transferTicketMedia,
} from './mediaRepository';
export {mediaHandlers, USER_UPLOAD_LIMIT} from './mediaRoutes';
export {
  isUploadedBy,
  removeOrphanedFilesJob,
  saveImage,
  saveMediaFile,
  savePage,
  UNREFERENCED_MEDIA_LIFETIME_MS,
} from './mediaService';
export type {MediaTables} from './mediaTables';
