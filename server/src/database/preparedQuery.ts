import {
  sql,
  type CompiledQuery,
  type PostgresPool,
  type PostgresPoolClient,
  type RawBuilder,
} from 'kysely';
import type {Pool} from 'pg';
import type {Database} from './schema';

/** One SQL parameter for each property of `Values`. */
export type Placeholders<Values> = {
  [Name in keyof Values]: RawBuilder<Values[Name]>;
};

const statementNamesByText = new Map<string, string>();

/** Each placeholder compiles to a parameter whose value is a symbol with the property's name. */
function createPlaceholders<Values>(): Placeholders<Values> {
  return new Proxy({} as Placeholders<Values>, {
    get: (_target, name: string) => sql.val(Symbol(name)),
  });
}

/**
 * Declares a query that Kysely compiles once and PostgreSQL parses once per connection. For the
 * frequent queries, those steps take longer than execution. `buildQuery` must name its columns:
 * PostgreSQL refuses a prepared `select *` after a migration adds a column.
 */
export function prepareQuery<Values, Row>(
  buildQuery: (
    placeholders: Placeholders<Values>,
    database: Database,
  ) => {compile(database: Database): CompiledQuery<Row>},
): (database: Database, values: Values) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined;
  return async (database, values) => {
    if (!query) {
      query = buildQuery(createPlaceholders(), database).compile(database);
      statementNamesByText.set(query.sql, query.queryId.queryId);
    }
    const parameters = query.parameters.map(parameter =>
      typeof parameter === 'symbol'
        ? values[parameter.description as keyof Values]
        : parameter,
    );
    return (await database.executeQuery<Row>({...query, parameters})).rows;
  };
}

/** Returns `pool` for Kysely's driver, which sends only unnamed statements, with `prepareQuery`'s statements named. */
export function createKyselyPool(pool: Pool): PostgresPool {
  return {
    async connect() {
      const client = await pool.connect();
      const query = (text: string, values?: unknown[]): unknown =>
        client.query({name: statementNamesByText.get(text), text, values});
      return {
        // The other overload takes a cursor, and the dialect has none.
        query: query as PostgresPoolClient['query'],
        release: client.release,
      };
    },
    end: () => pool.end(),
  };
}
