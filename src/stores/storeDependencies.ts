import type {AccountServices} from '../services/accountServices';
import type {SessionStore} from './sessionStore';
import type {SettingsStore} from './settingsStore';

export interface StoreDependencies {
  services: AccountServices;
  session: SessionStore;
  settings: SettingsStore;
}
