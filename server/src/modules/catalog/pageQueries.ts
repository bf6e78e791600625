import {CATALOG_PAGE_SIZE, type CatalogPage} from '@cartpenny/domain';
import {sql, type Expression, type SelectQueryBuilder} from 'kysely';

/** Returns a condition that holds if `columns` together contain every word of `search`, without case or apostrophes. */
export function createSearchCondition(
  columns: string[],
  search: string,
): Expression<boolean> {
  const patterns = search
    .replace(/['’]/g, '')
    .split(/[\s,]+/)
    .filter(Boolean)
    .map(word => sql`lower(${`%${word.replace(/[\\%_]/g, '\\$&')}%`})`);
  const text = sql`concat_ws(' ', ${sql.join(columns.map(column => sql.ref(column)))})`;
  return patterns.length === 0
    ? sql.lit(true)
    : sql`lower(replace(replace(${text}, '''', ''), '’', '')) like all (array[${sql.join(patterns)}])`;
}

export async function selectPage<Schema, Table extends keyof Schema, Row>(
  query: SelectQueryBuilder<Schema, Table, Row>,
  pageIndex: number,
): Promise<CatalogPage<Row>> {
  const [rows, {totalCount}] = await Promise.all([
    query
      .limit(CATALOG_PAGE_SIZE)
      .offset(pageIndex * CATALOG_PAGE_SIZE)
      .execute(),
    query
      .clearSelect()
      .clearOrderBy()
      .select(sql`count(*)`.as('totalCount'))
      .$castTo<{totalCount: number}>()
      .executeTakeFirstOrThrow(),
  ]);
  return {rows, totalCount};
}
