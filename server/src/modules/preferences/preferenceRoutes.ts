import type {RouteHandlers} from '../../http/routeHandler';
import {applyEdits, listChanges} from './preferenceService';

export const preferenceHandlers: RouteHandlers<'preferences'> = {
  listChanges: (context, {user, query}) =>
    listChanges(context, user.id, query.since),

  applyOperations: async ({database}, {user, body}) => ({
    results: await applyEdits(database, user.id, body.operations),
  }),
};
