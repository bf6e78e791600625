import {forEachInSteps} from '@cartpenny/domain';
import {runInSlices} from '../../utils/runInSlices';

export interface FeedChanges<Row> {
  /** All records that now pass the filter. */
  records: Row[];
  addedRecords: Row[];
  /** Includes the previous object of a changed record. */
  removedRecords: Row[];
}

/** Tracks which of a feed's records pass a filter, such as being current, at a constant cost per change. */
export class FeedView<Row extends {id: string}> {
  private readonly recordsById = new Map<string, Row>();
  private readonly visibleRecordsById = new Map<string, Row>();
  private readonly addedRecords = new Set<Row>();
  private readonly removedRecords = new Set<Row>();

  constructor(private isVisible: (record: Row) => boolean) {}

  countVisibleRecords(): number {
    return this.visibleRecordsById.size;
  }

  setRecord(id: string, record: Row | undefined): void {
    if (record) {
      this.recordsById.set(id, record);
    } else {
      this.recordsById.delete(id);
    }
    this.filterRecord(id);
  }

  /** Filters the first slice of the records synchronously. */
  setFilter(isVisible: (record: Row) => boolean): Promise<void> {
    this.isVisible = isVisible;
    return runInSlices(
      forEachInSteps(this.recordsById.keys(), id => this.filterRecord(id)),
    );
  }

  /** Returns the changes since the previous call, or null if there are none. */
  takeChanges(): FeedChanges<Row> | null {
    if (this.addedRecords.size + this.removedRecords.size === 0) {
      return null;
    }
    const changes = {
      records: Array.from(this.visibleRecordsById.values()),
      addedRecords: Array.from(this.addedRecords),
      removedRecords: Array.from(this.removedRecords),
    };
    this.addedRecords.clear();
    this.removedRecords.clear();
    return changes;
  }

  private filterRecord(id: string): void {
    const storedRecord = this.recordsById.get(id);
    const record =
      storedRecord && this.isVisible(storedRecord) ? storedRecord : undefined;
    const previousRecord = this.visibleRecordsById.get(id);
    if (record === previousRecord) {
      return;
    }
    if (previousRecord && !this.addedRecords.delete(previousRecord)) {
      this.removedRecords.add(previousRecord);
    }
    if (!record) {
      this.visibleRecordsById.delete(id);
      return;
    }
    this.visibleRecordsById.set(id, record);
    if (!this.removedRecords.delete(record)) {
      this.addedRecords.add(record);
    }
  }
}
