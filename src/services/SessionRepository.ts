import type {User} from '@cartpenny/domain';
import type {DeviceServices} from '../device';
import type {Database} from './database/Database';
import {getUserDirectory} from './MediaService';
import {FormerSessionRepository} from './sessions/FormerSessionRepository';
import {revokeToken} from './sessions/revokeToken';
import {eraseUserRows} from './sessions/userRows';

const TOKEN_KEY = 'session-token';

export interface Session {
  user: User;
  /** Null if the keychain has lost it or cannot decrypt it. The user's local data is kept for their next sign-in. */
  token: string | null;
}

/** Keeps the token in the keychain and the user in SQLite, since the iOS keychain outlives an uninstall. */
export class SessionRepository {
  private readonly formerSessions: FormerSessionRepository;

  constructor(
    private readonly device: DeviceServices,
    private readonly database: Database,
  ) {
    this.formerSessions = new FormerSessionRepository(device.keychain);
  }

  async loadSession(): Promise<Session | null> {
    const [row] = await this.database.query<{user_json: string}>(
      'SELECT user_json FROM session_user',
    );
    return row
      ? {
          user: JSON.parse(row.user_json),
          token: await this.device.keychain
            .getItem(TOKEN_KEY)
            .catch(() => null),
        }
      : null;
  }

  async saveSession(user: User, token: string): Promise<void> {
    // In this order, an interruption never leaves one user's rows with another user's token.
    await this.database.query('DELETE FROM session_user');
    await this.device.keychain.setItem(TOKEN_KEY, token);
    await this.database.query('INSERT INTO session_user VALUES (?, ?)', [
      user.id,
      JSON.stringify(user),
    ]);
    await this.formerSessions.detachUser(user.id);
  }

  async updateUser(user: User): Promise<void> {
    await this.database.query(
      'UPDATE session_user SET user_json = ? WHERE user_id = ?',
      [JSON.stringify(user), user.id],
    );
  }

  /** Leaves the device with no session. The account's rows and photos stay, hidden. */
  async closeSession({user, token}: Session): Promise<void> {
    const {keychain, notifications, share} = this.device;
    await this.formerSessions.addSession({userId: user.id, token});
    await this.database
      .query('DELETE FROM session_user')
      .finally(() => keychain.removeItem(TOKEN_KEY));
    await notifications.cancelAllNotifications();
    await share.removeSharedFiles();
  }

  async isAccountHidden(userId: string): Promise<boolean> {
    return (await this.formerSessions.listSessions()).some(
      session => session.userId === userId,
    );
  }

  /** Removes the rows and photos of an account whose session is closed. */
  async eraseAccount(userId: string): Promise<void> {
    await this.device.files.removePath(getUserDirectory(userId));
    await eraseUserRows(this.database, userId);
    await this.formerSessions.detachUser(userId);
  }

  /** Revokes the sessions that were closed offline, and erases the hidden accounts that have since been deleted. */
  async syncFormerSessions(): Promise<void> {
    for (const {token, userId} of await this.formerSessions.listSessions()) {
      const endReason = token && (await revokeToken(this.device.http, token));
      if (userId && endReason !== 'deleted') {
        continue;
      }
      if (userId) {
        await this.eraseAccount(userId);
      }
      await this.formerSessions.removeDetachedSession(token);
    }
  }
}
