import {
  formatCount,
  type ListSplit,
  type NetPurchase,
  type Offer,
  type RetailerComparison,
  type RetailerTotal,
} from '@cartpenny/domain';
import {StackActions, useNavigation} from '@react-navigation/native';
import {uniq} from 'es-toolkit/array/uniq';
import {useUndoToast} from '../../../components/lists/useUndoToast';
import {useDialogs} from '../../../context/DialogContext';
import {useAppStore} from '../../../context/RuntimeContext';
import {useExclusiveAction} from '../../../hooks/useAction';
import {useOfferActivation} from '../../../hooks/useOfferActivation';
import type {RetailerGetter} from './comparisonTexts';

export interface PlanActions {
  listInactiveOffers(purchases: NetPurchase[]): Offer[];
  /** Shops the whole comparison at one retailer. */
  chooseRetailer(total: RetailerTotal, comparison: RetailerComparison): void;
  applySplit(split: ListSplit): void;
}

/** Each action sets the list's store and its items' stores, activates the offers that the prices count on, and returns to the list. */
export function usePlanActions(
  listId: string,
  getRetailer: RetailerGetter,
): PlanActions {
  const navigation = useNavigation();
  const {showToast} = useDialogs();
  const showUndoToast = useUndoToast();
  const activateOffers = useOfferActivation();
  const isSignedIn = useAppStore(
    'session',
    state => state.status === 'signed_in',
  );
  const activationsByOfferId = useAppStore(
    'offers',
    state => state.activationsByOfferId,
  );
  const assignRetailers = useAppStore('lists', state => state.assignRetailers);
  const selectRetailer = useAppStore('trip', state => state.selectRetailer);

  const listInactiveOffers = (purchases: NetPurchase[]): Offer[] =>
    uniq(
      purchases.flatMap(({discounts}) => discounts.map(({offer}) => offer)),
    ).filter(({id}) => !activationsByOfferId[id]);

  const [applyPlan] = useExclusiveAction(
    async (
      retailerIds: string[],
      assignments: [itemId: string, retailerId: string][],
      purchases: NetPurchase[],
    ) => {
      const offers = listInactiveOffers(purchases);
      const edit = await assignRetailers(
        listId,
        Object.fromEntries(assignments),
      );
      await selectRetailer(listId, retailerIds[0]!);
      const message = [
        `Shopping at ${retailerIds.map(id => getRetailer(id).name).join(' and ')}`,
        ...(isSignedIn && offers.length > 0
          ? [`with ${formatCount(offers.length, 'offer')} activated`]
          : []),
      ].join(', ');
      if (assignments.length > 0) {
        showUndoToast(message, edit);
      } else {
        showToast(message);
      }
      if (offers.length > 0) {
        await activateOffers(offers);
      }
      // A guest's activation resumes on this screen, after Sign In.
      if (isSignedIn || offers.length === 0) {
        navigation.dispatch(StackActions.popTo('ListDetail', {listId}));
      }
    },
  );

  return {
    listInactiveOffers,
    chooseRetailer: ({retailerId, purchases}, {items}) =>
      applyPlan(
        [retailerId],
        items
          .filter(({item}) => (item.retailerId ?? retailerId) !== retailerId)
          .map(({item}) => [item.id, retailerId]),
        purchases,
      ),
    applySplit: ({purchases}) =>
      applyPlan(
        uniq(purchases.map(({quote}) => quote.retailerId)),
        purchases.map(({itemId, quote}) => [itemId, quote.retailerId]),
        purchases,
      ),
  };
}
