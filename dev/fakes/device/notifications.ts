import type {Clock} from '@cartpenny/domain';
import type {
  LocalNotificationService,
  NotificationMessage,
} from '../../../src/device';
import {Emitter} from '../../../src/utils/emitter';
import {
  getEvents,
  recordEvent,
  type DeviceStore,
  type ScheduledNotification,
} from './deviceState';

export interface FakeNotificationService extends LocalNotificationService {
  /** Every notification shown so far, including replaced and cancelled ones. */
  readonly shownMessages: NotificationMessage[];
  readonly scheduledMessages: ScheduledNotification[];
  /** Shows each scheduled notification whose `showAt` has passed on the device's clock. */
  showDueNotifications(): void;
  pressNotification(id: string): void;
}

export function createFakeNotificationService(
  store: DeviceStore,
  clock: Clock,
): FakeNotificationService {
  const presses = new Emitter<string>();

  function removeNotifications(ids: string[]): void {
    const isKept = ({id}: NotificationMessage): boolean => !ids.includes(id);
    store.setState(state => ({
      displayedNotifications: state.displayedNotifications.filter(isKept),
      scheduledNotifications: state.scheduledNotifications.filter(isKept),
    }));
  }

  function displayMessage({id, title, body, url}: NotificationMessage): void {
    removeNotifications([id]);
    // Both operating systems silently drop a notification without the permission.
    if (store.getState().permissions.notifications === 'granted') {
      const message = {id, title, body, url};
      store.setState(state => ({
        displayedNotifications: [...state.displayedNotifications, message],
      }));
      recordEvent(store, {type: 'notificationShown', message});
    }
  }

  return {
    showNotification: async message => displayMessage(message),
    async scheduleNotification(message, showAt) {
      removeNotifications([message.id]);
      store.setState(state => ({
        scheduledNotifications: [
          ...state.scheduledNotifications,
          {...message, showAt: showAt.toISOString()},
        ],
      }));
    },
    getScheduledIds: async () =>
      store.getState().scheduledNotifications.map(({id}) => id),
    cancelNotifications: async ids => removeNotifications(ids),
    async cancelAllNotifications() {
      store.setState({displayedNotifications: [], scheduledNotifications: []});
    },
    getInitialUrl: async () => null,
    subscribe: presses.subscribe,
    get shownMessages() {
      return getEvents(store, 'notificationShown').map(({message}) => message);
    },
    get scheduledMessages() {
      return store.getState().scheduledNotifications;
    },
    showDueNotifications() {
      store
        .getState()
        .scheduledNotifications.filter(
          ({showAt}) => new Date(showAt) <= clock.now(),
        )
        .forEach(displayMessage);
    },
    pressNotification(id) {
      const message = store
        .getState()
        .displayedNotifications.find(candidate => candidate.id === id);
      if (!message) {
        throw new Error(`No notification with id "${id}" is displayed`);
      }
      removeNotifications([id]);
      presses.emit(message.url);
    },
  };
}
