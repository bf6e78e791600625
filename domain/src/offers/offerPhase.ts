import {
  getDayEndInstant,
  getDayStartInstant,
  getOfferEndDate,
  getOfferStartDate,
} from '../catalog/offerDates';
import {
  countDaysBetween,
  formatShortDate,
  getCalendarDate,
  type CalendarDate,
} from '../common';
import type {Offer} from './offer';

export const OFFER_PHASES = ['live', 'scheduled', 'ended'] as const;
export type OfferPhase = (typeof OFFER_PHASES)[number];

export type OfferPeriod = Pick<Offer, 'startsAt' | 'endsAt' | 'periods'>;

type PhaseGetter = (offer: OfferPeriod, isActivated?: boolean) => OfferPhase;

const DATE_LENGTH = 'YYYY-MM-DD'.length;

function choosePhase(isScheduled: boolean, isEnded: boolean): OfferPhase {
  if (isEnded) {
    return 'ended';
  }
  return isScheduled ? 'scheduled' : 'live';
}

function createPeriodPhaseGetter(now: Date, timeZone?: string): PhaseGetter {
  const instant = now.toISOString();
  if (timeZone === undefined) {
    return ({startsAt, endsAt}) =>
      choosePhase(startsAt > instant, endsAt < instant);
  }
  const today = getCalendarDate(now, timeZone);
  const dayStart = getDayStartInstant(today);
  const dayEnd = getDayEndInstant(today);
  // Comparing strings avoids Intl, which is too slow on Hermes to call for each offer of a feed.
  const getReference = (boundary: string, dayBoundary: string): string =>
    boundary.endsWith(dayBoundary.slice(DATE_LENGTH)) ? dayBoundary : instant;
  return ({startsAt, endsAt}, isActivated = false) =>
    choosePhase(
      startsAt > getReference(startsAt, dayStart) &&
        !(isActivated && getOfferStartDate(startsAt, timeZone) === today),
      endsAt < getReference(endsAt, dayEnd) &&
        !(isActivated && getOfferEndDate(endsAt, timeZone) === today),
    );
}

/**
 * Returns a function that gives an offer's phase at `now` for a shopper in `timeZone`. A boundary that
 * was entered as a date is local midnight. An activated offer runs for whole days, as purchases are judged.
 * Without `timeZone`, an offer is live while it is so anywhere. Between two `periods` it is scheduled.
 */
export function createPhaseGetter(now: Date, timeZone?: string): PhaseGetter {
  const getPhase = createPeriodPhaseGetter(now, timeZone);
  return (offer, isActivated) =>
    getPhase(
      offer.periods?.find(
        period => getPhase(period, isActivated) !== 'ended',
      ) ?? offer,
      isActivated,
    );
}

/** Returns the day on which a scheduled offer starts or resumes. */
export function getNextStartDate(
  offer: OfferPeriod,
  today: CalendarDate,
  timeZone: string,
): CalendarDate {
  const nextPeriod = offer.periods?.find(
    ({startsAt}) => getOfferStartDate(startsAt, timeZone) >= today,
  );
  return getOfferStartDate((nextPeriod ?? offer).startsAt, timeZone);
}

/** Returns "Starts tomorrow", "Expires today", "Expires Jan 12" or "Expired Jan 6". */
export function formatOfferPeriod(
  offer: OfferPeriod,
  phase: OfferPhase,
  today: CalendarDate,
  timeZone: string,
): string {
  const formatDay = (date: CalendarDate): string =>
    ['today', 'tomorrow'][countDaysBetween(today, date)] ??
    formatShortDate(date);
  if (phase === 'scheduled') {
    return `Starts ${formatDay(getNextStartDate(offer, today, timeZone))}`;
  }
  const endDate = getOfferEndDate(offer.endsAt, timeZone);
  return phase === 'ended'
    ? `Expired ${formatShortDate(endDate)}`
    : `Expires ${formatDay(endDate)}`;
}
