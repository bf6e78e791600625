import {getTaxonomy, type ProductType} from '../groceries/taxonomy/taxonomy';
import type {Brand} from './brands';
import {isNumeric} from './lineText';
import type {OfferTerms} from './offerTerms';
import type {ProductReading} from './readProduct';
import {getVocabulary, listTypeNames} from './vocabulary';

/** What a line shows of its variety. */
export interface LineVariety {
  product: ProductReading;
  brands: readonly Brand[];
  /** The likely stems of the product's words, and those of the line's product lines. */
  stems: ReadonlySet<string>;
  /** The type that the line and the offer share, whose name is no variety. */
  sharedType: ProductType | undefined;
}

export interface VarietyMatch {
  isConfirmed: boolean;
  /** The number of the title's stems that the line shows. */
  sharedStemCount: number;
}

/** A `name` is any other word, such as "Cantina". A `marked` variety is always printed, and a `default` one need not be. */
type VarietyKind =
  'flavor' | 'marked' | 'adjective' | 'subtype' | 'name' | 'default';

/** A costlier reading does not make a word neutral: "CRISPIX" is not "crispy". */
const MAX_NEUTRAL_COST = 1.05;

function classifyStem(stem: string): VarietyKind | null {
  const {defaultVarieties, neutralWords, markedVarieties, flavors, adjectives} =
    getVocabulary();
  if (defaultVarieties.has(stem)) {
    return 'default';
  }
  if (stem.length < 2 || isNumeric(stem) || neutralWords.has(stem)) {
    return null;
  }
  if (markedVarieties.has(stem)) {
    return 'marked';
  }
  const phrase = getTaxonomy().phrasesByKey.get(stem);
  if (
    flavors.has(stem) ||
    (phrase?.kind === 'type' &&
      !phrase.isWeak &&
      phrase.type?.role !== 'product')
  ) {
    return 'flavor';
  }
  return adjectives.has(stem) ? 'adjective' : 'name';
}

/** Returns the nouns of `type`, and each of its names that `stems` spell: "tomato" is no flavor of "tomato ketchup". */
function listImpliedStems(
  type: ProductType | undefined,
  stems: ReadonlySet<string>,
): string[] {
  return type
    ? [
        ...type.stems,
        ...listTypeNames(type).flatMap(name =>
          name.stems.every(stem => stems.has(stem))
            ? name.stems
            : name.stems.slice(-1),
        ),
      ]
    : [];
}

/** Returns the kinds of the line's words that the title lacks. */
function findExtraKinds(
  {product, brands, stems, sharedType}: LineVariety,
  terms: OfferTerms,
): Set<VarietyKind | null> {
  const impliedStems = listImpliedStems(sharedType, stems);
  const flavorIndexes = product.mentions
    .filter(
      mention => mention !== product.head && mention.type.role !== 'product',
    )
    .flatMap(({wordIndexes}) => wordIndexes);
  const kinds = product.words.map((word, index) => {
    const wordKinds = word.stems.map(classifyStem);
    if (
      word.isExpected ||
      isNumeric(word.text) ||
      word.stems.some(stem => impliedStems.includes(stem))
    ) {
      return null;
    }
    if (flavorIndexes.includes(index)) {
      return 'flavor';
    }
    if (wordKinds.length === 0 || wordKinds.includes(null)) {
      return word.text.length > 3 && word.cost > MAX_NEUTRAL_COST
        ? 'name'
        : null;
    }
    // Three letters fit some name by chance.
    return wordKinds[0] === 'name' && word.text.length < 4 && word.cost > 0
      ? null
      : wordKinds[0]!;
  });
  const hasOtherLine =
    terms.brand &&
    brands.some(
      brand =>
        brand !== terms.brand &&
        brand.kind !== 'store' &&
        !terms.productLines.includes(brand),
    );
  return new Set(hasOtherLine ? [...kinds, 'name'] : kinds);
}

/** Compares the values that exclude one another, such as sliced and shredded. */
function compareContrasts(
  offerStems: readonly string[],
  lineStems: ReadonlySet<string>,
  isImplied: (stem: string) => boolean,
): 'same' | 'unstated' | 'different' {
  const isOnLine = (names: string[][]): boolean =>
    names.some(name => name.every(stem => lineStems.has(stem)));
  let result: 'same' | 'unstated' = 'same';
  for (const values of getVocabulary().contrasts) {
    const offerValues = values.filter(names =>
      names.some(name => name.every(stem => offerStems.includes(stem))),
    );
    if (offerValues.length > 0 && !offerValues.some(isOnLine)) {
      if (values.some(isOnLine)) {
        return 'different';
      }
      result = offerValues.flat().some(name => name.every(isImplied))
        ? result
        : 'unstated';
    }
  }
  return result;
}

/** True if the title and the line each have a variety that the other lacks, of kinds that compete. */
function areVarietiesInConflict(
  missing: ReadonlySet<VarietyKind | null>,
  extra: ReadonlySet<VarietyKind | null>,
  sharesVariety: boolean,
  isAnyVariety: boolean,
): boolean {
  const hasExtra = (...kinds: VarietyKind[]): boolean =>
    kinds.some(kind => extra.has(kind));
  if (isAnyVariety) {
    // "Any variety" admits other flavors, and no other product line.
    return (
      !sharesVariety &&
      missing.has('name') &&
      hasExtra('name', 'adjective', 'marked')
    );
  }
  if (sharesVariety) {
    return (
      (missing.has('flavor') && extra.has('flavor')) ||
      (missing.has('name') && extra.has('name'))
    );
  }
  return (
    (missing.has('default') &&
      !extra.has('default') &&
      hasExtra('flavor', 'marked')) ||
    (missing.has('subtype') && extra.has('name')) ||
    (missing.has('adjective') &&
      hasExtra('name', 'adjective', 'marked', 'default')) ||
    ((missing.has('flavor') || missing.has('name')) &&
      hasExtra('flavor', 'name', 'adjective', 'marked', 'default'))
  );
}

function compareAlternative(
  titleStems: readonly string[],
  line: LineVariety,
  terms: OfferTerms,
): VarietyMatch | null {
  const {brand, types, productLines, isFresh, isAnyVariety} = terms;
  const productLineStems = productLines.flatMap(({stems}) => stems);
  const impliedStems = [
    ...listImpliedStems(line.sharedType, new Set(terms.stems)),
    ...(brand ? line.brands.flatMap(({stems}) => stems) : []),
  ];
  const varietyStems = titleStems.filter(stem => !impliedStems.includes(stem));
  const missingStems = varietyStems.filter(stem => !line.stems.has(stem));
  const missing = new Set(
    missingStems.map(stem => {
      const kind = classifyStem(stem);
      if (productLineStems.includes(stem)) {
        return kind && 'name';
      }
      return kind !== 'flavor' &&
        kind !== 'marked' &&
        kind !== 'default' &&
        brand !== null &&
        types.some(type => type.stems.includes(stem))
        ? 'subtype'
        : kind;
    }),
  );
  const shared = new Set(
    varietyStems
      .filter(stem => line.stems.has(stem) && !productLineStems.includes(stem))
      .map(classifyStem),
  );
  const sharesVariety = [...shared].some(
    kind => kind !== null && kind !== 'default',
  );
  const extra = findExtraKinds(line, terms);
  const contrast = compareContrasts(
    isFresh ? [...titleStems, 'fresh'] : titleStems,
    line.stems,
    stem =>
      (line.product.head
        ? impliedStems
        : (line.sharedType?.stems ?? [])
      ).includes(stem) || getVocabulary().unprintedWords.has(stem),
  );
  const lacksForm =
    types.some(({aisleId}) => aisleId === 'produce') &&
    missingStems.some(stem => ['frozen', 'canned'].includes(stem));
  const isIncomplete =
    lacksForm ||
    missingStems.includes('organic') ||
    [...missing].some(kind => kind !== null && kind !== 'default');
  const isOtherVariety =
    contrast === 'different' ||
    missing.has('marked') ||
    // In "Ritz Bits", the name is the product.
    (missing.has('name') && !sharesVariety && !terms.isTypeNamed) ||
    (missingStems.includes('organic') && (!brand || brand.kind === 'store')) ||
    (!brand && isIncomplete) ||
    // A bare brand is its original flavor.
    (missing.has('flavor') &&
      line.product.words.length === 0 &&
      !isAnyVariety) ||
    areVarietiesInConflict(missing, extra, sharesVariety, isAnyVariety);
  // "STRAWBERRY BANANA" may not qualify as strawberry, nor "DIET COKE" as Coke.
  const isNarrower =
    brand !== null &&
    !isAnyVariety &&
    ((extra.has('marked') &&
      varietyStems.every(stem => !classifyStem(stem)) &&
      line.sharedType === line.product.types[0]) ||
      (extra.has('flavor') && shared.has('flavor')));
  return isOtherVariety
    ? null
    : {
        isConfirmed: contrast === 'same' && !isIncomplete && !isNarrower,
        sharedStemCount: titleStems.filter(stem => line.stems.has(stem)).length,
      };
}

/** Compares a line with the best of the title's alternatives. Returns null for another variety. */
export function compareVariety(
  line: LineVariety,
  terms: OfferTerms,
): VarietyMatch | null {
  const namedAlternatives = terms.alternatives.filter(stems =>
    stems.some(stem => line.stems.has(stem)),
  );
  const [bestMatch] = (
    namedAlternatives.length > 0 ? namedAlternatives : terms.alternatives
  )
    .flatMap(stems => compareAlternative(stems, line, terms) ?? [])
    .sort(
      (left, right) =>
        Number(right.isConfirmed) - Number(left.isConfirmed) ||
        right.sharedStemCount - left.sharedStemCount,
    );
  return bestMatch ?? null;
}
