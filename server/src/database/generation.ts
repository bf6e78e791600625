/**
 * A restore takes every stored counter back, so its later values would repeat ones that devices hold.
 * Clients therefore see a counter only as a cursor: the counter plus the database's generation.
 *
 * The first generation is 0, and each later one is the time of its restore in microseconds. That exceeds every
 * cursor issued before, even by a restored database that was lost in turn, so cursors only ever increase.
 */
import {sql} from 'kysely';
import type {Database} from './schema';

/** The current generation, as a subquery. */
export const CURRENT_GENERATION = sql<number>`(select max(generation) from database_generations)`;

/** Returns the current generation, or the latest known one that can have issued `cursor`. */
export async function readGeneration(
  database: Database,
  cursor: number = Number.MAX_SAFE_INTEGER,
): Promise<number> {
  const {rows} = await sql<{generation: number}>`
    select max(generation) as generation from database_generations where generation <= ${cursor}
  `.execute(database);
  return rows[0]!.generation;
}

/** Returns the counter in `cursor`, or null if the cursor predates a restore and its holder must start over. */
export function decodeCursor(
  generation: number,
  cursor: number,
): number | null {
  if (cursor === 0) {
    return 0;
  }
  return cursor >= generation ? cursor - generation : null;
}

export async function startGeneration(transaction: Database): Promise<void> {
  await sql`
    insert into database_generations values (extract(epoch from clock_timestamp()) * 1000000)
  `.execute(transaction);
}
