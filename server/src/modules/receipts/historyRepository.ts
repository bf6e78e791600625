import {
  RECEIPT_REFUSAL_MESSAGES,
  receiptSummarySchema,
  type Receipt,
  type ReceiptSummary,
} from '@cartpenny/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../database/schema';
import type {HistoryReceipt} from './history/distinctPurchases';
import {isReturnExpression} from './receiptRepository';

type ReceiptView = Omit<Receipt, 'claims' | 'otherReceiptId'> &
  Omit<HistoryReceipt, 'reading'>;

export const SUMMARY_COLUMNS = receiptSummarySchema.keyof().options;

export interface HistoryScope {
  userId: string;
  now: Date;
}

/** OCR values fill the gaps only here, on reading, so that the duplicate rule never sees them. */
export function selectReceipts({
  userId,
  now,
}: HistoryScope): RawBuilder<ReceiptView> {
  return sql`(
    select receipts.id, purchase_date, submitted_at, decided_at, image_keys,
      receipts.reject_reason, is_extracting, is_screening, lines, time_zone, retaken_receipt_id, is_withdrawn,
      case when original_purchase is null and not is_withdrawn then missed_offers else '[]' end as missed_offers,
      ${isReturnExpression} as is_return,
      (is_return is null and not is_purchase_confirmed and status not in ('approved', 'partially_approved')
        and coalesce(extraction->>'nonPurchaseReason' <> 'return',
          receipts.reject_reason = ${RECEIPT_REFUSAL_MESSAGES.not_a_purchase}, false)) as is_incomplete_sale,
      case when ${isReturnExpression} then 'return'
        when not is_purchase_confirmed and (is_return is null or status <> 'spending_only')
          then nullif(extraction->>'nonPurchaseReason', 'return') end as non_purchase_reason,
      coalesce(extraction->>'sourceType', 'paper') as source_type,
      retailers.id as retailer_id, retailers.name as retailer_name,
      coalesce(total_cents, (extraction->>'totalCents')::bigint) as total_cents,
      (extraction->>'totalCents')::bigint as read_total_cents,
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
      (select id from retailers where original_purchase is null and lower(name) = lower(extraction->>'retailerName')))
    where user_id = ${userId}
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

/** `cursor` is the id of the previous page's last receipt. */
export function listReceiptSummaries(
  database: Database,
  scope: HistoryScope,
  cursor: string | undefined,
  limit: number,
): Promise<ReceiptSummary[]> {
  return database
    .selectFrom(selectReceipts(scope).as('history'))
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

/** Lists the receipts that have a digest, in the order of submission. */
export function listHistoryReceipts(
  database: Database,
  scope: HistoryScope,
  minDate: string | undefined,
): Promise<HistoryReceipt[]> {
  return database
    .selectFrom(selectReceipts(scope).as('history'))
    .innerJoin('receiptDigests', 'receiptId', 'id')
    .select(SUMMARY_COLUMNS)
    .select([
      'rejectReason',
      'decidedAt',
      'sourceType',
      'timeZone',
      'retakenReceiptId',
      'isIncompleteSale',
      'reading',
    ])
    .$if(minDate !== undefined, query =>
      query.where('purchaseDate', '>=', minDate!),
    )
    .orderBy('submittedAt')
    .orderBy('id')
    .execute();
}
