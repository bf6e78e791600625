import {lightPalette, SECOND_MS} from '@cartpenny/domain';
import notifee, {
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import {Emitter} from '../../utils/emitter';
import type {
  LocalNotificationService,
  NotificationMessage,
} from '../notifications';
import {memoizeAsync} from './memoizeAsync';

const CHANNEL_ID = 'updates';

const presses = new Emitter<string>();
/** iOS reports the press that launched the app as an event, which can precede the first subscriber. */
let latestPressedUrl: string | null = null;

const createChannel = memoizeAsync(() =>
  notifee.createChannel({id: CHANNEL_ID, name: 'Updates and reminders'}),
);

function getUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

async function handleEvent({type, detail}: Event): Promise<void> {
  const url = getUrl(detail.notification);
  if (type === EventType.PRESS && url) {
    latestPressedUrl = url;
    presses.emit(url);
  }
}

// Notifee requires the background handler to be registered when the bundle loads.
notifee.onBackgroundEvent(handleEvent);
notifee.onForegroundEvent(handleEvent);

function createNotification({
  url,
  ...content
}: NotificationMessage): Notification {
  return {
    ...content,
    data: {url},
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: lightPalette.primaryFill,
      pressAction: {id: 'default'},
    },
  };
}

async function showNotification(message: NotificationMessage): Promise<void> {
  await createChannel();
  await notifee.cancelTriggerNotification(message.id);
  await notifee.displayNotification(createNotification(message));
}

export const notifications: LocalNotificationService = {
  showNotification,
  async scheduleNotification(message, showAt) {
    await createChannel();
    await notifee.createTriggerNotification(createNotification(message), {
      type: TriggerType.TIMESTAMP,
      // Notifee rejects a timestamp that is not in the future.
      timestamp: Math.max(showAt.getTime(), Date.now() + 2 * SECOND_MS),
    });
  },
  getScheduledIds: () => notifee.getTriggerNotificationIds(),
  async cancelNotifications(ids) {
    await Promise.all(ids.map(id => notifee.cancelNotification(id)));
  },
  cancelAllNotifications: () => notifee.cancelAllNotifications(),
  getInitialUrl: async () =>
    latestPressedUrl ??
    getUrl((await notifee.getInitialNotification())?.notification),
  subscribe: presses.subscribe,
};
