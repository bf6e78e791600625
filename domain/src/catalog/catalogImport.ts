import {z} from 'zod';
import {formatCount, idSchema, instantSchema} from '../common';

export const MAX_IMPORT_BYTE_SIZE = 64 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 1_000_000;

export const IMPORT_KINDS = [
  'retailers',
  'offers',
  'stores',
  'circulars',
] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** The orders of a numeric date that ends in its year. */
export const DATE_ORDERS = ['month-first', 'day-first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];
export const DATE_ORDER_LABELS: Record<DateOrder, string> = {
  'month-first': 'month/day/year',
  'day-first': 'day/month/year',
};

const importErrorSchema = z.object({
  /** As a spreadsheet numbers rows; null for an error in the whole file. */
  rowNumber: z.int().nullable(),
  /** The file's own heading. */
  column: z.string().nullable(),
  value: z.string(),
  message: z.string(),
});
export type ImportError = z.infer<typeof importErrorSchema>;

const skipReasonSchema = z.enum([
  'unknownRetailer',
  'noCoordinates',
  'duplicate',
]);
export type SkipReason = z.infer<typeof skipReasonSchema>;

const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  unknownRetailer: 'unknown retailer',
  noCoordinates: 'no usable coordinates',
  duplicate: 'same as an earlier row',
};

const importResultSchema = z.object({
  rowCount: z.int(),
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  skippedCounts: z.record(skipReasonSchema, z.int()),
  ignoredColumns: z.array(z.string()),
  /** The file's cash-back offers that have no budget, with the first titles. Absent if there are none. */
  unbudgetedOffers: z
    .object({count: z.int(), titles: z.array(z.string())})
    .optional(),
  /** Nothing is written unless this is 0. */
  errorCount: z.int(),
  /** The first errors only. */
  errors: z.array(importErrorSchema),
});
export type ImportResult = z.infer<typeof importResultSchema>;

export const catalogImportSchema = z.object({
  id: idSchema,
  kind: z.enum(IMPORT_KINDS),
  fileName: z.string(),
  isDryRun: z.boolean(),
  /** The fraction of the file that has been read, 0 to 1. */
  progress: z.number(),
  /** Null until the import finishes. */
  result: importResultSchema.nullable(),
  createdAt: instantSchema,
});
export type CatalogImport = z.infer<typeof catalogImportSchema>;

function describeUnbudgetedOffers({unbudgetedOffers}: ImportResult): string[] {
  if (!unbudgetedOffers) {
    return [];
  }
  const {count, titles} = unbudgetedOffers;
  const otherCount = count - titles.length;
  const otherText =
    otherCount > 0 ? `; and ${formatCount(otherCount, 'other')}` : '';
  return [
    `${formatCount(count, 'cash-back offer has', 'cash-back offers have')} no budget: ${titles.join('; ')}${otherText}.`,
  ];
}

/** Returns the outcome in one sentence, then one line for each kind of omission. */
export function summarizeImport(
  result: ImportResult,
  isDryRun: boolean,
): [outcome: string, ...omissions: string[]] {
  if (result.errorCount > 0) {
    return [
      `${formatCount(result.errorCount, 'problem')} found. Nothing was saved.`,
    ];
  }
  const [created, updated, unchanged] = [
    result.createdCount,
    result.updatedCount,
    result.unchangedCount,
  ].map(count => count.toLocaleString('en-US'));
  const counts = `${created} new, ${updated} changed, ${unchanged} unchanged`;
  return [
    isDryRun
      ? `Checked: ${counts}. Nothing was saved.`
      : `Imported: ${counts}.`,
    ...skipReasonSchema.options
      .filter(reason => result.skippedCounts[reason] > 0)
      .map(
        reason =>
          `${formatCount(result.skippedCounts[reason], 'row')} skipped: ${SKIP_REASON_LABELS[reason]}.`,
      ),
    ...(result.ignoredColumns.length > 0
      ? [`Columns ignored: ${result.ignoredColumns.join(', ')}.`]
      : []),
    ...describeUnbudgetedOffers(result),
  ];
}
