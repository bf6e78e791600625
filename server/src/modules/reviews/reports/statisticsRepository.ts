import {
  DAY_MS,
  type DecisionStatistics,
  type ReviewStatistics,
} from '@cartpenny/domain';
import {sql} from 'kysely';
import type {Database} from '../../../database/schema';
import {measureQueue} from '../leaseRepository';

interface StatisticsRow extends DecisionStatistics {
  isAutomatic: boolean;
  /** Null in the rows that sum all automatic or all manual decisions. */
  id: string | null;
  isSum: boolean;
  email: string | null;
  checkedSampleCount: number;
  wrongSampleCount: number;
}

const EMPTY_STATISTICS = {
  decisionCount: 0,
  approvedCount: 0,
  rejectedCount: 0,
  creditedCents: 0,
  medianDurationMs: null,
  p90DurationMs: null,
  checkedSampleCount: 0,
  wrongSampleCount: 0,
};

export async function calculateReviewStatistics(
  database: Database,
  dayCount: number,
  now: Date,
): Promise<ReviewStatistics> {
  const durationMs = sql`extract(epoch from decided_at - submitted_at) * 1000`;
  const {rows} = await sql<StatisticsRow>`
    select groups.*, email from (
      select is_automatic, reviewer_id as id, grouping(reviewer_id) = 1 as is_sum,
        count(*) as decision_count,
        count(*) filter (where status in ('approved', 'partially_approved')) as approved_count,
        count(*) filter (where status = 'rejected') as rejected_count,
        sum(credited_cents) as credited_cents,
        percentile_cont(0.5) within group (order by ${durationMs}) as median_duration_ms,
        percentile_cont(0.9) within group (order by ${durationMs}) as p90_duration_ms,
        count(*) filter (where sample_result <> 'unchecked') as checked_sample_count,
        count(*) filter (where sample_result = 'wrong') as wrong_sample_count
      from review_outcomes
      where decided_at > ${new Date(now.getTime() - dayCount * DAY_MS)}
      group by is_automatic, rollup (reviewer_id)
    ) as groups
    left join users using (id)
    order by decision_count desc, email`.execute(database);
  const sums = rows.filter(({isSum}) => isSum);
  const automatic = sums.find(row => row.isAutomatic) ?? EMPTY_STATISTICS;
  return {
    ...(await measureQueue(database, now)),
    automatic,
    manual: sums.find(row => !row.isAutomatic) ?? EMPTY_STATISTICS,
    checkedSampleCount: automatic.checkedSampleCount,
    wrongSampleCount: automatic.wrongSampleCount,
    reviewers: rows.flatMap(({id, ...row}) => (id ? {id, ...row} : [])),
  };
}
