import {findTypeByName, type ProductType} from './taxonomy/taxonomy';
import type {Token} from './tokens';

export const NON_FOOD_CATEGORIES = [
  'household',
  'personal_care',
  'baby',
  'pet',
];
const SPECIES_BY_STEM = new Map([
  ['dog', 'dog'],
  ['puppi', 'dog'],
  ['cat', 'cat'],
  ['kitten', 'cat'],
]);
const TREAT_PATTERN = /^(?:treat|biscuit|chew|snack|jerki|cooki|bone)$/;

export function isFood(type: ProductType): boolean {
  return !type.categories.some(category =>
    NON_FOOD_CATEGORIES.includes(category),
  );
}

function isForPets(tokens: Token[]): boolean {
  const forIndex = tokens.findIndex(({stem}) => stem === 'for');
  return (
    forIndex >= 0 &&
    tokens.some(
      ({stem}, index) =>
        index > forIndex &&
        SPECIES_BY_STEM.has(stem) &&
        !/^(?:hot|corn|chili)$/.test(tokens[index - 1]?.stem ?? ''),
    )
  );
}

function findPetType(type: ProductType, tokens: Token[]): ProductType | null {
  if (type.aisleId === 'pet' ? !type.isGeneric : !isFood(type)) {
    return (
      findTypeByName(`pet ${type.name}`) ??
      (type.aisleId === 'pet' ? type : null)
    );
  }
  const species =
    tokens.map(({stem}) => SPECIES_BY_STEM.get(stem)).find(Boolean) ?? 'pet';
  return findTypeByName(
    `${species} ${tokens.some(({stem}) => TREAT_PATTERN.test(stem)) ? 'treats' : 'food'}`,
  );
}

/** Reinterprets `types` outside the food aisles: salmon is a recipe for cats, a purée for babies, and honey a scent in soap. */
export function applyDepartment(
  types: ProductType[],
  tokens: Token[],
  category: string | null,
): ProductType[] {
  const department = isForPets(tokens) ? 'pet' : category;
  if (department === null || !NON_FOOD_CATEGORIES.includes(department)) {
    return types;
  }
  return types
    .map(type => {
      if (department === 'pet') {
        return findPetType(type, tokens);
      }
      if (department === 'baby') {
        return isFood(type)
          ? findTypeByName('baby food')
          : (findTypeByName(`baby ${type.name}`) ?? type);
      }
      // Baking soda and coffee filters are listed in either department.
      const isScent =
        isFood(type) &&
        (type.role === 'flavor' ||
          (type.role === 'ingredient' && type.aisleId !== 'baking'));
      return isScent ? null : type;
    })
    .filter(type => type !== null);
}
