import {
  DAY_MS,
  idSchema,
  isPermanentRefusal,
  payoutAccountSchema,
  type Payout,
  type PayoutAccount,
} from '@cartpenny/domain';
import {z} from 'zod';
import {generateId} from '../../utils/generateId';
import type {AccountServices} from '../accountServices';

const PENDING_REQUEST_CACHE_KEY = 'unanswered-payout-request';
/** After this period, a request with the same values is a new cash-out and not a retry. */
const RETRY_PERIOD_MS = DAY_MS;

const pendingRequestSchema = payoutAccountSchema.extend({
  amountCents: z.int(),
  idempotencyKey: idSchema,
  sentAtMs: z.number().optional(),
});
type PendingRequest = z.infer<typeof pendingRequestSchema>;

export interface CashOutInput extends PayoutAccount {
  amountCents: number;
}

function isRetry(
  input: CashOutInput,
  request: PendingRequest,
  nowMs: number,
): boolean {
  return (
    request.method === input.method &&
    request.destination === input.destination &&
    request.amountCents === input.amountCents &&
    nowMs - (request.sentAtMs ?? nowMs) < RETRY_PERIOD_MS
  );
}

export class CashOutService {
  constructor(private readonly services: AccountServices) {}

  /** Saves the idempotency key until the server responds, so that a retry pays once, even after a restart. */
  async requestPayout(input: CashOutInput): Promise<Payout> {
    const {api, cache, device} = this.services;
    const nowMs = device.clock.now().getTime();
    const pendingRequest = await cache.readValue(
      PENDING_REQUEST_CACHE_KEY,
      pendingRequestSchema,
    );
    const idempotencyKey =
      pendingRequest && isRetry(input, pendingRequest, nowMs)
        ? pendingRequest.idempotencyKey
        : generateId();
    const body = {...input, idempotencyKey};
    await cache.writeValue(PENDING_REQUEST_CACHE_KEY, {
      ...body,
      sentAtMs: nowMs,
    });
    try {
      const payout = await api.payouts.requestPayout({body});
      await cache.writeValue(PENDING_REQUEST_CACHE_KEY, null);
      return payout;
    } catch (error) {
      if (isPermanentRefusal(error)) {
        await cache.writeValue(PENDING_REQUEST_CACHE_KEY, null);
      }
      throw error;
    }
  }
}
