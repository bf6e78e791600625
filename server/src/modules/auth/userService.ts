import {
  ApiError,
  DEFAULT_REGION,
  MAX_DISPLAY_NAME_LENGTH,
  type StaffRole,
  type User,
} from '@cartpenny/domain';
import type {DatabaseContext, ServerContext} from '../../context';
import type {Database} from '../../database/schema';
import {calculateHmac} from '../../security/secrets';
import {recordAuditEntry} from '../audit';
import {
  addDerivedUserFields,
  findOrInsertUser,
  findUserIdByEmail,
  lockUser,
  updateUser,
  type StoredUser,
} from './userRepository';

export function getAuthSubject(
  {config}: Pick<ServerContext, 'config'>,
  email: string,
): string {
  return calculateHmac(config.HMAC_SECRET, 'auth-subject', email);
}

/** Returns "Dana Reyes" for dana.reyes+shop@example.com. */
function deriveDisplayName(email: string): string {
  const words = email.split(/[+@]/)[0]?.match(/[a-z']+/g) ?? ['Shopper'];
  return words
    .map(word => word.charAt(0).toUpperCase() + word.slice(1))
    .join(' ')
    .slice(0, MAX_DISPLAY_NAME_LENGTH)
    .trim();
}

function findOrCreateSubject(
  {database, clock}: DatabaseContext,
  authSubject: string,
  email: string,
  region: string = DEFAULT_REGION,
): Promise<StoredUser> {
  return findOrInsertUser(database, {
    authSubject,
    email,
    displayName: deriveDisplayName(email),
    region,
    createdAt: clock.now(),
  });
}

export function findOrCreateUser(
  context: ServerContext,
  email: string,
  region?: string,
): Promise<StoredUser> {
  return findOrCreateSubject(
    context,
    getAuthSubject(context, email),
    email,
    region,
  );
}

export async function updateProfile(
  {database, clock}: ServerContext,
  user: StoredUser,
  {displayName, region}: Partial<Pick<User, 'displayName' | 'region'>>,
): Promise<StoredUser> {
  const changes = {
    ...(displayName !== undefined && {displayName}),
    ...(region !== undefined &&
      region !== user.region && {
        region,
        regionChangedAt: clock.now().toISOString(),
      }),
  };
  if (Object.keys(changes).length > 0) {
    await updateUser(database, user.id, changes);
  }
  return addDerivedUserFields({...user, ...changes});
}

interface RoleChangeOptions {
  /** Null for an operator's command. */
  staffUserId?: string | null;
  assertAllowed?(transaction: Database, lockedUser: StoredUser): Promise<void>;
}

/** Grants a role, creating the account if needed, or revokes it. Returns the resulting roles, or null if there is no account. */
export async function setStaffRole(
  context: DatabaseContext,
  email: string,
  role: StaffRole,
  isGranted: boolean,
  {staffUserId = null, assertAllowed}: RoleChangeOptions = {},
): Promise<StaffRole[] | null> {
  // Commands have no HMAC_SECRET, so a new account's subject is provisional until its first sign-in.
  const userId = isGranted
    ? (await findOrCreateSubject(context, email, email)).id
    : await findUserIdByEmail(context.database, email);
  return context.database.transaction().execute(async transaction => {
    const user = userId && (await lockUser(transaction, userId));
    if (!user) {
      return null;
    }
    if (user.staffRoles.includes(role) === isGranted) {
      return user.staffRoles;
    }
    await assertAllowed?.(transaction, user);
    const otherRoles = user.staffRoles.filter(heldRole => heldRole !== role);
    const staffRoles = isGranted ? [...otherRoles, role] : otherRoles;
    await updateUser(transaction, user.id, {staffRoles});
    await recordAuditEntry(transaction, {
      staffUserId,
      action: isGranted ? 'staff.grant' : 'staff.revoke',
      subjectId: user.id,
      details: {role},
      createdAt: context.clock.now(),
    });
    return staffRoles;
  });
}

export function assertCashBackRegion(user: User): void {
  if (!user.isUS) {
    throw new ApiError(
      403,
      'us_only',
      `cash back requires region US, user has region ${user.region}`,
    );
  }
}
