import type {RouteHandlers} from '../../http/routeHandler';

export const scanHandlers: RouteHandlers<'scans'> = {};
