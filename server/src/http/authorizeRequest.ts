import {
  ApiError,
  hasStaffRole,
  TICKET_TOKEN_HEADER,
  type AccessPolicy,
} from '@cartpenny/domain';
import type {Request} from 'express';
import type {ServerContext} from '../context';
import type {SessionUser} from '../modules/auth/sessionRepository';
import {authenticateToken} from '../modules/auth/sessionService';

/** Enforces the part of `policy` that depends on no resource, and returns the signed-in user, if any. */
export async function authorizeRequest(
  context: ServerContext,
  request: Request,
  policy: AccessPolicy,
): Promise<SessionUser | null> {
  const token = /^Bearer +(\S+)$/i.exec(
    request.headers.authorization ?? '',
  )?.[1];
  const user = token ? await authenticateToken(context, token) : null;
  if (
    policy === 'public' ||
    (policy === 'ticket' && request.get(TICKET_TOKEN_HEADER))
  ) {
    return user;
  }
  if (!user) {
    throw new ApiError(
      401,
      'unauthenticated',
      'Authorization header must carry a valid bearer token',
    );
  }
  if (
    policy !== 'user' &&
    policy !== 'owner' &&
    policy !== 'ticket' &&
    !hasStaffRole(user.staffRoles, policy)
  ) {
    throw new ApiError(403, 'forbidden', `route requires the ${policy} role`);
  }
  return user;
}
