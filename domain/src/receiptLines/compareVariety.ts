import {partition} from 'es-toolkit/array/partition';
import {stemWord} from '../groceries/stemWord';
import {getTaxonomy, type ProductType} from '../groceries/taxonomy/taxonomy';
import {getWordClasses} from '../groceries/taxonomy/wordClasses';
import type {Brand} from './brands';
import {
  compareContrasts,
  hasOtherForm,
  hasScopedContrast,
  hasSynonym,
  negatesOfferStem,
} from './contrasts';
import {isNumeric} from './lineText';
import {estimateAgreement, type VarietyFeatures} from './matchWeights';
import type {OfferTerms} from './offerTerms';
import {scoreSharedName} from './productNames';
import type {ProductReading} from './readProduct';
import {
  getVocabulary,
  listNameStems,
  listScopes,
  listTypeNames,
  listUsualStems,
} from './vocabulary';

/** What a line shows of its variety. */
export interface LineVariety {
  product: ProductReading;
  brands: readonly Brand[];
  /** The likely stems of the product's words, and those of the line's product lines. */
  stems: ReadonlySet<string>;
  /** The type that the line and the offer share, whose name is no variety. */
  sharedType: ProductType | undefined;
}

export interface VarietyComparison {
  features: VarietyFeatures;
  isConfirmed: boolean;
  /** The number of the title's stems that the line shows. */
  sharedStemCount: number;
}

/** A `name` is any other word, such as "Cantina". A `marked` variety is always printed, and a `default` one need not be. */
type VarietyKind =
  'flavor' | 'marked' | 'adjective' | 'subtype' | 'name' | 'default';

/** A costlier reading does not make a word neutral: "CRISPIX" is not "crispy". */
const MAX_NEUTRAL_COST = 5;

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
              : name.stems.slice(-1),
          ),
      ]
    : [];
}

/** Returns the `titleStems` that are no part of a synonym of `type`. A shorthand such as "beef franks" covers only some products of its type. */
function findRestrictiveStems(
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
function printsOtherWord(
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

function compareAlternative(
  titleStems: readonly string[],
  line: LineVariety,
  terms: OfferTerms,
): VarietyComparison {
  const {brand, types, productLines, isFresh, isAnyVariety, isDefaultType} =
    terms;
  const productLineStems = productLines.flatMap(({stems}) => stems);
  const impliedStems = [
    ...listImpliedStems(line.sharedType, new Set(terms.stems)).filter(
      stem => !productLineStems.includes(stem),
    ),
    ...(brand ? line.brands.flatMap(({stems}) => stems) : []),
  ];
  const restrictiveStems = findRestrictiveStems(titleStems, line.sharedType);
  const varietyStems = titleStems.filter(
    stem =>
      !impliedStems.includes(stem) ||
      (restrictiveStems.includes(stem) &&
        ![null, 'marked'].includes(classifyStem(stem)) &&
        !line.brands.some(({stems}) => stems.includes(stem))),
  );
  const lacksAnyOf = (
    stems: readonly string[],
    qualifiers: ReadonlySet<string>,
  ): boolean =>
    !isAnyVariety &&
    stems.some(
      stem =>
        qualifiers.has(stem) &&
        !line.stems.has(stem) &&
        !(stem === 'ground' && hasSynonym([stem], line.stems)),
    );
  const lacksUsualQualifier = lacksAnyOf(
    restrictiveStems,
    getVocabulary().usualQualifiers,
  );
  const lacksQualifier = lacksAnyOf(
    restrictiveStems,
    getVocabulary().qualifiers,
  );
  const [missingClaims, missingStems] = partition(
    varietyStems.filter(stem => !line.stems.has(stem)),
    stem => getVocabulary().claims.has(stem),
  );
  const missing = new Set(
    missingStems.map(stem => {
      const kind = classifyStem(stem);
      if (productLineStems.includes(stem)) {
        return stem.length > 2 ? 'name' : null;
      }
      return (kind !== 'flavor' || isDefaultType) &&
        kind !== 'marked' &&
        kind !== 'default' &&
        types.some(type =>
          listImpliedStems(type, new Set(titleStems)).includes(stem),
        )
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
  const offerStems = isFresh ? [...titleStems, 'fresh'] : titleStems;
  const contrast = compareContrasts(
    offerStems,
    line.stems,
    stem =>
      (line.product.head
        ? impliedStems
        : (line.sharedType?.stems ?? [])
      ).includes(stem) ||
      getVocabulary().unprintedWords.has(stem) ||
      (stem === 'ground' && line.sharedType?.aisleId === 'spices'),
  );
  // "FR" is fresh, French or fire.
  const ambiguousStems = line.product.words.flatMap(({stems}) =>
    new Set(stems).size > 1 ? stems : [],
  );
  const isContrastClear =
    contrast === 'different' &&
    compareContrasts(
      offerStems,
      new Set([...line.stems].filter(stem => !ambiguousStems.includes(stem))),
      () => true,
    ) === 'different';
  const lacksForm =
    types.some(
      ({aisleId}) =>
        aisleId === 'produce' ||
        (aisleId === 'canned' && line.product.types[0]?.aisleId === 'meat'),
    ) && missingStems.some(stem => ['frozen', 'canned'].includes(stem));
  const isCut = [...line.stems].some(stem =>
    getVocabulary().cutWords.has(stem),
  );
  const lacksOrganic = missingStems.includes('organic');
  const lacksVariety = [...missing].some(
    kind => kind !== null && kind !== 'default',
  );
  const lacksMarkedPhrase = getVocabulary().markedPhrases.some(
    stems =>
      stems.every(stem => titleStems.includes(stem)) &&
      stems.some(stem => missingStems.includes(stem)) &&
      // The printer can cut "pasture raised" off after its first word.
      !line.product.words[line.product.words.length - 1]?.stems.includes(
        stems[0]!,
      ) &&
      !hasSynonym(stems, line.stems),
  );
  const hasExtra = (...kinds: VarietyKind[]): boolean =>
    kinds.some(kind => extra.has(kind));
  const isMissing = (...kinds: VarietyKind[]): boolean =>
    kinds.some(kind => missing.has(kind));
  const hasOtherWord = !isAnyVariety && printsOtherWord(line, missingStems);
  const lacksAdjective = missingStems.some(
    stem =>
      classifyStem(stem) === null &&
      getWordClasses().adjectives.has(stem) &&
      !getVocabulary().unprintedWords.has(stem) &&
      !hasSynonym([stem], line.stems),
  );
  const onlyOmitsVariety =
    lacksVariety && !hasOtherWord && !hasExtra('flavor', 'adjective', 'marked');
  const features: VarietyFeatures = {
    hasAmbiguousContrast: contrast === 'different' && !isContrastClear,
    hasContrast:
      isContrastClear ||
      hasScopedContrast(line.product.words, offerStems, types) ||
      negatesOfferStem(line.product.words, terms.stems),
    hasOtherForm: hasOtherForm(line.product.words, titleStems),
    lacksWholeName:
      !terms.isTypeNamed &&
      missingStems.length > 0 &&
      missingStems.length === titleStems.length &&
      !isAnyVariety,
    lacksMarked: missing.has('marked') || lacksMarkedPhrase,
    isDefaultOfContrast:
      !isDefaultType && contrast === 'unstated' && extra.has('default'),
    lacksOrganic,
    lacksOrganicOfOpenRange: lacksOrganic && (!brand || brand.kind === 'store'),
    lacksForm,
    // "Date Bars" are no dates.
    lacksFormNoun: missingStems.some(
      stem =>
        stem === titleStems[titleStems.length - 1] &&
        getTaxonomy().phrasesByKey.get(stem)?.type?.isForm &&
        !types.some(type =>
          listUsualStems(type).concat(listNameStems(type)).includes(stem),
        ),
    ),
    suggestsForm: lacksForm && isCut,
    lacksQualifierOfAnyBrand: lacksQualifier && !brand,
    lacksVariety,
    lacksClaim: missingClaims.length > 0,
    // The line's own name identifies the variety: "ANCHO" need not add "chile".
    sharesName:
      shared.has('name') &&
      (onlyOmitsVariety ||
        (lacksVariety &&
          !isMissing('flavor', 'name', 'adjective', 'marked') &&
          scoreSharedName(line.product.words) === 1)),
    sharesPart: onlyOmitsVariety && sharesVariety,
    hasWordForQualifier: lacksQualifier && hasOtherWord,
    lacksFlavor: missing.has('flavor'),
    lacksContrastOfAnyBrand:
      contrast === 'unstated' && !brand && !isDefaultType,
    hasWordForVariety:
      lacksVariety && !sharesVariety && !isDefaultType && hasOtherWord,
    hasWordForName: isMissing('name', 'adjective') && hasOtherWord,
    hasWordForContrast:
      contrast === 'unstated' && !isDefaultType && hasOtherWord,
    hasWordForNeutral:
      !lacksVariety &&
      hasOtherWord &&
      !extra.has('flavor') &&
      (lacksAdjective ||
        (lacksUsualQualifier && hasExtra('name', 'adjective'))),
    lacksFacet:
      missing.has('subtype') &&
      types.some(type => getVocabulary().facetTypes.has(type)) &&
      !isDefaultType,
    hasOtherNumber:
      missingStems.some(isNumeric) &&
      line.product.words.some(
        ({text, isExpected}) => !isExpected && /^\d/.test(text),
      ),
    lacksVarietyOfAnyBrand:
      !brand && ((lacksVariety && !isDefaultType) || lacksForm),
    // In "Ritz Bits", the name is the product.
    lacksProductName:
      (isMissing('name', 'flavor') && !sharesVariety && !terms.isTypeNamed) ||
      (line.product.types.length === 0 &&
        missing.has('name') &&
        missingStems.some(stem => productLineStems.includes(stem))),
    hasOtherFlavor: missing.has('flavor') && extra.has('flavor'),
    hasOtherVariety:
      !sharesVariety &&
      ((isMissing('flavor', 'name', 'adjective') &&
        hasExtra('name', 'adjective', 'marked', 'default')) ||
        (isMissing('flavor', 'name') && hasExtra('flavor'))),
    hasOtherSubtype:
      !isDefaultType &&
      missing.has('subtype') &&
      hasExtra('name', 'adjective', 'subtype'),
    isNotDefaultType:
      isDefaultType &&
      !brand &&
      missing.has('subtype') &&
      hasExtra('flavor', 'name', 'subtype'),
    isNotDefault:
      !sharesVariety &&
      missing.has('default') &&
      !extra.has('default') &&
      hasExtra('flavor', 'marked'),
    mayNotBeDefault:
      !sharesVariety &&
      missing.has('default') &&
      !extra.has('default') &&
      hasExtra('adjective', 'name'),
    isAnyVariety:
      isAnyVariety &&
      isMissing('flavor', 'name', 'adjective', 'default') &&
      // The sour cream of a yogurt brand is no variety of a line that prints "YOGURT".
      (terms.isTypeNamed || sharesVariety || !line.product.head),
  };
  // "STRAWBERRY BANANA" may not qualify as strawberry, "DIET COKE" as Coke, nor "WAVY ORIGINAL" as original.
  const isNarrower =
    brand !== null &&
    !isAnyVariety &&
    ((extra.has('marked') &&
      varietyStems.every(stem => !classifyStem(stem)) &&
      line.sharedType === line.product.types[0]) ||
      (extra.has('flavor') && shared.has('flavor')) ||
      (extra.has('adjective') &&
        (shared.has('default') || missing.has('default'))));
  // "EXTRA LARGE" may not qualify as large.
  const extendsTitleWord =
    !isAnyVariety &&
    getVocabulary().markedPhrases.some(
      stems =>
        stems[0] === 'extra' &&
        stems.every(stem => line.stems.has(stem)) &&
        !titleStems.includes('extra') &&
        titleStems.includes(stems[1]!),
    );
  // "GRILLED CHICKEN" is no fresh chicken, and the corn of a cannery no fresh corn.
  const mayBePrepared =
    missingStems.includes('fresh') &&
    ((hasExtra('flavor', 'adjective') &&
      types.some(({aisleId}) => aisleId === 'meat')) ||
      line.brands.some(other =>
        other.types.some(({aisleId}) => aisleId === 'canned'),
      ));
  const mayBePreserved =
    isCut &&
    missingStems.includes('fresh') &&
    types.some(({aisleId}) => aisleId === 'produce');
  return {
    features: {...features, mayBePrepared, mayBePreserved},
    isConfirmed:
      contrast === 'same' &&
      !lacksForm &&
      !lacksOrganic &&
      !lacksVariety &&
      !features.lacksClaim &&
      !lacksQualifier &&
      !lacksUsualQualifier &&
      !lacksAnyOf(titleStems, getVocabulary().narrowNames) &&
      !(hasOtherWord && missingStems.some(stem => /^\d+$/.test(stem))) &&
      !isNarrower &&
      !extendsTitleWord &&
      !mayBePrepared &&
      !mayBePreserved &&
      !features.hasOtherForm &&
      !features.lacksFormNoun &&
      !features.isNotDefault,
    sharedStemCount: titleStems.filter(stem => line.stems.has(stem)).length,
  };
}

/** Compares a line with the best of the title's alternatives. */
export function compareVariety(
  line: LineVariety,
  terms: OfferTerms,
): VarietyComparison {
  const {titleFillers, impliedStemsByScope} = getVocabulary();
  const namedAlternatives = terms.alternatives.filter(stems =>
    stems.some(stem => line.stems.has(stem)),
  );
  const impliedStems = [
    ...(terms.brand?.impliedStems ?? []),
    ...titleFillers,
    ...terms.types
      .flatMap(listScopes)
      .flatMap(scope => impliedStemsByScope.get(scope) ?? []),
    // The aisle is no variety: "Baking Yeast".
    ...terms.types.flatMap(({aisleId, stems}) => {
      const stem = stemWord(aisleId);
      return classifyStem(stem) === 'name' && !stems.includes(stem) ? stem : [];
    }),
  ];
  const [bestMatch] = (
    namedAlternatives.length > 0 ? namedAlternatives : terms.alternatives
  )
    .map(stems =>
      stems.filter(
        stem => line.stems.has(stem) || !impliedStems.includes(stem),
      ),
    )
    .map(stems => compareAlternative(stems, line, terms))
    .sort(
      (left, right) =>
        Number(right.isConfirmed) - Number(left.isConfirmed) ||
        estimateAgreement('variety', right.features) -
          estimateAgreement('variety', left.features) ||
        right.sharedStemCount - left.sharedStemCount,
    );
  return bestMatch!;
}
