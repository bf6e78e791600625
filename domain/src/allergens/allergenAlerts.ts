import {ALLERGENS, type AllergenId} from './allergen';
import {
  checkAllergens,
  type AllergenFacts,
  type AllergenStatus,
} from './checkAllergens';

const STATUSES_BY_SEVERITY: AllergenStatus[] = [
  'contains',
  'may_contain',
  'no_data',
  'none_listed',
];
const NO_FACTS: AllergenFacts = {ingredients: null, allergens: [], traces: []};

export interface AllergenAlert {
  status: AllergenStatus;
  /** True for `contains` and `may_contain`. */
  isWarning: boolean;
  allergenIds: AllergenId[];
  /** The distinct words of the ingredients, or else of the name, that indicate these allergens, in lower case. */
  words: string[];
}

/** Returns the known ids among `names`, in display order. */
export function selectAllergenIds(names: readonly string[]): AllergenId[] {
  return ALLERGENS.map(({id}) => id).filter(id => names.includes(id));
}

/** Groups `allergenIds` by their status in `product`, most severe first. */
export function listAllergenAlerts(
  product: AllergenFacts | null,
  allergenIds: readonly AllergenId[],
): AllergenAlert[] {
  const checks = checkAllergens(product ?? NO_FACTS, allergenIds);
  const ingredients = product?.ingredients ?? '';
  return STATUSES_BY_SEVERITY.map(status => {
    const statusChecks = checks.filter(check => check.status === status);
    const words = statusChecks
      .flatMap(({ranges, nameWords = []}) =>
        ranges.length > 0
          ? ranges.map(({start, end}) => ingredients.slice(start, end))
          : nameWords,
      )
      .map(word => word.toLowerCase().replace(/\s+/g, ' '));
    return {
      status,
      isWarning: status === 'contains' || status === 'may_contain',
      allergenIds: statusChecks.map(({allergenId}) => allergenId),
      words: [...new Set(words)],
    };
  }).filter(alert => alert.allergenIds.length > 0);
}
