import type {RouteGroup} from '../api';
import {notificationPageSchema, notificationQuerySchema} from './feed';

export const notificationRoutes = {
  readFeed: {
    summary:
      'Read the notifications after `cursor` that became due during this session, waiting up to `timeoutSeconds` for one',
    method: 'GET',
    path: '/notifications',
    access: 'user',
    query: notificationQuerySchema,
    response: notificationPageSchema,
  },
} satisfies RouteGroup;
