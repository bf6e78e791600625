import {
  ApiError,
  createNotFoundError,
  HOUR_MS,
  MAX_TICKET_MESSAGE_COUNT,
  type Ticket,
  type TicketMessage,
  type TicketReply,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import type {Caller} from '../../http/routeHandler';
import type {RateLimit} from '../../security/rateLimiter';
import {lockUser} from '../auth';
import {findMedia, isUploadedBy, transferTicketMedia} from '../media';
import {
  findTicket,
  getTicket,
  insertTicketMessage,
  setReadReplyId,
  transferGuestTickets,
  updateTicket,
  type StoredTicket,
} from './ticketRepository';

export const MESSAGE_LIMIT: RateLimit = {
  name: 'ticket-message',
  maxCount: 30,
  windowMs: HOUR_MS,
};

export async function getOwnTicket(
  database: Database,
  {user, guestTicketId}: Caller,
  ticketId: string,
): Promise<StoredTicket> {
  const ticket = await findTicket(database, ticketId);
  if (!ticket || (ticket.userId !== user?.id && ticket.id !== guestTicketId)) {
    throw createNotFoundError('ticket', ticketId);
  }
  return ticket;
}

/** Runs `modifyTicket` under the user's and the ticket's row locks, taken in the order that account deletion uses. */
export function withLockedTicket(
  database: Database,
  ticketId: string,
  modifyTicket: (transaction: Database, ticket: StoredTicket) => Promise<void>,
): Promise<void> {
  return database.transaction().execute(async transaction => {
    const userId = (await findTicket(transaction, ticketId))?.userId;
    if (userId) {
      await lockUser(transaction, userId);
    }
    const ticket = await getTicket(transaction, ticketId, {isLocked: true});
    await modifyTicket(transaction, ticket);
  });
}

/** Adds a message to a locked ticket. Returns false, and changes nothing, for a repeated message. */
export async function appendMessage(
  transaction: Database,
  ticket: StoredTicket,
  message: TicketMessage,
): Promise<boolean> {
  const {id, author, text, createdAt} = message;
  const existingMessage = ticket.messages.find(stored => stored.id === id);
  if (existingMessage?.text === text && existingMessage.author === author) {
    return false;
  }
  if (existingMessage) {
    throw new ApiError(
      409,
      'message_id_reused',
      `id ${id} was used for a different message`,
    );
  }
  if (
    author === 'shopper' &&
    ticket.messages.length >= MAX_TICKET_MESSAGE_COUNT
  ) {
    throw new ApiError(
      422,
      'too_many_ticket_messages',
      `ticket ${ticket.id} has reached ${MAX_TICKET_MESSAGE_COUNT} messages`,
    );
  }
  await insertTicketMessage(transaction, ticket.id, message);
  await updateTicket(transaction, ticket.id, {
    status: author === 'shopper' ? 'open' : 'answered',
    updatedAt: createdAt,
  });
  return true;
}

export async function addShopperMessage(
  {database, clock, rateLimiter}: ServerContext,
  caller: Caller,
  ticketId: string,
  {id, message}: TicketReply,
): Promise<Ticket> {
  await getOwnTicket(database, caller, ticketId);
  await rateLimiter.consumeQuota(MESSAGE_LIMIT, ticketId);
  await withLockedTicket(database, ticketId, async (transaction, ticket) => {
    await appendMessage(transaction, ticket, {
      id,
      author: 'shopper',
      text: message,
      createdAt: clock.now().toISOString(),
    });
  });
  return getOwnTicket(database, caller, ticketId);
}

/** Ignores a `replyId` that is unknown, or earlier than the one that another device has reported. */
export async function markReplyRead(
  {database}: ServerContext,
  caller: Caller,
  ticketId: string,
  replyId: string,
): Promise<Ticket> {
  await getOwnTicket(database, caller, ticketId);
  await withLockedTicket(database, ticketId, async (transaction, ticket) => {
    const messageIds = ticket.messages.map(({id}) => id);
    if (
      messageIds.indexOf(replyId) > messageIds.indexOf(ticket.readReplyId ?? '')
    ) {
      await setReadReplyId(transaction, ticketId, replyId);
    }
  });
  return getOwnTicket(database, caller, ticketId);
}

export async function attachScreenshot(
  {database}: ServerContext,
  caller: Caller,
  ticketId: string,
  key: string,
): Promise<Ticket> {
  await getOwnTicket(database, caller, ticketId);
  await withLockedTicket(database, ticketId, async (transaction, ticket) => {
    const media = await findMedia(transaction, key);
    if (!media || !isUploadedBy(media, ticket.userId ?? undefined, ticketId)) {
      throw createNotFoundError('image', key);
    }
    await updateTicket(transaction, ticketId, {attachmentKey: key});
  });
  return getOwnTicket(database, caller, ticketId);
}

export function claimTickets(
  {database}: ServerContext,
  userId: string,
  tokens: string[],
): Promise<void> {
  return database.transaction().execute(async transaction => {
    if (!(await lockUser(transaction, userId))) {
      throw createNotFoundError('user', userId);
    }
    const ticketIds = await transferGuestTickets(transaction, tokens, userId);
    await transferTicketMedia(transaction, ticketIds, userId);
  });
}
