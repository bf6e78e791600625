import {
  formatCount,
  formatShortDate,
  type CircularSummary,
} from '@cartpenny/domain';

/** Returns "24 deals · Jan 6 – Jan 12". */
export function describeCircular({
  dealCount,
  weekStart,
  weekEnd,
}: CircularSummary): string {
  return `${formatCount(dealCount, 'deal')} · ${formatShortDate(weekStart)} – ${formatShortDate(weekEnd)}`;
}
