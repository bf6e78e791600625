import {z} from 'zod';
import {idSchema, SECOND_MS} from '../common';
import {MAX_RECEIPT_LINE_COUNT, receiptLineSchema} from '../receipts';
import {purchaseValuesSchema} from './staffReceipt';

export const REVIEW_UNDO_WINDOW_MS = 5 * SECOND_MS;
export const MAX_REJECT_REASON_LENGTH = 200;
export const MAX_DECISION_ENTRY_COUNT = 1000;

/** Text for the shopper. */
export const rejectReasonSchema = z
  .string()
  .trim()
  .min(1, 'Give a reason')
  .max(
    MAX_REJECT_REASON_LENGTH,
    `Use ${MAX_REJECT_REASON_LENGTH} characters or fewer`,
  );

const purchaseCorrectionSchema = purchaseValuesSchema.extend({
  /** True overrules an OCR result that says the receipt is not a purchase. */
  isPurchaseConfirmed: z.boolean().optional(),
});
export type PurchaseCorrection = z.infer<typeof purchaseCorrectionSchema>;

export const receiptCorrectionSchema = purchaseCorrectionSchema.extend({
  lines: z.array(receiptLineSchema).max(MAX_RECEIPT_LINE_COUNT),
});
export type ReceiptCorrection = z.infer<typeof receiptCorrectionSchema>;

const offerApprovalSchema = z.object({
  offerId: idSchema,
  /** The lines that show the offer's products. */
  lineIndexes: z.array(z.int().min(0)).max(MAX_RECEIPT_LINE_COUNT).default([]),
  /** The units that the reviewer counted on the image; used only without `lineIndexes`. */
  countedQuantity: receiptLineSchema.shape.quantity.default(1),
});
export type OfferApproval = z.infer<typeof offerApprovalSchema>;

const flagIdsSchema = z
  .array(z.string().max(80))
  .max(MAX_DECISION_ENTRY_COUNT)
  .default([]);

export const reviewDecisionSchema = receiptCorrectionSchema
  .extend({
    /** Null approves `approvedOffers`; a reason rejects the whole receipt. */
    rejectReason: rejectReasonSchema.nullable().default(null),
    approvedOffers: z
      .array(offerApprovalSchema)
      .max(MAX_DECISION_ENTRY_COUNT)
      .default([]),
    refusedOffers: z
      .array(z.object({offerId: idSchema, reason: rejectReasonSchema}))
      .max(MAX_DECISION_ENTRY_COUNT)
      .default([]),
    acknowledgedFlagIds: flagIdsSchema,
    /** True if the receipt had lines when the reviewer decided, so that an empty `lines` removes them. */
    hasReviewedLines: z.boolean().default(false),
  })
  .refine(
    ({rejectReason, approvedOffers}) =>
      rejectReason === null || approvedOffers.length === 0,
    'approvedOffers must be empty if rejectReason is set',
  )
  .refine(({approvedOffers, refusedOffers}) => {
    const offers = [...approvedOffers, ...refusedOffers];
    return new Set(offers.map(({offerId}) => offerId)).size === offers.length;
  }, 'an offerId must occur once in approvedOffers and refusedOffers')
  .refine(
    ({approvedOffers, lines}) =>
      approvedOffers.every(({lineIndexes}) =>
        lineIndexes.every(index => index < lines.length),
      ),
    'lineIndexes must be indexes of lines',
  );
export type ReviewDecision = z.infer<typeof reviewDecisionSchema>;

export const decisionStatusSchema = z.enum(['scheduled', 'applied', 'undone']);
export type DecisionStatus = z.infer<typeof decisionStatusSchema>;

export const offerReopeningSchema = purchaseCorrectionSchema.extend({
  ...offerApprovalSchema.omit({lineIndexes: true}).shape,
  acknowledgedFlagIds: flagIdsSchema,
  /** The support ticket that prompted the credit, for the audit log. */
  ticketId: idSchema.optional(),
});
export type OfferReopening = z.infer<typeof offerReopeningSchema>;
