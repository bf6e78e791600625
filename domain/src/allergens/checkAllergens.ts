import type {AllergenId} from './allergen';
import {type AllergenMention, findMentions} from './findMentions';

/** `none_listed` never means that the product is free from the allergen. */
export type AllergenStatus =
  'contains' | 'may_contain' | 'none_listed' | 'no_data';

/** UTF-16 offsets in `ingredients`; `end` is exclusive. */
export interface IngredientRange {
  start: number;
  end: number;
}

export interface AllergenCheck {
  allergenId: AllergenId;
  status: AllergenStatus;
  /** Ascending and disjoint. Empty if only a tag indicates the allergen. */
  ranges: IngredientRange[];
}

export interface AllergenFacts {
  ingredients: string | null;
  /** Names from `normalizeAllergenTags`. */
  allergens: readonly string[];
  traces: readonly string[];
}

/** Greek to Southeast Asian scripts, and CJK. */
const NON_LATIN_LETTER_PATTERN = /[\u0370-\u1cff\u3040-\ud7af]/g;

/** The vocabulary covers Latin script only, so finding nothing in other text is no evidence. */
function isSearchable(ingredients: string): boolean {
  return (
    (ingredients.match(/[a-z]/gi)?.length ?? 0) >
    (ingredients.match(NON_LATIN_LETTER_PATTERN)?.length ?? 0)
  );
}

function mergeRanges(mentions: AllergenMention[]): IngredientRange[] {
  const ranges: IngredientRange[] = [];
  for (const {start, end} of [...mentions].sort(
    (left, right) => left.start - right.start,
  )) {
    const lastRange = ranges.at(-1);
    if (lastRange && start <= lastRange.end) {
      lastRange.end = Math.max(lastRange.end, end);
    } else {
      ranges.push({start, end});
    }
  }
  return ranges;
}

/**
 * Returns one result per element of `allergenIds`, in order. The strongest evidence from the tags
 * and the ingredient text sets the status, so the text never removes or weakens a tag.
 */
export function checkAllergens(
  product: AllergenFacts,
  allergenIds: readonly AllergenId[],
): AllergenCheck[] {
  const ingredients = product.ingredients ?? '';
  const textMentions = findMentions(ingredients);
  // Tags are searched as text, because free-text tags such as "noisettes" also name allergens.
  const allMentions = [
    ...textMentions,
    ...product.allergens.flatMap(findMentions),
    ...product.traces
      .flatMap(findMentions)
      .map(mention => ({...mention, isCertain: false})),
  ];
  const hasData = product.allergens.length > 0 || isSearchable(ingredients);

  function getStatus(mentions: AllergenMention[]): AllergenStatus {
    if (mentions.length === 0) {
      return hasData ? 'none_listed' : 'no_data';
    }
    return mentions.some(({isCertain}) => isCertain)
      ? 'contains'
      : 'may_contain';
  }

  return allergenIds.map(allergenId => {
    const isRelevant = (mention: AllergenMention): boolean =>
      mention.allergenId === allergenId;
    return {
      allergenId,
      status: getStatus(allMentions.filter(isRelevant)),
      ranges: mergeRanges(textMentions.filter(isRelevant)),
    };
  });
}
