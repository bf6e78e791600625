import {
  countRowOutcomes,
  formatCount,
  SKIP_REASON_LABELS,
  type ImportError,
  type ImportResult,
  type PreviewRow,
  type RowOutcome,
  type SkipReason,
  type ConflictKind,
} from '@cartpenny/domain';
import {upperFirst} from 'es-toolkit';
import {createHash} from 'node:crypto';
import {createEmptyResult} from './importResult';

const MAX_REPORTED_ERROR_COUNT = 200;
const LISTED_BATCH_SIZE = 1000;
const PREVIEW_ID_LENGTH = 16;

export interface RowListener {
  /** The number of rows of each outcome to list. */
  maxRowCount: number;
  onRows(rows: PreviewRow[]): Promise<void> | void;
}

/** Called only for a row that is listed. */
export type RowDescriber = () => Omit<PreviewRow, 'outcome'>;

/** Counts and lists what an import does with each row. */
export class ImportReport {
  readonly result = createEmptyResult();
  private readonly previewHash = createHash('sha256');
  private readonly listedCounts = new Map<RowOutcome, number>();
  private readonly unsentRows: PreviewRow[] = [];

  constructor(private readonly listener?: RowListener) {}

  addRow(
    outcome: 'created' | 'updated' | 'unchanged',
    describeRow: RowDescriber,
  ): void {
    this.result[`${outcome}Count`]++;
    this.listRow(outcome, describeRow);
  }

  addSkippedRow(reason: SkipReason, describeRow: RowDescriber): void {
    const counts = this.result.skippedCounts;
    counts[reason] = (counts[reason] ?? 0) + 1;
    this.listRow('skipped', () => ({
      ...describeRow(),
      details: {note: `${upperFirst(SKIP_REASON_LABELS[reason])}.`},
    }));
  }

  addUndecidedRow(kind: ConflictKind, describeRow: RowDescriber): void {
    const counts = (this.result.undecidedCounts ??= {});
    counts[kind] = (counts[kind] ?? 0) + 1;
    this.listRow('undecided', describeRow);
  }

  addInvalidRow(errors: ImportError[], describeRow: RowDescriber): void {
    const {result} = this;
    result.invalidCount = (result.invalidCount ?? 0) + 1;
    result.errorCount += errors.length;
    result.errors.push(
      ...errors.slice(0, MAX_REPORTED_ERROR_COUNT - result.errors.length),
    );
    this.listRow('invalid', () => ({...describeRow(), details: {errors}}));
  }

  /** Makes `previewId` depend on `values`, which must not depend on the operator's choices. */
  addToPreviewId(...values: unknown[]): void {
    this.previewHash.update(JSON.stringify(values));
  }

  get hasFullBatch(): boolean {
    return this.unsentRows.length >= LISTED_BATCH_SIZE;
  }

  async sendRows(): Promise<void> {
    if (this.unsentRows.length > 0) {
      await this.listener?.onRows(this.unsentRows.splice(0));
    }
  }

  /** Returns the final result. An import that must not be saved has an error in it. */
  async finishResult(
    isDryRun: boolean,
    expectedPreviewId?: string,
  ): Promise<ImportResult> {
    await this.sendRows();
    const {rowCount, ignoredColumns, invalidCount, errorCount, errors} =
      this.result;
    if (errorCount > 0) {
      // The other rows' outcomes can change once these are corrected.
      return {
        ...createEmptyResult(),
        rowCount,
        ignoredColumns,
        invalidCount,
        errorCount,
        errors,
      };
    }
    const previewId = this.previewHash
      .digest('hex')
      .slice(0, PREVIEW_ID_LENGTH);
    const result = {...this.result, previewId};
    if (expectedPreviewId !== undefined && expectedPreviewId !== previewId) {
      return refuseImport(
        {...result, isPreviewOutdated: true},
        'The import would no longer do what its check showed',
      );
    }
    const {undecided} = countRowOutcomes(result);
    return undecided > 0 && !isDryRun
      ? refuseImport(
          result,
          `${formatCount(undecided, 'row needs', 'rows need')} your choice`,
        )
      : result;
  }

  private listRow(outcome: RowOutcome, describeRow: RowDescriber): void {
    const listedCount = this.listedCounts.get(outcome) ?? 0;
    if (listedCount < (this.listener?.maxRowCount ?? 0)) {
      this.listedCounts.set(outcome, listedCount + 1);
      this.unsentRows.push({outcome, ...describeRow()});
    }
  }
}

function refuseImport(result: ImportResult, message: string): ImportResult {
  return {
    ...result,
    errorCount: 1,
    errors: [{rowNumber: null, column: null, value: '', message}],
  };
}
