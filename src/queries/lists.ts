import type {ListOperation, Product} from '@cartpenny/domain';
import {useQuery} from '@tanstack/react-query';
import {useAppStore, useServices} from '../context/RuntimeContext';
import {LIST_QUEUE_NAME} from '../stores/listStore';
import {TRIP_TASK_NAME} from '../stores/tripStore';

/** Counts the refused changes of one list, or of all lists. */
export function useRefusedChangeCount(listId?: string): number {
  const {outbox} = useServices();
  const refusedCount = useAppStore('sync', state => state.refusedCount);
  const {data: operations = []} = useQuery({
    queryKey: ['refused-list-operations', refusedCount],
    queryFn: () => outbox.listRefusedOperations<ListOperation>(LIST_QUEUE_NAME),
  });
  return operations.filter(operation => !listId || operation.listId === listId)
    .length;
}

/** Returns those of the products that the device has saved. They are read again after a lookup or a prefetch. */
export function useSavedProducts(gtins: string[]): Product[] | undefined {
  const {products} = useServices();
  const isPrefetching = useAppStore(
    'sync',
    state => state.statusByTask[TRIP_TASK_NAME]?.isRunning,
  );
  const foundCount = useAppStore(
    'products',
    state =>
      gtins.filter(gtin => state.lookupsByGtin[gtin]?.status === 'found')
        .length,
  );
  const gtinKey = gtins.join();
  return useQuery({
    queryKey: ['saved-products', gtinKey, foundCount, isPrefetching],
    async queryFn() {
      const lookups = await Promise.all(
        gtins.map(gtin => products.findLocalProduct(gtin)),
      );
      return lookups.flatMap(lookup =>
        lookup?.status === 'found' ? lookup.product : [],
      );
    },
    placeholderData: (data, query) =>
      query?.queryKey[1] === gtinKey ? data : undefined,
    enabled: gtins.length > 0,
  }).data;
}
