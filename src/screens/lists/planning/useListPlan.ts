import {
  planList,
  type ListItem,
  type ListPlan,
  type PlannedItem,
} from '@cartpenny/domain';
import {useCallback, useRef} from 'react';
import {useShallow} from 'zustand/react/shallow';
import {usePriceSources} from '../../../components/prices/usePriceSources';
import {
  useFavoriteRetailers,
  useRetailerSuggestions,
} from '../../../components/retailers/useRetailers';
import {useSlicedResult} from '../../../hooks/useSlicedResult';
import {useSyncTasks} from '../../../hooks/useSyncTasks';
import {PURCHASED_LINE_TASK_NAME} from '../../../services/receipts/taskNames';
import {useTripRetailer} from '../useRetailerFilter';

const TASK_NAMES = [PURCHASED_LINE_TASK_NAME];
const PLANNED_FIELDS: (keyof PlannedItem)[] = [
  'id',
  'text',
  'barcode',
  'quantity',
  'note',
  'retailerId',
  'priceCents',
];

/** Returns `items` in an array that keeps its identity, and its other values, until one of PLANNED_FIELDS changes. */
export function usePlannedItems(
  items: readonly ListItem[],
): readonly ListItem[] {
  const itemsRef = useRef(items);
  const isUnchanged =
    items.length === itemsRef.current.length &&
    itemsRef.current.every(
      (item, index) =>
        item === items[index] ||
        PLANNED_FIELDS.every(field => item[field] === items[index]![field]),
    );
  return isUnchanged ? itemsRef.current : (itemsRef.current = items);
}

/** Returns the shopper's stores, or else the suggested ones. The device holds their deals. */
export function useComparedRetailerIds(): string[] {
  const favorites = useFavoriteRetailers();
  const suggestions = useRetailerSuggestions();
  const keepIdentity = useShallow((ids: string[]) => ids);
  return keepIdentity(
    favorites.length > 0
      ? favorites.map(({id}) => id)
      : suggestions.map(({retailerId}) => retailerId),
  );
}

/** Prices a list after the render. Returns undefined until then. See `PlanRequest` for the parameters. */
export function useListPlan(
  listId: string,
  tripItems: readonly ListItem[],
  earlierItems: readonly ListItem[] = [],
): ListPlan | undefined {
  useSyncTasks(TASK_NAMES);
  const sources = usePriceSources();
  const items = usePlannedItems(tripItems);
  const pastItems = usePlannedItems(earlierItems);
  const retailerIds = useComparedRetailerIds();
  const tripRetailerId = useTripRetailer(listId)?.id ?? null;
  return useSlicedResult(
    useCallback(
      () => planList({items, pastItems, retailerIds, tripRetailerId}, sources),
      [sources, items, pastItems, retailerIds, tripRetailerId],
    ),
  );
}
