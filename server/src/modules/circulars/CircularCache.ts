import {
  addCalendarDays,
  createDealIndex,
  getCalendarDate,
  isDealCurrent,
  summarizeCircular,
  type CalendarDate,
  type CircularDeal,
  type DealIndex,
  type RouteResponse,
  type RouteTable,
} from '@cartpenny/domain';
import {chunk, memoize, Mutex} from 'es-toolkit';
import {setImmediate} from 'node:timers/promises';
import type {DatabaseContext} from '../../context';
import {
  listCircularRetailers,
  listRetailerDeals,
  type CircularRetailer,
  type DealFilter,
} from './circularRepository';

const MAX_RESULT_COUNT = 100;
const INDEX_SLICE_SIZE = 250;

type VersionedSummary = RouteResponse<
  RouteTable['circulars']['listSummaries']
>['circulars'][number];

interface CachedCircular {
  version: string;
  /** The deals that are current in any time zone. */
  deals: CircularDeal[];
  getSummary(date: CalendarDate): VersionedSummary | null;
}

/** Without an edit, a deal joins only by starting and leaves only by ending, so the latest start and the count identify the deals. */
function createSummary(
  deals: CircularDeal[],
  revision: number,
): VersionedSummary | null {
  const latestStart = deals
    .map(({weekStart}) => weekStart)
    .sort()
    .at(-1);
  return latestStart
    ? {
        ...summarizeCircular(deals),
        version: `${revision}/${latestStart}/${deals.length}`,
      }
    : null;
}

/** One process's copy of the current deals. Every request compares each retailer's revision with the database's. */
export class CircularCache {
  private readonly loadMutex = new Mutex();
  private readonly indexMutex = new Mutex();
  private readonly circularsByRetailerId = new Map<string, CachedCircular>();
  private readonly indexedDealsByRetailerId = new Map<string, CircularDeal[]>();
  private index: DealIndex = createDealIndex([]);

  async listSummaries(
    context: DatabaseContext,
    filter: DealFilter,
  ): Promise<VersionedSummary[]> {
    const {retailers, date} = await this.refreshCirculars(context, filter);
    return retailers.flatMap(
      ({id}) => this.circularsByRetailerId.get(id)!.getSummary(date) ?? [],
    );
  }

  async searchDeals(
    context: DatabaseContext,
    filter: DealFilter,
    searchText: string,
  ): Promise<RouteResponse<RouteTable['circulars']['searchDeals']>> {
    const {retailers, date} = await this.refreshCirculars(context, filter);
    await this.refreshIndex();
    const retailerIds = new Set(retailers.map(({id}) => id));
    const lookup = this.index.filterDeals(
      deal => retailerIds.has(deal.retailerId) && isDealCurrent(deal, date),
    );
    const matches = lookup.searchDeals(searchText, retailers);
    const deals = matches.slice(0, MAX_RESULT_COUNT);
    return {
      deals,
      totalCount: matches.length,
      lowestPriceIds: deals.filter(lookup.hasLowestUnitPrice).map(({id}) => id),
    };
  }

  /** Returns the region's retailers, and the date nearest to `filter.date` that is current in some time zone. */
  private async refreshCirculars(
    {database, clock}: DatabaseContext,
    filter: DealFilter,
  ): Promise<{retailers: CircularRetailer[]; date: CalendarDate}> {
    const today = getCalendarDate(clock.now(), 'UTC');
    const [minDate, maxDate] = [
      addCalendarDays(today, -1),
      addCalendarDays(today, 1),
    ];
    const retailers = await listCircularRetailers(database, filter.region);
    await this.loadMutex.acquire();
    try {
      for (const {id, revision} of retailers) {
        const version = `${revision}/${today}`;
        if (this.circularsByRetailerId.get(id)?.version !== version) {
          const deals = await listRetailerDeals(database, id, minDate, maxDate);
          const getSummary = memoize((date: CalendarDate) =>
            createSummary(
              deals.filter(deal => isDealCurrent(deal, date)),
              revision,
            ),
          );
          this.circularsByRetailerId.set(id, {version, deals, getSummary});
        }
      }
    } finally {
      this.loadMutex.release();
    }
    return {retailers, date: [minDate, filter.date, maxDate].sort()[1]!};
  }

  /** Works in slices, so that other requests are served meanwhile. */
  private async refreshIndex(): Promise<void> {
    await this.indexMutex.acquire();
    try {
      for (const [retailerId, {deals}] of this.circularsByRetailerId) {
        const indexedDeals = this.indexedDealsByRetailerId.get(retailerId);
        if (indexedDeals !== deals) {
          this.index = this.index.applyChanges([], indexedDeals ?? []);
          for (const slice of chunk(deals, INDEX_SLICE_SIZE)) {
            await setImmediate();
            this.index = this.index.applyChanges(slice, []);
          }
          this.indexedDealsByRetailerId.set(retailerId, deals);
        }
      }
    } finally {
      this.indexMutex.release();
    }
  }
}
