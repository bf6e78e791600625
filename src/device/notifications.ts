import type {Unsubscribe} from './system';

export interface NotificationMessage {
  /** A notification replaces a displayed or scheduled one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The `cartpenny://` link that a press opens. */
  url: string;
}

export interface LocalNotificationService {
  showNotification(message: NotificationMessage): Promise<void>;
  scheduleNotification(
    message: NotificationMessage,
    showAt: Date,
  ): Promise<void>;
  getScheduledIds(): Promise<string[]>;
  cancelNotifications(ids: string[]): Promise<void>;
  /** Removes every displayed and scheduled notification. */
  cancelAllNotifications(): Promise<void>;
  /** Returns the link of the notification that launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** Calls `listener` with the link of each pressed notification. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}

/** The signed-in user's notification feed on the server. */
export interface NotificationFeed {
  /** Long-polls for messages that this device has not read. Resolves with none on timeout. */
  readMessages(signal: AbortSignal): Promise<NotificationMessage[]>;
}

export interface PushService {
  /** Starts delivery from `feed` and returns the function that stops it. */
  register(feed: NotificationFeed): Unsubscribe;
  onMessage(listener: (message: NotificationMessage) => void): Unsubscribe;
}
