import {get, set} from 'idb-keyval';
import {createStore} from 'zustand/vanilla';
import {valueStore} from './browserStorage';

// Stored in IndexedDB because a data URL can exceed the localStorage quota.
const STORAGE_KEY = 'presentedImageUrl';

/** `url` is undefined until the stored value has loaded. */
export const presentedImageStore = createStore<{url?: string | null}>(
  () => ({}),
);

void get<string | null>(STORAGE_KEY, valueStore).then((storedUrl = null) =>
  presentedImageStore.setState(({url = storedUrl}) => ({url})),
);

export function presentImage(url: string | null): void {
  presentedImageStore.setState({url});
  void set(STORAGE_KEY, url, valueStore);
}
