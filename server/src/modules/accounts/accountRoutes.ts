import type {RouteHandlers} from '../../http/routeHandler';

export const accountHandlers: RouteHandlers<'accounts'> = {};
