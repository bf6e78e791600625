import type {RouteGroup} from '../api';

export const accountRoutes = {} satisfies RouteGroup;
