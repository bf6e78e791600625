import {
  findRowChoice,
  type ImportChoices,
  type PreviewRow,
} from '@cartpenny/domain';
import type {
  Conflict,
  ImportScope,
  ParsedRow,
  RowImporter,
  StoredRecord,
} from './fileLayout';
import {getHeading, type FileHeader} from './files/fileHeader';
import type {ImportReport, RowDescriber} from './importReport';
import {calculateChanges, type RecordChanges} from './recordChanges';
import {RecordWriter} from './recordWriter';
import type {RowMatch, RowMatcher} from './rowMatcher';

interface ApplierDependencies {
  header: FileHeader;
  importer: RowImporter;
  scope: ImportScope;
  matcher: RowMatcher;
  report: ImportReport;
  choices: ImportChoices;
}

/** Turns matches and the operator's choices into reported outcomes and writes. */
export class MatchApplier {
  private readonly chosenRowNumbersById = new Map<string, number>();

  constructor(private readonly dependencies: ApplierDependencies) {}

  async applyMatches(matches: RowMatch[]): Promise<void> {
    const {header, importer, scope, report} = this.dependencies;
    const writer = new RecordWriter(header.layout, importer, scope);
    for (const {row, stored, conflict, describedRecord} of matches) {
      const update = this.compareRow(row, stored);
      const idMove = this.compareRow(row, describedRecord);
      report.addToPreviewId(
        row.rowNumber,
        row.digest,
        conflict?.message,
        [update, idMove].map(
          option => option && [option.stored.id, option.changes, option.note],
        ),
      );
      if (conflict) {
        this.applyChoice(writer, row, conflict, update!, idMove);
      } else {
        this.applyRow(writer, row, update);
      }
    }
    const {errorCount, undecidedCounts} = report.result;
    if (!scope.isDryRun && errorCount === 0 && !undecidedCounts) {
      await writer.writeBatch();
    }
  }

  private compareRow(
    {record}: ParsedRow,
    stored: StoredRecord | undefined,
  ): RecordChanges | undefined {
    const {header, importer, scope} = this.dependencies;
    return (
      stored &&
      calculateChanges(
        header,
        scope.retailerNames,
        stored,
        record,
        importer.planUpdate(stored, record),
      )
    );
  }

  private applyChoice(
    writer: RecordWriter,
    row: ParsedRow,
    {kind, message}: Conflict,
    update: RecordChanges,
    idMove: RecordChanges | undefined,
  ): void {
    const {choices, report} = this.dependencies;
    const choice = findRowChoice(choices, kind, row.rowNumber);
    if (choice === 'skip') {
      report.addSkippedRow('declined', this.createDescriber(row));
      return;
    }
    const chosenUpdate = choice === 'add' ? idMove : update;
    const refusal = chosenUpdate && this.findChoiceRefusal(chosenUpdate);
    if (!choice || refusal) {
      const sentences = [
        message,
        idMove &&
          "This row's offer is in the catalog too, so adding it only moves the id there.",
        refusal,
      ];
      report.addUndecidedRow(
        kind,
        this.createDescriber(row, {
          conflictKind: kind,
          note: sentences.filter(Boolean).join(' '),
          changes: update.changes,
        }),
      );
      return;
    }
    if (choice === 'add' && update.stored.importKey === row.record.importKey) {
      writer.releaseKey(row.record.importKey);
    }
    if (chosenUpdate) {
      this.chosenRowNumbersById.set(chosenUpdate.stored.id, row.rowNumber);
    }
    this.applyRow(writer, row, chosenUpdate);
  }

  private findChoiceRefusal({
    stored,
    refusal,
  }: RecordChanges): string | undefined {
    const otherRowNumber =
      this.chosenRowNumbersById.get(stored.id) ??
      this.dependencies.matcher.findMatchedRowNumber(stored);
    return otherRowNumber
      ? `Row ${otherRowNumber} already updates that record, so this row cannot.`
      : refusal && `${refusal.message}.`;
  }

  /** Creates a record unless `update` is given. */
  private applyRow(
    writer: RecordWriter,
    row: ParsedRow,
    update: RecordChanges | undefined,
  ): void {
    const {header, importer, report} = this.dependencies;
    if (!update) {
      writer.createRecord(row.record);
      importer.onPlan?.(row.record);
      report.addRow('created', this.createDescriber(row));
    } else if (update.refusal) {
      const {field, message} = update.refusal;
      const column = getHeading(header, field);
      report.addInvalidRow(
        [{rowNumber: row.rowNumber, column, value: '', message}],
        this.createDescriber(row),
      );
    } else {
      const {stored, patch, changes, note} = update;
      const record = {...stored, ...patch};
      writer.updateRecord(row.record, update);
      importer.onPlan?.(record);
      report.addRow(
        changes.length > 0 ? 'updated' : 'unchanged',
        this.createDescriber({...row, record}, {changes, note}),
      );
    }
  }

  private createDescriber(
    {rowNumber, record}: {rowNumber: number; record: object},
    details: PreviewRow['details'] = {},
  ): RowDescriber {
    const {header, scope} = this.dependencies;
    return () => ({
      rowNumber,
      ...header.layout.describeRecord(record, scope.retailerNames),
      details,
    });
  }
}
