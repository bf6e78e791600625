import {
  assignRetailerColors,
  routeTable,
  type Retailer,
} from '@cartpenny/domain';
import type {AccountServices} from '../accountServices';

const CACHE_KEY = 'retailers';

export class RetailerService {
  constructor(private readonly services: AccountServices) {}

  async loadRetailers(): Promise<Retailer[]> {
    const response = await this.services.cache.readValue(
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
    await this.services.cache.writeValue(CACHE_KEY, response);
    return retailers;
  }
}
