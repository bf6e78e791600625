import {z} from 'zod';
import {userSchema} from '../auth';
import {
  calendarDateSchema,
  hasVisibleText,
  idSchema,
  instantSchema,
} from '../common';
import {suspensionSchema} from '../corrections';
import {payoutAccountSchema, staffPayoutSchema} from '../payouts';
import {receiptStatusSchema} from '../receipts';
import {balanceSchema, rewardEntrySchema} from '../rewards';
import {ticketSummarySchema} from '../tickets';

export const MAX_STAFF_SEARCH_LENGTH = 254;
export const MAX_SHOPPER_RESULT_COUNT = 25;
export const SHOPPER_SECTION_PAGE_SIZE = 10;
const MAX_NOTE_LENGTH = 2000;

export const staffSearchSchema = z
  .string()
  .trim()
  .max(MAX_STAFF_SEARCH_LENGTH)
  .default('');

export const shopperSearchSchema = z.object({search: staffSearchSchema});

const shopperProfileSchema = userSchema.omit({isUS: true});

export const shopperResultsSchema = z.object({
  shoppers: z.array(
    shopperProfileSchema.extend({
      isSuspended: z.boolean(),
      /** Pending plus available. */
      balanceCents: z.int(),
    }),
  ),
  hasMore: z.boolean(),
  /** The deleted accounts that had the destination or id. */
  deletedAccountCount: z.int(),
});
export type ShopperResults = z.infer<typeof shopperResultsSchema>;
export type ShopperSummary = ShopperResults['shoppers'][number];

export const noteFormSchema = z.object({
  text: z
    .string()
    .trim()
    .refine(hasVisibleText, 'Write a note')
    .max(MAX_NOTE_LENGTH, 'Use 2,000 characters or fewer'),
});

const accountRelationSchema = z.enum([
  'destination',
  'mailbox',
  'image',
  'purchase',
]);
export type AccountRelation = z.infer<typeof accountRelationSchema>;

const relatedAccountSchema = z.object({
  /** Null for the deleted accounts whose receipts match, which cannot be told apart. */
  userId: idSchema.nullable(),
  /** Null for a deleted account. */
  email: z.string().nullable(),
  isSuspended: z.boolean(),
  relations: z.array(accountRelationSchema),
});
export type RelatedAccount = z.infer<typeof relatedAccountSchema>;

const pageIndexSchema = z.coerce
  .number<number>()
  .int()
  .min(0)
  .max(10_000)
  .default(0);

/** The index of each section's page. */
export const shopperRecordQuerySchema = z.object({
  entriesPage: pageIndexSchema,
  receiptsPage: pageIndexSchema,
  activationsPage: pageIndexSchema,
  payoutsPage: pageIndexSchema,
  ticketsPage: pageIndexSchema,
  notesPage: pageIndexSchema,
});
export type ShopperRecordQuery = z.infer<typeof shopperRecordQuerySchema>;

/** One page of a section, newest first. */
export interface RecordSection<Row> {
  rows: Row[];
  totalCount: number;
}

function createSectionSchema<Row extends z.ZodType>(
  rowSchema: Row,
): z.ZodObject<{rows: z.ZodArray<Row>; totalCount: z.ZodInt}> {
  return z.object({rows: z.array(rowSchema), totalCount: z.int()});
}

export const shopperRecordSchema = shopperProfileSchema.extend({
  lastContactAt: instantSchema.nullable(),
  suspension: suspensionSchema.nullable(),
  balance: balanceSchema,
  payoutAccount: payoutAccountSchema.nullable(),
  relatedAccounts: z.array(relatedAccountSchema),
  entries: createSectionSchema(rewardEntrySchema.omit({payout: true})),
  receipts: createSectionSchema(
    z.object({
      id: idSchema,
      retailerName: z.string().nullable(),
      purchaseDate: calendarDateSchema,
      totalCents: z.int().nullable(),
      status: receiptStatusSchema,
      rejectReason: z.string().nullable(),
      /** Without reversed credits. */
      creditedCents: z.int(),
      submittedAt: instantSchema,
    }),
  ),
  activations: createSectionSchema(
    z.object({
      /** The offer's id. */
      id: idSchema,
      title: z.string(),
      amountCents: z.int(),
      cashBack: z.boolean(),
      creditCount: z.int(),
      activatedAt: instantSchema,
    }),
  ),
  payouts: createSectionSchema(staffPayoutSchema),
  tickets: createSectionSchema(
    ticketSummarySchema.pick({
      id: true,
      status: true,
      excerpt: true,
      updatedAt: true,
    }),
  ),
  notes: createSectionSchema(
    z.object({
      id: idSchema,
      /** Null once the author's account is deleted. */
      authorEmail: z.string().nullable(),
      text: z.string(),
      createdAt: instantSchema,
    }),
  ),
});
export type ShopperRecord = z.infer<typeof shopperRecordSchema>;

export type RecordSectionName =
  'entries' | 'receipts' | 'activations' | 'payouts' | 'tickets' | 'notes';
export type RecordRow<Name extends RecordSectionName> =
  ShopperRecord[Name]['rows'][number];
