import {z} from 'zod';

export const NOTIFICATION_KINDS = [
  'money',
  'lists',
  'offers',
  'support',
] as const;
export const notificationKindSchema = z.enum(NOTIFICATION_KINDS);
export type NotificationKind = z.infer<typeof notificationKindSchema>;

const KINDS_BY_RESOURCE = new Map<string | undefined, NotificationKind>([
  ['receipts', 'money'],
  ['rewards', 'money'],
  ['payouts', 'money'],
  ['lists', 'lists'],
  ['invites', 'lists'],
  ['offers', 'offers'],
  ['tickets', 'support'],
]);

/** A notification's kind follows from the screen that its `url` opens. Undefined for any other screen. */
export function getNotificationKind(url: string): NotificationKind | undefined {
  return KINDS_BY_RESOURCE.get(/^cartpenny:\/\/(\w+)/.exec(url)?.[1]);
}
