import {MINUTE_MS, SECOND_MS} from '@cartpenny/domain';
import {difference} from 'es-toolkit/array/difference';
import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {GUEST_USER_ID} from '../services/accountServices';
import {CacheRepository} from '../services/CacheRepository';
import type {AisleScan} from '../services/trip/AisleScanService';
import {listTripGtins} from '../services/trip/listTripGtins';
import {indexOffersInBatches} from '../services/trip/matchers';
import type {ScanEdit, ScanTarget} from '../services/trip/scanEdits';
import type {ListStore} from './listStore';
import type {OfferStore} from './offerStore';
import type {ProductStore} from './productStore';
import type {StoreDependencies} from './storeDependencies';

export type {AisleScan, ScanEdit, ScanTarget};
export const TRIP_TASK_NAME = 'trip';

const CACHE_KEY = 'trip';
const MAX_CONFIRMATION_COUNT = 200;
const PREFETCH_DEBOUNCE_MS = SECOND_MS;
/** The server obtains only a few new products a minute. */
const PREFETCH_RETRY_MS = 1.5 * MINUTE_MS;

const choicesSchema = z.object({
  retailerIdsByListId: z.record(z.string(), z.string()),
  /** The lists that show only their retailer's items. */
  filteredListIds: z.array(z.string()).default([]),
  /** Values of `getConfirmationKey`, oldest first. */
  confirmationKeys: z.array(z.string()),
});
type TripChoices = z.infer<typeof choicesSchema>;

export interface TripState extends TripChoices {
  /** The open scanner's recent scans, newest first. */
  scans: AisleScan[];
  selectRetailer(listId: string, retailerId: string): Promise<void>;
  /** Also selects the retailer. Null shows every item. */
  filterByRetailer(listId: string, retailerId: string | null): Promise<void>;
  addConfirmations(keys: string[]): Promise<void>;
  removeConfirmations(keys: string[]): Promise<void>;
}
export type TripStore = StoreApi<TripState>;

export function createTripStore({
  services,
  lists,
  offers,
  products,
}: StoreDependencies & {
  lists: ListStore;
  offers: OfferStore;
  products: ProductStore;
}): TripStore {
  const {aisleScans, cache, database, productPrefetcher, signal, sync} =
    services;

  const store = createStore<TripState>((_setState, getState) => ({
    scans: [],
    retailerIdsByListId: {},
    filteredListIds: [],
    confirmationKeys: [],
    selectRetailer: (listId, retailerId) =>
      saveChoices({
        retailerIdsByListId: {
          ...getState().retailerIdsByListId,
          [listId]: retailerId,
        },
      }),
    async filterByRetailer(listId, retailerId) {
      const {filteredListIds, selectRetailer} = getState();
      const otherIds = difference(filteredListIds, [listId]);
      await Promise.all([
        retailerId && selectRetailer(listId, retailerId),
        saveChoices({
          filteredListIds: retailerId ? [...otherIds, listId] : otherIds,
        }),
      ]);
    },
    removeConfirmations: keys =>
      saveChoices({
        confirmationKeys: difference(getState().confirmationKeys, keys),
      }),
    addConfirmations: keys =>
      saveChoices({
        confirmationKeys: [...getState().confirmationKeys, ...keys].slice(
          -MAX_CONFIRMATION_COUNT,
        ),
      }),
  }));

  function saveChoices(changes: Partial<TripChoices>): Promise<void> {
    store.setState(changes);
    return cache.writeValue(CACHE_KEY, choicesSchema.parse(store.getState()));
  }

  /** A guest's lists keep their ids at sign-in, so they keep their retailers too. */
  async function loadChoices(): Promise<void> {
    const guestCache = new CacheRepository(database, GUEST_USER_ID);
    const guestChoices = await guestCache.readValue(CACHE_KEY, choicesSchema);
    const choices = await cache.readValue(CACHE_KEY, choicesSchema);
    store.setState({
      ...choices,
      retailerIdsByListId: {
        ...guestChoices?.retailerIdsByListId,
        ...choices?.retailerIdsByListId,
      },
    });
  }

  let isLaunchRun = true;
  sync.registerTask({
    name: TRIP_TASK_NAME,
    notificationKinds: [],
    isPublic: true,
    load: loadChoices,
    async run() {
      // Matching builds the taxonomy and the offer index, which must not delay the first screen.
      if (isLaunchRun) {
        isLaunchRun = false;
        schedulePrefetch();
        return;
      }
      await aisleScans.retryLookups();
      await indexOffersInBatches(offers.getState().offers, signal);
      const gtins = listTripGtins({
        getLists: lists.getState,
        getOffers: offers.getState,
      });
      if (
        (await productPrefetcher.prefetchProducts(gtins)) > 0 &&
        !prefetchTimer
      ) {
        schedulePrefetch(PREFETCH_RETRY_MS);
      }
    },
  });

  let prefetchTimer: ReturnType<typeof setTimeout> | undefined;
  function schedulePrefetch(delayMs: number = PREFETCH_DEBOUNCE_MS): void {
    clearTimeout(prefetchTimer);
    if (!signal.aborted) {
      prefetchTimer = setTimeout(() => {
        prefetchTimer = undefined;
        void sync.runTask(TRIP_TASK_NAME);
      }, delayMs);
    }
  }
  signal.addEventListener('abort', () => clearTimeout(prefetchTimer));
  lists.subscribe(
    (state, previousState) =>
      state.lists !== previousState.lists && schedulePrefetch(),
  );
  offers.subscribe(
    (state, previousState) =>
      state.offers !== previousState.offers && schedulePrefetch(),
  );
  products.subscribe(({lookupsByGtin}) =>
    aisleScans.replaceFailedLookups(lookupsByGtin),
  );
  aisleScans.changes.subscribe(scans => store.setState({scans}));
  return store;
}
