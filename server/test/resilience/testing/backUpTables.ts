import {sql} from 'kysely';
import {randomUUID} from 'node:crypto';
import type {TestServer} from '../../../../dev/testing';

/** Copies every table and sequence, and returns a function that puts them back while the server keeps running. */
export async function backUpTables({database}: TestServer) {
  const schema = sql.id(randomUUID());
  const {rows: tables} = await sql<{name: string; columns: string}>`
    select table_name as name, string_agg(quote_ident(column_name), ',') as columns
    from information_schema.columns join pg_tables on (schemaname, tablename) = (table_schema, table_name)
    where table_schema = 'public' and is_generated = 'NEVER'
    group by table_name`.execute(database);
  const {rows: sequences} = await sql<{name: string; value: number | null}>`
    select sequencename as name, last_value as value from pg_sequences where schemaname = 'public'`.execute(
    database,
  );
  await sql`create schema ${schema}`.execute(database);
  for (const {name} of tables) {
    await sql`create table ${schema}.${sql.id(name)} as table ${sql.id(name)}`.execute(
      database,
    );
  }
  return () =>
    database.transaction().execute(async transaction => {
      const setTriggers = async (action: 'enable' | 'disable') => {
        for (const {name} of tables) {
          await sql`alter table ${sql.id(name)} ${sql.raw(action)} trigger user`.execute(
            transaction,
          );
        }
      };
      // pg_restore creates triggers only after it has loaded the rows.
      await setTriggers('disable');
      await sql`truncate ${sql.join(tables.map(({name}) => sql.id(name)))}`.execute(
        transaction,
      );
      // Foreign keys are checked at the end of a statement, so one statement needs no table order.
      const inserts = tables.map(
        ({name, columns}) => sql`
          ${sql.id(`inserted_${name}`)} as (
            insert into ${sql.id(name)} (${sql.raw(columns)}) overriding system value
            select ${sql.raw(columns)} from ${schema}.${sql.id(name)})`,
      );
      await sql`with ${sql.join(inserts)} select`.execute(transaction);
      await setTriggers('enable');
      for (const {name, value} of sequences) {
        await sql`select setval(${name}, ${value ?? 1}, ${value !== null})`.execute(
          transaction,
        );
      }
    });
}
