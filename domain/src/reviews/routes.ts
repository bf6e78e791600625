import type {RouteGroup} from '../api';

export const reviewRoutes = {} satisfies RouteGroup;
