import {SECOND_MS} from '@cartpenny/domain';
import {getAdapter} from 'axios';
import {version} from '../../package.json';
import type {ClipboardService, DeviceServices} from '../../src/device';
import {createFeedPushService} from '../../src/device/feedPushService';
import {createFakeActionServices} from '../fakes/device/actions';
import {createFakeDocumentServices} from '../fakes/device/documents';
import {createFakeHttpTransport} from '../fakes/device/httpTransport';
import {setModalDetector} from '../fakes/device/modalRule';
import {createFakeNotificationService} from '../fakes/device/notifications';
import {createBlobFileStorage} from '../fakes/device/storage';
import {createFakeSystemServices} from '../fakes/device/system';
import {browserClock, syncClock} from './browserClock';
import {createBrowserNetworkMonitor} from './browserNetwork';
import {browserScreen} from './browserScreen';
import {clockStore, deviceStore, initialUrl} from './browserState';
import {
  clearStorage,
  createLocalKeyValueStorage,
  createPersistentSqlDriver,
  indexedDbBlobStore,
} from './browserStorage';
import {CodeScannerView, PhotoCameraView} from './cameraViews';
import {imageDecoder} from './codeDetection';
import type {DeviceControls} from './deviceControls';
import {convertFiles, documentPicker, imagePicker} from './pickers';
import {presentedImageStore, presentImage} from './presentedImage';

/** Uses the system clipboard where the browser allows it, and `fallback` elsewhere. */
function createClipboard(fallback: ClipboardService): ClipboardService {
  return {
    async copyText(text) {
      await fallback.copyText(text);
      await navigator.clipboard.writeText(text).catch(() => {});
    },
    readText: () => navigator.clipboard.readText().catch(fallback.readText),
  };
}

export function createBrowserDevice(): {
  services: DeviceServices;
  controls: DeviceControls;
} {
  // On iOS an AppDialog is not a Modal.
  setModalDetector(
    () =>
      document.querySelector(
        '[aria-modal="true"]:not([data-testid="app-dialog"])',
      ) !== null,
  );
  const system = createFakeSystemServices(deviceStore);
  const actions = createFakeActionServices(deviceStore, initialUrl);
  const {incomingDocuments} = createFakeDocumentServices();
  const network = createBrowserNetworkMonitor();
  const http = createFakeHttpTransport(
    `${location.origin}/api`,
    network,
    getAdapter('xhr'),
  );
  const notifications = createFakeNotificationService(
    deviceStore,
    browserClock,
  );
  setInterval(notifications.showDueNotifications, SECOND_MS);
  clockStore.subscribe(notifications.showDueNotifications);

  const services: DeviceServices = {
    ...system,
    ...actions,
    appInfo: {version, buildNumber: '1', systemDescription: 'Browser'},
    clock: browserClock,
    http,
    network,
    screen: browserScreen,
    sql: createPersistentSqlDriver(),
    keychain: createLocalKeyValueStorage('keychain'),
    settingsStorage: createLocalKeyValueStorage('settings'),
    files: createBlobFileStorage(indexedDbBlobStore, http.adapter),
    CodeScannerView,
    PhotoCameraView,
    imagePicker,
    imageDecoder,
    documentPicker,
    incomingDocuments,
    MapView: null,
    clipboard: createClipboard(actions.clipboard),
    notifications,
    push: createFeedPushService(network, system.lifecycle),
  };

  const controls: DeviceControls = {
    get events() {
      return deviceStore.getState().events;
    },
    getState: deviceStore.getState,
    getPresentedImageUrl: () => presentedImageStore.getState().url ?? null,
    subscribe(listener) {
      const subscriptions = [deviceStore, presentedImageStore].map(store =>
        store.subscribe(listener),
      );
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
    setConnected: system.network.setConnected,
    setForeground: system.lifecycle.setForeground,
    runBackgroundFetch: system.backgroundFetch.runFetch,
    setPermission: system.permissions.setStatus,
    setPromptResult: system.permissions.setPromptResult,
    setRegion: system.locale.setRegion,
    setLocation: system.location.setPosition,
    presentImage,
    openLink: actions.links.receiveUrl,
    shareFiles: files =>
      incomingDocuments.receiveDocuments(convertFiles(files)),
    pressNotification: notifications.pressNotification,
    setClockOffset: offsetMs => clockStore.setState({offsetMs}),
    syncClock,
    restartApp: () => location.reload(),
    async resetDevice() {
      await clearStorage();
      location.reload();
    },
  };

  return {services, controls};
}
