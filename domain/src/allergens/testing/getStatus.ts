import type {AllergenId} from '../allergen';
import {
  type AllergenFacts,
  type AllergenStatus,
  checkAllergens,
} from '../checkAllergens';

export const NO_FACTS: AllergenFacts = {
  ingredients: null,
  allergens: [],
  traces: [],
};

export function getStatus(
  facts: Partial<AllergenFacts>,
  allergenId: AllergenId = 'peanuts',
): AllergenStatus {
  return checkAllergens({...NO_FACTS, ...facts}, [allergenId])[0]!.status;
}
