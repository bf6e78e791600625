import {
  sql,
  type Compilable,
  type CompiledQuery,
  type Expression,
} from 'kysely';
import type {Database} from './schema';

/** A compiled parameter that each call replaces by its value at `index`. */
class Placeholder {
  constructor(readonly index: number) {}
}

const statementNamesByText = new Map<string, string>();

/**
 * Declares a query that Kysely compiles once and PostgreSQL plans once per connection. It is for the
 * queries of every list poll and edit, whose compilation and planning take longer than their execution.
 * `buildQuery` must name its columns: PostgreSQL refuses a prepared `select *` after a migration adds one.
 */
export function prepareQuery<Values extends unknown[], Row>(
  buildQuery: (
    database: Database,
    ...values: {[Index in keyof Values]: Expression<Values[Index]>}
  ) => Compilable<Row>,
): (database: Database, ...values: Values) => Promise<Row[]> {
  let query: CompiledQuery<Row> | undefined;
  return async (database, ...values) => {
    if (!query) {
      const placeholders = Array.from(
        {length: buildQuery.length - 1},
        (_value, index) => sql.val(new Placeholder(index)),
      );
      query = buildQuery(database, ...(placeholders as never)).compile();
      statementNamesByText.set(query.sql, query.queryId.queryId);
    }
    const parameters = query.parameters.map(parameter =>
      parameter instanceof Placeholder ? values[parameter.index] : parameter,
    );
    return (await database.executeQuery<Row>({...query, parameters})).rows;
  };
}

/** Returns undefined unless `text` is a statement of `prepareQuery`. */
export function findStatementName(text: string): string | undefined {
  return statementNamesByText.get(text);
}
