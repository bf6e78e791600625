import {z} from 'zod';
import {idSchema} from '../common';

/** Shorter than the idle timeout of common proxies. */
export const MAX_FEED_TIMEOUT_SECONDS = 25;

export const notificationQuerySchema = z.object({
  cursor: z.coerce.number<number>().int().min(0).default(0),
  timeoutSeconds: z.coerce
    .number<number>()
    .min(0)
    .max(MAX_FEED_TIMEOUT_SECONDS)
    .default(0),
});
export type NotificationQuery = z.infer<typeof notificationQuerySchema>;

export const notificationPageSchema = z.object({
  messages: z.array(
    z.object({
      id: idSchema,
      title: z.string(),
      body: z.string(),
      url: z.string(),
    }),
  ),
  /** The `cursor` of the next request. */
  cursor: z.int(),
});
export type NotificationPage = z.infer<typeof notificationPageSchema>;
