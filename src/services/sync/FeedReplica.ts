import {decodeRecord, forEachInSteps, type FeedPage} from '@cartpenny/domain';
import {Mutex} from 'async-mutex';
import type {z} from 'zod';
import {runInSlices} from '../../utils/runInSlices';
import {waitForMacrotask} from '../../utils/waitForMacrotask';
import type {Database} from '../database/Database';
import {FeedRepository, type FeedRow, type FeedState} from './FeedRepository';

/** A few milliseconds of parsing without a JIT. */
const LOAD_SLICE_SIZE = 200;

interface FeedOptions<Row> {
  feedKey: string;
  recordSchema: z.ZodType<Row>;
  /** Returns the instant or date that a page's `minEndTime` is compared with. */
  getEndTime(record: Row): string;
  fetchPage(cursor: string | undefined): Promise<FeedPage>;
  /** Receives each loaded or downloaded record, and undefined for a removed one. */
  setRecord(id: string, record: Row | undefined): void;
  onPageSaved?(): void;
}

/** Keeps one feed on the device and reports its records. No step handles more than a page of them. */
export class FeedReplica<Row extends {id: string}> {
  /** Null if the device has no page of the feed, and until the first slice is loaded. */
  state: FeedState | null = null;
  private readonly repository: FeedRepository;
  private readonly loadMutex = new Mutex();
  private lastLoadedId = '';
  private isLoaded = false;
  private isClosed = false;

  constructor(
    private readonly database: Database,
    private readonly options: FeedOptions<Row>,
  ) {
    this.repository = new FeedRepository(options.feedKey);
  }

  getCursor(): string | undefined {
    return this.state?.cursor || undefined;
  }

  loadNextSlice(): Promise<void> {
    return this.loadMutex.runExclusive(async () => {
      if (this.isLoaded) {
        return;
      }
      this.state ??= await this.repository.readState(this.database);
      const records = await this.repository.listRecords<Row>(
        this.database,
        this.lastLoadedId,
        LOAD_SLICE_SIZE,
      );
      for (const record of records) {
        this.options.setRecord(record.id, record);
        this.lastLoadedId = record.id;
      }
      this.isLoaded = records.length < LOAD_SLICE_SIZE;
    });
  }

  async loadRemainingSlices(): Promise<void> {
    await this.loadNextSlice();
    while (!this.isLoaded && !this.isClosed) {
      await waitForMacrotask();
      await this.loadNextSlice();
    }
  }

  /** Saves pages until the copy is current, and then records `version`. A slice must have been loaded. */
  async downloadChanges(version: string = ''): Promise<void> {
    let hasMore = true;
    while (hasMore && !this.isClosed) {
      const page = await this.options.fetchPage(this.getCursor());
      await this.loadRemainingSlices();
      await this.applyPage(page, {
        cursor: page.cursor,
        version: page.hasMore ? '' : version,
      });
      hasMore = page.hasMore;
    }
  }

  /** Stops all writes, so that another replica can open the same feed. */
  close(): void {
    this.isClosed = true;
  }

  private async applyPage(page: FeedPage, state: FeedState): Promise<void> {
    const {recordSchema, getEndTime, setRecord, onPageSaved} = this.options;
    const records: Row[] = [];
    const rows: FeedRow[] = [];
    await runInSlices(
      forEachInSteps((page.columns.id ?? []).keys(), index => {
        const record = recordSchema.parse(decodeRecord(page.columns, index));
        records.push(record);
        rows.push({
          id: record.id,
          end_time: getEndTime(record),
          record_json: JSON.stringify(record),
        });
      }),
    );
    const removedIds = await this.database.runTransaction(async transaction =>
      this.isClosed
        ? null
        : this.repository.savePage(transaction, page, rows, state),
    );
    if (removedIds) {
      this.state = state;
      records.forEach(record => setRecord(record.id, record));
      await runInSlices(
        forEachInSteps(removedIds, id => setRecord(id, undefined)),
      );
      onPageSaved?.();
    }
  }
}
