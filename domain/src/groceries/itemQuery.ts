import {classifyText} from './classifyText';
import {isFood} from './departments';
import type {ProductProfile} from './productProfile';
import {correctSpelling} from './spelling';
import {findStorageForm, type StorageForm} from './storageForm';
import {getTaxonomy, type ProductType} from './taxonomy/taxonomy';
import {getWordClasses, resolveItemAlias} from './taxonomy/wordClasses';
import {getStems, tokenizeText} from './tokens';

/** What a list item asks for. */
export interface ItemQuery {
  /** Empty if the item is only a brand or is outside the taxonomy. */
  types: ProductType[];
  /** The first type, or the type that the brand implies. */
  primaryType: ProductType | null;
  brandKeys: string[];
  /** Every word that narrows the type. */
  modifiers: string[];
  /** The modifiers without which a product does not satisfy the item. */
  requiredModifiers: string[];
  stems: string[];
  storageForm: StorageForm | null;
}

/** Remarks that name what is not wanted: "(not skim)", "no pulp". */
const REMARK_PATTERN =
  /[ (,](?:not|no)\s(?!butter|stick|bake|boil|salt|sugar)[^,)]*/gi;

/** `isProtected` exempts stems from spelling correction. */
export function parseItemQuery(
  text: string,
  isProtected: (stem: string) => boolean = () => false,
): ItemQuery {
  const tokens = correctSpelling(
    tokenizeText(resolveItemAlias(text).replace(REMARK_PATTERN, ' ')),
    isProtected,
  );
  const classification = classifyText(tokens);
  const types = classification.isImpliedByBrand ? [] : classification.types;
  const modifiers = getStems(classification.modifiers);
  const stems = getStems(tokens);
  const isTypeSufficient = classification.types.some(type => !type.isGeneric);
  return {
    types,
    primaryType: classification.types[0] ?? null,
    brandKeys: classification.brands.map(brand => brand.key),
    modifiers,
    requiredModifiers: modifiers.filter(
      stem =>
        !isTypeSufficient ||
        getTaxonomy().phrasesByKey.has(stem) ||
        getWordClasses().dietary.has(stem),
    ),
    stems,
    storageForm: findStorageForm(types[0], stems),
  };
}

/** True if the product has the item's brands. The item "Tide" does not mean Harbor & Tide shrimp. */
export function hasQueryBrands(
  profile: ProductProfile,
  {brandKeys, primaryType}: ItemQuery,
): boolean {
  const type = profile.types[0];
  return (
    hasAllKeywords(profile, brandKeys) &&
    (!type || !primaryType || isFood(type) === isFood(primaryType))
  );
}

export function hasAllKeywords(
  profile: ProductProfile,
  keywords: readonly string[],
): boolean {
  return keywords.every(keyword => profile.keywords.includes(keyword));
}
