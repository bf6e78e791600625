import {ApiError, type RoleChange, type StaffRole} from '@cartpenny/domain';
import type {DatabaseContext} from '../../context';
import type {Database} from '../../database/schema';
import {listAdmins, setStaffRole, type StoredUser} from '../auth';
import {lockAdminRemoval} from './staffRepository';

/** Call it in the transaction that deletes `lockedUser` or revokes their admin role. */
export async function assertNotLastAdmin(
  transaction: Database,
  lockedUser: StoredUser,
): Promise<void> {
  if (!lockedUser.staffRoles.includes('admin')) {
    return;
  }
  await lockAdminRemoval(transaction);
  if ((await listAdmins(transaction)).length === 1) {
    throw new ApiError(
      409,
      'last_admin',
      `user ${lockedUser.id} is the only admin; grant the role to another account first`,
    );
  }
}

/** Returns the resulting roles. `staffUserId` is null for an operator's command. */
export async function changeStaffRole(
  context: DatabaseContext,
  staffUserId: string | null,
  {email, role}: RoleChange,
  isGranted: boolean,
): Promise<{staffRoles: StaffRole[]}> {
  const staffRoles = await setStaffRole(context, email, role, isGranted, {
    staffUserId,
    assertAllowed:
      role === 'admin' && !isGranted ? assertNotLastAdmin : undefined,
  });
  if (!staffRoles) {
    throw new ApiError(404, 'not_found', 'no account has that email');
  }
  return {staffRoles};
}
