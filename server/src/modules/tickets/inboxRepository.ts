import {
  normalizeSearchText,
  TICKET_PAGE_SIZE,
  type StaffTicket,
  type TicketSearch,
  type TicketStatus,
  type TicketSummary,
} from '@cartpenny/domain';
import {sql, type RawBuilder} from 'kysely';
import type {Database} from '../../database/schema';

const EXCERPT_LENGTH = 160;

/** Every word must occur in the reference, an address, the name or a message. `strpos` has no wildcards to escape. */
function createSearchCondition(search: string): RawBuilder<boolean> {
  const searchWordConditions = (search.match(/\S+/g) ?? []).map(
    searchWord => sql`(
      strpos(
        lower(concat_ws(' ', '#' || left(tickets.id::text, 8), tickets.contact_email, users.email, users.display_name)),
        lower(${searchWord})
      ) > 0
      or exists (
        select from ticket_messages
        where ticket_id = tickets.id and strpos(search_text, ${normalizeSearchText(searchWord)}) > 0
      ))`,
  );
  return sql`${sql.join([sql`true`, ...searchWordConditions], sql` and `)}`;
}

/** Lists open tickets by longest wait, and others by latest change. */
export function listTicketSummaries(
  database: Database,
  {status, search, pageIndex}: TicketSearch,
): Promise<TicketSummary[]> {
  return database
    .selectFrom('tickets')
    .leftJoin('users', 'users.id', 'tickets.userId')
    .selectAll('tickets')
    .select([
      'users.displayName',
      sql<string>`(
        select left(text, ${EXCERPT_LENGTH}) from ticket_messages
        where ticket_id = tickets.id order by sequence_number desc limit 1
      )`.as('excerpt'),
    ])
    .where(createSearchCondition(search))
    .$call(query => (status ? query.where('status', '=', status) : query))
    .orderBy('tickets.updatedAt', status === 'open' ? 'asc' : 'desc')
    .orderBy('tickets.id')
    .offset(pageIndex * TICKET_PAGE_SIZE)
    .limit(TICKET_PAGE_SIZE)
    .execute();
}

export async function countTicketsByStatus(
  database: Database,
  search: string,
): Promise<Record<TicketStatus, number>> {
  const rows = await database
    .selectFrom('tickets')
    .leftJoin('users', 'users.id', 'tickets.userId')
    .select(({fn}) => ['status', fn.countAll<number>().as('ticketCount')])
    .where(createSearchCondition(search))
    .groupBy('status')
    .execute();
  const countByStatus = {open: 0, answered: 0, closed: 0};
  for (const {status, ticketCount} of rows) {
    countByStatus[status] = ticketCount;
  }
  return countByStatus;
}

export async function findTicketAccount(
  database: Database,
  userId: string,
): Promise<StaffTicket['account']> {
  const account = await database
    .selectFrom('users')
    .select(['id', 'displayName', 'email', 'region'])
    .where('id', '=', userId)
    .executeTakeFirst();
  return account ?? null;
}
