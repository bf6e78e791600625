import type {PostgresPool, PostgresPoolClient} from 'kysely';
import type {Pool, PoolClient} from 'pg';
import {findStatementName} from './prepareQuery';

function createKyselyClient(client: PoolClient): PostgresPoolClient {
  // V8 allocates the callback of pg's own promise in the old generation, where it would keep
  // every query's parameters and rows until a full collection.
  const query = (text: string, values?: unknown[]): unknown =>
    new Promise((resolve, reject) =>
      client.query(
        {name: findStatementName(text), text, values},
        (error, result) => (error ? reject(error) : resolve(result)),
      ),
    );
  return {
    // The other overload takes a cursor, and the dialect has none.
    query: query as PostgresPoolClient['query'],
    release: shouldDestroy => client.release(shouldDestroy),
  };
}

/** Adapts `pool` for Kysely's driver, which would send the statements of `prepareQuery` without a name. */
export function createKyselyPool(pool: Pool): PostgresPool {
  const kyselyClients = new WeakMap<PoolClient, PostgresPoolClient>();
  return {
    async connect() {
      const client = await pool.connect();
      if (!kyselyClients.has(client)) {
        kyselyClients.set(client, createKyselyClient(client));
      }
      return kyselyClients.get(client)!;
    },
    end: () => pool.end(),
  };
}
