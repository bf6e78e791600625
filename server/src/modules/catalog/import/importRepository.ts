import type {DealInput} from '@cartpenny/domain';
import {snakeCase, uniq} from 'es-toolkit';
import {sql, type RawBuilder, type Selectable} from 'kysely';
import type {Database, Tables} from '../../../database/schema';
import type {CatalogTable, RecordId} from '../catalogRepository';
import type {KeyedRecord} from './fileLayout';

function joinReferences(fields: string[]): RawBuilder<unknown> {
  return sql.join(fields.map(field => sql.ref(field)));
}

/** Returns a JSON array with the defined `fields` of each record, under their column names. */
function serializeRecords(fields: string[], records: object[]): string {
  const columnNames = fields.map(field => snakeCase(field));
  return JSON.stringify(
    records.map(record =>
      Object.fromEntries(
        fields.map((field, index) => [
          columnNames[index],
          Reflect.get(record, field),
        ]),
      ),
    ),
  );
}

export async function hasRecords(
  database: Database,
  table: CatalogTable,
): Promise<boolean> {
  const {rows} = await sql`select from ${sql.table(table)} limit 1`.execute(
    database,
  );
  return rows.length > 0;
}

export function findStores(
  database: Database,
  records: KeyedRecord[],
): Promise<Selectable<Tables['stores']>[]> {
  const importKeys = records.map(({importKey}) => importKey);
  return database
    .selectFrom('stores')
    .selectAll()
    .where(sql<boolean>`import_key = any(${importKeys})`)
    .execute();
}

export function findDeals(
  database: Database,
  deals: DealInput[],
): Promise<Selectable<Tables['circularDeals']>[]> {
  const keysJson = serializeRecords(
    ['retailerId', 'weekStart', 'title'],
    deals,
  );
  return database
    .selectFrom('circularDeals')
    .selectAll()
    .where(
      sql<boolean>`(retailer_id, week_start, title) in (
        select retailer_id, week_start, title from json_populate_recordset(null::circular_deals, ${keysJson}))`,
    )
    .execute();
}

export async function insertRecords(
  transaction: Database,
  table: CatalogTable,
  fields: string[],
  records: object[],
): Promise<void> {
  if (records.length > 0) {
    await sql`
      insert into ${sql.table(table)} (${joinReferences(fields)})
      select ${joinReferences(fields)}
      from json_populate_recordset(null::${sql.table(table)}, ${serializeRecords(fields, records)})`.execute(
      transaction,
    );
  }
}

/** Sets only the columns that each patch has, so that a concurrent edit of the others is kept. */
export async function patchRecords(
  transaction: Database,
  table: CatalogTable,
  patches: RecordId[],
): Promise<void> {
  if (patches.length > 0) {
    const fields = uniq(patches.flatMap(Object.keys));
    const columns = joinReferences(fields.filter(field => field !== 'id'));
    await sql`
      update ${sql.table(table)} stored
      set (${columns}) = (select ${columns} from jsonb_populate_record(stored, patch))
      from jsonb_array_elements(${serializeRecords(fields, patches)}) patch
      where stored.id = (patch ->> 'id')::uuid`.execute(transaction);
  }
}

export async function releaseKeys(
  transaction: Database,
  table: CatalogTable,
  importKeys: string[],
): Promise<void> {
  if (importKeys.length > 0) {
    await sql`
      update ${sql.table(table)} set import_key = null, external_id = ''
      where import_key = any(${importKeys})`.execute(transaction);
  }
}

/** Stores `rows` until the transaction ends. */
export async function insertRowBatch(
  transaction: Database,
  batchId: string,
  rows: unknown[],
): Promise<void> {
  await sql`create temporary table if not exists buffered_rows (batch_id uuid primary key, rows_json text) on commit drop`.execute(
    transaction,
  );
  await sql`insert into buffered_rows values (${batchId}, ${JSON.stringify(rows)})`.execute(
    transaction,
  );
}

export async function readRowBatch<Row>(
  transaction: Database,
  batchId: string,
): Promise<Row[]> {
  const {rows} = await sql<{rowsJson: string}>`
    select rows_json from buffered_rows where batch_id = ${batchId}`.execute(
    transaction,
  );
  return JSON.parse(rows[0]!.rowsJson);
}

/** Without fresh statistics, the planner can ignore the location index after a large import. */
export async function analyzeStores(database: Database): Promise<void> {
  await sql`analyze stores`.execute(database);
}

/** Serializes imports, which would otherwise deadlock on rows that they write in different orders. */
export async function lockImports(transaction: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('catalog_import'))`.execute(
    transaction,
  );
}
