import {
  balanceSchema,
  payoutAccountSchema,
  rewardEntrySchema,
  type RewardEntry,
} from '@cartpenny/domain';
import {z} from 'zod';
import type {AccountServices} from '../accountServices';

const CACHE_KEY = 'rewards';

const overviewSchema = z.object({
  balance: balanceSchema,
  entries: z.array(rewardEntrySchema),
  hasMoreEntries: z.boolean(),
  payoutAccount: payoutAccountSchema.nullable(),
});
export type RewardOverview = z.infer<typeof overviewSchema>;

export class RewardService {
  constructor(private readonly services: AccountServices) {}

  loadOverview(): Promise<RewardOverview | null> {
    return this.services.cache.readValue(CACHE_KEY, overviewSchema);
  }

  /** Downloads and saves the balance, the payout account and the latest `entryCount` entries. */
  async refreshOverview(entryCount: number): Promise<RewardOverview> {
    const {api, cache} = this.services;
    // The balance is read last, so that it includes the effect of every payout status in the entries.
    const [entries, {account}] = await Promise.all([
      this.fetchEntries(entryCount + 1),
      api.payouts.getAccount(),
    ]);
    const overview = {
      balance: await api.rewards.getBalance(),
      entries: entries.slice(0, entryCount),
      hasMoreEntries: entries.length > entryCount,
      payoutAccount: account,
    };
    await cache.writeValue(CACHE_KEY, overview);
    return overview;
  }

  private async fetchEntries(minEntryCount: number): Promise<RewardEntry[]> {
    const entries: RewardEntry[] = [];
    let cursor: number | undefined;
    do {
      const page = await this.services.api.rewards.listEntries({
        query: {cursor},
      });
      entries.push(...page.entries);
      cursor = page.nextCursor ?? undefined;
    } while (cursor && entries.length < minEntryCount);
    return entries;
  }
}
