import type {Product} from '@cartpenny/domain';
import type {Generated} from 'kysely';
import type {InstantColumn} from '../../database/columns';
import type {ProductReply} from '../../integrations/openFoodFacts/productMapping';

export interface ProductTables {
  products: Omit<Product, 'barcode' | 'fetchedAt'> & {
    gtin: string;
    fetchedAt: InstantColumn;
  };
  /** Recent reads of the Open Food Facts API. A row is also a lease while pending, and a cached miss if not found. */
  productRequests: {
    id: Generated<number>;
    gtin: string;
    status: 'pending' | ProductReply['status'];
    requestedAt: InstantColumn;
    /** HMACs from `createQuotaKeys`. Null in a row that predates the columns. */
    clientKey: string | null;
    addressKey: string | null;
  };
}
