import type {JobHandler} from '../../jobs/job';
import {deleteExpiredNotifications} from '../notifications/notificationService';

export const accountJobHandlers: JobHandler[] = [
  {
    name: 'delete_expired_notifications',
    schedule: '40 8 * * *',
    run: deleteExpiredNotifications,
  },
];
