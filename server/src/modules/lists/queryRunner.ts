import type {RawBuilder} from 'kysely';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';

/** Runs a query whose only column is `value`, and returns that column. */
export type QueryRunner = <Value>(
  query: RawBuilder<{value: Value}>,
) => Promise<Value[]>;

const statementNamesByText = new Map<string, string>();

export function createQueryRunner(database: Database): QueryRunner {
  return async query =>
    (await query.execute(database)).rows.map(({value}) => value);
}

/**
 * Runs queries on the pool as named prepared statements, which Kysely does not use.
 * PostgreSQL takes longer to plan the sync queries than to run them.
 */
export function createPreparedQueryRunner({
  database,
  pool,
}: ServerContext): QueryRunner {
  return async query => {
    const {sql: text, parameters} = query.compile(database);
    const name =
      statementNamesByText.get(text) ?? `lists_${statementNamesByText.size}`;
    statementNamesByText.set(text, name);
    const {rows} = await pool.query({name, text, values: [...parameters]});
    return rows.map(({value}) => value);
  };
}
