export {notificationJobHandlers} from './notificationJobs';
export {
  createNotification,
  deleteScheduledNotifications,
  withdrawNotifications,
  type NewNotification,
} from './notificationRepository';
export {notificationHandlers} from './notificationRoutes';
export type {NotificationTables} from './notificationTables';
