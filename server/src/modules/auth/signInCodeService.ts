import {
  ApiError,
  HOUR_MS,
  MINUTE_MS,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@cartpenny/domain';
import {randomInt} from 'node:crypto';
import type {ServerContext} from '../../context';
import type {RateLimit} from '../../security/rateLimiter';
import {calculateHmac} from '../../security/secrets';
import {
  countCodeAttempt,
  deleteMatchingCode,
  replaceSignInCode,
} from './signInCodeRepository';
import {getAuthSubject} from './userService';

const MAX_CODE_ATTEMPT_COUNT = 5;

/** A code is valid only for the purpose that its e-mail names. */
type CodePurpose = 'sign-in' | 'account deletion';

export interface CodeRequest {
  email: string;
  ipAddress: string;
  purpose: CodePurpose;
}

/** The narrowest limit is first, so that one IP address cannot use up an address's allowance. */
function listRateLimits(
  operation: 'request' | 'attempt',
  {email, ipAddress}: CodeRequest,
): [RateLimit, string][] {
  return [
    [
      {name: `code-${operation}-address-ip`, maxCount: 10, windowMs: HOUR_MS},
      `${email} ${ipAddress}`,
    ],
    [
      {name: `code-${operation}-ip`, maxCount: 300, windowMs: HOUR_MS},
      ipAddress,
    ],
    [
      {name: `code-${operation}-address`, maxCount: 30, windowMs: HOUR_MS},
      email,
    ],
  ];
}

function hashCode(
  {config}: ServerContext,
  {email, purpose}: CodeRequest,
  code: string,
): string {
  return calculateHmac(config.HMAC_SECRET, purpose, email, code);
}

async function mailNewCode(
  context: ServerContext,
  request: CodeRequest,
): Promise<void> {
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
  const expiresAt = new Date(
    context.clock.now().getTime() + SIGN_IN_CODE_LIFETIME_MINUTES * MINUTE_MS,
  );
  await context.mailer.sendMail({
    to: request.email,
    subject: `Your Cartpenny ${request.purpose} code`,
    text:
      `Your Cartpenny ${request.purpose} code is ${code}.\n\n` +
      `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, you can ignore this e-mail.`,
  });
  // Stored last, so that a failed delivery leaves the previous code valid.
  await replaceSignInCode(
    context.database,
    getAuthSubject(context, request.email),
    hashCode(context, request, code),
    expiresAt,
  );
}

export async function sendCode(
  context: ServerContext,
  request: CodeRequest,
): Promise<void> {
  const {rateLimiter} = context;
  const rateLimits = listRateLimits('request', request);
  for (const [limit, subject] of rateLimits) {
    await rateLimiter.consumeQuota(limit, subject);
  }
  try {
    await mailNewCode(context, request);
  } catch (error) {
    // Retries during an SMTP outage must not lock the address out afterwards. The IP limit still bounds them.
    for (const [limit, subject] of rateLimits) {
      if (subject !== request.ipAddress) {
        await rateLimiter.refundQuota(limit, subject);
      }
    }
    throw error;
  }
}

/** Uses up the code. No error reveals whether the address has an account. */
export async function consumeCode(
  context: ServerContext,
  request: CodeRequest,
  code: string,
): Promise<void> {
  const {database, clock, rateLimiter} = context;
  const rateLimits = listRateLimits('attempt', request);
  for (const [limit, subject] of rateLimits) {
    await rateLimiter.consumeQuota(limit, subject);
  }
  const authSubject = getAuthSubject(context, request.email);
  const attemptCount = await countCodeAttempt(
    database,
    authSubject,
    clock.now(),
  );
  if (attemptCount !== null && attemptCount > MAX_CODE_ATTEMPT_COUNT) {
    throw new ApiError(
      400,
      'too_many_attempts',
      `code allows ${MAX_CODE_ATTEMPT_COUNT} attempts; request a new one`,
    );
  }
  const isAccepted =
    attemptCount !== null &&
    (await deleteMatchingCode(
      database,
      authSubject,
      hashCode(context, request, code),
    ));
  if (!isAccepted) {
    throw new ApiError(
      400,
      'invalid_code',
      'code is incorrect, expired or already used',
    );
  }
  await Promise.all(
    rateLimits.map(([limit, subject]) =>
      rateLimiter.refundQuota(limit, subject),
    ),
  );
}
