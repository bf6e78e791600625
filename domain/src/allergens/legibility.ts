import {
  isIngredientWord,
  type Item,
  selectNameWords,
  splitItems,
} from './items';
import {getLexicon, isKnownWord} from './lexicon';
import type {Label} from './parseLabel';
import {splitList} from './phraseIndex';
import {findLookalike, listNeighbors, resemblesAllergen} from './spelling';
import {listSublistItems} from './sublists';
import {continuesPhrase, type Token} from './tokenize';

/**
 * Letters of other scripts, enclosed letters, blocks, emoji, U+FFFD, and UTF-8 read as Latin-1.
 * Additives' names use the Greek α to δ and μ.
 */
const UNREADABLE_CHARACTER_PATTERN =
  /[\u0250-\u02af\u0370-\u03b0\u03b5-\u03bb\u03bd-\u1fff\u249c-\u24e9\u2580-\u259f\u2800-\u28ff\u2c00-\ufaff\ufb07-\ufdff\ufe70-\ufefc\uff21-\ufffd]|\u00c3[\u0080-\u00bf]/;
const MATHEMATICAL_LETTER_PATTERN = /\ud835[\udc00-\udea3]/g;
/** Symbols in place of letters or of an ingredient: "s?y", "e**", "sugar, ---, salt". */
const MASKED_TEXT_PATTERN =
  /\?\?|\b[a-z]{1,2}[?@$#|*!]+[a-z]|[a-z][?@$#|*!]+[a-z]{1,2}\b|[,;:] ?([a-z]{0,2}[#*_-]{2,}|\?) ?[,;.]|\(\?\)/i;
/** Words that end no ingredient's name, except after a food: "hibiscus flower", but not "all purpose flower". */
const MISSPELLED_HEADS = splitList(
  'mild, when, heat, four, flower, bitter, better',
);
/** Frequent items of one word that are one edit from an allergen's name: "L. casei", "oils and fats". */
const ORDINARY_ITEMS = splitList('casei, fats, goats, maxi, mini, noir');
const ABBREVIATIONS = splitList('eu, ue, uk, us, pp');
const MIN_SUSPECT_LENGTH = 4;
/** The length from which a correction is trusted with no other word in its phrase. */
const MIN_LONE_GUESS_LENGTHS = {allergen: 7, other: 9};
/** More suggest a list in another language. Also bounds the work. */
const MAX_UNKNOWN_REMARK_WORD_COUNT = 40;

/** Returns whether `word`, as an ingredient's whole name, can be a misspelled or foreign allergen. */
function isSuspectWord(word: string): boolean {
  const {allergenNames, allergenWords, suspectWords, stapleWords} =
    getLexicon();
  return (
    suspectWords.has(word) ||
    (word.length >= MIN_SUSPECT_LENGTH &&
      !isIngredientWord(word) &&
      !allergenWords.has(word) &&
      !stapleWords.has(word) &&
      !ORDINARY_ITEMS.includes(word) &&
      listNeighbors(word).some(
        neighbor =>
          neighbor.length >= MIN_SUSPECT_LENGTH && allergenNames.has(neighbor),
      ))
  );
}

/**
 * Returns whether known words that name no ingredient can be a misspelled allergen ("sugar, mild,
 * salt", "enriched flower") or a foreign one ("dried goma", "sugar, ou, salt").
 */
function isSuspectItem(
  {words, startIndex, endIndex}: Item,
  label: Label,
): boolean {
  const {tokens} = label;
  const names = selectNameWords(words);
  const head = names.pop() ?? '';
  const isQualifier =
    words.length === 1 &&
    tokens[startIndex]!.separator.includes('(') &&
    !tokens[endIndex]?.separator.startsWith(',');
  const isSuspect = MISSPELLED_HEADS.includes(head)
    ? !names.some(isIngredientWord)
    : names.length === 0 &&
      !isQualifier &&
      isSuspectWord(head) &&
      listSublistItems(tokens, endIndex).length === 0;
  return isSuspect && !isInKeyword(label, startIndex + words.indexOf(head));
}

/** Returns whether `tokens[index]` is a word of two letters between commas, as a foreign one can be. */
function isStrayParticle(tokens: Token[], index: number): boolean {
  const {word, separator} = tokens[index]!;
  return (
    /^[a-z]{2}$/.test(word) &&
    separator.includes(',') &&
    (tokens[index + 1]?.separator.includes(',') ?? true) &&
    !ABBREVIATIONS.includes(word) &&
    !getLexicon().allergenWords.has(word)
  );
}

function isInKeyword({keywords}: Label, index: number): boolean {
  return keywords.some(
    ({startIndex, endIndex}) => startIndex <= index && index < endIndex,
  );
}

/** Returns whether the token at `index` is the rest of a keyword, as "jack" is of "monterey jack". */
function isKeywordFragment(label: Label, index: number): boolean {
  const {tokens} = label;
  return (
    getLexicon().fragmentWords.has(tokens[index]!.word) &&
    !isInKeyword(label, index) &&
    // It can also qualify another keyword, as in "jack mackerel".
    !(continuesPhrase(tokens[index + 1]) && isInKeyword(label, index + 1))
  );
}

/** Returns whether `tokens[index]` is a short corrected word, which can as well be a foreign allergen. */
function isDoubtfulGuess(tokens: Token[], index: number): boolean {
  const {allergenWords, stapleWords} = getLexicon();
  const {word, misspelling} = tokens[index]!;
  if (
    !misspelling ||
    stapleWords.has(word) ||
    findLookalike(misspelling) === word
  ) {
    return false;
  }
  const isInPhrase =
    (index > 0 && continuesPhrase(tokens[index])) ||
    continuesPhrase(tokens[index + 1]);
  return (
    !isInPhrase &&
    misspelling.length <
      MIN_LONE_GUESS_LENGTHS[allergenWords.has(word) ? 'allergen' : 'other']
  );
}

export function hasForeignAllergen({tokens}: Label): boolean {
  return tokens.some(
    ({word, misspelling = word}) =>
      getLexicon().suspectWords.has(misspelling) && !isKnownWord(misspelling),
  );
}

/** Remarks have names and addresses, so their unknown words need only differ from allergens. */
function areRemarksLegible(tokens: Token[], isRemark: boolean[]): boolean {
  const unknownTokens = tokens.filter(
    ({word}, index) => isRemark[index] && !isKnownWord(word),
  );
  return (
    unknownTokens.length <= MAX_UNKNOWN_REMARK_WORD_COUNT &&
    !unknownTokens.some(({word}) => resemblesAllergen(word, 1))
  );
}

/** Returns false if any character or word of `label` can be an allergen that no keyword matches. */
export function isLegible(label: Label, isRemark: boolean[] = []): boolean {
  const {text, tokens} = label;
  return (
    !UNREADABLE_CHARACTER_PATTERN.test(
      text.replace(MATHEMATICAL_LETTER_PATTERN, ''),
    ) &&
    !MASKED_TEXT_PATTERN.test(text) &&
    !hasForeignAllergen(label) &&
    tokens.every(
      (token, index) =>
        isRemark[index] ||
        (isKnownWord(token.word) &&
          !isDoubtfulGuess(tokens, index) &&
          !isStrayParticle(tokens, index) &&
          !isKeywordFragment(label, index)),
    ) &&
    !splitItems(tokens, isRemark).some(item => isSuspectItem(item, label)) &&
    areRemarksLegible(tokens, isRemark)
  );
}
