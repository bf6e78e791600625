import {z} from 'zod';

export const APPROVAL_PERIOD_DAYS = 30;

/** Why the server left a receipt to a person, in the words that the reviewer sees. */
export const QUEUE_REASON_MESSAGES = {
  switched_off: 'automatic approval is off',
  not_paper: "it isn't a paper receipt, so it is easy to edit",
  not_a_purchase: "it doesn't look like a purchase",
  not_read: "the store, date or total wasn't read",
  unreconciled: "the lines don't add up to the total",
  flagged: 'it was flagged',
  no_offer: 'no offer was found',
  manual_offer: 'an offer is set to manual review',
  refused_claim: 'a claim breaks a rule',
  uncertain_line: 'an offer has no certain line',
  tied_product: "a line also fits another of the brand's offers",
  no_earlier_approval: 'no reviewer has approved this shopper before',
  has_reversal: 'the shopper has had a credit reversed',
  suspended: 'the shopper is suspended',
  over_receipt_limit: 'it is over the limit for one receipt',
  over_period_limit: `the shopper would pass the limit for ${APPROVAL_PERIOD_DAYS} days`,
} as const;
export type QueueReason = keyof typeof QUEUE_REASON_MESSAGES;
export const queueReasonSchema = z.enum(
  Object.keys(QUEUE_REASON_MESSAGES) as QueueReason[],
);
