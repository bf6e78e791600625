import type {User} from '@cartpenny/domain';
import {z} from 'zod';
import {GUEST_USER_ID} from '../services/accountServices';
import {CacheRepository} from '../services/CacheRepository';
import type {Database} from '../services/database/Database';
import type {Session, SessionRepository} from '../services/SessionRepository';
import {moveUserRows} from '../services/sessions/userRows';
import {
  mergePersonalSettings,
  personalSettingsSchema,
  type Settings,
  type SettingsStore,
} from './settingsStore';

const HIDDEN_SETTINGS_KEY = 'hidden-settings';
/** The `user_id` of guest rows that the signed-in account must not import. */
const WITHHELD_USER_ID = 'withheld-guest';
/** Marks guest rows that were withheld once, so that no later sign-in imports them without consent. */
const CONSENT_REQUIRED_KEY = 'import-requires-consent';

export type CloseReason = 'signed_out' | 'revoked' | 'deleted';

export interface ScopeControl {
  /** Stops the current account's services at once, runs `changeStorage`, and starts those of the saved session. */
  replaceScope(changeStorage: () => Promise<void>): Promise<void>;
  hasGuestData(): Promise<boolean>;
}

/** Changes whose data and settings the device shows. */
export class SessionSwitcher {
  constructor(
    readonly sessionRepository: SessionRepository,
    private readonly database: Database,
    private readonly settings: SettingsStore,
    private readonly scopeControl: ScopeControl,
  ) {}

  async openAccount(user: User, token: string): Promise<void> {
    const {database, scopeControl, sessionRepository} = this;
    // Someone else may have used the phone since this user's session ended on it.
    const isConsentRequired =
      (await sessionRepository.isAccountHidden(user.id)) ||
      (await this.getGuestCache().readValue(CONSENT_REQUIRED_KEY, z.boolean()));
    const isGuestDataWithheld =
      isConsentRequired && (await scopeControl.hasGuestData());
    await scopeControl.replaceScope(async () => {
      await this.closeOtherAccount(user);
      if (isConsentRequired) {
        await this.getGuestCache().writeValue(
          CONSENT_REQUIRED_KEY,
          isGuestDataWithheld,
        );
      }
      if (isGuestDataWithheld) {
        await moveUserRows(database, GUEST_USER_ID, WITHHELD_USER_ID);
      }
      await sessionRepository.saveSession(user, token);
      await this.restoreSettings(user.id);
      await this.updateSettings({
        accountNotice: isGuestDataWithheld ? 'guest_data' : null,
      });
    });
  }

  /** Returns the device to the guest. A revoked account is hidden; any other is erased. */
  closeAccount(session: Session, reason: CloseReason): Promise<void> {
    return this.scopeControl.replaceScope(async () => {
      await this.hideAccount(session);
      if (reason !== 'revoked') {
        await this.sessionRepository.eraseAccount(session.user.id);
      }
      await this.releaseGuestData(reason === 'signed_out' ? null : reason);
      // More shows the notice, which a background fetch can set while no screen is mounted.
      this.settings.getState().setStartScreen('More');
    });
  }

  /** The account's services import the guest's rows when they start. */
  importWithheldData(): Promise<void> {
    return this.scopeControl.replaceScope(async () => {
      await this.releaseGuestData(null);
      await this.getGuestCache().writeValue(CONSENT_REQUIRED_KEY, false);
    });
  }

  private getGuestCache(): CacheRepository {
    return new CacheRepository(this.database, GUEST_USER_ID);
  }

  private async releaseGuestData(
    accountNotice: Settings['accountNotice'],
  ): Promise<void> {
    await moveUserRows(this.database, WITHHELD_USER_ID, GUEST_USER_ID);
    await this.updateSettings({accountNotice});
  }

  private async closeOtherAccount(nextUser: User): Promise<void> {
    const session = await this.sessionRepository.loadSession();
    if (!session || session.user.id === nextUser.id) {
      return;
    }
    if (session.user.email === nextUser.email) {
      // The address has a new account, so nobody can open the old one again.
      await this.sessionRepository.closeSession(session);
      await this.sessionRepository.eraseAccount(session.user.id);
    } else {
      await this.hideAccount(session);
    }
  }

  private async hideAccount(session: Session): Promise<void> {
    // A full disk must not leave the account open.
    await Promise.allSettled([
      new CacheRepository(this.database, session.user.id).writeValue(
        HIDDEN_SETTINGS_KEY,
        personalSettingsSchema.parse(this.settings.getState()),
      ),
      this.updateSettings(personalSettingsSchema.parse({})),
    ]);
    await this.sessionRepository.closeSession(session);
  }

  private async restoreSettings(userId: string): Promise<void> {
    const cache = new CacheRepository(this.database, userId);
    const savedSettings = await cache.readValue(
      HIDDEN_SETTINGS_KEY,
      personalSettingsSchema,
    );
    if (savedSettings) {
      await this.updateSettings(
        mergePersonalSettings(savedSettings, this.settings.getState()),
      );
      await cache.writeValue(HIDDEN_SETTINGS_KEY, null);
    }
  }

  private updateSettings(changes: Partial<Settings>): Promise<void> {
    return this.settings.getState().updateSettings(changes);
  }
}
