import {randomUUID} from 'node:crypto';
import type {TestUser} from '../../../../../dev/testing';

/** Cashes out to the user's own address through PayPal. */
export function requestTestPayout(
  user: TestUser,
  amountCents: number,
  overrides = {},
) {
  return user.api.payouts.requestPayout({
    body: {
      method: 'paypal',
      destination: user.email,
      amountCents,
      idempotencyKey: randomUUID(),
      ...overrides,
    },
  });
}
