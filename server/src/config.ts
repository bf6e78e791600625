import {timeZoneSchema} from '@cartpenny/domain';
import {existsSync} from 'node:fs';
import {z} from 'zod';
import {StartupError} from './startupError';

const LOOPBACK_HOST_PATTERN = /^(localhost|127(\.\d+){3}|\[::1\])$/;
const MIN_SECRET_LENGTH = 32;
const MIN_DISTINCT_SECRET_CHARACTER_COUNT = 10;
const WEAK_SECRET_MESSAGE = `must be at least ${MIN_SECRET_LENGTH} random characters, such as the output of "openssl rand -hex 32"`;

export function isLoopbackUrl(url: string): boolean {
  return LOOPBACK_HOST_PATTERN.test(new URL(url).hostname);
}

function isStrongSecret(secret: string): boolean {
  return (
    secret.length >= MIN_SECRET_LENGTH &&
    new Set(secret).size >= MIN_DISTINCT_SECRET_CHARACTER_COUNT &&
    !/change.?me|example|password/i.test(secret)
  );
}

const secureUrlSchema = z
  .url({protocol: /^https?$/, abort: true})
  .refine(
    url => url.startsWith('https:') || isLoopbackUrl(url),
    'must use https unless its host is loopback',
  )
  .transform(url => url.replace(/\/+$/, ''));
const pageUrlSchema = z.url({protocol: /^https?$/});
const portSchema = z.coerce.number().int().min(0).max(65_535);

function createListSchema(
  itemSchema: z.ZodType<string, string>,
  defaultItems: string[] = [],
): z.ZodType<string[]> {
  return z
    .string()
    .transform(text => text.split(',').map(item => item.trim()))
    .pipe(z.array(itemSchema))
    .default(defaultItems);
}

const proxySchema = z.union(
  [
    z.enum(['loopback', 'linklocal', 'uniquelocal']),
    z.ipv4(),
    z.ipv6(),
    z.cidrv4(),
    z.cidrv6(),
  ],
  'must be an IP address, a CIDR range, loopback, linklocal or uniquelocal',
);

export const configSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(4).max(200).default(10),
  STATEMENT_TIMEOUT_MS: z.coerce.number().int().min(100).default(15_000),
  PROCESS_ROLE: z.enum(['all', 'api', 'worker']).default('all'),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: portSchema.optional(),
  TRUSTED_PROXIES: createListSchema(proxySchema, ['loopback']),
  PUBLIC_URL: secureUrlSchema,
  HMAC_SECRET: z.string().refine(isStrongSecret, WEAK_SECRET_MESSAGE),
  MEDIA_DIRECTORY: z.string(),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  MAIL_FROM: z.email(),
  PAYPAL_URL: secureUrlSchema,
  PAYPAL_CLIENT_ID: z.string(),
  PAYPAL_CLIENT_SECRET: z.string(),
  PAYPAL_TIMEOUT_MS: z.coerce
    .number()
    .int()
    .min(100)
    .max(30_000)
    .default(20_000),
  OPEN_FOOD_FACTS_CONTACT: z.email().optional(),
  OPEN_FOOD_FACTS_URL: secureUrlSchema.default(
    'https://world.openfoodfacts.org',
  ),
  OCR_MODEL_DIRECTORY: z
    .string()
    .refine(existsSync, 'must be an existing directory')
    .optional(),
  BLOCKLIST_PATH: z
    .string()
    .refine(existsSync, 'must be an existing file')
    .optional(),
  PRIVACY_POLICY_URL: pageUrlSchema.optional(),
  TERMS_URL: pageUrlSchema.optional(),
  // PostgreSQL reads offsets and abbreviations differently from JavaScript.
  REPORTING_TIME_ZONE: timeZoneSchema
    .regex(/^UTC$|\//, 'must be UTC or a name such as America/Chicago')
    .default('UTC'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z\d]{10}$/, 'must be 10 capital letters and digits')
    .optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: createListSchema(
    z
      .string()
      .regex(
        /^([A-F\d]{2}:){31}[A-F\d]{2}$/,
        'must be a SHA-256 fingerprint as keytool prints it',
      ),
  ),
  WORKER_CONCURRENCY: z.coerce.number().int().min(1).max(64).default(4),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info', 'debug'])
    .default('info'),
});
export type Config = z.infer<typeof configSchema>;

export type Environment = Record<string, string | undefined>;

/** Adds the variables of `.env` in the working directory to `process.env`, without replacing any. */
export function loadEnvironmentFile(): void {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
}

/** Validates `environment` against `configSchema` or a subset of it. An empty value counts as unset. */
export function parseEnvironment<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> {
  const result = schema.safeParse(
    Object.fromEntries(
      Object.entries(environment).filter(([, value]) => value),
    ),
    {
      error: issue => (issue.input === undefined ? 'must be set' : undefined),
    },
  );
  if (!result.success) {
    const problems = result.error.issues.map(
      issue => `${issue.path.join('.')}: ${issue.message}`,
    );
    throw new StartupError(`Invalid configuration. ${problems.join('; ')}`);
  }
  return result.data;
}
