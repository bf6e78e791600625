import {sum} from 'es-toolkit/math/sum';
import {createSteppedGetter, normalizeText} from '../common';
import {hasEllipticalItem} from './ellipticalItems';
import {
  CONJUNCTIONS,
  isIngredientWord,
  isModifier,
  type Item,
  splitItems,
} from './items';
import {getLexicon} from './lexicon';
import type {Label} from './parseLabel';
import {createPhraseIndex, findPhrases, splitList} from './phraseIndex';
import {isExampleWord, listSublistItems} from './sublists';
import {
  getFinalSeparator,
  isSentenceBoundary,
  type Token,
  type TokenSpan,
} from './tokenize';

/** Phrases that admit to further ingredients or allergens. */
const OMISSIONS = `main|key|major|principal|primary|active|inactive|some|other|more|secret|various|additional ingredient, other natural ingredient,
  ingredient include|vary|may-vary|can-vary, among other, partial, not complete|listed, other|various|multiple|some|major|common allergen, contain allergen,
  autre|principaux|divers ingredient|allergene, ingredient principaux, entre autre|otro, otro|principales|varios ingrediente|alergeno, ingrediente principales,
  part|partie|parte|side 1|2|3|i|ii|one|two, suite, first|second part|half, premiere|seconde partie, primera|segunda parte,
  remaining ingredient, rest of ingredient|the-ingredient`;
/** Phrases that refer to the rest of the list, or report it missing. Unlike `OMISSIONS`, they also count in a remark. */
const CONTINUATIONS = `continued, cont d, contd, continue on, ingredient cont|suite, more on back, other|reverse side, overleaf,
  a suivre, la suite, suite au, continua, continuacion, sigue en|al,
  label|package|text|list torn|ripped|damaged|cut, torn|ripped|damaged label, cut off, illegible, unreadable, incomplete, truncated,
  illisible, incomplet, ilegible, incompleta`;
/** Phrases that start a list's end, or a claim about some of the ingredients. */
const LATE_STARTS = `and, or, with, of, et, ou, avec, dont, y, con, plus, also, including, made with, less than, contain less-than, contain 1|2 or-less, 1|2 or-less,
  moins de, menos de, contiene menos, elaborado|hecho con`;
const DANGLING_WORDS = [
  ...CONJUNCTIONS.filter(word => word !== 'a'),
  ...splitList(`of, the, to, for, as, than, less, more, other, others, including, following, may, also,
    de, du, des, en, le, la, les, dont, peut, autres, del, los, las, puede, otros, mas`),
];
/** Parts of a product, and classes of food, that say nothing of what they are made of. */
const COMPONENT_PATTERN =
  /^(sauce|filling|topping|coating|dressing|marinade|gravy|dip|spread|icing|frosting|candy|candies|garniture|fourrage|farce|enrobage|salsa|relleno|cobertura|aderezo)s?$/;
/** The components whose qualifier names only a flavor, as in "chipotle spread" and unlike "tomato sauce". */
const RECIPE_COMPONENT_PATTERN =
  /^(filling|topping|dressing|gravy|dip|spread|icing|frosting|drizzle)s?$/;
const PRODUCT_PATTERN =
  /^(bar|snack|burger|sandwich|soup|dessert|candy|candies|salad|sausage|nugget|curry|meatball|smoothie|shake|drink|crisp|roll|flavou?red|chocolate?|barre|soupe|salade|saucisse|bonbon|boisson|barra|sopa|ensalada|salchicha|bebida|helado)s?$/;
const DECLARATION_PATTERN =
  /^(contains?|contient|contiene|allergens?|allergenes?|alergenos?)$/;
/** What a precautionary statement can name besides a food. */
const DEBRIS_PATTERN =
  /^(pit|stone|pip|shell|bone|stem|stalk|fragment|colou?r|flavou?ring|bioengineered|genetically|noyaux?|pepin|arete|os|coquille|hueso|espina)s?$/;
const LIST_END_PATTERN =
  /\b(s[ae]lt?|herbs|gum|wax|lake|e ?\d{3})\b|pepper|poivre|gomm?[ae]|edulcor|minim|biolog|fini|flavo|arom|spice|epice|extra[ci]|acid|lecit|colo|vitamin|yeast|sodium|oxid|carbonat|phosphat|sorbat|[^\d.,]\d([.,]\d+)? ?%/;
/** Matches "1/2" and "1 of 2", but no date or decimal. Captures both numbers. */
const FRACTION_PATTERN =
  /(?:^|[^\d/.,]|\D[.,])([1-9]) ?(?:\/|of|sur|de) ?([2-9])(?![\d/]|[.,]\d| ?[%°])/gi;
const LIST_END_LENGTH = 45;
const MIN_DETAILED_ITEM_COUNT = 10;
/** A list whose every item has a percentage lacks an item if they total less. */
const MIN_TOTAL_PERCENT = 80;

export const getOmissionIndex = createSteppedGetter(() =>
  createPhraseIndex([
    [OMISSIONS, 'omission'],
    [CONTINUATIONS, 'continuation'],
    [LATE_STARTS, 'start'],
  ]),
);

function admitsOmission({text, tokens}: Label, isRemark: boolean[]): boolean {
  return (
    /\. ?\. ?\.|\u2026/.test(text) ||
    findPhrases(tokens, getOmissionIndex()).some(({value, startIndex}) =>
      value === 'start'
        ? startIndex === (tokens[0]!.word.startsWith('ingredient') ? 1 : 0)
        : value === 'continuation' || !isRemark[startIndex],
    )
  );
}

/**
 * Returns whether `text` is numbered as one part of a list, as by "(1/2)". Inside the list, a
 * fraction that a word follows is a quantity, as in "lait 1/2 écrémé", and "calibre 4/5" is a size.
 */
function hasPartNumber(text: string): boolean {
  return Array.from(text.matchAll(FRACTION_PATTERN)).some(
    ({0: fraction, 1: partNumber, 2: partCount, index}) =>
      Number(partNumber) <= Number(partCount) &&
      !/\b(calibre|size)\W*$/i.test(text.slice(0, index)) &&
      (/^\W*(ingr\S*\W*)?$/i.test(text.slice(0, index)) ||
        !/^ ?[a-z\u00c0-\u00ff_]/i.test(text.slice(index + fraction.length))),
  );
}

function isAllergenPrefix(word: string): boolean {
  const {allergenNames, allergenWords, stapleWords} = getLexicon();
  return (
    !allergenWords.has(word) &&
    !stapleWords.has(word) &&
    Array.from(allergenNames).some(name => name.startsWith(word))
  );
}

function listPercentages(text: string): number[] {
  return Array.from(text.matchAll(/(\d{1,3}(?:[.,]\d{1,3})?) ?%/g), match =>
    Number(match[1]!.replace(',', '.')),
  );
}

/**
 * Returns whether a list has reached 100%, or is detailed and has reached its lightest ingredients.
 * Contributors often type such lists with a final comma.
 */
function hasReachedEnd(text: string): boolean {
  const isDetailed =
    /\d ?%(?! or| of)/i.test(text) ||
    text.split(',').length > MIN_DETAILED_ITEM_COUNT;
  return (
    Math.round(sum(listPercentages(text))) === 100 ||
    (isDetailed &&
      LIST_END_PATTERN.test(normalizeText(text.slice(-LIST_END_LENGTH))))
  );
}

/**
 * Returns whether the text starts or stops inside a bracket. An unmatched bracket that is several
 * items from a capitalized start, or from a final period, is taken for a typing error.
 */
function isCutInsideBracket({text, tokens}: Label): boolean {
  const ending = getFinalSeparator(text, tokens);
  const punctuation = (tokens.map(({separator}) => separator).join('') + ending)
    .replace(/[[{]/g, '(')
    .replace(/[\]}]/g, ')')
    .replace(/[^(),]/g, '');
  const startPattern = /^[a-z]/.test(text) ? /^,*\)/ : /^,{0,3}\)/;
  return (
    startPattern.test(punctuation) ||
    (ending.includes('.')
      ? /\(,{0,3}$/.test(punctuation)
      : punctuation.split('(').length > punctuation.split(')').length)
  );
}

function isCutAtSeparator({text, tokens}: Label): boolean {
  const ending = getFinalSeparator(text, tokens).trim();
  return (
    /[,;]/.test(tokens[0]!.separator) ||
    /[:&/+>\u2192]$/.test(ending) ||
    (/^[^.]*[,;-]$/.test(ending) && !hasReachedEnd(text))
  );
}

/** Returns whether the text stops inside an ingredient's name, as in "dry roasted" and "roasted pea". */
function isCutInsideItem(
  {text, tokens}: Label,
  {words, startIndex}: Item,
): boolean {
  const lastWord = tokens.at(-1)!.word;
  const isFootnote = /[.*]/.test(tokens[startIndex]!.separator);
  // A letter after another letter or a number is a vitamin or a unit.
  const isInitial =
    /^[a-z]$/.test(lastWord) && /[a-z]{3}/.test(tokens.at(-2)?.word ?? '');
  return (
    DANGLING_WORDS.includes(lastWord) ||
    (getFinalSeparator(text, tokens).trim() === '' &&
      ((!isFootnote &&
        (isInitial ? words.slice(0, -1) : words).every(isModifier)) ||
        (lastWord.length > 1 && isAllergenPrefix(lastWord))))
  );
}

function splitSentences(tokens: Token[]): TokenSpan[] {
  const startIndexes = tokens.flatMap((_token, index) =>
    isSentenceBoundary(tokens, index) ? index : [],
  );
  return startIndexes.map((startIndex, index) => ({
    startIndex,
    endIndex: startIndexes[index + 1] ?? tokens.length,
  }));
}

/** Returns whether a sentence announces allergens and names none: "Made on shared equipment", "Allergens: 1, 7". */
function isEmptyWarning(
  {tokens, keywords, isPrecautionary}: Label,
  {startIndex, endIndex}: TokenSpan,
): boolean {
  const words = tokens.slice(startIndex, endIndex).map(({word}) => word);
  const offset = isPrecautionary.slice(startIndex, endIndex).indexOf(true);
  const longWords = words.filter(word => /^[a-z]{3}|^no$/.test(word));
  if (offset < 0) {
    return (
      DECLARATION_PATTERN.test(longWords.at(-1) ?? '') &&
      !/^(no|for|sans|sin)$/.test(longWords.at(-2) ?? '')
    );
  }
  return (
    !words
      .slice(offset)
      .some(word => isIngredientWord(word) || DEBRIS_PATTERN.test(word)) &&
    // The keyword can come just before the cue, as in "nut-free facility".
    !keywords.some(
      keyword =>
        !keyword.isAmbiguous &&
        keyword.endIndex >= startIndex + offset - 1 &&
        keyword.startIndex >= startIndex &&
        keyword.startIndex < endIndex,
    )
  );
}

/** Returns whether `item` is a component such as "sauce" or "lemon filling", with no list of its own. */
function isUnlistedComponent(
  {words, startIndex, endIndex}: Item,
  tokens: Token[],
): boolean {
  const names = words.filter(word => !isModifier(word) && !/^\d/.test(word));
  return (
    (names.length === 1 ? COMPONENT_PATTERN : RECIPE_COMPONENT_PATTERN).test(
      names.at(-1) ?? '',
    ) &&
    !tokens[startIndex]!.separator.includes('(') &&
    !CONJUNCTIONS.includes(tokens[endIndex]?.word ?? '') &&
    // A heading can lack its colon.
    !(
      isSentenceBoundary(tokens, startIndex) &&
      /^\d/.test(tokens[startIndex + 1]?.word ?? '')
    ) &&
    listSublistItems(tokens, endIndex).length === 0
  );
}

/** Returns whether the text is a product's name, such as "Chicken and mushroom soup". */
function isProductName(tokens: Token[]): boolean {
  return (
    !tokens.some(({separator}) => /[,;:(\n]|\s[-\u2022]/.test(separator)) &&
    tokens.filter(({word}) => isIngredientWord(word)).length <= 3 &&
    tokens.some(
      ({word}) => PRODUCT_PATTERN.test(word) || COMPONENT_PATTERN.test(word),
    )
  );
}

/** Returns whether a precautionary statement gives only examples: "May contain allergens such as milk". */
function hasOpenWarning({tokens, isPrecautionary}: Label): boolean {
  return tokens.some(
    ({word}, index) =>
      isPrecautionary[index] &&
      /^(allergene?|alergeno)s$/.test(word) &&
      isExampleWord(tokens[index + 1]?.word ?? ''),
  );
}

function lacksPercentage(text: string, items: Item[]): boolean {
  const percentages = listPercentages(text);
  return (
    percentages.length >=
      items.filter(({words}) => words.some(word => !/^\d/.test(word))).length &&
    sum(percentages) < MIN_TOTAL_PERCENT
  );
}

/** Returns false if `label`, which must name an ingredient, shows that it omits others. */
export function isComplete(label: Label, isRemark: boolean[]): boolean {
  const {text, tokens} = label;
  const items = splitItems(tokens, isRemark);
  return !(
    admitsOmission(label, isRemark) ||
    hasPartNumber(text) ||
    isCutInsideBracket(label) ||
    isCutAtSeparator(label) ||
    (!isRemark.at(-1) && isCutInsideItem(label, items.at(-1)!)) ||
    splitSentences(tokens).some(sentence => isEmptyWarning(label, sentence)) ||
    hasOpenWarning(label) ||
    items.some(item => isUnlistedComponent(item, tokens)) ||
    hasEllipticalItem(label, isRemark) ||
    isProductName(tokens) ||
    lacksPercentage(text, items)
  );
}
