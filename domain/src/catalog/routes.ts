import type {RouteGroup} from '../api';

export const catalogRoutes = {} satisfies RouteGroup;
