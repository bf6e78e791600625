import type {
  CatalogPage,
  CatalogQuery,
  PreviewRow,
  RowOutcome,
} from '@cartpenny/domain';
import {sql} from 'kysely';
import type {Database} from '../../../database/schema';
import {createSearchCondition, selectPage} from '../pageQueries';

export async function insertPreviewRows(
  database: Database,
  importId: string,
  rows: PreviewRow[],
): Promise<void> {
  await sql`
    insert into catalog_import_rows (import_id, outcome, row_number, title, description, details)
    select ${importId}, * from json_to_recordset(${JSON.stringify(rows)})
      as preview_row(outcome text, "rowNumber" integer, title text, description text, details jsonb)`.execute(
    database,
  );
}

export async function deletePreviewRows(
  database: Database,
  importId: string,
): Promise<void> {
  await database
    .deleteFrom('catalogImportRows')
    .where('importId', '=', importId)
    .execute();
}

export function listPreviewPage(
  database: Database,
  importId: string,
  {outcome, search, pageIndex}: CatalogQuery & {outcome: RowOutcome},
): Promise<CatalogPage<PreviewRow>> {
  return selectPage(
    database
      .selectFrom('catalogImportRows')
      .selectAll()
      .where('importId', '=', importId)
      .where('outcome', '=', outcome)
      .where(createSearchCondition(['title', 'description'], search))
      .orderBy('rowNumber'),
    pageIndex,
  );
}
