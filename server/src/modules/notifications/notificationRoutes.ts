import type {RouteHandlers} from '../../http/routeHandler';
import {pollNotifications} from './notificationService';

export const notificationHandlers: RouteHandlers<'notifications'> = {
  readFeed: (context, {user, query, createAbortSignal, onIdle}) =>
    pollNotifications(context, user, query, {
      signal: createAbortSignal(),
      onIdle,
    }),
};
