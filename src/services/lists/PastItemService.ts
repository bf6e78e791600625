import {
  getCheckTime,
  getItemKey,
  ITEM_DETAIL_FIELDS,
  listItemSchema,
  type ItemDetails,
  type ListItem,
} from '@cartpenny/domain';
import {uniqBy} from 'es-toolkit/array/uniqBy';
import {z} from 'zod';
import type {AccountServices} from '../accountServices';
import type {Transaction} from '../database/Database';
import {CachedArray} from './CachedArray';

const productDetailsSchema = listItemSchema.pick({
  text: true,
  note: true,
  retailerId: true,
  priceCents: true,
  aisleId: true,
});
type ProductDetails = z.infer<typeof productDetailsSchema>;

const clearedItemSchema = z.object({
  text: z.string(),
  quantity: z.number(),
  /** When the item went into the cart. */
  checkedAt: z.string(),
  clearedAt: z.string(),
});
export type ClearedItem = z.infer<typeof clearedItemSchema>;

const getProductKey = ({text}: {text: string}): string => getItemKey(text);

/** Remembers on this device what the user has added and bought. */
export class PastItemService {
  /** The texts to suggest. */
  readonly texts: CachedArray<string>;
  readonly clearedItems: CachedArray<ClearedItem>;
  private readonly details: CachedArray<ProductDetails>;

  constructor(private readonly services: AccountServices) {
    this.texts = new CachedArray(services, {
      cacheKey: 'past-items',
      entrySchema: z.string(),
      maxLength: 300,
      getKey: getItemKey,
    });
    this.details = new CachedArray<ProductDetails>(services, {
      cacheKey: 'item-details',
      entrySchema: productDetailsSchema,
      maxLength: 500,
      getKey: getProductKey,
    });
    this.clearedItems = new CachedArray(services, {
      cacheKey: 'cleared-items',
      entrySchema: clearedItemSchema,
      maxLength: 1500,
      getKey: ({text, checkedAt}) => `${checkedAt} ${text}`,
    });
  }

  loadItems(): Promise<void> {
    return this.services.database.runTransaction(async transaction => {
      for (const array of [this.texts, this.details, this.clearedItems]) {
        await array.loadEntries(transaction);
      }
    });
  }

  findDetails(text: string): ItemDetails | undefined {
    const key = getItemKey(text);
    return this.details.entries.find(entry => getProductKey(entry) === key);
  }

  /** Remembers each item's text and details. */
  async recordItems(
    transaction: Transaction,
    items: ProductDetails[],
  ): Promise<void> {
    await this.texts.addEntries(
      transaction,
      items.map(({text}) => text),
    );
    const newEntries = items.map(item => productDetailsSchema.parse(item));
    await this.details.updateEntries(transaction, entries =>
      uniqBy([...newEntries, ...entries], getProductKey).filter(entry =>
        ITEM_DETAIL_FIELDS.some(field => entry[field] !== null),
      ),
    );
  }

  /** Stops suggesting each item that was never bought. */
  forgetItems(
    transaction: Transaction,
    items: Pick<ListItem, 'text' | 'checked'>[],
  ): Promise<void> {
    const boughtKeys = new Set(this.clearedItems.entries.map(getProductKey));
    return this.texts.removeEntries(
      transaction,
      items
        .filter(item => !item.checked && !boughtKeys.has(getProductKey(item)))
        .map(({text}) => text),
    );
  }

  async recordClear(
    transaction: Transaction,
    items: ListItem[],
  ): Promise<void> {
    await this.recordItems(transaction, items);
    await this.clearedItems.addEntries(transaction, this.createEntries(items));
  }

  revertClear(transaction: Transaction, items: ListItem[]): Promise<void> {
    return this.clearedItems.removeEntries(
      transaction,
      this.createEntries(items),
    );
  }

  private createEntries(items: ListItem[]): ClearedItem[] {
    const clearedAt = this.services.device.clock.now().toISOString();
    return items.map(item => ({
      text: item.text,
      quantity: item.quantity,
      checkedAt: getCheckTime(item),
      clearedAt,
    }));
  }
}
