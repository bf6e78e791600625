import {
  DAY_MS,
  idSchema,
  isPermanentRefusal,
  payoutAccountSchema,
  type Payout,
  type PayoutAccount,
  type RewardEntry,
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

function isExpired({sentAtMs}: PendingRequest, nowMs: number): boolean {
  return nowMs - (sentAtMs ?? nowMs) >= RETRY_PERIOD_MS;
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
    !isExpired(request, nowMs)
  );
}

export class CashOutService {
  private activeRequestCount = 0;

  constructor(private readonly services: AccountServices) {}

  /** Saves the idempotency key until the payout is known, so that a retry pays once, even after a restart. */
  async requestPayout(input: CashOutInput): Promise<Payout> {
    const {api, device} = this.services;
    this.activeRequestCount++;
    try {
      const nowMs = device.clock.now().getTime();
      const pendingRequest = await this.readPendingRequest();
      const idempotencyKey =
        pendingRequest && isRetry(input, pendingRequest, nowMs)
          ? pendingRequest.idempotencyKey
          : generateId();
      const body = {...input, idempotencyKey};
      await this.savePendingRequest({...body, sentAtMs: nowMs});
      const payout = await api.payouts.requestPayout({body});
      await this.savePendingRequest(null);
      return payout;
    } catch (error) {
      if (isPermanentRefusal(error)) {
        await this.savePendingRequest(null);
      }
      throw error;
    } finally {
      this.activeRequestCount--;
    }
  }

  /** Returns the payout of an unanswered request, once, and clears its key: the same values are then a new cash-out. */
  async resolvePendingRequest(
    fetchRecentEntries: () => Promise<RewardEntry[]>,
  ): Promise<Payout | null> {
    if (!(await this.readPendingRequest())) {
      return null;
    }
    const entries = await fetchRecentEntries();
    // A retry can have started or ended during the download, and it reports its own result.
    const request = await this.readPendingRequest();
    if (!request || this.activeRequestCount > 0) {
      return null;
    }
    const payout =
      entries.find(
        entry => entry.payout?.idempotencyKey === request.idempotencyKey,
      )?.payout ?? null;
    if (
      payout ||
      isExpired(request, this.services.device.clock.now().getTime())
    ) {
      await this.savePendingRequest(null);
    }
    return payout;
  }

  private readPendingRequest(): Promise<PendingRequest | null> {
    return this.services.cache.readValue(
      PENDING_REQUEST_CACHE_KEY,
      pendingRequestSchema,
    );
  }

  private savePendingRequest(request: PendingRequest | null): Promise<void> {
    return this.services.cache.writeValue(PENDING_REQUEST_CACHE_KEY, request);
  }
}
