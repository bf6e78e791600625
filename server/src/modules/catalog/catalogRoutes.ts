import type {RouteHandlers} from '../../http/routeHandler';

export const catalogHandlers: RouteHandlers<'catalog'> = {};
