import {appendToIndex} from '../groceries/collections';
import {getGtinReadings, stripLeadingZeros} from '../groceries/itemCodes';
import {stemWord} from '../groceries/stemWord';
import type {ProductType} from '../groceries/taxonomy/taxonomy';
import type {Brand} from './brands';
import {listPrintedBrands} from './compareBrand';
import {createBrandFinder} from './findBrand';
import {getAliasKey} from './lineText';
import {matchDescription} from './matchDescription';
import {getOfferTerms, type OfferTerms} from './offerTerms';
import {readReceiptLine, type LineReading} from './readReceiptLine';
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

interface IndexedOffer {
  offer: ClaimableOffer;
  terms: OfferTerms;
}

/** Creates a function that returns the offers that share a brand with a line or, for any brand, a type or a word. */
function createOfferLookup(
  offers: readonly ClaimableOffer[],
): (line: LineReading) => Set<IndexedOffer> {
  const byBrand = new Map<Brand, IndexedOffer[]>();
  const byTypeOrStem = new Map<ProductType | string, IndexedOffer[]>();
  for (const offer of offers) {
    const terms = getOfferTerms(offer);
    const entry = {offer, terms};
    if (terms.brand) {
      new Set(listPrintedBrands(terms)).forEach(brand =>
        appendToIndex(byBrand, brand, entry),
      );
    } else {
      (terms.types.length > 0
        ? terms.types.flatMap(type => [
            type,
            ...type.ancestors.filter(({isGeneric}) => !isGeneric),
          ])
        : terms.stems
      ).forEach(key => appendToIndex(byTypeOrStem, key, entry));
    }
  }
  const findBrands = createBrandFinder(byBrand.keys());
  return ({tokens, product: {types, words}}) =>
    new Set([
      ...findBrands(tokens).flatMap(({brand}) => byBrand.get(brand)!),
      ...[
        ...types
          .flatMap(type => [type, ...type.ancestors])
          .flatMap(type => [type, ...type.groups]),
        ...words.flatMap(({text, stems}) => [stemWord(text), ...stems]),
      ].flatMap(key => byTypeOrStem.get(key) ?? []),
    ]);
}

/**
 * Creates a function that returns the offers that a line can earn. A line that has
 * one offer's code or alias matches by description only the offers for any brand.
 */
export function createCandidateFinder(
  offers: readonly ClaimableOffer[],
): (line: ClaimableLine) => Candidate[] {
  const findByIdentifier = createIdentifierLookup(offers);
  const findOffers = createOfferLookup(offers);
  return line => {
    const candidates = findByIdentifier(line);
    const identifiedOffers = candidates.map(({offer}) => offer);
    const hasBarcode = getGtinReadings(line.itemCode ?? '').length > 0;
    const reading = readReceiptLine(line.description);
    findOffers(reading).forEach(({offer, terms}) => {
      const isEligible =
        identifiedOffers.length === 0 ||
        (!terms.brand && !identifiedOffers.includes(offer));
      const match = isEligible ? matchDescription(reading, terms) : null;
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
    });
    return candidates;
  };
}
