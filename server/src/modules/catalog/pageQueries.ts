import {
  CATALOG_PAGE_SIZE,
  splitSearchWords,
  type CatalogPage,
} from '@cartpenny/domain';
import {sql, type Expression, type SelectQueryBuilder} from 'kysely';

/** Skips the slow normalization for ASCII text, which has no accents. */
function removeAccents(column: string): Expression<string> {
  const text = sql`${sql.ref(column)}::text`;
  return sql`case when octet_length(${text}) = length(${text}) then ${text}
    else regexp_replace(normalize(${text}, nfkd), '[\\u0300-\\u036f’]', '', 'g') end`;
}

/** Returns a condition that holds if `columns` together contain every word of `search`, without case, accents or apostrophes. */
export function createSearchCondition(
  columns: string[],
  search: string,
): Expression<boolean> {
  const patterns = splitSearchWords(search.replaceAll(',', ' ')).map(
    word => `%${word.replace(/[\\%_]/g, '\\$&')}%`,
  );
  const text = sql`concat_ws(' ', ${sql.join(columns.map(removeAccents))})`;
  return patterns.length === 0
    ? sql.lit(true)
    : sql`lower(replace(${text}, '''', '')) like all (${patterns})`;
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
