import {takeWhile} from 'es-toolkit';
import type {ReceiptRow} from '../receiptRow';
import {createRow} from './textLines';
import {filterTokens, type Token, type TokenOf} from './tokenizeLines';

/** A labelled amount that is not an item: a total, tax, fee, discount or payment. */
export interface Charge {
  row: ReceiptRow;
  y: number;
  tokens: Token[];
}

/** In text heights. */
const MAX_BASELINE_OFFSET = 0.95;
const MAX_STACKED_DISTANCE = 3;
const NEIGHBOR_COUNT = 8;

type Price = TokenOf<'price'>;

/** Returns the amounts of the label at `index`. Earlier finders take precedence for all labels. */
type PriceFinder = (tokens: Token[], index: number) => Price[];

function listFollowingPrices(tokens: Token[], index: number): Price[] {
  return filterTokens(
    takeWhile(
      tokens.slice(index + 1, index + NEIGHBOR_COUNT),
      token => token.kind === 'price',
    ),
    'price',
  );
}

const findInCell: PriceFinder = (tokens, index) =>
  listFollowingPrices(tokens, index).filter(
    price => price.boxes === tokens[index]!.boxes,
  );

const findOnLine: PriceFinder = (tokens, index) =>
  listFollowingPrices(tokens, index).filter(
    price => price.lineIndex === tokens[index]!.lineIndex,
  );

const findOnOtherBaseline: PriceFinder = (tokens, index) => {
  const label = tokens[index]!;
  const neighbors = tokens.slice(
    Math.max(0, index - NEIGHBOR_COUNT),
    index + NEIGHBOR_COUNT,
  );
  return filterTokens(neighbors, 'price').filter(
    price =>
      price.left > label.right &&
      Math.abs(price.y - label.y) <
        MAX_BASELINE_OFFSET * Math.max(label.height, price.height) &&
      !neighbors.some(
        other => other.kind === 'name' && other.lineIndex === price.lineIndex,
      ),
  );
};

const findBelow: PriceFinder = (tokens, index) => {
  const label = tokens[index]!;
  const prices = listFollowingPrices(tokens, index);
  return prices[0] &&
    prices[0].y - label.y < MAX_STACKED_DISTANCE * label.height
    ? prices.slice(0, prices[0].isStruck || prices[1]?.cents === 0 ? 2 : 1)
    : [];
};

/** Pairs each label with its amount. Returns the charges from top to bottom. */
export function findCharges(tokens: Token[]): Charge[] {
  const charges: Charge[] = [];
  const usedTokens = new Set<Token>();
  for (const findPrices of [
    findInCell,
    findOnLine,
    findOnOtherBaseline,
    findBelow,
  ]) {
    for (const [index, label] of tokens.entries()) {
      if (label.kind !== 'label' || usedTokens.has(label)) {
        continue;
      }
      const prices = findPrices(tokens, index).filter(
        price => !usedTokens.has(price),
      );
      const price = prices.findLast(({isStruck}) => !isStruck) ?? prices[0];
      if (!price) {
        continue;
      }
      const kind =
        label.labelKind === 'fee' && price.cents < 0
          ? 'discount'
          : label.labelKind;
      // A struck fee was waived, while a struck subtotal is the one before savings.
      const amountCents =
        price.isStruck && kind !== 'subtotal' ? 0 : price.cents;
      const chargeTokens = [label, ...prices];
      charges.push({
        row: createRow([label, price], {kind, amountCents}),
        y: label.y,
        tokens: chargeTokens,
      });
      chargeTokens.forEach(token => usedTokens.add(token));
    }
  }
  return charges.sort((upper, lower) => upper.y - lower.y);
}
