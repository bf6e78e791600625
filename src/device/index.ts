import type {Clock} from '@cartpenny/domain';
import type {ComponentType} from 'react';
import type {
  CalendarService,
  ClipboardService,
  ContactService,
  LinkService,
  ShareService,
} from './actions';
import type {
  CodeScannerViewProps,
  ImageDecoder,
  ImagePicker,
  PhotoCameraViewProps,
} from './camera';
import type {DocumentPicker, IncomingDocumentService} from './documents';
import type {MapViewProps} from './map';
import type {LocalNotificationService, PushService} from './notifications';
import type {ScreenService} from './screen';
import type {FileStorage, KeyValueStorage, SqlDriver} from './storage';
import type {
  AppInfo,
  BackgroundFetchService,
  BrightnessService,
  HapticService,
  HttpTransport,
  LifecycleMonitor,
  LocaleProvider,
  LocationProvider,
  NetworkMonitor,
  PermissionService,
} from './system';

export type * from './actions';
export type * from './camera';
export type * from './documents';
export type * from './map';
export type * from './notifications';
export type * from './storage';
export type * from './system';

/** Everything that touches the device. The entry point passes one implementation to `<App>`. */
export interface DeviceServices {
  appInfo: AppInfo;
  clock: Clock;
  http: HttpTransport;
  network: NetworkMonitor;
  lifecycle: LifecycleMonitor;
  backgroundFetch: BackgroundFetchService;
  locale: LocaleProvider;
  brightness: BrightnessService;
  permissions: PermissionService;
  location: LocationProvider;
  haptics: HapticService;
  screen: ScreenService;

  sql: SqlDriver;
  keychain: KeyValueStorage;
  settingsStorage: KeyValueStorage;
  files: FileStorage;

  CodeScannerView: ComponentType<CodeScannerViewProps>;
  PhotoCameraView: ComponentType<PhotoCameraViewProps>;
  imagePicker: ImagePicker;
  imageDecoder: ImageDecoder;
  documentPicker: DocumentPicker;
  incomingDocuments: IncomingDocumentService;
  /** Null where the platform has no usable map view; the app then draws the map as SVG. */
  MapView: ComponentType<MapViewProps> | null;

  contacts: ContactService;
  calendar: CalendarService;
  clipboard: ClipboardService;
  share: ShareService;
  links: LinkService;
  notifications: LocalNotificationService;
  push: PushService;
}
