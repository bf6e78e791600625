import {
  parseReceiptSearch,
  RECEIPT_PAGE_SIZE,
  type ReceiptSearchPage,
  type ReceiptSearchQuery,
} from '@cartpenny/domain';
import type {ServerContext} from '../../../context';
import {listRetailers} from '../../offers';
import {createReceiptPage} from '../historyService';
import {refreshDigests} from './digestRepository';
import {listMatchingReceipts, listReceiptMonths} from './searchRepository';

export async function searchReceipts(
  {database, clock}: ServerContext,
  userId: string,
  {text = '', ...filters}: ReceiptSearchQuery,
): Promise<ReceiptSearchPage> {
  const terms = parseReceiptSearch(text);
  const retailers = await listRetailers(database);
  if (terms.length > 0) {
    await refreshDigests(database, userId);
  }
  const rows = await listMatchingReceipts(
    database,
    {userId, now: clock.now()},
    terms.map(term => ({
      ...term,
      retailerIds: retailers
        .filter(({name}) => term.matchesName(name))
        .map(({id}) => id),
    })),
    filters,
    RECEIPT_PAGE_SIZE + 1,
  );
  return {
    ...createReceiptPage(rows),
    months: await listReceiptMonths(database, userId),
  };
}
