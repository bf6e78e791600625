import {
  balanceSchema,
  payoutAccountSchema,
  reversalSchema,
  rewardEntrySchema,
  suspensionSchema,
} from '@cartpenny/domain';
import {z} from 'zod';
import type {AccountServices} from '../accountServices';

const CACHE_KEY = 'rewards';

const overviewSchema = z.object({
  balance: balanceSchema,
  entries: z.array(rewardEntrySchema),
  hasMoreEntries: z.boolean(),
  payoutAccount: payoutAccountSchema.nullable(),
  recentReversals: z.array(reversalSchema).default([]),
  suspension: suspensionSchema.optional(),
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
    const [{entries, recentReversals}, {account, suspension}] =
      await Promise.all([
        this.fetchEntries(entryCount + 1),
        api.payouts.getAccount(),
      ]);
    const overview = {
      balance: await api.rewards.getBalance(),
      entries: entries.slice(0, entryCount),
      hasMoreEntries: entries.length > entryCount,
      payoutAccount: account,
      recentReversals,
      suspension,
    };
    await cache.writeValue(CACHE_KEY, overview);
    return overview;
  }

  async fetchEntries(
    minEntryCount: number,
  ): Promise<Pick<RewardOverview, 'entries' | 'recentReversals'>> {
    const {api} = this.services;
    let page = await api.rewards.listEntries({query: {}});
    const {entries} = page;
    while (page.nextCursor && entries.length < minEntryCount) {
      page = await api.rewards.listEntries({query: {cursor: page.nextCursor}});
      entries.push(...page.entries);
    }
    return {entries, recentReversals: page.recentReversals};
  }
}
