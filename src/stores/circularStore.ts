import {
  getCalendarDate,
  routeTable,
  suggestRetailers,
  type CalendarDate,
} from '@cartpenny/domain';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {shallow} from 'zustand/vanilla/shallow';
import {
  CircularService,
  createEmptyCircularFeed,
  type CircularFeed,
} from '../services/circulars/CircularService';
import {createRead} from '../services/sync/ReadBatcher';
import type {OfferStore} from './offerStore';
import type {OfferViewStore} from './offerViewStore';
import type {PreferenceStore} from './preferenceStore';
import type {ReceiptStore} from './receiptStore';
import type {StoreDependencies} from './storeDependencies';
import type {StoreLocatorStore} from './storeLocatorStore';
import type {TodayStore} from './todayStore';
import type {TripStore} from './tripStore';

export const CIRCULAR_TASK_NAME = 'circulars';

export type CircularStore = StoreApi<CircularFeed>;

/** The stores that tell which retailers the shopper uses. */
interface UsageStores {
  offers: OfferStore;
  offerView: OfferViewStore;
  preferences: PreferenceStore;
  receipts: ReceiptStore;
  storeLocator: StoreLocatorStore;
  trip: TripStore;
}

/** Returns the shopper's stores, or else the suggested ones, with their lists' stores and their recently opened circulars. */
function findUsedRetailerIds(stores: UsageStores, region: string): Set<string> {
  const {favoriteRetailers} = stores.preferences.getState();
  const retailers = stores.offers
    .getState()
    .retailers.filter(({regions}) => regions.includes(region));
  const suggestions = retailers.some(({id}) => favoriteRetailers.has(id))
    ? []
    : suggestRetailers({
        retailers,
        spendingMonths: stores.receipts.getState().spendingMonths ?? [],
        stores: stores.storeLocator.getState().search?.stores ?? [],
      });
  return new Set([
    ...favoriteRetailers.keys(),
    ...suggestions.map(({retailerId}) => retailerId),
    ...Object.values(stores.trip.getState().retailerIdsByListId),
    ...stores.offerView.getState().openedRetailerIds,
  ]);
}

export function createCircularStore(
  dependencies: StoreDependencies & UsageStores & {today: TodayStore},
): CircularStore {
  const {
    services,
    session,
    today,
    offers,
    offerView,
    preferences,
    receipts,
    storeLocator,
    trip,
  } = dependencies;
  const {device, sync} = services;
  const store = createStore(createEmptyCircularFeed);
  let usedRetailerIds = new Set<string>();
  let service = createService();

  function getLocalDate(): CalendarDate {
    return getCalendarDate(device.clock.now(), device.locale.getTimeZone());
  }

  function createService(): CircularService {
    const {region} = session.getState();
    const newService = new CircularService(services, region, getLocalDate(), {
      isUsed: retailerId => usedRetailerIds.has(retailerId),
      isInRegion: retailerId =>
        offers.getState().retailersById[retailerId]?.regions.includes(region) ??
        false,
    });
    newService.changes.subscribe(
      changes => newService === service && store.setState(changes),
    );
    return newService;
  }

  sync.registerTask({
    name: CIRCULAR_TASK_NAME,
    isPublic: true,
    isRegional: true,
    notificationKinds: [],
    // No first screen needs deals, so reading them is left to `run`, which does not delay the launch.
    async load() {
      service.close();
      service = createService();
      store.setState(createEmptyCircularFeed());
    },
    listReads: () => [
      createRead(routeTable.circulars.listSummaries, {
        ...service.getSummaryQuery(),
        date: getLocalDate(),
      }),
    ],
    async run() {
      usedRetailerIds = findUsedRetailerIds(
        dependencies,
        session.getState().region,
      );
      await service.setDate(getLocalDate());
      await service.syncCirculars();
    },
  });
  today.subscribe(({date}) => {
    void service.setDate(date);
    void sync.runTasks([CIRCULAR_TASK_NAME]);
  });
  for (const usageStore of [
    offers,
    offerView,
    preferences,
    receipts,
    storeLocator,
    trip,
  ]) {
    usageStore.subscribe(() => {
      const retailerIds = findUsedRetailerIds(
        dependencies,
        session.getState().region,
      );
      if (!shallow(retailerIds, usedRetailerIds)) {
        usedRetailerIds = retailerIds;
        void sync.runTask(CIRCULAR_TASK_NAME);
      }
    });
  }
  return store;
}
