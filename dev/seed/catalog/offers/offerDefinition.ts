import type {OfferFields} from '../../offerFactory';
import type {Illustration} from '../illustrations/renderOfferImage';

export interface SeedProduct {
  /** GTIN-14. */
  barcode: string;
  name: string;
  /** The product's description on a receipt. */
  receiptText: string;
  priceCents: number;
  /** Empty for a non-food product. */
  ingredients: string;
  /** Open Food Facts tags, such as `en:milk`. */
  allergenTags: string[];
  traceTags: string[];
  nutriScore: 'a' | 'b' | 'c' | 'd' | 'e' | null;
}

/** Omitted fields default to a US cash-back offer on one unit, once per user. */
export interface OfferDefinition extends Partial<OfferFields> {
  /** Unique and permanent: the id, barcode, retailers and dates derive from it. */
  serialNumber: number;
  title: string;
  brand: string | null;
  amountCents: number;
  region?: string;
  isAtAllRetailers?: boolean;
  terms: string;
  illustration: Illustration;
  product: Pick<SeedProduct, 'receiptText' | 'priceCents'> &
    Partial<SeedProduct>;
}
