import type {CircularDeal, DealLookup} from '@cartpenny/domain';
import {useMemo} from 'react';
import {useAppStore} from '../../context/RuntimeContext';
import {useRetailerScope} from '../retailers/useRetailers';

interface MatchingDeal {
  deal: CircularDeal;
  /** The first of `itemTexts` that the deal satisfies. */
  itemText: string;
}

/** Returns a lookup among the saved deals of the retailers in scope. */
export function useDealLookup(): DealLookup {
  const dealIndex = useAppStore('circulars', state => state.dealIndex);
  const scope = useRetailerScope();
  return useMemo(
    () =>
      scope
        ? dealIndex.filterDeals(({retailerId}) => scope.has(retailerId))
        : dealIndex,
    [dealIndex, scope],
  );
}

/** Returns this week's deals that satisfy a list item: each once, in item order, then by unit price. */
export function useMatchingDeals(itemTexts: string[]): MatchingDeal[] {
  const dealLookup = useDealLookup();
  return useMemo(() => {
    const matchesByDealId = new Map<string, MatchingDeal>();
    for (const itemText of itemTexts) {
      for (const deal of dealLookup.matchDeals(itemText)) {
        if (!matchesByDealId.has(deal.id)) {
          matchesByDealId.set(deal.id, {deal, itemText});
        }
      }
    }
    return [...matchesByDealId.values()];
  }, [dealLookup, itemTexts]);
}
