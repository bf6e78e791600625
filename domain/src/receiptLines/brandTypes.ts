import {isFood} from '../groceries/departments';
import {
  isSameOrSubtype,
  type ProductType,
} from '../groceries/taxonomy/taxonomy';
import type {Brand} from './brands';
import {isCommonWord} from './expandWords';
import {getVocabulary} from './vocabulary';

/** Aisles in which a brand often sells more types than are listed for it. */
const PERISHABLE_AISLE_IDS = ['dairy', 'meat', 'deli', 'produce'];

export function areRelatedTypes(
  left: ProductType,
  right: ProductType,
): boolean {
  return isSameOrSubtype(left, right) || isSameOrSubtype(right, left);
}

export function isListedType(type: ProductType, brand: Brand | null): boolean {
  return brand?.types.some(other => areRelatedTypes(type, other)) ?? false;
}

/** Returns the types of `brand` that have `stems` in a name: the "tea" of Snapple is iced tea. */
function findNamesakeTypes(
  stems: readonly string[],
  brand: Brand,
): ProductType[] {
  const {namesByType} = getVocabulary();
  return brand.types.flatMap((type, index) => {
    // Only the name of a brand's main type is cut to its modifier: "SILK ALMOND".
    const isMainType = index === 0 && brand.kind === 'specialized';
    const hasStems = (name: {stems: string[]}): boolean =>
      stems.every(stem => name.stems.includes(stem)) &&
      (isMainType || stems.includes(name.stems[name.stems.length - 1]!));
    if (namesByType.get(type)!.some(hasStems)) {
      return [type];
    }
    const subtypes = new Set(
      [...type.relatedNames.values()]
        .flat()
        .filter(name => hasStems(name) && isSameOrSubtype(name.type, type))
        .map(name => name.type),
    );
    return subtypes.size === 1 ? [...subtypes] : [];
  });
}

/**
 * Returns the types that a name of `type`, with `stems`, denotes on a product of `brand`.
 * The result is empty if the name is a flavor or a form, as in "Doritos Nacho Cheese".
 */
export function resolveBrandTypes(
  {
    type,
    stems,
    isWeak,
  }: {type: ProductType; stems: readonly string[]; isWeak: boolean},
  brand: Brand | null,
): ProductType[] {
  if (
    !brand ||
    brand.types.length === 0 ||
    brand.types.some(other => isSameOrSubtype(type, other))
  ) {
    return [type];
  }
  const subtypes = brand.types.filter(other => isSameOrSubtype(other, type));
  if (subtypes.length > 0) {
    return subtypes.length === 1 ? [...subtypes, type] : [type];
  }
  const namesakeTypes = findNamesakeTypes(stems, brand);
  if (namesakeTypes.length > 0) {
    return namesakeTypes;
  }
  // "EXTRA LARGE EGGS" are no gum.
  if (brand.stems.length === 1 && isCommonWord(brand.keys[0]!)) {
    return type.role === 'flavor' ? [] : [type];
  }
  const isScent = isFood(type) && !brand.types.some(isFood);
  const isNeighbor =
    type.role === 'ingredient' &&
    PERISHABLE_AISLE_IDS.includes(type.aisleId) &&
    brand.types[0]!.aisleId === type.aisleId;
  const isProduct = type.role === 'product' && !isWeak && !type.isForm;
  return !isScent && (isProduct || isNeighbor) ? [type] : [];
}
