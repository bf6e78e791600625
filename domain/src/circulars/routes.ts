import type {RouteGroup} from '../api';

export const circularRoutes = {} satisfies RouteGroup;
