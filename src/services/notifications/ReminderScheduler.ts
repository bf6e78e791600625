import {
  EXPIRY_REMINDER_ID_PREFIX,
  type ExpiryReminder,
} from '@cartpenny/domain';
import type {AccountServices} from '../accountServices';

/** Keeps the operating system's scheduled expiry reminders equal to a plan. */
export class ReminderScheduler {
  private readonly contentById = new Map<string, string>();

  constructor(private readonly services: AccountServices) {}

  /** A reminder whose time has passed is left alone: the system has shown it or is about to. */
  async applyPlan(reminders: ExpiryReminder[]): Promise<void> {
    const {device, signal} = this.services;
    const {notifications, clock} = device;
    const scheduledIds = await notifications.getScheduledIds();
    await notifications.cancelNotifications(
      scheduledIds.filter(
        id =>
          id.startsWith(EXPIRY_REMINDER_ID_PREFIX) &&
          !reminders.some(reminder => reminder.id === id),
      ),
    );
    for (const {showAt, ...message} of reminders) {
      const content = JSON.stringify(message);
      const isCurrent =
        scheduledIds.includes(message.id) &&
        this.contentById.get(message.id) === content;
      if (isCurrent || showAt <= clock.now() || signal.aborted) {
        continue;
      }
      await notifications.scheduleNotification(message, showAt);
      this.contentById.set(message.id, content);
      if (signal.aborted) {
        await notifications.cancelNotifications([message.id]);
      }
    }
  }
}
