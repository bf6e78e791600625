import {systemClock} from '@cartpenny/domain';
import {getAdapter} from 'axios';
import type {DeviceServices} from '..';
import {createFeedPushService} from '../feedPushService';
import {appInfo} from './appInfo';
import {backgroundFetch} from './backgroundFetch';
import {brightness} from './brightness';
import {calendar} from './calendar';
import {clipboard} from './clipboard';
import {CodeScannerView, imageDecoder} from './codeScanner';
import {contacts} from './contacts';
import {documentPicker, incomingDocuments} from './documents';
import {files} from './files';
import {haptics} from './haptics';
import {imagePicker} from './imagePicker';
import {keychain} from './keychain';
import {lifecycle} from './lifecycle';
import {links} from './links';
import {locale} from './locale';
import {location} from './location';
import {network} from './network';
import {notifications} from './notifications';
import {permissions} from './permissions';
import {PhotoCameraView} from './PhotoCameraView';
import {screen} from './screen';
import {settingsStorage} from './settingsStorage';
import {share} from './share';
import NativeBuildSettings from './specs/NativeBuildSettings';
import {sql} from './sql';
import {TileMapView} from './TileMapView';

export const nativeServices: DeviceServices = {
  appInfo,
  clock: systemClock,
  http: {apiUrl: NativeBuildSettings.getApiUrl(), adapter: getAdapter('xhr')},
  network,
  lifecycle,
  backgroundFetch,
  locale,
  brightness,
  permissions,
  location,
  haptics,
  screen,
  sql,
  keychain,
  settingsStorage,
  files,
  CodeScannerView,
  PhotoCameraView,
  imagePicker,
  imageDecoder,
  documentPicker,
  incomingDocuments,
  MapView: NativeBuildSettings.isMapAvailable() ? TileMapView : null,
  contacts,
  calendar,
  clipboard,
  share,
  links,
  notifications,
  push: createFeedPushService(network, lifecycle),
};
