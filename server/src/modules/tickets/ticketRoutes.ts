import type {RouteHandlers} from '../../http/routeHandler';

export const ticketHandlers: RouteHandlers<'tickets'> = {};
