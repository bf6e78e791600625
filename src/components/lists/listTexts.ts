import {
  formatCount,
  type ItemAddition,
  type NewListItem,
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

/** Returns "milk ×2". */
export function formatItemTitle({text, quantity = 1}: NewListItem): string {
  return quantity > 1 ? `${text} ×${quantity}` : text;
}

/** Returns the unchecked items under the list's name and each store's, in a form that can be pasted into a list. */
export function formatListText(
  {name, items}: ShoppingList,
  findRetailerName: (retailerId: string) => string | undefined,
): string {
  const linesByHeading = new Map<string, string[]>([[name, []]]);
  for (const item of items.filter(({checked}) => !checked)) {
    const heading = findRetailerName(item.retailerId ?? '') ?? name;
    linesByHeading.set(heading, [
      ...(linesByHeading.get(heading) ?? []),
      `- ${formatItemTitle(item)}${item.note ? ` (${item.note})` : ''}`,
    ]);
  }
  return Array.from(linesByHeading, ([heading, lines]) =>
    [`${heading}:`, ...lines].join('\n'),
  ).join('\n\n');
}

function describeIncrease({item, previousItem}: ItemAddition): string {
  if (item.quantity !== previousItem?.quantity) {
    return `${item.text}. Quantity is now ${item.quantity}.`;
  }
  return item.note ? `${item.text} (${item.note})` : item.text;
}

/** Says what adding did, so that a merge with an existing item is never silent. */
export function describeAdditions(
  additions: ItemAddition[],
  listName?: string,
): string {
  const [addition] = additions;
  const destination = listName ?? 'the list';
  if (addition && additions.length === 1) {
    const {text} = addition.item;
    return {
      added: listName ? `Added ${text} to ${listName}` : `Added ${text}`,
      increased: `Already on ${destination}: ${describeIncrease(addition)}`,
      restored: `Put ${text} back on ${destination}`,
    }[addition.outcome];
  }
  const mergedCount = additions.filter(
    ({outcome}) => outcome === 'increased',
  ).length;
  const summary = `Added ${formatCount(additions.length, 'item')}`;
  return mergedCount > 0
    ? `${summary}. Combined ${mergedCount} with what was on ${destination}.`
    : summary;
}
