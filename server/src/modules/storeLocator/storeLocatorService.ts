import {
  ApiError,
  createNotFoundError,
  isSupportedRegion,
  type Coordinates,
  type StoreSearchResult,
} from '@cartpenny/domain';
import type {Database} from '../../database/schema';
import {findShopperOffers} from '../offers';
import {findPostalArea} from './postalCodeTable';
import {listNearestStores} from './storeLocatorRepository';

interface StoreQuery extends Partial<Coordinates> {
  zip?: string;
  offerId?: string;
  userId?: string;
  region: string;
  limit: number;
}

async function resolveOrigin({
  lat,
  lng,
  zip,
}: StoreQuery): Promise<Omit<StoreSearchResult, 'stores'>> {
  if (zip === undefined && lat !== undefined && lng !== undefined) {
    return {origin: {lat, lng}, placeName: null};
  }
  if (zip === undefined || lat !== undefined || lng !== undefined) {
    throw new ApiError(
      400,
      'invalid_request',
      'query must have either zip, or both lat and lng',
    );
  }
  const area = await findPostalArea(zip);
  if (!area) {
    throw new ApiError(
      404,
      'unknown_postal_code',
      `zip ${zip} has no coordinates in the bundled tables`,
    );
  }
  return area;
}

/** Returns undefined if the query names no offer. */
async function listOfferRetailerIds(
  database: Database,
  {offerId, userId, region}: StoreQuery,
): Promise<string[] | undefined> {
  if (offerId === undefined) {
    return undefined;
  }
  const [offer] = await findShopperOffers(database, userId, [offerId]);
  if (!offer) {
    throw createNotFoundError('offer', offerId);
  }
  return offer.regions.includes(region) ? offer.retailerIds : [];
}

export async function searchStores(
  database: Database,
  query: StoreQuery,
): Promise<StoreSearchResult> {
  const {origin, placeName} = await resolveOrigin(query);
  const stores = isSupportedRegion(query.region)
    ? await listNearestStores(
        database,
        query.region,
        origin,
        query.limit,
        await listOfferRetailerIds(database, query),
      )
    : [];
  return {origin, placeName, stores};
}
