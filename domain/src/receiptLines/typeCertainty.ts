import {HEAD_RANKS} from '../groceries/clauses';
import type {ProductType} from '../groceries/taxonomy/taxonomy';
import {areRelatedTypes, isListedType} from './brandTypes';
import {compareType} from './compareType';
import {
  isPluralMention,
  type ProductReading,
  type RankedMention,
} from './readProduct';
import type {BrandedReading} from './readReceiptLine';
import {findUnexplainedWords, namesOtherProduct} from './unexplainedWords';

const MAX_COST_PER_LETTER = 1;
const MIN_RANK_MARGIN = 0.5;

function getRoot(type: ProductType): ProductType {
  return [type, ...type.ancestors]
    .filter(other => other === type || !other.isGeneric)
    .pop()!;
}

/** True if the brand's main type is the only one that the line can have. */
function isImpliedTypeCertain({
  brand,
  brandMatches,
  product,
}: BrandedReading): boolean {
  const {words, mentions, types} = product;
  const mayBeOtherType =
    words.length === 0 ||
    mentions.some(({type}) => type.role !== 'flavor') ||
    words.some(({text, stems}) => stems.length === 0 && text.length > 1);
  return (
    brand?.kind === 'specialized' &&
    types[0] === brand.types[0] &&
    brandMatches.every(
      ({text, spellingCost}) => spellingCost <= text.length / 2,
    ) &&
    (brand.types.length === 1 || !mayBeOtherType)
  );
}

/** Returns the mentions that rank nearly as high as `head`, except the ingredients before a product: "PEPPERONI PIZZA". */
export function listCloseMentions(
  head: RankedMention,
  {mentions}: ProductReading,
): RankedMention[] {
  const isClearProduct =
    head.type.role === 'product' && !head.isWeak && head.spellingCost === 0;
  return mentions.filter(
    (mention, index) =>
      mention !== head &&
      mention.rank > head.rank - MIN_RANK_MARGIN &&
      !(
        isClearProduct &&
        mention.type.role !== 'product' &&
        index < mentions.indexOf(head)
      ),
  );
}

/** False if `head` can be the description of another product: "SPINACH FETA", "EGG DYE". */
function isUndisputedHead(
  head: RankedMention,
  product: ProductReading,
): boolean {
  const {words} = product;
  const type = head.types[0]!;
  const isOneWord = head.stems.length === 1;
  const isPlural = isPluralMention(head, words);
  const unexplainedWords = findUnexplainedWords(product);
  const hasCompetitor = listCloseMentions(head, product).some(
    ({types: [other]}) =>
      other &&
      compareType(type, new Set(), other) === 'different' &&
      getRoot(other) !== getRoot(type) &&
      (isOneWord ||
        (type.role !== 'ingredient' && other.aisleId !== type.aisleId)),
  );
  const mayBeFlavor =
    isOneWord &&
    unexplainedWords.length > 0 &&
    (head.rank < HEAD_RANKS.flavor + MIN_RANK_MARGIN ||
      (type.role !== 'product' && !isPlural && type.isGeneric));
  const hasLaterWord =
    !(head.wordIndexes[0] === 0 && isPlural) &&
    unexplainedWords.some(
      word => words.indexOf(word) > Math.max(...head.wordIndexes),
    );
  return (
    !hasCompetitor &&
    !mayBeFlavor &&
    !hasLaterWord &&
    !namesOtherProduct(product)
  );
}

/** True if the type that a line names likely describes a product that it does not name. */
export function isTypeDoubtful({brand, product}: BrandedReading): boolean {
  const {head, words, types} = product;
  return (
    head?.stems.length === 1 &&
    head.type.role !== 'product' &&
    !isPluralMention(head, words) &&
    !isListedType(types[0]!, brand) &&
    (listCloseMentions(head, product).some(
      other => getRoot(other.type) !== getRoot(head.type),
    ) ||
      findUnexplainedWords(product).some(
        word => words.indexOf(word) > head.wordIndexes[0]!,
      ))
  );
}

/** True if a line settles its type with no offer to compare it with. */
export function isTypeCertain(reading: BrandedReading): boolean {
  const {brand, product} = reading;
  const {head, words, types} = product;
  if (!head) {
    return isImpliedTypeCertain(reading);
  }
  const letterCount = Math.max(
    ...head.wordIndexes.map(index => words[index]!.text.length),
  );
  if (head.isAmbiguous || (head.isWeak && types[0]!.isForm)) {
    return false;
  }
  return isListedType(types[0]!, brand)
    ? types.every(other => areRelatedTypes(types[0]!, other))
    : head.spellingCost <= MAX_COST_PER_LETTER * letterCount &&
        isUndisputedHead(head, product);
}
