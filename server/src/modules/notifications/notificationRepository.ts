import {sql, type Selectable} from 'kysely';
import {publishChange} from '../../database/changeFeed';
import type {Database, Tables} from '../../database/schema';

export interface NewNotification {
  userId: string;
  title: string;
  body: string;
  /** The `cartpenny://` link that a press opens. */
  url: string;
  deliverAt: Date;
  /** The user whose action it reports. It is deleted with their account. */
  senderId?: string;
  /** The list items that it announces. */
  itemIds?: string[];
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

/** Deletes and returns the matching announcements of list items that no device has received. */
export function withdrawNotifications(
  transaction: Database,
  filter: {url: string; userId?: string; senderId?: string},
): Promise<{userId: string; itemIds: string[]}[]> {
  return transaction
    .deleteFrom('notifications')
    .where(({and}) => and(filter))
    .where('itemIds', 'is not', null)
    .where('batchNumber', 'is', null)
    .returning(['userId', 'itemIds'])
    .$narrowType<{itemIds: string[]}>()
    .execute();
}

/** Deletes the matching notifications that are due after `now`. */
export async function deleteScheduledNotifications(
  transaction: Database,
  filter: Pick<NewNotification, 'userId' | 'title'>,
  now: Date,
): Promise<void> {
  await transaction
    .deleteFrom('notifications')
    .where(({and}) => and(filter))
    .where('deliverAt', '>', now.toISOString())
    .execute();
}

/** Lists the notifications after `lastBatchNumber` and the due ones that have no batch number, oldest first. */
export function listUnreadNotifications(
  database: Database,
  userId: string,
  {
    lastBatchNumber,
    startAt,
    now,
  }: {lastBatchNumber: number; startAt: string; now: Date},
): Promise<Selectable<Tables['notifications']>[]> {
  return database
    .selectFrom('notifications')
    .selectAll()
    .where('userId', '=', userId)
    .where('deliverAt', '>=', startAt)
    .where(expression =>
      expression('batchNumber', '>', lastBatchNumber).or(
        expression('batchNumber', 'is', null).and(
          'deliverAt',
          '<=',
          now.toISOString(),
        ),
      ),
    )
    .orderBy('deliverAt')
    .execute();
}

/** Gives the user's due notifications the next batch number. The caller must hold the user lock. */
export async function assignBatchNumber(
  transaction: Database,
  userId: string,
  now: Date,
): Promise<void> {
  await transaction
    .updateTable('notifications')
    .set({batchNumber: sql`(select nextval('notification_batch_numbers'))`})
    .where('userId', '=', userId)
    .where('batchNumber', 'is', null)
    .where('deliverAt', '<=', now.toISOString())
    .execute();
}

export async function deleteNotificationsBefore(
  database: Database,
  cutoff: Date,
): Promise<void> {
  await database
    .deleteFrom('notifications')
    .where('deliverAt', '<', cutoff.toISOString())
    .execute();
}
