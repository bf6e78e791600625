import {calculateDistanceKm, type StoreInput} from '@cartpenny/domain';
import {sql} from 'kysely';
import {createStoreKey, hasOtherId, type StoredIdentity} from '../importKeys';
import {createNameKey, splitWords} from '../retailerIndex';
import {MATCH_LEVELS, type DuplicateRules} from './duplicateIndex';

export type StoredStore = StoreInput & StoredIdentity;

const SAME_POINT_KM = 0.02;
/** From one end of a store's parking lot to the other. */
const SAME_SITE_KM = 0.15;
/** How far two geocoders can put one address apart. */
const SAME_ADDRESS_KM = 2;
const SAME_CITY_KM = 100;
const SCOPE_DEGREES = 1;
/** Over twice `SAME_SITE_KM`, so that two such points share a band in one of two offset grids. */
const BAND_DEGREES = 0.003;

const ABBREVIATIONS = new Map(
  Object.entries({
    street: 'st',
    saint: 'st',
    avenue: 'ave',
    av: 'ave',
    boulevard: 'blvd',
    boul: 'blvd',
    road: 'rd',
    drive: 'dr',
    lane: 'ln',
    court: 'ct',
    place: 'pl',
    plaza: 'plz',
    square: 'sq',
    circle: 'cir',
    highway: 'hwy',
    parkway: 'pkwy',
    turnpike: 'tpke',
    route: 'rte',
    suite: 'ste',
    north: 'n',
    south: 's',
    east: 'e',
    west: 'w',
    northeast: 'ne',
    northwest: 'nw',
    southeast: 'se',
    southwest: 'sw',
  }),
);

function createAddressKey({address}: StoreInput): string {
  return splitWords(address)
    .map(word => ABBREVIATIONS.get(word) ?? word)
    .join('');
}

/** Returns the house number, or the whole address if it has none. */
function createBuildingKey(store: StoreInput): string {
  return /\d+/.exec(store.address)?.[0] ?? createAddressKey(store);
}

export const STORE_RULES: DuplicateRules<StoreInput, StoredStore> = {
  getScope: ({retailerId, lat}) => ({
    retailerIds: [retailerId],
    interval: [lat - SCOPE_DEGREES, lat + SCOPE_DEGREES],
  }),
  selectCandidates: (database, {retailerIds, interval: [minLat, maxLat]}) =>
    database
      .selectFrom('stores')
      .selectAll()
      .where(
        sql<boolean>`retailer_id = any(${retailerIds}) and lat between ${minLat} and ${maxLat}`,
      ),
  listIndexKeys: store =>
    [
      `floor ${Math.floor(store.lat / BAND_DEGREES)}`,
      `round ${Math.round(store.lat / BAND_DEGREES)}`,
      ...(store.address ? [createBuildingKey(store)] : []),
    ].map(key => `${store.retailerId} ${key}`),
  compareRecords(store, stored) {
    const distanceKm = calculateDistanceKm(store, stored);
    if (distanceKm > SAME_CITY_KM) {
      return MATCH_LEVELS.none;
    }
    const hasAddresses = store.address !== '' && stored.address !== '';
    const isSameAddress =
      hasAddresses &&
      createAddressKey(store) === createAddressKey(stored) &&
      (distanceKm <= SAME_ADDRESS_KM ||
        (store.city !== '' &&
          createNameKey(store.city) === createNameKey(stored.city)));
    if (hasOtherId(store, stored, createStoreKey)) {
      return isSameAddress ? MATCH_LEVELS.likely : MATCH_LEVELS.none;
    }
    if (isSameAddress) {
      return MATCH_LEVELS.exact;
    }
    if (!hasAddresses && distanceKm <= SAME_POINT_KM) {
      return MATCH_LEVELS.clear;
    }
    const isSameBuilding =
      hasAddresses && createBuildingKey(store) === createBuildingKey(stored);
    return distanceKm <= (isSameBuilding ? SAME_ADDRESS_KM : SAME_SITE_KM)
      ? MATCH_LEVELS.likely
      : MATCH_LEVELS.none;
  },
};
