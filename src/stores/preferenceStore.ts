import {
  isValidPreference,
  PREFERENCE_NAMES,
  routeTable,
  type PreferenceName,
  type PreferenceValue,
} from '@cartpenny/domain';
import {groupBy} from 'es-toolkit/array/groupBy';
import {createStore, type StoreApi} from 'zustand/vanilla';
import {PreferenceService} from '../services/preferences/PreferenceService';
import {createRead} from '../services/sync/ReadBatcher';
import type {StoreDependencies} from './storeDependencies';

export const PREFERENCE_TASK_NAME = 'preferences';

/** Each preference's values by key. A map keeps its identity until one of its entries changes. */
type PreferenceMaps = {
  [Name in PreferenceName]: ReadonlyMap<string, PreferenceValue<Name>>;
};

export interface PreferenceState extends PreferenceMaps {
  /** Resolves once the entries are saved on the device and in this state. A null value removes its key. */
  setPreferences<Name extends PreferenceName>(
    name: Name,
    entries: [key: string, value: PreferenceValue<Name> | null][],
  ): Promise<void>;
}
export type PreferenceStore = StoreApi<PreferenceState>;

export function hasPreferences(state: PreferenceState): boolean {
  return PREFERENCE_NAMES.some(name => state[name].size > 0);
}

export function createPreferenceStore({
  services,
}: StoreDependencies): PreferenceStore {
  const service = new PreferenceService(services);
  const emptyMaps = Object.fromEntries(
    PREFERENCE_NAMES.map(name => [name, new Map()]),
  );
  const store = createStore<PreferenceState>(() => ({
    ...(emptyMaps as Record<PreferenceName, Map<string, never>>),
    setPreferences: (name, entries) =>
      service.saveValues(name, new Map(entries)),
  }));

  service.changes.subscribe(edits => {
    const editsByName = groupBy(
      edits.filter(isValidPreference),
      ({name}) => name,
    );
    for (const name of PREFERENCE_NAMES.filter(
      candidate => candidate in editsByName,
    )) {
      const valuesByKey = new Map<string, unknown>(store.getState()[name]);
      for (const {key, value} of editsByName[name]) {
        if (value === null) {
          valuesByKey.delete(key);
        } else {
          valuesByKey.set(key, value);
        }
      }
      store.setState({[name as string]: valuesByKey});
    }
  });
  services.sync.registerTask({
    name: PREFERENCE_TASK_NAME,
    load: () => service.loadPreferences(),
    notificationKinds: [],
    listReads: async () => [
      createRead(routeTable.preferences.listChanges, {
        since: (await service.readSyncState()).revision,
      }),
    ],
    run: () => service.downloadChanges(),
  });
  return store;
}
