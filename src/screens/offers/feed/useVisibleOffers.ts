import {
  createSteppedGetter,
  filterInSteps,
  filterOffers,
  getOfferEndDate,
  sortOffers,
  type Offer,
  type OfferFilter,
  type OfferSort,
  type Steps,
} from '@cartpenny/domain';
import {partition} from 'es-toolkit/array/partition';
import {useCallback, useMemo} from 'react';
import {
  isOfferInScope,
  useRetailerScope,
} from '../../../components/retailers/useRetailers';
import {useAppStore, useDevice} from '../../../context/RuntimeContext';
import {useOfferMatcher} from '../../../hooks/useOfferMatcher';
import {useSlicedResult} from '../../../hooks/useSlicedResult';
import {useToday} from '../../../hooks/useToday';

interface VisibleOffers {
  /** Undefined until the feed has been filtered once. */
  visibleOffers: Offer[] | undefined;
  /** True while `visibleOffers` is the result for earlier inputs. */
  isUpdating: boolean;
}

interface OfferSelection {
  offers: Offer[];
  isFeedEmpty: boolean;
  /** Identifies the inputs. */
  selector: unknown;
}

/** Sorts and filters the feed in slices after the render. */
export function useVisibleOffers(
  {query, category, retailerId, isActivatedOnly}: OfferFilter,
  sort: OfferSort,
): VisibleOffers {
  const offers = useAppStore('offers', state => state.offers);
  const activations = useAppStore(
    'offers',
    state => state.activationsByOfferId,
  );
  const matcher = useOfferMatcher();
  const retailers = useAppStore('offers', state => state.retailers);
  const offersById = useAppStore('offers', state => state.offersById);
  const today = useToday();
  const timeZone = useDevice().locale.getTimeZone();
  const scope = useRetailerScope();
  const sortFeed = useMemo(
    () =>
      createSteppedGetter(function* () {
        return yield* sortOffers(
          yield* filterInSteps(offers, offer => isOfferInScope(offer, scope)),
          sort,
        );
      }).prepare,
    [offers, scope, sort],
  );
  // An activated offer can be outside the feed: of another region, or ended, which puts it last.
  const sortActivatedOffers = useCallback(
    function* () {
      return partition(
        yield* sortOffers(
          Object.keys(activations).flatMap(id => offersById[id] ?? []),
          sort,
        ),
        ({endsAt}) => getOfferEndDate(endsAt, timeZone) >= today,
      ).flat();
    },
    [activations, offersById, sort, timeZone, today],
  );
  const sortSource = isActivatedOnly ? sortActivatedOffers : sortFeed;
  const isFeedEmpty = offers.length === 0;
  const selector = useCallback(
    function* selectOffers(): Steps<OfferSelection> {
      return {
        offers: yield* filterOffers(
          yield* sortSource(),
          {query, category, retailerId, isActivatedOnly},
          activations,
          retailers,
          matcher,
        ),
        isFeedEmpty,
        selector: selectOffers,
      };
    },
    [
      activations,
      category,
      isActivatedOnly,
      isFeedEmpty,
      matcher,
      query,
      retailerId,
      retailers,
      sortSource,
    ],
  );
  const selection = useSlicedResult(selector);
  const isUpdating = selection?.selector !== selector;
  return {
    visibleOffers:
      isUpdating && selection?.isFeedEmpty ? undefined : selection?.offers,
    isUpdating,
  };
}
