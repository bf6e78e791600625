import {
  MAX_SHOPPER_RESULT_COUNT,
  normalizeMailbox,
  normalizePayoutDestination,
  type ShopperResults,
} from '@cartpenny/domain';
import {uniq} from 'es-toolkit';
import type {Config} from '../../config';
import type {ServerContext} from '../../context';
import {getAuthSubject} from '../auth';
import {assignMissingMailboxes} from '../offers';
import {calculateDestinationFingerprint} from '../payouts';
import {
  findShopperSummaries,
  listUserIds,
  selectByDestinationFingerprint,
  selectByDestinationPrefix,
  selectByEmailPrefix,
  selectByIdPrefix,
  selectByMailbox,
  selectByPayPalId,
  selectByWords,
  selectNewest,
  type UserIdQuery,
} from './searchRepository';

/** A query returns a user once for each matching word or payout. */
const MAX_QUERY_ROW_COUNT = 8 * MAX_SHOPPER_RESULT_COUNT;
/** An address or its start, also within "Dana <dana@example.com>" or "mailto:dana@example.com". */
const ADDRESS_PATTERN = /[\w.+'-]+@([\w.-]*\w)?/;
/** A UUID or its first eight or more digits, which is also a ticket's reference. */
const ID_PREFIX_PATTERN = /^#?([\da-f]{8,32})$/;

export function selectSameMailbox(config: Config, email: string): UserIdQuery {
  return selectByMailbox(getAuthSubject({config}, normalizeMailbox(email)));
}

/** The most exact kind of match comes first. */
function createQueries(
  config: Config,
  text: string,
  address: string | undefined,
): UserIdQuery[] {
  const idPrefix = ID_PREFIX_PATTERN.exec(text.replaceAll('-', ''))?.[1];
  const destination = normalizePayoutDestination(address ?? text);
  return [
    idPrefix ? selectByIdPrefix(idPrefix) : [],
    selectByEmailPrefix(address ?? text),
    address
      ? selectSameMailbox(config, address)
      : [selectByPayPalId(text), selectByWords(text)],
    destination
      ? selectByDestinationFingerprint(
          calculateDestinationFingerprint(config, destination),
        )
      : [],
    selectByDestinationPrefix(destination ?? address ?? text),
  ].flat();
}

/** An empty `search` lists the newest accounts. */
export async function searchShoppers(
  {config, database}: ServerContext,
  search: string,
): Promise<ShopperResults> {
  const text = search.toLowerCase();
  const address = ADDRESS_PATTERN.exec(text)?.[0];
  if (address) {
    await assignMissingMailboxes(config, database);
  }
  const queries = text
    ? createQueries(config, text, address)
    : [selectNewest()];
  const matchingIds = uniq(
    await listUserIds(database, queries, MAX_QUERY_ROW_COUNT),
  );
  const userIds = matchingIds.slice(0, MAX_SHOPPER_RESULT_COUNT);
  const shoppers = await findShopperSummaries(database, userIds);
  return {
    shoppers,
    hasMore: matchingIds.length > userIds.length,
    deletedAccountCount: userIds.length - shoppers.length,
  };
}
