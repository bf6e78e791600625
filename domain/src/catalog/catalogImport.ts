import {sum} from 'es-toolkit/math/sum';
import {mapValues} from 'es-toolkit/object/mapValues';
import {z} from 'zod';
import {formatCount, idSchema, instantSchema} from '../common';
import {
  CONFLICT_KINDS,
  importErrorSchema,
  type RowOutcome,
} from './importPreview';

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

const skipReasonSchema = z.enum([
  'unknownRetailer',
  'noCoordinates',
  'duplicate',
  'declined',
]);
export type SkipReason = z.infer<typeof skipReasonSchema>;

export const SKIP_REASON_LABELS: Record<SkipReason, string> = {
  unknownRetailer: 'unknown retailer',
  noCoordinates: 'no usable coordinates',
  duplicate: 'same as an earlier row',
  declined: 'your choice',
};

const importResultSchema = z.object({
  rowCount: z.int(),
  createdCount: z.int(),
  updatedCount: z.int(),
  unchangedCount: z.int(),
  skippedCounts: z.partialRecord(skipReasonSchema, z.int()),
  undecidedCounts: z.partialRecord(z.enum(CONFLICT_KINDS), z.int()).optional(),
  /** The rows that have errors. */
  invalidCount: z.int().optional(),
  ignoredColumns: z.array(z.string()),
  /** A workbook's other visible sheets. */
  ignoredSheets: z.array(z.string()).optional(),
  /** A hash of what each row does to the catalog. Absent if the file has errors. */
  previewId: z.string().optional(),
  /** True if the import was refused because `previewId` is not the expected one. */
  isPreviewOutdated: z.boolean().optional(),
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

export function countRowOutcomes(
  result: ImportResult,
): Record<RowOutcome, number> {
  return {
    invalid: result.invalidCount ?? 0,
    undecided: sum(Object.values(result.undecidedCounts ?? {})),
    updated: result.updatedCount,
    created: result.createdCount,
    skipped: sum(Object.values(result.skippedCounts)),
    unchanged: result.unchangedCount,
  };
}

export type ImportStatus =
  'invalid' | 'outdated' | 'undecided' | 'checked' | 'saved';

export function getImportStatus(
  result: ImportResult,
  isDryRun: boolean,
): ImportStatus {
  if (result.isPreviewOutdated) {
    return 'outdated';
  }
  if (countRowOutcomes(result).undecided > 0) {
    return 'undecided';
  }
  if (result.errorCount > 0) {
    return 'invalid';
  }
  return isDryRun ? 'checked' : 'saved';
}

/** True if the result is a preview that the operator can go on to save. */
export function isConfirmable(
  result: ImportResult,
  isDryRun: boolean,
): result is ImportResult & {previewId: string} {
  return (
    result.previewId !== undefined &&
    getImportStatus(result, isDryRun) !== 'saved'
  );
}

function describeOutcome(result: ImportResult, isDryRun: boolean): string {
  const {created, updated, unchanged, undecided} = mapValues(
    countRowOutcomes(result),
    count => count.toLocaleString('en-US'),
  );
  const counts = `${created} new, ${updated} changed, ${unchanged} unchanged`;
  return {
    invalid: `${formatCount(result.errorCount, 'problem')} found. Nothing was saved.`,
    outdated:
      'The catalog or the file changed after the check. Nothing was saved.',
    undecided: `Checked: ${counts}, ${undecided} to decide. Nothing was saved.`,
    checked: `Checked: ${counts}. Nothing was saved.`,
    saved: `Imported: ${counts}.`,
  }[getImportStatus(result, isDryRun)];
}

function describeIgnoredNames(label: string, names: string[] = []): string[] {
  return names.length > 0 ? [`${label} ignored: ${names.join(', ')}.`] : [];
}

/** Returns the outcome in one sentence, then one line for each kind of omission. */
export function summarizeImport(
  result: ImportResult,
  isDryRun: boolean,
): [outcome: string, ...omissions: string[]] {
  return [
    describeOutcome(result, isDryRun),
    ...skipReasonSchema.options.flatMap(reason => {
      const count = result.skippedCounts[reason];
      return count
        ? `${formatCount(count, 'row')} skipped: ${SKIP_REASON_LABELS[reason]}.`
        : [];
    }),
    ...describeIgnoredNames('Columns', result.ignoredColumns),
    ...describeIgnoredNames('Sheets', result.ignoredSheets),
    ...describeUnbudgetedOffers(result),
  ];
}
