export interface ClaimableLine {
  description: string;
  itemCode: string | null;
  quantity: number;
  amountCents: number;
}

export interface ClaimableOffer {
  id: string;
  title: string;
  /** Empty or null if any brand qualifies. */
  brand: string | null;
  category: string;
  /** The fine print. Its sizes and exclusions count like those of the title. */
  terms?: string;
  /** GTIN-14 values. */
  productBarcodes: readonly string[];
  /** Descriptions that the receipt's retailer prints for the offer's products. */
  aliases: readonly string[];
  /** The receipt's retailer's own numbers for the offer's products. */
  itemNumbers: readonly string[];
  /** The units that earn the offer; 1 by default. */
  minQuantity?: number;
  /** Of tied offers, the one with the highest amount is matched. */
  amountCents?: number;
}

/** In descending order of reliability. */
export const MATCH_METHODS = [
  'barcode',
  'item_number',
  'alias',
  'description',
] as const;
export type MatchMethod = (typeof MATCH_METHODS)[number];

export const MATCH_AMBIGUITIES = [
  /** Other offers fit the line equally well. */
  'tied_offers',
  /** The title limits the size, and the line shows none. */
  'unconfirmed_size',
  /** The title names a variety that the line does not show. */
  'unconfirmed_variety',
  /** The brand or the product is inferred from few letters. */
  'weak_description',
  /** The line has a barcode, and the offer lists only others. */
  'unlisted_barcode',
  /** The line's alias or item number was removed after the activation. Only the server sets this. */
  'removed_identifier',
] as const;
export type MatchAmbiguity = (typeof MATCH_AMBIGUITIES)[number];

export interface OfferMatch {
  offerId: string;
  /** The most reliable method among the matched lines. */
  method: MatchMethod;
  /** A line of several units can occur in several matches. */
  lineIndexes: number[];
  /** The units assigned to this offer and to no other. It can be below `minQuantity`. */
  quantity: number;
  /** The reasons for a person to check the match; empty if it is unambiguous. */
  ambiguities: MatchAmbiguity[];
  /** The offers behind the ambiguity `tied_offers`. */
  tiedOfferIds: string[];
}

/** An offer that one line can earn. */
export interface Candidate {
  offer: ClaimableOffer;
  method: MatchMethod;
  /** Orders the candidates of one method; higher is better. */
  score: number;
  ambiguities: MatchAmbiguity[];
}
