import {Emitter} from '../utils/emitter';
import type {
  LocalNotificationService,
  NotificationMessage,
} from './notifications';

export type NotificationPress = Pick<NotificationMessage, 'id' | 'url'>;

interface PressedUrls extends Pick<
  LocalNotificationService,
  'getInitialUrl' | 'subscribe'
> {
  recordPress(press: NotificationPress): void;
}

/**
 * Delivers the link of each pressed notification once. A press can precede the first subscriber, and on
 * Android the JavaScript runtime outlives the activity, so the root can mount and ask for the initial URL again.
 */
export function createPressedUrls(
  readLaunchPress: () => Promise<NotificationPress | null>,
): PressedUrls {
  const urls = new Emitter<string>();
  const pressedIds = new Set<string>();
  let subscriberCount = 0;
  let pendingUrl: string | null = null;

  return {
    recordPress({id, url}) {
      pressedIds.add(id);
      pendingUrl = subscriberCount === 0 ? url : null;
      urls.emit(url);
    },
    async getInitialUrl() {
      const url = pendingUrl;
      pendingUrl = null;
      const launchPress = await readLaunchPress();
      if (!launchPress || pressedIds.has(launchPress.id)) {
        return url;
      }
      pressedIds.add(launchPress.id);
      return url ?? launchPress.url;
    },
    subscribe(listener) {
      const unsubscribe = urls.subscribe(listener);
      subscriberCount++;
      return () => {
        unsubscribe();
        subscriberCount--;
      };
    },
  };
}
