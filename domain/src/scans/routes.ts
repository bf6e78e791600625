import type {RouteGroup} from '../api';

export const scanRoutes = {} satisfies RouteGroup;
