import {SECOND_MS, type Payout} from '@cartpenny/domain';
import {useAppStore} from '../context/RuntimeContext';
import type {SyncControl} from '../hooks/useSyncTasks';
import {useRecordRefresh} from './useRecordRefresh';

const POLL_INTERVAL_MS = 2 * SECOND_MS;
const DELAYED_POLL_INTERVAL_MS = 15 * SECOND_MS;

/** Loads a payout, and polls it until it is settled. The copy in the cached ledger shows offline. */
export function usePayout(payoutId: string): {
  payout: Payout | undefined;
  sync: SyncControl;
} {
  const {overview, payoutsById, refreshPayout} = useAppStore(
    'rewards',
    state => state,
  );
  const copies = [
    payoutsById[payoutId],
    overview?.entries.find(entry => entry.payout?.id === payoutId)?.payout,
  ].flatMap(copy => copy ?? []);
  const payout = copies.find(({settledAt}) => settledAt) ?? copies[0];
  const sync = useRecordRefresh(
    ['payout', payoutId],
    () => refreshPayout(payoutId),
    payout?.status === 'requested' &&
      (payout.isDelayed ? DELAYED_POLL_INTERVAL_MS : POLL_INTERVAL_MS),
  );
  return {payout, sync};
}
