import {notificationKindSchema, regionSchema} from '@cartpenny/domain';
import {union} from 'es-toolkit/array/union';
import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand/vanilla';
import type {KeyValueStorage} from '../device';

const SETTINGS_KEY = 'settings';

/** A setting belongs to the current user, and leaves with them, unless `personalSettingsSchema` omits it. */
const settingsSchema = z.object({
  themeMode: z.enum(['system', 'light', 'dark']).catch('system'),
  areNotificationsEnabled: z.boolean().catch(true),
  mutedNotificationKinds: z.array(notificationKindSchema).catch([]),
  areLinkWarningsEnabled: z.boolean().catch(true),
  /** The region that a guest chose; null follows the device locale. */
  guestRegion: regionSchema.nullable().catch(null),
  allergenIds: z.array(z.string()).catch([]),
  isListGroupedByAisle: z.boolean().catch(false),
  /** What the next launch opens. Null until a launch has set it. */
  startScreen: z
    .enum(['Welcome', 'Scan', 'Lists', 'Offers', 'Rewards', 'More'])
    .nullable()
    .catch(null),
  /** What the user has yet to acknowledge about the latest change of account. */
  accountNotice: z
    .enum(['revoked', 'deleted', 'guest_data'])
    .nullable()
    .catch(null),
});
export type Settings = z.infer<typeof settingsSchema>;

export const personalSettingsSchema = settingsSchema.omit({
  themeMode: true,
  guestRegion: true,
  startScreen: true,
  accountNotice: true,
});
type PersonalSettings = z.infer<typeof personalSettingsSchema>;

/** Returns a returning user's settings. An allergen chosen meanwhile stays, so that no alert ends unnoticed. */
export function mergePersonalSettings(
  savedSettings: PersonalSettings,
  {allergenIds}: PersonalSettings,
): PersonalSettings {
  return {
    ...savedSettings,
    allergenIds: union(savedSettings.allergenIds, allergenIds),
  };
}

export interface SettingsState extends Settings {
  updateSettings(changes: Partial<Settings>): Promise<void>;
  /** A failure to save is ignored, since it only changes where the next launch opens. */
  setStartScreen(startScreen: Settings['startScreen']): void;
}
export type SettingsStore = StoreApi<SettingsState>;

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
    setStartScreen(startScreen) {
      if (startScreen !== getState().startScreen) {
        getState()
          .updateSettings({startScreen})
          .catch(() => {});
      }
    },
  }));
}
