import {z} from 'zod';
import {getCalendarDate, instantSchema} from '../common';

export const ACCOUNT_EXPORT_VERSION = 1;
export const EXPORT_LINK_LIFETIME_DAYS = 7;

export const accountExportSchema = z.object({
  version: z.int(),
  exportedAt: instantSchema,
  /** The user's records, by kind. */
  records: z.record(z.string(), z.array(z.unknown())),
});

export function getExportFileName(exportedAt: Date, timeZone: string): string {
  return `cartpenny-data-${getCalendarDate(exportedAt, timeZone)}.json`;
}
