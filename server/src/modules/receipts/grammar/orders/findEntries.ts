import {maxBy, minBy, sumBy} from 'es-toolkit';
import {classifyLabel} from '../labels';
import type {ItemDetails} from './itemDetails';
import {joinTexts} from './textLines';
import {filterTokens, type Token, type TokenOf} from './tokenizeLines';

/** A name, which can wrap, with the prices and details that belong to it. */
export interface Entry {
  nameTokens: Token[];
  prices: TokenOf<'price'>[];
  details: ItemDetails;
  /** Everything from the name to the next entry. */
  tokens: Token[];
  /** A bare number above the name, which can be a quantity badge on the product's picture. */
  badgeCount?: number;
}

/** Distances in text heights. */
const MAX_WRAP_DISTANCE = 1.5;
const MAX_ALIGNMENT_OFFSET = 0.8;
const MAX_PRICE_OVERHANG = 0.95;
const MAX_NAME_DISTANCE = 3;
const MAX_STACKED_LINE_COUNT = 9;
const TYPICAL_NAME_LENGTH = 30;
const SKIPPED_NAME_PENALTY = 0.45;
const MAX_FORMER_PRICE_SCALE = 0.9;

function isAligned(first: Token, second: Token): boolean {
  return (
    Math.abs(first.left - second.left) <
    MAX_ALIGNMENT_OFFSET * Math.min(first.height, second.height)
  );
}

/** Removes the words that OCR reads on product pictures, which lie left of the column of names. */
function removePictureText(tokens: Token[]): Token[] {
  const prices = filterTokens(tokens, 'price');
  const itemTokens = tokens.filter(
    ({kind, y, height, left, boxes}) =>
      boxes[0]!.confidence < 1 &&
      (kind === 'name' || kind === 'details') &&
      prices.some(
        price =>
          price.left >= left &&
          Math.abs(price.y - y) < MAX_NAME_DISTANCE * height,
      ),
  );
  const columnToken = maxBy(filterTokens(itemTokens, 'name'), token =>
    sumBy(itemTokens, other =>
      isAligned(token, other) ? other.text.length : 0,
    ),
  );
  return tokens.filter(
    ({kind, right}) =>
      !['name', 'count'].includes(kind) ||
      right > (columnToken?.left ?? -Infinity),
  );
}

function continuesName(
  nameTokens: Token[],
  token: Token,
  pricesByLine: Map<number, TokenOf<'price'>>,
): boolean {
  const previous = nameTokens.at(-1)!;
  const upperPrice = nameTokens
    .map(({lineIndex}) => pricesByLine.get(lineIndex))
    .find(Boolean);
  const price = pricesByLine.get(token.lineIndex);
  const hasOwnPrice =
    upperPrice &&
    price &&
    !(
      price.cents > upperPrice.cents &&
      price.height < MAX_FORMER_PRICE_SCALE * upperPrice.height
    );
  return (
    token.y - previous.y <
      MAX_WRAP_DISTANCE * Math.max(token.height, previous.height) &&
    isAligned(previous, token) &&
    !hasOwnPrice &&
    !(
      nameTokens.length === 1 &&
      !upperPrice &&
      classifyLabel(previous.text) === 'department'
    )
  );
}

/** Joins the lines of each wrapped name. The last word of a name can look like a label. */
function groupNames(tokens: Token[]): Token[][] {
  const pricesByLine = new Map(
    filterTokens(tokens, 'price').flatMap(price =>
      price.isStruck ? [] : [[price.lineIndex, price] as const],
    ),
  );
  const names: Token[][] = [];
  for (const token of tokens.filter(
    ({kind}) => kind === 'name' || kind === 'label',
  )) {
    const name = names
      .slice(-3)
      .findLast(nameTokens => continuesName(nameTokens, token, pricesByLine));
    if (name) {
      name.push(token);
    } else if (token.kind === 'name') {
      names.push([token]);
    }
  }
  return names.filter(name =>
    /[a-z]{3}/i.test(
      joinTexts(name).replace(/\b(?:lbs|each|count|pack|gal)\b/gi, ''),
    ),
  );
}

function findNameBeside(entries: Entry[], price: Token): Entry | undefined {
  const measureOverhang = ({nameTokens}: Entry): number =>
    Math.max(0, nameTokens[0]!.y - price.y, price.y - nameTokens.at(-1)!.y) /
    price.height;
  return minBy(
    entries.filter(
      entry =>
        entry.nameTokens[0]!.left < price.left &&
        measureOverhang(entry) < MAX_PRICE_OVERHANG,
    ),
    entry =>
      measureOverhang(entry) -
      Math.min(0.5, joinTexts(entry.nameTokens).length / 100),
  );
}

/** Some cards put the price directly above the name, and farther from what precedes it. */
function findNameBelow(
  entries: Entry[],
  price: Token,
  tokens: Token[],
): Entry | undefined {
  const previous = tokens.findLast(
    token => token.kind !== 'price' && token.lineIndex <= price.lineIndex,
  );
  return entries.find(
    ({nameTokens: [name]}) =>
      name!.lineIndex === price.lineIndex + 1 &&
      isAligned(name!, price) &&
      name!.y - price.y <
        Math.min(
          2 * price.height,
          0.7 * (price.y - (previous?.y ?? -Infinity)),
        ),
  );
}

/** Returns the most product-like name since the last priced one, or else that one. */
function findNameAbove(entries: Entry[], price: Token): Entry | undefined {
  const upperEntries = entries.filter(
    ({nameTokens}) =>
      nameTokens[0]!.y < price.y &&
      nameTokens[0]!.left < price.right &&
      price.lineIndex - nameTokens.at(-1)!.lineIndex <= MAX_STACKED_LINE_COUNT,
  );
  const pricedIndex = upperEntries.findLastIndex(
    entry => entry.prices.length > 0,
  );
  const candidates = upperEntries.slice(pricedIndex + 1);
  return (
    maxBy(
      candidates,
      entry =>
        Math.min(1, joinTexts(entry.nameTokens).length / TYPICAL_NAME_LENGTH) +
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
      (token.lineIndex === nameTokens[0]!.lineIndex ||
        tokens[index + 1] === prices[0]),
  );
  return Object.assign(
    count ? {unitCount: Number(count.text)} : {},
    ...filterTokens(tokens, 'details')
      .map(({details}) => details)
      .reverse(),
  );
}

/** Returns the priced names among `allTokens`, from top to bottom. */
export function findEntries(allTokens: Token[]): Entry[] {
  const tokens = removePictureText(allTokens);
  const candidates = groupNames(tokens).map((nameTokens): Entry => ({
    nameTokens,
    prices: [],
    details: {},
    tokens: [],
  }));
  const {prices, isPricedPerUnit} = listItemPrices(tokens);
  for (const price of prices) {
    (
      findNameBeside(candidates, price) ??
      findNameBelow(candidates, price, tokens) ??
      findNameAbove(candidates, price)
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
    const upperToken = tokens.findLast(
      ({lineIndex}) => lineIndex < startLineIndex,
    );
    entry.badgeCount =
      upperToken?.kind === 'count' ? Number(upperToken.text) : undefined;
  }
  return entries;
}
