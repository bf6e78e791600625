import {maxBy} from 'es-toolkit';
import {groupNames} from './groupNames';
import type {ItemDetails} from './itemDetails';
import {findNameColumn, isAligned} from './nameColumn';
import {joinTexts} from './textLines';
import {filterTokens, type Token, type TokenOf} from './tokenizeLines';

/** A name, which can wrap, with the prices and details that belong to it. */
export interface Entry {
  nameTokens: Token[];
  prices: TokenOf<'price'>[];
  details: ItemDetails;
  /** Everything from the name to the next entry. */
  tokens: Token[];
  /** A bare number above or left of the name, which can be a quantity badge on the product's picture. */
  badgeCount?: number;
}

/** In text heights. */
const MAX_PRICE_OVERHANG = 0.95;
const MAX_STACKED_LINE_COUNT = 9;
const TYPICAL_NAME_LENGTH = 30;
const SKIPPED_NAME_PENALTY = 0.45;
const MIN_PRICE_FIRST_SHARE = 0.7;
const MAX_PRICE_FIRST_GAP_RATIO = 0.5;

function hasDetailsBelow({nameTokens}: Entry, tokens: Token[]): boolean {
  return tokens[tokens.indexOf(nameTokens.at(-1)!) + 1]?.kind === 'details';
}

function scoreName({nameTokens}: Entry): number {
  return Math.min(1, joinTexts(nameTokens).length / TYPICAL_NAME_LENGTH);
}

function findNameBeside(
  entries: Entry[],
  price: Token,
  column: Token | undefined,
): Entry | undefined {
  const measureOverhang = ({nameTokens}: Entry): number =>
    Math.max(0, nameTokens[0]!.y - price.y, price.y - nameTokens.at(-1)!.y) /
    price.height;
  return maxBy(
    entries.filter(
      entry =>
        entry.nameTokens[0]!.left < price.left &&
        measureOverhang(entry) < MAX_PRICE_OVERHANG,
    ),
    entry =>
      scoreName(entry) +
      Number(column !== undefined && isAligned(entry.nameTokens[0]!, column)) -
      3 * measureOverhang(entry),
  );
}

function findNameBelow(entries: Entry[], price: Token): Entry | undefined {
  return entries.find(
    ({nameTokens: [name]}) =>
      name!.y > price.y &&
      (name!.lineIndex === price.lineIndex + 1 ||
        name!.y - price.y < 4 * price.height),
  );
}

/** Tests for cards of price, name and quantity. Only the ends of the list, or the spacing, tell them from cards of name, quantity and price. */
function isPriceFirst(
  entries: Entry[],
  prices: Token[],
  tokens: Token[],
): boolean {
  const leadingPrices = prices.filter(
    price =>
      !findNameBeside(entries, price, undefined) &&
      findNameBelow(entries, price),
  );
  const lastPrice = prices.at(-1);
  if (
    !lastPrice ||
    leadingPrices.at(-1) !== lastPrice ||
    leadingPrices.length < MIN_PRICE_FIRST_SHARE * prices.length
  ) {
    return false;
  }
  const firstPrice = leadingPrices[0]!;
  const upperToken = tokens.findLast(
    ({kind, y}) => kind === 'details' && y < firstPrice.y,
  );
  return (
    hasDetailsBelow(findNameBelow(entries, lastPrice)!, tokens) &&
    findNameBelow(entries, firstPrice)!.nameTokens[0]!.y - firstPrice.y <
      MAX_PRICE_FIRST_GAP_RATIO * (firstPrice.y - (upperToken?.y ?? -Infinity))
  );
}

/** Returns the most product-like name since the last priced one, or else that one. */
function findNameAbove(
  entries: Entry[],
  price: Token,
  tokens: Token[],
): Entry | undefined {
  const upperEntries = entries.filter(
    ({nameTokens}) =>
      nameTokens[0]!.y < price.y &&
      nameTokens[0]!.left < price.right &&
      price.lineIndex - nameTokens.at(-1)!.lineIndex <= MAX_STACKED_LINE_COUNT,
  );
  const pricedIndex = upperEntries.findLastIndex(
    entry => entry.prices.length > 0,
  );
  // A name with details is an item, so the names above it cannot own the price.
  const candidates = upperEntries.slice(
    Math.max(
      pricedIndex + 1,
      upperEntries.findLastIndex(entry => hasDetailsBelow(entry, tokens)),
    ),
  );
  return (
    maxBy(
      candidates,
      entry =>
        scoreName(entry) +
        Number(hasDetailsBelow(entry, tokens)) +
        SKIPPED_NAME_PENALTY * candidates.indexOf(entry),
    ) ?? upperEntries[pricedIndex]
  );
}

/** Returns the extended prices, or the unit prices in a layout that prints no others. */
function listItemPrices(tokens: Token[]): {
  prices: TokenOf<'price'>[];
  isPricedPerUnit: boolean;
} {
  const prices = filterTokens(tokens, 'price').filter(({cents}) => cents >= 0);
  const unitPrices = filterTokens(tokens, 'details').flatMap(
    ({details: {unitCents}, ...token}) =>
      unitCents === undefined
        ? []
        : {...token, kind: 'price' as const, cents: unitCents, isStruck: false},
  );
  const isPricedPerUnit = unitPrices.length > 3 * prices.length;
  return {
    prices: isPricedPerUnit ? unitPrices : filterTokens(tokens, 'price'),
    isPricedPerUnit,
  };
}

/** Reads a bare number beside the name, or directly before the price, as the quantity. */
function readDetails({nameTokens, prices, tokens}: Entry): ItemDetails {
  const count = tokens.find(
    (token, index) =>
      token.kind === 'count' &&
      (token.right > nameTokens[0]!.left || token.boxes[0]!.confidence === 1) &&
      (token.lineIndex === nameTokens[0]!.lineIndex ||
        tokens[index + 1] === prices[0]),
  );
  const allDetails = filterTokens(tokens, 'details').map(
    ({details}) => details,
  );
  return Object.assign(
    count ? {unitCount: Number(count.text)} : {},
    ...allDetails.toReversed(),
    // An adjusted weight follows the estimate.
    {weight: allDetails.findLast(details => details.weight)?.weight},
  );
}

function findBadgeCount(entry: Entry, tokens: Token[]): number | undefined {
  const name = entry.nameTokens[0]!;
  const upperToken = tokens.findLast(
    ({lineIndex}) => lineIndex < name.lineIndex,
  );
  const badge =
    upperToken?.kind === 'count' && isAligned(upperToken, name)
      ? upperToken
      : filterTokens(entry.tokens, 'count').find(
          ({right}) => right < name.left,
        );
  return badge && Number(badge.text);
}

/** Returns the priced names among `tokens`, from top to bottom. */
export function findEntries(tokens: Token[]): Entry[] {
  const column = findNameColumn(tokens);
  const candidates = groupNames(tokens).map((nameTokens): Entry => ({
    nameTokens,
    prices: [],
    details: {},
    tokens: [],
  }));
  const {prices, isPricedPerUnit} = listItemPrices(tokens);
  const findStackedName = isPriceFirst(candidates, prices, tokens)
    ? findNameBelow
    : findNameAbove;
  for (const price of prices) {
    (
      findNameBeside(candidates, price, column) ??
      findStackedName(candidates, price, tokens)
    )?.prices.push(price);
  }
  const entries = candidates.filter(entry => entry.prices.length > 0);
  for (const [index, entry] of entries.entries()) {
    const startLineIndex = entry.nameTokens[0]!.lineIndex;
    const endLineIndex = Math.min(
      entries[index + 1]?.nameTokens[0]!.lineIndex ?? Infinity,
      entry.nameTokens.at(-1)!.lineIndex + MAX_STACKED_LINE_COUNT,
    );
    entry.tokens = tokens.filter(
      ({lineIndex}) => lineIndex >= startLineIndex && lineIndex < endLineIndex,
    );
    entry.details = {isPricedPerUnit, ...readDetails(entry)};
    entry.badgeCount = findBadgeCount(entry, tokens);
  }
  return entries;
}
