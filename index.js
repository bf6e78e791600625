// React Native's own URL class misparses hosts, which link checks depend on.
import 'react-native-url-polyfill/auto';
import {AppRegistry} from 'react-native';
import App from './App';
import {name as appName} from './app.json';
import {nativeServices} from './src/device/native';
import {registerBackgroundSync} from './src/stores/backgroundSync';

function Root() {
  return <App services={nativeServices} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerBackgroundSync(nativeServices);
