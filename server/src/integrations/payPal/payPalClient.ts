import {
  formatDecimalAmount,
  getSenderBatchId,
  isEmailDestination,
  MINUTE_MS,
  parseAmountCents,
  SECOND_MS,
  type Clock,
  type PayoutMethod,
} from '@cartpenny/domain';
import axios, {
  isAxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
  type AxiosResponse,
} from 'axios';
import type {Config} from '../../config';
import {
  batchResponseSchema,
  errorResponseSchema,
  tokenResponseSchema,
  transactionPageSchema,
  type TransactionPage,
} from './payPalSchemas';
import {
  classifySendResponse,
  getErrorDetails,
  type ErrorDetails,
  type SendOutcome,
} from './sendOutcome';

const TOKEN_EXPIRY_MARGIN_MS = MINUTE_MS;
const TRANSACTION_PAGE_SIZE = 500;

/** Errors that occur before any byte of a request is written. */
const CONNECT_ERROR_CODES = ['ECONNREFUSED', 'ENOTFOUND', 'EAI_AGAIN'];

type PayPalConfig = Pick<
  Config,
  | 'PAYPAL_URL'
  | 'PAYPAL_CLIENT_ID'
  | 'PAYPAL_CLIENT_SECRET'
  | 'PAYPAL_TIMEOUT_MS'
>;

export interface PayoutOrder {
  /** Determines the `sender_batch_id`, which PayPal pays at most once in 30 days. */
  senderItemId: string;
  method: PayoutMethod;
  destination: string;
  amountCents: number;
}

export interface PayoutItemState {
  itemId: string | null;
  transactionId: string | null;
  /** The item's `transaction_status`, or DENIED or CANCELED for a batch that paid nothing. */
  status: string;
  details: ErrorDetails;
  /** The order as PayPal received it; null while the batch lists no item. */
  order: PayoutOrder | null;
}

class TokenRequestError extends Error {}

export function buildPayoutBody({
  senderItemId,
  method,
  destination,
  amountCents,
}: PayoutOrder): object {
  return {
    sender_batch_header: {
      sender_batch_id: getSenderBatchId(senderItemId),
      email_subject: 'Your Cartpenny cash back',
    },
    items: [
      {
        sender_item_id: senderItemId,
        amount: {
          currency: 'USD',
          value: formatDecimalAmount(amountCents).replaceAll(',', ''),
        },
        receiver: destination,
        recipient_type: isEmailDestination(destination) ? 'EMAIL' : 'PHONE',
        recipient_wallet: method === 'venmo' ? 'VENMO' : 'PAYPAL',
        note: 'Cash back from Cartpenny',
        purpose: 'CASHBACK',
      },
    ],
  };
}

/** A client of the PayPal Payouts v1 API that sends one item per batch. */
export class PayPalClient {
  private readonly http: AxiosInstance;
  private token: {value: string; expiresAtMs: number} | null = null;

  constructor(
    private readonly config: PayPalConfig,
    private readonly clock: Clock,
  ) {
    this.http = axios.create({
      baseURL: config.PAYPAL_URL,
      maxRedirects: 0,
      validateStatus: null,
    });
  }

  /** Never rejects: every failure is classified by whether PayPal can have accepted the order. */
  async sendPayout(order: PayoutOrder): Promise<SendOutcome> {
    try {
      const {status, data} = await this.sendAuthorizedRequest({
        method: 'POST',
        url: '/v1/payments/payouts',
        headers: {'PayPal-Request-Id': order.senderItemId},
        data: buildPayoutBody(order),
      });
      return classifySendResponse(status, data);
    } catch (error) {
      if (error instanceof TokenRequestError) {
        return {kind: 'refused', reason: 'TOKEN_UNAVAILABLE'};
      }
      return isAxiosError(error) &&
        CONNECT_ERROR_CODES.includes(error.code ?? '')
        ? {kind: 'refused', reason: 'CONNECTION_FAILED'}
        : {kind: 'unknown', reason: 'NO_REPLY'};
    }
  }

  async getItemState(batchId: string): Promise<PayoutItemState> {
    const {status, data} = await this.sendAuthorizedRequest({
      url: `/v1/payments/payouts/${encodeURIComponent(batchId)}`,
    });
    const batch = batchResponseSchema.safeParse(data).data;
    if (status !== 200 || !batch) {
      throw new Error(
        `reading PayPal batch ${batchId} returned status ${status} and no batch`,
      );
    }
    const [item] = batch.items ?? [];
    const batchStatus = batch.batch_header.batch_status;
    const order = item?.payout_item;
    const amountCents = order && parseAmountCents(order.amount.value);
    return {
      itemId: item?.payout_item_id ?? null,
      transactionId: item?.transaction_id ?? null,
      details: getErrorDetails(item?.errors ?? batch.batch_header.errors),
      order:
        order && amountCents
          ? {
              senderItemId: order.sender_item_id,
              method: order.recipient_wallet === 'VENMO' ? 'venmo' : 'paypal',
              destination: order.receiver,
              amountCents,
            }
          : null,
      status:
        batchStatus === 'DENIED' || batchStatus === 'CANCELED'
          ? batchStatus
          : (item?.transaction_status ?? 'PENDING'),
    };
  }

  /** Asks for an unclaimed item's return. Returns PayPal's refusal, if any: the receiver can claim the item first. */
  async cancelItem(itemId: string): Promise<ErrorDetails | null> {
    const {status, data} = await this.sendAuthorizedRequest({
      method: 'POST',
      url: `/v1/payments/payouts-item/${encodeURIComponent(itemId)}/cancel`,
      data: {},
    });
    return status < 300
      ? null
      : getErrorDetails(errorResponseSchema.safeParse(data).data);
  }

  /** Reads one page of Transaction Search v1, which the PayPal app must have permission for. */
  async searchTransactions(
    startAt: Date,
    endAt: Date,
    pageNumber: number,
  ): Promise<TransactionPage> {
    const {status, data} = await this.sendAuthorizedRequest({
      url: '/v1/reporting/transactions',
      params: {
        start_date: startAt.toISOString(),
        end_date: endAt.toISOString(),
        page_size: TRANSACTION_PAGE_SIZE,
        page: pageNumber,
      },
    });
    const page = transactionPageSchema.safeParse(data).data;
    if (!page) {
      throw new Error(
        `PayPal transaction search returned status ${status} and ${errorResponseSchema.safeParse(data).data?.name ?? 'no page'}`,
      );
    }
    return page;
  }

  private sendRequest(
    request: AxiosRequestConfig,
  ): Promise<AxiosResponse<unknown>> {
    // A signal bounds the whole exchange; axios's own timeout restarts with each received byte.
    return this.http.request({
      ...request,
      signal: AbortSignal.timeout(this.config.PAYPAL_TIMEOUT_MS),
    });
  }

  private async sendAuthorizedRequest(
    request: AxiosRequestConfig,
  ): Promise<AxiosResponse<unknown>> {
    const sendWithToken = async (): Promise<AxiosResponse<unknown>> =>
      this.sendRequest({
        ...request,
        headers: {
          ...request.headers,
          Authorization: `Bearer ${await this.getToken()}`,
        },
      });
    const response = await sendWithToken();
    if (response.status !== 401) {
      return response;
    }
    this.token = null;
    return sendWithToken();
  }

  private async getToken(): Promise<string> {
    const nowMs = this.clock.now().getTime();
    if (this.token && this.token.expiresAtMs > nowMs) {
      return this.token.value;
    }
    const response = await this.sendRequest({
      method: 'POST',
      url: '/v1/oauth2/token',
      auth: {
        username: this.config.PAYPAL_CLIENT_ID,
        password: this.config.PAYPAL_CLIENT_SECRET,
      },
      data: new URLSearchParams({grant_type: 'client_credentials'}),
    }).catch(() => null);
    const grant = tokenResponseSchema.safeParse(response?.data).data;
    if (!grant) {
      throw new TokenRequestError(
        `PayPal token request returned ${response?.status ?? 'no reply'}`,
      );
    }
    this.token = {
      value: grant.access_token,
      expiresAtMs:
        nowMs + grant.expires_in * SECOND_MS - TOKEN_EXPIRY_MARGIN_MS,
    };
    return grant.access_token;
  }
}
