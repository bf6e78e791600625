import type {OfferMatcher} from '@cartpenny/domain';
import {useAppStore} from '../context/RuntimeContext';
import {getOfferMatcher} from '../services/trip/matchers';

export function useOfferMatcher(): OfferMatcher {
  return getOfferMatcher(useAppStore('offers', state => state.offers));
}
