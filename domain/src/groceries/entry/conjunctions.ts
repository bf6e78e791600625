import {
  findSpanEndingAt,
  findSpans,
  MAX_PHRASE_TOKEN_COUNT,
} from '../phraseSpans';
import {getWordClasses} from '../taxonomy/wordClasses';
import {tokenizeText, type Token} from '../tokens';
import {FRUIT_PART_PREFIX_PATTERN} from './remarks';

const CONJUNCTION_PATTERN = /( and )(?![^()]{0,120}\))/i;
const FRACTION_PATTERN = /^(?:(?:a|one) (?:half|quarter)\b|\d\/\d|[¼-¾⅐-⅞])/i;
const AMOUNT_END_PATTERN =
  /\b(?:\d+|one|two|three|four|five|pounds?|lbs?|gallons?|cups?|dozen)$/i;

export function isAdjective({stem, isNumber, isPlural}: Token): boolean {
  return isNumber || (!isPlural && getWordClasses().adjectives.has(stem));
}

/** True if the "and" between the texts is inside a number, a product name or a flavor of a product. */
function isCompound(leftText: string, rightText: string): boolean {
  if (FRACTION_PATTERN.test(rightText) && AMOUNT_END_PATTERN.test(leftText)) {
    return true;
  }
  if (
    !FRUIT_PART_PREFIX_PATTERN.test(leftText) &&
    FRUIT_PART_PREFIX_PATTERN.test(`${leftText} and ${rightText}`)
  ) {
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

export function splitAtConjunctions(segment: string): string[] {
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
