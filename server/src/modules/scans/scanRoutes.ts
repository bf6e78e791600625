import type {RouteHandlers} from '../../http/routeHandler';
import {consumeOperationQuota} from '../../security/operationQuota';
import {applyScanOperations, listScanChanges} from './scanService';

export const scanHandlers: RouteHandlers<'scans'> = {
  listChanges: (context, {user, query}) =>
    listScanChanges(context, user.id, query.since),

  async applyOperations({database, rateLimiter}, {user, body: {operations}}) {
    await consumeOperationQuota(
      rateLimiter,
      'scan',
      user.id,
      operations.length,
    );
    return {results: await applyScanOperations(database, user.id, operations)};
  },
};
