import {z} from 'zod';
import {STAFF_ROLES} from '../api';
import {hasVisibleText, idSchema, instantSchema} from '../common';

export const MAX_DISPLAY_NAME_LENGTH = 40;

export const displayNameSchema = z
  .string()
  .trim()
  .refine(hasVisibleText, 'Enter a name')
  .max(
    MAX_DISPLAY_NAME_LENGTH,
    `Use ${MAX_DISPLAY_NAME_LENGTH} characters or fewer`,
  );

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  region: z.string(),
  isUS: z.boolean(),
  staffRoles: z.array(z.enum(STAFF_ROLES)),
  createdAt: instantSchema,
});
export type User = z.infer<typeof userSchema>;
