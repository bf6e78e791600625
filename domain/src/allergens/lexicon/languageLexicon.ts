/**
 * The label words of one language, in lower case, without accents and separated by whitespace.
 * A listed word permits `none_listed`, so a word that implies an allergen belongs in
 * `../vocabulary` instead, and a placeholder such as "unknown" or "see" belongs nowhere.
 */
export interface LanguageLexicon {
  /** Whole foods that labels qualify with a variety or an origin, as in "Kalamata olives". */
  wholeFoods: string;
  /** Other words that name an ingredient by themselves. */
  ingredients: string;
  /** Words that name no source: forms, processes, additive classes, dishes, places and grammar. */
  descriptors: string;
  /** Whether a variety precedes or follows its food. */
  varietyPosition: 'before' | 'after';
  listPlurals(word: string): string[];
  /** Applies to `descriptors` only. */
  getFeminineForm?(word: string): string;
}
