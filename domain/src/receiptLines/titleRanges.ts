import {appendToIndex, createLazyGetter} from '../groceries/collections';
import {findSpanEndingAt} from '../groceries/phraseSpans';
import type {ProductType} from '../groceries/taxonomy/taxonomy';
import {getWordClasses} from '../groceries/taxonomy/wordClasses';
import {getStems, tokenizeText, type Token} from '../groceries/tokens';
import type {Brand} from './brands';
import data from './data/titleRanges.json';
import {getType, getVocabulary} from './vocabulary';

/** A phrase with which a title covers several types: "Oral Care", "Side Dishes". */
interface TitleRange {
  stems: string[];
  types: ProductType[];
  /** True if the phrase covers `types` only under a brand: the meatloaf of Stouffer's is a frozen meal. */
  requiresBrand: boolean;
}

interface RangeMatch {
  types: ProductType[];
  /** Those of the phrase that a line need not print. */
  tokens: Token[];
  /** False if the title also covers the type that its words name or its brand implies. */
  isComplete: boolean;
}

const getRangesByLastStem = createLazyGetter(() => {
  const rangesByLastStem = new Map<string, TitleRange[]>();
  for (const entries of [data.anyBrand, data.namedBrand]) {
    for (const [phrases, typeNames] of Object.entries(entries)) {
      for (const phrase of phrases.split('|')) {
        const stems = getStems(tokenizeText(phrase));
        appendToIndex(rangesByLastStem, stems[stems.length - 1]!, {
          stems,
          types: typeNames.split('|').map(getType),
          requiresBrand: entries === data.namedBrand,
        });
      }
    }
  }
  return rangesByLastStem;
});

/** Finds the range in which `tokens` end, apart from sales words and from descriptors after a comma. */
export function findTitleRange(
  tokens: readonly Token[],
  brand: Brand | null,
): RangeMatch | null {
  const hasNamedBrand = brand !== null && brand.kind !== 'store';
  const isAfterComma = (index: number): boolean =>
    tokens[index]!.isDescriptor &&
    tokens.slice(0, index + 1).some(({stem}) => stem === ',');
  for (let endIndex = tokens.length; endIndex > 0; endIndex--) {
    const lastToken = tokens[endIndex - 1]!;
    const ranges = (getRangesByLastStem().get(lastToken.stem) ?? []).filter(
      ({stems, requiresBrand}) =>
        (hasNamedBrand || !requiresBrand) &&
        stems.every(
          (stem, index) =>
            tokens[endIndex - stems.length + index]?.stem === stem,
        ),
    );
    if (ranges.length > 0) {
      const startIndex =
        endIndex - Math.max(...ranges.map(({stems}) => stems.length));
      const span = findSpanEndingAt(tokens, endIndex);
      // "Tortilla Chips" are not all chips.
      return span && span.startIndex < startIndex
        ? null
        : {
            types: ranges.flatMap(({types}) => types),
            tokens: tokens
              .slice(startIndex, endIndex)
              .filter(({stem}) => !getVocabulary().qualifiers.has(stem)),
            isComplete:
              (span?.startIndex !== startIndex || span.phrase.isWeak) &&
              ranges.every(({requiresBrand}) => !requiresBrand),
          };
    }
    // "Produce Bags" are no produce.
    if (
      !isAfterComma(endIndex - 1) &&
      !getWordClasses().salesWords.has(lastToken.stem)
    ) {
      break;
    }
  }
  return null;
}
