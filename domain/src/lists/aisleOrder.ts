import {uniq} from 'es-toolkit/array/uniq';
import {AISLES, findAisle} from '../groceries';
import type {Aisle} from '../groceries/taxonomy/aisleList';
import {
  DEFAULT_AISLE_ORDER_KEY,
  type ListItem,
  type ListSettings,
} from './list';

export function getItemAisle({
  text,
  aisleId,
}: Pick<ListItem, 'text' | 'aisleId'>): Aisle {
  return AISLES.find(({id}) => id === aisleId) ?? findAisle(text);
}

/** Returns every aisle in the order that the list's members walk the store. */
export function listOrderedAisles(
  aisleOrders: ListSettings['aisleOrders'],
  retailerId: string | null,
): Aisle[] {
  const aisleIds =
    aisleOrders[retailerId ?? DEFAULT_AISLE_ORDER_KEY] ??
    aisleOrders[DEFAULT_AISLE_ORDER_KEY] ??
    [];
  return uniq([
    ...aisleIds.flatMap(aisleId => AISLES.filter(({id}) => id === aisleId)),
    ...AISLES,
  ]);
}
