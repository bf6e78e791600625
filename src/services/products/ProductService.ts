import {
  getErrorCode,
  isProductFresh,
  isStoreLabel,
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
  | {status: 'failed'; errorCode: string};

export class ProductService {
  /** Emits each result, including that of a background refresh. */
  readonly lookups = new Emitter<{gtin: string; lookup: ProductLookup}>();
  private readonly repository: ProductRepository;
  private readonly requestsByGtin = new Map<string, Promise<ProductLookup>>();
  private isConnected = true;

  constructor(private readonly services: AccountServices) {
    this.repository = new ProductRepository(services.userId);
    services.signal.addEventListener(
      'abort',
      services.device.network.subscribe(isConnected => {
        this.isConnected = isConnected;
      }),
    );
  }

  async lookUpProduct(gtin: string): Promise<ProductLookup> {
    const lookup = await this.resolveLookup(gtin).catch(
      (error: unknown): ProductLookup =>
        this.isConnected
          ? {status: 'failed', errorCode: getErrorCode(error)}
          : {status: 'offline'},
    );
    this.lookups.emit({gtin, lookup});
    return lookup;
  }

  private async resolveLookup(gtin: string): Promise<ProductLookup> {
    return (await this.findLocalProduct(gtin)) ?? this.requestProduct(gtin);
  }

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
      return {status: 'no_data'};
    }
  }
}
