import {appendToIndex} from '../groceries/collections';
import {getGtinReadings, stripLeadingZeros} from '../groceries/itemCodes';
import {
  createDescriptionScorer,
  getAliasKey,
  splitWords,
} from './matchDescription';
import type {Candidate, ClaimableLine, ClaimableOffer} from './offerMatch';

/** In descending order of reliability. */
const IDENTIFIER_KINDS: {
  method: Candidate['method'];
  getOfferKeys: (offer: ClaimableOffer) => readonly string[];
  getLineKeys: (line: ClaimableLine) => string[];
}[] = [
  {
    method: 'barcode',
    getOfferKeys: offer => offer.productBarcodes,
    getLineKeys: line => getGtinReadings(line.itemCode ?? ''),
  },
  {
    method: 'item_number',
    getOfferKeys: offer => offer.itemNumbers.map(stripLeadingZeros),
    getLineKeys: line => [stripLeadingZeros(line.itemCode ?? '')],
  },
  {
    method: 'alias',
    getOfferKeys: offer => offer.aliases.map(getAliasKey),
    getLineKeys: line => [getAliasKey(line.description)],
  },
];

/** Creates a function that returns the offers with a line's most reliable identifier. */
function createIdentifierLookup(
  offers: readonly ClaimableOffer[],
): (line: ClaimableLine) => Candidate[] {
  const lookups = IDENTIFIER_KINDS.map(
    ({method, getOfferKeys, getLineKeys}) => {
      const index = new Map<string, ClaimableOffer[]>();
      for (const offer of offers) {
        getOfferKeys(offer).forEach(key => appendToIndex(index, key, offer));
      }
      index.delete('');
      return (line: ClaimableLine): Candidate[] =>
        Array.from(
          new Set(getLineKeys(line).flatMap(key => index.get(key) ?? [])),
          offer => ({offer, method, score: 0, ambiguities: []}),
        );
    },
  );
  return line =>
    lookups
      .map(lookUp => lookUp(line))
      .find(candidates => candidates.length > 0) ?? [];
}

/** Creates a function that returns the offers that a line can earn. */
export function createCandidateFinder(
  offers: readonly ClaimableOffer[],
): (line: ClaimableLine) => Candidate[] {
  const findByIdentifier = createIdentifierLookup(offers);
  const scorers = offers.map(({title, brand}) =>
    createDescriptionScorer({title, brand: brand ?? ''}),
  );
  return line => {
    const candidates = findByIdentifier(line);
    const words = splitWords(line.description);
    return candidates.length > 0
      ? candidates
      : offers
          .map((offer, index): Candidate => ({
            offer,
            method: 'description',
            score: scorers[index]!(words),
            ambiguities: [],
          }))
          .filter(({score}) => score > 0);
  };
}
