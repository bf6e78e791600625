import type {RouteHandlers} from '../../http/routeHandler';

export const productHandlers: RouteHandlers<'products'> = {};
