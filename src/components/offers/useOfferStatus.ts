import {
  findActivationRefusal,
  formatCents,
  formatExpiry,
  type Offer,
} from '@cartpenny/domain';
import {useAppStore, useDevice} from '../../context/RuntimeContext';
import type {LocalActivation} from '../../services/offers/ActivationService';
import {describeErrorCode} from '../../utils/errorMessages';
import type {StatusAppearance} from '../tones';

interface OfferStatus {
  activation: LocalActivation | undefined;
  /** Null until the offer is activated. */
  activationAppearance: StatusAppearance | null;
  /** Why the offer cannot be activated, or null. */
  refusalMessage: string | null;
  amountText: string;
  expiryText: string;
}

function getActivationAppearance(
  offer: Offer,
  {isWaiting, redeemedCount}: LocalActivation,
): StatusAppearance {
  if (isWaiting) {
    return {title: 'Waiting', tone: 'neutral', icon: 'cloud-upload'};
  }
  return redeemedCount >= offer.maxPerUser
    ? {title: 'Redeemed', tone: 'neutral', icon: 'done-all'}
    : {title: 'Activated', tone: 'success'};
}

export function useOfferStatus(offer: Offer): OfferStatus {
  const {clock, locale} = useDevice();
  const region = useAppStore('session', state => state.region);
  const activation = useAppStore(
    'offers',
    state => state.activationsByOfferId[offer.id],
  );
  const now = clock.now();
  const refusal = findActivationRefusal(offer, region, now);
  return {
    activation,
    activationAppearance: activation
      ? getActivationAppearance(offer, activation)
      : null,
    refusalMessage: refusal && describeErrorCode(refusal),
    amountText: `${formatCents(activation?.amountCents ?? offer.amountCents)} ${offer.cashBack ? 'back' : 'off'}`,
    expiryText: formatExpiry(offer.endsAt, now, locale.getTimeZone()),
  };
}
