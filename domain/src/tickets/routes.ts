import type {RouteGroup} from '../api';

export const ticketRoutes = {} satisfies RouteGroup;
