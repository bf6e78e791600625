/**
 * A record enters a feed by an edit, which has a revision, or by reaching its start time, which has none.
 * A page therefore scans the records that started since the cursor's time, and then lists the changes since
 * its revision. A first download is a scan from the earliest time, at the current revision.
 */
import {
  DAY_MS,
  encodeColumns,
  FEED_PAGE_SIZE,
  MINUTE_MS,
  type FeedPage,
} from '@cartpenny/domain';
import {readGeneration} from '../../database/generation';
import type {Database} from '../../database/schema';
import {
  formatFeedCursor,
  MIN_TIME_MS,
  parseFeedCursor,
  type FeedCursor,
} from './feedCursor';
import type {z} from 'zod';

/** Beyond this age, the removals can outweigh a new download. */
const MAX_CURSOR_AGE_MS = 30 * DAY_MS;
/** How far the clock of the process that wrote a cursor can be ahead. */
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

interface ScanQuery<Position> {
  /** Exclusive. */
  minStartTime: Date;
  maxStartTime: Date;
  maxRevision: number;
  /** That of the previous page's last record. */
  position?: Position;
  limit: number;
}

interface ChangeQuery {
  /** Exclusive. */
  minRevision: number;
  maxRevision: number;
  limit: number;
}

export interface FeedSource<Row, Position> {
  /** The instant or date for which records are current. */
  time: string;
  fieldNames: (keyof Row & string)[];
  positionSchema: z.ZodType<Position>;
  readLatestRevision(): Promise<number>;
  /** Lists the unexpired records that started in the range and last changed by `maxRevision`. */
  scanRecords(
    query: ScanQuery<Position>,
  ): Promise<(Row & {position: Position})[]>;
  /** Lists changes by revision, omitting a record that is not current and was created after `minRevision`. */
  listChanges(query: ChangeQuery): Promise<{id: string; revision: number}[]>;
  findCurrentRecords(ids: string[]): Promise<Row[]>;
}

function isCursorUsable(
  cursor: FeedCursor<unknown>,
  latest: FeedCursor<unknown>,
): boolean {
  const ageMs = latest.timeMs - cursor.timeMs;
  return (
    cursor.generation === latest.generation &&
    cursor.revision <= latest.revision &&
    ageMs >= -MAX_CLOCK_SKEW_MS &&
    ageMs <= MAX_CURSOR_AGE_MS
  );
}

/** Returns the page that follows `cursorText`. A missing, invalid or outdated cursor starts the download over. */
export async function readFeedPage<Row extends {id: string}, Position>(
  database: Database,
  source: FeedSource<Row, Position>,
  cursorText: string = '',
): Promise<FeedPage> {
  const latest = {
    generation: await readGeneration(database),
    revision: await source.readLatestRevision(),
    timeMs: Date.parse(source.time),
  };
  const givenCursor = parseFeedCursor(cursorText, source.positionSchema);
  const isReset = !givenCursor || !isCursorUsable(givenCursor, latest);
  const cursor: FeedCursor<Position> = isReset
    ? {...latest, scan: {minTimeMs: MIN_TIME_MS}}
    : givenCursor;
  const scan = cursor.scan ?? {minTimeMs: cursor.timeMs};
  const scanEndMs = cursor.scan ? cursor.timeMs : latest.timeMs;

  const startedRecords = await source.scanRecords({
    minStartTime: new Date(scan.minTimeMs),
    maxStartTime: new Date(scanEndMs),
    maxRevision: cursor.revision,
    position: scan.position,
    limit: FEED_PAGE_SIZE,
  });
  const changeLimit = FEED_PAGE_SIZE - startedRecords.length;
  const changes =
    changeLimit > 0 && cursor.revision < latest.revision
      ? await source.listChanges({
          minRevision: cursor.revision,
          maxRevision: latest.revision,
          limit: changeLimit,
        })
      : [];
  const changedIds = changes.map(({id}) => id);
  const changedRecords =
    changes.length > 0 ? await source.findCurrentRecords(changedIds) : [];
  const currentIds = new Set(changedRecords.map(({id}) => id));

  const nextCursor =
    changeLimit === 0
      ? {
          ...cursor,
          timeMs: scanEndMs,
          scan: {...scan, position: startedRecords.at(-1)!.position},
        }
      : {
          ...latest,
          revision: changes[changeLimit - 1]?.revision ?? latest.revision,
          timeMs: Math.min(scanEndMs, latest.timeMs),
        };
  return {
    columns: encodeColumns(
      [...startedRecords, ...changedRecords],
      source.fieldNames,
    ),
    removedIds: changedIds.filter(id => !currentIds.has(id)),
    isReset,
    minEndTime: source.time,
    cursor: formatFeedCursor(nextCursor),
    hasMore: changes.length === changeLimit || scanEndMs < latest.timeMs,
  };
}
