import {
  formatCount,
  type ItemAddition,
  type ShoppingList,
} from '@cartpenny/domain';

export function describeItemCounts({items}: ShoppingList): string {
  const uncheckedCount = items.filter(item => !item.checked).length;
  if (items.length === 0) {
    return 'No items yet';
  }
  if (uncheckedCount === 0) {
    return `All done · ${formatCount(items.length, 'item')}`;
  }
  return uncheckedCount === items.length
    ? formatCount(items.length, 'item')
    : `${uncheckedCount} of ${formatCount(items.length, 'item')} left`;
}

/** Says what adding did, so that a merge with an existing item is never silent. */
export function describeAdditions(
  additions: ItemAddition[],
  listName?: string,
): string {
  const [addition] = additions;
  const destination = listName ?? 'the list';
  if (addition && additions.length === 1) {
    const {text, quantity} = addition.item;
    return {
      added: listName ? `Added ${text} to ${listName}` : `Added ${text}`,
      increased: `Already on ${destination}: ${text}. Quantity is now ${quantity}.`,
      restored: `Put ${text} back on ${destination}`,
    }[addition.outcome];
  }
  const mergedCount = additions.filter(
    ({outcome}) => outcome === 'increased',
  ).length;
  const summary = `Added ${formatCount(additions.length, 'item')}`;
  return mergedCount > 0
    ? `${summary}. Raised the quantity of ${mergedCount} already on ${destination}.`
    : summary;
}
