import type {RouteGroup} from '../api';

export const productRoutes = {} satisfies RouteGroup;
