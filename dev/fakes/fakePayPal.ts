import {
  DAY_MS,
  HOUR_MS,
  parseAmountCents,
  systemClock,
  type Clock,
} from '@cartpenny/domain';
import {chunk} from 'es-toolkit';
import express, {type Express, type Request, type Response} from 'express';
import {randomBytes} from 'node:crypto';
import {z} from 'zod';

export const PAYOUT_OUTCOMES = [
  'success',
  'refuse',
  'hang',
  'pay_and_lose_reply',
  'unclaimed',
  'item_failed',
] as const;
export type PayoutOutcome = (typeof PAYOUT_OUTCOMES)[number];

export const FAKE_PAYPAL_CREDENTIALS = {
  clientId: 'dev-client',
  clientSecret: 'dev-secret',
};

const ITEM_STATUS_BY_OUTCOME: Partial<Record<PayoutOutcome, string>> = {
  unclaimed: 'UNCLAIMED',
  item_failed: 'FAILED',
};

const ERROR_NAME_BY_ITEM_STATUS: Record<string, string> = {
  UNCLAIMED: 'RECEIVER_UNREGISTERED',
  FAILED: 'RECEIVER_ACCOUNT_INVALID',
};

/** An item that failed or was blocked moved no money, and is not in the history. */
const TRANSACTION_STATUS_BY_ITEM_STATUS: Record<string, string> = {
  SUCCESS: 'S',
  UNCLAIMED: 'P',
  RETURNED: 'V',
  REFUNDED: 'V',
};

const BATCH_ID_RETENTION_MS = 30 * DAY_MS;
const HISTORY_LAG_MS = 3 * HOUR_MS;

const searchQuerySchema = z
  .object({
    start_date: z.iso.datetime().transform(Date.parse),
    end_date: z.iso.datetime().transform(Date.parse),
    page_size: z.coerce.number().int().min(1).max(500),
    page: z.coerce.number().int().min(1),
  })
  .refine(query => query.end_date - query.start_date <= 31 * DAY_MS);

const createRequestSchema = z.object({
  sender_batch_header: z.object({sender_batch_id: z.string().max(256)}),
  items: z.tuple([
    z
      .object({
        sender_item_id: z.string().max(63).optional(),
        amount: z.object({
          currency: z.literal('USD'),
          value: z.string().regex(/^\d+\.\d\d$/),
        }),
        receiver: z.string().max(127),
        recipient_type: z.enum(['EMAIL', 'PHONE']),
        recipient_wallet: z.enum(['PAYPAL', 'VENMO']).default('PAYPAL'),
        note: z.string().optional(),
      })
      .refine(
        item => item.recipient_wallet !== 'VENMO' || item.note,
        'note is required for Venmo',
      ),
  ]),
});

interface FakeBatch {
  batchId: string;
  senderBatchId: string;
  itemId: string;
  itemStatus: string;
  item: z.infer<typeof createRequestSchema>['items'][0];
  createdAtMs?: number;
}

function generateId(): string {
  return randomBytes(7).toString('hex').toUpperCase();
}

function sendError(
  response: Response,
  status: number,
  name: string,
  details: object[] = [],
): void {
  response
    .status(status)
    .json({name, message: name, debug_id: generateId(), details});
}

function describeBatchHeader(
  {batchId, senderBatchId}: FakeBatch,
  batchStatus: string,
): object {
  return {
    payout_batch_id: batchId,
    batch_status: batchStatus,
    sender_batch_header: {sender_batch_id: senderBatchId},
  };
}

function describeItem({batchId, itemId, itemStatus, item}: FakeBatch): object {
  const errorName = ERROR_NAME_BY_ITEM_STATUS[itemStatus];
  return {
    payout_item_id: itemId,
    transaction_id: `TXN${itemId}`,
    errors: errorName && {
      name: errorName,
      message: errorName,
      debug_id: batchId.toLowerCase(),
    },
    payout_batch_id: batchId,
    transaction_status: itemStatus,
    payout_item: item,
  };
}

function describeTransaction({itemId, itemStatus, item}: FakeBatch): object {
  return {
    transaction_info: {
      transaction_id: `TXN${itemId}`,
      transaction_event_code: 'T0001',
      transaction_status: TRANSACTION_STATUS_BY_ITEM_STATUS[itemStatus],
      transaction_amount: {
        currency_code: 'USD',
        value: `-${item.amount.value}`,
      },
      custom_field: item.sender_item_id,
    },
  };
}

/** The PayPal endpoints that the server calls, with a selectable outcome. A receiver "unregistered…" has no account. */
export class FakePayPal {
  outcome: PayoutOutcome = 'success';
  canSearchTransactions = true;
  readonly batches: FakeBatch[] = [];
  readonly accessTokens = new Set<string>();
  readonly app: Express = express();

  constructor(private readonly clock: Clock = systemClock) {
    this.app.post(
      '/v1/oauth2/token',
      express.urlencoded(),
      (request, response) => this.issueToken(request, response),
    );
    this.app.use((request, response, next) =>
      this.accessTokens.has(
        request.get('authorization')?.replace('Bearer ', '') ?? '',
      )
        ? next()
        : response.status(401).json({error: 'invalid_token'}),
    );
    this.app.post('/v1/payments/payouts', express.json(), (request, response) =>
      this.createBatch(request, response),
    );
    this.app.get('/v1/payments/payouts/:batchId', (request, response) =>
      this.getBatch(request.params.batchId, response),
    );
    this.app.post(
      '/v1/payments/payouts-item/:itemId/cancel',
      (request, response) => this.cancelItem(request.params.itemId, response),
    );
    this.app.get('/v1/reporting/transactions', (request, response) =>
      this.searchTransactions(request, response),
    );
  }

  /** Sums the items that reached `receiver`, or any receiver. */
  sumPaidCents(receiver?: string): number {
    return this.batches
      .filter(
        ({itemStatus, item}) =>
          itemStatus === 'SUCCESS' &&
          (receiver ?? item.receiver) === item.receiver,
      )
      .reduce(
        (sumCents, {item}) =>
          sumCents + (parseAmountCents(item.amount.value) ?? NaN),
        0,
      );
  }

  private issueToken(request: Request, response: Response): void {
    const {clientId, clientSecret} = FAKE_PAYPAL_CREDENTIALS;
    if (
      request.get('authorization') !==
        `Basic ${btoa(`${clientId}:${clientSecret}`)}` ||
      request.body?.grant_type !== 'client_credentials'
    ) {
      response.status(401).json({error: 'invalid_client'});
      return;
    }
    const accessToken = generateId();
    this.accessTokens.add(accessToken);
    response.json({
      access_token: accessToken,
      token_type: 'Bearer',
      expires_in: 32_400,
    });
  }

  private createBatch(request: Request, response: Response): void {
    const {outcome} = this;
    const body = createRequestSchema.safeParse(request.body).data;
    if (!body) {
      return sendError(response, 400, 'VALIDATION_ERROR');
    }
    if (outcome === 'hang') {
      return;
    }
    // PayPal does not document the order of its checks, so a refusal takes the less safe position: before the duplicate check.
    if (outcome === 'refuse') {
      return sendError(response, 422, 'INSUFFICIENT_FUNDS');
    }
    const senderBatchId = body.sender_batch_header.sender_batch_id;
    const nowMs = this.clock.now().getTime();
    const earlierBatch = this.batches.find(
      batch =>
        batch.senderBatchId === senderBatchId &&
        nowMs - (batch.createdAtMs ?? nowMs) < BATCH_ID_RETENTION_MS,
    );
    if (earlierBatch) {
      return sendError(response, 400, 'USER_BUSINESS_ERROR', [
        {
          field: 'SENDER_BATCH_ID',
          location: 'body',
          issue: 'Batch with given sender_batch_id already exists',
          link: [
            {
              href: `https://paypal.invalid/v1/payments/payouts/${earlierBatch.batchId}`,
              rel: 'self',
              method: 'GET',
            },
          ],
        },
      ]);
    }
    const [item] = body.items;
    const batch = {
      batchId: generateId(),
      senderBatchId,
      itemId: generateId(),
      itemStatus:
        ITEM_STATUS_BY_OUTCOME[outcome] ??
        (item.receiver.startsWith('unregistered') ? 'UNCLAIMED' : 'SUCCESS'),
      item,
      createdAtMs: nowMs,
    };
    this.batches.push(batch);
    if (outcome === 'pay_and_lose_reply') {
      response.destroy();
    } else {
      response
        .status(201)
        .json({batch_header: describeBatchHeader(batch, 'PENDING')});
    }
  }

  private getBatch(batchId: string, response: Response): void {
    const batch = this.batches.find(candidate => candidate.batchId === batchId);
    if (!batch) {
      return sendError(response, 404, 'INVALID_RESOURCE_ID');
    }
    response.json({
      batch_header: describeBatchHeader(batch, 'SUCCESS'),
      items: [describeItem(batch)],
    });
  }

  private searchTransactions(request: Request, response: Response): void {
    const query = searchQuerySchema.safeParse(request.query).data;
    if (!this.canSearchTransactions) {
      return sendError(response, 403, 'NOT_AUTHORIZED');
    }
    if (!query) {
      return sendError(response, 400, 'INVALID_REQUEST');
    }
    const refreshedAtMs = this.clock.now().getTime() - HISTORY_LAG_MS;
    const pages = chunk(
      this.batches.filter(
        ({createdAtMs = 0, itemStatus}) =>
          itemStatus in TRANSACTION_STATUS_BY_ITEM_STATUS &&
          createdAtMs >= query.start_date &&
          createdAtMs <= Math.min(query.end_date, refreshedAtMs),
      ),
      query.page_size,
    );
    response.json({
      transaction_details:
        pages[query.page - 1]?.map(describeTransaction) ?? [],
      last_refreshed_datetime: new Date(refreshedAtMs)
        .toISOString()
        .replace(/\.\d+Z/, '+0000'),
      total_pages: pages.length,
    });
  }

  private cancelItem(itemId: string, response: Response): void {
    const batch = this.batches.find(candidate => candidate.itemId === itemId);
    if (batch?.itemStatus !== 'UNCLAIMED') {
      return sendError(response, 400, 'ITEM_INCORRECT_STATUS');
    }
    batch.itemStatus = 'RETURNED';
    response.json(describeItem(batch));
  }
}
