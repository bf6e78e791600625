import {uniq} from 'es-toolkit/array/uniq';
import {isFood} from './departments';
import type {PhraseSpan} from './phraseSpans';
import type {AisleId} from './taxonomy/aisleList';
import type {ProductType} from './taxonomy/taxonomy';

export const RECIPE_AISLE_IDS = {
  meal: 'frozen',
  babyFood: 'baby',
  drink: 'beverages',
} as const;

/** Names from these aisles also describe foods: "bourbon ham", "steak bowl", "skillet sauce", "vitamin D milk". */
const MODIFIER_AISLE_IDS: AisleId[] = ['alcohol', 'paper', 'home', 'health'];
const MEAL_COMPONENT_AISLE_IDS: AisleId[] = [
  'meat',
  'deli',
  'grains',
  'produce',
  'dairy',
  'condiments',
  'frozen',
];

function hasAncestor(type: ProductType, ancestorName: string): boolean {
  return type.ancestors.some(({name}) => name === ancestorName);
}

export function isFruit(type: ProductType): boolean {
  return hasAncestor(type, 'fruit');
}

/** True if `span` names a drink, utensil or nutrient, and another of `spans` names a food. */
export function isFoodModifier(span: PhraseSpan, spans: PhraseSpan[]): boolean {
  const {type, kind} = span.phrase;
  return (
    type !== null &&
    kind === 'type' &&
    MODIFIER_AISLE_IDS.includes(type.aisleId) &&
    spans.some(
      ({phrase}) =>
        phrase.type &&
        phrase.kind === 'type' &&
        // Supplements are sold as gummies and in chocolate.
        !(type.aisleId === 'health' && phrase.type.aisleId === 'candy') &&
        !phrase.isWeak &&
        isFood(phrase.type) &&
        phrase.type.aisleId !== 'alcohol' &&
        phrase.type.role !== 'flavor',
    )
  );
}

/** Classifies a name that lists a product's components: "chicken with rice", "pear spinach", "kiwi strawberry". */
export function findRecipeKind(
  spans: PhraseSpan[],
): keyof typeof RECIPE_AISLE_IDS | null {
  const types = uniq(
    spans.flatMap(({phrase: {type, isWeak}}) =>
      type && !isWeak ? [type] : [],
    ),
  );
  const hasAisle = (...aisleIds: AisleId[]): boolean =>
    types.some(({aisleId}) => aisleIds.includes(aisleId));
  const hasVegetable = types.some(
    type => hasAncestor(type, 'vegetables') && type.role !== 'flavor',
  );
  const fruitCount = types.filter(
    type =>
      isFruit(type) && !types.some(({ancestors}) => ancestors.includes(type)),
  ).length;
  const products = types.filter(({role}) => role === 'product');
  if (products.length === 0 && fruitCount > 0 && hasVegetable) {
    return types.length > 2 ? 'babyFood' : null;
  }
  if (fruitCount > 1 && types.every(({aisleId}) => aisleId === 'produce')) {
    return products.length === 0 ? 'drink' : null;
  }
  const isMeal = hasAisle('grains')
    ? hasAisle('meat', 'deli') ||
      (hasVegetable && hasAisle('dairy', 'condiments'))
    : hasAisle('meat') && hasVegetable && products.length === 0;
  return isMeal &&
    !spans.some(({phrase}) => phrase.kind === 'brand') &&
    products.every(({aisleId}) => MEAL_COMPONENT_AISLE_IDS.includes(aisleId))
    ? 'meal'
    : null;
}
