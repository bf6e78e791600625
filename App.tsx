import type {ReactElement} from 'react';
import {Text} from 'react-native';
import type {DeviceServices} from './src/device';

export default function App({
  services,
}: {
  services: DeviceServices;
}): ReactElement {
  return <Text>Cartpenny {services.appInfo.version}</Text>;
}
