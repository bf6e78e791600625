import {normalizeSearchText} from '../common';

/** Words of offer titles and receipt descriptions that identify no product. */
const IGNORED_WORDS = new Set(
  `a an and any all or of on the with for n w buy get save off select variety varieties
   size sizes oz z fl lb lbs ct pk pack count gal qt pt ml l g kg ea`.split(
    /\s+/,
  ),
);

/** Letters of the product name that a description must abbreviate, beside the brand. */
const MIN_PRODUCT_LETTER_COUNT = 3;

export function splitWords(text: string): string[] {
  return normalizeSearchText(text).match(/[a-z]+|\d+/g) ?? [];
}

function isSignificant(word: string): boolean {
  return !IGNORED_WORDS.has(word) && !/^\d/.test(word);
}

/** Returns the key under which descriptions and aliases are compared. OCR loses spaces, so the key has none. */
export function getAliasKey(description: string): string {
  return splitWords(description).join('');
}

/**
 * Tests for a truncation ("choc"), a plural, or a contraction ("ygrt", "pnut").
 * A contraction that drops a consonant has no vowels, which separates "btr"
 * from "beer" as abbreviations of "butter" and "better".
 */
function isAbbreviation(token: string, word: string): boolean {
  if (word.startsWith(token) || token === `${word}s` || token === `${word}es`) {
    return true;
  }
  const [initial, ...letters] = token;
  // Most pairs fail this test, which spares them the compilation of a pattern.
  if (initial !== word[0] || !letters.every(letter => word.includes(letter))) {
    return false;
  }
  if (!/[aeiou]/.test(letters.join(''))) {
    return new RegExp(
      `^${[initial, ...letters].join('[aeiouy]*(?:[a-z][aeiouy]*){0,2}')}`,
    ).test(word);
  }
  return (
    token.length >= 4 &&
    word.length >= token.length + 1 &&
    new RegExp(
      `^${[...token].map(letter => `${letter}+`).join('[aeiou]*')}`,
    ).test(word)
  );
}

/** Returns the words that `token` abbreviates, alone or run together ("grkygrt"), or null. */
function expandToken(
  token: string,
  words: string[],
  minPartLength: number,
): string[] | null {
  const wholeWord = words.find(word => isAbbreviation(token, word));
  if (wholeWord) {
    return [wholeWord];
  }
  for (
    let length = token.length - minPartLength;
    length >= minPartLength;
    length--
  ) {
    const wordIndex = words.findIndex(word =>
      isAbbreviation(token.slice(0, length), word),
    );
    const remainingWords =
      wordIndex < 0
        ? null
        : expandToken(
            token.slice(length),
            words.slice(wordIndex + 1),
            minPartLength,
          );
    if (remainingWords) {
      return [words[wordIndex]!, ...remainingWords];
    }
  }
  return null;
}

function isBrandAbbreviation(text: string, brandWords: string[]): boolean {
  const brand = brandWords.join('');
  if (text === brand) {
    return true;
  }
  const significantWords = brandWords.filter(word => !IGNORED_WORDS.has(word));
  // A short truncation is often a word of its own: "gold" is not "Goldfish", but "chob" is "Chobani".
  const minLength = brand.startsWith(text)
    ? Math.max(4, Math.floor(brand.length / 2) + 1)
    : 3;
  return (
    text.length >= minLength &&
    text.length <= brand.length + 1 &&
    expandToken(text, significantWords, 1)?.length === significantWords.length
  );
}

/** Returns the tokens after the brand, for each way in which `tokens` can start with it. */
function removeBrand(tokens: string[], brandWords: string[]): string[][] {
  const brand = brandWords.join('');
  return tokens.slice(0, brandWords.length + 1).flatMap((_, index) => {
    const text = tokens.slice(0, index + 1).join('');
    const remainingTokens = tokens.slice(index + 1);
    if (isBrandAbbreviation(text, brandWords)) {
      return [remainingTokens];
    }
    return text.startsWith(brand)
      ? [[text.slice(brand.length), ...remainingTokens]]
      : [];
  });
}

/**
 * Returns a function that scores a description's words against an offer: the
 * number of product letters that agree, or 0 for no match. A match starts with
 * the brand, and then has no word that the title lacks, unless it also has
 * every word of the title (a flavor of "Chobani Yogurt").
 */
export function createDescriptionScorer(offer: {
  title: string;
  brand: string;
}): (tokens: string[]) => number {
  const brandWords = splitWords(offer.brand);
  const productWords = splitWords(offer.title).filter(
    word => isSignificant(word) && !brandWords.includes(word),
  );

  function scoreProduct(tokens: string[]): number {
    const matchedWords = new Set<string>();
    let letterCount = 0;
    let hasUnmatchedToken = false;
    for (const token of tokens.filter(
      word => word.length > 1 && isSignificant(word),
    )) {
      const words = expandToken(
        token,
        productWords.filter(word => !matchedWords.has(word)),
        3,
      );
      words?.forEach(word => matchedWords.add(word));
      letterCount += words ? token.length : 0;
      hasUnmatchedToken ||= !words;
    }
    const isMatch =
      letterCount >= MIN_PRODUCT_LETTER_COUNT &&
      (!hasUnmatchedToken ||
        productWords.every(word => matchedWords.has(word)));
    return isMatch ? letterCount : 0;
  }

  return tokens =>
    brandWords[0] && tokens[0]?.[0] === brandWords[0][0]
      ? Math.max(0, ...removeBrand(tokens, brandWords).map(scoreProduct))
      : 0;
}
