import {getTaxonomy, type ProductType} from '../groceries/taxonomy/taxonomy';
import {getWordClasses} from '../groceries/taxonomy/wordClasses';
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

/** A `name` is any other word, such as "Cantina". A `marked` variety is always printed, and a `default` one need not be. */
export type VarietyKind =
  'flavor' | 'marked' | 'adjective' | 'subtype' | 'name' | 'default';

/** A costlier reading does not make a word neutral: "CRISPIX" is not "crispy". */
const MAX_NEUTRAL_COST = 5;

export function classifyStem(stem: string): VarietyKind | null {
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
export function listImpliedStems(
  type: ProductType | undefined,
  stems: ReadonlySet<string>,
  includesShorthands: boolean = true,
): string[] {
  return type
    ? [
        ...type.stems,
        ...listTypeNames(type)
          .filter(
            name =>
              !name.isVariety && (includesShorthands || !name.isShorthand),
          )
          .flatMap(name =>
            name.stems.every(stem => stems.has(stem))
              ? name.stems
              : name.stems
                  .slice(-1)
                  .filter(
                    stem =>
                      !(
                        name.isShorthand &&
                        getWordClasses().adjectives.has(stem)
                      ),
                  ),
          ),
      ]
    : [];
}

/** Returns the `titleStems` that are no part of a synonym of `type`. A shorthand such as "beef franks" covers only some products of its type. */
export function findRestrictiveStems(
  titleStems: readonly string[],
  type: ProductType | undefined,
): string[] {
  const synonymStems = (type ? listTypeNames(type) : []).flatMap(
    ({stems, isShorthand, isVariety}) =>
      !isShorthand &&
      !isVariety &&
      stems.every(stem => titleStems.includes(stem))
        ? stems
        : [],
  );
  return titleStems.filter(
    stem => !synonymStems.includes(stem) && !type?.stems.includes(stem),
  );
}

/** Returns the kinds of the line's words that the title lacks. */
export function findExtraKinds(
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
    if (product.head?.wordIndexes.includes(index) && wordKinds[0] === 'name') {
      return 'subtype';
    }
    if (wordKinds.length === 0 || wordKinds.includes(null)) {
      return word.text.length > 3 && word.spellingCost > MAX_NEUTRAL_COST
        ? 'name'
        : null;
    }
    // Three letters fit some name by chance.
    return wordKinds[0] === 'name' &&
      word.text.length < 4 &&
      word.spellingCost > 0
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

function isPackagingStem(stem: string): boolean {
  const {salesWords, packages, units} = getWordClasses();
  return [salesWords, packages, units, getVocabulary().markers].some(stems =>
    stems.has(stem),
  );
}

/** True if a line has a word in place of the title's `missingStems`. A printer omits a variety to save space, not to name another. */
export function printsOtherWord(
  {product, stems: lineStems, sharedType}: LineVariety,
  missingStems: readonly string[],
): boolean {
  const impliedStems = listImpliedStems(sharedType, lineStems, false);
  return product.words.some(
    ({text, stems, isExpected}) =>
      !isExpected &&
      text.length > 2 &&
      !isNumeric(text) &&
      !missingStems.some(
        stem => stem.startsWith(text) || stem === `non${text}`,
      ) &&
      !stems.some(stem => isPackagingStem(stem) || impliedStems.includes(stem)),
  );
}

/** True if `titleStems` spell a shorthand of the shared type with a word that the line lacks: "STEAK" need not be shaved steak. */
export function lacksShorthandStem(
  titleStems: readonly string[],
  {stems: lineStems, sharedType}: LineVariety,
): boolean {
  const impliedStems = listImpliedStems(sharedType, new Set(titleStems), false);
  return (sharedType ? listTypeNames(sharedType) : []).some(
    ({stems, isShorthand}) =>
      isShorthand &&
      stems.every(stem => titleStems.includes(stem)) &&
      stems.some(stem => !lineStems.has(stem) && !impliedStems.includes(stem)),
  );
}
