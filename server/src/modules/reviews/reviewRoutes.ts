import type {RouteHandlers} from '../../http/routeHandler';

export const reviewHandlers: RouteHandlers<'reviews'> = {};
