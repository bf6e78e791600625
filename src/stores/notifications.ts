import {
  isCashBackRegion,
  planExpiryReminders,
  type Offer,
} from '@cartpenny/domain';
import {Mutex} from 'async-mutex';
import type {NotificationMessage} from '../device';
import {createNotificationFeed} from '../services/notifications/createNotificationFeed';
import {ReminderScheduler} from '../services/notifications/ReminderScheduler';
import type {OfferStore} from './offerStore';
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

/** Shows the system prompt once per device. Call it when the account, on any device, has done something that leads to a notification. Never rejects. */
export async function requestNotificationPermission({
  services: {device},
  settings,
}: NotificationDependencies): Promise<void> {
  await promptMutex
    .runExclusive(async () => {
      if (
        settings.getState().areNotificationsEnabled &&
        !(await device.settingsStorage.getItem(PROMPT_KEY))
      ) {
        await device.settingsStorage.setItem(PROMPT_KEY, 'true');
        await device.permissions.requestPermission('notifications');
      }
    })
    // The Settings screen offers the prompt again.
    .catch(() => {});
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
  const {device, sessionEnds, signal, sync} = services;
  const subscriptions = [
    device.push.onMessage(message => {
      void requestNotificationPermission(dependencies).then(() =>
        showNotification(dependencies, message),
      );
      void sync.runAllTasks();
    }),
    device.push.register(createNotificationFeed(services)),
  ];
  const stopFeed = (): void =>
    subscriptions.splice(0).forEach(unsubscribe => unsubscribe());
  signal.addEventListener('abort', stopFeed);
  sessionEnds.subscribe(stopFeed);
}

function isOfferInRegion(offer: Offer | undefined, region: string): boolean {
  return (
    offer !== undefined &&
    offer.regions.includes(region) &&
    (!offer.cashBack || isCashBackRegion(region))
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
    isRegional: true,
    run() {
      hasLoaded = true;
      const {activationsByOfferId, offersById} = offers.getState();
      const activations = settings.getState().areNotificationsEnabled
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
