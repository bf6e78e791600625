import type {AllergenId} from '../allergen';
import type {AllergenVocabulary} from './allergenVocabulary';
import {GLUTEN_VOCABULARY, WHEAT_VOCABULARY} from './cereals';
import {EGG_VOCABULARY, MILK_VOCABULARY} from './dairyAndEggs';
import {
  LUPIN_VOCABULARY,
  PEANUT_VOCABULARY,
  SOY_VOCABULARY,
  TREE_NUT_VOCABULARY,
} from './nutsAndLegumes';
import {
  CRUSTACEAN_VOCABULARY,
  FISH_VOCABULARY,
  MOLLUSC_VOCABULARY,
} from './seafood';
import {
  CELERY_VOCABULARY,
  MUSTARD_VOCABULARY,
  SESAME_VOCABULARY,
  SULPHITE_VOCABULARY,
} from './seasonings';

export const VOCABULARIES: Record<AllergenId, AllergenVocabulary> = {
  milk: MILK_VOCABULARY,
  eggs: EGG_VOCABULARY,
  peanuts: PEANUT_VOCABULARY,
  nuts: TREE_NUT_VOCABULARY,
  wheat: WHEAT_VOCABULARY,
  soy: SOY_VOCABULARY,
  sesame: SESAME_VOCABULARY,
  fish: FISH_VOCABULARY,
  crustaceans: CRUSTACEAN_VOCABULARY,
  molluscs: MOLLUSC_VOCABULARY,
  gluten: GLUTEN_VOCABULARY,
  mustard: MUSTARD_VOCABULARY,
  celery: CELERY_VOCABULARY,
  lupin: LUPIN_VOCABULARY,
  sulphites: SULPHITE_VOCABULARY,
};
