import type {RouteHandlers} from '../../http/routeHandler';
import {listStaffMembers} from './staffRepository';
import {changeStaffRole} from './staffService';

export const staffHandlers: RouteHandlers<'staff'> = {
  listMembers: async ({database}) => ({
    members: await listStaffMembers(database),
  }),

  grantRole: (context, {user, body}) =>
    changeStaffRole(context, user.id, body, true),

  revokeRole: (context, {user, body}) =>
    changeStaffRole(context, user.id, body, false),
};
