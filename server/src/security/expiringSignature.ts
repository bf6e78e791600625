import type {ServerContext} from '../context';
import {calculateHmac, hashToken} from './secrets';

/** Returns `EXPIRY.HMAC`, which authorizes `purpose` for `subjectId` without a session. */
export function createSignature(
  {config}: ServerContext,
  purpose: string,
  subjectId: string,
  expiresAtMs: number,
): string {
  return `${expiresAtMs}.${calculateHmac(config.HMAC_SECRET, purpose, subjectId, expiresAtMs)}`;
}

/** Returns false if `signature` is altered or has expired. */
export function isValidSignature(
  context: ServerContext,
  purpose: string,
  subjectId: string,
  signature: string,
): boolean {
  const expiresAtMs = Number(signature.split('.')[0]);
  const expectedSignature = createSignature(
    context,
    purpose,
    subjectId,
    expiresAtMs,
  );
  // Comparing hashes keeps the comparison time independent of the signature.
  return (
    hashToken(signature) === hashToken(expectedSignature) &&
    expiresAtMs >= context.clock.now().getTime()
  );
}
