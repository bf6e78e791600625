import {
  receiptSummarySchema,
  type PurchasedLine,
  type Receipt,
  type ReceiptSummary,
  type RetailerSpending,
} from '@cartpenny/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../database/schema';
import {isReturnExpression} from './receiptRepository';

type ReceiptView = Omit<Receipt, 'claims' | 'otherReceiptId'>;

const SUMMARY_COLUMNS = receiptSummarySchema.keyof().options;

interface HistoryScope {
  userId: string;
  now: Date;
}

/** OCR values fill the gaps only here, on reading, so that the duplicate rule never sees them. */
function selectReceipts({userId, now}: HistoryScope): RawBuilder<ReceiptView> {
  return sql`(
    select receipts.id, purchase_date, submitted_at, decided_at, image_keys,
      receipts.reject_reason, is_extracting, is_screening, lines, missed_offers,
      case when ${isReturnExpression} then 'return'
        when not is_purchase_confirmed then nullif(extraction->>'nonPurchaseReason', 'return') end as non_purchase_reason,
      coalesce(extraction->>'sourceType', 'paper') as source_type,
      retailers.id as retailer_id, retailers.name as retailer_name,
      coalesce(total_cents, (extraction->>'totalCents')::bigint) as total_cents,
      case when status = 'in_review' and lease_expires_at <= ${now}
        then 'submitted' else status end as status,
      (select coalesce(sum(amount_cents), 0)
        from receipt_claims join activations using (offer_id)
        where receipt_id = receipts.id and activations.user_id = receipts.user_id
          and result <> 'rejected'
          and not exists (select from reward_entries as entries where entries.receipt_id = receipts.id
            and entries.offer_id = receipt_claims.offer_id and reversed_at is not null)) as cash_back_cents
    from receipts
    left join retailers on retailers.id = coalesce(retailer_id,
      (select id from retailers where lower(name) = lower(extraction->>'retailerName')))
    where user_id = ${userId}
  )`;
}

/**
 * Selects one receipt of each distinct purchase from `startMonth` on, preferring the
 * one that earned most. A receipt with no retailer repeats any with its date and total.
 */
function selectPurchases(
  scope: HistoryScope,
  startMonth: string,
): RawBuilder<ReceiptView & {month: string}> {
  return sql`(
    select distinct on (purchase_date, total_cents, retailer_id)
      *, to_char(purchase_date, 'YYYY-MM') as month
    from (
      select *, count(retailer_id) over (partition by purchase_date, total_cents) as retailer_count
      from ${selectReceipts(scope)} as receipts
      where total_cents >= 0 and purchase_date >= ${`${startMonth}-01`}
    ) as candidates
    where retailer_id is not null or retailer_count = 0
    order by purchase_date, total_cents, retailer_id,
      cash_back_cents desc, status = 'rejected', submitted_at desc
  )`;
}

export function findReceiptView(
  database: Database,
  scope: HistoryScope,
  receiptId: string,
): Promise<ReceiptView | undefined> {
  return database
    .selectFrom(selectReceipts(scope).as('history'))
    .selectAll()
    .where('id', '=', receiptId)
    .executeTakeFirst();
}

export interface ReceiptPageQuery {
  /** The id of the previous page's last receipt. */
  cursor?: string;
  spendingMonth?: string;
}

export function listReceiptSummaries(
  database: Database,
  scope: HistoryScope,
  {cursor, spendingMonth}: ReceiptPageQuery,
  limit: number,
): Promise<ReceiptSummary[]> {
  const source: RawBuilder<ReceiptView> = spendingMonth
    ? sql`(select * from ${selectPurchases(scope, spendingMonth)} as purchases where month = ${spendingMonth})`
    : selectReceipts(scope);
  return database
    .selectFrom(source.as('history'))
    .select(SUMMARY_COLUMNS)
    .$if(cursor !== undefined, query =>
      query.where(
        sql<boolean>`(submitted_at, id) <
          (select submitted_at, id from receipts where id = ${cursor} and user_id = ${scope.userId})`,
      ),
    )
    .orderBy('submittedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
}

/** Returns the oldest month first, and within a month the largest sum first. */
export function sumPurchases(
  database: Database,
  scope: HistoryScope,
  startMonth: string,
): Promise<(RetailerSpending & {month: string})[]> {
  return database
    .selectFrom(selectPurchases(scope, startMonth).as('purchases'))
    .select(({fn}) => [
      'month',
      'retailerId',
      'retailerName',
      sql<number>`sum(total_cents)::bigint`.as('totalCents'),
      sql<number>`coalesce(sum(cash_back_cents) filter (where decided_at is not null), 0)::bigint`.as(
        'cashBackCents',
      ),
      fn.countAll<number>().as('receiptCount'),
    ])
    .groupBy(['month', 'retailerId', 'retailerName'])
    .orderBy('month')
    .orderBy('totalCents', 'desc')
    .execute();
}

/** Lists the latest line of each product and retailer, newest first. */
export async function listLatestLines(
  database: Database,
  scope: HistoryScope,
  startMonth: string,
  limit: number,
): Promise<PurchasedLine[]> {
  const {rows} = await sql<PurchasedLine>`
    select description, item_code, unit_cents, retailer_id, retailer_name, purchase_date
    from (
      select distinct on (retailer_id, description, item_code)
        description, "itemCode" as item_code,
        round("amountCents" / quantity)::integer as unit_cents,
        retailer_id, retailer_name, purchase_date, submitted_at
      from ${selectReceipts(scope)} as receipts,
        jsonb_to_recordset(lines) as line(description text, "itemCode" text, quantity integer, "amountCents" numeric)
      where purchase_date >= ${`${startMonth}-01`} and "amountCents" > 0
      order by retailer_id, description, item_code, purchase_date desc, submitted_at desc
    ) as latest_lines
    order by purchase_date desc, submitted_at desc, description
    limit ${limit}`.execute(database);
  return rows;
}
