import {createStore, type StoreApi} from 'zustand/vanilla';
import type {OutboxCounts} from '../services/sync/OutboxRepository';
import type {TaskStatus} from '../services/sync/SyncScheduler';
import {waitForMacrotask} from '../utils/waitForMacrotask';
import type {StoreDependencies} from './storeDependencies';

const OUTBOX_TASK_NAME = 'outbox-counts';

export interface SyncState extends OutboxCounts {
  isConnected: boolean;
  isForeground: boolean;
  statusByTask: Record<string, TaskStatus>;
}
export type SyncStore = StoreApi<SyncState>;

/** Exposes the state of syncing, and syncs on reconnection and on return to the foreground. */
export function createSyncStore({
  services: {device, outbox, signal, sync},
}: StoreDependencies): SyncStore {
  const store = createStore<SyncState>(() => ({
    isConnected: true,
    isForeground: true,
    statusByTask: {},
    waitingCount: 0,
    refusedCount: 0,
  }));

  function updateCondition(
    key: 'isConnected' | 'isForeground',
    value: boolean,
  ): void {
    const isRestored = value && !store.getState()[key];
    store.setState({[key]: value});
    if (isRestored) {
      void sync.runAllTasks();
    }
  }
  signal.addEventListener(
    'abort',
    device.network.subscribe(value => updateCondition('isConnected', value)),
  );
  signal.addEventListener(
    'abort',
    device.lifecycle.subscribe(value => updateCondition('isForeground', value)),
  );

  sync.statusChanges.subscribe(({name, status}) =>
    store.setState(({statusByTask}) => ({
      statusByTask: {...statusByTask, [name]: status},
    })),
  );
  sync.registerTask({
    name: OUTBOX_TASK_NAME,
    isPublic: true,
    async run() {
      // A new entry's request leaves first.
      await waitForMacrotask();
      store.setState(await outbox.countEntries());
    },
    countUnsentChanges: async () => (await outbox.countEntries()).waitingCount,
  });
  outbox.changes.subscribe(() => sync.runTask(OUTBOX_TASK_NAME));
  return store;
}
