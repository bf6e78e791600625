import {ApiError, DAY_MS, MINUTE_MS} from '@cartpenny/domain';
import type {ServerContext} from '../../context';
import {generateToken, hashToken} from '../../security/secrets';
import {
  findSessionEndReason,
  findSessionUser,
  insertSession,
  recordSessionContact,
  type SessionUser,
} from './sessionRepository';

export const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
const STAFF_SESSION_IDLE_TIMEOUT_MS = 7 * DAY_MS;

/**
 * Requests within this interval count as one contact. That saves a write per
 * request, and lets a reconnected device send its outbox after other requests.
 */
const CONTACT_INTERVAL_MS = 5 * MINUTE_MS;

/** Returns the new session's token, which is stored only as a hash. */
export async function createSession(
  {database, clock}: ServerContext,
  userId: string,
): Promise<string> {
  const token = generateToken();
  await insertSession(database, hashToken(token), userId, clock.now());
  return token;
}

/** Returns the user of a live session, or null if the token is unknown, revoked or expired. */
export async function authenticateToken(
  {database, clock}: ServerContext,
  token: string,
): Promise<SessionUser | null> {
  const user = await findSessionUser(database, hashToken(token));
  if (!user) {
    return null;
  }
  const now = clock.now();
  const idleMs = now.getTime() - Date.parse(user.lastContactAt);
  if (
    idleMs >
    (user.staffRoles.length > 0
      ? STAFF_SESSION_IDLE_TIMEOUT_MS
      : SESSION_IDLE_TIMEOUT_MS)
  ) {
    return null;
  }
  if (idleMs < CONTACT_INTERVAL_MS) {
    return user;
  }
  await recordSessionContact(database, user, now);
  return {
    ...user,
    previousContactAt: user.lastContactAt,
    lastContactAt: now.toISOString(),
  };
}

/** Returns the 401 for a request whose `token` is missing or was refused by `authenticateToken`. */
export async function createUnauthenticatedError(
  {database}: ServerContext,
  token: string | undefined,
): Promise<ApiError> {
  return new ApiError(
    401,
    'unauthenticated',
    'Authorization header must carry a valid bearer token',
    token
      ? {reason: await findSessionEndReason(database, hashToken(token))}
      : {},
  );
}
