import {sql, type Expression} from 'kysely';
import {randomBytes} from 'node:crypto';
import type {Database} from './schema';

const BATCH_ROW_COUNT = 500;

/** Yields the rows of a select builder or an `sql` query in nonempty batches, through an SQL cursor of `transaction`. */
export async function* readRowBatches<Row>(
  transaction: Database,
  query: Expression<Row>,
): AsyncGenerator<Row[]> {
  const cursor = sql.raw(`cursor_${randomBytes(8).toString('hex')}`);
  await sql`declare ${cursor} no scroll cursor for ${query}`.execute(
    transaction,
  );
  for (;;) {
    const {rows} =
      await sql<Row>`fetch ${sql.lit(BATCH_ROW_COUNT)} from ${cursor}`.execute(
        transaction,
      );
    if (rows.length > 0) {
      yield rows;
    }
    if (rows.length < BATCH_ROW_COUNT) {
      return;
    }
  }
}
