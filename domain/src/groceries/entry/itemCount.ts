import {findSpanEndingAt, MAX_PHRASE_TOKEN_COUNT} from '../phraseSpans';
import {getWordClasses} from '../taxonomy/wordClasses';
import {parseNumberWord, tokenizeText} from '../tokens';

export interface CountedItem {
  text: string;
  /** 1 to 99. A count outside that range stays in `text`. */
  quantity: number;
}

const MAX_QUANTITY = 99;
const LEADING_MULTIPLIER_PATTERN =
  /^(?:(\d+) ?(?:x |× ?)|[x×] ?(\d+) |\((\d+)\) ?)(.+)$/i;
const TRAILING_MULTIPLIER_PATTERN =
  /(?:(?: x| ?×) ?(\d+)| (\d+) ?[x×]| ?\([x×]?(\d+)[x×]?\)| qty:? ?(\d+))$/i;
const LEADING_COUNT_PATTERN =
  /^(\d+|[a-z]+ty[ -](?:one|two|three|four|five|six|seven|eight|nine)|[a-z]+) (.+)$/i;
/** Text after a number that makes the number part of a measure, a range or a vague amount. */
const MEASURE_PATTERN =
  /^(?:%|\d\/\d|[¼-¾⅓⅔]|(?:[-–x×]|to|by|in) ?\d|(?:percent|pack|piece|in|or|to|and a|hundred|thousand|few|couple|lot|bit|half (?:an? )?(?:gallon|pound|dozen)|cups? (?!(?:of |o )?noodles)\w+)(?![\w-]))/i;

function parseCount(countText: string): number {
  if (/^an?$/i.test(countText)) {
    return 1;
  }
  return countText
    .toLowerCase()
    .split(/[ -]/)
    .reduce((sum, word) => sum + (parseNumberWord(word) ?? Number(word)), 0);
}

/** True if the first word belongs to a name such as "3 Musketeers" or "seven grain bread". */
function startsWithName(text: string): boolean {
  const tokens = tokenizeText(text);
  return tokens.slice(1, MAX_PHRASE_TOKEN_COUNT).some((token, offset) => {
    const span = findSpanEndingAt(tokens, offset + 2);
    if (span?.startIndex !== 0) {
      return false;
    }
    // "4 cheese pizza" is a variety; "4 cheese" and "4 cheese pizzas" are counts.
    return (
      span.phrase.kind !== 'modifier' ||
      (span.endIndex < tokens.length &&
        !token.isPlural &&
        !tokens[tokens.length - 1]?.isPlural)
    );
  });
}

function parseMultiplier(text: string): CountedItem | null {
  const leadingMatch = LEADING_MULTIPLIER_PATTERN.exec(text);
  const match = leadingMatch ?? TRAILING_MULTIPLIER_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const itemText =
    leadingMatch?.[4] ?? text.slice(0, match.index).replace(/ ?[-–:]$/, '');
  // "9 x 13 pan" and "air filter 16 x 20" are dimensions.
  const isDimension = leadingMatch
    ? /^\d+ ?[x×] ?\d+(?: |$)/i.test(text) &&
      !startsWithMeasure(itemText.replace(/^\d+ /, '')) &&
      !startsWithName(itemText)
    : / \d+ ?[x×] \d+$|\d×\d+$/i.test(text) && !/size \d+$/i.test(itemText);
  return isDimension
    ? null
    : {text: itemText, quantity: Number(match.slice(1).find(Boolean))};
}

function startsWithMeasure(text: string): boolean {
  return (
    (MEASURE_PATTERN.test(text) ||
      getWordClasses().units.has(tokenizeText(text)[0]?.stem ?? '')) &&
    !startsWithName(text)
  );
}

function parseLeadingCount(text: string): CountedItem | null {
  const [, countText, itemText] = LEADING_COUNT_PATTERN.exec(text) ?? [];
  return !countText ||
    !itemText ||
    (startsWithMeasure(itemText) &&
      !/^(?:a|one|1) (?:pack|piece) of /i.test(text)) ||
    startsWithName(text)
    ? null
    : {text: itemText.replace(/^[-–] /, ''), quantity: parseCount(countText)};
}

/** Separates the count of one item from its text. */
export function extractCount(text: string): CountedItem {
  const item = parseMultiplier(text) ?? parseLeadingCount(text);
  return item?.text && item.quantity >= 1 && item.quantity <= MAX_QUANTITY
    ? item
    : {text, quantity: 1};
}
