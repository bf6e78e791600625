import {getTaxonomy} from '../groceries/taxonomy/taxonomy';
import type {LineWord} from './expandWords';
import {isNumeric} from './lineText';
import type {OfferTerms} from './offerTerms';
import {getVocabulary} from './vocabulary';

/** What a line shows of its variety. */
export interface LineVariety {
  words: readonly LineWord[];
  /** The likely stems of `words`, and those of the line's brands. */
  stems: ReadonlySet<string>;
  /** The stems that the type implies, which a line need not print. */
  impliedStems: readonly string[];
}

export interface VarietyMatch {
  isConfirmed: boolean;
  /** The number of the title's stems that the line shows. */
  sharedStemCount: number;
}

function isFlavor(stem: string): boolean {
  const phrase = getTaxonomy().phrasesByKey.get(stem);
  return (
    getVocabulary().flavors.has(stem) ||
    (phrase?.kind === 'type' &&
      !phrase.isWeak &&
      phrase.type?.role !== 'product')
  );
}

function isDistinctive(stem: string): boolean {
  return (
    stem.length > 1 &&
    !isNumeric(stem) &&
    !getVocabulary().neutralWords.has(stem)
  );
}

/** Compares the values that exclude one another, such as sliced and shredded. */
function compareContrasts(
  titleStems: readonly string[],
  line: LineVariety,
  isFresh: boolean,
): 'same' | 'unstated' | 'different' {
  const {contrasts, defaultVarieties} = getVocabulary();
  const offerStems = isFresh ? [...titleStems, 'fresh'] : titleStems;
  const isOnLine = (names: string[][]): boolean =>
    names.some(name => name.every(stem => line.stems.has(stem)));
  const isImplied = (names: string[][]): boolean =>
    names.some(name =>
      name.every(
        stem =>
          defaultVarieties.has(stem) ||
          line.impliedStems.includes(stem) ||
          ['can', 'bottle', 'liquid'].includes(stem),
      ),
    );
  let result: 'same' | 'unstated' = 'same';
  for (const values of contrasts) {
    const offerValues = values.filter(names =>
      names.some(name => name.every(stem => offerStems.includes(stem))),
    );
    if (offerValues.length > 0 && !offerValues.some(isOnLine)) {
      if (values.some(isOnLine)) {
        return 'different';
      }
      result = offerValues.some(isImplied) ? result : 'unstated';
    }
  }
  return result;
}

/** True for a variety that a receipt would have printed. */
function isAlwaysPrinted(stem: string, {brand, types}: OfferTerms): boolean {
  const isUnspecific = !brand || brand.kind === 'store';
  return (
    getVocabulary().markedVarieties.has(stem) ||
    (isUnspecific && stem === 'organic') ||
    (!brand &&
      ['frozen', 'canned'].includes(stem) &&
      types.every(({aisleId}) => aisleId === 'produce'))
  );
}

function compareAlternative(
  titleStems: readonly string[],
  line: LineVariety,
  terms: OfferTerms,
): VarietyMatch | null {
  const {defaultVarieties, markedVarieties, adjectives} = getVocabulary();
  const contrast = compareContrasts(titleStems, line, terms.isFresh);
  const absentStems = titleStems.filter(
    stem => !line.stems.has(stem) && !line.impliedStems.includes(stem),
  );
  if (
    contrast === 'different' ||
    absentStems.some(stem => isAlwaysPrinted(stem, terms))
  ) {
    return null;
  }
  const missingStems = absentStems.filter(isDistinctive);
  const sharedStems = titleStems.filter(stem => line.stems.has(stem));
  const extraWords = line.words.filter(
    ({text, stems, isExpected}) =>
      !isExpected &&
      !isNumeric(text) &&
      (text.length > 3 || stems.length > 0) &&
      !stems.some(stem => line.impliedStems.includes(stem)),
  );
  const distinctiveWords = extraWords.filter(({stems}) =>
    stems.every(isDistinctive),
  );
  const hasExtraFlavor = distinctiveWords.some(({stems}) =>
    stems.some(isFlavor),
  );
  const hasExtraMark = distinctiveWords.some(({stems}) =>
    stems.some(stem => markedVarieties.has(stem)),
  );
  const isDefault = (stem: string): boolean =>
    defaultVarieties.has(stem) && stem !== 'fresh';
  const isDefaultOnLine = [...line.stems].some(isDefault);
  const sharesVariety = sharedStems.some(
    stem => isDistinctive(stem) && !line.impliedStems.includes(stem),
  );
  const isOtherFlavor =
    (missingStems.some(isFlavor) &&
      (hasExtraFlavor ||
        (!sharesVariety && (isDefaultOnLine || line.words.length === 0)))) ||
    (absentStems.some(isDefault) &&
      !isDefaultOnLine &&
      !sharesVariety &&
      (hasExtraFlavor || hasExtraMark));
  const missingLineStems = missingStems.filter(
    stem =>
      stem !== 'organic' &&
      !terms.types.some(type => type.stems.includes(stem)),
  );
  // "Any variety" admits other flavors, and no other product line.
  const isOtherLine =
    !sharesVariety &&
    (terms.isAnyVariety
      ? missingLineStems.some(
          stem => !adjectives.has(stem) && !isFlavor(stem),
        ) && distinctiveWords.some(({stems}) => !stems.some(isFlavor))
      : missingLineStems.length > 0 &&
        distinctiveWords.some(
          ({stems}) => missingStems.some(isFlavor) || !stems.some(isFlavor),
        ));
  if (
    (isOtherFlavor && !terms.isAnyVariety) ||
    isOtherLine ||
    (!terms.brand && missingStems.length > 0)
  ) {
    return null;
  }
  const isNarrower =
    !terms.isAnyVariety &&
    terms.brand !== null &&
    ((hasExtraMark && titleStems.length === 0) ||
      (hasExtraFlavor &&
        sharedStems.some(
          stem => isFlavor(stem) && !line.impliedStems.includes(stem),
        )));
  return {
    isConfirmed:
      contrast === 'same' &&
      missingStems.every(stem => stem === 'organic') &&
      !isNarrower,
    sharedStemCount: sharedStems.length,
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
