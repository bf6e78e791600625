import {MAX_LINE_CENTS} from '@cartpenny/domain';
import {clamp} from 'es-toolkit';
import {isCheckoutBag} from '../parseRow';
import type {ReceiptRow} from '../receiptRow';
import type {Entry} from './findEntries';
import {createRow, joinTexts} from './textLines';
import {filterTokens} from './tokenizeLines';

/** How an entry's prices give its amount, most probable first. */
export const PRICE_RULES = [
  'layout',
  'perUnit',
  'extended',
  'last',
  'first',
] as const;
export type PriceRule = (typeof PRICE_RULES)[number];

const MAX_UNIT_COUNT = 999;
/** In text heights. */
const MAX_COLUMN_INSET = 5;

/** Of several prices, takes one that is another times the quantity, or else the lowest, since the others are former prices. */
function selectCents({prices, details}: Entry, rule: PriceRule): number {
  // With a known unit price, an amount left of the price column is a former unit price.
  const columnRight =
    details.unitCents === undefined
      ? -Infinity
      : Math.max(...prices.map(({right}) => right));
  const chargedPrices = prices.filter(
    ({isStruck, cents, right, height}) =>
      !isStruck &&
      cents >= 0 &&
      right > columnRight - MAX_COLUMN_INSET * height,
  );
  const amountsCents = (chargedPrices.length > 0 ? chargedPrices : prices).map(
    ({cents}) => cents,
  );
  if (rule === 'last' || rule === 'first') {
    return amountsCents.at(rule === 'last' ? -1 : 0)!;
  }
  const multiplier = details.weight?.value ?? details.unitCount ?? 1;
  const unitPricesCents =
    details.unitCents === undefined && multiplier !== 1 ? amountsCents : [];
  return (
    amountsCents.findLast(cents =>
      unitPricesCents.some(
        unitCents =>
          Math.abs(unitCents * multiplier - cents) <= Math.ceil(multiplier),
      ),
    ) ?? (details.weight ? amountsCents.at(-1)! : Math.min(...amountsCents))
  );
}

export function createItemRow(entry: Entry, rule: PriceRule): ReceiptRow {
  const {nameTokens, prices, tokens, details, badgeCount} = entry;
  const {weight, size, itemCode = null} = details;
  const unitCount = weight
    ? 1
    : clamp(
        details.unitCount ?? (rule === 'perUnit' ? badgeCount : 1) ?? 1,
        1,
        MAX_UNIT_COUNT,
      );
  const cents = selectCents(entry, rule);
  const isPricedPerUnit =
    rule === 'perUnit' || (rule === 'layout' && details.isPricedPerUnit);
  const multiplier =
    weight && cents === details.unitCents ? weight.value : unitCount;
  const amountCents =
    isPricedPerUnit && cents * multiplier <= MAX_LINE_CENTS
      ? Math.round(cents * multiplier)
      : cents;
  const name = joinTexts(nameTokens).replace(/[\s,:-]+$/, '');
  const description = size && !/\d/.test(name) ? `${name}, ${size}` : name;
  return createRow(
    [...nameTokens, ...filterTokens(tokens, 'details'), ...prices],
    {
      text: `${description} ${prices.at(-1)!.text}`,
      kind:
        amountCents < 0
          ? 'discount'
          : isCheckoutBag(name, amountCents, unitCount)
            ? 'fee'
            : 'description',
      description,
      itemCode,
      amountCents,
      quantity: {unitCount, weight, expectedCents: amountCents},
    },
  );
}
