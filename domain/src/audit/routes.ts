import {z} from 'zod';
import type {RouteGroup} from '../api';
import {CSV_DOWNLOAD} from '../reports';
import {auditEntrySchema, auditFilterSchema} from './auditEntry';

export const auditRoutes = {
  searchEntries: {
    summary: 'Search the audit log, newest first',
    method: 'GET',
    path: '/staff/audit-entries',
    access: 'admin',
    query: auditFilterSchema.extend({
      /** The id of the previous page's last entry. */
      cursor: z.coerce.number<number>().int().positive().optional(),
    }),
    response: z.object({
      entries: z.array(auditEntrySchema),
      nextCursor: z.int().nullable(),
      /** Every action in the log, whatever the filter. */
      actions: z.array(z.string()),
    }),
  },
  downloadEntries: {
    summary: 'Download the matching audit entries as CSV',
    method: 'GET',
    path: '/staff/audit-entries.csv',
    access: 'admin',
    query: auditFilterSchema,
    ...CSV_DOWNLOAD,
  },
} satisfies RouteGroup;
