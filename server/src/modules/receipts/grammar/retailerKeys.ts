import {uniq} from 'es-toolkit';
import type {KnownRetailer} from '../reading/receiptExtractor';
import {getTextKey} from './textSimilarity';

interface RetailerKeys {
  /** Spellings of the whole name, and slogans. */
  nameKeys: string[];
  /** The name without its generic words, which identifies the retailer only as a logo. */
  shortKeys: string[];
  /** Parts of the name in a greeting, web address or loyalty program: "SOOPER CARD" for King Soopers. */
  contextKeys: Set<string>;
}

/** Slogans, programs and full names that identify a chain whose logo reads badly, by the key of its name. */
const PHRASES_BY_RETAILER = new Map([
  ['COSTCO', ['COSTCOWHOLESALE']],
  ['CVS', ['EXTRACARE', 'CVSPHARMACY']],
  ['DOLLARGENERAL', ['DGCUSTOMERFIRST']],
  ['FOODLION', ['MVPCUSTOMER']],
  ['GROCERYOUTLET', ['BARGAINMARKET']],
  ['HARRISTEETER', ['VICCUSTOMER', 'VICSAVINGS', 'HTSURVEY']],
  ['FREDMEYER', ['FMSAVINGS']],
  ['KINGSOOPERS', ['HOMETOWNGROCERHOMETOWNTEAM']],
  ['MEIJER', ['MPERKS']],
  ['PUBLIX', ['WHERESHOPPINGISAPLEASURE']],
  ['RITEAID', ['WITHUSITSPERSONAL']],
  ['SHOPRITE', ['PRICEPLUSCLUB', 'PRICEPLUSCARD', 'PRICEPLUSSAVINGS']],
  ['TARGET', ['EXPECTMOREPAYLESS', 'REDCARD', 'INFORMTARGET']],
  [
    'WALMART',
    ['SAVEMONEYLIVEBETTER', 'LOWPRICESYOUCANTRUST', 'SAVINGSCATCHER'],
  ],
  ['WHOLEFOODS', ['WFMCOM']],
  ['WINCO', ['SUPERMARKETLOWPRICELEADER']],
]);
/** A shorter phrase is a few letters away from other stores' wording, so it must be exact. */
const MIN_FUZZY_PHRASE_LENGTH = 15;

const GENERIC_AFFIX_PATTERN =
  /^the |(?: (?:markets?|supermarkets?|wholesale|pharmacy|stores?|supercenter|inc\.?))+$/gi;
const GENERIC_WORD_PATTERN =
  /^(?:THE|AND|FOODS?|DRUGS?|(?:SUPER)?MARKETS?|MARKETPLACE|FARMERS|FRESH|GROCERY|GROCERS|STORES?|SHOP|CLUB|WHOLE|WHOLESALE|PHARMACY|FAMILY|DOLLAR|GENERAL|PRICE|VALUE|SAVE|SMART|SUPER|TOTAL|SHOPPERS|DISCOUNT|CASH|CITY|)$/;
const CONTEXT_PREFIXES = ['WELCOMETO', 'SHOPPING', 'SHOPPINGAT'];
const CONTEXT_SUFFIXES = [
  'COM',
  'SAVINGS',
  'CARD',
  'REWARDS',
  'PERKS',
  'ADVANTAGE',
];
const MIN_DISTINCTIVE_WORD_LENGTH = 5;

/** Recognition confuses i with l, and g with q, so keys do not distinguish them. */
export function foldLookalikes(key: string): string {
  return key.replaceAll('L', 'I').replaceAll('Q', 'G');
}

function normalizeKeys(keys: string[]): string[] {
  return uniq(keys.filter(Boolean).map(foldLookalikes));
}

export function listRetailerKeys({name, aliases}: KnownRetailer): RetailerKeys {
  const names = [name, ...aliases];
  const nameKeys = names
    .flatMap(text => [text, text.replace(GENERIC_AFFIX_PATTERN, '')])
    .flatMap(text => [
      text,
      text.replace(/ and /i, ' '),
      text.replace('&', 'and'),
    ])
    .map(getTextKey)
    .filter(key => key === getTextKey(name) || !GENERIC_WORD_PATTERN.test(key));
  const distinctiveWords = names.map(text =>
    text
      .split(' ')
      .map(getTextKey)
      .filter(word => !GENERIC_WORD_PATTERN.test(word)),
  );
  const shortKeys = distinctiveWords
    .map(words => words.join(''))
    .filter(Boolean);
  const stems = distinctiveWords
    .flat()
    .filter(word => word.length >= MIN_DISTINCTIVE_WORD_LENGTH)
    .flatMap(word => [word, word.replace(/S$/, '')]);
  const phrases = [...nameKeys, ...shortKeys].flatMap(
    key => PHRASES_BY_RETAILER.get(key) ?? [],
  );
  return {
    nameKeys: normalizeKeys([
      ...nameKeys,
      ...phrases.filter(phrase => phrase.length >= MIN_FUZZY_PHRASE_LENGTH),
    ]),
    shortKeys: normalizeKeys(shortKeys),
    contextKeys: new Set(
      normalizeKeys([
        ...phrases,
        ...[...shortKeys, ...stems].flatMap(stem => [
          ...CONTEXT_PREFIXES.map(prefix => prefix + stem),
          ...CONTEXT_SUFFIXES.map(suffix => stem + suffix),
        ]),
      ]),
    ),
  };
}
