import dayjs from 'dayjs';
import {getOfferEndDate} from '../catalog/offerDates';
import {formatCents, formatCount, type CalendarDate} from '../common';
import type {Activation, Offer} from '../offers';

export const EXPIRY_REMINDER_ID_PREFIX = 'offer-reminder:';

const REMINDER_HOUR = 10;
/** iOS keeps 64 scheduled notifications and Android 50. */
const MAX_REMINDER_COUNT = 40;

export interface ExpiryReminder {
  id: string;
  title: string;
  body: string;
  url: string;
  showAt: Date;
}

type RemindedOffer = Pick<Offer, 'id' | 'title' | 'endsAt' | 'maxPerUser'>;
type RemindedActivation = Omit<Activation, 'couponCode'>;
type ExpiringOffer = RemindedOffer & {
  amountCents: number;
  endDate: CalendarDate;
};

/** The result does not depend on the current time, so an offer is never scheduled a second time. */
function findReminderTimeMs(
  activatedAt: string,
  {endsAt, endDate}: ExpiringOffer,
): number | undefined {
  const lastMorning = dayjs(endDate).hour(REMINDER_HOUR);
  return [lastMorning.subtract(1, 'day'), lastMorning]
    .find(time => time.isAfter(activatedAt) && time.isBefore(endsAt))
    ?.valueOf();
}

function createReminder(
  timeMs: number,
  offers: [ExpiringOffer, ...ExpiringOffer[]],
): ExpiryReminder {
  const [firstOffer] = offers;
  const amount = formatCents(
    offers.reduce((sumCents, {amountCents}) => sumCents + amountCents, 0),
  );
  const dayName = dayjs(timeMs).isSame(firstOffer.endDate, 'day')
    ? 'today'
    : 'tomorrow';
  return {
    id: EXPIRY_REMINDER_ID_PREFIX + timeMs,
    showAt: new Date(timeMs),
    ...(offers.length === 1
      ? {
          title: `Your ${amount} offer expires ${dayName}`,
          body: firstOffer.title,
          url: `cartpenny://offers/${firstOffer.id}`,
        }
      : {
          title: `${offers.length} offers worth ${amount} expire soon`,
          body: `${firstOffer.title} and ${formatCount(offers.length - 1, 'other')}`,
          url: 'cartpenny://offers',
        }),
  };
}

/**
 * Returns at most one reminder a day, earliest first, for the unexpired offers that can still be redeemed.
 * Times are in the device's time zone, and the first can be in the past.
 */
export function planExpiryReminders(
  activations: RemindedActivation[],
  offersById: Record<string, RemindedOffer>,
  now: Date,
  timeZone: string,
): ExpiryReminder[] {
  const offersByTimeMs = new Map<number, [ExpiringOffer, ...ExpiringOffer[]]>();
  for (const {
    offerId,
    activatedAt,
    amountCents,
    redeemedCount,
  } of activations) {
    const offer = offersById[offerId];
    if (
      !offer ||
      redeemedCount >= offer.maxPerUser ||
      new Date(offer.endsAt) < now
    ) {
      continue;
    }
    const expiringOffer = {
      ...offer,
      amountCents,
      endDate: getOfferEndDate(offer.endsAt, timeZone),
    };
    const timeMs = findReminderTimeMs(activatedAt, expiringOffer);
    if (timeMs !== undefined) {
      offersByTimeMs.set(timeMs, [
        expiringOffer,
        ...(offersByTimeMs.get(timeMs) ?? []),
      ]);
    }
  }
  return [...offersByTimeMs]
    .sort(([leftTimeMs], [rightTimeMs]) => leftTimeMs - rightTimeMs)
    .slice(0, MAX_REMINDER_COUNT)
    .map(([timeMs, offers]) => createReminder(timeMs, offers));
}
