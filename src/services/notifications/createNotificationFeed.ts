import {MAX_FEED_TIMEOUT_SECONDS, SECOND_MS} from '@cartpenny/domain';
import {z} from 'zod';
import type {NotificationFeed} from '../../device';
import type {AccountServices} from '../accountServices';

const CURSOR_KEY = 'notification-cursor';
const REQUEST_TIMEOUT_MS = (MAX_FEED_TIMEOUT_SECONDS + 15) * SECOND_MS;
const cursorSchema = z.int();

/** The cursor is saved before its messages are returned, so that a restart repeats none. */
export function createNotificationFeed({
  api,
  cache,
}: AccountServices): NotificationFeed {
  return {
    async readMessages(signal) {
      const {messages, cursor} = await api.notifications.readFeed({
        query: {
          cursor: (await cache.readValue(CURSOR_KEY, cursorSchema)) ?? 0,
          timeoutSeconds: MAX_FEED_TIMEOUT_SECONDS,
        },
        signal,
        timeoutMs: REQUEST_TIMEOUT_MS,
      });
      if (messages.length > 0) {
        await cache.writeValue(CURSOR_KEY, cursor);
      }
      return messages;
    },
  };
}
