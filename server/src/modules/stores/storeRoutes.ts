import type {RouteHandlers} from '../../http/routeHandler';

export const storeHandlers: RouteHandlers<'stores'> = {};
