import {DAY_MS, parseAmountCents} from '@cartpenny/domain';
import {uniqBy} from 'es-toolkit';
import type {PayPalClient} from './payPalClient';
import type {TransactionPage} from './payPalSchemas';

/** PayPal allows 31 days, and refuses a search with over 10,000 results. */
const SEARCH_PERIOD_MS = DAY_MS;
const PAYOUT_EVENT_CODE = 'T0001';
/** A payout's reversal and refund, which name it in `paypal_reference_id`. */
const RETURN_EVENT_CODES = ['T1114', 'T1115'];
/** Denied and reversed. */
const UNPAID_STATUSES = ['D', 'V'];

export interface PayoutTransaction {
  transactionId: string;
  /** PayPal reports an item's `sender_item_id` as `custom_field`. */
  senderItemId: string;
  amountCents: number;
  /** False while the payout is pending or unclaimed. */
  isPaid: boolean;
}

/** Lists the payouts of a period that have not come back. PayPal's history lags by up to three hours. */
export async function readPayoutHistory(
  payPal: PayPalClient,
  startAt: Date,
  endAt: Date,
): Promise<{transactions: PayoutTransaction[]; completeUntilMs: number}> {
  const records: TransactionPage['transaction_details'][0]['transaction_info'][] =
    [];
  let completeUntilMs = endAt.getTime();
  for (
    let startMs = startAt.getTime();
    startMs < completeUntilMs;
    startMs += SEARCH_PERIOD_MS
  ) {
    const endMs = Math.min(startMs + SEARCH_PERIOD_MS, completeUntilMs);
    for (
      let pageNumber = 1, pageCount = 1;
      pageNumber <= pageCount;
      pageNumber++
    ) {
      const page = await payPal.searchTransactions(
        new Date(startMs),
        new Date(endMs),
        pageNumber,
      );
      records.push(
        ...page.transaction_details.map(detail => detail.transaction_info),
      );
      pageCount = page.total_pages;
      completeUntilMs = Math.min(
        completeUntilMs,
        page.last_refreshed_datetime.getTime(),
      );
    }
  }
  const returnedIds = new Set(
    records
      .filter(record =>
        RETURN_EVENT_CODES.includes(record.transaction_event_code),
      )
      .map(record => record.paypal_reference_id),
  );
  const transactions = records.flatMap(record => {
    const {value} = record.transaction_amount;
    const amountCents =
      value.startsWith('-') && parseAmountCents(value.slice(1));
    return amountCents &&
      record.transaction_event_code === PAYOUT_EVENT_CODE &&
      !UNPAID_STATUSES.includes(record.transaction_status) &&
      !returnedIds.has(record.transaction_id)
      ? {
          transactionId: record.transaction_id,
          senderItemId: record.custom_field ?? '',
          amountCents,
          isPaid: record.transaction_status === 'S',
        }
      : [];
  });
  return {
    transactions: uniqBy(transactions, ({transactionId}) => transactionId),
    completeUntilMs,
  };
}
