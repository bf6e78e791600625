import {
  ALLERGENS,
  checkAllergens,
  type AllergenFacts,
  type AllergenId,
  type AllergenStatus,
} from '../allergens';

const ALL_ALLERGEN_IDS = ALLERGENS.map(({id}) => id);

export interface AllergenSummary {
  contains: string[];
  mayContain: string[];
  /** False if there is nothing to search. True with empty lists means "none listed", never "free from". */
  hasData: boolean;
}

export interface IngredientSegment {
  text: string;
  isAllergen: boolean;
}

/** Joins the provider's tags with the allergens that the ingredients name, since tags are often missing. */
export function summarizeAllergens(product: AllergenFacts): AllergenSummary {
  const checks = checkAllergens(product, ALL_ALLERGEN_IDS);
  const listNames = (
    tags: readonly string[],
    status: AllergenStatus,
  ): string[] => [
    ...new Set([
      ...tags,
      ...checks.flatMap(check =>
        check.status === status && check.ranges.length > 0
          ? check.allergenId
          : [],
      ),
    ]),
  ];
  const contains = listNames(product.allergens, 'contains');
  return {
    contains,
    mayContain: listNames(product.traces, 'may_contain').filter(
      name => !contains.includes(name),
    ),
    hasData: checks.every(({status}) => status !== 'no_data'),
  };
}

/** Splits the ingredient text at the mentions of `allergenIds`. The segments concatenate to the whole text. */
export function splitIngredients(
  product: AllergenFacts,
  allergenIds: readonly AllergenId[] = ALL_ALLERGEN_IDS,
): IngredientSegment[] {
  const ingredients = product.ingredients ?? '';
  const ranges = checkAllergens(product, allergenIds)
    .flatMap(check => check.ranges)
    .sort((left, right) => left.start - right.start);
  const segments: IngredientSegment[] = [];
  let offset = 0;
  function appendSegment(end: number, isAllergen: boolean): void {
    if (end > offset) {
      segments.push({text: ingredients.slice(offset, end), isAllergen});
      offset = end;
    }
  }
  for (const {start, end} of ranges) {
    appendSegment(start, false);
    appendSegment(end, true);
  }
  appendSegment(ingredients.length, false);
  return segments;
}
