import {sql, type Expression, type RawBuilder} from 'kysely';
import {setTimeout as delay} from 'node:timers/promises';
import pg from 'pg';
import type {Logger} from 'pino';
import {createClientConfig} from './connection';
import type {Database} from './schema';

export const CHANNEL_NAME = 'cartpenny_changes';
const RECONNECT_DELAY_MS = 500;

/** `publishChange` as an expression, for a statement that also writes. */
export function selectChangeNotification(
  topic: Expression<string> | string,
): RawBuilder<void> {
  return sql`pg_notify(${CHANNEL_NAME}, ${topic})`;
}

/** Wakes the polls on `topic` in every process when `transaction` commits. */
export async function publishChange(
  transaction: Database,
  topic: string,
): Promise<void> {
  await sql`select ${selectChangeNotification(topic)}`.execute(transaction);
}

/** Publish on this topic when a session of the user ends, so that its polls are refused at once. */
export function getSessionTopic(userId: string): string {
  return `sessions:${userId}`;
}

export interface PollHooks {
  signal: AbortSignal;
  /** Called if the poll is not aborted and resolves with its first read, which had no changes. */
  onIdle?(): void;
}

interface PollOptions<Result> extends PollHooks {
  topic: string;
  timeoutMs: number;
  readResult(): Promise<Result>;
  hasChanges(result: Result): boolean;
}

/** Holds long polls on one LISTEN connection, so that a waiting poll uses no pooled connection. */
export class ChangeFeed {
  private readonly listenersByTopic = new Map<string, Set<() => void>>();
  private client: pg.Client | null = null;
  private listenLoop: Promise<void> | null = null;
  private isClosed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly logger: Logger,
  ) {}

  /** Calls `listener` on each change of `topic`, and whenever one may have been missed, until the returned function is called. */
  subscribe(topic: string, listener: () => void): () => void {
    this.listenLoop ??= this.listenUntilClosed();
    const listeners = this.listenersByTopic.get(topic) ?? new Set();
    this.listenersByTopic.set(topic, listeners.add(listener));
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) {
        this.listenersByTopic.delete(topic);
      }
    };
  }

  /** Resolves with the first result that has changes, or with the last result on timeout, abort or shutdown. */
  async pollForChanges<Result>({
    topic,
    timeoutMs,
    signal,
    onIdle,
    readResult,
    hasChanges,
  }: PollOptions<Result>): Promise<Result> {
    let isStale = false;
    let isExpired = timeoutMs <= 0 || signal.aborted;
    let resume = (): void => {};
    const handleChange = (): void => {
      isStale = true;
      resume();
    };
    const handleExpiry = (): void => {
      isExpired = true;
      resume();
    };
    // Subscribe before the first read, so that no commit falls between the read and the wait.
    const unsubscribe = this.subscribe(topic, handleChange);
    const timer = setTimeout(handleExpiry, timeoutMs);
    signal.addEventListener('abort', handleExpiry);
    try {
      for (let readCount = 1; ; readCount++) {
        isStale = false;
        const result = await readResult();
        if (hasChanges(result)) {
          return result;
        }
        if (!isStale && !isExpired && !this.isClosed) {
          await new Promise<void>(resolve => {
            resume = resolve;
          });
        }
        if (!isStale || isExpired || this.isClosed) {
          if (readCount === 1 && !signal.aborted) {
            onIdle?.();
          }
          return result;
        }
      }
    } finally {
      clearTimeout(timer);
      signal.removeEventListener('abort', handleExpiry);
      unsubscribe();
    }
  }

  /** Ends every waiting poll and the LISTEN connection. */
  async close(): Promise<void> {
    this.isClosed = true;
    this.notifyAllTopics();
    await this.client?.end();
    await this.listenLoop;
  }

  private notifyTopic(topic: string): void {
    this.listenersByTopic.get(topic)?.forEach(listener => listener());
  }

  private notifyAllTopics(): void {
    for (const topic of this.listenersByTopic.keys()) {
      this.notifyTopic(topic);
    }
  }

  private async listenUntilClosed(): Promise<void> {
    while (!this.isClosed) {
      const client = new pg.Client(createClientConfig(this.databaseUrl));
      const disconnection = new Promise(resolve =>
        client.on('error', resolve).on('end', () => resolve(null)),
      );
      client.on('notification', ({payload = ''}) => this.notifyTopic(payload));
      try {
        await client.connect();
        await client.query(`listen ${CHANNEL_NAME}`);
        this.client = client;
        // Notifications sent while disconnected are lost, so every poll reads again.
        this.notifyAllTopics();
        if (!this.isClosed) {
          await disconnection;
        }
      } catch (error) {
        this.logger.warn({error}, 'LISTEN connection failed');
        await delay(RECONNECT_DELAY_MS);
      }
      this.client = null;
      await client.end();
    }
  }
}
