import type {Offer} from '@cartpenny/domain';
import {useAppStore, useDevice} from '../context/RuntimeContext';
import {useSignedInAction} from './useSignedInAction';

export type ActivateOffers = (offers: Offer[]) => Promise<void>;

/** Returns the stable callback behind every Activate button. Call it in the screen, not in a row. */
export function useOfferActivation(): ActivateOffers {
  const {haptics} = useDevice();
  const activateOffers = useAppStore('offers', state => state.activateOffers);
  return useSignedInAction('activate offers', async (offers: Offer[]) => {
    await activateOffers(offers);
    haptics.triggerFeedback('success');
  });
}
