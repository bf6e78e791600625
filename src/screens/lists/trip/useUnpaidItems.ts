import {
  isPaidItem,
  isTripItem,
  type PlannedItem,
  type ShoppingList,
} from '@cartpenny/domain';
import {useDevice} from '../../../context/RuntimeContext';
import {usePlannedItems} from '../planning/useListPlan';
import {useTripContext} from './useTripContext';

/** Returns the items that are still to buy or in the cart. Checking one does not change the array's identity. */
export function useUnpaidItems({
  id,
  items,
}: ShoppingList): readonly PlannedItem[] {
  const now = useDevice().clock.now();
  const context = useTripContext(id);
  return usePlannedItems(
    items.filter(item => isTripItem(item, now) && !isPaidItem(item, context)),
  );
}
