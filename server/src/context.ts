import {systemClock, type Clock} from '@cartpenny/domain';
import type {Pool} from 'pg';
import type {Logger} from 'pino';
import type {Config} from './config';
import {ChangeFeed} from './database/changeFeed';
import {connectPool, createDatabase} from './database/connection';
import {migrateDatabase} from './database/migrate';
import type {Database} from './database/schema';
import {Mailer} from './integrations/mailer';
import {MediaStorage} from './integrations/media/mediaStorage';
import {createReceiptExtractor} from './integrations/ocr';
import type {ReceiptExtractor} from './integrations/ocr/receiptExtractor';
import {OpenFoodFactsClient} from './integrations/openFoodFacts/openFoodFactsClient';
import {PayPalClient} from './integrations/payPal/payPalClient';
import {createLogger} from './logger';
import type {Blocklist} from './modules/links/blocklist';
import {loadBlocklist} from './modules/links/loadBlocklist';
import {RateLimiter} from './security/rateLimiter';

/** The resources of one process, passed to every route, job and command. */
export interface ServerContext {
  config: Config;
  clock: Clock;
  logger: Logger;
  pool: Pool;
  database: Database;
  changeFeed: ChangeFeed;
  rateLimiter: RateLimiter;
  mailer: Mailer;
  mediaStorage: MediaStorage;
  receiptExtractor: ReceiptExtractor;
  payPal: PayPalClient;
  openFoodFacts: OpenFoodFactsClient;
  /** Loads the blocklist on first use, so that workers and commands never do. */
  getBlocklist(): Blocklist;
}

/** Connects to PostgreSQL and applies pending migrations. */
export async function createServerContext(
  config: Config,
  clock: Clock = systemClock,
): Promise<ServerContext> {
  const logger = createLogger(config.LOG_LEVEL);
  const pool = await connectPool(
    config.DATABASE_URL,
    config.DATABASE_POOL_SIZE,
    logger,
  );
  const database = createDatabase(pool);
  await migrateDatabase(pool, logger);
  let blocklist: Blocklist | undefined;
  return {
    config,
    clock,
    logger,
    pool,
    database,
    changeFeed: new ChangeFeed(config.DATABASE_URL, logger),
    rateLimiter: new RateLimiter(pool, config.HMAC_SECRET),
    mailer: new Mailer(config.SMTP_URL, config.MAIL_FROM),
    mediaStorage: new MediaStorage(config.MEDIA_DIRECTORY),
    receiptExtractor: createReceiptExtractor({
      modelDirectory: config.OCR_MODEL_DIRECTORY,
    }),
    payPal: new PayPalClient(config, clock),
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
