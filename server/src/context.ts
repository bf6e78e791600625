import {MINUTE_MS, systemClock, type Clock} from '@cartpenny/domain';
import type {Pool, PoolConfig} from 'pg';
import type {Logger} from 'pino';
import type {Config} from './config';
import {ChangeFeed} from './database/changeFeed';
import {connectPool, createDatabase} from './database/connection';
import {migrateDatabase} from './database/migrate';
import type {Database} from './database/schema';
import {Mailer} from './integrations/mailer';
import {MediaStorage} from './integrations/media/mediaStorage';
import {
  backfillFingerprints,
  createReceiptExtractor,
  type ReceiptExtractor,
} from './modules/receipts';
import {OpenFoodFactsClient} from './integrations/openFoodFacts/openFoodFactsClient';
import {PayPalClient} from './integrations/payPal/payPalClient';
import {createLogger} from './logger';
import {loadBlocklist, type Blocklist} from './modules/links';
import {assignMissingMailboxes} from './modules/offers';
import {ConcurrencyLimiter} from './security/ConcurrencyLimiter';
import {FairQueue} from './security/FairQueue';
import {RateLimiter} from './security/rateLimiter';

/** Releases the row locks of a frozen or disconnected process. */
const IDLE_TRANSACTION_TIMEOUT_MS = MINUTE_MS;
/** Each holds its file in memory. */
const MAX_PROCESSED_UPLOAD_COUNT = 6;
/** Each holds a connection of the pool, which has at least four. */
const MAX_GENERATED_DOWNLOAD_COUNT = 2;

/** What an operator command needs. Its only required setting is DATABASE_URL. */
export interface DatabaseContext {
  clock: Clock;
  logger: Logger;
  pool: Pool;
  database: Database;
}

/** The resources of one process, passed to every route and job. */
export interface ServerContext extends DatabaseContext {
  config: Config;
  changeFeed: ChangeFeed;
  rateLimiter: RateLimiter;
  concurrencyLimiter: ConcurrencyLimiter;
  uploadQueue: FairQueue;
  downloadQueue: FairQueue;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  receiptExtractor: ReceiptExtractor;
  payPal: PayPalClient;
  openFoodFacts: OpenFoodFactsClient;
  /** Loads the blocklist on first use, so that workers and commands never do. */
  getBlocklist(): Blocklist;
}

/** Applies pending migrations and connects to PostgreSQL. */
export async function createDatabaseContext(
  config: Pick<Config, 'DATABASE_URL' | 'LOG_LEVEL'>,
  poolOptions: PoolConfig = {},
  clock: Clock = systemClock,
): Promise<DatabaseContext> {
  const logger = createLogger(config.LOG_LEVEL);
  await migrateDatabase(config.DATABASE_URL, logger);
  const pool = await connectPool(config.DATABASE_URL, poolOptions, logger);
  return {clock, logger, pool, database: createDatabase(pool)};
}

export async function createServerContext(
  config: Config,
  clock?: Clock,
): Promise<ServerContext> {
  const databaseContext = await createDatabaseContext(
    config,
    {
      max: config.DATABASE_POOL_SIZE,
      statement_timeout: config.STATEMENT_TIMEOUT_MS,
      idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    },
    clock,
  );
  await assignMissingMailboxes(config, databaseContext.database);
  await backfillFingerprints({config, database: databaseContext.database});
  let blocklist: Blocklist | undefined;
  return {
    ...databaseContext,
    config,
    changeFeed: new ChangeFeed(config.DATABASE_URL, databaseContext.logger),
    rateLimiter: new RateLimiter(databaseContext.pool, config.HMAC_SECRET),
    concurrencyLimiter: new ConcurrencyLimiter(),
    uploadQueue: new FairQueue(MAX_PROCESSED_UPLOAD_COUNT),
    downloadQueue: new FairQueue(MAX_GENERATED_DOWNLOAD_COUNT),
    mailer: new Mailer(config.SMTP_URL, config.MAIL_FROM),
    mediaStorage: new MediaStorage(config.MEDIA_DIRECTORY),
    receiptExtractor: createReceiptExtractor({
      modelDirectory: config.OCR_MODEL_DIRECTORY,
    }),
    payPal: new PayPalClient(config, databaseContext.clock),
    openFoodFacts: new OpenFoodFactsClient(config),
    getBlocklist: () => (blocklist ??= loadBlocklist(config.BLOCKLIST_PATH)),
  };
}

export async function closeServerContext(
  context: ServerContext,
): Promise<void> {
  await Promise.all([
    context.changeFeed.close(),
    context.mediaStorage.close(),
    context.receiptExtractor.close(),
  ]);
  await context.pool.end();
}
