import {Mutex} from 'async-mutex';
import type {KeyValueStorage} from '../../device';

const STORAGE_KEY = 'former-sessions';

/** A session that this device no longer uses. Its token serves only to revoke it and to learn of its account's deletion. */
export interface FormerSession {
  token: string | null;
  /** The account whose data is hidden on the device, or null once that is erased. */
  userId: string | null;
}

/** A keychain failure is ignored, because it must not keep a user from signing in or out. */
export class FormerSessionRepository {
  private readonly mutex = new Mutex();

  constructor(private readonly keychain: KeyValueStorage) {}

  async listSessions(): Promise<FormerSession[]> {
    return JSON.parse(
      (await this.keychain.getItem(STORAGE_KEY).catch(() => null)) ?? '[]',
    );
  }

  addSession(session: FormerSession): Promise<void> {
    return this.updateSessions(sessions => [...sessions, session]);
  }

  /** Records that the device no longer hides data of `userId`. */
  detachUser(userId: string): Promise<void> {
    return this.updateSessions(sessions =>
      sessions.map(session =>
        session.userId === userId ? {...session, userId: null} : session,
      ),
    );
  }

  removeDetachedSession(token: string | null): Promise<void> {
    return this.updateSessions(sessions =>
      sessions.filter(session => session.userId || session.token !== token),
    );
  }

  private updateSessions(
    transformSessions: (sessions: FormerSession[]) => FormerSession[],
  ): Promise<void> {
    return this.mutex
      .runExclusive(async () => {
        const sessions = transformSessions(await this.listSessions());
        await (sessions.length > 0
          ? this.keychain.setItem(STORAGE_KEY, JSON.stringify(sessions))
          : this.keychain.removeItem(STORAGE_KEY));
      })
      .catch(() => {});
  }
}
