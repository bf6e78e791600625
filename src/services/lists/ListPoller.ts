import {
  getErrorCode,
  LIST_POLL_TIMEOUT_SECONDS,
  SECOND_MS,
} from '@cartpenny/domain';
import {Emitter} from '../../utils/emitter';
import type {AccountServices} from '../accountServices';
import {calculateRetryDelayMs} from '../sync/SyncScheduler';
import type {ListReplica} from './ListReplica';
import {LIST_QUEUE_NAME, type ListSyncService} from './ListSyncService';

const MAX_RETRY_DELAY_MS = LIST_POLL_TIMEOUT_SECONDS * SECOND_MS;

/** Holds a long poll on each open list. */
export class ListPoller {
  /** Emits each poll's error code, or null after a success. */
  readonly results = new Emitter<string | null>();

  constructor(
    private readonly services: AccountServices,
    private readonly replica: ListReplica,
    private readonly syncService: ListSyncService,
  ) {}

  /** Polls until the returned function is called or the account closes. */
  watchList(listId: string): () => void {
    const {isGuest, signal} = this.services;
    const controller = new AbortController();
    const stopPolling = (): void => {
      signal.removeEventListener('abort', stopPolling);
      controller.abort();
    };
    if (!isGuest && !signal.aborted) {
      signal.addEventListener('abort', stopPolling);
      void this.pollUntilAborted(listId, controller.signal);
    }
    return stopPolling;
  }

  private async pollUntilAborted(
    listId: string,
    signal: AbortSignal,
  ): Promise<void> {
    let failureCount = 0;
    this.results.emit(null);
    while (!signal.aborted) {
      if (this.replica.getRevision(listId) === 0) {
        await this.waitForViewChange(MAX_RETRY_DELAY_MS, signal);
        continue;
      }
      try {
        // After a failure, an immediate answer shows sooner that the connection works again.
        const timeoutSeconds = failureCount > 0 ? 0 : LIST_POLL_TIMEOUT_SECONDS;
        await this.syncService.fetchChanges(listId, {timeoutSeconds, signal});
        if (failureCount > 0) {
          failureCount = 0;
          this.results.emit(null);
          void this.services.sync.runTask(LIST_QUEUE_NAME);
        }
      } catch (error) {
        const errorCode = getErrorCode(error);
        if (signal.aborted || errorCode === 'unauthenticated') {
          return;
        }
        this.results.emit(errorCode);
        await this.waitForViewChange(
          Math.min(calculateRetryDelayMs(++failureCount), MAX_RETRY_DELAY_MS),
          signal,
        );
      }
    }
  }

  private waitForViewChange(
    timeoutMs: number,
    signal: AbortSignal,
  ): Promise<void> {
    return new Promise(resolve => {
      const stopWaiting = (): void => {
        clearTimeout(timer);
        unsubscribe();
        signal.removeEventListener('abort', stopWaiting);
        resolve();
      };
      const timer = setTimeout(stopWaiting, timeoutMs);
      const unsubscribe = this.replica.viewChanges.subscribe(stopWaiting);
      signal.addEventListener('abort', stopWaiting);
    });
  }
}
