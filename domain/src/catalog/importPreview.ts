import {z} from 'zod';

/** An upload lists this many rows of each outcome, and counts the rest. */
export const MAX_LISTED_IMPORT_ROW_COUNT = 50_000;

export const ROW_OUTCOME_LABELS = {
  invalid: 'Rows with problems',
  undecided: 'To decide',
  updated: 'Changed',
  created: 'New',
  skipped: 'Ignored',
  unchanged: 'Unchanged',
} as const;
export type RowOutcome = keyof typeof ROW_OUTCOME_LABELS;
export const ROW_OUTCOMES = Object.keys(ROW_OUTCOME_LABELS) as RowOutcome[];

/** The reasons that a valid row waits for the operator's choice. */
export const CONFLICT_KINDS = [
  'duplicate',
  'reusedId',
  'removedRegion',
] as const;
export type ConflictKind = (typeof CONFLICT_KINDS)[number];

export const ROW_CHOICES = ['update', 'add', 'skip'] as const;
export type RowChoice = (typeof ROW_CHOICES)[number];

export const CHOICES_BY_CONFLICT_KIND: Record<
  ConflictKind,
  readonly RowChoice[]
> = {
  duplicate: ROW_CHOICES,
  reusedId: ROW_CHOICES,
  removedRegion: ['update', 'skip'],
};

export const importChoicesSchema = z.object({
  byKind: z
    .partialRecord(z.enum(CONFLICT_KINDS), z.enum(ROW_CHOICES))
    .optional(),
  /** Overrides `byKind`. */
  byRowNumber: z
    .record(z.string().regex(/^\d{1,7}$/), z.enum(ROW_CHOICES))
    .optional(),
});
export type ImportChoices = z.infer<typeof importChoicesSchema>;

export function findRowChoice(
  {byKind, byRowNumber}: ImportChoices,
  kind: ConflictKind,
  rowNumber: number,
): RowChoice | undefined {
  const choice = byRowNumber?.[rowNumber] ?? byKind?.[kind];
  return CHOICES_BY_CONFLICT_KIND[kind].find(allowed => allowed === choice);
}

export const importErrorSchema = z.object({
  /** As a spreadsheet numbers rows; null for an error in the whole file. */
  rowNumber: z.int().nullable(),
  /** The file's own heading. */
  column: z.string().nullable(),
  value: z.string(),
  message: z.string(),
});
export type ImportError = z.infer<typeof importErrorSchema>;

const valueChangeSchema = z.object({
  column: z.string(),
  oldValue: z.string(),
  newValue: z.string(),
});
export type ValueChange = z.infer<typeof valueChangeSchema>;

export const previewRowSchema = z.object({
  rowNumber: z.int(),
  outcome: z.enum(ROW_OUTCOMES),
  title: z.string(),
  description: z.string(),
  details: z.object({
    /** Why the row is ignored or undecided, or what it leaves unchanged. */
    note: z.string().optional(),
    /** In an undecided row, the changes that `update` makes. */
    changes: z.array(valueChangeSchema).optional(),
    conflictKind: z.enum(CONFLICT_KINDS).optional(),
    errors: z.array(importErrorSchema).optional(),
  }),
});
export type PreviewRow = z.infer<typeof previewRowSchema>;
