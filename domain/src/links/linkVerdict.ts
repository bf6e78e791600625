import {z} from 'zod';

/** `safe` means absent from the blocklist; `unknown` means that the check did not complete. */
export const linkVerdictSchema = z.enum(['safe', 'unsafe', 'unknown']);
export type LinkVerdict = z.infer<typeof linkVerdictSchema>;
