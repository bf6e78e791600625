import {createStore, type StoreApi} from 'zustand/vanilla';
import type {ProductLookup} from '../services/products/ProductService';
import type {StoreDependencies} from './storeDependencies';

export type {ProductLookup};

export interface ProductState {
  /** The latest result for each GTIN-14 looked up since launch. */
  lookupsByGtin: Record<string, ProductLookup>;
}
export type ProductStore = StoreApi<ProductState>;

export function createProductStore({
  services,
}: StoreDependencies): ProductStore {
  const store = createStore<ProductState>(() => ({lookupsByGtin: {}}));
  services.products.lookups.subscribe(({gtin, lookup}) =>
    store.setState(({lookupsByGtin}) => ({
      lookupsByGtin: {...lookupsByGtin, [gtin]: lookup},
    })),
  );
  return store;
}
