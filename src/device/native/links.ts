import {Linking, Platform} from 'react-native';
import uuid from 'react-native-uuid';
import type {LinkService} from '../actions';
import {createPressedUrls} from '../pressedUrls';

const {recordPress, getInitialUrl, subscribe} = createPressedUrls(async () => {
  const url = await Linking.getInitialURL();
  // iOS keeps one launch URL for the process, and Android has one for each activity.
  return url ? {id: Platform.OS === 'ios' ? 'launch' : uuid.v4(), url} : null;
});

// After a background launch on iOS, the link that opens the app is an event that precedes the navigator.
Linking.addEventListener('url', ({url}) => recordPress({id: 'event', url}));

export const links: LinkService = {
  openUrl: url => Linking.openURL(url),
  getInitialUrl,
  subscribe,
};
