import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {KeyValueStorage} from '../storage';
import {memoizeAsync} from './memoizeAsync';
import {settingsStorage} from './settingsStorage';

const INSTALL_MARKER_KEY = 'keychainInstallMarker';

// iOS keeps keychain items after an uninstall, which would sign a fresh install in.
const clearPreviousInstall = memoizeAsync(async () => {
  if ((await settingsStorage.getItem(INSTALL_MARKER_KEY)) === null) {
    for (const service of await getAllGenericPasswordServices()) {
      await resetGenericPassword({service});
    }
    await settingsStorage.setItem(INSTALL_MARKER_KEY, 'true');
  }
});

export const keychain: KeyValueStorage = {
  async getItem(key) {
    await clearPreviousInstall();
    const credentials = await getGenericPassword({service: key});
    return credentials ? credentials.password : null;
  },
  async setItem(key, value) {
    await clearPreviousInstall();
    const result = await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`Keychain write failed for key "${key}"`);
    }
  },
  async removeItem(key) {
    await resetGenericPassword({service: key});
  },
};
