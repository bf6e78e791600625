import {
  getBuildNumber,
  getSystemName,
  getSystemVersion,
  getVersion,
} from 'react-native-device-info';
import type {AppInfo} from '../system';

export const appInfo: AppInfo = {
  version: getVersion(),
  buildNumber: getBuildNumber(),
  systemDescription: `${getSystemName()} ${getSystemVersion()}`,
};
