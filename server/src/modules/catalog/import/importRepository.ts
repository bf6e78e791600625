import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../../database/schema';
import type {CatalogTable} from '../catalogRepository';
import type {CsvRow} from './csvReader';
import type {WriteCounts} from './fileLayout';

interface Upsert<Field extends string> {
  table: CatalogTable;
  conflictTarget: string;
  insertedFields: readonly Field[];
  /** An existing row keeps its other values. */
  updatedFields: string[];
  /** Set in a row that `updatedFields` change, and no change in themselves. */
  timestampFields?: Field[];
  /** SQL expressions that an update uses in place of the record's values. */
  updateExpressions?: Partial<Record<Field, string>>;
}

interface WrittenRow {
  id: string;
  isCreated: boolean;
}

function joinReferences(
  fields: readonly string[],
  prefix: string = '',
): RawBuilder<unknown> {
  return sql.join(fields.map(field => sql.ref(prefix + field)));
}

/** Inserts or updates `records` in one statement. Returns the rows that changed. */
export async function upsertRecords<Field extends string>(
  transaction: Database,
  {
    table,
    conflictTarget,
    insertedFields,
    updatedFields,
    timestampFields = [],
    updateExpressions,
  }: Upsert<Field>,
  records: Partial<Record<NoInfer<Field>, unknown>>[],
): Promise<WrittenRow[]> {
  const columnNames = insertedFields.map(field =>
    field.replace(/[A-Z]/g, '_$&').toLowerCase(),
  );
  const rows = records.map(record =>
    Object.fromEntries(
      insertedFields.map((field, index) => [columnNames[index], record[field]]),
    ),
  );
  const fields = insertedFields.filter(field => updatedFields.includes(field));
  const assignedFields = [...fields, ...timestampFields];
  const getNewValue = (field: Field): RawBuilder<unknown> => {
    const expression = updateExpressions?.[field];
    return expression ? sql.raw(expression) : sql.ref(`excluded.${field}`);
  };
  // xmax is 0 in a row that the statement inserted.
  const result = await sql<WrittenRow>`
    insert into ${sql.table(table)} as stored (${joinReferences(insertedFields)})
    select ${joinReferences(insertedFields)}
    from json_populate_recordset(null::${sql.table(table)}, ${JSON.stringify(rows)})
    on conflict (${sql.raw(conflictTarget)}) do update
    set (${joinReferences(assignedFields)}) = row(${sql.join(assignedFields.map(getNewValue))})
    where row(${joinReferences(fields, 'stored.')}) is distinct from row(${sql.join(fields.map(getNewValue))})
    returning id, xmax = 0 as is_created`.execute(transaction);
  return result.rows;
}

export function countWrites(rows: WrittenRow[]): WriteCounts {
  const createdCount = rows.filter(({isCreated}) => isCreated).length;
  return {createdCount, updatedCount: rows.length - createdCount};
}

/** Stores `rows` until the transaction ends. */
export async function insertRowBatch(
  transaction: Database,
  batchIndex: number,
  rows: CsvRow[],
): Promise<void> {
  await sql`create temporary table if not exists buffered_rows (batch_index int primary key, rows_json text) on commit drop`.execute(
    transaction,
  );
  await sql`insert into buffered_rows values (${batchIndex}, ${JSON.stringify(rows)})`.execute(
    transaction,
  );
}

export async function readRowBatch(
  transaction: Database,
  batchIndex: number,
): Promise<CsvRow[]> {
  const {rows} = await sql<{rowsJson: string}>`
    select rows_json from buffered_rows where batch_index = ${batchIndex}`.execute(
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
