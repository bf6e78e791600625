import type {
  NotificationFeed,
  NotificationMessage,
  PushService,
  Unsubscribe,
} from '../../../src/device';
import {Emitter} from '../../../src/utils/emitter';

/** Delivers messages only on demand, so that a test has no background request. */
export class FakePushService implements PushService {
  private readonly messages = new Emitter<NotificationMessage>();
  private feed: NotificationFeed | null = null;

  readonly onMessage = this.messages.subscribe;

  get isRegistered(): boolean {
    return this.feed !== null;
  }

  register(feed: NotificationFeed): Unsubscribe {
    this.feed = feed;
    return () => {
      if (this.feed === feed) {
        this.feed = null;
      }
    };
  }

  /** Reads the registered feed once and delivers its messages. */
  async pollFeed(): Promise<NotificationMessage[]> {
    if (!this.feed) {
      throw new Error('pollFeed requires a registered feed');
    }
    const messages = await this.feed.readMessages(new AbortController().signal);
    messages.forEach(this.messages.emit);
    return messages;
  }
}
