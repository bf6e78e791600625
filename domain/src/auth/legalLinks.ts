import {z} from 'zod';

/** Each address is null unless the operator has configured it. */
export const legalLinksSchema = z.object({
  privacyPolicyUrl: z.string().nullable(),
  termsUrl: z.string().nullable(),
});
