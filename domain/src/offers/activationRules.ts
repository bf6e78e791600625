import {HOUR_MS, isCashBackRegion} from '../common';
import type {Offer} from './offer';
import {createPhaseGetter, type OfferPeriod} from './offerPhase';

const MAX_ACTIVATION_DELAY_MS = 72 * HOUR_MS;

export type ActivationRefusal =
  'us_only' | 'offer_not_in_region' | 'offer_not_started' | 'offer_expired';

const REFUSAL_BY_PHASE = {
  scheduled: 'offer_not_started',
  live: null,
  ended: 'offer_expired',
} as const;

/** Returns why a user in `region` cannot activate `offer` at `activatedAt`, or null if they can. */
export function findActivationRefusal(
  offer: Pick<Offer, 'cashBack' | 'regions'> & OfferPeriod,
  region: string,
  activatedAt: Date,
  timeZone: string | undefined,
): ActivationRefusal | null {
  if (offer.cashBack && !isCashBackRegion(region)) {
    return 'us_only';
  }
  if (!offer.regions.includes(region)) {
    return 'offer_not_in_region';
  }
  return REFUSAL_BY_PHASE[createPhaseGetter(activatedAt, timeZone)(offer)];
}

/**
 * Limits the time that a device claims for a queued activation. It cannot
 * precede the offer's start, or the device's previous contact, when it would
 * already have been sent.
 */
export function clampActivationTime(
  claimedAt: Date,
  previousContactAt: Date,
  offerStartsAt: Date,
  now: Date,
): Date {
  const earliestMs = Math.max(
    previousContactAt.getTime(),
    offerStartsAt.getTime(),
    now.getTime() - MAX_ACTIVATION_DELAY_MS,
  );
  return new Date(
    Math.min(Math.max(claimedAt.getTime(), earliestMs), now.getTime()),
  );
}
