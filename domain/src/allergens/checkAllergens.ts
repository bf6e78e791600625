import type {AllergenId} from './allergen';
import {assessLabel} from './assessLabel';
import {type AllergenMention, findMentions} from './findMentions';
import {type Label, parseLabel} from './parseLabel';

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
  /** Ascending and disjoint. Empty if only a tag or the name indicates the allergen. */
  ranges: IngredientRange[];
  /** The words of the product's name that indicate the allergen, if any do. */
  nameWords?: string[];
}

export interface AllergenFacts {
  name?: string | null;
  ingredients: string | null;
  /** Names from `normalizeAllergenTags`. */
  allergens: readonly string[];
  traces: readonly string[];
}

/** Names use these for foods of any source, as in "Fufu flour" and "Cookie butter". */
const GENERIC_NAME_PATTERN =
  /^(flour|farine|harina|bread|beer|butter|cream|cr[eè]me|crema)s?$/i;

function findTextMentions(text: string): AllergenMention[] {
  return findMentions(parseLabel(text));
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
 * Returns one result per element of `allergenIds`, in order. The strongest evidence from the tags,
 * the ingredient text and the name sets the status, so no text removes or weakens a tag.
 */
export function checkAllergens(
  product: AllergenFacts,
  allergenIds: readonly AllergenId[],
): AllergenCheck[] {
  if (allergenIds.length === 0) {
    return [];
  }
  const ingredients = parseLabel(product.ingredients ?? '');
  const name = parseLabel(product.name ?? '');
  const labelKind = assessLabel(ingredients);
  const ingredientMentions = findMentions(ingredients);
  const nameMentions = findMentions(name);
  // Tags are searched as text, because free-text tags such as "noisettes" also name allergens.
  const declaredMentions = [
    ...ingredientMentions,
    ...product.allergens.flatMap(findTextMentions),
    ...product.traces
      .flatMap(findTextMentions)
      .map(mention => ({...mention, isCertain: false})),
  ];

  return allergenIds.map(allergenId => {
    const isRelevant = (match: {allergenId: AllergenId}): boolean =>
      match.allergenId === allergenId;
    const isDeclaredAbsent = ({keywords, isNegated}: Label): boolean =>
      keywords.some(match => isRelevant(match) && isNegated[match.startIndex]);
    const isUnderstood =
      labelKind === 'list' ||
      (labelKind === 'statement' && isDeclaredAbsent(ingredients));
    // An understood list overrules what a name only suggests, as "Cookies" and "Dairy-free ice cream" do.
    const nameWords = nameMentions
      .filter(isRelevant)
      .flatMap(({start, end, isCertain}) => {
        const word = name.text.slice(start, end);
        const isSuggestion =
          !isCertain ||
          GENERIC_NAME_PATTERN.test(word) ||
          isDeclaredAbsent(name);
        return isUnderstood && isSuggestion ? [] : word;
      });
    const mentions = declaredMentions.filter(isRelevant);
    let status: AllergenStatus = isUnderstood ? 'none_listed' : 'no_data';
    if (mentions.some(({isCertain}) => isCertain)) {
      status = 'contains';
    } else if (mentions.length + nameWords.length > 0) {
      status = 'may_contain';
    }
    return {
      allergenId,
      status,
      ranges: mergeRanges(ingredientMentions.filter(isRelevant)),
      ...(nameWords.length > 0 && {nameWords}),
    };
  });
}
