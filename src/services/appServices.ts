import type {AccountServices} from './accountServices';
import {ProductPrefetcher} from './products/ProductPrefetcher';
import {ProductService} from './products/ProductService';
import {ReceiptDraftService} from './receipts/ReceiptDraftService';
import {ReceiptHistoryService} from './receipts/ReceiptHistoryService';
import {UnsentReceiptRepository} from './receipts/UnsentReceiptRepository';
import {ScanService} from './scans/ScanService';
import {AisleScanService, type TripSources} from './trip/AisleScanService';

/** One account's services, with those of the features that screens call directly. */
export interface AppServices extends AccountServices {
  scans: ScanService;
  products: ProductService;
  productPrefetcher: ProductPrefetcher;
  aisleScans: AisleScanService;
  unsentReceipts: UnsentReceiptRepository;
  receiptDrafts: ReceiptDraftService;
  receiptHistory: ReceiptHistoryService;
}

export function createAppServices(
  services: AccountServices,
  tripSources: TripSources,
): AppServices {
  const products = new ProductService(services);
  const unsentReceipts = new UnsentReceiptRepository(services);
  return {
    ...services,
    scans: new ScanService(services),
    products,
    productPrefetcher: new ProductPrefetcher(services),
    aisleScans: new AisleScanService(products, tripSources),
    unsentReceipts,
    receiptDrafts: new ReceiptDraftService(services, unsentReceipts),
    receiptHistory: new ReceiptHistoryService(services),
  };
}
