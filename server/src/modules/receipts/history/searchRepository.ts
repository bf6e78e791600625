import {
  STATUSES_BY_FILTER,
  type ReceiptSearchPage,
  type ReceiptSearchQuery,
  type ReceiptSearchTerm,
} from '@cartpenny/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../../database/schema';
import {
  selectReceipts,
  SUMMARY_COLUMNS,
  type HistoryScope,
} from '../historyRepository';

type ResolvedTerm = ReceiptSearchTerm & {retailerIds: string[]};

function matchStoreOrTotal({
  retailerIds,
  totalRange,
}: ResolvedTerm): RawBuilder<boolean> {
  const matchesTotal = totalRange
    ? sql`total_cents between ${totalRange[0]} and ${totalRange[1]}`
    : sql`false`;
  return sql`(retailer_id = any(${retailerIds}) or ${matchesTotal}) is true`;
}

function matchLine(term: ResolvedTerm): RawBuilder<boolean> {
  const conditions = term.linePatterns.map(
    pattern => sql`strpos(search_text, ${pattern}) > 0`,
  );
  return sql`(${sql.join([...conditions, matchStoreOrTotal(term)], sql` or `)})`;
}

/** Each term must match the store, the total or one and the same line, so "whole milk" is not whole wheat and skim milk. */
export function listMatchingReceipts(
  database: Database,
  scope: HistoryScope,
  terms: ResolvedTerm[],
  {status, month, cursor}: ReceiptSearchQuery,
  limit: number,
): Promise<ReceiptSearchPage['receipts']> {
  const matchAll = (matchTerm: typeof matchLine): RawBuilder<boolean> =>
    sql`(${sql.join([sql`true`, ...terms.map(matchTerm)], sql` and `)})`;
  const matchingLines = sql`from receipt_digests, unnest(search_texts) with ordinality as texts(search_text, ordinal)
    where receipt_id = history.id and ${matchAll(matchLine)}`;
  return database
    .selectFrom(selectReceipts(scope).as('history'))
    .select(SUMMARY_COLUMNS)
    .select(
      sql<string | null>`case when not ${matchAll(matchStoreOrTotal)} then
        (select items->(ordinal::integer - 1)->>'description' ${matchingLines} order by ordinal limit 1) end`.as(
        'matchedLine',
      ),
    )
    .where(
      sql<boolean>`case when ${matchAll(matchStoreOrTotal)} then true else (select true ${matchingLines} limit 1) end`,
    )
    .$if(status !== undefined, query =>
      query.where('status', 'in', STATUSES_BY_FILTER[status!]),
    )
    .$if(month !== undefined, query =>
      query.where(sql<boolean>`to_char(purchase_date, 'YYYY-MM') = ${month}`),
    )
    .$if(cursor !== undefined, query =>
      query.where(
        sql<boolean>`(purchase_date, submitted_at, id) <
          (select purchase_date, submitted_at, id from receipts where id = ${cursor} and user_id = ${scope.userId})`,
      ),
    )
    .orderBy('purchaseDate', 'desc')
    .orderBy('submittedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

export async function listReceiptMonths(
  database: Database,
  userId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('receipts')
    .select(sql<string>`to_char(purchase_date, 'YYYY-MM')`.as('month'))
    .distinct()
    .where('userId', '=', userId)
    .orderBy('month', 'desc')
    .execute();
  return rows.map(({month}) => month);
}
