import {
  DuplicateIndex,
  MATCH_LEVELS,
  type DuplicateMatch,
} from '../duplicates/duplicateIndex';
import {formatDescription} from '../recordDescriptions';
import type {
  Conflict,
  FileLayout,
  ImportScope,
  ParsedRow,
  RowImporter,
  StoredRecord,
} from './fileLayout';
import {RowBuffer} from './rowBuffer';

const MAX_CANDIDATE_COUNT = 10;

export interface RowMatch {
  row: ParsedRow;
  /** The record that the row updates or, with a conflict, may update. */
  stored?: StoredRecord;
  conflict?: Conflict;
  /** For a row whose key belongs to another record: the record that it clearly describes, which `add` updates. */
  describedRecord?: StoredRecord;
}

/** The best row for a stored record. A tie leaves the record to the operator. */
interface Claim {
  rowNumber: number | null;
  level: number;
}

/**
 * Matches rows with stored records: by key while the file is read, and then the remaining rows by
 * resemblance. That must wait for the whole file, because a record that one row names is no duplicate of
 * another row. The matches do not depend on the operator's choices, nor on whether rows are written.
 */
export class RowMatcher {
  private readonly keyMatchedIds = new Set<string>();
  private readonly keyConflictsByRowNumber = new Map<number, RowMatch>();
  private readonly deferredRows: RowBuffer<ParsedRow>;
  private readonly duplicateIndex?: DuplicateIndex<object, StoredRecord>;
  private readonly candidatesByRowNumber = new Map<number, StoredRecord[]>();
  private readonly claimsById = new Map<string, Claim>();

  constructor(
    private readonly layout: FileLayout,
    private readonly importer: RowImporter,
    private readonly scope: ImportScope,
    private readonly hasStoredRecords: boolean,
  ) {
    this.deferredRows = new RowBuffer(scope.transaction);
    this.duplicateIndex =
      layout.duplicateRules && new DuplicateIndex(layout.duplicateRules);
  }

  /** Returns the matches that the keys settle, and defers the other rows. */
  async matchByKey(rows: ParsedRow[]): Promise<RowMatch[]> {
    if (!this.hasStoredRecords) {
      return rows.map(row => ({row}));
    }
    const records = await this.importer.findRecords(
      rows.map(({record}) => record),
    );
    const recordsByKey = new Map(
      records.map(stored => [stored.importKey, stored]),
    );
    const matches: RowMatch[] = [];
    for (const row of rows) {
      const stored = recordsByKey.get(row.record.importKey);
      const conflict =
        stored && this.importer.findConflict?.(stored, row.record);
      if (stored && !conflict) {
        this.keyMatchedIds.add(stored.id);
        matches.push({row, stored});
        continue;
      }
      if (conflict) {
        this.keyConflictsByRowNumber.set(row.rowNumber, {
          row,
          stored,
          conflict,
        });
      }
      this.duplicateIndex?.extendScope(row.record);
      await this.deferredRows.addRow(row);
    }
    return matches;
  }

  /** Yields the deferred rows' matches in batches. Call it after the last `matchByKey`. */
  async *matchDeferredRows(): AsyncGenerator<RowMatch[]> {
    const index = this.duplicateIndex;
    await index?.loadCandidates(this.scope.transaction, this.keyMatchedIds);
    if (index && !index.isEmpty) {
      for await (const rows of this.deferredRows.readBatches()) {
        for (const {rowNumber, record} of rows) {
          // An id that belongs to another product says nothing about this one.
          const values = this.keyConflictsByRowNumber.has(rowNumber)
            ? {...record, externalId: ''}
            : record;
          this.addCandidates(rowNumber, index.findMatches(values));
        }
      }
    }
    for await (const rows of this.deferredRows.readBatches()) {
      yield rows.map(row => this.resolveRow(row));
    }
  }

  /** Returns the number of the row that updates a record with no choice by the operator. */
  findMatchedRowNumber({id}: StoredRecord): number | undefined {
    const rowNumber = this.claimsById.get(id)?.rowNumber;
    return rowNumber && !this.keyConflictsByRowNumber.has(rowNumber)
      ? rowNumber
      : undefined;
  }

  private addCandidates(
    rowNumber: number,
    matches: DuplicateMatch<StoredRecord>[],
  ): void {
    const [best, second] = matches;
    if (!best) {
      return;
    }
    this.candidatesByRowNumber.set(
      rowNumber,
      matches.slice(0, MAX_CANDIDATE_COUNT).map(({stored}) => stored),
    );
    const {stored, level} = best;
    const claimedLevel = this.claimsById.get(stored.id)?.level ?? 0;
    if (
      level >= MATCH_LEVELS.clear &&
      level !== second?.level &&
      level >= claimedLevel
    ) {
      this.claimsById.set(stored.id, {
        rowNumber: level > claimedLevel ? rowNumber : null,
        level,
      });
    }
  }

  private resolveRow(row: ParsedRow): RowMatch {
    const candidates = this.candidatesByRowNumber.get(row.rowNumber) ?? [];
    const claimedRecord = candidates.find(
      ({id}) => this.claimsById.get(id)?.rowNumber === row.rowNumber,
    );
    const keyConflict = this.keyConflictsByRowNumber.get(row.rowNumber);
    if (keyConflict) {
      return {...keyConflict, describedRecord: claimedRecord};
    }
    const similarRecord = candidates.find(
      stored => this.findMatchedRowNumber(stored) === undefined,
    );
    if (claimedRecord || !similarRecord) {
      return {row, stored: claimedRecord};
    }
    const description = this.layout.describeRecord(
      similarRecord,
      this.scope.retailerNames,
    );
    return {
      row,
      stored: similarRecord,
      conflict: {
        kind: 'duplicate',
        message: `Looks like ${formatDescription(description)}, which is already in the catalog.`,
      },
    };
  }
}
