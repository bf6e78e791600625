import {z} from 'zod';

/**
 * The `details.reason` of a 401: the session lapsed or is unknown, the user ended it,
 * or its account is gone. An unrecognized value counts as `expired`, which loses nothing.
 */
export const sessionEndReasonSchema = z
  .enum(['expired', 'revoked', 'deleted'])
  .catch('expired');
export type SessionEndReason = z.infer<typeof sessionEndReasonSchema>;
