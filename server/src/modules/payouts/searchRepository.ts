import {
  idSchema,
  PAYOUT_PAGE_SIZE,
  type PayoutSearch,
  type StaffPayout,
} from '@cartpenny/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../database/schema';
import {selectPayouts} from './payoutRepository';

const isActionable = sql<boolean>`(is_held or needs_staff)`;
const userEmail = sql<
  string | null
>`(select email from users where users.id = user_id)`.as('userEmail');

const CONDITION_BY_FILTER: Record<
  PayoutSearch['filter'],
  RawBuilder<boolean>
> = {
  all: sql`true`,
  actionable: isActionable,
  unresolved: sql`status = 'requested'`,
  sent: sql`status = 'sent'`,
  failed: sql`status = 'failed'`,
};

/** These list the longest wait first, and the others the newest payout. */
const QUEUE_FILTERS = ['actionable', 'unresolved'];

/** True for the row of `payouts` to which PayPal gave `id`. Each column has an index. */
export function selectHasPayPalId(id: string): RawBuilder<boolean> {
  const externalId = id.toUpperCase();
  return sql`(${externalId} in (external_id, external_item_id, external_transaction_id)
    or provider_debug_id in (${externalId}, ${id.toLowerCase()}))`;
}

/** Matches a whole id, a destination in any spelling, or the start of an address or sender id. Each has an index. */
function createSearchCondition(
  search: string,
  destinationFingerprint: string,
): RawBuilder<boolean> {
  const id = idSchema.safeParse(search).data ?? null;
  const prefixPattern = `${search.toLowerCase().replace(/[\\%_]/g, '\\$&')}%`;
  // The array keeps the planner from filtering every payout in the order of the page.
  return sql`id = any(array(
    select id from payouts where id = ${id} or user_id = ${id} or destination_fingerprint = ${destinationFingerprint}
      or destination like ${prefixPattern} or sender_item_id like ${prefixPattern}
      or ${selectHasPayPalId(search)}
    union all
    select payouts.id from users join payouts on user_id = users.id where email like ${prefixPattern}))`;
}

export async function searchPayouts(
  database: Database,
  {filter, search, pageIndex}: PayoutSearch,
  destinationFingerprint: string,
): Promise<{payouts: StaffPayout[]; hasNextPage: boolean}> {
  const payouts = await selectPayouts(database)
    .select(userEmail)
    .where(CONDITION_BY_FILTER[filter])
    .$if(search !== '', query =>
      query.where(createSearchCondition(search, destinationFingerprint)),
    )
    .orderBy(isActionable, 'desc')
    .orderBy('createdAt', QUEUE_FILTERS.includes(filter) ? 'asc' : 'desc')
    .offset(pageIndex * PAYOUT_PAGE_SIZE)
    .limit(PAYOUT_PAGE_SIZE + 1)
    .execute();
  return {
    payouts: payouts.slice(0, PAYOUT_PAGE_SIZE),
    hasNextPage: payouts.length > PAYOUT_PAGE_SIZE,
  };
}

export function findStaffPayout(
  database: Database,
  payoutId: string,
): Promise<StaffPayout | undefined> {
  return selectPayouts(database)
    .select(userEmail)
    .where('id', '=', payoutId)
    .executeTakeFirst();
}

export async function countActionablePayouts(
  database: Database,
): Promise<number> {
  const {payoutCount} = await database
    .selectFrom('payouts')
    .select(({fn}) => fn.countAll<number>().as('payoutCount'))
    .where(isActionable)
    .executeTakeFirstOrThrow();
  return payoutCount;
}
