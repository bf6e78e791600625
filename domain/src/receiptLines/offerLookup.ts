import {forEachInSteps, type Steps} from '../common/steps';
import {appendToIndex, createLazyGetter} from '../groceries/collections';
import {resolveBrand, type Brand} from './brands';
import {compareBrand, MAX_BRAND_ERROR_COUNT} from './compareBrand';
import {buildBrandFinder, calculateGain, type BrandMatch} from './findBrands';
import {MIN_MATCH_PROBABILITY} from './matchDescription';
import {estimateAgreement} from './matchWeights';
import type {ClaimableOffer} from './offerMatch';
import {readProduct} from './readProduct';
import {mayLackBrand, type LineReading} from './readReceiptLine';
import {segmentWords} from './segmentWords';
import {getDistinctiveness, MIN_NAME_LENGTH} from './productNames';
import {
  createTitleLookup,
  MAX_COMPARED_COUNT,
  type TitleLookup,
} from './titleLookup';

const MAX_BRAND_COUNT = 12;
const NAME_PREFIX_LENGTH = 4;
const MAX_GAIN_DIFFERENCE = 5;

/** Removes the inexact matches whose letters fit another brand far better: "MDWBRK" is Meadowbrook, not Meadow Farms. */
function removeOutspelledMatches(matches: BrandMatch[]): BrandMatch[] {
  const [bestMatch] = matches;
  return matches.filter(
    match =>
      match.spellingCost === 0 ||
      !bestMatch!.text.includes(match.text) ||
      calculateGain(match) >= calculateGain(bestMatch!) - MAX_GAIN_DIFFERENCE,
  );
}

/** Creates a function that returns the branded offers whose title has words that start with those of a name. */
function createNameLookup(
  offers: readonly ClaimableOffer[],
): (name: string) => ClaimableOffer[] {
  const getTitles = createLazyGetter(() =>
    offers.map(({title, brand}) => (brand ? title.toLowerCase() : '')),
  );
  return name => {
    const parts = name.toLowerCase().split(/\W+/);
    const namePattern = new RegExp(`\\b${parts.join('.{0,5}')}`);
    const titles = getTitles();
    return offers.filter(
      (_, index) =>
        titles[index]!.includes(parts[0]!) && namePattern.test(titles[index]!),
    );
  };
}

/** Returns the first letters of each word of `line` that can be a product line of an unprinted brand. */
function listNamePrefixes(line: LineReading): string[] {
  return (mayLackBrand(line) ? segmentWords(line.text).words : [])
    .filter(
      ({text, spellingCost, stems}) =>
        text.length >= MIN_NAME_LENGTH &&
        (stems.every(stem => getDistinctiveness(stem) > 0) ||
          (spellingCost > 0 &&
            text.length > NAME_PREFIX_LENGTH &&
            !stems[0]!.startsWith(text.slice(0, NAME_PREFIX_LENGTH)))),
    )
    .map(({text}) => text.slice(0, NAME_PREFIX_LENGTH));
}

/**
 * Builds a function that returns the offers that a line may describe. It parses no title,
 * so the cost of a large catalog is little more than that of grouping it by brand.
 */
export function* buildOfferLookup(
  offers: readonly ClaimableOffer[],
): Steps<(line: LineReading) => Steps<Set<ClaimableOffer>>> {
  const offersByBrand = new Map<Brand | null, ClaimableOffer[]>([[null, []]]);
  yield* forEachInSteps(offers, offer =>
    appendToIndex(offersByBrand, resolveBrand(offer.brand ?? ''), offer),
  );
  const lookupsByBrand = new Map<Brand | null, TitleLookup>();
  // Maps a name that a line can print to the brands of the offers that cover it.
  const ownersByBrand = new Map<Brand, Brand[]>();
  yield* forEachInSteps(offersByBrand, ([brand, brandOffers]) => {
    lookupsByBrand.set(brand, createTitleLookup(brandOffers, brand));
    if (brand) {
      [brand, ...brand.productLines].forEach(printedBrand =>
        appendToIndex(ownersByBrand, printedBrand, brand),
      );
    }
  });
  const findNamingOffers = createNameLookup(offers);
  const printedBrands = [...ownersByBrand.keys()];
  const findBrands = yield* buildBrandFinder(
    printedBrands,
    MAX_BRAND_ERROR_COUNT,
  );

  function findOwners({text, brandMatches}: LineReading): Brand[] {
    const knownBrands = brandMatches.flatMap(({brand}) =>
      printedBrands.filter(({stems}) =>
        stems.every(stem => brand.stems.includes(stem)),
      ),
    );
    const spelledBrands = [text, brandMatches[0]?.remainingText ?? '']
      .flatMap(brandText => removeOutspelledMatches(findBrands(brandText)))
      .sort(
        (left, right) =>
          Math.sign(left.spellingCost) - Math.sign(right.spellingCost),
      )
      .map(({brand}) => brand);
    return [
      ...new Set(
        [...knownBrands, ...spelledBrands].flatMap(brand =>
          ownersByBrand.get(brand)!,
        ),
      ),
    ].slice(0, MAX_BRAND_COUNT);
  }

  return function* (line) {
    const findAnyBrandOffers = lookupsByBrand.get(null)!;
    const offerLists = [yield* findAnyBrandOffers(line.product)];
    if (line.brandMatches[0]?.cost) {
      offerLists.push(yield* findAnyBrandOffers(readProduct(line.text, null)));
    }
    for (const brand of findOwners(line)) {
      yield;
      const comparison = compareBrand(line, brand, []);
      // A title's product lines can still raise the probability.
      if (
        comparison &&
        estimateAgreement('brand', comparison.features) >=
          MIN_MATCH_PROBABILITY / 2
      ) {
        offerLists.push(yield* lookupsByBrand.get(brand)!(comparison.product));
      }
    }
    // The title of another brand's offer can name the line's brand: "Mars Snickers".
    for (const {brand} of line.brandMatches) {
      offerLists.push(
        (brand.kind === 'store' ? [] : findNamingOffers(brand.name))
          .filter(offer => resolveBrand(offer.brand ?? '') !== brand)
          .slice(0, MAX_COMPARED_COUNT),
      );
    }
    for (const prefix of listNamePrefixes(line)) {
      const namingOffers = findNamingOffers(prefix);
      // A word of many titles is no product line.
      offerLists.push(
        namingOffers.length > MAX_COMPARED_COUNT ? [] : namingOffers,
      );
    }
    return new Set(offerLists.flat());
  };
}
