import type {RouteHandlers} from '../../http/routeHandler';

export const receiptHandlers: RouteHandlers<'receipts'> = {};
