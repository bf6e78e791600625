import {isFood} from '../groceries/departments';
import {
  isSameOrSubtype,
  type ProductType,
} from '../groceries/taxonomy/taxonomy';
import type {Brand} from './brands';
import {getVocabulary} from './vocabulary';

/** Aisles in which a brand often sells more types than are listed for it. */
const PERISHABLE_AISLE_IDS = ['dairy', 'meat', 'deli', 'produce'];

/** Aisles whose products are named after other foods. */
const RECIPE_AISLE_IDS = ['pet', 'baby', 'frozen'];

/** Aisles whose flavors are named after other foods. */
const FLAVORED_AISLE_IDS = ['candy', 'snacks'];

export function areRelatedTypes(
  left: ProductType,
  right: ProductType,
): boolean {
  return isSameOrSubtype(left, right) || isSameOrSubtype(right, left);
}

export function isListedType(type: ProductType, brand: Brand | null): boolean {
  return brand?.types.some(other => areRelatedTypes(type, other)) ?? false;
}

/** True if `type` can be a flavor or scent of `brand`, which is not known to sell it: "GLADE SUGAR COOKIE". */
export function mayBeBrandFlavor(
  type: ProductType,
  brand: Brand | null,
): boolean {
  return (
    brand?.kind === 'specialized' &&
    isFood(type) &&
    !isListedType(type, brand) &&
    (!isFood(brand.types[0]!) ||
      FLAVORED_AISLE_IDS.includes(brand.types[0]!.aisleId))
  );
}

/** True if `stems` extend the name of one of `types`. Rice vinegar is no flavor of rice. */
export function isDerivedName(
  stems: readonly string[],
  types: readonly ProductType[],
): boolean {
  return types.some(
    type =>
      stems.length > type.stems.length &&
      type.stems.every((stem, index) => stems[index] === stem),
  );
}

/** Returns the types of `brand` that have `stems` in a name: the "tea" of Snapple is iced tea. */
function findNamesakeTypes(
  stems: readonly string[],
  brand: Brand,
  isProduct: boolean,
): ProductType[] {
  const {namesByType} = getVocabulary();
  return brand.types.flatMap((type, index) => {
    // A flavor stands only for the brand's main type ("SILK ALMOND"), and a product for any ("KRUSTEAZ COOKIE").
    const isMainType = index === 0 && brand.kind === 'specialized';
    const hasStems = (name: {stems: string[]}): boolean =>
      stems.every(stem => name.stems.includes(stem)) &&
      (isMainType ||
        (isProduct && name.stems[0] === stems[0]) ||
        stems.includes(name.stems[name.stems.length - 1]!));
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
  const namesakeTypes = findNamesakeTypes(
    stems,
    brand,
    type.role === 'product',
  );
  if (namesakeTypes.length > 0) {
    return namesakeTypes;
  }
  // "EXTRA LARGE EGGS" are no gum.
  if (
    brand.stems.length === 1 &&
    getVocabulary().adjectives.has(brand.stems[0]!)
  ) {
    return type.role === 'flavor' ? [] : [type];
  }
  const isRecipe =
    isFood(type) &&
    RECIPE_AISLE_IDS.includes(brand.types[0]!.aisleId) &&
    type.aisleId !== 'frozen' &&
    brand.kind === 'specialized';
  const isNeighbor =
    type.role === 'ingredient' &&
    ((brand.types.length > 1 && PERISHABLE_AISLE_IDS.includes(type.aisleId)) ||
      brand.types[0]!.role !== 'product') &&
    brand.types[0]!.aisleId === type.aisleId;
  const isFlavor =
    brand.types.length === 1 &&
    stems.every(stem => getVocabulary().flavors.has(stem));
  const isProduct =
    type.role === 'product' && !isFlavor && !isWeak && !type.isForm;
  return !isRecipe &&
    (isProduct || isNeighbor || isDerivedName(stems, brand.types))
    ? [type]
    : [];
}
