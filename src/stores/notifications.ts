import {
  getNotificationKind,
  type NotificationKind,
  isOfferInRegion,
  planExpiryReminders,
} from '@cartpenny/domain';
import {Mutex} from 'async-mutex';
import type {NotificationMessage} from '../device';
import {isInForeground} from '../device/isInForeground';
import {createNotificationFeed} from '../services/notifications/createNotificationFeed';
import {ReminderScheduler} from '../services/notifications/ReminderScheduler';
import type {OfferStore} from './offerStore';
import type {SettingsStore} from './settingsStore';
import type {StoreDependencies} from './storeDependencies';

const REMINDER_TASK_NAME = 'expiry-reminders';
const PROMPT_KEY = 'notification-prompt-shown';
const promptMutex = new Mutex();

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

export async function setNotificationKindEnabled(
  {services, settings}: NotificationDependencies,
  kind: NotificationKind,
  isEnabled: boolean,
): Promise<void> {
  const {mutedNotificationKinds, updateSettings} = settings.getState();
  const otherKinds = mutedNotificationKinds.filter(
    mutedKind => mutedKind !== kind,
  );
  await updateSettings({
    mutedNotificationKinds: isEnabled ? otherKinds : [...otherKinds, kind],
  });
  await services.sync.runTask(REMINDER_TASK_NAME);
}

function isKindEnabled(
  settings: SettingsStore,
  kind: NotificationKind | undefined,
): boolean {
  const {areNotificationsEnabled, mutedNotificationKinds} = settings.getState();
  return (
    areNotificationsEnabled && !(kind && mutedNotificationKinds.includes(kind))
  );
}

/** Shows the system prompt once per device, and only in the foreground. Call it when the account, on any device, has done something that leads to a notification. Never rejects. */
export async function requestNotificationPermission({
  services: {device},
  settings,
}: NotificationDependencies): Promise<void> {
  await promptMutex
    .runExclusive(async () => {
      if (
        settings.getState().areNotificationsEnabled &&
        isInForeground(device.lifecycle) &&
        !(await device.settingsStorage.getItem(PROMPT_KEY))
      ) {
        await device.settingsStorage.setItem(PROMPT_KEY, 'true');
        await device.permissions.requestPermission('notifications');
      }
    })
    // The Settings screen offers the prompt again.
    .catch(() => {});
}

/** Shows `message` if the settings allow its kind. Never rejects, since each message's screen has the same news. */
export async function showNotification(
  {services, settings}: NotificationDependencies,
  message: NotificationMessage,
): Promise<void> {
  if (
    isKindEnabled(settings, getNotificationKind(message.url)) &&
    !services.signal.aborted
  ) {
    await services.device.notifications
      .showNotification(message)
      .catch(() => {});
  }
}

/** Reads the feed once, without waiting for new messages. */
export async function showUnreadNotifications(
  dependencies: NotificationDependencies,
): Promise<void> {
  const {services} = dependencies;
  const feed = createNotificationFeed(services, 0);
  for (const message of await feed.readMessages(services.signal)) {
    await showNotification(dependencies, message);
  }
}

function startFeed(dependencies: StoreDependencies): void {
  const {services} = dependencies;
  const {device, sessionEnds, signal, sync} = services;
  const subscriptions = [
    device.push.onMessage(message => {
      void requestNotificationPermission(dependencies).then(() =>
        showNotification(dependencies, message),
      );
      void sync.runNotifiedTasks(getNotificationKind(message.url));
    }),
    device.push.register(createNotificationFeed(services)),
  ];
  const stopFeed = (): void =>
    subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
  signal.addEventListener('abort', stopFeed);
  sessionEnds.subscribe(stopFeed);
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
    isRegional: true,
    run() {
      hasLoaded = true;
      const {activationsByOfferId, offersById} = offers.getState();
      const activations = isKindEnabled(settings, 'offers')
        ? Object.values(activationsByOfferId).filter(({offerId}) =>
            isOfferInRegion(offersById[offerId], session.getState().region),
          )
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
  offers.subscribe(async ({activationsByOfferId}) => {
    // iOS can refuse to schedule a notification before the permission is granted.
    if (hasLoaded && Object.keys(activationsByOfferId).length > 0) {
      await requestNotificationPermission(dependencies);
    }
    await sync.runTask(REMINDER_TASK_NAME);
  });
}
