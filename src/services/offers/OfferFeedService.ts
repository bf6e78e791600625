import {
  MAX_OFFER_PAGE_SIZE,
  routeTable,
  type Offer,
  type Retailer,
} from '@cartpenny/domain';
import {chunk} from 'es-toolkit/array/chunk';
import type {AccountServices} from '../accountServices';
import {replaceRows} from '../database/bulkStatements';

const RETAILERS_CACHE_KEY = 'retailers';

/** Keeps a saved row far below the 2 MB that Android can read. */
const OFFERS_PER_ROW = 50;

export interface OfferFeed {
  version: string;
  offers: Offer[];
}

/** Keeps a region's whole feed on the device, so that search and list matching work offline. */
export class OfferFeedService {
  constructor(private readonly services: AccountServices) {}

  async loadFeed(region: string): Promise<OfferFeed | null> {
    const pages = await this.services.database.query<{
      feed_version: string;
      offers_json: string;
    }>(
      'SELECT feed_version, offers_json FROM offer_pages WHERE region = ? ORDER BY page_index',
      [region],
    );
    return pages[0]
      ? {
          version: pages[0].feed_version,
          offers: pages.flatMap(page => JSON.parse(page.offers_json)),
        }
      : null;
  }

  /** Returns `knownFeed` if it is current, and otherwise downloads and saves the feed. */
  async refreshFeed(
    region: string,
    knownFeed: OfferFeed | null,
  ): Promise<OfferFeed> {
    const {api} = this.services;
    const {version} = await api.offers.getFeedVersion({query: {region}});
    if (version === knownFeed?.version) {
      return knownFeed;
    }
    const offers: Offer[] = [];
    let cursor: string | undefined;
    do {
      const page = await api.offers.listOffers({
        query: {region, cursor, terms: 'current', limit: MAX_OFFER_PAGE_SIZE},
      });
      offers.push(...page.offers);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    await this.saveFeed(region, {version, offers});
    return {version, offers};
  }

  async loadRetailers(): Promise<Retailer[]> {
    const response = await this.services.cache.readValue(
      RETAILERS_CACHE_KEY,
      routeTable.offers.listRetailers.response,
    );
    return response?.retailers ?? [];
  }

  async refreshRetailers(): Promise<Retailer[]> {
    const response = await this.services.api.offers.listRetailers();
    await this.services.cache.writeValue(RETAILERS_CACHE_KEY, response);
    return response.retailers;
  }

  private saveFeed(
    region: string,
    {version, offers}: OfferFeed,
  ): Promise<void> {
    // An empty feed needs a row for its version.
    const pages = offers.length > 0 ? chunk(offers, OFFERS_PER_ROW) : [[]];
    const rows = pages.map((page, pageIndex) => ({
      region,
      page_index: pageIndex,
      feed_version: version,
      offers_json: JSON.stringify(page),
    }));
    return this.services.database.runTransaction(async transaction => {
      await transaction.query('DELETE FROM offer_pages WHERE region = ?', [
        region,
      ]);
      await replaceRows(transaction, 'offer_pages', rows);
    });
  }
}
