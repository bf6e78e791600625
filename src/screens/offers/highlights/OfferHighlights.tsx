import {selectOfferHighlights} from '@cartpenny/domain';
import {useIsFocused} from '@react-navigation/native';
import {sortBy} from 'es-toolkit/array/sortBy';
import {memo, useCallback, useState, type ReactElement} from 'react';
import {
  isOfferInScope,
  useRetailerScope,
} from '../../../components/retailers/useRetailers';
import {useAppStore} from '../../../context/RuntimeContext';
import type {ActivateOffers} from '../../../hooks/useOfferActivation';
import {useOfferMatcher} from '../../../hooks/useOfferMatcher';
import {useSlicedResult} from '../../../hooks/useSlicedResult';
import {useToday} from '../../../hooks/useToday';
import HighlightSection from './HighlightSection';

function OfferHighlights({
  onActivate,
}: {
  onActivate: ActivateOffers;
}): ReactElement | undefined {
  const {offers, offersById, activationsByOfferId} = useAppStore(
    'offers',
    state => state,
  );
  const matcher = useOfferMatcher();
  const currentLists = useAppStore('lists', state => state.lists);
  const clearedItems = useAppStore('lists', state => state.clearedItems);
  const purchasedLines = useAppStore('receipts', state => state.purchasedLines);
  const scope = useRetailerScope();
  const today = useToday();
  const isFocused = useIsFocused();
  // The tab stays mounted, and checking an item elsewhere must not cost a pass over the feed.
  const [lists, setLists] = useState(currentLists);
  if (isFocused && lists !== currentLists) {
    setLists(currentLists);
  }

  const sections = useSlicedResult(
    useCallback(
      () =>
        selectOfferHighlights({
          matcher,
          offers,
          offersById,
          today,
          listedProducts: lists.flatMap(({items}) =>
            items.filter(item => !item.checked),
          ),
          purchasedProducts: sortBy(purchasedLines, [
            ({purchases}) => -purchases.length,
          ])
            .flatMap(({productName}) =>
              productName ? {text: productName} : [],
            )
            .concat(clearedItems),
          isEligible: offer =>
            isOfferInScope(offer, scope) &&
            (activationsByOfferId[offer.id]?.redeemedCount ?? 0) <
              offer.maxPerUser,
        }),
      [
        activationsByOfferId,
        clearedItems,
        lists,
        matcher,
        offers,
        offersById,
        purchasedLines,
        scope,
        today,
      ],
    ),
  );

  return (
    sections && (
      <>
        <HighlightSection
          title="On your list"
          highlights={sections.listed}
          onActivate={onActivate}
        />
        <HighlightSection
          title="You buy these"
          highlights={sections.purchased}
          onActivate={onActivate}
        />
        <HighlightSection
          title="Ending soon"
          highlights={sections.ending}
          onActivate={onActivate}
        />
      </>
    )
  );
}

export default memo(OfferHighlights);
