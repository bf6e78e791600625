import type {RouteGroup} from '../api';

export const notificationRoutes = {} satisfies RouteGroup;
