import {existsSync} from 'node:fs';
import {z} from 'zod';
import {StartupError} from './startupError';

const httpUrlSchema = z
  .url({protocol: /^https?$/})
  .transform(url => url.replace(/\/+$/, ''));
const portSchema = z.coerce.number().int().min(0).max(65_535);

export const configSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).max(200).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  PUBLIC_URL: httpUrlSchema,
  HMAC_SECRET: z.string().min(32),
  MEDIA_DIRECTORY: z.string(),
  SMTP_URL: z.url({protocol: /^smtps?$/}),
  MAIL_FROM: z.email(),
  PAYPAL_URL: httpUrlSchema,
  PAYPAL_CLIENT_ID: z.string(),
  PAYPAL_CLIENT_SECRET: z.string(),
  PAYPAL_TIMEOUT_MS: z.coerce
    .number()
    .int()
    .min(100)
    .max(30_000)
    .default(20_000),
  OPEN_FOOD_FACTS_URL: httpUrlSchema.default('https://world.openfoodfacts.org'),
  OCR_MODEL_DIRECTORY: z.string().optional(),
  BLOCKLIST_PATH: z.string().optional(),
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
