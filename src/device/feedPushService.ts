import {MINUTE_MS, SECOND_MS} from '@cartpenny/domain';
import {Emitter} from '../utils/emitter';
import type {
  NotificationFeed,
  NotificationMessage,
  PushService,
} from './notifications';
import type {LifecycleMonitor, NetworkMonitor, Unsubscribe} from './system';

const MIN_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;

function startPolling(
  feed: NotificationFeed,
  onMessage: (message: NotificationMessage) => void,
): Unsubscribe {
  const controller = new AbortController();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function pollFeed(retryDelayMs: number): void {
    feed.readMessages(controller.signal).then(
      messages => {
        if (!controller.signal.aborted) {
          pollFeed(MIN_RETRY_DELAY_MS);
        }
        // The feed has marked these as read, so deliver them even after an abort.
        messages.forEach(message => onMessage(message));
      },
      () => {
        if (!controller.signal.aborted) {
          const nextDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
          retryTimer = setTimeout(() => pollFeed(nextDelayMs), retryDelayMs);
        }
      },
    );
  }

  pollFeed(MIN_RETRY_DELAY_MS);
  return () => {
    controller.abort();
    if (retryTimer !== undefined) {
      clearTimeout(retryTimer);
    }
  };
}

/** Reads the server's feed while the app is in the foreground and connected. */
export function createFeedPushService(
  network: NetworkMonitor,
  lifecycle: LifecycleMonitor,
): PushService {
  const messages = new Emitter<NotificationMessage>();
  return {
    onMessage: messages.subscribe,
    register(feed) {
      const state = {
        isRegistered: true,
        isConnected: false,
        isForeground: false,
      };
      let stopPolling: Unsubscribe | null = null;

      function deliverMessage(message: NotificationMessage): void {
        if (state.isRegistered) {
          messages.emit(message);
        }
      }

      function updateState(changes: Partial<typeof state>): void {
        Object.assign(state, changes);
        if (state.isRegistered && state.isConnected && state.isForeground) {
          stopPolling ??= startPolling(feed, deliverMessage);
        } else {
          stopPolling?.();
          stopPolling = null;
        }
      }

      const subscriptions = [
        network.subscribe(isConnected => updateState({isConnected})),
        lifecycle.subscribe(isForeground => updateState({isForeground})),
      ];
      return () => {
        subscriptions.forEach(unsubscribe => unsubscribe());
        updateState({isRegistered: false});
      };
    },
  };
}
