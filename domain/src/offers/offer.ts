import {z} from 'zod';
import {centsSchema, idSchema, instantSchema, timeZoneSchema} from '../common';

export const MAX_OFFER_PAGE_SIZE = 500;

export const OFFER_CATEGORY_LABELS = {
  produce: 'Produce',
  dairy: 'Dairy & eggs',
  meat: 'Meat & seafood',
  bakery: 'Bakery',
  frozen: 'Frozen',
  pantry: 'Pantry',
  snacks: 'Snacks',
  beverages: 'Beverages',
  household: 'Household',
  personal_care: 'Personal care',
  baby: 'Baby',
  pet: 'Pet',
} as const;
export type OfferCategory = keyof typeof OFFER_CATEGORY_LABELS;
export const OFFER_CATEGORIES = Object.keys(
  OFFER_CATEGORY_LABELS,
) as OfferCategory[];
export const offerCategorySchema = z.enum(OFFER_CATEGORIES);

/** With `automatic`, the server approves a receipt on which nothing is in doubt. */
export const REVIEW_MODES = ['manual', 'automatic'] as const;
export type ReviewMode = (typeof REVIEW_MODES)[number];

export const retailerSchema = z.object({
  id: idSchema,
  name: z.string(),
  regions: z.array(z.string()),
  /** `getOfferImage` serves it. */
  logoKey: idSchema.nullish(),
  /** The brand's color, as "#2A6F37". */
  color: z.string().nullish(),
});
export type Retailer = z.infer<typeof retailerSchema>;

export const offerSchema = z.object({
  id: idSchema,
  title: z.string(),
  /** Null if any brand qualifies. */
  brand: z.string().nullable(),
  category: offerCategorySchema,
  imageKey: idSchema.nullable(),
  /** GTIN-14 values. */
  productBarcodes: z.array(z.string()),
  amountCents: centsSchema,
  minQuantity: z.int(),
  maxPerUser: z.int(),
  retailerIds: z.array(idSchema),
  regions: z.array(z.string()),
  cashBack: z.boolean(),
  reviewMode: z.enum(REVIEW_MODES),
  terms: z.string(),
  startsAt: instantSchema,
  endsAt: instantSchema,
  /** The parts of the dates in which the offer runs, in order. Present only if an edit left a gap in an activation's dates. */
  periods: z
    .array(z.object({startsAt: instantSchema, endsAt: instantSchema}))
    .optional(),
});
export type Offer = z.infer<typeof offerSchema>;

export const activationSchema = z.object({
  offerId: idSchema,
  activatedAt: instantSchema,
  /** The offer's amount at activation, which later edits do not change. */
  amountCents: centsSchema,
  /** Counts every account of the shopper's mailbox. */
  redeemedCount: z.int(),
  /** The code to show at checkout; null for a cash-back offer. */
  couponCode: z.string().nullable(),
});
export type Activation = z.infer<typeof activationSchema>;

export const activationOperationSchema = z.object({
  id: idSchema,
  offerId: idSchema,
  activatedAt: instantSchema,
  /** The device's time zone, in which the offer's days are judged. */
  timeZone: timeZoneSchema.optional(),
});
export type ActivationOperation = z.infer<typeof activationOperationSchema>;
