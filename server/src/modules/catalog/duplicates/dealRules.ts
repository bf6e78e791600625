import {DAY_MS, type DealInput} from '@cartpenny/domain';
import {sql} from 'kysely';
import type {RecordId} from '../catalogRepository';
import {
  isMostlyOverlapping,
  MATCH_LEVELS,
  type DuplicateRules,
  type Interval,
} from './duplicateIndex';
import {compareTitles, createTitleKey} from './titleComparison';

export type StoredDeal = DealInput & RecordId;

function getInterval({weekStart, weekEnd}: DealInput): Interval {
  return [Date.parse(weekStart), Date.parse(weekEnd) + DAY_MS];
}

function formatUtcDate(timeMs: number): string {
  return new Date(timeMs).toISOString().slice(0, 10);
}

export const DEAL_RULES: DuplicateRules<DealInput, StoredDeal> = {
  getScope: deal => ({
    retailerIds: [deal.retailerId],
    interval: getInterval(deal),
  }),
  selectCandidates: (database, {retailerIds, interval: [minMs, maxMs]}) =>
    database
      .selectFrom('circularDeals')
      .selectAll()
      .where(sql<boolean>`retailer_id = any(${retailerIds})`)
      .where('weekEnd', '>=', formatUtcDate(minMs))
      .where('weekStart', '<=', formatUtcDate(maxMs - DAY_MS)),
  listIndexKeys: deal => [
    `${deal.retailerId} ${createTitleKey(deal)}`,
    `${deal.retailerId} ${deal.weekStart}`,
  ],
  compareRecords(deal, stored) {
    const relation = compareTitles(deal, stored);
    const isSamePrice = deal.priceText === stored.priceText;
    if (
      !relation ||
      (relation === 'extended' && !isSamePrice) ||
      !isMostlyOverlapping(getInterval(deal), getInterval(stored))
    ) {
      return MATCH_LEVELS.none;
    }
    if (relation === 'equal' && deal.weekStart === stored.weekStart) {
      return MATCH_LEVELS.exact;
    }
    // With another price, a later first day can be a weekend special.
    return relation === 'equal' &&
      deal.weekEnd === stored.weekEnd &&
      isSamePrice
      ? MATCH_LEVELS.clear
      : MATCH_LEVELS.likely;
  },
};
