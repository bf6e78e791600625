import {useQuery} from '@tanstack/react-query';
import {useAppStore, useServices} from '../context/RuntimeContext';
import type {ProductLookup} from '../stores/productStore';

interface ProductQuery {
  /** Undefined while loading. */
  lookup: ProductLookup | undefined;
  retryLookup(): void;
}

/** Looks a product up on mount and whenever the connection changes. */
export function useProductLookup(gtin: string): ProductQuery {
  const {products} = useServices();
  const latestLookup = useAppStore(
    'products',
    state => state.lookupsByGtin[gtin],
  );
  const isConnected = useAppStore('sync', state => state.isConnected);
  const {data, isFetching, refetch} = useQuery({
    queryKey: ['product', gtin, isConnected],
    queryFn: () => products.lookUpProduct(gtin),
  });
  const lookup = latestLookup ?? data;
  return {
    // An earlier failure is hidden while its retry runs; an earlier product is not.
    lookup: isFetching && lookup?.status !== 'found' ? undefined : lookup,
    retryLookup: () => refetch(),
  };
}
