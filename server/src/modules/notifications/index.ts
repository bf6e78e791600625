export {notificationJobHandlers} from './notificationJobs';
export {createNotification} from './notificationRepository';
export {notificationHandlers} from './notificationRoutes';
export type {NotificationTables} from './notificationTables';
