import type {RouteGroup} from '../api';

export const listRoutes = {} satisfies RouteGroup;
