export {reviewJobHandlers} from './reviewJobs';
export {reviewHandlers} from './reviewRoutes';
export type {ReviewTables} from './reviewTables';
