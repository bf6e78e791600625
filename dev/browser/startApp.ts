import iconFontUrl from '@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf?url';
import {AppRegistry} from 'react-native';
import App from '../../App';
import {name as appName} from '../../app.json';
import {registerBackgroundSync} from '../../src/stores/backgroundSync';
import {createBrowserDevice} from './browserDevice';

export async function startApp(rootTag: HTMLElement): Promise<void> {
  const {services, controls} = createBrowserDevice();
  window.cartpennyDevice = controls;
  window.frameElement?.dispatchEvent(new Event('deviceready'));

  const iconFont = new FontFace('MaterialIcons-Regular', `url(${iconFontUrl})`);
  document.fonts.add(iconFont);
  await Promise.all([iconFont.load(), controls.syncClock()]);

  registerBackgroundSync(services);
  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {rootTag, initialProps: {services}});
}
