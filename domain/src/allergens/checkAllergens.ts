import type {AllergenId} from './allergen';
import {assessLabel} from './assessLabel';
import type {KeywordMatch} from './findKeywords';
import {type AllergenMention, findMentions} from './findMentions';
import {hasForeignAllergen, isLegible} from './legibility';
import {type Label, parseLabel} from './parseLabel';
import {splitList} from './phraseIndex';
import {VOCABULARIES} from './vocabulary';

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

/** Returns the keywords with which `label` declares the whole allergen absent. */
function findAbsenceClaims(
  {tokens, keywords, isNegated}: Label,
  allergenId: AllergenId,
): KeywordMatch[] {
  const generalNames = splitList(VOCABULARIES[allergenId].generalNames);
  return keywords.filter(
    match =>
      match.allergenId === allergenId &&
      isNegated[match.startIndex] &&
      generalNames.includes(tokens[match.endIndex - 1]!.word.replace(/s$/, '')),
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
  const allergenTags = product.allergens.map(parseLabel);
  const traceTags = product.traces.map(parseLabel);
  const declaredMentions = [
    ...ingredientMentions,
    // The tag "nuts" is the provider's name for tree nuts, so it is not ambiguous.
    ...[
      ...allergenTags.flatMap(findMentions),
      ...traceTags
        .flatMap(findMentions)
        .map(mention => ({...mention, isCertain: false})),
    ].filter(({isAmbiguous}) => !isAmbiguous),
  ];
  const hasUnreadEvidence =
    hasForeignAllergen(name) ||
    ![...allergenTags, ...traceTags].every(tag => isLegible(tag));

  return allergenIds.map(allergenId => {
    const isRelevant = (mention: AllergenMention): boolean =>
      mention.allergenId === allergenId && !mention.isAmbiguous;
    const isUnderstood =
      labelKind === 'list' ||
      (labelKind === 'statement' &&
        findAbsenceClaims(ingredients, allergenId).some(
          ({isCertain}) => isCertain,
        ));
    const isInDoubt =
      hasUnreadEvidence ||
      ingredientMentions.some(mention => mention.allergenId === allergenId);
    // An understood list overrules what a name only suggests, as "Cookies" and "Dairy-free ice cream" do.
    const nameWords = nameMentions
      .filter(isRelevant)
      .flatMap(({start, end, isCertain}) => {
        const word = name.text.slice(start, end);
        const isSuggestion =
          !isCertain ||
          GENERIC_NAME_PATTERN.test(word) ||
          findAbsenceClaims(name, allergenId).length > 0;
        return isUnderstood && isSuggestion ? [] : word;
      });
    const mentions = declaredMentions.filter(isRelevant);
    let status: AllergenStatus =
      isUnderstood && !isInDoubt ? 'none_listed' : 'no_data';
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
