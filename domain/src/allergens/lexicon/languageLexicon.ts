/**
 * The label words of one language, in lower case, without accents and separated by whitespace.
 * A listed word permits `none_listed`, so a word that implies an allergen belongs in
 * `../vocabulary` instead, and a placeholder such as "unknown" or "see" belongs nowhere.
 */
export interface LanguageLexicon {
  /** The most frequent words of the other lists. A near miss of one is taken for its misspelling. */
  staples: string;
  /** Words that name an ingredient by themselves. */
  ingredients: string;
  /** Words that are a whole item without naming its source, such as "spices" and "red 40". */
  classes: string;
  /** Other words that name no source: forms, processes, dishes, varieties, places and grammar. */
  descriptors: string;
  listPlurals(word: string): string[];
  /** Applies to `descriptors` only. */
  getFeminineForm?(word: string): string;
}
