import type {RouteHandlers} from '../../http/routeHandler';
import {applyScanOperations, listScanChanges} from './scanService';

export const scanHandlers: RouteHandlers<'scans'> = {
  listChanges: (context, {user, query}) =>
    listScanChanges(context, user.id, query.since),

  applyOperations: async ({database}, {user, body}) => ({
    results: await applyScanOperations(database, user.id, body.operations),
  }),
};
