import {SECOND_MS} from '@cartpenny/domain';
import axios, {type AxiosInstance} from 'axios';
import {version} from '../../../package.json';
import type {Config} from '../../config';
import {
  formatProviderCode,
  mapReply,
  PRODUCT_FIELDS,
  type ProductReply,
} from './productMapping';

export const REQUEST_TIMEOUT_MS = 6 * SECOND_MS;
const MAX_RESPONSE_BYTE_SIZE = 1024 * 1024;

export class OpenFoodFactsClient {
  private readonly http: AxiosInstance;

  constructor(
    config: Pick<Config, 'OPEN_FOOD_FACTS_URL' | 'MAIL_FROM'>,
    private readonly timeoutMs: number = REQUEST_TIMEOUT_MS,
  ) {
    this.http = axios.create({
      baseURL: config.OPEN_FOOD_FACTS_URL,
      headers: {'User-Agent': `Cartpenny/${version} (${config.MAIL_FROM})`},
      maxContentLength: MAX_RESPONSE_BYTE_SIZE,
      maxRedirects: 0,
      validateStatus: null,
    });
  }

  /** Sends one request and never rejects. The caller keeps to the provider's rate limit. */
  fetchProduct(gtin: string): Promise<ProductReply> {
    return this.http
      .get(`/api/v3/product/${formatProviderCode(gtin)}`, {
        params: {fields: PRODUCT_FIELDS.join(',')},
        signal: AbortSignal.timeout(this.timeoutMs),
      })
      .then(
        ({status, data}) => mapReply(status, data),
        (error: unknown) => ({status: 'failed', reason: String(error)}),
      );
  }
}
