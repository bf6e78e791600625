import {LEADING_MEASURE_PATTERN} from './entry/measures';
import {extractCount, type CountedItem} from './itemCount';
import {
  findSpanEndingAt,
  findSpans,
  MAX_PHRASE_TOKEN_COUNT,
} from './phraseSpans';
import {getWordClasses} from './taxonomy/wordClasses';
import {tokenizeText, type Token} from './tokens';

const LIST_MARKER_PATTERN =
  /^(?:[-–—*+>•‣⁃·∙■-◿☐-☒✓✔✅⬜]\ufe0f? ?|\[[ x✓]?\] ?|\( ?\) ?|\d{1,3}(?:\) ?|\. |\.(?=[a-z]|$)))+/i;
const LINE_BREAK_PATTERN = /[\r\n\u2028\u2029]+/;
/** A run of text up to a semicolon or a comma that is outside parentheses and numbers. */
const SEGMENT_PATTERN =
  /(?:\([^()]*\)|\b\d+(?:,\d{3})+\b|\b\d+,\d\d?(?= ?(?:%|(?:k?g|m?l|lbs?|oz|lit(?:er|re)s?)\b))|[^,;，、])+/gi;
const CONJUNCTION_PATTERN = /( and )(?![^()]{0,120}\))/i;
const PUNCTUATION_ONLY_PATTERN = /^[ -/:-@[-`{-~\u2000-\u206f]*$/;
const FRACTION_PATTERN = /^(?:a|one) (?:half|quarter)\b/i;
const AMOUNT_END_PATTERN =
  /\b(?:\d+|one|two|three|four|five|pounds?|lbs?|gallons?|cups?|dozen)$/i;

function isAdjective({stem, isNumber, isPlural}: Token): boolean {
  return isNumber || (!isPlural && getWordClasses().adjectives.has(stem));
}

/** True if the "and" between the texts is inside a number, a product name or a flavor of a product. */
function isCompound(leftText: string, rightText: string): boolean {
  if (FRACTION_PATTERN.test(rightText) && AMOUNT_END_PATTERN.test(leftText)) {
    return true;
  }
  const leftTokens = tokenizeText(leftText);
  // Adjectives are no item: "red and green peppers".
  if (
    leftTokens.length > 0 &&
    leftTokens.every(isAdjective) &&
    findSpans(leftTokens).length === 0
  ) {
    return true;
  }
  const tokens = [...leftTokens, ...tokenizeText(`and ${rightText}`)];
  const maxEndIndex = Math.min(
    tokens.length,
    leftTokens.length + MAX_PHRASE_TOKEN_COUNT,
  );
  for (
    let endIndex = leftTokens.length + 2;
    endIndex <= maxEndIndex;
    endIndex++
  ) {
    const span = findSpanEndingAt(tokens, endIndex);
    if (span && span.startIndex < leftTokens.length) {
      // "bread and butter" is two items, and "bread and butter pickles" is one.
      const isNounPair =
        findSpanEndingAt(leftTokens, leftTokens.length) !== null;
      if (
        span.phrase.kind !== 'modifier' ||
        !isNounPair ||
        findSpans(tokens).some(({startIndex}) => startIndex >= endIndex)
      ) {
        return true;
      }
    }
  }
  return false;
}

function splitAtConjunctions(segment: string): string[] {
  const [firstPart = '', ...parts] = segment
    .replace(/^(?:and|&)(?: |$)| and$/gi, '')
    .split(CONJUNCTION_PATTERN);
  const texts = [firstPart];
  let isJoined = false;
  for (let index = 0; index < parts.length; index += 2) {
    const previousPart = parts[index - 1] ?? firstPart;
    const part = parts[index + 1] ?? '';
    // A word that ends one compound cannot start the next.
    isJoined =
      (!isJoined || previousPart.includes(' ')) &&
      isCompound(previousPart, part);
    texts.push(isJoined ? `${texts.pop()}${parts[index]}${part}` : part);
  }
  return texts;
}

function trimSegment(segment: string): string {
  return segment
    .trim()
    .replace(LIST_MARKER_PATTERN, '')
    .replace(/(?: ?\.){1,3}$/, '');
}

export interface ParsedItem extends CountedItem {
  /** The measure and the preparation. */
  note: string | null;
}

function extractMeasure({text, quantity}: CountedItem): ParsedItem {
  const match = quantity === 1 ? LEADING_MEASURE_PATTERN.exec(text) : null;
  return match?.[1] && match[0].length < text.length
    ? {text: text.slice(match[0].length), quantity, note: match[1]}
    : {text, quantity, note: null};
}

/** Splits typed, pasted or dictated text into list items. Spelling, case and accents are kept. */
export function parseItemEntry(input: string): ParsedItem[] {
  return input
    .split(LINE_BREAK_PATTERN)
    .flatMap(
      line => line.replace(/[\s\u200b]+/g, ' ').match(SEGMENT_PATTERN) ?? [],
    )
    .flatMap(segment => splitAtConjunctions(trimSegment(segment)))
    .map(trimSegment)
    .filter(text => !PUNCTUATION_ONLY_PATTERN.test(text))
    .map(extractCount)
    .map(extractMeasure);
}
