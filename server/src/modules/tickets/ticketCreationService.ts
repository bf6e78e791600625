import {
  ApiError,
  createNotFoundError,
  DAY_MS,
  HOUR_MS,
  type NewTicket,
  type Ticket,
  type User,
} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import type {RateLimit} from '../../security/rateLimiter';
import {calculateHmac, hashToken} from '../../security/secrets';
import {lockUser} from '../auth';
import {
  findTicket,
  getTicket,
  insertTicket,
  insertTicketMessage,
  isOwnedByUser,
  updateTicket,
  type StoredTicket,
} from './ticketRepository';
import {appendMessage, MESSAGE_LIMIT, withLockedTicket} from './ticketService';

const GUEST_IP_LIMIT: RateLimit = {
  name: 'ticket-create-ip',
  maxCount: 10,
  windowMs: HOUR_MS,
};
const USER_LIMIT: RateLimit = {
  name: 'ticket-create-user',
  maxCount: 20,
  windowMs: DAY_MS,
};
const UNVERIFIED_ADDRESS_LIMIT: RateLimit = {
  name: 'ticket-create-address',
  maxCount: 5,
  windowMs: DAY_MS,
};

interface TicketCreator {
  user: User | null;
  ipAddress: string;
}

/** The token is derived, so that a retry can receive it although only its hash is stored. */
function deriveTicketToken(
  {config}: ServerContext,
  {id, createdAt}: Pick<Ticket, 'id' | 'createdAt'>,
): string {
  return calculateHmac(config.HMAC_SECRET, 'ticket-token', id, createdAt);
}

async function consumeAddressQuota(
  {rateLimiter}: ServerContext,
  user: User | null,
  contactEmail: string,
): Promise<void> {
  if (contactEmail !== user?.email) {
    // Addresses that differ by a "+tag" or by dots can reach one mailbox.
    await rateLimiter.consumeQuota(
      UNVERIFIED_ADDRESS_LIMIT,
      contactEmail.replace(/\+[^@]*|\./g, ''),
    );
  }
}

async function assertLinksOwned(
  transaction: Database,
  user: User | null,
  {receiptId, payoutId}: NewTicket,
): Promise<void> {
  for (const [resourceName, id] of [
    ['receipt', receiptId],
    ['payout', payoutId],
  ] as const) {
    if (!id) {
      continue;
    }
    if (!user) {
      throw new ApiError(
        401,
        'unauthenticated',
        `${resourceName}Id requires a valid bearer token`,
      );
    }
    if (!(await isOwnedByUser(transaction, `${resourceName}s`, id, user.id))) {
      throw createNotFoundError(resourceName, id);
    }
  }
}

function saveTicket(
  context: ServerContext,
  user: User | null,
  newTicket: NewTicket,
): Promise<void> {
  const {message, editKey, ...fields} = newTicket;
  const {id} = fields;
  const createdAt = context.clock.now().toISOString();
  return context.database.transaction().execute(async transaction => {
    if (user && !(await lockUser(transaction, user.id))) {
      throw createNotFoundError('user', user.id);
    }
    await assertLinksOwned(transaction, user, newTicket);
    const isInserted = await insertTicket(transaction, {
      ...fields,
      userId: user?.id,
      tokenHash: user
        ? null
        : hashToken(deriveTicketToken(context, {id, createdAt})),
      editKeyHash: editKey && hashToken(editKey),
      status: 'open',
      createdAt,
      updatedAt: createdAt,
    });
    if (isInserted) {
      await insertTicketMessage(transaction, id, {
        id,
        author: 'shopper',
        text: message,
        createdAt,
      });
    }
  });
}

function hasMessage({messages}: Ticket, message: string): boolean {
  return messages.some(
    ({author, text}) => author === 'shopper' && text === message,
  );
}

/** An id is not a secret, so a guest must also repeat the edit key or the original content. */
function isTicketCreator(
  ticket: StoredTicket,
  user: User | null,
  {editKey, contactEmail, message}: NewTicket,
): boolean {
  if (ticket.userId !== null) {
    return ticket.userId === user?.id;
  }
  return (
    (editKey !== undefined && ticket.editKeyHash === hashToken(editKey)) ||
    (ticket.contactEmail === contactEmail &&
      ticket.messages[0]?.text === message)
  );
}

/** Applies what the shopper edited after a lost response. Changed text is appended, because an agent may have read the original. */
async function amendTicket(
  context: ServerContext,
  user: User | null,
  {id, contactEmail, message}: NewTicket,
  previousTicket: Ticket,
): Promise<void> {
  const {database, clock, rateLimiter} = context;
  const hasNewAddress = contactEmail !== previousTicket.contactEmail;
  if (!hasNewAddress && hasMessage(previousTicket, message)) {
    return;
  }
  await rateLimiter.consumeQuota(MESSAGE_LIMIT, id);
  if (hasNewAddress) {
    await consumeAddressQuota(context, user, contactEmail);
  }
  await withLockedTicket(database, id, async (transaction, ticket) => {
    await updateTicket(transaction, id, {contactEmail});
    if (!hasMessage(ticket, message)) {
      await appendMessage(transaction, ticket, {
        id: randomUUID(),
        author: 'shopper',
        text: message,
        createdAt: clock.now().toISOString(),
      });
    }
  });
}

/** Sends no e-mail, because the contact address is unverified. */
export async function createTicket(
  context: ServerContext,
  {user, ipAddress}: TicketCreator,
  newTicket: NewTicket,
): Promise<{ticket: Ticket; token: string | null}> {
  const {database, rateLimiter} = context;
  const {id, contactEmail} = newTicket;
  if (!(await findTicket(database, id))) {
    await rateLimiter.consumeQuota(
      user ? USER_LIMIT : GUEST_IP_LIMIT,
      user?.id ?? ipAddress,
    );
    await consumeAddressQuota(context, user, contactEmail);
    await saveTicket(context, user, newTicket);
  }
  const ticket = await getTicket(database, id);
  if (!isTicketCreator(ticket, user, newTicket)) {
    throw new ApiError(
      409,
      'ticket_id_reused',
      `id ${id} was used with different parameters`,
    );
  }
  await amendTicket(context, user, newTicket, ticket);
  return {
    ticket: await getTicket(database, id),
    token: ticket.userId ? null : deriveTicketToken(context, ticket),
  };
}
