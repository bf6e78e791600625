import {
  createNotFoundError,
  normalizeSearchText,
  type Ticket,
  type TicketMessage,
} from '@cartpenny/domain';
import {sql, type Insertable, type Selectable, type Updateable} from 'kysely';
import {readGeneration} from '../../database/generation';
import type {Database, Tables} from '../../database/schema';
import {hashToken} from '../../security/secrets';

type TicketRow = Selectable<Tables['tickets']>;
export type StoredTicket = TicketRow & Ticket;

const MAX_LISTED_TICKET_COUNT = 100;

async function loadMessages(
  database: Database,
  rows: TicketRow[],
): Promise<StoredTicket[]> {
  if (rows.length === 0) {
    return [];
  }
  const messages = await database
    .selectFrom('ticketMessages')
    .select(['ticketId', 'id', 'author', 'text', 'createdAt'])
    .where(
      'ticketId',
      'in',
      rows.map(({id}) => id),
    )
    .orderBy('sequenceNumber')
    .execute();
  const generation = await readGeneration(database);
  return rows.map(row => ({
    ...row,
    revision: generation + row.revision,
    messages: messages.filter(({ticketId}) => ticketId === row.id),
  }));
}

export async function findTicket(
  database: Database,
  ticketId: string,
  {isLocked = false}: {isLocked?: boolean} = {},
): Promise<StoredTicket | undefined> {
  const rows = await database
    .selectFrom('tickets')
    .selectAll()
    .where('id', '=', ticketId)
    .$if(isLocked, query => query.forNoKeyUpdate())
    .execute();
  return (await loadMessages(database, rows))[0];
}

export async function getTicket(
  database: Database,
  ticketId: string,
  options?: {isLocked: boolean},
): Promise<StoredTicket> {
  const ticket = await findTicket(database, ticketId, options);
  if (!ticket) {
    throw createNotFoundError('ticket', ticketId);
  }
  return ticket;
}

export async function findTicketIdByToken(
  database: Database,
  token: string,
): Promise<string | undefined> {
  const row = await database
    .selectFrom('tickets')
    .select('id')
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  return row?.id;
}

export async function listUserTickets(
  database: Database,
  userId: string,
): Promise<StoredTicket[]> {
  const rows = await database
    .selectFrom('tickets')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('updatedAt', 'desc')
    .limit(MAX_LISTED_TICKET_COUNT)
    .execute();
  return loadMessages(database, rows);
}

/** Returns false, and inserts nothing, if the id is in use. */
export async function insertTicket(
  transaction: Database,
  ticket: Insertable<Tables['tickets']>,
): Promise<boolean> {
  const {numInsertedOrUpdatedRows} = await transaction
    .insertInto('tickets')
    .values(ticket)
    .onConflict(conflict => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return Boolean(numInsertedOrUpdatedRows);
}

export async function insertTicketMessage(
  transaction: Database,
  ticketId: string,
  message: TicketMessage,
): Promise<void> {
  await transaction
    .insertInto('ticketMessages')
    .values({
      ticketId,
      ...message,
      searchText: normalizeSearchText(message.text),
    })
    .execute();
}

export async function updateTicket(
  transaction: Database,
  ticketId: string,
  changes: Updateable<Tables['tickets']>,
): Promise<void> {
  await transaction
    .updateTable('tickets')
    .set({...changes, revision: sql`revision + 1`})
    .where('id', '=', ticketId)
    .execute();
}

export async function setReadReplyId(
  transaction: Database,
  ticketId: string,
  readReplyId: string,
): Promise<void> {
  await transaction
    .updateTable('tickets')
    .set({readReplyId})
    .where('id', '=', ticketId)
    .execute();
}

/** Returns the ids of the tickets that it moved to the account. */
export async function transferGuestTickets(
  transaction: Database,
  tokens: string[],
  userId: string,
): Promise<string[]> {
  const rows = await transaction
    .updateTable('tickets')
    .set({userId, tokenHash: null})
    .where('tokenHash', 'in', tokens.map(hashToken))
    .returning('id')
    .execute();
  return rows.map(({id}) => id);
}

export async function deleteGuestTickets(
  transaction: Database,
  contactEmail: string,
): Promise<void> {
  await transaction
    .deleteFrom('tickets')
    .where('userId', 'is', null)
    .where('contactEmail', '=', contactEmail)
    .execute();
}

export async function isOwnedByUser(
  database: Database,
  tableName: 'receipts' | 'payouts',
  id: string,
  userId: string,
): Promise<boolean> {
  const row = await database
    .selectFrom(tableName)
    .select('id')
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return row !== undefined;
}
