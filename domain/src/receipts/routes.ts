import type {RouteGroup} from '../api';

export const receiptRoutes = {} satisfies RouteGroup;
