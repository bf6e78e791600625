import {z} from 'zod';
import {idSchema} from '../common';
import {retailerSchema} from '../offers';
import {createLineSchema, marketsSchema, splitList} from './fields';

/** Converts "#2a6f37", "2A6F37" and "#fa0" to six upper-case digits after "#", and empty text to null. */
const colorSchema = z
  .string()
  .trim()
  .regex(/^(#?[\dA-F]{6}|#[\dA-F]{3})?$/i, 'Enter a color like #2A6F37')
  .transform(text => {
    const digits = text.replace('#', '').toUpperCase();
    return digits
      ? `#${digits.length === 3 ? digits.replace(/./g, '$&$&') : digits}`
      : null;
  });

export const retailerInputSchema = z.object({
  name: createLineSchema(80).regex(/[^\s!-/:-@[-`{-~]/, 'Enter a name'),
  regions: marketsSchema,
  aliases: z
    .array(createLineSchema(80, 'Enter a name'))
    .overwrite(aliases => [...new Set(aliases)])
    .max(50, 'Enter at most 50 other names'),
  // An update that omits one of the next two keeps the stored value.
  logoKey: idSchema.nullish(),
  color: colorSchema.nullish(),
});
export type RetailerInput = z.output<typeof retailerInputSchema>;

export const retailerFormSchema = retailerInputSchema.extend({
  aliases: z.string().transform((text, context) => {
    // An issue must address the text field, not an index of the list.
    const {data, error} = retailerInputSchema.shape.aliases.safeParse(
      splitList(text),
    );
    error?.issues.forEach(({message}) => context.addIssue(message));
    return data ?? z.NEVER;
  }),
});

export const catalogRetailerSchema = retailerSchema.extend({
  aliases: z.array(z.string()),
  storeCount: z.int(),
});
export type CatalogRetailer = z.infer<typeof catalogRetailerSchema>;
