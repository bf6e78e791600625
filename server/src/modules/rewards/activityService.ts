import {
  DAY_MS,
  getRewardState,
  REWARD_PAGE_SIZE,
  type Reversal,
  type RewardEntry,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import {listEntries, listRecentReversals} from '../ledger';
import {findPayouts} from '../payouts';

const RECENT_REVERSAL_PERIOD_MS = 7 * DAY_MS;

export async function listRewardEntries(
  {database, clock}: ServerContext,
  userId: string,
  cursor?: number,
): Promise<{
  entries: RewardEntry[];
  nextCursor: number | null;
  recentReversals: Reversal[];
}> {
  const rows = await listEntries(database, userId, cursor, REWARD_PAGE_SIZE);
  const payouts = await findPayouts(
    database,
    rows.flatMap(({payoutId}) => payoutId ?? []),
  );
  const now = clock.now();
  return {
    entries: rows.map(row => ({
      ...row,
      state: getRewardState(row, now),
      payout: payouts.find(({id}) => id === row.payoutId) ?? null,
    })),
    nextCursor: rows[REWARD_PAGE_SIZE - 1]?.sequenceNumber ?? null,
    recentReversals: await listRecentReversals(
      database,
      userId,
      new Date(now.getTime() - RECENT_REVERSAL_PERIOD_MS),
    ),
  };
}
