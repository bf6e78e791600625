import type {RouteHandlers} from '../../http/routeHandler';
import {searchStores} from './storeService';

export const storeHandlers: RouteHandlers<'stores'> = {
  listStores: ({database}, {user, query}) =>
    searchStores(database, {...query, region: user?.region ?? query.region}),
};
