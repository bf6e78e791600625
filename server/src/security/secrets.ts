import {createHmac, hash, randomBytes} from 'node:crypto';

/** Returns a URL-safe token with 192 bits of entropy. */
export function generateToken(): string {
  return randomBytes(24).toString('base64url');
}

/** Returns the form in which a token from `generateToken` is stored. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Returns a keyed hash for values that are too guessable for a plain one. `purpose` separates uses of one secret. */
export function calculateHmac(
  secret: string,
  purpose: string,
  ...values: (string | number)[]
): string {
  return createHmac('sha256', secret)
    .update(JSON.stringify([purpose, ...values]))
    .digest('base64url');
}
