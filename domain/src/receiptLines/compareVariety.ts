import {partition} from 'es-toolkit/array/partition';
import {stemWord} from '../groceries/stemWord';
import {getWordClasses} from '../groceries/taxonomy/wordClasses';
import {compareForm} from './compareForm';
import {
  compareContrasts,
  hasScopedContrast,
  hasSynonym,
  negatesOfferStem,
} from './contrasts';
import {isNumeric} from './lineText';
import {estimateAgreement, type VarietyFeatures} from './matchWeights';
import type {OfferTerms} from './offerTerms';
import {scoreSharedName} from './productNames';
import {
  classifyStem,
  findExtraKinds,
  findRestrictiveStems,
  lacksShorthandStem,
  listImpliedStems,
  printsOtherWord,
  type LineVariety,
  type VarietyKind,
} from './varietyWords';
import {getVocabulary, listScopes} from './vocabulary';

export interface VarietyComparison {
  features: VarietyFeatures;
  isConfirmed: boolean;
  /** The number of the title's stems that the line shows. */
  sharedStemCount: number;
}

/** `omittedStems` are those of the alternative that a line need not print, and `titleStems` the others. */
function compareAlternative(
  titleStems: readonly string[],
  omittedStems: readonly string[],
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
  const complementStems = terms.complementStems.filter(classifyStem);
  const lacksComplement =
    complementStems.length > 0 &&
    !complementStems.some(stem => line.stems.has(stem));
  const onlyOmitsVariety =
    lacksVariety && !hasOtherWord && !hasExtra('flavor', 'adjective', 'marked');
  const form = compareForm(line, terms, titleStems, missingStems, extra);
  const features: VarietyFeatures = {
    ...form.features,
    hasAmbiguousContrast: contrast === 'different' && !isContrastClear,
    hasContrast:
      isContrastClear ||
      hasScopedContrast(
        line.product.words,
        [...offerStems, ...omittedStems],
        types,
      ) ||
      negatesOfferStem(line.product.words, terms.stems),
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
    lacksComplement,
    lacksShorthand:
      line.product.head !== null && lacksShorthandStem(titleStems, line),
    hasWordForComplement: lacksComplement && hasExtra('flavor'),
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
    hasWordForFlavor: missing.has('flavor') && hasOtherWord,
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
      !brand && ((lacksVariety && !isDefaultType) || form.features.lacksForm),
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
  return {
    features,
    isConfirmed:
      contrast === 'same' &&
      form.isConfirmed &&
      !lacksOrganic &&
      !lacksVariety &&
      !features.lacksClaim &&
      !lacksQualifier &&
      !lacksUsualQualifier &&
      !titleStems.some(
        stem => getVocabulary().narrowNames.has(stem) && !line.stems.has(stem),
      ) &&
      !(
        hasOtherWord && missingStems.some(stem => /^\d+(?:\/\d+)?$/.test(stem))
      ) &&
      !isNarrower &&
      !extendsTitleWord &&
      !lacksComplement &&
      !features.lacksShorthand &&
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
      partition(
        stems,
        stem => line.stems.has(stem) || !impliedStems.includes(stem),
      ),
    )
    .map(([stems, omittedStems]) =>
      compareAlternative(stems, omittedStems, line, terms),
    )
    .sort(
      (left, right) =>
        Number(right.isConfirmed) - Number(left.isConfirmed) ||
        estimateAgreement('variety', right.features) -
          estimateAgreement('variety', left.features) ||
        right.sharedStemCount - left.sharedStemCount,
    );
  return bestMatch!;
}
