import {z} from 'zod';
import {parseAmountCents} from '../common';
import {itemFieldsSchema, MAX_ITEM_QUANTITY} from './list';

const {text, quantity, note} = itemFieldsSchema.shape;

export const itemFormSchema = z.object({
  text,
  quantity: z
    .string()
    .transform(Number)
    .refine(
      value => quantity.safeParse(value).success,
      `Enter a whole number from 1 to ${MAX_ITEM_QUANTITY}`,
    ),
  note: z
    .string()
    .transform(value => value.trim() || null)
    .pipe(note),
  priceCents: z
    .string()
    .refine(
      value => !value.trim() || parseAmountCents(value) !== null,
      'Enter a price, like 3.49',
    )
    .transform(value => parseAmountCents(value)),
  retailerId: z.string().nullable(),
  aisleId: z.string().nullable(),
  barcode: z.string().nullable(),
  /** How many rows to move the item down. */
  rowOffset: z.int(),
});
export type ItemFormInput = z.input<typeof itemFormSchema>;
export type ItemFormOutput = z.output<typeof itemFormSchema>;
