import {parseBarcode} from '@cartpenny/domain';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {
  ProductService,
  type ProductLookup,
} from '../services/products/ProductService';
import type {StoreDependencies} from './storeDependencies';

export type {ProductLookup};

export interface ProductState {
  /** The latest result for each GTIN-14 looked up since launch. */
  lookupsByGtin: Record<string, ProductLookup>;
  /** Takes any GTIN spelling and never rejects. A product seen before resolves from SQLite, without waiting for the network. */
  lookUpProduct(barcode: string): Promise<ProductLookup>;
}
export type ProductStore = StoreApi<ProductState>;

export function createProductStore({
  services,
}: StoreDependencies): ProductStore {
  const productService = new ProductService(services);
  const store = createStore<ProductState>(() => ({
    lookupsByGtin: {},
    async lookUpProduct(barcode) {
      const gtin = parseBarcode(barcode);
      return gtin ? productService.lookUpProduct(gtin) : {status: 'no_data'};
    },
  }));
  productService.lookups.subscribe(({gtin, lookup}) =>
    store.setState(({lookupsByGtin}) => ({
      lookupsByGtin: {...lookupsByGtin, [gtin]: lookup},
    })),
  );
  return store;
}
