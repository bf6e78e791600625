import type {RouteHandlers} from '../../http/routeHandler';
import {searchStores} from './storeLocatorService';

export const storeLocatorHandlers: RouteHandlers<'storeLocator'> = {
  listStores: ({database}, {user, query}) =>
    searchStores(database, {
      ...query,
      userId: user?.id,
      region: user?.region ?? query.region,
    }),
};
