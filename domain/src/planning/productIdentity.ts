import {OUNCE_GRAMS} from '../circulars/packageSize';
import {isGenericItem} from '../groceries';
import {memoizeByKey} from '../groceries/collections';
import {
  hasQueryBrands,
  parseItemQuery,
  type ItemQuery,
} from '../groceries/itemQuery';
import {createProductProfile} from '../groceries/productProfile';
import {stemWord} from '../groceries/stemWord';
import {getTaxonomy, type ProductType} from '../groceries/taxonomy/taxonomy';
import {getWordClasses} from '../groceries/taxonomy/wordClasses';
import {getStems, tokenizeText} from '../groceries/tokens';
import {findSpelledBrands} from '../receiptLines/brands';
import {getLineProfile} from '../receiptLines/lineProfile';
import {normalizeProductText, splitTokens} from '../receiptLines/lineText';
import {getLineSize} from './amounts';

const FRESH_AISLE_IDS = ['produce', 'meat'];
const PRESERVED_FORMS = [
  ['frozen', 'frozen'],
  ['canned', 'canned'],
  ['can', 'canned'],
  ['dried', 'dried'],
] as const;
/** Adjectives that a fresh product has without saying so. */
const IMPLIED_WORDS = ['fresh', 'ripe', 'raw'];
const EXCLUSION_PATTERN = /\bnot ([^,)]+)/i;
/** Produce is sold in this size only in a can. */
const CAN_OUNCES = {min: 14.2, max: 15.6};

type PreservedForm = (typeof PRESERVED_FORMS)[number][1];

/** What a product must be for its price to count as an item's. */
interface ItemIdentity extends ItemQuery {
  form: PreservedForm | null;
  /** Stems such as "large", "shredded" or "93%", which do not narrow a search but do set the price. */
  adjectives: string[];
  /** The stems of every name of the item's types. */
  typeStems: string[];
  /** The stems after "not". */
  excludedStems: string[];
}

/** Returns the form that the words, brand or size of produce or meat give it. Null means fresh, or any other product. */
export function findPreservedForm(
  text: string,
  type: ProductType | null | undefined,
  stems: readonly string[],
): PreservedForm | null {
  if (!type || !FRESH_AISLE_IDS.includes(type.aisleId)) {
    return null;
  }
  const [, statedForm = null] =
    PRESERVED_FORMS.find(([word]) => stems.includes(stemWord(word))) ?? [];
  if (statedForm || stems.includes('fresh')) {
    return statedForm;
  }
  const brands = findSpelledBrands(splitTokens(normalizeProductText(text)));
  if (brands.some(({brand}) => brand.isFrozen)) {
    return 'frozen';
  }
  const ounces = (getLineSize(text)?.amount ?? 0) / OUNCE_GRAMS;
  const isCanned =
    brands.some(({brand}) => brand.types[0]?.aisleId === 'canned') ||
    (type.aisleId === 'produce' &&
      ounces > CAN_OUNCES.min &&
      ounces < CAN_OUNCES.max);
  return isCanned ? 'canned' : null;
}

/** True for a word such as "organic" or "decaf". "Unsweetened" is the usual kind of its products. */
function isSpecialVariety(stem: string): boolean {
  return (
    stem === 'instant' ||
    (getWordClasses().dietary.has(stem) && !stem.startsWith('un'))
  );
}

export const getItemIdentity = memoizeByKey((text): ItemIdentity => {
  const query = parseItemQuery(text);
  const typeStems = query.types
    .flatMap(({name, synonyms}) => [name, ...synonyms])
    .flatMap(name => getStems(tokenizeText(name)));
  const impliedStems = [...IMPLIED_WORDS, 'frozen']
    .map(stemWord)
    .concat(typeStems);
  return {
    ...query,
    typeStems,
    form: findPreservedForm(text, query.primaryType, query.stems),
    excludedStems: getStems(
      tokenizeText(EXCLUSION_PATTERN.exec(text)?.[1] ?? ''),
    ).filter(
      stem =>
        !query.stems.includes(stem) && !getWordClasses().salesWords.has(stem),
    ),
    adjectives: query.stems.filter(
      stem =>
        (getWordClasses().adjectives.has(stem) || stem.endsWith('%')) &&
        !impliedStems.includes(stem),
    ),
  };
});

const getTitleProfile = memoizeByKey(title =>
  createProductProfile(title, null, null),
);

/** True if both titles name a type, and the deal's is not the offer's or a subtype of it. */
export function isOtherProductType(
  dealTitle: string,
  offerTitle: string,
): boolean {
  const {types} = getTitleProfile(dealTitle);
  const {namedTypes, unrestrictedTypes, modifiers} =
    getTitleProfile(offerTitle);
  // A brand alone, as in "Any Dove product", implies only one of its types.
  const isTypeStated = unrestrictedTypes.length + modifiers.length > 0;
  return (
    isTypeStated &&
    types.length > 0 &&
    namedTypes.length > 0 &&
    !namedTypes.some(type => types.includes(type))
  );
}

const readDealTitle = memoizeByKey(title => {
  const profile = getTitleProfile(title);
  const stems = getStems(tokenizeText(title));
  return {
    profile,
    stems,
    form: findPreservedForm(title, profile.namedTypes[0], stems),
  };
});

/**
 * True if a deal that a search for `itemText` found sells that very item. A search also
 * finds other forms, brands and diets: decaf is no price for "coffee", nor wings for "chicken".
 */
export function isDealForItem(title: string, itemText: string): boolean {
  const item = getItemIdentity(itemText);
  const {profile, stems, form} = readDealTitle(title);
  const {dietary} = getWordClasses();
  const hasType = (type: ProductType): boolean =>
    isGenericItem(itemText)
      ? profile.namedTypes.includes(type)
      : profile.types.includes(type) ||
        (profile.isAnyVariety &&
          type.ancestors.some(
            ancestor =>
              !ancestor.isGeneric && profile.namedTypes.includes(ancestor),
          ));
  // A word outside the taxonomy is probably a brand, which "any variety" does not cover.
  const isCovered = (stem: string): boolean =>
    profile.isAnyVariety &&
    !dietary.has(stem) &&
    (item.adjectives.includes(stem) || getTaxonomy().phrasesByKey.has(stem));
  const isRequested = (stem: string): boolean =>
    item.stems.includes(stem) || item.typeStems.includes(stem);
  return (
    (item.types.length === 0 || item.types.some(hasType)) &&
    form === item.form &&
    hasQueryBrands(profile, item) &&
    [...item.modifiers, ...item.adjectives].every(
      stem => stems.includes(stem) || isCovered(stem),
    ) &&
    stems.every(
      stem =>
        !item.excludedStems.includes(stem) &&
        (!isSpecialVariety(stem) || isRequested(stem)),
    )
  );
}

/** True if a receipt line that has the item's type and brand also has its form and adjectives. */
export function hasItemVariety(description: string, itemText: string): boolean {
  const {form, adjectives, excludedStems} = getItemIdentity(itemText);
  const profile = getLineProfile(description);
  return (
    profile !== null &&
    findPreservedForm(description, profile.namedTypes[0], profile.keywords) ===
      form &&
    adjectives.every(stem => profile.keywords.includes(stem)) &&
    !excludedStems.some(stem => profile.keywords.includes(stem))
  );
}
