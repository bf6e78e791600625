import type {RouteGroup} from '../api';

export const storeRoutes = {} satisfies RouteGroup;
