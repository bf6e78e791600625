import {selectOfferHighlights} from '@cartpenny/domain';
import {sortBy} from 'es-toolkit/array/sortBy';
import {memo, useMemo, type ReactElement} from 'react';
import {
  isOfferInScope,
  useRetailerScope,
} from '../../../components/retailers/useRetailers';
import {useAppStore} from '../../../context/RuntimeContext';
import type {ActivateOffers} from '../../../hooks/useOfferActivation';
import {useToday} from '../../../hooks/useToday';
import HighlightSection from './HighlightSection';
import {useProductOffers} from './useProductOffers';

function OfferHighlights({
  onActivate,
}: {
  onActivate: ActivateOffers;
}): ReactElement {
  const {offers, offersById, activationsByOfferId} = useAppStore(
    'offers',
    state => state,
  );
  const lists = useAppStore('lists', state => state.lists);
  const clearedItems = useAppStore('lists', state => state.clearedItems);
  const purchasedLines = useAppStore('receipts', state => state.purchasedLines);
  const scope = useRetailerScope();
  const today = useToday();

  const listedProducts = useProductOffers(
    useMemo(
      () => lists.flatMap(({items}) => items.filter(item => !item.checked)),
      [lists],
    ),
  );
  const purchasedProducts = useProductOffers(
    useMemo(
      () =>
        sortBy(purchasedLines, [({purchases}) => -purchases.length])
          .flatMap(({productName}) => (productName ? {text: productName} : []))
          .concat(clearedItems),
      [clearedItems, purchasedLines],
    ),
  );
  const {listed, purchased, ending} = useMemo(
    () =>
      selectOfferHighlights({
        offers,
        offersById,
        listedProducts,
        purchasedProducts,
        today,
        isEligible: offer =>
          isOfferInScope(offer, scope) &&
          (activationsByOfferId[offer.id]?.redeemedCount ?? 0) <
            offer.maxPerUser,
      }),
    [
      activationsByOfferId,
      listedProducts,
      offers,
      offersById,
      purchasedProducts,
      scope,
      today,
    ],
  );

  return (
    <>
      {Object.entries({
        'On your list': listed,
        'You buy these': purchased,
        'Ending soon': ending,
      }).map(
        ([title, highlights]) =>
          highlights.length > 0 && (
            <HighlightSection
              key={title}
              title={title}
              highlights={highlights}
              onActivate={onActivate}
            />
          ),
      )}
    </>
  );
}

export default memo(OfferHighlights);
