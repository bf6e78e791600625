import {uniqBy} from 'es-toolkit/array/uniqBy';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import {z} from 'zod';
import {Emitter} from '../../utils/emitter';
import {GUEST_USER_ID, type AccountServices} from '../accountServices';
import {CacheRepository} from '../CacheRepository';
import type {Transaction} from '../database/Database';

interface CachedArrayOptions<Entry> {
  cacheKey: string;
  entrySchema: z.ZodType<Entry>;
  maxLength: number;
  /** An entry replaces an older one with the same key. */
  getKey(entry: Entry): string;
}

/** A bounded array in the account's cache, latest first. A guest's entries move to the account at sign-in. */
export class CachedArray<Entry> {
  readonly changes = new Emitter<Entry[]>();
  /** The committed entries. */
  entries: Entry[] = [];

  constructor(
    private readonly services: AccountServices,
    private readonly options: CachedArrayOptions<Entry>,
  ) {}

  async loadEntries(transaction: Transaction): Promise<void> {
    const {database, isGuest} = this.services;
    const guestCache = new CacheRepository(database, GUEST_USER_ID);
    const guestEntries = isGuest
      ? []
      : await this.readEntries(transaction, guestCache);
    if (guestEntries.length > 0) {
      await guestCache.writeValue(this.options.cacheKey, [], transaction);
    }
    await this.addEntries(transaction, guestEntries);
  }

  addEntries(transaction: Transaction, newEntries: Entry[]): Promise<void> {
    return this.updateEntries(transaction, entries =>
      newEntries.length > 0
        ? uniqBy([...newEntries, ...entries], this.options.getKey)
        : entries,
    );
  }

  removeEntries(transaction: Transaction, oldEntries: Entry[]): Promise<void> {
    const {getKey} = this.options;
    const keys = new Set(oldEntries.map(getKey));
    return this.updateEntries(transaction, entries =>
      entries.filter(entry => !keys.has(getKey(entry))),
    );
  }

  /** Starts from the stored entries, so that several updates can share `transaction`. */
  async updateEntries(
    transaction: Transaction,
    computeEntries: (entries: Entry[]) => Entry[],
  ): Promise<void> {
    const {cache} = this.services;
    const {cacheKey, maxLength} = this.options;
    const storedEntries = await this.readEntries(transaction, cache);
    const entries = computeEntries(storedEntries).slice(0, maxLength);
    if (!isEqual(entries, storedEntries)) {
      await cache.writeValue(cacheKey, entries, transaction);
    }
    transaction.onCommit(() => {
      if (!isEqual(entries, this.entries)) {
        this.changes.emit((this.entries = entries));
      }
    });
  }

  private async readEntries(
    transaction: Transaction,
    cache: CacheRepository,
  ): Promise<Entry[]> {
    const {cacheKey, entrySchema} = this.options;
    const schema = z.array(entrySchema);
    return (await cache.readValue(cacheKey, schema, transaction)) ?? [];
  }
}
