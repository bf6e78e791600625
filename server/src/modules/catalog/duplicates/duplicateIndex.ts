import {sql, type SelectQueryBuilder} from 'kysely';
import type {Database} from '../../../database/schema';
import type {RecordId} from '../catalogRepository';

const FETCH_ROW_COUNT = 2000;
/** Bounds the comparisons for one record. */
const MAX_RECORD_COUNT_PER_KEY = 500;

/** How surely two records are the same one. From `clear` up, an import does not ask. */
export const MATCH_LEVELS = {none: 0, likely: 1, clear: 2, exact: 3} as const;

export type Interval = [min: number, max: number];

/** The part of a table that can hold duplicates: some retailers, and an interval of time or latitude. */
export interface SearchScope {
  retailerIds: string[];
  interval: Interval;
}

export interface DuplicateRules<Values, Stored extends Values & RecordId> {
  getScope(values: Values): SearchScope;
  selectCandidates(
    database: Database,
    scope: SearchScope,
  ): Pick<SelectQueryBuilder<object, never, Stored>, 'execute'>;
  /** Two records are compared only if they share one of these keys. */
  listIndexKeys(values: Values): string[];
  /** Returns one of `MATCH_LEVELS`. */
  compareRecords(values: Values, stored: Stored): number;
}

export interface DuplicateMatch<Stored> {
  stored: Stored;
  level: number;
}

/** True if the intervals share over half of the shorter one. Consecutive weeks often share a day. */
export function isMostlyOverlapping(left: Interval, right: Interval): boolean {
  return (
    2 * (Math.min(left[1], right[1]) - Math.max(left[0], right[0])) >
    Math.min(left[1] - left[0], right[1] - right[0])
  );
}

/** Finds the stored records that new ones resemble. Call `extendScope` for each new record, then `loadCandidates`. */
export class DuplicateIndex<Values, Stored extends Values & RecordId> {
  private readonly retailerIds = new Set<string>();
  private interval: Interval = [Infinity, -Infinity];
  private readonly recordsByKey = new Map<string, Stored[]>();

  constructor(private readonly rules: DuplicateRules<Values, Stored>) {}

  get isEmpty(): boolean {
    return this.recordsByKey.size === 0;
  }

  extendScope(values: Values): void {
    const {retailerIds, interval} = this.rules.getScope(values);
    retailerIds.forEach(id => this.retailerIds.add(id));
    this.interval = [
      Math.min(this.interval[0], interval[0]),
      Math.max(this.interval[1], interval[1]),
    ];
  }

  /** Reads through a cursor, because `excludedIds` usually covers most of the scope. */
  async loadCandidates(
    transaction: Database,
    excludedIds: ReadonlySet<string>,
  ): Promise<void> {
    if (this.retailerIds.size === 0) {
      return;
    }
    const query = this.rules.selectCandidates(transaction, {
      retailerIds: [...this.retailerIds],
      interval: this.interval,
    });
    await sql`declare candidates no scroll cursor for ${query}`.execute(
      transaction,
    );
    let rows: Stored[];
    do {
      ({rows} =
        await sql<Stored>`fetch ${sql.lit(FETCH_ROW_COUNT)} from candidates`.execute(
          transaction,
        ));
      rows
        .filter(({id}) => !excludedIds.has(id))
        .forEach(stored => this.addRecord(stored));
    } while (rows.length === FETCH_ROW_COUNT);
    await sql`close candidates`.execute(transaction);
  }

  /** Returns the best match first. */
  findMatches(values: Values): DuplicateMatch<Stored>[] {
    const candidates = this.rules
      .listIndexKeys(values)
      .flatMap(key => this.recordsByKey.get(key) ?? []);
    return [...new Set(candidates)]
      .map(stored => ({
        stored,
        level: this.rules.compareRecords(values, stored),
      }))
      .filter(({level}) => level > MATCH_LEVELS.none)
      .sort(
        (left, right) =>
          right.level - left.level ||
          left.stored.id.localeCompare(right.stored.id),
      );
  }

  private addRecord(stored: Stored): void {
    for (const key of this.rules.listIndexKeys(stored)) {
      const records = this.recordsByKey.get(key);
      if (!records) {
        this.recordsByKey.set(key, [stored]);
      } else if (records.length < MAX_RECORD_COUNT_PER_KEY) {
        records.push(stored);
      }
    }
  }
}
