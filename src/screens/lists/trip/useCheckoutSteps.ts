import type {Checkout, ShoppingList, Steps} from '@cartpenny/domain';
import {useCallback} from 'react';
import {useAppStore, useServices} from '../../../context/RuntimeContext';
import {summarizeListCheckout, type OfferMatch} from '../listMatches';
import {useTripContext} from './useTripContext';

/** Returns a function that summarizes the cart at a retailer. Its identity changes with any of its inputs. */
export function useCheckoutSteps(
  {id: listId, items}: ShoppingList,
  matches: OfferMatch[] | undefined,
): (retailerId: string) => Steps<Checkout> {
  const context = useTripContext(listId);
  const confirmationKeys = useAppStore('trip', state => state.confirmationKeys);
  const {userId} = useServices();
  return useCallback(
    retailerId =>
      summarizeListCheckout(items, matches ?? [], confirmationKeys, {
        ...context,
        retailerId,
        userId,
      }),
    [confirmationKeys, context, items, matches, userId],
  );
}
