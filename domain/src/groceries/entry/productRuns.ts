import {sumBy} from 'es-toolkit/math/sumBy';
import {isFood} from '../departments';
import {isSameOrSubtype, type ProductType} from '../taxonomy/taxonomy';
import {getWordClasses} from '../taxonomy/wordClasses';
import {tokenizeText} from '../tokens';
import {isCommonItem, isCommonModifier, isUsualCompound} from './compounds';
import {AMOUNT_START_PATTERN} from './measures';
import {findMentions, isSingularCountNoun, type Mention} from './mentions';

/** The evidence that two adjacent mentions are separate items. A text is a list if the sum reaches `likely`. */
const EVIDENCE = {none: 0, slight: 0.5, moderate: 1, likely: 2, certain: 4};
const UNKNOWN_WORD_PENALTY = 0.75;
const WRITTEN_STYLE_PENALTY = 2;
const LABEL_WORD_PENALTY = 1.5;
const STANDALONE_BRAND_AISLE_IDS = ['health', 'snacks', 'beverages'];
/** A word that packages print and shoppers rarely say. */
const LABEL_WORD_PATTERN =
  /^(?:original|premium|classics?|gourmet|ultra|deluxe|signature|select|traditional|homestyle|artisan|natural|pure|flavou?rs?|style|recipe|variety|assorted|100%|ct|oz)$/i;
const WORD_PATTERN = /\([^()]*\)\S*|\S+(?: percent\b)?/gi;
/** A word that ties the mentions on its two sides into one item. */
const LINK_PATTERN =
  /^(?:with|w\/.*|in|on|for|or|and|n|of|from|not|[&+/–—-]|flavou?r(?:ed)?|scent(?:ed)?|covered|coated|filled|stuffed|wrapped|infused|glazed|roasted|based|style|free)$/i;
/** A word that ends the name in front of it. */
const POSTFIX_PATTERN = /^(?:\(.*|[x×]\d+|zero|[a-z]+[^su'’]s)$/i;
/** A word that separates two mentions and belongs to neither. */
const SEPARATOR_PATTERN = /^(?:plus|need|get|add|buy)$/;

function getRootType(type: ProductType): ProductType {
  return type.ancestors[type.ancestors.length - 1] ?? type;
}

function isLikelyModifier(mention: Mention): boolean {
  const {type, isMultiWord} = mention.phrase;
  if (isMultiWord && type && isCommonItem(type)) {
    return false;
  }
  return (
    (isSingularCountNoun(mention) && !isMultiWord) ||
    (!mention.isPlural && type?.role === 'flavor')
  );
}

function weighAfterBrand(
  brand: Mention,
  next: Mention,
  nextHead: ProductType | null,
): number {
  const {type, isWeak} = brand.phrase;
  if (!type) {
    return EVIDENCE.none;
  }
  if (!nextHead || next.phrase.kind === 'brand') {
    return type.isGeneric && type.aisleId === nextHead?.aisleId
      ? EVIDENCE.none
      : EVIDENCE.likely;
  }
  if (
    getRootType(type) === getRootType(nextHead) ||
    next.phrase.isWeak ||
    nextHead.isForm
  ) {
    return EVIDENCE.none;
  }
  // A medicine's, snack's or soda's brand stands for its product, where a shampoo's also sells conditioner.
  const isStandalone =
    !isWeak &&
    STANDALONE_BRAND_AISLE_IDS.includes(type.aisleId) &&
    next.phrase.isMultiWord &&
    isCommonItem(nextHead);
  if (
    type.aisleId === nextHead.aisleId &&
    !isStandalone &&
    (isWeak || !brand.isPlural || !isFood(type))
  ) {
    return EVIDENCE.none;
  }
  return !isWeak && (isCommonItem(nextHead) || nextHead.role === 'product')
    ? EVIDENCE.likely
    : EVIDENCE.moderate;
}

function isCompound(
  mention: Mention,
  type: ProductType,
  next: Mention,
  nextHead: ProductType,
): boolean {
  const {type: nextType, kind, isMultiWord} = next.phrase;
  const isAdjacent = mention.endIndex === next.startIndex;
  if (isUsualCompound(type, nextHead)) {
    // "grape juice" has its flavor already, so "celery grape juice" is two items.
    const isBareNoun =
      isAdjacent && (!isMultiWord || nextType?.ancestors.length === 0);
    return (
      isBareNoun || type.aisleId === 'baking' || isSingularCountNoun(mention)
    );
  }
  if (!isAdjacent || !nextType) {
    return false;
  }
  const isSameProduct =
    isSameOrSubtype(type, nextType) ||
    (isSameOrSubtype(nextType, type) &&
      type.isGeneric &&
      !nextType.stems.includes(mention.phrase.key));
  return (
    (kind === 'type' &&
      ((nextType.isForm && !next.isPlural) ||
        (isSameProduct && !mention.phrase.key.endsWith(next.phrase.key)))) ||
    (isSingularCountNoun(mention) &&
      !(
        mention.phrase.isMultiWord &&
        type.aisleId === 'meat' &&
        isCommonItem(nextHead)
      ) &&
      nextHead.role === 'product' &&
      isFood(type) === isFood(nextHead))
  );
}

/** `nextHead` is the product of the item that `next` starts: yogurt for "banana" in "strawberry banana yogurt". */
function weighBoundary(
  mention: Mention,
  next: Mention,
  nextHead: ProductType | null,
): number {
  const {kind, type} = mention.phrase;
  if (kind === 'brand' || !type) {
    return weighAfterBrand(mention, next, nextHead);
  }
  if (!nextHead) {
    return EVIDENCE.likely;
  }
  if (!mention.isPlural && isCompound(mention, type, next, nextHead)) {
    return EVIDENCE.none;
  }
  const isSameAisle = type.aisleId === nextHead.aisleId;
  if (!mention.isPlural && isUsualCompound(type, nextHead)) {
    return EVIDENCE.slight;
  }
  if (
    isCommonItem(type) &&
    isCommonItem(nextHead) &&
    (isSameAisle || mention.phrase.isMultiWord || !isSingularCountNoun(mention))
  ) {
    return EVIDENCE.likely;
  }
  // Only a use describes a paper product, as in "cocktail napkins", and only a flavor a scented one.
  const isUse =
    mention.phrase.isWeak ||
    (type.role === 'product' && isSingularCountNoun(mention));
  if (
    !isUse &&
    isFood(type) &&
    !isFood(nextHead) &&
    isCommonItem(nextHead) &&
    nextHead.aisleId !== 'pet' &&
    (nextHead.aisleId === 'paper' || type.role !== 'flavor')
  ) {
    return EVIDENCE.likely;
  }
  const isFinalFlavor =
    nextHead === next.phrase.type &&
    isLikelyModifier(next) &&
    !isCommonItem(nextHead);
  if (
    isLikelyModifier(mention) ||
    isFinalFlavor ||
    [mention, next].some(({phrase}) => phrase.isWeak)
  ) {
    return (
      EVIDENCE.slight +
      (mention.isPlural ? EVIDENCE.moderate : 0) +
      (isSameAisle && !mention.isPlural ? EVIDENCE.slight : 0)
    );
  }
  return mention.isPlural || (type.role === 'product' && !nextHead.isGeneric)
    ? EVIDENCE.likely
    : EVIDENCE.moderate;
}

/** Returns the evidence that `words` are one product's full name: capitals, label or unknown words or a recipe's amount. */
function calculateNamePenalty(words: string[], mentions: Mention[]): number {
  const unknownTokens = [...mentions, null]
    .flatMap((mention, index) =>
      words.slice(mentions[index - 1]?.endIndex ?? 0, mention?.startIndex),
    )
    .flatMap(tokenizeText)
    .filter(
      ({isDescriptor, isPlural, stem, word}) =>
        !isDescriptor &&
        !isPlural &&
        !getWordClasses().dietary.has(stem) &&
        !isCommonModifier(word),
    );
  const isTitleCase =
    mentions.some(({phrase}) => phrase.kind === 'type') &&
    mentions.every(({endIndex}) => /^[A-Z]/.test(words[endIndex - 1]!));
  const hasRecipeAmount = /^(?:\d*[/¼-¾]|\d+ (?:\d\/|\(|pounds?\b))/.test(
    words.slice(0, 2).join(' '),
  );
  return (
    unknownTokens.length * UNKNOWN_WORD_PENALTY +
    words.filter(word => LABEL_WORD_PATTERN.test(word)).length *
      LABEL_WORD_PENALTY +
    (isTitleCase || hasRecipeAmount ? WRITTEN_STYLE_PENALTY : 0)
  );
}

/** Splits dictated text with no separators, such as "milk eggs tomato soup", at the start of each product. */
export function splitProductRun(text: string): string[] {
  const words: string[] = text.match(WORD_PATTERN) ?? [];
  const mentions = words.length > 1 ? findMentions(words) : [];
  const boundaries: {endIndex: number; startIndex: number; evidence: number}[] =
    [];
  let head = mentions[mentions.length - 1]?.phrase.type ?? null;
  for (let index = mentions.length - 2; index >= 0; index--) {
    const mention = mentions[index]!;
    const next = mentions[index + 1]!;
    const gap = words.slice(mention.endIndex, next.startIndex);
    const [firstWord = ''] = gap;
    const hasSeparator = SEPARATOR_PATTERN.test(firstWord);
    const postfixLength =
      /^size$/i.test(firstWord) && gap.length > 1
        ? 2
        : Number(POSTFIX_PATTERN.test(firstWord));
    if (
      LINK_PATTERN.test(gap[postfixLength] ?? '') ||
      gap.some(word => /^(?:with|for|or|&)$/i.test(word))
    ) {
      continue;
    }
    const hasAmount =
      AMOUNT_START_PATTERN.test(`${gap.slice(postfixLength).join(' ')} `) &&
      !/\d\D|percent/.test(firstWord);
    const evidence =
      hasSeparator || hasAmount
        ? EVIDENCE.certain
        : weighBoundary(
            postfixLength > 0 ? {...mention, isPlural: true} : mention,
            next,
            head,
          );
    if (evidence > EVIDENCE.none) {
      const endIndex = mention.endIndex + postfixLength;
      boundaries.push({
        endIndex,
        startIndex: endIndex + Number(hasSeparator),
        evidence,
      });
      head = mention.phrase.type;
    }
  }
  if (
    boundaries.length === 0 ||
    sumBy(boundaries, ({evidence}) => evidence) -
      calculateNamePenalty(words, mentions) <
      EVIDENCE.likely
  ) {
    return [text];
  }
  boundaries.reverse();
  return [...boundaries, null].map((boundary, index) =>
    words
      .slice(boundaries[index - 1]?.startIndex, boundary?.endIndex)
      .join(' '),
  );
}
