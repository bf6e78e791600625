import {
  findDueProducts,
  getCheckTime,
  getItemKey,
  listPurchaseHistories,
  type DueProduct,
  type ListItem,
  type ShoppingList,
} from '@cartpenny/domain';
import {useCallback, useMemo} from 'react';
import {describeAdditions} from '../../../components/lists/listTexts';
import {useUndoToast} from '../../../components/lists/useUndoToast';
import {useAccountScope, useAppStore} from '../../../context/RuntimeContext';
import {useAction} from '../../../hooks/useAction';
import {useSlicedResult} from '../../../hooks/useSlicedResult';
import {useToday} from '../../../hooks/useToday';
import {usePlannedItems} from './useListPlan';

export interface BuyAgain {
  products: DueProduct[];
  addProducts(products: DueProduct[]): void;
  dismissProduct(product: DueProduct): void;
}

/** Returns what is due and missing from `tripItems`. An event's list gets no suggestions. */
export function useBuyAgain(
  {id: listId, type}: ShoppingList,
  tripItems: ListItem[],
  earlierItems: ListItem[],
): BuyAgain {
  const {services, stores} = useAccountScope();
  const showUndoToast = useUndoToast();
  const today = useToday();
  const items = usePlannedItems(tripItems);
  const pastItems = usePlannedItems(earlierItems);
  const lines = useAppStore('receipts', state => state.purchasedLines);
  const clearedItems = useAppStore('lists', state => state.clearedItems);
  const dismissals = useAppStore(
    'preferences',
    state => state.dismissedProducts,
  );

  const histories = useSlicedResult(
    useCallback(() => {
      // Items that are checked and not yet cleared were bought too. Subscribing to the lists would start a run at each check.
      const checkedItems = stores.lists
        .getState()
        .lists.flatMap(list =>
          list.id === listId
            ? pastItems
            : list.items.filter(item => item.checked),
        )
        .map(item => ({
          text: item.text,
          quantity: item.quantity,
          checkedAt: getCheckTime(item),
        }));
      return listPurchaseHistories(
        lines,
        [...checkedItems, ...clearedItems],
        services.device.locale.getTimeZone(),
      );
    }, [clearedItems, lines, listId, pastItems, services, stores]),
  );
  const dueProducts = useSlicedResult(
    useCallback(
      () =>
        findDueProducts(
          histories ?? [],
          items.map(({text}) => text),
          today,
        ),
      [histories, items, today],
    ),
  );
  // An added or dismissed product leaves at once, before the next run ends.
  const products = useMemo(() => {
    if (type === 'event' || !dueProducts?.length) {
      return [];
    }
    const itemKeys = new Set(items.map(({text}) => getItemKey(text)));
    return dueProducts.filter(
      ({keys}) => !keys.some(key => dismissals.has(key) || itemKeys.has(key)),
    );
  }, [dismissals, dueProducts, items, type]);

  const addProducts = useAction(async (newProducts: DueProduct[]) => {
    const edit = await stores.lists.getState().addItems(
      listId,
      newProducts.map(({text, quantity}) => ({text, quantity})),
    );
    showUndoToast(describeAdditions(edit.additions), edit);
  });
  const dismissProduct = useAction(async ({text, keys}: DueProduct) => {
    const saveDismissal = (value: true | null): Promise<void> =>
      stores.preferences.getState().setPreferences(
        'dismissedProducts',
        keys.map(key => [key, value]),
      );
    await saveDismissal(true);
    showUndoToast(`${text} won't be suggested again`, {
      undo: () => saveDismissal(null),
    });
  });
  return {products, addProducts, dismissProduct};
}
