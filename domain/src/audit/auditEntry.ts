import {z} from 'zod';
import {idSchema, instantSchema} from '../common';
import {dateRangeQuerySchema} from '../reports';
import {staffSearchSchema} from '../shoppers';

export const AUDIT_PAGE_SIZE = 50;

export const auditFilterSchema = dateRangeQuerySchema.extend({
  /** A subject's id, or a user's id or whole e-mail address. A user stands for their receipts, payouts and tickets too. */
  search: staffSearchSchema,
  staffUserId: idSchema.optional(),
  action: z.string().max(100).optional(),
});
export type AuditFilter = z.infer<typeof auditFilterSchema>;

export const auditEntrySchema = z.object({
  id: z.int(),
  /** Null for the server or an operator's command. */
  staffUserId: idSchema.nullable(),
  /** Also null once that account is deleted. */
  staffEmail: z.string().nullable(),
  action: z.string(),
  subjectId: z.string(),
  /** Set if the subject is an existing account. */
  subjectEmail: z.string().nullable(),
  details: z.record(z.string(), z.unknown()),
  createdAt: instantSchema,
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
