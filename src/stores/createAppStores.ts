import {createCircularStore, type CircularStore} from './circularStore';
import {startIndexing} from './indexing';
import {createListStore, type ListStore} from './listStore';
import {startNotifications} from './notifications';
import {
  createStoreLocatorStore,
  type StoreLocatorStore,
} from './storeLocatorStore';
import {createOfferStore, type OfferStore} from './offerStore';
import {createOfferViewStore, type OfferViewStore} from './offerViewStore';
import {createPreferenceStore, type PreferenceStore} from './preferenceStore';
import {createProductStore, type ProductStore} from './productStore';
import {createReceiptStore, type ReceiptStore} from './receiptStore';
import {createRewardStore, type RewardStore} from './rewardStore';
import {createScanStore, type ScanStore} from './scanStore';
import {createSyncStore, type SyncStore} from './syncStore';
import {createTicketStore, type TicketStore} from './ticketStore';
import {createTodayStore, type TodayStore} from './todayStore';
import {createTripStore, type TripStore} from './tripStore';
import type {SessionStore} from './sessionStore';
import type {SettingsStore} from './settingsStore';
import type {StoreDependencies} from './storeDependencies';

export interface AppStores {
  session: SessionStore;
  settings: SettingsStore;
  preferences: PreferenceStore;
  sync: SyncStore;
  today: TodayStore;
  offers: OfferStore;
  offerView: OfferViewStore;
  receipts: ReceiptStore;
  rewards: RewardStore;
  lists: ListStore;
  scans: ScanStore;
  products: ProductStore;
  circulars: CircularStore;
  storeLocator: StoreLocatorStore;
  tickets: TicketStore;
  trip: TripStore;
}

export function createAppStores(dependencies: StoreDependencies): AppStores {
  const today = createTodayStore(dependencies);
  const offers = createOfferStore({...dependencies, today});
  const lists = createListStore(dependencies);
  const products = createProductStore(dependencies);
  startNotifications({...dependencies, offers});
  startIndexing({...dependencies, offers});
  const stores = {
    session: dependencies.session,
    settings: dependencies.settings,
    preferences: createPreferenceStore(dependencies),
    sync: createSyncStore(dependencies),
    today,
    offers,
    offerView: createOfferViewStore(dependencies),
    receipts: createReceiptStore({...dependencies, offers}),
    rewards: createRewardStore(dependencies),
    lists,
    scans: createScanStore(dependencies),
    products,
    storeLocator: createStoreLocatorStore(dependencies),
    tickets: createTicketStore(dependencies),
    trip: createTripStore({...dependencies, lists, offers, products}),
  };
  return {
    ...stores,
    circulars: createCircularStore({...dependencies, ...stores}),
  };
}
