import {sql, type Selectable} from 'kysely';
import {publishChange} from '../../database/changeFeed';
import type {Database, Tables} from '../../database/schema';

interface NewNotification {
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
