import {
  getPreferencePath,
  isValidPreference,
  PREFERENCE_DEFINITIONS,
  preferenceOperationSchema,
  type OperationResult,
  type PreferenceEdit,
  type PreferenceName,
} from '@cartpenny/domain';
import {z} from 'zod';
import {Emitter} from '../../utils/emitter';
import {generateId} from '../../utils/generateId';
import {GUEST_USER_ID, type AccountServices} from '../accountServices';
import type {SqlExecutor, Transaction} from '../database/Database';
import {OutboxQueue} from '../sync/OutboxQueue';
import {PreferenceRepository} from './PreferenceRepository';

const QUEUE_NAME = 'preference-queue';
const SYNC_STATE_CACHE_KEY = 'preference-sync';

const syncStateSchema = z.object({
  revision: z.int(),
  /** The server's time minus the device's. */
  clockOffsetMs: z.number(),
});
type PreferenceSyncState = z.infer<typeof syncStateSchema>;

/** Saves preference edits, sends them through the outbox and merges those of the user's other devices. */
export class PreferenceService {
  /** Emits the edits that a commit has made current. */
  readonly changes = new Emitter<PreferenceEdit[]>();
  private readonly repository: PreferenceRepository;
  private readonly queue: OutboxQueue<
    PreferenceEdit,
    {results: OperationResult[]}
  >;

  constructor(private readonly services: AccountServices) {
    this.repository = new PreferenceRepository(services.userId);
    this.queue = new OutboxQueue(services, {
      name: QUEUE_NAME,
      sendBatch: operations =>
        services.api.preferences.applyOperations({body: {operations}}),
      // An edit that superseded one of the batch arrives with the next download.
      applyBatch: async () => {},
    });
  }

  loadPreferences(): Promise<void> {
    return this.services.database.runTransaction(async transaction => {
      if (!this.services.isGuest) {
        await this.importGuestPreferences(transaction);
      }
      const edits = await this.repository.listEdits(transaction);
      transaction.onCommit(() => this.changes.emit(edits));
    });
  }

  /** Each edit is later than the one that it replaces, whatever the device's clock shows. */
  saveValues(
    name: PreferenceName,
    valuesByKey: Map<string, unknown>,
  ): Promise<void> {
    const {database, device} = this.services;
    return database.runTransaction(async transaction => {
      const {clockOffsetMs} = await this.readSyncState(transaction);
      const storedEdits = await this.repository.findEditsByPath(
        transaction,
        Array.from(valuesByKey.keys(), key => getPreferencePath({name, key})),
      );
      const edits = Array.from(valuesByKey, ([key, value]) => {
        const storedEdit = storedEdits.get(getPreferencePath({name, key}));
        const timeMs = Math.max(
          device.clock.now().getTime() + clockOffsetMs,
          storedEdit ? Date.parse(storedEdit.editedAt) + 1 : 0,
        );
        return preferenceOperationSchema.parse({
          id: generateId(),
          name,
          key,
          value,
          editedAt: new Date(timeMs).toISOString(),
        });
      });
      await this.mergeEdits(transaction, edits);
      await this.enqueueEdits(transaction, edits);
    });
  }

  async readSyncState(executor?: SqlExecutor): Promise<PreferenceSyncState> {
    const state = await this.services.cache.readValue(
      SYNC_STATE_CACHE_KEY,
      syncStateSchema,
      executor,
    );
    return state ?? {revision: 0, clockOffsetMs: 0};
  }

  async downloadChanges(): Promise<void> {
    const {api, cache, database, device} = this.services;
    let hasMore = true;
    while (hasMore) {
      const {revision} = await this.readSyncState();
      const page = await api.preferences.listChanges({
        query: {since: revision},
      });
      const clockOffsetMs =
        Date.parse(page.serverTime) - device.clock.now().getTime();
      await database.runTransaction(async transaction => {
        if (page.isRestored) {
          await this.enqueueEdits(
            transaction,
            await this.repository.listEdits(transaction),
          );
        }
        await this.mergeEdits(transaction, page.edits);
        await cache.writeValue(
          SYNC_STATE_CACHE_KEY,
          {revision: page.revision, clockOffsetMs},
          transaction,
        );
      });
      hasMore = page.hasMore;
    }
  }

  /** A guest's removal is not imported, since the guest never saw the account's entry. */
  private async importGuestPreferences(
    transaction: Transaction,
  ): Promise<void> {
    const guestRepository = new PreferenceRepository(GUEST_USER_ID);
    const guestEdits = await guestRepository.listEdits(transaction);
    if (guestEdits.length > 0) {
      const edits = guestEdits.filter(({value}) => value !== null);
      await this.repository.mergeEdits(transaction, edits);
      await this.enqueueEdits(transaction, edits);
      await guestRepository.deleteEdits(transaction);
    }
  }

  private async mergeEdits(
    transaction: Transaction,
    edits: PreferenceEdit[],
  ): Promise<void> {
    const laterEdits = await this.repository.mergeEdits(transaction, edits);
    transaction.onCommit(() => this.changes.emit(laterEdits));
  }

  private async enqueueEdits(
    transaction: Transaction,
    edits: PreferenceEdit[],
  ): Promise<void> {
    if (!this.services.isGuest) {
      await this.queue.enqueueOperations(
        transaction,
        edits.filter(isValidPreference).map(operation => ({
          operation,
          description: PREFERENCE_DEFINITIONS[operation.name].description,
        })),
      );
    }
  }
}
