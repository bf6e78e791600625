import {selectAllergenIds} from '../allergens';
import {DEFAULT_AISLE_ORDER_KEY, type ShoppingList} from './list';
import type {ListEdit} from './operation';

/** Returns the edits that create a list with the name, settings and items of `list`. */
export function planListCreation(list: ShoppingList): ListEdit[] {
  return [
    {kind: 'createList', fields: list},
    ...selectAllergenIds(list.allergenIds).map((allergenId): ListEdit => ({
      kind: 'setAllergen',
      allergenId,
      isAvoided: true,
    })),
    ...Object.entries(list.aisleOrders).map(([key, aisleIds]): ListEdit => ({
      kind: 'orderAisles',
      retailerId: key === DEFAULT_AISLE_ORDER_KEY ? null : key,
      aisleIds,
    })),
    ...list.items.map((item): ListEdit => ({
      kind: 'addItem',
      itemId: item.id,
      fields: item,
    })),
  ];
}
