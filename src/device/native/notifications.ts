import {lightPalette, SECOND_MS} from '@cartpenny/domain';
import notifee, {
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type {
  LocalNotificationService,
  NotificationMessage,
} from '../notifications';
import {createPressedUrls, type NotificationPress} from '../pressedUrls';
import {memoizeAsync} from './memoizeAsync';

const CHANNEL_ID = 'updates';

const createChannel = memoizeAsync(() =>
  notifee.createChannel({id: CHANNEL_ID, name: 'Updates and reminders'}),
);

function parsePress({id, data}: Notification = {}): NotificationPress | null {
  return id && typeof data?.url === 'string' ? {id, url: data.url} : null;
}

const {recordPress, getInitialUrl, subscribe} = createPressedUrls(async () =>
  parsePress((await notifee.getInitialNotification())?.notification),
);

async function handleEvent({type, detail}: Event): Promise<void> {
  const press = type === EventType.PRESS && parsePress(detail.notification);
  if (press) {
    recordPress(press);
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
  getInitialUrl,
  subscribe,
};
