import type {RouteHandlers} from '../../http/routeHandler';

export const circularHandlers: RouteHandlers<'circulars'> = {};
