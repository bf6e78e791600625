import {z} from 'zod';
import type {RouteGroup} from '../api';
import {roleChangeSchema, staffMemberSchema} from './staffMember';

const rolesResponseSchema = staffMemberSchema.pick({staffRoles: true});

export const staffRoutes = {
  listMembers: {
    summary: 'List the accounts that have a staff role',
    method: 'GET',
    path: '/staff/members',
    access: 'admin',
    response: z.object({members: z.array(staffMemberSchema)}),
  },
  grantRole: {
    summary: 'Grant a role, creating the account if needed',
    method: 'POST',
    path: '/staff/role-grants',
    access: 'admin',
    body: roleChangeSchema,
    response: rolesResponseSchema,
  },
  revokeRole: {
    summary: "Revoke a role, unless it is the last admin's",
    method: 'POST',
    path: '/staff/role-revocations',
    access: 'admin',
    body: roleChangeSchema,
    response: rolesResponseSchema,
  },
} satisfies RouteGroup;
