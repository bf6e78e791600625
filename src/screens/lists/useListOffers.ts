import {isOfferInRegion, type ListItem, type Offer} from '@cartpenny/domain';
import {sumBy} from 'es-toolkit/math/sumBy';
import {useMemo} from 'react';
import {
  isOfferInScope,
  useRetailerScope,
} from '../../components/retailers/useRetailers';
import {useAppStore} from '../../context/RuntimeContext';
import {useOfferMatcher} from '../../hooks/useOfferMatcher';

export interface OfferMatch {
  offer: Offer;
  /** The activation's amount if there is one, since it keeps the amount that was promised. */
  amountCents: number;
  isActivated: boolean;
  items: ListItem[];
}

export interface ListOffers {
  /** Each offer once, in the order of its first item. */
  matches: OfferMatch[];
  matchesByItemId: Map<string, OfferMatch[]>;
  totalCents: number;
}

/** Returns the offers that can still pay for `items` in the shopper's region. Checked items count, because they are in the cart. */
export function useListOffers(items: ListItem[]): ListOffers {
  const matcher = useOfferMatcher();
  const region = useAppStore('session', state => state.region);
  const offersById = useAppStore('offers', state => state.offersById);
  const activationsByOfferId = useAppStore(
    'offers',
    state => state.activationsByOfferId,
  );
  const scope = useRetailerScope();

  return useMemo(() => {
    const matchesByOfferId = new Map<string, OfferMatch>();
    const matchesByItemId = new Map<string, OfferMatch[]>();
    for (const item of items) {
      const itemMatches: OfferMatch[] = [];
      for (const offerId of matcher.findOfferIds(item.text, item.barcode)) {
        const offer = offersById[offerId];
        const activation = activationsByOfferId[offerId];
        if (
          offer &&
          isOfferInRegion(offer, region) &&
          (activation?.redeemedCount ?? 0) < offer.maxPerUser &&
          (activation || isOfferInScope(offer, scope))
        ) {
          const match = matchesByOfferId.get(offerId) ?? {
            offer,
            amountCents: (activation ?? offer).amountCents,
            isActivated: activation !== undefined,
            items: [],
          };
          match.items.push(item);
          matchesByOfferId.set(offerId, match);
          itemMatches.push(match);
        }
      }
      matchesByItemId.set(item.id, itemMatches);
    }
    const matches = [...matchesByOfferId.values()];
    return {
      matches,
      matchesByItemId,
      totalCents: sumBy(matches, match => match.amountCents),
    };
  }, [activationsByOfferId, items, matcher, offersById, region, scope]);
}
