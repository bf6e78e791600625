import {
  assignRetailerColors,
  routeTable,
  type Retailer,
} from '@cartpenny/domain';
import type {AccountServices} from '../accountServices';
import {CacheRepository} from '../CacheRepository';

const CACHE_KEY = 'retailers';
/** The cache entry's `user_id`. Like the offers that name them, retailers outlast a change of account. */
const CATALOG_USER_ID = 'catalog';

export class RetailerService {
  private readonly cache: CacheRepository;

  constructor(private readonly services: AccountServices) {
    this.cache = new CacheRepository(services.database, CATALOG_USER_ID);
  }

  async loadRetailers(): Promise<Retailer[]> {
    const response = await this.cache.readValue(
      CACHE_KEY,
      routeTable.offers.listRetailers.response,
    );
    return assignRetailerColors(response?.retailers ?? []);
  }

  /** Returns `knownRetailers` if they are current, and otherwise saves the server's. */
  async refreshRetailers(knownRetailers: Retailer[]): Promise<Retailer[]> {
    const response = await this.services.api.offers.listRetailers();
    const retailers = assignRetailerColors(response.retailers);
    if (JSON.stringify(retailers) === JSON.stringify(knownRetailers)) {
      return knownRetailers;
    }
    await this.cache.writeValue(CACHE_KEY, response);
    return retailers;
  }
}
