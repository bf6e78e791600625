import type {Offer} from '@cartpenny/domain';
import {lowerFirst} from 'es-toolkit/string/lowerFirst';
import {useEffect} from 'react';
import {useDialogs} from '../context/DialogContext';
import {useAppStore, useDevice} from '../context/RuntimeContext';
import type {RefusedActivation} from '../services/offers/ActivationService';
import {describeErrorCode} from '../utils/errorMessages';
import {useSignedInAction} from './useSignedInAction';

export type ActivateOffers = (offers: Offer[]) => Promise<void>;

export function describeRefusedActivation({
  description,
  errorCode,
}: RefusedActivation): string {
  return `Couldn't ${lowerFirst(description)}. ${describeErrorCode(errorCode ?? '')}`;
}

/** The server answers after the Activate button has, so its objections arrive as events. */
function useActivationToasts(): void {
  const {showToast} = useDialogs();
  const {refusals, termChanges} = useAppStore(
    'offers',
    state => state.activationEvents,
  );
  useEffect(
    () =>
      refusals.subscribe(refusal =>
        showToast(describeRefusedActivation(refusal)),
      ),
    [refusals, showToast],
  );
  useEffect(
    () =>
      termChanges.subscribe(({title}) =>
        showToast(`${title} was just updated. Check it before you buy.`),
      ),
    [showToast, termChanges],
  );
}

/** Returns the stable callback behind every Activate button. Call it in the screen, not in a row. */
export function useOfferActivation(): ActivateOffers {
  const {haptics} = useDevice();
  useActivationToasts();
  const activateOffers = useAppStore('offers', state => state.activateOffers);
  return useSignedInAction('activate offers', async (offers: Offer[]) => {
    await activateOffers(offers);
    haptics.triggerFeedback('success');
  });
}
