import {
  DEAL_PAGE_SIZE,
  getCalendarDate,
  type Clock,
  type RouteTable,
} from '@cartpenny/domain';
import type {RouteHandlers, RouteRequest} from '../../http/routeHandler';
import {
  calculateCircularVersion,
  listCurrentDeals,
  type DealFilter,
} from './circularRepository';

function createDealFilter(
  {user, query}: RouteRequest<RouteTable['circulars']['getCircularVersion']>,
  clock: Clock,
): DealFilter {
  return {
    region: user?.region ?? query.region,
    date: query.date ?? getCalendarDate(clock.now(), 'UTC'),
  };
}

export const circularHandlers: RouteHandlers<'circulars'> = {
  async listDeals({database, clock}, request) {
    const deals = await listCurrentDeals(
      database,
      createDealFilter(request, clock),
      request.query.cursor,
    );
    return {deals, nextCursor: deals[DEAL_PAGE_SIZE - 1]?.id ?? null};
  },

  getCircularVersion: ({database, clock}, request) =>
    calculateCircularVersion(database, createDealFilter(request, clock)),
};
