import {
  circularDealSchema,
  createDealIndex,
  isDealCurrent,
  prepareMatching,
  routeTable,
  summarizeCircular,
  type CalendarDate,
  type CircularDeal,
  type CircularSummary,
  type DealIndex,
  type RouteResponse,
  type RouteTable,
  type Steps,
} from '@cartpenny/domain';
import {Mutex} from 'async-mutex';
import {keyBy} from 'es-toolkit/array/keyBy';
import {Emitter} from '../../utils/emitter';
import {runInSlices} from '../../utils/runInSlices';
import {waitForMacrotask} from '../../utils/waitForMacrotask';
import type {AccountServices} from '../accountServices';
import {FeedReplica} from '../sync/FeedReplica';
import {FeedRepository, listFeedKeys} from '../sync/FeedRepository';
import {waitForAllSteps} from '../sync/feedSteps';
import {FeedView, type FeedChanges} from '../sync/FeedView';

const FEED_KEY_PREFIX = 'deals/';

/** One region's circulars on the device's local date. */
export interface CircularFeed {
  /** False until circulars have been read from the device or downloaded. */
  hasFeed: boolean;
  /** Every retailer that has deals. */
  circularsByRetailerId: Record<string, CircularSummary>;
  /** Only the retailers whose deals are on the device. */
  dealsByRetailerId: Record<string, CircularDeal[]>;
  /** Indexes `dealsByRetailerId`, shortly after it changes. A lookup builds nothing. */
  dealIndex: DealIndex;
}

interface RetailerFeed {
  replica: FeedReplica<CircularDeal>;
  view: FeedView<CircularDeal>;
  deals: CircularDeal[];
  summary?: CircularSummary;
}

type DealChanges = Omit<FeedChanges<CircularDeal>, 'records'>;

export interface RetailerUsage {
  isUsed(retailerId: string): boolean;
  isInRegion(retailerId: string): boolean;
}

export function createEmptyCircularFeed(): CircularFeed {
  return {
    hasFeed: false,
    circularsByRetailerId: {},
    dealsByRetailerId: {},
    dealIndex: createDealIndex([]),
  };
}

/** Keeps a summary of each of a region's circulars on the device, and the deals of the retailers that the shopper uses. */
export class CircularService {
  readonly changes = new Emitter<Partial<CircularFeed>>();
  private readonly feedsByRetailerId = new Map<string, RetailerFeed>();
  private readonly indexMutex = new Mutex();
  private readonly cacheKey: string;
  private dealIndex = createDealIndex([]);
  private summaries: RouteResponse<
    RouteTable['circulars']['listSummaries']
  > | null = null;
  private isClosed = false;

  constructor(
    private readonly services: AccountServices,
    private readonly region: string,
    private date: CalendarDate,
    private readonly usage: RetailerUsage,
  ) {
    this.cacheKey = `circulars:${region}`;
  }

  getSummaryQuery(): {region: string; date: CalendarDate} {
    return {region: this.region, date: this.date};
  }

  /** Shows the saved circulars without waiting for the network, and then downloads what has changed. */
  async syncCirculars(): Promise<void> {
    if (!this.summaries) {
      this.summaries = await this.services.cache.readValue(
        this.cacheKey,
        routeTable.circulars.listSummaries.response,
      );
      this.publishCirculars();
    }
    await waitForAllSteps([this.refreshSummaries(), this.loadSavedFeeds()]);
    const usedCirculars = this.summaries!.circulars.filter(({retailerId}) =>
      this.usage.isUsed(retailerId),
    );
    await waitForAllSteps(
      usedCirculars.map(({retailerId, version}) =>
        this.downloadFeed(retailerId, version),
      ),
    );
    for (const savedId of await this.listSavedRetailerIds()) {
      if (
        !this.isClosed &&
        !usedCirculars.some(({retailerId}) => retailerId === savedId)
      ) {
        await this.deleteFeed(savedId);
      }
    }
  }

  async setDate(date: CalendarDate): Promise<void> {
    if (date === this.date) {
      return;
    }
    this.date = date;
    const updates = Array.from(this.feedsByRetailerId.values(), async feed => {
      await Promise.all([
        feed.view.setFilter(this.isDealVisible),
        this.publishDeals(feed),
      ]);
      await this.publishDeals(feed);
    });
    this.publishCirculars();
    await Promise.all(updates);
  }

  close(): void {
    this.isClosed = true;
    this.feedsByRetailerId.forEach(({replica}) => replica.close());
  }

  private readonly isDealVisible = (deal: CircularDeal): boolean =>
    isDealCurrent(deal, this.date);

  private async refreshSummaries(): Promise<void> {
    const {api, cache} = this.services;
    const summaries = await api.circulars.listSummaries({
      query: this.getSummaryQuery(),
    });
    if (JSON.stringify(summaries) !== JSON.stringify(this.summaries)) {
      await cache.writeValue(this.cacheKey, summaries);
      this.summaries = summaries;
      this.publishCirculars();
    }
  }

  private async listSavedRetailerIds(): Promise<string[]> {
    const feedKeys = await listFeedKeys(this.services.database);
    return feedKeys
      .filter(key => key.startsWith(FEED_KEY_PREFIX))
      .map(key => key.slice(FEED_KEY_PREFIX.length));
  }

  private async loadSavedFeeds(): Promise<void> {
    const {isInRegion, isUsed} = this.usage;
    for (const savedId of await this.listSavedRetailerIds()) {
      // The summaries can be newer than the retailer list. Without them, the saved deals are all that is known.
      const isVisible = this.summaries
        ? isUsed(savedId) &&
          this.summaries.circulars.some(
            ({retailerId}) => retailerId === savedId,
          )
        : isInRegion(savedId);
      if (isVisible) {
        await this.publishDeals(await this.loadFeed(savedId));
      }
    }
  }

  private async loadFeed(retailerId: string): Promise<RetailerFeed> {
    const feed =
      this.feedsByRetailerId.get(retailerId) ?? this.createFeed(retailerId);
    this.feedsByRetailerId.set(retailerId, feed);
    await feed.replica.loadRemainingSlices();
    return feed;
  }

  private createFeed(retailerId: string): RetailerFeed {
    const {api, database} = this.services;
    const view = new FeedView(this.isDealVisible);
    const replica = new FeedReplica(database, {
      feedKey: FEED_KEY_PREFIX + retailerId,
      recordSchema: circularDealSchema,
      getEndTime: ({weekEnd}) => weekEnd,
      fetchPage: cursor =>
        api.circulars.listChanges({
          query: {retailerId, date: this.date, cursor},
        }),
      setRecord: (id, deal) => view.setRecord(id, deal),
    });
    return {replica, view, deals: []};
  }

  private async downloadFeed(
    retailerId: string,
    version: string,
  ): Promise<void> {
    const feed = await this.loadFeed(retailerId);
    try {
      if (!this.isClosed && feed.replica.state?.version !== version) {
        await feed.replica.downloadChanges(version);
      }
    } finally {
      await this.publishDeals(feed);
    }
  }

  private async deleteFeed(retailerId: string): Promise<void> {
    await this.services.database.runTransaction(transaction =>
      new FeedRepository(FEED_KEY_PREFIX + retailerId).deleteFeed(transaction),
    );
    const feed = this.feedsByRetailerId.get(retailerId);
    if (feed) {
      this.feedsByRetailerId.delete(retailerId);
      this.publishCirculars();
      await this.updateIndex({addedRecords: [], removedRecords: feed.deals});
    }
  }

  private async publishDeals(feed: RetailerFeed): Promise<void> {
    const changes = feed.view.takeChanges();
    if (changes) {
      feed.deals = changes.records;
      feed.summary =
        feed.deals.length > 0 ? summarizeCircular(feed.deals) : undefined;
      this.publishCirculars();
      await this.updateIndex(changes);
    }
  }

  private publishCirculars(): void {
    const circularsByRetailerId = keyBy<CircularSummary, string>(
      this.summaries?.circulars.filter(summary =>
        isDealCurrent(summary, this.date),
      ) ?? [],
      ({retailerId}) => retailerId,
    );
    const dealsByRetailerId: CircularFeed['dealsByRetailerId'] = {};
    this.feedsByRetailerId.forEach(({deals, summary}, retailerId) => {
      if (summary) {
        circularsByRetailerId[retailerId] = summary;
        dealsByRetailerId[retailerId] = deals;
      }
    });
    this.changes.emit({
      hasFeed: this.summaries !== null || this.feedsByRetailerId.size > 0,
      circularsByRetailerId,
      dealsByRetailerId,
    });
  }

  private *indexChanges({
    addedRecords,
    removedRecords,
  }: DealChanges): Steps<void> {
    yield* prepareMatching();
    for (const deal of removedRecords) {
      this.dealIndex = this.dealIndex.applyChanges([], [deal]);
      yield;
    }
    for (const deal of addedRecords) {
      this.dealIndex = this.dealIndex.applyChanges([deal], []);
      yield;
    }
  }

  private updateIndex(changes: DealChanges): Promise<void> {
    return this.indexMutex.runExclusive(async () => {
      await waitForMacrotask();
      await runInSlices(this.indexChanges(changes), {
        signal: this.services.signal,
      });
      this.changes.emit({dealIndex: this.dealIndex});
    });
  }
}
