import {
  formatCount,
  formatShortDate,
  type CircularDeal,
} from '@cartpenny/domain';

/** Returns "24 deals · Jan 6 – Jan 12". `deals` must not be empty. */
export function describeCircular(deals: CircularDeal[]): string {
  const dates = [
    ...new Set(deals.flatMap(deal => [deal.weekStart, deal.weekEnd])),
  ].sort();
  return `${formatCount(deals.length, 'deal')} · ${formatShortDate(dates[0]!)} – ${formatShortDate(dates[dates.length - 1]!)}`;
}
