import {z} from 'zod';
import {retailerSchema} from '../offers';
import {createLineSchema, marketsSchema, splitList} from './fields';

export const retailerInputSchema = z.object({
  name: createLineSchema(80).regex(/[^\s!-/:-@[-`{-~]/, 'Enter a name'),
  regions: marketsSchema,
  aliases: z
    .array(createLineSchema(80, 'Enter a name'))
    .overwrite(aliases => [...new Set(aliases)])
    .max(50, 'Enter at most 50 other names'),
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
