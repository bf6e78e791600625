import {
  listCheckoutCoupons,
  type Offer,
  type Retailer,
} from '@cartpenny/domain';
import {sortBy} from 'es-toolkit/array/sortBy';
import {uniqBy} from 'es-toolkit/array/uniqBy';
import {useFavoriteRetailers} from '../../components/retailers/useRetailers';
import {useAppStore, useDevice} from '../../context/RuntimeContext';
import {useToday} from '../../hooks/useToday';
import type {Scan} from '../../stores/scanStore';

export type CheckoutPage =
  {id: string; card: Scan} | {id: string; offer: Offer; code: string};

/** What the shopper can show at one retailer's register. */
export interface CodeGroup {
  /** Null for the cards of no listed retailer. */
  retailer: Retailer | null;
  /** Cards, then coupons. */
  pages: CheckoutPage[];
  /** The coupons that were activated offline and have no code yet. */
  waitingCount: number;
}

function createCardPages(cards: Scan[]): CheckoutPage[] {
  return uniqBy(cards, ({format, rawValue}) => `${format} ${rawValue}`).map(
    card => ({id: card.id, card}),
  );
}

/** Returns the groups that have a code, and that of `selectedRetailerId`. The shopper's stores are first, then those with a card. */
export function useCodeGroups(
  cards: Scan[],
  selectedRetailerId?: string | null,
): CodeGroup[] {
  const {clock, locale} = useDevice();
  const region = useAppStore('session', state => state.region);
  const {retailers, retailersById, offersById, activationsByOfferId} =
    useAppStore('offers', state => state);
  const favorites = useFavoriteRetailers();
  // Coupons expire at midnight.
  useToday();
  const coupons = listCheckoutCoupons(
    Object.values(activationsByOfferId),
    offersById,
    clock.now(),
    locale.getTimeZone(),
  );

  function createGroup(retailer: Retailer): CodeGroup {
    const acceptedCoupons = coupons.filter(({offer}) =>
      offer.retailerIds.includes(retailer.id),
    );
    const couponPages = acceptedCoupons.flatMap(({offer, code}) =>
      code === null ? [] : {id: offer.id, offer, code},
    );
    return {
      retailer,
      pages: createCardPages(
        cards.filter(({retailerId}) => retailerId === retailer.id),
      ).concat(couponPages),
      waitingCount: acceptedCoupons.length - couponPages.length,
    };
  }

  const hasCard = ({id}: Retailer): boolean =>
    cards.some(({retailerId}) => retailerId === id);
  return sortBy(
    retailers.filter(
      retailer => retailer.regions.includes(region) || hasCard(retailer),
    ),
    [
      retailer => Number(!favorites.includes(retailer)),
      retailer => Number(!hasCard(retailer)),
    ],
  )
    .map(createGroup)
    .concat({
      retailer: null,
      pages: createCardPages(
        cards.filter(({retailerId}) => !retailersById[retailerId ?? '']),
      ),
      waitingCount: 0,
    })
    .filter(
      ({retailer, pages, waitingCount}) =>
        pages.length + waitingCount > 0 ||
        (retailer !== null && retailer.id === selectedRetailerId),
    );
}
