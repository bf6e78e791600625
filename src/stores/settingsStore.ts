import {regionSchema} from '@cartpenny/domain';
import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {KeyValueStorage} from '../device';

const SETTINGS_KEY = 'settings';

const settingsSchema = z.object({
  themeMode: z.enum(['system', 'light', 'dark']).catch('system'),
  areNotificationsEnabled: z.boolean().catch(true),
  areLinkWarningsEnabled: z.boolean().catch(true),
  /** The region that a guest chose; null follows the device locale. */
  guestRegion: regionSchema.nullable().catch(null),
  allergenIds: z.array(z.string()).catch([]),
  isListGroupedByAisle: z.boolean().catch(false),
});
export type Settings = z.infer<typeof settingsSchema>;

export interface SettingsState extends Settings {
  updateSettings(changes: Partial<Settings>): Promise<void>;
}
export type SettingsStore = StoreApi<SettingsState>;

/** Loads the preferences of this device, which belong to no account. */
export async function loadSettingsStore(
  storage: KeyValueStorage,
): Promise<SettingsStore> {
  const savedSettings = settingsSchema.parse(
    JSON.parse((await storage.getItem(SETTINGS_KEY)) ?? '{}'),
  );
  return createStore<SettingsState>((setState, getState) => ({
    ...savedSettings,
    async updateSettings(changes) {
      setState(changes);
      await storage.setItem(
        SETTINGS_KEY,
        JSON.stringify(settingsSchema.parse(getState())),
      );
    },
  }));
}
