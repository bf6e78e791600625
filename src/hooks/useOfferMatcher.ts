import {createOfferMatcher, type Offer} from '@cartpenny/domain';
import {useAppStore} from '../context/RuntimeContext';

type OfferMatcher = ReturnType<typeof createOfferMatcher>;

const matchersByFeed = new WeakMap<Offer[], OfferMatcher>();

/** Returns the matcher of the current feed. All screens share one index. */
export function useOfferMatcher(): OfferMatcher {
  const offers = useAppStore('offers', state => state.offers);
  const matcher = matchersByFeed.get(offers) ?? createOfferMatcher(offers);
  matchersByFeed.set(offers, matcher);
  return matcher;
}
