import {z} from 'zod';
import {STAFF_ROLES} from '../api';
import {userSchema} from '../auth';
import {emailSchema, instantSchema} from '../common';

export const LAST_ADMIN_MESSAGE =
  'This is the only admin account. Make someone else an admin first.';

export const staffMemberSchema = userSchema
  .pick({id: true, email: true, displayName: true, staffRoles: true})
  .extend({
    /** Null while the member has no session. */
    lastContactAt: instantSchema.nullable(),
  });
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const roleChangeSchema = z.object({
  email: emailSchema,
  role: z.enum(STAFF_ROLES, 'Choose a role'),
});
export type RoleChange = z.infer<typeof roleChangeSchema>;
