import {getErrorCode, type Offer} from '@cartpenny/domain';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {
  isForeignPostalCode,
  StoreLocatorService,
  type SearchTarget,
  type StoreSearch,
} from '../services/storeLocator/StoreLocatorService';
import type {StoreDependencies} from './storeDependencies';

export const NEARBY_TASK_NAME = 'nearby-stores';

interface StoreLocatorState {
  /** The latest successful search. A failed one leaves it in place. */
  search: StoreSearch | null;
  isSearching: boolean;
  /** Set if the latest search failed. */
  failure: {errorCode: string; target: SearchTarget} | null;
  /** While it is set, searches find only the stores that take this offer. */
  offer: Offer | null;
  selectOffer(offer: Offer | null): Promise<void>;
  /** Never rejects. A later call supersedes an earlier one. */
  searchStores(target: SearchTarget): Promise<void>;
  /** Searches for `preferredTarget`, the latest target or the device, unless that would show a permission prompt. */
  refreshSearch(preferredTarget?: SearchTarget): Promise<void>;
}
export type StoreLocatorStore = StoreApi<StoreLocatorState>;

export function createStoreLocatorStore({
  services,
  session,
}: StoreDependencies): StoreLocatorStore {
  const searchService = new StoreLocatorService(services);
  let latestSearchId = 0;
  let previousRegionTarget: SearchTarget | undefined;

  const store = createStore<StoreLocatorState>((setState, getState) => ({
    search: null,
    isSearching: false,
    failure: null,
    offer: null,

    async selectOffer(offer) {
      const searchId = ++latestSearchId;
      const {search, refreshSearch} = getState();
      setState({offer, isSearching: false, failure: null});
      // Without a connection, the saved result must show in place of the previous offer's stores.
      const unfilteredSearch = search?.offerId
        ? await searchService.loadSearch(session.getState().region)
        : search;
      if (searchId === latestSearchId) {
        setState({search: unfilteredSearch});
        await refreshSearch(search?.target);
      }
    },

    async searchStores(target) {
      const searchId = ++latestSearchId;
      const {region} = session.getState();
      setState({isSearching: true, failure: null});
      try {
        const search = await searchService.searchStores(
          region,
          target,
          getState().offer?.id,
        );
        if (searchId === latestSearchId) {
          // Saving comes first, so that a visible result survives a restart. It shows even if saving fails.
          await searchService.saveSearch(region, search).finally(() => {
            if (searchId === latestSearchId) {
              setState({search, isSearching: false});
            }
          });
        }
      } catch (error) {
        if (searchId === latestSearchId) {
          setState({
            isSearching: false,
            failure: {errorCode: getErrorCode(error), target},
          });
        }
      }
    },

    async refreshSearch(preferredTarget) {
      const permissionStatus =
        await services.device.permissions.checkPermission('location');
      const {search, isSearching, searchStores} = getState();
      const target = preferredTarget ?? search?.target ?? {kind: 'device'};
      if (
        !isSearching &&
        (target.kind !== 'device' || permissionStatus === 'granted')
      ) {
        await searchStores(target);
      }
    },
  }));

  services.sync.registerTask({
    name: NEARBY_TASK_NAME,
    isPublic: true,
    isRegional: true,
    async load() {
      const {region} = session.getState();
      const target = store.getState().search?.target;
      previousRegionTarget =
        target && isForeignPostalCode(target, region) ? undefined : target;
      const search = await searchService.loadSearch(region);
      latestSearchId++;
      store.setState({search, isSearching: false, failure: null, offer: null});
    },
    /** Repeats the search in a new region, or after it failed for lack of a connection. */
    async run() {
      const {failure, refreshSearch} = store.getState();
      const target =
        failure?.errorCode === 'network_error'
          ? failure.target
          : previousRegionTarget;
      previousRegionTarget = undefined;
      if (target) {
        await refreshSearch(target);
      }
    },
  });
  return store;
}
