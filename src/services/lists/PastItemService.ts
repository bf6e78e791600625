import {getItemKey} from '@cartpenny/domain';
import {z} from 'zod';
import {Emitter} from '../../utils/emitter';
import {GUEST_USER_ID, type AccountServices} from '../accountServices';
import {CacheRepository} from '../CacheRepository';
import type {Transaction} from '../database/Database';

const CACHE_KEY = 'past-items';
const MAX_PAST_ITEM_COUNT = 300;

const textsSchema = z.array(z.string());

/** Remembers the texts that the user has added on this device, latest first, for suggestions. */
export class PastItemService {
  readonly changes = new Emitter<string[]>();
  private texts: string[] = [];

  constructor(private readonly services: AccountServices) {}

  loadTexts(): Promise<void> {
    const {cache, database, isGuest} = this.services;
    const guestCache = new CacheRepository(database, GUEST_USER_ID);
    return database.runTransaction(async transaction => {
      this.texts =
        (await cache.readValue(CACHE_KEY, textsSchema, transaction)) ?? [];
      this.changes.emit(this.texts);
      const guestTexts = isGuest
        ? null
        : await guestCache.readValue(CACHE_KEY, textsSchema, transaction);
      if (guestTexts?.length) {
        await guestCache.writeValue(CACHE_KEY, [], transaction);
        await this.recordTexts(transaction, guestTexts);
      }
    });
  }

  async recordTexts(
    transaction: Transaction,
    newTexts: string[],
  ): Promise<void> {
    const newKeys = new Set(newTexts.map(getItemKey));
    const texts = [
      ...newTexts,
      ...this.texts.filter(text => !newKeys.has(getItemKey(text))),
    ].slice(0, MAX_PAST_ITEM_COUNT);
    await this.services.cache.writeValue(CACHE_KEY, texts, transaction);
    transaction.onCommit(() => this.changes.emit((this.texts = texts)));
  }
}
