import {
  ApiError,
  coordinatesSchema,
  getPostalCodeRegion,
  NO_RESPONSE_STATUS,
  storeSearchResultSchema,
  type Coordinates,
} from '@cartpenny/domain';
import {z} from 'zod';
import type {AccountServices} from '../accountServices';

/** About 100 m. The server needs no finer position. */
const POSITION_DECIMAL_COUNT = 3;

const searchTargetSchema = z.discriminatedUnion('kind', [
  z.object({kind: z.literal('device')}),
  z.object({kind: z.literal('postalCode'), postalCode: z.string()}),
  z.object({kind: z.literal('area'), center: coordinatesSchema}),
]);
export type SearchTarget = z.infer<typeof searchTargetSchema>;

const storeSearchSchema = storeSearchResultSchema.extend({
  target: searchTargetSchema,
  /** Set if the result has only the stores that take this offer. */
  offerId: z.string().optional(),
});
export type StoreSearch = z.infer<typeof storeSearchSchema>;

export function isForeignPostalCode(
  target: SearchTarget,
  region: string,
): boolean {
  return (
    target.kind === 'postalCode' &&
    getPostalCodeRegion(target.postalCode) !== region
  );
}

function getCacheKey(region: string): string {
  return `store-search-${region}`;
}

/** Searches for stores, and keeps each region's latest result for offline use. */
export class StoreLocatorService {
  constructor(private readonly services: AccountServices) {}

  loadSearch(region: string): Promise<StoreSearch | null> {
    return this.services.cache.readValue(
      getCacheKey(region),
      storeSearchSchema,
    );
  }

  /** One offer's stores do not replace the saved result, which stands for all stores. */
  async saveSearch(region: string, search: StoreSearch): Promise<void> {
    if (!search.offerId) {
      await this.services.cache.writeValue(getCacheKey(region), search);
    }
  }

  async searchStores(
    region: string,
    target: SearchTarget,
    offerId?: string,
  ): Promise<StoreSearch> {
    const query = {region, offerId, ...(await this.resolveTarget(target))};
    return {
      ...(await this.services.api.storeLocator.listStores({query})),
      target,
      offerId,
    };
  }

  private async resolveTarget(
    target: SearchTarget,
  ): Promise<Coordinates | {zip: string}> {
    switch (target.kind) {
      case 'postalCode':
        return {zip: target.postalCode};
      case 'area':
        return target.center;
      case 'device':
        return this.locateDevice();
    }
  }

  private async locateDevice(): Promise<Coordinates> {
    const {location, permissions} = this.services.device;
    if ((await permissions.requestPermission('location')) !== 'granted') {
      throw new ApiError(
        NO_RESPONSE_STATUS,
        'location_denied',
        'the location permission is not granted',
      );
    }
    const {lat, lng} = await location
      .getCurrentPosition()
      .catch((error: unknown) => {
        throw new ApiError(
          NO_RESPONSE_STATUS,
          'location_unavailable',
          String(error),
        );
      });
    return {
      lat: Number(lat.toFixed(POSITION_DECIMAL_COUNT)),
      lng: Number(lng.toFixed(POSITION_DECIMAL_COUNT)),
    };
  }
}
