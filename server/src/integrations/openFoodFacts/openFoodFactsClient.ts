import {SECOND_MS} from '@cartpenny/domain';
import axios, {type AxiosInstance} from 'axios';
import {Agent} from 'node:https';
import sharp from 'sharp';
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
const IMAGE_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_IMAGE_PIXEL_COUNT = 4_000_000;
/** The longer side, in pixels, of the provider's display size. */
const IMAGE_SIZE = 400;
/** The provider asks for few concurrent image downloads. */
const MAX_IMAGE_SOCKET_COUNT = 4;
/** The provider's production and staging photo hosts, which a mirror's replies and an imported export also name. */
const PROVIDER_IMAGE_ORIGINS = [
  'https://images.openfoodfacts.org',
  'https://static.openfoodfacts.org',
  'https://images.openfoodfacts.net',
];

export class OpenFoodFactsClient {
  private readonly http: AxiosInstance;
  private readonly imageOrigins: string[];
  private readonly imageAgent = new Agent({
    keepAlive: true,
    maxSockets: MAX_IMAGE_SOCKET_COUNT,
  });

  constructor(
    config: Pick<
      Config,
      'OPEN_FOOD_FACTS_URL' | 'OPEN_FOOD_FACTS_CONTACT' | 'MAIL_FROM'
    >,
    private readonly timeoutMs: number = REQUEST_TIMEOUT_MS,
  ) {
    this.imageOrigins = [
      ...PROVIDER_IMAGE_ORIGINS,
      new URL(config.OPEN_FOOD_FACTS_URL).origin,
    ];
    this.http = axios.create({
      baseURL: config.OPEN_FOOD_FACTS_URL,
      headers: {
        'User-Agent': `Cartpenny/${version} (${config.OPEN_FOOD_FACTS_CONTACT ?? config.MAIL_FROM})`,
      },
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

  /** `url` must be in WHATWG serialization, as `ProductFacts.imageUrl` is. */
  isImageUrlAllowed(url: string): boolean {
    return this.imageOrigins.some(origin => url.startsWith(`${origin}/`));
  }

  /** Downloads a `url` that `isImageUrlAllowed` accepts, and re-encodes it as a JPEG. Rejects on any other reply, including a redirect. */
  async fetchImage(url: string): Promise<Buffer> {
    const {data} = await this.http.get<Buffer>(url, {
      responseType: 'arraybuffer',
      httpsAgent: this.imageAgent,
      validateStatus: status => status === 200,
      signal: AbortSignal.timeout(this.timeoutMs),
    });
    const image = sharp(data, {
      autoOrient: true,
      failOn: 'error',
      limitInputPixels: MAX_IMAGE_PIXEL_COUNT,
    });
    const {format} = await image.metadata();
    if (!IMAGE_FORMATS.includes(format)) {
      throw new Error(
        `image format must be one of ${IMAGE_FORMATS.join(', ')}, received ${format}`,
      );
    }
    return image
      .resize(IMAGE_SIZE, IMAGE_SIZE, {fit: 'inside', withoutEnlargement: true})
      .flatten({background: 'white'})
      .jpeg()
      .toBuffer();
  }
}
