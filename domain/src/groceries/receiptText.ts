import {appendToIndex, createLazyGetter, memoizeByKey} from './collections';
import {isKnownWord, measurePhraseLength} from './spelling';
import receiptWords from './taxonomy/receiptWords.json';
import {getTaxonomy} from './taxonomy/taxonomy';
import {createToken, tokenizeText, type Token} from './tokens';

const MIN_ABBREVIATION_LENGTH = 3;
const MIN_TRUNCATION_LENGTH = 4;
const TAX_FLAG_PATTERN = / [FNOTX]$/;
/** A size joined to a clipped unit or to the previous word: "25Z", "CAKE4.25Z", "4OZ8S". */
const JOINED_SIZE_PATTERN = /(?:\d+(?:\.\d+)?(?:OZ|[PSZ]))+\b/gi;

const getAbbreviations = createLazyGetter(
  () => new Map(Object.entries(receiptWords.abbreviations)),
);

const getTokensByInitial = createLazyGetter(() => {
  const {typeWords, brandWords} = getTaxonomy();
  const index = new Map<string, Token[]>();
  new Map([...brandWords, ...typeWords]).forEach((word, stem) =>
    appendToIndex(index, stem.charAt(0), createToken(word)),
  );
  return index;
});

function getConsonants(stem: string): string {
  return stem
    .replace(/ck/g, 'k')
    .replace(/(.)\1/g, '$1')
    .replace(/[aeiou]/g, '');
}

/** Returns the words that `stem` shortens, by truncation or by dropping vowels. */
const findExpansions = memoizeByKey(stem => {
  const subsequencePattern = new RegExp([...stem].join('.*'));
  return (getTokensByInitial().get(stem.charAt(0)) ?? []).filter(
    candidate =>
      subsequencePattern.test(candidate.stem) &&
      ((stem.length >= MIN_TRUNCATION_LENGTH &&
        candidate.stem.startsWith(stem)) ||
        getConsonants(candidate.stem) === getConsonants(stem)),
  );
});

/** Returns the expansion that completes the longest phrase, or `token` if there is a tie. */
function expandToken(token: Token, index: number, tokens: Token[]): Token {
  if (token.stem.length < MIN_ABBREVIATION_LENGTH || isKnownWord(token)) {
    return token;
  }
  const isAmbiguous = receiptWords.ambiguousWords.includes(token.word);
  const [best, second] = findExpansions(isAmbiguous ? token.word : token.stem)
    .map(expansion => ({
      expansion,
      length: measurePhraseLength(tokens, index, expansion),
    }))
    .sort((left, right) => right.length - left.length);
  // "SAUS" is sauce or sausage, and three letters fit too many words, so only a phrase such as "ITAL SAUS" resolves them.
  const minLength =
    isAmbiguous || token.word.length === MIN_ABBREVIATION_LENGTH ? 2 : 0;
  return best && best.length >= minLength && best.length !== second?.length
    ? best.expansion
    : token;
}

/** Returns the words of "GV BNLS CHKN BRST" as "boneless chicken breast". */
export function expandReceiptText(description: string): Token[] {
  return tokenizeText(
    description.replace(TAX_FLAG_PATTERN, '').replace(JOINED_SIZE_PATTERN, ' '),
  )
    .filter(
      ({word}, index) => index > 0 || !receiptWords.storeBrands.includes(word),
    )
    .flatMap((token, index, tokens) => {
      const expansion =
        getAbbreviations().get(token.word) ??
        getAbbreviations().get(token.stem);
      // A word of a known phrase is no abbreviation: "POT PIE".
      return expansion && measurePhraseLength(tokens, index, token) < 2
        ? tokenizeText(expansion)
        : [token];
    })
    .map(expandToken);
}
