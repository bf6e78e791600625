import type {QueryClient} from '@tanstack/react-query';
import type {AppServices} from '../services/appServices';
import type {SessionStore} from './sessionStore';
import type {SettingsStore} from './settingsStore';

export interface StoreDependencies {
  services: AppServices;
  queryClient: QueryClient;
  session: SessionStore;
  settings: SettingsStore;
}
