import type {RouteHandlers} from '../../http/routeHandler';

export const notificationHandlers: RouteHandlers<'notifications'> = {};
