import {z} from 'zod';
import {emailSchema, hasVisibleText, idSchema, instantSchema} from '../common';
import {payoutSchema} from '../payouts';

const MIN_TICKET_MESSAGE_LENGTH = 10;
export const MAX_TICKET_MESSAGE_LENGTH = 2000;
/** A shopper cannot add to a conversation of this length. */
export const MAX_TICKET_MESSAGE_COUNT = 200;
export const MAX_TICKET_CLAIM_COUNT = 100;
export const MAX_APP_DESCRIPTION_LENGTH = 120;
export const MAX_TICKET_SEARCH_LENGTH = 200;
export const TICKET_PAGE_SIZE = 50;

const MAX_LENGTH_MESSAGE = 'Use 2,000 characters or fewer';

export const TICKET_STATUS_LABELS = {
  open: 'Open',
  answered: 'Answered',
  closed: 'Closed',
} as const;
export type TicketStatus = keyof typeof TICKET_STATUS_LABELS;
export const TICKET_STATUSES = Object.keys(
  TICKET_STATUS_LABELS,
) as TicketStatus[];
export const ticketStatusSchema = z.enum(TICKET_STATUSES);

export const ticketFormSchema = z.object({
  contactEmail: emailSchema,
  message: z
    .string()
    .trim()
    .min(
      MIN_TICKET_MESSAGE_LENGTH,
      `Tell us a little more: at least ${MIN_TICKET_MESSAGE_LENGTH} characters`,
    )
    .refine(hasVisibleText, 'Write a message')
    .max(MAX_TICKET_MESSAGE_LENGTH, MAX_LENGTH_MESSAGE),
});

export const newTicketSchema = ticketFormSchema.extend({
  id: idSchema,
  /** A value that only the sender knows. A request that repeats it and `id` with other content amends the ticket. */
  editKey: z
    .string()
    .min(MIN_TICKET_MESSAGE_LENGTH)
    .max(2 * MAX_TICKET_MESSAGE_LENGTH)
    .optional(),
  receiptId: idSchema.optional(),
  payoutId: idSchema.optional(),
  /** The app's version and operating system. */
  appDescription: z.string().max(MAX_APP_DESCRIPTION_LENGTH).optional(),
});
export type NewTicket = z.infer<typeof newTicketSchema>;
export type TicketLink = Pick<NewTicket, 'receiptId' | 'payoutId'>;

export const ticketReplyFormSchema = z.object({
  message: z
    .string()
    .trim()
    .refine(hasVisibleText, 'Write a message')
    .max(MAX_TICKET_MESSAGE_LENGTH, MAX_LENGTH_MESSAGE),
});

export const ticketReplySchema = ticketReplyFormSchema.extend({id: idSchema});
export type TicketReply = z.infer<typeof ticketReplySchema>;

/** The revision that the agent is looking at. The request is refused if the ticket has changed since. */
const seenRevisionSchema = z.int().min(0).optional();

export const staffReplySchema = ticketReplySchema.extend({
  seenRevision: seenRevisionSchema,
});
export type StaffReply = z.infer<typeof staffReplySchema>;

export const ticketStatusChangeSchema = z.object({
  status: ticketStatusSchema.exclude(['answered']),
  seenRevision: seenRevisionSchema,
});
export type TicketStatusChange = z.infer<typeof ticketStatusChangeSchema>;

const ticketMessageSchema = z.object({
  id: idSchema,
  author: z.enum(['shopper', 'support']),
  text: z.string(),
  createdAt: instantSchema,
});
export type TicketMessage = z.infer<typeof ticketMessageSchema>;

const ticketHeaderSchema = z.object({
  id: idSchema,
  contactEmail: z.string(),
  status: ticketStatusSchema,
  attachmentKey: idSchema.nullable(),
  receiptId: idSchema.nullable(),
  payoutId: idSchema.nullable(),
  /** Increases with each change, so that a client can discard a stale response. */
  revision: z.int(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});

export const ticketSchema = ticketHeaderSchema.extend({
  /** Oldest first. The first is the message that opened the ticket. */
  messages: z.array(ticketMessageSchema),
  /** The latest reply that the shopper has read on any device. It does not affect `revision`. */
  readReplyId: idSchema.nullish(),
});
export type Ticket = z.infer<typeof ticketSchema>;

export const ticketSummarySchema = ticketHeaderSchema.extend({
  /** Null for a guest. */
  displayName: z.string().nullable(),
  /** The start of the latest message. */
  excerpt: z.string(),
});
export type TicketSummary = z.infer<typeof ticketSummarySchema>;

export const staffTicketSchema = ticketSchema.extend({
  account: z
    .object({
      id: idSchema,
      displayName: z.string(),
      email: z.string(),
      region: z.string(),
    })
    .nullable(),
  appDescription: z.string().nullable(),
  payout: payoutSchema
    .extend({providerStatus: z.string().nullable()})
    .nullable(),
});
export type StaffTicket = z.infer<typeof staffTicketSchema>;

export const ticketSearchSchema = z.object({
  status: ticketStatusSchema.optional(),
  search: z.string().max(MAX_TICKET_SEARCH_LENGTH).default(''),
  pageIndex: z.coerce.number<number>().int().min(0).max(10_000).default(0),
});
export type TicketSearch = z.infer<typeof ticketSearchSchema>;

/** Returns the short reference that the app, the inbox and e-mail show, such as "#1A2B3C4D". */
export function formatTicketReference(ticketId: string): string {
  return `#${ticketId.slice(0, 8).toUpperCase()}`;
}

/** The reply's text is omitted, because a notification can show on a locked screen. */
export function createReplyNotification(ticketId: string): {
  title: string;
  body: string;
  url: string;
} {
  return {
    title: 'Support replied',
    body: `Read the answer to your ticket ${formatTicketReference(ticketId)}.`,
    url: `cartpenny://tickets/${ticketId}`,
  };
}
