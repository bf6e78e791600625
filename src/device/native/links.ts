import {Linking} from 'react-native';
import type {LinkService} from '../actions';

export const links: LinkService = {
  openUrl: url => Linking.openURL(url),
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({url}) =>
      listener(url),
    );
    return () => subscription.remove();
  },
};
