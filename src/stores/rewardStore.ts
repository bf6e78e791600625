import {
  REWARD_PAGE_SIZE,
  routeTable,
  type Payout,
  type PayoutAccount,
} from '@cartpenny/domain';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {
  CashOutService,
  type CashOutInput,
} from '../services/rewards/CashOutService';
import {
  RewardService,
  type RewardOverview,
} from '../services/rewards/RewardService';
import {createRead} from '../services/sync/ReadBatcher';
import {requestNotificationPermission} from './notifications';
import type {StoreDependencies} from './storeDependencies';

const REWARD_TASK_NAME = 'rewards';
export const REWARD_TASK_NAMES = [REWARD_TASK_NAME];
const INITIAL_ENTRY_COUNT = 5;
/** How far back the payout of an unanswered request is looked for. */
const SEARCHED_ENTRY_COUNT = 4 * REWARD_PAGE_SIZE;

interface RewardState {
  /** Null until it has been downloaded once. */
  overview: RewardOverview | null;
  /** The payouts that were requested or opened since launch. */
  payoutsById: Record<string, Payout>;
  /** The payout of a request that had no response, from when a refresh finds it until the user has seen it. */
  confirmedPayout: Payout | null;
  dismissConfirmedPayout(): void;
  loadMoreEntries(): Promise<void>;
  requestPayout(input: CashOutInput): Promise<Payout>;
  refreshPayout(payoutId: string): Promise<void>;
  cancelPayout(payoutId: string): Promise<void>;
  /** Null unlinks the account. */
  savePayoutAccount(account: PayoutAccount | null): Promise<void>;
}
export type RewardStore = StoreApi<RewardState>;

export function createRewardStore(
  dependencies: StoreDependencies,
): RewardStore {
  const {services} = dependencies;
  const {api, sync} = services;
  const rewardService = new RewardService(services);
  const cashOutService = new CashOutService(services);
  let entryCount = INITIAL_ENTRY_COUNT;

  function recordPayout(payout: Payout): void {
    store.setState(({payoutsById}) => ({
      payoutsById: {...payoutsById, [payout.id]: payout},
    }));
  }

  const store = createStore<RewardState>(setState => ({
    overview: null,
    payoutsById: {},
    confirmedPayout: null,

    dismissConfirmedPayout: () => setState({confirmedPayout: null}),

    loadMoreEntries() {
      entryCount += REWARD_PAGE_SIZE;
      return sync.runTask(REWARD_TASK_NAME);
    },

    async requestPayout(input) {
      try {
        const payout = await cashOutService.requestPayout(input);
        recordPayout(payout);
        void requestNotificationPermission(dependencies);
        return payout;
      } finally {
        // A request with no answer can still have been applied.
        void sync.runTask(REWARD_TASK_NAME);
      }
    },

    refreshPayout: payoutId =>
      api.payouts.getPayout({params: {payoutId}}).then(recordPayout),

    cancelPayout: payoutId =>
      api.payouts.cancelPayout({params: {payoutId}}).then(recordPayout),

    async savePayoutAccount(account) {
      await (account
        ? api.payouts.linkAccount({body: account})
        : api.payouts.unlinkAccount());
      await sync.runTask(REWARD_TASK_NAME);
    },
  }));

  sync.registerTask({
    name: REWARD_TASK_NAME,
    load: async () =>
      store.setState({overview: await rewardService.loadOverview()}),
    notificationKinds: ['money'],
    listReads: () => [
      createRead(routeTable.rewards.listEntries),
      createRead(routeTable.payouts.getAccount),
      createRead(routeTable.rewards.getBalance),
    ],
    async run() {
      const confirmedPayout = await cashOutService.resolvePendingRequest(
        async () =>
          (await rewardService.fetchEntries(SEARCHED_ENTRY_COUNT)).entries,
      );
      if (confirmedPayout) {
        recordPayout(confirmedPayout);
        store.setState({confirmedPayout});
      }
      store.setState({
        overview: await rewardService.refreshOverview(entryCount),
      });
    },
  });
  return store;
}
