export {mediaJobHandlers} from './mediaJobs';
export {findMedia, transferTicketMedia} from './mediaRepository';
export {mediaHandlers} from './mediaRoutes';
export {isUploadedBy, removeOrphanedFilesJob} from './mediaService';
export type {MediaTables} from './mediaTables';
