import {useEffect, useState} from 'react';
import {useAppStore} from '../../../context/RuntimeContext';
import type {ProductLookup} from '../../../stores/productStore';

interface ProductQuery {
  /** Undefined while loading. */
  lookup: ProductLookup | undefined;
  retryLookup(): void;
}

/** Looks a product up on mount and whenever the connection changes. */
export function useProductLookup(gtin: string): ProductQuery {
  const lookUpProduct = useAppStore('products', state => state.lookUpProduct);
  const latestLookup = useAppStore(
    'products',
    state => state.lookupsByGtin[gtin],
  );
  const isConnected = useAppStore('sync', state => state.isConnected);
  const [result, setResult] = useState<ProductLookup>();
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    setResult(undefined);
    void lookUpProduct(gtin).then(lookup => isCurrent && setResult(lookup));
    return () => {
      isCurrent = false;
    };
  }, [gtin, isConnected, lookUpProduct, retryCount]);

  return {
    // An earlier failure is hidden while its retry runs; an earlier product is not.
    lookup:
      latestLookup?.status === 'found'
        ? latestLookup
        : result && (latestLookup ?? result),
    retryLookup: () => setRetryCount(count => count + 1),
  };
}
