import {MAX_FEED_TIMEOUT_SECONDS, SECOND_MS} from '@cartpenny/domain';
import {Mutex} from 'async-mutex';
import {z} from 'zod';
import type {NotificationFeed} from '../../device';
import type {AccountServices} from '../accountServices';

const CURSOR_KEY = 'notification-cursor';
const RESPONSE_TIMEOUT_SECONDS = 15;
const cursorSchema = z.int();
const cursorMutex = new Mutex();

/** The cursor is saved before its messages are returned, so that a restart repeats none. */
export function createNotificationFeed(
  {api, cache}: AccountServices,
  timeoutSeconds: number = MAX_FEED_TIMEOUT_SECONDS,
): NotificationFeed {
  const readCursor = async (): Promise<number> =>
    (await cache.readValue(CURSOR_KEY, cursorSchema)) ?? 0;

  return {
    async readMessages(signal) {
      const requestCursor = await readCursor();
      const {messages, cursor} = await api.notifications.readFeed({
        query: {cursor: requestCursor, timeoutSeconds},
        signal,
        timeoutMs: (timeoutSeconds + RESPONSE_TIMEOUT_SECONDS) * SECOND_MS,
      });
      return cursorMutex.runExclusive(async () => {
        // A background fetch and the long poll can overlap. Only the first response is delivered.
        if (messages.length === 0 || (await readCursor()) !== requestCursor) {
          return [];
        }
        await cache.writeValue(CURSOR_KEY, cursor);
        return messages;
      });
    },
  };
}
