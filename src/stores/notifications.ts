import {planExpiryReminders} from '@cartpenny/domain';
import type {NotificationMessage} from '../device';
import {createNotificationFeed} from '../services/notifications/createNotificationFeed';
import {ReminderScheduler} from '../services/notifications/ReminderScheduler';
import type {OfferState, OfferStore} from './offerStore';
import type {StoreDependencies} from './storeDependencies';

const REMINDER_TASK_NAME = 'expiry-reminders';
const PROMPT_KEY = 'notification-prompt-shown';

type NotificationDependencies = Pick<
  StoreDependencies,
  'services' | 'settings'
>;

export async function setNotificationsEnabled(
  {services, settings}: NotificationDependencies,
  areNotificationsEnabled: boolean,
): Promise<void> {
  await settings.getState().updateSettings({areNotificationsEnabled});
  await services.sync.runTask(REMINDER_TASK_NAME);
}

/** Shows the system prompt once per device. Call it after an action that leads to a notification. Never rejects. */
export async function requestNotificationPermission({
  services: {device},
  settings,
}: NotificationDependencies): Promise<void> {
  try {
    if (
      settings.getState().areNotificationsEnabled &&
      !(await device.settingsStorage.getItem(PROMPT_KEY))
    ) {
      await device.settingsStorage.setItem(PROMPT_KEY, 'true');
      await device.permissions.requestPermission('notifications');
    }
  } catch {
    // The Settings screen offers the prompt again.
  }
}

/** Shows `message` if the setting allows it. Never rejects, since each message's screen has the same news. */
export async function showNotification(
  {services, settings}: NotificationDependencies,
  message: NotificationMessage,
): Promise<void> {
  if (settings.getState().areNotificationsEnabled && !services.signal.aborted) {
    await services.device.notifications
      .showNotification(message)
      .catch(() => {});
  }
}

function startFeed(dependencies: StoreDependencies): void {
  const {services} = dependencies;
  const {device, sessionExpiry, signal, sync} = services;
  const subscriptions = [
    device.push.onMessage(message => {
      void showNotification(dependencies, message);
      void sync.runAllTasks();
    }),
    device.push.register(createNotificationFeed(services)),
  ];
  const stopFeed = (): void =>
    subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
  signal.addEventListener('abort', stopFeed);
  sessionExpiry.subscribe(stopFeed);
}

function hasNewLocalActivation(
  state: OfferState,
  previousState: OfferState,
): boolean {
  return Object.values(state.activationsByOfferId).some(
    ({offerId, isWaiting}) =>
      isWaiting && !previousState.activationsByOfferId[offerId],
  );
}

/** Shows the account's notifications and keeps its expiry reminders scheduled. */
export function startNotifications(
  dependencies: StoreDependencies & {offers: OfferStore},
): void {
  const {services, session, settings, offers} = dependencies;
  const {device, sync} = services;
  const scheduler = new ReminderScheduler(services);
  let hasLoaded = false;

  if (session.getState().status === 'signed_in') {
    startFeed(dependencies);
  }
  sync.registerTask({
    name: REMINDER_TASK_NAME,
    isPublic: true,
    run() {
      hasLoaded = true;
      const {activationsByOfferId, offersById} = offers.getState();
      const activations = settings.getState().areNotificationsEnabled
        ? Object.values(activationsByOfferId)
        : [];
      return scheduler.applyPlan(
        planExpiryReminders(
          activations,
          offersById,
          device.clock.now(),
          device.locale.getTimeZone(),
        ),
      );
    },
  });
  offers.subscribe(async (state, previousState) => {
    // iOS can refuse to schedule a notification before the permission is granted.
    if (hasLoaded && hasNewLocalActivation(state, previousState)) {
      await requestNotificationPermission(dependencies);
    }
    await sync.runTask(REMINDER_TASK_NAME);
  });
}
