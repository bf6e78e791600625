import type {JobHandler} from '../../jobs/job';
import {deleteExpiredNotifications} from './notificationService';

export const notificationJobHandlers: JobHandler[] = [
  {
    name: 'delete_expired_notifications',
    schedule: '40 8 * * *',
    run: deleteExpiredNotifications,
  },
];
