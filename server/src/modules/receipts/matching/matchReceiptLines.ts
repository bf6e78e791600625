import {
  getGtinReadings,
  stripLeadingZeros,
  type ReceiptLine,
} from '@cartpenny/domain';
import {
  createDescriptionScorer,
  getAliasKey,
  splitWords,
} from './matchDescription';

export interface MatchableOffer {
  id: string;
  title: string;
  brand: string;
  /** GTIN-14 values. */
  productBarcodes: string[];
  /** Descriptions that the receipt's retailer prints for the offer's products. */
  aliases: string[];
  /** The receipt's retailer's own numbers for the offer's products. */
  itemNumbers: string[];
}

/** In descending order of reliability. */
const MATCH_METHODS = [
  'barcode',
  'item_number',
  'alias',
  'description',
] as const;
type MatchMethod = (typeof MATCH_METHODS)[number];

export interface OfferMatch {
  offerId: string;
  /** The most reliable method among the matched lines. */
  method: MatchMethod;
  lineIndexes: number[];
  /** The sum of the matched lines' quantities. */
  quantity: number;
}

/** What is compared of a line, computed once for all offers. */
interface LineKeys {
  gtins: string[];
  itemNumber: string;
  aliasKey: string;
  words: string[];
}

/** Scores a line against one offer by each method; 0 is no match. */
type OfferScorer = Record<MatchMethod, (line: LineKeys) => number>;

function createOfferScorer(offer: MatchableOffer): OfferScorer {
  const barcodes = new Set(offer.productBarcodes);
  const itemNumbers = new Set(
    offer.itemNumbers.map(stripLeadingZeros).filter(Boolean),
  );
  const aliasKeys = new Set(offer.aliases.map(getAliasKey).filter(Boolean));
  const scoreDescription = createDescriptionScorer(offer);
  return {
    barcode: line => Number(line.gtins.some(gtin => barcodes.has(gtin))),
    item_number: line => Number(itemNumbers.has(line.itemNumber)),
    alias: line => Number(aliasKeys.has(line.aliasKey)),
    description: line => scoreDescription(line.words),
  };
}

/** Returns the best-scoring offers of the most reliable method that matches `line`. */
function matchLine(
  line: ReceiptLine,
  scorers: OfferScorer[],
): {method: MatchMethod; offerIndex: number}[] {
  const keys = {
    gtins: getGtinReadings(line.itemCode ?? ''),
    itemNumber: stripLeadingZeros(line.itemCode ?? ''),
    aliasKey: getAliasKey(line.description),
    words: splitWords(line.description),
  };
  for (const method of MATCH_METHODS) {
    const scores = scorers.map(scorer => scorer[method](keys));
    const bestScore = Math.max(0, ...scores);
    if (bestScore > 0) {
      return scores.flatMap((score, offerIndex) =>
        score === bestScore ? [{method, offerIndex}] : [],
      );
    }
  }
  return [];
}

/**
 * Returns one match for each offer that has a line, in the order of `offers`.
 * A line that one method matches is not tried by a less reliable method, so a
 * line with one offer's barcode never matches another by description.
 */
export function matchReceiptLines(
  lines: ReceiptLine[],
  offers: MatchableOffer[],
): OfferMatch[] {
  const scorers = offers.map(createOfferScorer);
  const lineMatches = lines.flatMap((line, lineIndex) =>
    matchLine(line, scorers).map(match => ({
      ...match,
      lineIndex,
      quantity: line.quantity,
    })),
  );
  return offers.flatMap((offer, offerIndex) => {
    const matches = lineMatches.filter(
      match => match.offerIndex === offerIndex,
    );
    const method = MATCH_METHODS.find(candidate =>
      matches.some(match => match.method === candidate),
    );
    return method
      ? [
          {
            offerId: offer.id,
            method,
            lineIndexes: matches.map(match => match.lineIndex),
            quantity: matches.reduce((sum, match) => sum + match.quantity, 0),
          },
        ]
      : [];
  });
}
