import {z} from 'zod';

export const SIGN_IN_CODE_LENGTH = 6;
export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

/** Accepts the spaces and hyphens that a pasted code can carry. */
export const signInCodeSchema = z
  .string()
  .max(32)
  .overwrite(code => code.replace(/[\s-]/g, ''))
  .regex(
    new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`),
    `Enter the ${SIGN_IN_CODE_LENGTH}-digit code`,
  );
