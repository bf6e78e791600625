import {EXCLUSION_PATTERN} from '../groceries/productProfile';
import {
  findTypeByName,
  isSameOrSubtype,
  type ProductType,
} from '../groceries/taxonomy/taxonomy';
import {parseNumberWord, tokenizeText} from '../groceries/tokens';
import {compareContrasts} from './contrasts';
import {normalizeProductText} from './lineText';
import {
  compareFinalNumber,
  compareSizes,
  extractTitleSizes,
  hasBound,
  isInRange,
  type SizeComparison,
  type SizeRange,
} from './sizes';
import {listWordStems} from './titleWords';
import {listTypeNames} from './vocabulary';

/** The sizes and exclusions of an offer's title and terms. */
export interface OfferConditions {
  /** A line must fit one range of each list. */
  sizeLists: SizeRange[][];
  excludedSizes: SizeRange[];
  excludedNames: {stems: string[]; type: ProductType | null}[];
  /** The stems of the sentences with "only". A line with a contrasting word does not qualify. */
  requiredStems: string[];
  /** True for a limit that no line shows, such as "SPF 30 or higher". */
  hasOtherLimit: boolean;
}

const MAX_SENTENCE_COUNT = 30;
const EXCLUSION_VERB_PATTERN =
  /^(?:not valid|not including|does not include|\w+)/;
/** A period ends a sentence, unless the text goes on after a unit, as in "12 oz. or larger". */
const SENTENCE_END_PATTERN = /[;\n]|[.!] +(?!(?:or|and|to|oz|only)\b|[&-])/i;
/** "Minis are excluded", "Trial sizes do not qualify". */
const TRAILING_EXCLUSION_PATTERN =
  /(^|[,(] ?)([^(]+?) (?:(?:are |is )?(?:excluded|ineligible|not (?:included|eligible))|do(?:es)? ?no?t (?:qualify|count))\b/;
const LEADING_EXCLUSION_PATTERN =
  /^no\b|\b(?:not (?:for|on|good on|available (?:for|on)|redeemable on)|does ?no?t apply to|but not|other than|exclusions?:)/;
/** An exclusion of places, times or other offers. */
const USAGE_CLAUSE_PATTERN =
  /^ ?(?:at|in|with|after|before|where|when|if|as|online|outside)\b/;
/** A number of units to buy or an age, which is no size. */
const QUANTITY_PATTERN =
  /\b(?:buy|any|get|purchase|on) \d+ (?:or more\b|(?:bags|gallons|packs|pints|quarts|rolls)\b(?! or))|\b(?:limit|max(?:imum)?)(?: of)? \d+(?: \w+)? (?:per|a|each)\b|\blimit \d+|\b(?:18|21)\+?(?: years)?(?: (?:or|and) (?:over|up|older))|\b(?:18|21)\+(?! ?(?:oz|ct|count|lb))/g;
const FILLER_STEMS = [
  'on',
  'for',
  'size',
  'product',
  'all',
  'item',
  'flavor',
  'varieti',
];
const COMPARISON_PRIORITY = ['different', 'unconfirmed', 'confirmed'] as const;

/** Splits `terms` into normalized sentences, with digits for numbers and "excludes" for its paraphrases. */
function splitSentences(terms: string): string[] {
  return terms
    .split(SENTENCE_END_PATTERN)
    .slice(0, MAX_SENTENCE_COUNT)
    .map(sentence =>
      normalizeProductText(sentence)
        .replace(/[a-z]+/g, word => String(parseNumberWord(word) ?? word))
        .replace(QUANTITY_PATTERN, ' ')
        .replace(TRAILING_EXCLUSION_PATTERN, '$1excludes $2')
        .replace(LEADING_EXCLUSION_PATTERN, 'excludes'),
    );
}

/**
 * Parses the exclusions of `normalizedTitle`, and the sizes and exclusions of `terms`.
 * The words of `brandStems` are on every line, so they exclude nothing.
 */
export function parseConditions(
  normalizedTitle: string,
  titleSizes: SizeRange[],
  terms: string,
  brandStems: readonly string[],
): OfferConditions {
  const sentences = splitSentences(terms);
  const exclusions = [normalizedTitle, ...sentences]
    .flatMap(sentence => sentence.match(EXCLUSION_PATTERN) ?? [])
    .map(clause => clause.replace(EXCLUSION_VERB_PATTERN, ''))
    .filter(clause => !USAGE_CLAUSE_PATTERN.test(clause))
    .map(extractTitleSizes);
  const requirements = sentences.map(sentence => {
    const {text, sizes} = extractTitleSizes(
      sentence.replace(EXCLUSION_PATTERN, ' '),
    );
    const isExclusive = /\bonly\b/.test(text);
    return {
      text,
      isExclusive,
      sizes: sizes.map(size => ({...size, isRequired: isExclusive})),
    };
  });
  return {
    sizeLists: [titleSizes, requirements.flatMap(({sizes}) => sizes)],
    excludedSizes: exclusions.flatMap(({sizes}) => sizes),
    excludedNames: exclusions
      .flatMap(({text}) => text.split(/[,;/&]|\b(?:and|or)\b/))
      .map(name => ({
        stems: listWordStems(tokenizeText(name)).filter(
          stem => !FILLER_STEMS.includes(stem) && !brandStems.includes(stem),
        ),
        type: findTypeByName(name),
      }))
      .filter(({stems}) => stems.length > 0)
      // The name of a brand or product line excludes no other product of its type.
      .map(({stems, type}) => ({
        stems,
        type:
          type &&
          listTypeNames(type).some(name => String(name.stems) === String(stems))
            ? type
            : null,
      })),
    requiredStems: requirements
      .filter(({isExclusive}) => isExclusive)
      .flatMap(({text}) => listWordStems(tokenizeText(text))),
    hasOtherLimit: requirements.some(({text}) => hasBound(text)),
  };
}

function compareExcludedSizes(
  lineSizes: readonly SizeRange[],
  ranges: readonly SizeRange[],
): SizeComparison {
  if (ranges.some(range => lineSizes.some(size => isInRange(size, range)))) {
    return 'different';
  }
  return ranges.every(range =>
    lineSizes.some(({dimension}) => dimension === range.dimension),
  )
    ? 'unstated'
    : 'unconfirmed';
}

/** Compares a line with an offer's conditions. `unconfirmed` means that it does not show whether it meets a limit. */
export function compareConditions(
  {text, sizes: lineSizes}: {text: string; sizes: readonly SizeRange[]},
  lineStems: ReadonlySet<string>,
  [lineType]: readonly ProductType[],
  conditions: OfferConditions,
): SizeComparison {
  const isExcluded =
    conditions.excludedNames.some(
      ({stems, type}) =>
        stems.every(
          stem => lineStems.has(stem) || lineType?.stems.includes(stem),
        ) ||
        (type && lineType && isSameOrSubtype(lineType, type)),
    ) ||
    compareContrasts(conditions.requiredStems, lineStems, () => true) ===
      'different';
  const comparisons = [
    isExcluded && 'different',
    conditions.hasOtherLimit && 'unconfirmed',
    compareExcludedSizes(lineSizes, conditions.excludedSizes),
    lineSizes.length === 0 &&
      compareFinalNumber(text, conditions.sizeLists.flat()),
    ...conditions.sizeLists.map(ranges => compareSizes(lineSizes, ranges)),
  ];
  return (
    COMPARISON_PRIORITY.find(result => comparisons.includes(result)) ??
    'unstated'
  );
}
