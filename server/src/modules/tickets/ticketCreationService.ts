import {
  ApiError,
  createNotFoundError,
  DAY_MS,
  HOUR_MS,
  type NewTicket,
  type Ticket,
  type User,
} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import type {RateLimit} from '../../security/rateLimiter';
import {calculateHmac, hashToken} from '../../security/secrets';
import {lockUser} from '../auth';
import {
  findTicket,
  insertTicket,
  insertTicketMessage,
  isOwnedByUser,
} from './ticketRepository';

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

async function consumeCreationQuotas(
  {rateLimiter}: ServerContext,
  {user, ipAddress}: TicketCreator,
  contactEmail: string,
): Promise<void> {
  await rateLimiter.consumeQuota(
    user ? USER_LIMIT : GUEST_IP_LIMIT,
    user?.id ?? ipAddress,
  );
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
  const {message, ...fields} = newTicket;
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

/** Sends no e-mail, because the contact address is unverified. */
export async function createTicket(
  context: ServerContext,
  creator: TicketCreator,
  newTicket: NewTicket,
): Promise<{ticket: Ticket; token: string | null}> {
  const {database} = context;
  let ticket = await findTicket(database, newTicket.id);
  if (!ticket) {
    await consumeCreationQuotas(context, creator, newTicket.contactEmail);
    await saveTicket(context, creator.user, newTicket);
    ticket = await findTicket(database, newTicket.id);
  }
  // An id is not a secret, so only a request that repeats the content counts as a retry.
  if (
    !ticket ||
    (ticket.userId !== null && ticket.userId !== creator.user?.id) ||
    ticket.contactEmail !== newTicket.contactEmail ||
    ticket.messages[0]?.text !== newTicket.message
  ) {
    throw new ApiError(
      409,
      'ticket_id_reused',
      `id ${newTicket.id} was used with different parameters`,
    );
  }
  return {
    ticket,
    token: ticket.userId ? null : deriveTicketToken(context, ticket),
  };
}
