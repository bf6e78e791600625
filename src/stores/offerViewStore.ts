import {
  OFFER_SORT_LABELS,
  offerCategorySchema,
  type OfferSort,
} from '@cartpenny/domain';
import {uniq} from 'es-toolkit/array/uniq';
import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {GUEST_USER_ID} from '../services/accountServices';
import {CacheRepository} from '../services/CacheRepository';
import type {StoreDependencies} from './storeDependencies';

const CACHE_KEY = 'offer-view';
const MAX_OPENED_RETAILER_COUNT = 8;

const offerViewSchema = z.object({
  category: offerCategorySchema.nullable().catch(null),
  retailerId: z.string().nullable().catch(null),
  isActivatedOnly: z.boolean().catch(false),
  sort: z.enum(Object.keys(OFFER_SORT_LABELS) as OfferSort[]).catch('newest'),
  /** Limits offers, circulars, the map and list coupons to the shopper's stores, if they have any. */
  isFavoritesOnly: z.boolean().catch(true),
  /** The retailers whose circulars were opened, latest first. */
  openedRetailerIds: z.array(z.string()).catch([]),
});
export type OfferView = z.infer<typeof offerViewSchema>;

/** How the shopper last browsed offers on this device. */
interface OfferViewState extends OfferView {
  updateView(changes: Partial<OfferView>): Promise<void>;
  recordOpenedCircular(retailerId: string): Promise<void>;
}
export type OfferViewStore = StoreApi<OfferViewState>;

export function createOfferViewStore({
  services: {cache, database, sync},
}: StoreDependencies): OfferViewStore {
  const store = createStore<OfferViewState>((setState, getState) => ({
    ...offerViewSchema.parse({}),
    updateView(changes) {
      setState(changes);
      return cache.writeValue(CACHE_KEY, offerViewSchema.parse(getState()));
    },
    recordOpenedCircular: retailerId =>
      getState().updateView({
        openedRetailerIds: uniq([
          retailerId,
          ...getState().openedRetailerIds,
        ]).slice(0, MAX_OPENED_RETAILER_COUNT),
      }),
  }));

  sync.registerTask({
    name: 'offer-view',
    // A guest who signs in to activate an offer keeps their filters.
    async load() {
      const guestCache = new CacheRepository(database, GUEST_USER_ID);
      const view =
        (await cache.readValue(CACHE_KEY, offerViewSchema)) ??
        (await guestCache.readValue(CACHE_KEY, offerViewSchema));
      store.setState(view ?? {});
    },
  });
  return store;
}
