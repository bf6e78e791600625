import type {ApiClient, SessionEndReason} from '@cartpenny/domain';
import type {DeviceServices} from '../device';
import {Emitter} from '../utils/emitter';
import {CacheRepository} from './CacheRepository';
import {createAppApi} from './createAppApi';
import type {Database} from './database/Database';
import {MediaService} from './MediaService';
import type {Session} from './SessionRepository';
import {OutboxRepository} from './sync/OutboxRepository';
import {ReadBatcher} from './sync/ReadBatcher';
import {SyncScheduler} from './sync/SyncScheduler';

/** The `user_id` of a guest's rows. It is not NULL, because Android binds a null query parameter as "". */
export const GUEST_USER_ID = '';

/** The services of one account, or of the guest. Signing in or out replaces all of them. */
export interface AccountServices {
  device: DeviceServices;
  userId: string;
  isGuest: boolean;
  /** Aborts when this account stops being the current one. `api` and `database` then reject. */
  signal: AbortSignal;
  /** Emits for each request that the server refuses as unauthenticated. */
  sessionEnds: Emitter<SessionEndReason>;
  api: ApiClient;
  database: Database;
  cache: CacheRepository;
  media: MediaService;
  outbox: OutboxRepository;
  sync: SyncScheduler;
}

export function createAccountServices(
  device: DeviceServices,
  rootDatabase: Database,
  session: Session | null,
  signal: AbortSignal,
): AccountServices {
  const userId = session?.user.id ?? GUEST_USER_ID;
  const token = session?.token ?? null;
  const sessionEnds = new Emitter<SessionEndReason>();
  let isAuthenticated = token !== null;
  const directApi = createAppApi(device.http, {
    token,
    signal,
    onUnauthenticated(reason) {
      isAuthenticated = false;
      sessionEnds.emit(reason);
    },
  });
  const database = rootDatabase.bindToSignal(signal);
  const readBatcher = new ReadBatcher(directApi, database, userId);
  const {api} = readBatcher;
  return {
    device,
    userId,
    isGuest: session === null,
    signal,
    sessionEnds,
    api,
    database,
    cache: new CacheRepository(database, userId),
    media: new MediaService(device, api, {userId, token, signal}),
    outbox: new OutboxRepository(database, userId, device.clock),
    sync: new SyncScheduler(signal, () => isAuthenticated, readBatcher),
  };
}
