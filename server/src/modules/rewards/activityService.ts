import {
  getRewardState,
  REWARD_PAGE_SIZE,
  type RewardEntry,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import {listEntries} from '../ledger';
import {findPayouts} from '../payouts';

export async function listRewardEntries(
  {database, clock}: ServerContext,
  userId: string,
  cursor?: number,
): Promise<{entries: RewardEntry[]; nextCursor: number | null}> {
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
  };
}
