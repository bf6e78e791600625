import {
  DAY_MS,
  type CalendarDate,
  type Liability,
  type ReportRange,
} from '@cartpenny/domain';
import {sql} from 'kysely';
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

/** Adds a checkpoint for each day since the latest one, so that an opening balance never sums the whole ledger. */
export async function addMissingCheckpoints(
  database: Database,
  now: Date,
): Promise<void> {
  let insertedCount: number;
  do {
    const {numAffectedRows} = await sql`
      with previous as (
        (select * from liability_checkpoints order by checkpoint_at desc limit 1)
        union all
        select date_trunc('day', min(created_at), 'UTC'), 0, 0 from reward_entries
        order by checkpoint_at desc nulls last limit 1
      )
      insert into liability_checkpoints
      select day_end,
        previous.pending_cents + sum(movements.pending_cents) over days,
        previous.available_cents + sum(movements.available_cents) over days
      from previous, generate_series(1, ${sql.lit(CHECKPOINT_BATCH_SIZE)}) as day_number,
        lateral (select checkpoint_at + day_number * interval '24 hours' as day_end) as bounds,
        lateral (select ${movementSums} from ledger_movements
          where occurred_at >= day_end - interval '24 hours' and occurred_at < day_end) as movements
      where day_end <= ${new Date(now.getTime() - MIN_CHECKPOINT_AGE_MS)}
      window days as (order by day_end)
      on conflict do nothing`.execute(database);
    insertedCount = Number(numAffectedRows);
  } while (insertedCount === CHECKPOINT_BATCH_SIZE);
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
