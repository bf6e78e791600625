import {compact} from 'es-toolkit/array/compact';
import {uniq} from 'es-toolkit/array/uniq';
import {isFood} from './departments';
import type {PhraseSpan} from './phraseSpans';
import type {AisleId} from './taxonomy/aisleList';
import type {ProductType} from './taxonomy/taxonomy';
import type {Token} from './tokens';

/** The aisle that each combination of words points to. */
export const PATTERN_AISLE_IDS = {
  meal: 'frozen',
  babyFood: 'baby',
  babyCare: 'baby',
  drink: 'beverages',
  flavoredLiquid: 'beverages',
} as const;
type Pattern = keyof typeof PATTERN_AISLE_IDS;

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
/** "Baby powder" and "baby fresh" are also scents. */
const BABY_PATTERN =
  /\b(baby|babies|toddler|infants?)\b(?! (powder|fresh|soft))/;
const VOLUME_PATTERN = /\d (fl oz|fluid ounces?|l|liters?|ml)\b/;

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
function findRecipePattern(
  spans: PhraseSpan[],
  types: ProductType[],
): Pattern | null {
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

export function findPatterns(tokens: Token[], spans: PhraseSpan[]): Pattern[] {
  const types = uniq(
    spans.flatMap(({phrase: {type, isWeak}}) =>
      type && !isWeak ? [type] : [],
    ),
  );
  const text = tokens.map(({word}) => word).join(' ');
  const isBabyCare =
    BABY_PATTERN.test(text) &&
    types.some(
      ({aisleId}) => aisleId === 'personalCare' || aisleId === 'cleaning',
    );
  const isFlavoredLiquid =
    VOLUME_PATTERN.test(text) &&
    types.every(
      ({aisleId, role}) =>
        aisleId === 'produce' || (aisleId === 'spices' && role === 'flavor'),
    );
  return compact([
    findRecipePattern(spans, types),
    isBabyCare && 'babyCare',
    isFlavoredLiquid && 'flavoredLiquid',
  ]);
}
