import dayjs from 'dayjs';
import {sortBy} from 'es-toolkit/array/sortBy';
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
  activatedAt: string;
  amountCents: number;
  endDate: CalendarDate;
  isRedeemable: boolean;
};

/** The result does not depend on the current time, so an offer is never scheduled a second time. */
function findReminderTimeMs({
  activatedAt,
  endsAt,
  endDate,
}: ExpiringOffer): number | undefined {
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
  const endDay = dayjs(firstOffer.endDate);
  const dayName =
    ['today', 'tomorrow'][endDay.diff(dayjs(timeMs).startOf('day'), 'day')] ??
    `on ${endDay.format('MMM D')}`;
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
 * Joins each offer to the first reminder of its week that follows its activation. Expired and used-up
 * offers take part, so that a reminder that has been shown does not move to a later day.
 */
function groupByReminderTime(
  offers: ExpiringOffer[],
): Map<number, ExpiringOffer[]> {
  const timedOffers = offers.flatMap(offer => {
    const timeMs = findReminderTimeMs(offer);
    return timeMs === undefined ? [] : {offer, timeMs};
  });
  const offersByTimeMs = new Map<number, ExpiringOffer[]>();
  for (const {offer, timeMs} of sortBy(timedOffers, ['timeMs'])) {
    const earliestTimeMs = Math.max(
      dayjs(timeMs).startOf('week').valueOf(),
      Date.parse(offer.activatedAt),
    );
    const groupTimeMs =
      [...offersByTimeMs.keys()].find(
        candidateMs => candidateMs > earliestTimeMs,
      ) ?? timeMs;
    offersByTimeMs.set(groupTimeMs, [
      ...(offersByTimeMs.get(groupTimeMs) ?? []),
      offer,
    ]);
  }
  return offersByTimeMs;
}

/**
 * Returns reminders, earliest first, for the unexpired offers that can still be redeemed: one a week
 * for offers activated together. Times are in the device's time zone, and the first can be in the past.
 */
export function planExpiryReminders(
  activations: RemindedActivation[],
  offersById: Record<string, RemindedOffer>,
  now: Date,
  timeZone: string,
): ExpiryReminder[] {
  const offers = activations.flatMap(
    ({offerId, activatedAt, amountCents, redeemedCount}) => {
      const offer = offersById[offerId];
      return offer
        ? {
            ...offer,
            activatedAt,
            amountCents,
            endDate: getOfferEndDate(offer.endsAt, timeZone),
            isRedeemable:
              redeemedCount < offer.maxPerUser && new Date(offer.endsAt) >= now,
          }
        : [];
    },
  );
  return [...groupByReminderTime(offers)]
    .flatMap(([timeMs, groupOffers]) => {
      const [firstOffer, ...otherOffers] = groupOffers.filter(
        ({isRedeemable}) => isRedeemable,
      );
      return firstOffer
        ? createReminder(timeMs, [firstOffer, ...otherOffers])
        : [];
    })
    .slice(0, MAX_REMINDER_COUNT);
}
