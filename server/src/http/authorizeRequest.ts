import {
  ApiError,
  createNotFoundError,
  hasStaffRole,
  TICKET_TOKEN_HEADER,
  type AccessPolicy,
} from '@cartpenny/domain';
import type {Request} from 'express';
import type {ServerContext} from '../context';
import {authenticateToken, createUnauthenticatedError} from '../modules/auth';
import {findTicketIdByToken} from '../modules/tickets';
import type {Caller} from './routeHandler';

/** Verifies the request's credentials and enforces the part of `policy` that depends on no resource. */
export async function authorizeRequest(
  context: ServerContext,
  request: Request,
  policy: AccessPolicy,
): Promise<Caller> {
  const sessionToken = /^Bearer +(\S+)$/i.exec(
    request.headers.authorization ?? '',
  )?.[1];
  const ticketToken = policy === 'ticket' && request.get(TICKET_TOKEN_HEADER);
  const user = sessionToken
    ? await authenticateToken(context, sessionToken)
    : null;
  const guestTicketId = ticketToken
    ? await findTicketIdByToken(context.database, ticketToken)
    : undefined;
  if (policy === 'public' || guestTicketId) {
    return {user, guestTicketId};
  }
  if (!user) {
    // The app deletes its copy of a guest's ticket on this 404.
    throw ticketToken
      ? createNotFoundError('ticket', `of ${TICKET_TOKEN_HEADER}`)
      : await createUnauthenticatedError(context, sessionToken);
  }
  if (
    policy !== 'user' &&
    policy !== 'owner' &&
    policy !== 'ticket' &&
    !hasStaffRole(user.staffRoles, policy)
  ) {
    throw new ApiError(403, 'forbidden', `route requires the ${policy} role`);
  }
  return {user, guestTicketId};
}
