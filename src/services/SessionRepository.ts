import type {User} from '@cartpenny/domain';
import type {DeviceServices} from '../device';
import type {Database} from './database/Database';
import {eraseUserRows} from './database/eraseUserRows';
import {getUserDirectory} from './MediaService';

const TOKEN_KEY = 'session-token';

export interface Session {
  user: User;
  /** Null if the keychain has lost it or cannot decrypt it. The user's local data is kept for their next sign-in. */
  token: string | null;
}

/** Keeps the token in the keychain and the user in SQLite, since the iOS keychain outlives an uninstall. */
export class SessionRepository {
  constructor(
    private readonly device: DeviceServices,
    private readonly database: Database,
  ) {}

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
  }

  async updateUser(user: User): Promise<void> {
    await this.database.query(
      'UPDATE session_user SET user_json = ? WHERE user_id = ?',
      [JSON.stringify(user), user.id],
    );
  }

  /** Removes the user's token, rows, photos, exported files and notifications from the device. */
  async eraseAccount(userId: string): Promise<void> {
    await this.device.keychain.removeItem(TOKEN_KEY);
    await this.device.files.removePath(getUserDirectory(userId));
    await this.device.share.removeSharedFiles();
    await eraseUserRows(this.database, userId);
    await this.device.notifications.cancelAllNotifications();
  }
}
