import {
  DAY_MS,
  formatSenderItemId,
  MINUTE_MS,
  SECOND_MS,
} from '@cartpenny/domain';
import {randomUUID} from 'node:crypto';
import {setTimeout as delay} from 'node:timers/promises';
import {isLoopbackUrl} from '../../config';
import type {PayoutItemState, PayoutOrder, PayPalClient} from './payPalClient';

const SANDBOX_HOSTS = ['api-m.sandbox.paypal.com', 'api.sandbox.paypal.com'];
const AMOUNT_CENTS = 100;
const POLL_INTERVAL_MS = 2 * SECOND_MS;
const PROCESSING_TIMEOUT_MS = 2 * MINUTE_MS;

export interface ServiceCheck {
  name: string;
  /** True if a failure is only a warning. */
  isOptional?: boolean;
  /** Returns a description of the result, or rejects. */
  run(): Promise<string>;
}

export function isPayPalTestUrl(url: string): boolean {
  return isLoopbackUrl(url) || SANDBOX_HOSTS.includes(new URL(url).hostname);
}

/** Orders with the same `userId` share their batch id. */
function createOrder(userId: string, destination: string): PayoutOrder {
  return {
    senderItemId: formatSenderItemId({id: randomUUID(), userId}, 1),
    method: 'paypal',
    destination,
    amountCents: AMOUNT_CENTS,
  };
}

async function sendOrder(
  payPal: PayPalClient,
  order: PayoutOrder,
): Promise<string> {
  const outcome = await payPal.sendPayout(order);
  if (outcome.kind !== 'accepted') {
    throw new Error(`PayPal returned ${JSON.stringify(outcome)}`);
  }
  return outcome.batchId;
}

/** Calls `readItem` until the status is neither `initialStatus` nor PENDING. */
async function waitForItemStatus(
  readItem: () => Promise<PayoutItemState>,
  expectedStatus: string,
  initialStatus: string = 'PENDING',
): Promise<PayoutItemState> {
  const deadlineMs = Date.now() + PROCESSING_TIMEOUT_MS;
  let item = await readItem();
  while (
    [initialStatus, 'PENDING'].includes(item.status) &&
    Date.now() < deadlineMs
  ) {
    await delay(POLL_INTERVAL_MS);
    item = await readItem();
  }
  if (item.status !== expectedStatus) {
    throw new Error(
      `item status is ${item.status} with ${JSON.stringify(item.details)}, expected ${expectedStatus}`,
    );
  }
  return item;
}

/** Checks each behavior of PayPal that payouts rely on. `payPal` must have a URL that `isPayPalTestUrl` accepts. */
export function createPayPalChecks(
  payPal: PayPalClient,
  receiver?: string,
): ServiceCheck[] {
  const userId = randomUUID();
  const order = createOrder(userId, `unregistered-${userId}@example.com`);
  let batchId: string;
  let itemId: string;

  const checks: ServiceCheck[] = [
    {
      name: 'send a payout',
      async run() {
        batchId = await sendOrder(payPal, order);
        const item = await waitForItemStatus(
          () => payPal.getItemState(batchId),
          'UNCLAIMED',
        );
        if (!item.itemId || item.order?.senderItemId !== order.senderItemId) {
          throw new Error(
            `batch ${batchId} lacks sender_item_id ${order.senderItemId}`,
          );
        }
        itemId = item.itemId;
        return `batch ${batchId} is unclaimed, as its receiver has no account`;
      },
    },
    {
      name: 'repeat its batch id',
      async run() {
        // A resend repeats the whole order; a payout after a restore repeats only the batch id.
        for (const repeatedOrder of [
          order,
          createOrder(userId, order.destination),
        ]) {
          const repeatedBatchId = await sendOrder(payPal, repeatedOrder);
          if (repeatedBatchId !== batchId) {
            throw new Error(
              `PayPal created batch ${repeatedBatchId} besides ${batchId}`,
            );
          }
        }
        return 'PayPal returned the first batch';
      },
    },
    {
      name: 'cancel the unclaimed payout',
      async run() {
        // PayPal refuses a cancellation until it has processed the whole batch.
        const cancelAndRead = async (): Promise<PayoutItemState> => {
          const refusal = await payPal.cancelItem(itemId);
          const item = await payPal.getItemState(batchId);
          return {...item, details: refusal ?? item.details};
        };
        await waitForItemStatus(cancelAndRead, 'RETURNED', 'UNCLAIMED');
        return `item ${itemId} was returned`;
      },
    },
    {
      name: 'search transactions, as after a restore',
      isOptional: true,
      async run() {
        await payPal.searchTransactions(
          new Date(Date.now() - DAY_MS),
          new Date(),
          1,
        );
        return 'permitted';
      },
    },
  ];
  if (receiver) {
    checks.push({
      name: `pay ${receiver}`,
      async run() {
        const paidBatchId = await sendOrder(
          payPal,
          createOrder(randomUUID(), receiver),
        );
        await waitForItemStatus(
          () => payPal.getItemState(paidBatchId),
          'SUCCESS',
        );
        return `batch ${paidBatchId} was paid`;
      },
    });
  }
  return checks;
}
