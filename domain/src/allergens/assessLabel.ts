import {isComplete} from './completeness';
import {isIngredientWord, type Item, splitItems} from './items';
import {isLegible} from './legibility';
import {getLexicon} from './lexicon';
import type {Label} from './parseLabel';
import {splitList} from './phraseIndex';
import {markRemarkTokens} from './remarks';

/**
 * - `list`: a complete ingredient list in which every ingredient is recognized.
 * - `statement`: recognized text that lists no ingredient, such as "Gluten free".
 * - `incomplete`: recognized text that is part of a list.
 * - `unreadable`: text in which an allergen could go unnoticed.
 */
export type LabelKind = 'list' | 'statement' | 'incomplete' | 'unreadable';

const NUTRIENT_PATTERN =
  /^(sodium|potassium|calcium|iron|salt|sugars?|sel|sucres?|sodio|sal|azucar(es)?)$/;
const CLAIM_WORDS = splitList('no, not, without, zero, sans, sin');

/** Returns false for a claim such as "no added sugar", and for a nutrient such as "sodium 10 mg". */
function namesIngredient({words}: Item): boolean {
  return (
    words.some(isIngredientWord) &&
    !CLAIM_WORDS.includes(words[0]!) &&
    !/^(free|mg|mcg)$/.test(words.at(-1)!) &&
    !(words.at(-1) === 'g' && words.some(word => NUTRIENT_PATTERN.test(word)))
  );
}

export function assessLabel(label: Label): LabelKind {
  const {tokens, isNegated, isPrecautionary} = label;
  const isRemark = markRemarkTokens(label);
  if (!isLegible(label, isRemark)) {
    return 'unreadable';
  }
  // "Contains milk" alone is an allergen statement, and "Contains water, sugar" is a list.
  const isDeclaration = /^(cont[ai]|aller|alerg)/.test(tokens[0]?.word ?? '');
  const isOutsideList = tokens.map(
    ({word}, index) =>
      isRemark[index]! ||
      isNegated[index]! ||
      isPrecautionary[index]! ||
      (isDeclaration && getLexicon().allergenWords.has(word)),
  );
  if (!splitItems(tokens, isOutsideList).some(namesIngredient)) {
    return 'statement';
  }
  return isComplete(label, isRemark) ? 'list' : 'incomplete';
}
