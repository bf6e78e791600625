import {parseBarcode} from '@cartpenny/domain';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {ProductPrefetcher} from '../services/products/ProductPrefetcher';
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
  /** Resolves with undefined if only the server can answer. */
  findLocalProduct(gtin: string): Promise<ProductLookup | undefined>;
  /** Stores products for offline use. Resolves with how many the server has yet to obtain. */
  prefetchProducts(gtins: string[]): Promise<number>;
}
export type ProductStore = StoreApi<ProductState>;

export function createProductStore({
  services,
}: StoreDependencies): ProductStore {
  const productService = new ProductService(services);
  const prefetcher = new ProductPrefetcher(services);
  const store = createStore<ProductState>(() => ({
    lookupsByGtin: {},
    findLocalProduct: gtin => productService.findLocalProduct(gtin),
    prefetchProducts: gtins => prefetcher.prefetchProducts(gtins),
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
