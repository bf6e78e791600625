export {notificationJobHandlers} from './notificationJobs';
export {
  createNotification,
  withdrawNotifications,
  type NewNotification,
} from './notificationRepository';
export {notificationHandlers} from './notificationRoutes';
export type {NotificationTables} from './notificationTables';
