import {
  idSchema,
  isPermanentRefusal,
  payoutAccountSchema,
  type Payout,
} from '@cartpenny/domain';
import {z} from 'zod';
import {generateId} from '../../utils/generateId';
import type {AccountServices} from '../accountServices';

const UNANSWERED_REQUEST_KEY = 'unanswered-payout-request';

const payoutRequestSchema = payoutAccountSchema.extend({
  amountCents: z.int(),
  idempotencyKey: idSchema,
});
export type CashOutInput = Omit<
  z.infer<typeof payoutRequestSchema>,
  'idempotencyKey'
>;

export class CashOutService {
  constructor(private readonly services: AccountServices) {}

  /** Stores the idempotency key until the server answers, so that a retry pays once, even after a restart. */
  async requestPayout(input: CashOutInput): Promise<Payout> {
    const {api, cache} = this.services;
    const unanswered = await cache.readValue(
      UNANSWERED_REQUEST_KEY,
      payoutRequestSchema,
    );
    const isRetry =
      unanswered?.method === input.method &&
      unanswered.destination === input.destination &&
      unanswered.amountCents === input.amountCents;
    const body = isRetry
      ? unanswered
      : {...input, idempotencyKey: generateId()};
    await cache.writeValue(UNANSWERED_REQUEST_KEY, body);
    try {
      const payout = await api.payouts.requestPayout({body});
      await cache.writeValue(UNANSWERED_REQUEST_KEY, null);
      return payout;
    } catch (error) {
      if (isPermanentRefusal(error)) {
        await cache.writeValue(UNANSWERED_REQUEST_KEY, null);
      }
      throw error;
    }
  }
}
