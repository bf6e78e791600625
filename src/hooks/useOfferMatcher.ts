import type {OfferMatcher} from '@cartpenny/domain';
import {useAppStore} from '../context/RuntimeContext';
import {getOfferMatcher} from '../services/trip/matchers';

export function useOfferMatcher(): OfferMatcher {
  return useAppStore('offers', state => getOfferMatcher(state.offers));
}
