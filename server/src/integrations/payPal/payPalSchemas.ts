import {z} from 'zod';

export const tokenResponseSchema = z.object({
  access_token: z.string(),
  expires_in: z.number(),
});

export const batchResponseSchema = z.object({
  batch_header: z.object({
    payout_batch_id: z.string().min(1),
    batch_status: z.string(),
  }),
  items: z
    .array(
      z.object({
        payout_item_id: z.string(),
        transaction_status: z.string().optional(),
      }),
    )
    .optional(),
});

const linksSchema = z.array(z.object({href: z.string()})).catch([]);

export const errorResponseSchema = z.object({
  name: z.string(),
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
