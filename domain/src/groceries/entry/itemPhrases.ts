import {findSpans} from '../phraseSpans';
import {findTypeByName} from '../taxonomy/taxonomy';
import {tokenizeText} from '../tokens';
import {isAdjective, splitAtConjunctions} from './conjunctions';
import {stripListMarkers} from './listMarkers';
import {
  AMOUNT_START_PATTERN,
  LENGTH_START_PATTERN,
  MEASURE_PREFIX_PATTERN,
  MEASURE_TERM_PATTERN,
} from './measures';
import {parseItem} from './parseItem';
import {
  ADJECTIVE_PATTERN,
  EXAMPLE_CLAUSE_PATTERN,
  FRUIT_PART_PREFIX_PATTERN,
  RECIPE_REMARK_CLAUSE_PATTERN,
  REMARK_CLAUSE_PATTERN,
} from './remarks';

/** The words of one item, and the clauses after it that describe it. */
export interface ItemPhrase {
  text: string;
  remarks: string[];
}

interface LineClause {
  text: string;
  separator: ', ' | ' and ';
}

/** A run of text up to a semicolon or a comma that is outside parentheses and numbers. */
const SEGMENT_PATTERN =
  /(?:\((?:[^()]|\([^()]*\))*\)|\b\d+(?:,\d{3})+\b|\b\d+,\d\d?(?= ?(?:%|(?:k?g|m?l|lbs?|oz|lit(?:er|re)s?)\b))|[^,;，、])+/gi;
const PUNCTUATION_ONLY_PATTERN = /^[ -/:-@[-`{-~\u2000-\u206f]*$/;

function splitLine(line: string): LineClause[] {
  return (line.match(SEGMENT_PATTERN) ?? [])
    .flatMap(segment =>
      splitAtConjunctions(stripListMarkers(segment)).map(
        (text, index): LineClause => ({
          text: stripListMarkers(text),
          separator: index === 0 ? ', ' : ' and ',
        }),
      ),
    )
    .filter(({text}) => !PUNCTUATION_ONLY_PATTERN.test(text));
}

function hasProduct(text: string): boolean {
  return findSpans(tokenizeText(parseItem(text, [], true).text)).some(
    ({phrase}) =>
      phrase.kind === 'brand' || (phrase.kind === 'type' && !phrase.isWeak),
  );
}

/** True for "2 boneless" in "2 boneless, skinless thighs". */
function lacksNoun(text: string): boolean {
  const tokens = tokenizeText(parseItem(text, [], true).text);
  return (
    tokens.some(token => !token.isNumber) &&
    tokens.every(
      token => isAdjective(token) || ADJECTIVE_PATTERN.test(token.word),
    ) &&
    findSpans(tokens).every(({phrase}) => phrase.kind === 'modifier')
  );
}

function hasAmount({text}: ItemPhrase): boolean {
  return (
    AMOUNT_START_PATTERN.test(text) || FRUIT_PART_PREFIX_PATTERN.test(text)
  );
}

/** True if two of three signs of a recipe's ingredient are present. */
export function isIngredientPhrase(
  phrase: ItemPhrase,
  isRecipe: boolean,
): boolean {
  return (
    [isRecipe, phrase.remarks.length > 0, hasAmount(phrase)].filter(Boolean)
      .length > 1
  );
}

/** True if `clause` is the rest of the name that `previousText` starts. */
function continuesName(
  previousText: string,
  {text, separator}: LineClause,
  isRecipe: boolean,
): boolean {
  if (
    lacksNoun(previousText) ||
    (AMOUNT_START_PATTERN.test(previousText) &&
      MEASURE_PREFIX_PATTERN.exec(previousText)?.[0] === previousText)
  ) {
    return true;
  }
  // One measure has one ingredient: "1 cup wheat and barley cereal".
  return (
    isRecipe &&
    separator === ' and ' &&
    /^[\d¼-¾]/.test(previousText) &&
    !AMOUNT_START_PATTERN.test(text) &&
    ![previousText, text].every(part =>
      findTypeByName(parseItem(part, [], true).text.replace(/^each /i, '')),
    )
  );
}

function isRemark(
  {text, separator}: LineClause,
  phrase: ItemPhrase,
  isRecipe: boolean,
): boolean {
  // "2 lb" is the amount of the preceding item; "12 rolls" is an item.
  const isAmount =
    AMOUNT_START_PATTERN.test(text) &&
    MEASURE_TERM_PATTERN.test(text) &&
    (MEASURE_PREFIX_PATTERN.test(text) ||
      findSpans(tokenizeText(text)).length === 0);
  if (isAmount || REMARK_CLAUSE_PATTERN.test(text)) {
    return true;
  }
  const [firstRemark] = phrase.remarks;
  if (AMOUNT_START_PATTERN.test(text)) {
    return (
      /^about|(?:each|total)$/i.test(text) ||
      ((isRecipe || LENGTH_START_PATTERN.test(text)) && !hasProduct(text))
    );
  }
  if (!isIngredientPhrase(phrase, isRecipe)) {
    return hasAmount(phrase) && RECIPE_REMARK_CLAUSE_PATTERN.test(text);
  }
  return (
    RECIPE_REMARK_CLAUSE_PATTERN.test(text) ||
    EXAMPLE_CLAUSE_PATTERN.test(firstRemark ?? `${phrase.text} ${text}`) ||
    (separator === ' and '
      ? firstRemark !== undefined && (isRecipe || !hasProduct(text))
      : !hasProduct(text))
  );
}

/** True for "large" in "eggs, large, milk", and false for "red" in "milk, red and green peppers". */
function isTrailingAdjective(
  text: string,
  phrase: ItemPhrase,
  nextClause: LineClause | undefined,
): boolean {
  return (
    lacksNoun(text) &&
    (nextClause
      ? nextClause.separator === ', ' &&
        !AMOUNT_START_PATTERN.test(text) &&
        !lacksNoun(nextClause.text.split(' ')[0]!)
      : hasAmount(phrase))
  );
}

/** Splits `line` at each comma, semicolon and "and" that starts another item. */
export function splitItemPhrases(
  line: string,
  isRecipe: boolean,
): ItemPhrase[] {
  const phrases: ItemPhrase[] = [];
  splitLine(line).forEach((clause, index, clauses) => {
    const {text, separator} = clause;
    const phrase = phrases[phrases.length - 1];
    if (
      phrase?.remarks.length === 0 &&
      continuesName(clauses[index - 1]!.text, clause, isRecipe)
    ) {
      phrase.text += separator + text;
    } else if (
      phrase &&
      (isRemark(clause, phrase, isRecipe) ||
        isTrailingAdjective(text, phrase, clauses[index + 1]))
    ) {
      const previousRemark = separator === ' and ' && phrase.remarks.pop();
      phrase.remarks.push(
        previousRemark ? previousRemark + separator + text : text,
      );
    } else {
      phrases.push({text, remarks: []});
    }
  });
  return phrases;
}
