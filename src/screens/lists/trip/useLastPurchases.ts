import {
  findLastPurchases,
  type PurchasedLine,
  type ShoppingList,
} from '@cartpenny/domain';
import {useMemo} from 'react';
import {useAppStore, useServices} from '../../../context/RuntimeContext';
import {useSyncTasks} from '../../../hooks/useSyncTasks';
import {PURCHASED_LINE_TASK_NAME} from '../../../services/receipts/taskNames';

const TASK_NAMES = [PURCHASED_LINE_TASK_NAME];

/** Returns the latest sure purchase of each item, by item id. Checking an item does not recompute it. */
export function useLastPurchases(
  list: ShoppingList,
): Map<string, PurchasedLine> {
  useSyncTasks(TASK_NAMES);
  const lines = useAppStore('receipts', state => state.purchasedLines);
  const {items, matcher} = useServices().aisleScans.getListIndex(list);
  return useMemo(
    () => findLastPurchases(lines, items, matcher),
    [items, lines, matcher],
  );
}
