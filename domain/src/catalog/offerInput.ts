import {z} from 'zod';
import {
  calendarDateSchema,
  formatCents,
  gtinSchema,
  idSchema,
  instantSchema,
  MAX_AMOUNT_CENTS,
  parseAmountCents,
} from '../common';
import {
  OFFER_CATEGORIES,
  OFFER_PHASES,
  offerSchema,
  REVIEW_MODES,
} from '../offers';
import {barcodeListSchema} from './barcodeList';
import {
  createLineSchema,
  DATE_MESSAGE,
  DATE_ORDER_MESSAGE,
  externalIdSchema,
  marketsSchema,
  requireValidFields,
  retailerIdSchema,
} from './fields';
import {
  getDayEndInstant,
  getDayStartInstant,
  getOfferEndDate,
  getOfferStartDate,
} from './offerDates';

/** Low enough to refuse most amounts that were typed in cents. */
const MAX_OFFER_AMOUNT_CENTS = 10_000;
const MAX_BARCODE_COUNT = 500;
const MAX_RETAILER_COUNT = 500;
const MAX_RECEIPT_IDENTIFIER_COUNT = 2000;
const MAX_ACTIVATION_COUNT = 100_000_000;
const COUNT_MESSAGE = 'Enter a whole number from 1 to 99';
const AMOUNT_MESSAGE = `Enter an amount from $0.01 to ${formatCents(MAX_OFFER_AMOUNT_CENTS)}`;
const BUDGET_MESSAGE = `Enter a budget up to ${formatCents(MAX_AMOUNT_CENTS)}, or "No limit"`;
const ACTIVATION_COUNT_MESSAGE =
  'Enter a whole number of shoppers, or leave it empty';

const zonedTimeSchema = z.iso.datetime({offset: true});
const countSchema = z
  .int(COUNT_MESSAGE)
  .min(1, COUNT_MESSAGE)
  .max(99, COUNT_MESSAGE);
/** Accepts "2" and "2.00", but not "2,000", which is not 2 in every locale. */
const countTextSchema = z
  .string()
  .trim()
  .regex(/^\d+([.,]00?)?$/, COUNT_MESSAGE)
  .transform(text => parseInt(text, 10))
  .pipe(countSchema);
const budgetSchema = z
  .int(BUDGET_MESSAGE)
  .min(1, BUDGET_MESSAGE)
  .max(MAX_AMOUNT_CENTS, BUDGET_MESSAGE);
const activationCountSchema = z
  .int(ACTIVATION_COUNT_MESSAGE)
  .min(1, ACTIVATION_COUNT_MESSAGE)
  .max(MAX_ACTIVATION_COUNT, ACTIVATION_COUNT_MESSAGE);
/** Accepts "5000", "5,000", "5 000" and "5000.0". Empty text is no limit. */
const activationCountTextSchema = z
  .string()
  .trim()
  .regex(
    /^((\d+|[1-9]\d{0,2}([,\s]\d{3})+)([.,]00?)?)?$/,
    ACTIVATION_COUNT_MESSAGE,
  )
  .transform(text =>
    text ? parseInt(text.replace(/[,\s](?=\d{3})/g, ''), 10) : null,
  )
  .pipe(activationCountSchema.nullable());

/** Accepts an instant, or a calendar date that `convertDate` converts to one. */
function createBoundarySchema(
  convertDate: (date: string) => string,
): z.ZodType<string, string> {
  return z
    .string()
    .max(40, DATE_MESSAGE)
    .transform(value => {
      if (calendarDateSchema.safeParse(value).success) {
        return convertDate(value);
      }
      return zonedTimeSchema.safeParse(value).success &&
        calendarDateSchema.safeParse(value.split('T')[0]).success
        ? new Date(value).toISOString()
        : null;
    })
    .pipe(z.string(DATE_MESSAGE))
    .pipe(instantSchema);
}

export const receiptIdentifierSchema = z
  .object({
    retailerId: retailerIdSchema,
    kind: z.enum(['alias', 'item_number'], 'Choose how to match'),
    value: z
      .string()
      .trim()
      .min(1, 'Enter it as the receipt prints it')
      .max(200, 'Use at most 200 characters'),
  })
  .refine(({kind, value}) => kind === 'alias' || /^[\dA-Z -]*$/i.test(value), {
    path: ['value'],
    error: 'An item number has only digits, letters and hyphens',
  });
export type ReceiptIdentifier = z.infer<typeof receiptIdentifierSchema>;

const receiptIdentifiersSchema = z
  .array(receiptIdentifierSchema)
  .max(MAX_RECEIPT_IDENTIFIER_COUNT);

const offerFields = {
  externalId: externalIdSchema,
  title: createLineSchema(120, 'Enter a title'),
  brand: createLineSchema(60)
    .nullable()
    .transform(brand => brand || null),
  category: z.enum(OFFER_CATEGORIES, 'Choose a category'),
  imageKey: idSchema.nullable(),
  productBarcodes: z
    .array(gtinSchema)
    .overwrite(barcodes => [...new Set(barcodes)])
    .max(MAX_BARCODE_COUNT, `Enter at most ${MAX_BARCODE_COUNT} barcodes`),
  amountCents: z
    .int(AMOUNT_MESSAGE)
    .min(1, AMOUNT_MESSAGE)
    .max(MAX_OFFER_AMOUNT_CENTS, AMOUNT_MESSAGE),
  minQuantity: countSchema,
  maxPerUser: countSchema,
  retailerIds: z
    .array(idSchema)
    .overwrite(ids => [...new Set(ids)])
    .min(1, 'Choose at least one retailer')
    .max(MAX_RETAILER_COUNT),
  regions: marketsSchema,
  cashBack: z.boolean(),
  couponCode: createLineSchema(40)
    .regex(/^[ -~]*$/, 'A barcode cannot hold accents or special symbols')
    .refine(
      code => !/^\d([.,]\d+)?E\+\d+$/i.test(code),
      'A spreadsheet rounded this code through scientific notation. Format the column as Text and enter it again',
    )
    .nullable()
    .transform(code => code || null),
  terms: z
    .string()
    .overwrite(terms => terms.replace(/\r\n?/g, '\n').trim())
    .max(2000, 'Use at most 2,000 characters'),
  startsAt: createBoundarySchema(getDayStartInstant),
  endsAt: createBoundarySchema(getDayEndInstant),
  // An update that omits one of the next three keeps the stored value.
  reviewMode: z.enum(REVIEW_MODES, 'Enter Manual or Automatic').optional(),
  budgetCents: budgetSchema.nullish(),
  maxActivationCount: activationCountSchema.nullish(),
  /** Added to the stored identifiers, so that a save keeps those that reviewers added. */
  receiptTerms: receiptIdentifiersSchema,
};

export type OfferInput = z.output<z.ZodObject<typeof offerFields>>;

const offerChecks = [
  z.refine<OfferInput>(({cashBack, couponCode}) => !cashBack || !couponCode, {
    path: ['couponCode'],
    error: 'A cash-back offer has no coupon code',
    when: requireValidFields('cashBack', 'couponCode'),
  }),
  z.refine<OfferInput>(({cashBack, couponCode}) => cashBack || couponCode, {
    path: ['couponCode'],
    error: 'Enter the code that the cashier scans',
    when: requireValidFields('cashBack', 'couponCode'),
  }),
  // Whole days overlap across time zones, so the instants alone would accept an end one day before the start.
  z.refine<OfferInput>(
    ({startsAt, endsAt}) =>
      startsAt <= endsAt &&
      getOfferStartDate(startsAt, 'Pacific/Honolulu') <=
        getOfferEndDate(endsAt, 'UTC'),
    {
      path: ['endsAt'],
      error: DATE_ORDER_MESSAGE,
      when: requireValidFields('startsAt', 'endsAt'),
    },
  ),
];

export const offerInputSchema = z.object(offerFields).check(...offerChecks);

export const offerUpdateSchema = offerInputSchema.safeExtend({
  /** The revision that was edited. A save over a later one is refused. */
  revision: z.int(),
  removedReceiptTerms: receiptIdentifiersSchema,
});
export type OfferUpdate = z.output<typeof offerUpdateSchema>;

/** The same rules for values that are typed into a form or a spreadsheet. */
export const offerFormSchema = z
  .object({
    ...offerFields,
    productBarcodes: barcodeListSchema.pipe(offerFields.productBarcodes),
    amountCents: z
      .string()
      .transform(parseAmountCents)
      .pipe(offerFields.amountCents),
    minQuantity: countTextSchema,
    maxPerUser: countTextSchema,
    /** Null is an explicit "No limit"; empty text is refused. */
    budgetCents: z
      .string()
      .transform(parseAmountCents)
      .pipe(budgetSchema)
      .nullable(),
    maxActivationCount: activationCountTextSchema,
  })
  .check(...offerChecks);

export const catalogOfferSchema = offerSchema.extend({
  /** Null if the offer's id, if it has one, is stored only as a hash. */
  externalId: z.string().nullable(),
  couponCode: z.string().nullable(),
  revision: z.int(),
  phase: z.enum(OFFER_PHASES),
  /** True in phase `ended` too, while shoppers keep a version with a later last day. */
  isEndable: z.boolean(),
  activationCount: z.int(),
  maxActivationCount: z.int().nullable(),
  /** True once the activations have reached `maxActivationCount`. */
  isFull: z.boolean(),
  redemptionCount: z.int(),
  budgetCents: z.int().nullable(),
  /** Credits, pending ones included, less reversals. */
  costCents: z.int(),
  inReviewCents: z.int(),
  /** The cost if every shopper who has activated the offer redeems it to their limit. */
  worstCaseCents: z.int(),
});
export type CatalogOffer = z.infer<typeof catalogOfferSchema>;

export const catalogOfferDetailSchema = catalogOfferSchema.extend({
  /** The activations that keep an earlier version. */
  earlierActivationCount: z.int(),
  receiptTerms: z.array(
    z.object({...receiptIdentifierSchema.shape, value: z.string()}),
  ),
});
export type CatalogOfferDetail = z.infer<typeof catalogOfferDetailSchema>;
