/**
 * Comma-separated phrases in English, French and Spanish, with the commonest German and Italian
 * names. Matching ignores case, accents, hyphens and a final `s`. `a|b c|d` stands for the four
 * phrases `a c`, `a d`, `b c` and `b d`.
 */
export interface AllergenVocabulary {
  /** The words whose negation covers the whole allergen, as "dairy" does and "lactose" does not. */
  generalNames: string;
  /** The allergen, and ingredients made from it. */
  keywords: string;
  /** Match inside any word, which covers compounds and missing spaces. */
  roots?: string;
  /** Foods that are usually, but not always, made with the allergen. */
  possibleKeywords?: string;
  /** As `possibleKeywords`, unless the label goes on to list what the dish is made of. */
  dishes?: string;
  /** Can stand for the allergen. Unless their source follows, they prevent `none_listed` and give no warning. */
  ambiguousWords?: string;
  /** As `ambiguousWords`, unless the label declares the word as a color. */
  colorNames?: string;
  /** As `ambiguousWords`, but only as a whole item that nothing specifies, such as "preservative". */
  bareWords?: string;
  /** Phrases inside which a match does not denote the allergen. */
  exclusions?: string;
}
