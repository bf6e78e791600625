import type {ShopperSummary} from '@cartpenny/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../database/schema';
import {selectHasPayPalId} from '../payouts';

/** A query of one `user_id` column. It reads one range of an index, so a limit bounds its cost. */
export type UserIdQuery = RawBuilder<{userId: string}>;

const MAX_CODE_POINT = '\u{10ffff}';
/** Words that occur more often than this count as equally common. */
const MAX_COUNTED_WORD_COUNT = 300;
const ID_DIGIT_COUNT = 32;
const TABLES_WITH_IDS = ['receipts', 'payouts', 'rewardEntries', 'tickets'];

/** `~>=~` and `~<~` are the operators of a `text_pattern_ops` index. */
function selectByPrefix(
  table: string,
  idColumn: string,
  column: string,
  prefix: string,
): UserIdQuery {
  const value = sql.ref(column);
  return sql`select ${sql.ref(idColumn)} as user_id from ${sql.table(table)}
    where ${value} ~>=~ ${prefix} and ${value} ~<~ ${prefix + MAX_CODE_POINT} order by ${value} using ~<~`;
}

export function selectNewest(): UserIdQuery {
  return sql`select id as user_id from users order by created_at desc`;
}

export function selectByEmailPrefix(prefix: string): UserIdQuery {
  return selectByPrefix('users', 'id', 'email', prefix);
}

export function selectByMailbox(mailboxSubject: string): UserIdQuery {
  return sql`select id as user_id from users where mailbox_subject = ${mailboxSubject}`;
}

export function selectByDestinationPrefix(prefix: string): UserIdQuery[] {
  return ['payoutAccounts', 'payouts'].map(table =>
    selectByPrefix(table, 'userId', 'destination', prefix),
  );
}

export function selectByDestinationFingerprint(
  fingerprint: string,
): UserIdQuery {
  return sql`select distinct user_id from payouts where destination_fingerprint = ${fingerprint}`;
}

/** `hexDigits` are the first digits of a UUID, without hyphens. */
export function selectByIdPrefix(hexDigits: string): UserIdQuery[] {
  const hasPrefix = sql`id between ${hexDigits.padEnd(ID_DIGIT_COUNT, '0')} and ${hexDigits.padEnd(ID_DIGIT_COUNT, 'f')}`;
  return [
    sql`select id as user_id from users where ${hasPrefix}`,
    ...TABLES_WITH_IDS.map(
      (table): UserIdQuery =>
        sql`select user_id from ${sql.table(table)} where ${hasPrefix} and user_id is not null`,
    ),
  ];
}

/** `offset 0` hides the limit from the planner, which would scan the table in the hope of an early match. */
export function selectByPayPalId(id: string): UserIdQuery {
  return sql`select user_id from (
    select user_id from payouts where sender_item_id = ${id.toLowerCase()} or ${selectHasPayPalId(id)} offset 0
  ) as matches`;
}

/** Each word of `search` must start a word of the name or address. The scan follows the rarest one. */
export function selectByWords(search: string): UserIdQuery {
  const selectWordRows = (condition: RawBuilder<unknown>): UserIdQuery => sql`
    select user_id from user_search_words
    where word >= prefix and word < prefix || ${MAX_CODE_POINT} and ${condition} order by word`;
  return sql`
    select user_id from (
      select prefix from unnest(split_search_words(${search})) as prefix
      order by (select count(*) from (${selectWordRows(sql`true`)} limit ${MAX_COUNTED_WORD_COUNT}) as counted),
        length(prefix) desc
      limit 1
    ) as rarest,
    lateral (${selectWordRows(
      sql`search_text like all(array(select '% ' || unnest(split_search_words(${search})) || '%'))`,
    )}) as matches`;
}

/** Returns up to `limit` ids of each query, in the order of `queries`. An id can repeat. */
export async function listUserIds(
  database: Database,
  queries: UserIdQuery[],
  limit: number,
): Promise<string[]> {
  const arrays = queries.map(query => sql`array(${query} limit ${limit})`);
  const {rows} = await sql<{
    userIds: string[];
  }>`select ${sql.join(arrays, sql` || `)} as user_ids`.execute(database);
  return rows[0]!.userIds;
}

/** Keeps the order of `userIds`, and omits deleted accounts. */
export function findShopperSummaries(
  database: Database,
  userIds: string[],
): Promise<ShopperSummary[]> {
  return database
    .selectFrom('users')
    .selectAll()
    .select([
      sql<boolean>`exists (select from suspensions where auth_subject = users.auth_subject)`.as(
        'isSuspended',
      ),
      sql<number>`(select coalesce(sum(amount_cents), 0) from reward_entries
        where user_id = users.id and reversed_at is null)`.as('balanceCents'),
    ])
    .where(sql<boolean>`id = any(${userIds})`)
    .orderBy(sql`array_position(${userIds}::uuid[], id)`)
    .execute();
}
