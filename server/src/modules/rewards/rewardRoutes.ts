import type {RouteHandlers} from '../../http/routeHandler';
import {getBalance} from '../ledger';
import {listRewardEntries} from './activityService';

export const rewardHandlers: RouteHandlers<'rewards'> = {
  getBalance: ({database, clock}, {user}) =>
    getBalance(database, user.id, clock.now()),

  listEntries: (context, {user, query}) =>
    listRewardEntries(context, user.id, query.cursor),
};
