import type {AllergenId} from './allergen';
import type {Label} from './parseLabel';

export interface AllergenMention {
  allergenId: AllergenId;
  /** False in a precautionary statement, for a misspelling, and for a food that only usually has the allergen. */
  isCertain: boolean;
  /** True if the mention only prevents `none_listed`. */
  isAmbiguous: boolean;
  start: number;
  end: number;
}

/** Returns the words of a label that indicate an allergen's presence. Mentions can overlap. */
export function findMentions({
  tokens,
  keywords,
  isNegated,
  isPrecautionary,
  isDisclaimed,
}: Label): AllergenMention[] {
  return keywords
    .filter(
      ({startIndex}) => !isNegated[startIndex] || isDisclaimed[startIndex],
    )
    .map(({allergenId, isCertain, isAmbiguous, startIndex, endIndex}) => ({
      allergenId,
      isAmbiguous,
      isCertain:
        isCertain && !isPrecautionary[startIndex] && !isNegated[startIndex],
      start: tokens[startIndex]?.start ?? 0,
      end: tokens[endIndex - 1]?.end ?? 0,
    }));
}
