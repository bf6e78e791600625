import {
  DECIDED_RECEIPT_PAGE_SIZE,
  idSchema,
  normalizeSearchText,
  parseAmountCents,
  type DecidedReceiptPage,
  type DecidedReceiptQuery,
} from '@cartpenny/domain';
import {sql, type NotNull, type RawBuilder} from 'kysely';
import type {Database} from '../../../database/schema';
import {listRetailers} from '../../offers';

/** Above this count, a scan in order of decision finds a page sooner than the shoppers' index does. */
const MAX_SHOPPER_ID_COUNT = 200;

/** Resolves `search` to ids first, so that each alternative can use an index of `receipts`. */
async function createSearchCondition(
  database: Database,
  search: string,
): Promise<RawBuilder<boolean>> {
  const id = idSchema.safeParse(search).data;
  if (id) {
    return sql`(receipts.id = ${id} or receipts.user_id = ${id})`;
  }
  const emailPrefix = search.toLowerCase();
  const shoppers = await database
    .selectFrom('users')
    .select('id')
    .where(sql<boolean>`starts_with(email, ${emailPrefix})`)
    .limit(MAX_SHOPPER_ID_COUNT + 1)
    .execute();
  const isShopper =
    shoppers.length > MAX_SHOPPER_ID_COUNT
      ? sql`starts_with(shoppers.email, ${emailPrefix})`
      : sql`receipts.user_id = any(${shoppers.map(shopper => shopper.id)})`;
  const searchText = normalizeSearchText(search);
  const retailerIds = (await listRetailers(database)).flatMap(retailer =>
    searchText && normalizeSearchText(retailer.name).includes(searchText)
      ? retailer.id
      : [],
  );
  return sql`(${isShopper} or receipts.retailer_id = any(${retailerIds})
    or receipts.total_cents = ${parseAmountCents(search)})`;
}

export async function searchDecidedReceipts(
  database: Database,
  {search, status, decidedBy, cursor}: DecidedReceiptQuery,
): Promise<DecidedReceiptPage> {
  const isAutomatic = sql<boolean>`(is_automatic is true)`;
  const rows = await database
    .selectFrom('receipts')
    .innerJoin('users as shoppers', 'shoppers.id', 'receipts.userId')
    .leftJoin('users as reviewers', 'reviewers.id', 'receipts.reviewerId')
    .leftJoin('retailers', 'retailers.id', 'receipts.retailerId')
    .leftJoin('reviewOutcomes', 'reviewOutcomes.receiptId', 'receipts.id')
    .select([
      'receipts.id',
      'receipts.status',
      'receipts.decidedAt',
      'purchaseDate',
      'totalCents',
      'shoppers.email as shopperEmail',
      'reviewers.email as reviewerEmail',
      'retailers.name as retailerName',
      isAutomatic.as('isAutomatic'),
    ])
    .where('receipts.decidedAt', 'is not', null)
    .where(
      search ? await createSearchCondition(database, search) : sql.lit(true),
    )
    .$if(status !== undefined, query =>
      query.where('receipts.status', '=', status!),
    )
    .$if(decidedBy !== undefined, query =>
      query.where(isAutomatic, '=', decidedBy === 'server'),
    )
    .$if(cursor !== undefined, query =>
      query.where(
        sql<boolean>`(receipts.decided_at, receipts.id) < (select decided_at, id from receipts where id = ${cursor})`,
      ),
    )
    .orderBy('receipts.decidedAt', 'desc')
    .orderBy('receipts.id', 'desc')
    .limit(DECIDED_RECEIPT_PAGE_SIZE + 1)
    .$narrowType<{decidedAt: NotNull}>()
    .execute();
  const receipts = rows.slice(0, DECIDED_RECEIPT_PAGE_SIZE);
  return {
    receipts,
    nextCursor: rows.length > receipts.length ? receipts.at(-1)!.id : null,
  };
}
