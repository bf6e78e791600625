import type {AccountRelation, RelatedAccount} from '@cartpenny/domain';
import {compact, uniq} from 'es-toolkit';
import type {ServerContext} from '../../context';
import {assignMissingMailboxes} from '../offers';
import {listDestinationAccounts} from '../payouts';
import {findDuplicates, findReceipt} from '../receipts';
import {listSuspectedReceiptIds} from './recordRepository';
import {findShopperSummaries, listUserIds} from './searchRepository';
import {selectSameMailbox} from './searchService';

const MAX_COMPARED_RECEIPT_COUNT = 30;
const MAX_MAILBOX_ACCOUNT_COUNT = 100;

interface AccountLink {
  userId: string | null;
  relation: AccountRelation;
}

/** Applies the review page's duplicate rule, so that equal totals by chance relate no accounts. */
async function listReceiptLinks(
  {config, database}: ServerContext,
  userId: string,
): Promise<AccountLink[]> {
  const links: AccountLink[] = [];
  for (const id of await listSuspectedReceiptIds(
    database,
    userId,
    MAX_COMPARED_RECEIPT_COUNT,
  )) {
    for (const {receiptId, basis} of await findDuplicates(
      config,
      database,
      id,
    )) {
      const receipt = receiptId ? await findReceipt(database, receiptId) : null;
      links.push({
        userId: receipt?.userId ?? null,
        relation: basis === 'image' ? 'image' : 'purchase',
      });
    }
  }
  return links;
}

/** Lists the accounts with the most relations first. */
export async function listRelatedAccounts(
  context: ServerContext,
  shopper: {id: string; email: string},
): Promise<RelatedAccount[]> {
  const {config, database} = context;
  await assignMissingMailboxes(config, database);
  const destinationAccounts = await listDestinationAccounts(
    database,
    shopper.id,
  );
  const mailboxUserIds = await listUserIds(
    database,
    [selectSameMailbox(config, shopper.email)],
    MAX_MAILBOX_ACCOUNT_COUNT,
  );
  const links = [
    ...destinationAccounts.map(({userId}): AccountLink => ({
      userId,
      relation: 'destination',
    })),
    ...mailboxUserIds.map((userId): AccountLink => ({
      userId,
      relation: 'mailbox',
    })),
    ...(await listReceiptLinks(context, shopper.id)),
  ].filter(({userId}) => userId !== shopper.id);
  const userIds = uniq(links.map(({userId}) => userId));
  const accounts =
    userIds.length > 0
      ? await findShopperSummaries(database, compact(userIds))
      : [];
  return userIds
    .map(userId => {
      const {email = null, isSuspended = false} =
        accounts.find(({id}) => id === userId) ?? {};
      const relations = links.flatMap(link =>
        link.userId === userId ? link.relation : [],
      );
      return {userId, email, isSuspended, relations: uniq(relations)};
    })
    .sort((left, right) => right.relations.length - left.relations.length);
}
