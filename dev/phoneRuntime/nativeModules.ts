import initSqlJs from 'sql.js';
import type {Platform} from '../../scripts/phone/checkNativeProjects';
import type {SqlValue} from '../../src/device';
import {createSqlJsDriver} from '../fakes/device/sqlJsDriver';

const WINDOW = {x: 0, y: 0, width: 390, height: 844, scale: 3, fontScale: 1};
const INSETS = {top: 47, right: 0, bottom: 34, left: 0};

/** Modules whose replies the launch does not read. Add only a name that a library's native source registers. */
const NO_OP_MODULE_NAMES = {
  both: `Appearance BlobModule Clipboard DevMenu DevSettings ExceptionsManager FileReaderModule
    ImageLoader ImagePicker NativeBrightness NativeDOMCxx NativeIdleCallbacksCxx
    NativeReactNativeFeatureFlagsCxx Networking NotifeeApiModule RCTContacts ReactNativeKCKeepAwake
    RNCalendarEvents RNCClipboard RNDeviceInfo RNDocumentPicker RNFusedLocation RNGestureHandlerModule
    RNHapticFeedback RNMapsAirModule RNPermissions RNShare RNSModule RNSVGRenderableModule
    RNSVGSvgViewModule StatusBarManager Vibration WebSocketModule`,
  android:
    'DeviceEventManager IntentAndroid NativeAnimatedModule RNSVGSoundModule ToastAndroid',
  ios: 'KeyboardObserver LinkingManager NativeAnimatedTurboModule SettingsManager',
};

/** Returns an object on which every method but those of `members` returns undefined. */
export function createStub(members: object): object {
  return new Proxy(
    {getConstants: () => ({}), ...members},
    {get: (target, key) => Reflect.get(target, key) ?? (() => {})},
  );
}

/** Returns the native modules of an offline phone at the first launch, by name. */
export async function createNativeModules(
  platform: Platform,
): Promise<Record<string, object>> {
  const {Database} = await initSqlJs();
  const sqlDriver = createSqlJsDriver(async () => new Database());
  const membersByName: Record<string, object> = {
    AppState: {getConstants: () => ({initialAppState: 'active'})},
    DeviceInfo: {getConstants: () => ({Dimensions: {window: WINDOW}})},
    NativeBuildSettings: {getApiUrl: () => 'https://api.invalid'},
    NativeMicrotasksCxx: {queueMicrotask},
    NativePerformanceCxx: {
      now: () => 0,
      getSupportedPerformanceEntryTypes: () => [],
    },
    PlatformConstants: {
      getConstants: () => ({
        reactNativeVersion: {major: 0, minor: 86},
        osVersion: '18.0',
        Version: 35,
      }),
    },
    ReactNativeFs: {getConstants: () => ({DocumentDirectoryPath: '/data'})},
    RNAsyncStorage: {getValues: async () => []},
    RNBackgroundFetch: {configure: async () => {}},
    RNCNetInfo: {getCurrentState: async () => ({isConnected: false})},
    RNCSafeAreaContext: {
      getConstants: () => ({
        initialWindowMetrics: {frame: WINDOW, insets: INSETS},
      }),
    },
    RNKeychainManager: {getAllGenericPasswordServices: async () => []},
    RNLocalize: {getCountry: () => 'US', getTimeZone: () => 'UTC'},
    SourceCode: {getConstants: () => ({scriptURL: 'file:///main.jsbundle'})},
    SQLite: {
      open: (_options: object, onOpen: () => void) => queueMicrotask(onOpen),
      async backgroundExecuteSqlBatch(
        {executes}: {executes: {sql: string; params: SqlValue[]}[]},
        onSuccess: (results: object[]) => void,
      ) {
        const results: object[] = [];
        for (const {sql, params} of executes) {
          const rows = await sqlDriver.executeStatement(sql, params);
          results.push({type: 'success', result: {rows}});
        }
        onSuccess(results);
      },
    },
  };
  const noOpNames = `${NO_OP_MODULE_NAMES.both} ${NO_OP_MODULE_NAMES[platform]}`;
  return Object.fromEntries(
    [...noOpNames.split(/\s+/), ...Object.keys(membersByName)].map(name => [
      name,
      createStub(membersByName[name] ?? {}),
    ]),
  );
}
