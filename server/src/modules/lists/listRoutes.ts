import type {RouteHandlers} from '../../http/routeHandler';

export const listHandlers: RouteHandlers<'lists'> = {};
