import {z} from 'zod';

const optionalTextSchema = z.string().nullable().catch(null);

export const tokenResponseSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
});

const linksSchema = z.array(z.object({href: z.string()})).catch([]);

export const errorResponseSchema = z.object({
  name: z.string(),
  debug_id: optionalTextSchema,
  details: z
    .array(
      z.object({
        field: z.string().catch(''),
        issue: z.string().catch(''),
        link: linksSchema,
        links: linksSchema,
      }),
    )
    .catch([]),
  links: linksSchema,
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

export const batchResponseSchema = z.object({
  batch_header: z.object({
    payout_batch_id: z.string().min(1),
    batch_status: z.string(),
    errors: errorResponseSchema.nullable().catch(null),
  }),
  items: z
    .array(
      z.object({
        payout_item_id: z.string(),
        transaction_id: optionalTextSchema,
        transaction_status: z.string().optional(),
        errors: errorResponseSchema.nullable().catch(null),
        payout_item: z
          .object({
            sender_item_id: z.string(),
            amount: z.object({value: z.string()}),
            receiver: z.string(),
            recipient_wallet: optionalTextSchema,
          })
          .nullable()
          .catch(null),
      }),
    )
    .optional(),
});

export const transactionPageSchema = z.object({
  transaction_details: z.array(
    z.object({
      transaction_info: z.object({
        transaction_id: z.string(),
        transaction_event_code: z.string(),
        transaction_status: z.string(),
        transaction_amount: z.object({value: z.string()}),
        custom_field: optionalTextSchema,
        paypal_reference_id: optionalTextSchema,
      }),
    }),
  ),
  last_refreshed_datetime: z.coerce.date(),
  total_pages: z.int(),
});
export type TransactionPage = z.infer<typeof transactionPageSchema>;
