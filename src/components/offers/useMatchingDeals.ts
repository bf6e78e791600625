import type {CircularDeal} from '@cartpenny/domain';
import {useMemo} from 'react';
import {useAppStore} from '../../context/RuntimeContext';

interface MatchingDeal {
  deal: CircularDeal;
  /** The first of `itemTexts` that the deal satisfies. */
  itemText: string;
}

/** Returns this week's deals that satisfy a list item: each once, in item order, then by unit price. */
export function useMatchingDeals(itemTexts: string[]): MatchingDeal[] {
  const dealIndex = useAppStore('circulars', state => state.dealIndex);
  return useMemo(() => {
    const matchesByDealId = new Map<string, MatchingDeal>();
    for (const itemText of itemTexts) {
      for (const deal of dealIndex.matchDeals(itemText)) {
        if (!matchesByDealId.has(deal.id)) {
          matchesByDealId.set(deal.id, {deal, itemText});
        }
      }
    }
    return [...matchesByDealId.values()];
  }, [dealIndex, itemTexts]);
}
