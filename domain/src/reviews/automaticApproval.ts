import {z} from 'zod';
import {idSchema, instantSchema} from '../common';
import {correctionReasonSchema} from '../corrections/correction';
import {MAX_DECISION_ENTRY_COUNT} from './decision';
import type {ReviewDraft} from './draft';
import {queueReasonSchema, type QueueReason} from './queueReasons';
import {sumApprovedCents, type StaffReceipt} from './staffReceipt';

export const MAX_APPROVAL_LIMIT_CENTS = 100_000;
export const SAMPLE_PAGE_SIZE = 50;

const limitCentsSchema = z.int().min(1).max(MAX_APPROVAL_LIMIT_CENTS);

export const approvalSettingsSchema = z.object({
  isEnabled: z.boolean(),
  maxReceiptCents: limitCentsSchema,
  /** Limits one shopper's automatic approvals within APPROVAL_PERIOD_DAYS. */
  maxPeriodCents: limitCentsSchema,
  /** The share of automatic approvals that a reviewer checks afterwards. */
  samplePercent: z.int().min(1).max(100),
});
export type ApprovalSettings = z.infer<typeof approvalSettingsSchema>;

export const samplePageSchema = z.object({
  /** The oldest unchecked samples that the caller may check. */
  samples: z.array(z.object({receiptId: idSchema, decidedAt: instantSchema})),
  uncheckedCount: z.int(),
});
export type SamplePage = z.infer<typeof samplePageSchema>;

export const sampleCheckSchema = z.object({
  /** The credits to reverse, each with a reason for the shopper. Empty if the approval was correct. */
  reversals: z
    .array(z.object({offerId: idSchema, reason: correctionReasonSchema}))
    .max(MAX_DECISION_ENTRY_COUNT),
});
export type SampleCheck = z.infer<typeof sampleCheckSchema>;

/** The inputs of the screening that need the database. */
export interface ScreeningEvidence {
  /** True if a line fits a differently titled offer of the same brand as well as its own, activated or not. */
  hasTiedProduct: boolean;
  hasApprovalByPerson: boolean;
  hasReversal: boolean;
  /** The sum of the shopper's automatic approvals within APPROVAL_PERIOD_DAYS. */
  periodCents: number;
}

/** Returns every reason for a person to decide `receipt`. With none, the server applies `draft`, which must have no edits. */
export function listQueueReasons(
  receipt: StaffReceipt,
  {decision, offers, flags, refusal}: ReviewDraft,
  evidence: ScreeningEvidence,
  settings: ApprovalSettings,
): QueueReason[] {
  const {extraction} = receipt;
  const claims = offers.filter(
    ({offer, result}) => offer.claim || result !== 'refused',
  );
  const approvedCents = sumApprovedCents(receipt, decision);
  const isMetByReason: Record<QueueReason, boolean> = {
    switched_off: !settings.isEnabled,
    not_paper: (extraction?.sourceType ?? 'paper') !== 'paper',
    not_a_purchase: extraction?.isPurchase === false,
    not_read:
      !extraction?.retailerId ||
      extraction.purchaseDate === null ||
      extraction.totalCents === null,
    unreconciled: extraction?.isReconciled === false,
    flagged: flags.length > 0,
    no_offer: claims.length === 0,
    manual_offer: claims.some(({offer}) => offer.reviewMode !== 'automatic'),
    refused_claim: claims.some(({result}) => result === 'refused'),
    uncertain_line: claims.some(
      ({result, ambiguities}) =>
        result === 'undecided' || ambiguities.length > 0,
    ),
    tied_product: evidence.hasTiedProduct,
    no_earlier_approval: !evidence.hasApprovalByPerson,
    has_reversal: evidence.hasReversal,
    suspended: receipt.shopper.isSuspended,
    over_receipt_limit: approvedCents > settings.maxReceiptCents,
    over_period_limit:
      evidence.periodCents + approvedCents > settings.maxPeriodCents,
  };
  const reasons = queueReasonSchema.options.filter(
    reason => isMetByReason[reason],
  );
  // Whatever stops a reviewer stops the server too.
  return reasons.length === 0 && refusal ? ['refused_claim'] : reasons;
}
