import {
  DEAL_PAGE_SIZE,
  getCalendarDate,
  type CalendarDate,
  type RouteTable,
} from '@cartpenny/domain';
import type {DatabaseContext} from '../../context';
import type {Database} from '../../database/schema';
import type {RouteHandlers, RouteRequest} from '../../http/routeHandler';
import {readFeedPage} from '../sync';
import {CircularCache} from './CircularCache';
import {
  listCurrentDeals,
  readCircularVersion,
  type DealFilter,
} from './circularRepository';
import {createDealFeedSource} from './feedRepository';

const cachesByDatabase = new WeakMap<Database, CircularCache>();

function getCache({database}: DatabaseContext): CircularCache {
  const cache = cachesByDatabase.get(database) ?? new CircularCache();
  cachesByDatabase.set(database, cache);
  return cache;
}

function resolveDate(
  {clock}: DatabaseContext,
  query: {date?: CalendarDate},
): CalendarDate {
  return query.date ?? getCalendarDate(clock.now(), 'UTC');
}

function createDealFilter(
  context: DatabaseContext,
  query: RouteRequest<RouteTable['circulars']['listSummaries']>['query'],
  region: string = query.region,
): DealFilter {
  return {region, date: resolveDate(context, query)};
}

export const circularHandlers: RouteHandlers<'circulars'> = {
  async listDeals(context, {user, query}) {
    const deals = await listCurrentDeals(
      context.database,
      createDealFilter(context, query, user?.region),
      query.cursor,
    );
    return {deals, nextCursor: deals[DEAL_PAGE_SIZE - 1]?.id ?? null};
  },

  getCircularVersion: (context, {user, query}) =>
    readCircularVersion(
      context.database,
      createDealFilter(context, query, user?.region),
    ),

  listSummaries: async (context, {query}) => ({
    circulars: await getCache(context).listSummaries(
      context,
      createDealFilter(context, query),
    ),
  }),

  listChanges: (context, {query}) =>
    readFeedPage(
      context.database,
      createDealFeedSource(
        context.database,
        query.retailerId,
        resolveDate(context, query),
      ),
      query.cursor,
    ),

  searchDeals: (context, {query}) =>
    getCache(context).searchDeals(
      context,
      createDealFilter(context, query),
      query.text,
    ),
};
