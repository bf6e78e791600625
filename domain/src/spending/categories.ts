import {groupBy} from 'es-toolkit/array/groupBy';
import {keyBy} from 'es-toolkit/array/keyBy';
import {uniq} from 'es-toolkit/array/uniq';
import {sumBy} from 'es-toolkit/math/sumBy';
import {AISLES, OTHER_AISLE, type Aisle} from '../groceries/taxonomy/aisleList';
import {getAliasKey} from '../receiptLines';
import {MAX_PRODUCT_KEY_LENGTH} from './lineProduct';
import type {CountedReceipt, MonthDetails, SpendingLine} from './monthDetails';

export type CategorizedLine = Pick<
  SpendingLine,
  'description' | 'productKey' | 'aisleId'
>;

/**
 * Lists a line's keys in the `productCategories` preference. The first covers the product's
 * other spellings. The second, its printed text, still applies if a release reads that text differently.
 */
export function listCategoryKeys({
  productKey,
  description,
}: CategorizedLine): string[] {
  return uniq([
    productKey,
    getAliasKey(description).slice(0, MAX_PRODUCT_KEY_LENGTH) || productKey,
  ]);
}

export function getLineCategory(
  line: CategorizedLine,
  productCategories: ReadonlyMap<string, string>,
): Aisle {
  const aisleId =
    listCategoryKeys(line)
      .map(key => productCategories.get(key))
      .find(Boolean) ?? line.aisleId;
  return AISLES.find(({id}) => id === aisleId) ?? OTHER_AISLE;
}

export interface SpendingEntry {
  receipt: CountedReceipt;
  /** Null for a receipt's tax and fees, and for its unread amount. */
  line: SpendingLine | null;
  amountCents: number;
}

export interface SpendingPart {
  id: Aisle['id'] | 'taxAndFees' | 'unread';
  label: string;
  amountCents: number;
  /** Largest first. */
  entries: SpendingEntry[];
}

function sortByAmount<Item extends {amountCents: number}>(
  items: Item[],
): Item[] {
  return items.sort((left, right) => right.amountCents - left.amountCents);
}

function createPart(
  id: SpendingPart['id'],
  label: string,
  entries: SpendingEntry[] = [],
): SpendingPart {
  return {
    id,
    label,
    amountCents: sumBy(entries, entry => entry.amountCents),
    entries: sortByAmount(entries),
  };
}

/** Splits a month's total into its categories, largest first, then tax and fees and the unread rest. */
export function listSpendingParts(
  {receipts, lines}: MonthDetails,
  productCategories: ReadonlyMap<string, string>,
): SpendingPart[] {
  const receiptsById = keyBy(receipts, ({id}) => id);
  const entriesByAisleId = groupBy(
    lines.map(line => ({
      receipt: receiptsById[line.receiptId]!,
      line,
      amountCents: line.spentCents,
    })),
    ({line}) => getLineCategory(line, productCategories).id,
  );
  const listReceiptEntries = (
    field: 'taxAndFeeCents' | 'unreadCents',
  ): SpendingEntry[] =>
    receipts
      .filter(receipt => receipt[field] !== 0)
      .map(receipt => ({receipt, line: null, amountCents: receipt[field]}));
  return [
    ...sortByAmount(
      AISLES.map(({id, label}) => createPart(id, label, entriesByAisleId[id])),
    ),
    createPart(
      'taxAndFees',
      'Tax and fees',
      listReceiptEntries('taxAndFeeCents'),
    ),
    createPart('unread', 'Not itemized', listReceiptEntries('unreadCents')),
  ].filter(({entries}) => entries.length > 0);
}
