import {
  addCalendarDays,
  createPhaseGetter,
  findActivationRefusal,
  formatCents,
  formatOfferPeriod,
  formatShortDate,
  getOfferEndDate,
  RECEIPT_WINDOW_DAYS,
  type CalendarDate,
  type Offer,
  type OfferPhase,
} from '@cartpenny/domain';
import {useAppStore, useDevice} from '../../context/RuntimeContext';
import {useToday} from '../../hooks/useToday';
import type {LocalActivation} from '../../services/offers/ActivationService';
import {describeErrorCode} from '../../utils/errorMessages';
import type {StatusAppearance} from '../tones';

interface OfferStatus {
  activation: LocalActivation | undefined;
  /** Null until the offer is activated. */
  activationAppearance: StatusAppearance | null;
  phase: OfferPhase;
  /** True if a receipt can still earn the offer. */
  isClaimable: boolean;
  /** Why the offer cannot be activated, or null. */
  refusalMessage: string | null;
  /** What an activation is still good for after its offer has ended, or null. */
  endMessage: string | null;
  amountText: string;
  periodText: string;
  /** `periodText`, after the quantity to buy if that is more than one. */
  conditionText: string;
}

function getActivationAppearance(
  offer: Offer,
  {isWaiting, redeemedCount}: LocalActivation,
  phase: OfferPhase,
): StatusAppearance {
  if (isWaiting) {
    return {title: 'Waiting', tone: 'neutral', icon: 'cloud-upload'};
  }
  if (redeemedCount >= offer.maxPerUser) {
    return {title: 'Redeemed', tone: 'neutral', icon: 'done-all'};
  }
  return phase === 'ended'
    ? {title: 'Ended', tone: 'neutral'}
    : {title: 'Activated', tone: 'success'};
}

/** Returns null once nothing is left of an ended offer. */
function describeRemainingUse(
  {cashBack}: Offer,
  endDate: CalendarDate,
  today: CalendarDate,
): string | null {
  if (!cashBack) {
    return endDate === today
      ? 'This coupon has ended. You can still use its code today.'
      : null;
  }
  const lastDay = endDate === today ? 'today' : formatShortDate(endDate);
  return today <= addCalendarDays(endDate, RECEIPT_WINDOW_DAYS)
    ? `This offer has ended. You can still claim purchases made through ${lastDay}, within ${RECEIPT_WINDOW_DAYS} days of buying.`
    : null;
}

export function useOfferStatus(offer: Offer): OfferStatus {
  const {clock, locale} = useDevice();
  const today = useToday();
  const region = useAppStore('session', state => state.region);
  const activation = useAppStore(
    'offers',
    state => state.activationsByOfferId[offer.id],
  );
  const now = clock.now();
  const timeZone = locale.getTimeZone();
  const phase = createPhaseGetter(now, timeZone)(offer, Boolean(activation));
  const refusal = findActivationRefusal(offer, region, now, timeZone);
  const isUnused =
    activation !== undefined && activation.redeemedCount < offer.maxPerUser;
  const endMessage =
    isUnused && refusal === 'offer_expired'
      ? describeRemainingUse(
          offer,
          getOfferEndDate(offer.endsAt, timeZone),
          today,
        )
      : null;
  const periodText = formatOfferPeriod(offer, phase, today, timeZone);
  return {
    activation,
    activationAppearance: activation
      ? getActivationAppearance(offer, activation, phase)
      : null,
    phase,
    isClaimable:
      offer.cashBack && isUnused && (phase !== 'ended' || endMessage !== null),
    refusalMessage: refusal && describeErrorCode(refusal),
    endMessage,
    amountText: `${formatCents(activation?.amountCents ?? offer.amountCents)} ${offer.cashBack ? 'back' : 'off'}`,
    periodText,
    conditionText:
      offer.minQuantity > 1
        ? `Buy ${offer.minQuantity} · ${periodText}`
        : periodText,
  };
}
