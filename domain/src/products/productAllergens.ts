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
  /** False without an ingredient list that was understood. True with empty lists means "none listed", never "free from". */
  hasData: boolean;
}

export interface IngredientSegment {
  text: string;
  kind: 'plain' | 'allergen' | 'selected_allergen';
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
        check.status === status && (check.ranges.length > 0 || check.nameWords)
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

/** Splits the ingredient text at the mentions of allergens. The segments concatenate to the whole text. */
export function splitIngredients(
  product: AllergenFacts,
  selectedIds: readonly AllergenId[],
): IngredientSegment[] {
  const ingredients = product.ingredients ?? '';
  const checks = checkAllergens(product, ALL_ALLERGEN_IDS);
  const kindsByOffset = Array<IngredientSegment['kind']>(
    ingredients.length,
  ).fill('plain');
  checks
    .flatMap(({ranges}) => ranges)
    .forEach(({start, end}) => kindsByOffset.fill('allergen', start, end));
  checks
    .filter(({allergenId}) => selectedIds.includes(allergenId))
    .flatMap(({ranges}) => ranges)
    .forEach(({start, end}) =>
      kindsByOffset.fill('selected_allergen', start, end),
    );

  const segments: IngredientSegment[] = [];
  let start = 0;
  kindsByOffset.forEach((kind, offset) => {
    if (kind !== kindsByOffset[offset + 1]) {
      segments.push({text: ingredients.slice(start, offset + 1), kind});
      start = offset + 1;
    }
  });
  return segments;
}
