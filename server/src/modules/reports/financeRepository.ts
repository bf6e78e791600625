import {
  DAY_MS,
  type CalendarDate,
  type Liability,
  type ReportRange,
} from '@cartpenny/domain';
import {sql, type Selectable} from 'kysely';
import {selectDayStart} from '../../database/dayStart';
import type {Database, Tables} from '../../database/schema';
import {selectIsInRange, selectPeriodIndex} from './reportRange';

/** No transaction is open for this long, so every earlier movement is visible. */
const MIN_CHECKPOINT_AGE_MS = DAY_MS;
/** Keeps each statement well within the statement timeout. */
const CHECKPOINT_BATCH_SIZE = 30;

const movementSums = sql`coalesce(sum(pending_cents), 0) as pending_cents, coalesce(sum(available_cents), 0) as available_cents`;

export interface MovementSum extends Liability {
  periodIndex: number;
  kind: Tables['ledgerMovements']['kind'];
}

/** The midnight before the first entry counts as a checkpoint of zero. */
async function findLatestCheckpoint(
  database: Database,
): Promise<Selectable<Tables['liabilityCheckpoints']> | undefined> {
  const {rows} = await sql<Selectable<Tables['liabilityCheckpoints']>>`
    (select * from liability_checkpoints order by checkpoint_at desc limit 1)
    union all
    (select date_trunc('day', created_at, 'UTC'), 0, 0 from reward_entries order by created_at limit 1)
    order by checkpoint_at desc limit 1`.execute(database);
  return rows[0];
}

/** Adds a checkpoint for each day up to `lastDate`, so that only the first report sums the earlier ledger. */
export async function addMissingCheckpoints(
  database: Database,
  lastDate: CalendarDate,
  now: Date,
): Promise<void> {
  const maxTimeMs = Math.min(
    Date.parse(lastDate),
    now.getTime() - MIN_CHECKPOINT_AGE_MS,
  );
  for (;;) {
    const previous = await findLatestCheckpoint(database);
    const startMs = previous ? Date.parse(previous.checkpointAt) : Infinity;
    if (!previous || startMs + DAY_MS > maxTimeMs) {
      return;
    }
    const end = new Date(
      Math.min(maxTimeMs, startMs + CHECKPOINT_BATCH_SIZE * DAY_MS),
    );
    await sql`
      insert into liability_checkpoints
      select day_end,
        ${previous.pendingCents} + coalesce(sum(pending_cents) over days, 0),
        ${previous.availableCents} + coalesce(sum(available_cents) over days, 0)
      from generate_series(${new Date(startMs + DAY_MS)}::timestamptz, ${end}, interval '24 hours') as day_end
      left join (
        select date_trunc('day', occurred_at, 'UTC') + interval '24 hours' as day_end, ${movementSums}
        from ledger_movements where occurred_at >= ${previous.checkpointAt} and occurred_at < ${end} group by 1
      ) as movements using (day_end)
      window days as (order by day_end)
      on conflict do nothing`.execute(database);
  }
}

/** The result can be summed: the latest checkpoint before the range, if any, and the movements since. */
export async function listOpeningAmounts(
  database: Database,
  {startDate, timeZone}: ReportRange,
  now: Date,
): Promise<Liability[]> {
  const rangeStart = selectDayStart(startDate, timeZone);
  const checkpoint = await database
    .selectFrom('liabilityCheckpoints')
    .selectAll()
    .where(sql<boolean>`checkpoint_at <= least(${rangeStart}, ${now})`)
    .orderBy('checkpointAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const {rows} = await sql<Liability>`
    select ${movementSums} from ledger_movements
    where occurred_at between ${checkpoint?.checkpointAt ?? '-infinity'} and ${now} and occurred_at < ${rangeStart}`.execute(
    database,
  );
  return checkpoint ? [checkpoint, ...rows] : rows;
}

/** Omits the clearing of credits that are still pending at `now`. */
export async function sumMovements(
  database: Database,
  range: ReportRange,
  periodStartDates: CalendarDate[],
  now: Date,
): Promise<MovementSum[]> {
  const {rows} = await sql<MovementSum>`
    select ${selectPeriodIndex('occurredAt', periodStartDates, range.timeZone)} as period_index, kind, ${movementSums}
    from ledger_movements where ${selectIsInRange('occurredAt', range)} and occurred_at <= ${now}
    group by period_index, kind`.execute(database);
  return rows;
}

export async function sumUnsettledPayouts(database: Database): Promise<number> {
  const {rows} = await sql<{sum: number | null}>`
    select sum(amount_cents) from payouts where status = 'requested'`.execute(
    database,
  );
  return rows[0]?.sum ?? 0;
}
