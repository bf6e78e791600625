import {publishChange} from '../../database/changeFeed';
import type {Database} from '../../database/schema';

export interface NewNotification {
  userId: string;
  title: string;
  body: string;
  /** The `cartpenny://` link that a press opens. */
  url: string;
  deliverAt: Date;
}

export function getNotificationTopic(userId: string): string {
  return `notifications:${userId}`;
}

/** Adds a message to a user's feed. Does nothing if the account has been deleted. */
export async function createNotification(
  transaction: Database,
  notification: NewNotification,
): Promise<void> {
  const user = await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', notification.userId)
    .forKeyShare()
    .executeTakeFirst();
  if (user) {
    await transaction
      .insertInto('notifications')
      .values(notification)
      .execute();
    await publishChange(transaction, getNotificationTopic(user.id));
  }
}
