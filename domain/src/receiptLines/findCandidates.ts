import {forEachInSteps, type Steps} from '../common/steps';
import {appendToIndex} from '../groceries/collections';
import {getGtinReadings, stripLeadingZeros} from '../groceries/itemCodes';
import {getAliasKey} from './lineText';
import {createDescriptionComparer, rateComparison} from './matchDescription';
import {buildOfferLookup} from './offerLookup';
import {getOfferTerms} from './offerTerms';
import {prepareLineReading, readReceiptLine} from './readReceiptLine';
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

/** Builds a function that returns the offers with a line's most reliable identifier. */
function* buildIdentifierLookup(
  offers: readonly ClaimableOffer[],
): Steps<(line: ClaimableLine) => Candidate[]> {
  const lookups: ((line: ClaimableLine) => Candidate[])[] = [];
  for (const {method, getOfferKeys, getLineKeys} of IDENTIFIER_KINDS) {
    const index = new Map<string, ClaimableOffer[]>();
    yield* forEachInSteps(offers, offer =>
      getOfferKeys(offer).forEach(key => appendToIndex(index, key, offer)),
    );
    index.delete('');
    lookups.push(line =>
      Array.from(
        new Set(getLineKeys(line).flatMap(key => index.get(key) ?? [])),
        offer => ({offer, method, score: 0, ambiguities: []}),
      ),
    );
  }
  return line =>
    lookups
      .map(lookUp => lookUp(line))
      .find(candidates => candidates.length > 0) ?? [];
}

/**
 * Builds a function that returns the offers that a line can earn. A line that has
 * one offer's code or alias matches by description only the offers for any brand.
 */
export function* buildCandidateFinder(
  offers: readonly ClaimableOffer[],
): Steps<(line: ClaimableLine) => Steps<Candidate[]>> {
  yield* prepareLineReading();
  const findByIdentifier = yield* buildIdentifierLookup(offers);
  const findOffers = yield* buildOfferLookup(offers);
  return function* (line) {
    const candidates = findByIdentifier(line);
    const identifiedOffers = candidates.map(({offer}) => offer);
    const hasBarcode = getGtinReadings(line.itemCode ?? '').length > 0;
    const reading = readReceiptLine(line.description);
    const compareDescription = createDescriptionComparer(reading);
    for (const offer of yield* findOffers(reading)) {
      yield;
      const terms = getOfferTerms(offer);
      const isEligible =
        identifiedOffers.length === 0 ||
        (!terms.brand && !identifiedOffers.includes(offer));
      const comparison = isEligible ? compareDescription(terms) : null;
      const match = comparison && rateComparison(comparison, terms);
      if (match) {
        const isUnlisted =
          hasBarcode &&
          terms.brand !== null &&
          offer.productBarcodes.length > 0;
        candidates.push({
          offer,
          method: 'description',
          score: match.score,
          ambiguities: isUnlisted
            ? [...match.ambiguities, 'unlisted_barcode']
            : match.ambiguities,
        });
      }
    }
    return candidates;
  };
}
