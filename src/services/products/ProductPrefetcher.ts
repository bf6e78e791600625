import {
  HOUR_MS,
  isProductFresh,
  MAX_PRODUCT_BATCH_SIZE,
  normalizeGtin,
} from '@cartpenny/domain';
import {difference} from 'es-toolkit/array/difference';
import type {AccountServices} from '../accountServices';
import {ProductRepository} from './ProductRepository';

const RECHECK_INTERVAL_MS = 12 * HOUR_MS;

export class ProductPrefetcher {
  private readonly repository: ProductRepository;
  /** Lets a list edit that needs no new product skip SQLite and the network. */
  private readonly recheckTimesByGtin = new Map<string, number>();

  constructor(private readonly services: AccountServices) {
    this.repository = new ProductRepository(services.userId);
  }

  /** Resolves with the number of products that the server has yet to obtain. */
  async prefetchProducts(gtins: string[]): Promise<number> {
    const now = this.services.device.clock.now();
    const dueGtins = gtins.filter(
      gtin => (this.recheckTimesByGtin.get(gtin) ?? 0) <= now.getTime(),
    );
    let pendingCount = 0;
    while (dueGtins.length > 0) {
      const batch = dueGtins.splice(0, MAX_PRODUCT_BATCH_SIZE);
      const pendingGtins = await this.downloadBatch(batch, now);
      pendingCount += pendingGtins.length;
      batch
        .filter(gtin => !pendingGtins.includes(gtin))
        .forEach(gtin =>
          this.recheckTimesByGtin.set(
            gtin,
            now.getTime() + RECHECK_INTERVAL_MS,
          ),
        );
    }
    return pendingCount;
  }

  private async downloadBatch(batch: string[], now: Date): Promise<string[]> {
    const {api, database} = this.services;
    const freshGtins = new Set(
      (await this.repository.findProducts(database, batch))
        .filter(product => isProductFresh(product, now))
        .map(({barcode}) => normalizeGtin(barcode)),
    );
    const gtins = batch.filter(gtin => !freshGtins.has(gtin));
    if (gtins.length === 0) {
      return [];
    }
    const {products, pendingGtins} = await api.products.prefetchProducts({
      body: {gtins},
    });
    await this.repository.saveProducts(database, products);
    const foundGtins = products.map(({barcode}) => normalizeGtin(barcode)!);
    await this.repository.saveMisses(
      database,
      difference(gtins, [...foundGtins, ...pendingGtins]),
    );
    return pendingGtins;
  }
}
