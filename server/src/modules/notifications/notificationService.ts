import {
  DAY_MS,
  SECOND_MS,
  type NotificationPage,
  type NotificationQuery,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import type {PollHooks} from '../../database/changeFeed';
import {decodeCursor, readGeneration} from '../../database/generation';
import {lockUser, type SessionUser} from '../auth';
import {
  assignBatchNumber,
  deleteNotificationsBefore,
  getNotificationTopic,
  listUnreadNotifications,
} from './notificationRepository';

const RETENTION_PERIOD_MS = 30 * DAY_MS;

/**
 * Batch numbers are assigned on read, under the user lock, so they commit in ascending order.
 * A number or timestamp assigned on insert would let a cursor pass an uncommitted or future notification.
 */
async function readPage(
  context: ServerContext,
  user: SessionUser,
  cursor: number,
): Promise<NotificationPage> {
  const {database, clock} = context;
  const now = clock.now();
  const generation = await readGeneration(database);
  const lastBatchNumber = decodeCursor(generation, cursor) ?? 0;
  const messages = await listUnreadNotifications(database, user.id, {
    lastBatchNumber,
    startAt: user.signedInAt,
    now,
  });
  const batchNumbers = messages.map(({batchNumber}) => batchNumber);
  if (batchNumbers.every(batchNumber => batchNumber !== null)) {
    return {
      messages,
      cursor: generation + Math.max(lastBatchNumber, ...batchNumbers),
    };
  }
  await database.transaction().execute(async transaction => {
    await lockUser(transaction, user.id);
    await assignBatchNumber(transaction, user.id, now);
  });
  return readPage(context, user, cursor);
}

export function pollNotifications(
  context: ServerContext,
  user: SessionUser,
  {cursor, timeoutSeconds}: NotificationQuery,
  hooks: PollHooks,
): Promise<NotificationPage> {
  return context.changeFeed.pollForChanges({
    topic: getNotificationTopic(user.id),
    timeoutMs: timeoutSeconds * SECOND_MS,
    ...hooks,
    readResult: () => readPage(context, user, cursor),
    hasChanges: ({messages}) => messages.length > 0,
  });
}

export function deleteExpiredNotifications({
  database,
  clock,
}: ServerContext): Promise<void> {
  return deleteNotificationsBefore(
    database,
    new Date(clock.now().getTime() - RETENTION_PERIOD_MS),
  );
}
