import {
  ApiError,
  getErrorCode,
  isProductFresh,
  isStoreLabel,
  parseBarcode,
  SECOND_MS,
  type Product,
} from '@cartpenny/domain';
import {Emitter} from '../../utils/emitter';
import type {AccountServices} from '../accountServices';
import {ProductRepository} from './ProductRepository';

export type ProductLookup =
  | {status: 'found'; product: Product}
  | {status: 'no_data'}
  /** A scale or in-store label, whose number names no particular product. */
  | {status: 'store_label'}
  /** The device has neither a connection nor a copy of the product. */
  | {status: 'offline'}
  /** With `isRetryScheduled`, the server has reached a rate limit and the lookup repeats automatically. */
  | {status: 'failed'; errorCode: string; isRetryScheduled?: true};

export class ProductService {
  /** Emits each result, including that of a background refresh. */
  readonly lookups = new Emitter<{gtin: string; lookup: ProductLookup}>();
  private readonly repository: ProductRepository;
  private readonly requestsByGtin = new Map<string, Promise<ProductLookup>>();
  /** The lookups that await `retryTimer`, oldest first. */
  private readonly deferredGtins = new Set<string>();
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isConnected = true;

  constructor(private readonly services: AccountServices) {
    this.repository = new ProductRepository(services.userId);
    const unsubscribe = services.device.network.subscribe(isConnected => {
      this.isConnected = isConnected;
    });
    services.signal.addEventListener('abort', () => {
      unsubscribe();
      clearTimeout(this.retryTimer);
    });
  }

  /** Takes any GTIN spelling and never rejects. A product seen before resolves from SQLite, without waiting for the network. */
  async lookUpProduct(barcode: string): Promise<ProductLookup> {
    const gtin = parseBarcode(barcode);
    if (!gtin) {
      return {status: 'no_data'};
    }
    this.deferredGtins.delete(gtin);
    const lookup = await this.resolveLookup(gtin).catch((error: unknown) =>
      this.handleFailure(gtin, error),
    );
    this.lookups.emit({gtin, lookup});
    return lookup;
  }

  private handleFailure(gtin: string, error: unknown): ProductLookup {
    if (!this.isConnected) {
      return {status: 'offline'};
    }
    const errorCode = getErrorCode(error);
    const retryAfterSeconds =
      error instanceof ApiError && error.details.retryAfterSeconds;
    if (typeof retryAfterSeconds !== 'number' || this.services.signal.aborted) {
      return {status: 'failed', errorCode};
    }
    this.deferredGtins.add(gtin);
    clearTimeout(this.retryTimer);
    this.retryTimer = setTimeout(
      () => this.retryDeferredLookups(),
      retryAfterSeconds * SECOND_MS,
    );
    return {status: 'failed', errorCode, isRetryScheduled: true};
  }

  /** Starts with the newest lookup, which is the one on screen, and stops at the first refusal. */
  private async retryDeferredLookups(): Promise<void> {
    for (const gtin of [...this.deferredGtins].reverse()) {
      await this.lookUpProduct(gtin);
      if (this.deferredGtins.has(gtin)) {
        return;
      }
    }
  }

  private async resolveLookup(gtin: string): Promise<ProductLookup> {
    return (await this.findLocalProduct(gtin)) ?? this.requestProduct(gtin);
  }

  /** Resolves with undefined if only the server can answer. */
  async findLocalProduct(gtin: string): Promise<ProductLookup | undefined> {
    if (isStoreLabel(gtin)) {
      return {status: 'store_label'};
    }
    const {database, device} = this.services;
    const [product] = await this.repository.findProducts(database, [gtin]);
    if (!product) {
      return undefined;
    }
    if (!isProductFresh(product, device.clock.now())) {
      // The stale copy stays in use if the refresh fails.
      this.requestProduct(gtin).then(
        lookup => this.lookups.emit({gtin, lookup}),
        () => {},
      );
    }
    return {status: 'found', product};
  }

  private requestProduct(gtin: string): Promise<ProductLookup> {
    const request =
      this.requestsByGtin.get(gtin) ??
      this.downloadProduct(gtin).finally(() =>
        this.requestsByGtin.delete(gtin),
      );
    this.requestsByGtin.set(gtin, request);
    return request;
  }

  private async downloadProduct(gtin: string): Promise<ProductLookup> {
    const {api, database} = this.services;
    try {
      const product = await api.products.getProduct({params: {barcode: gtin}});
      await this.repository.saveProducts(database, [product]);
      return {status: 'found', product};
    } catch (error) {
      if (getErrorCode(error) !== 'product_not_found') {
        throw error;
      }
      await this.repository.deleteProduct(database, gtin);
      await this.repository.saveMisses(database, [gtin]);
      return {status: 'no_data'};
    }
  }
}
