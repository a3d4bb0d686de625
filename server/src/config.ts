import { z } from 'zod';

const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];

const httpUrlSchema = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));
const positiveIntegerSchema = z.coerce.number().int().positive();

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
});

export const modelConfigSchema = z.object({
  MODEL_BASE_URL: httpUrlSchema,
  MODEL_NAME: z.string(),
  MODEL_VERIFIER_NAME: z.string().optional(),
  MODEL_API_KEY: z.string().optional(),
  MODEL_TEMPERATURE: z.coerce.number().min(0).max(2).optional(),
  MODEL_TIMEOUT_MS: positiveIntegerSchema.default(120_000),
  MODEL_CONTEXT_TOKENS: positiveIntegerSchema.min(8192).default(32_768),
});

export const configSchema = z.object({
  ...databaseConfigSchema.shape,
  ...modelConfigSchema.shape,
  PORT: z.coerce.number().int().min(0).max(65_535),
  HOST: z.string(),
  PUBLIC_URL: httpUrlSchema,
  SERVER_SECRET: z.string().min(32),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  SMTP_TIMEOUT_MS: positiveIntegerSchema.default(15_000),
  MAIL_FROM: z.string().includes('@'),
  BLOB_DIRECTORY: z.string(),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  MAX_CONCURRENT_RELAY_REQUESTS: positiveIntegerSchema.default(32),
  IOS_APP_ID: z.string().optional(),
  ANDROID_PACKAGE_NAME: z.string().optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: z.string().optional(),
  REMARKABLE_AUTH_URL: httpUrlSchema.default('https://webapp-prod.cloud.remarkable.engineering'),
  REMARKABLE_SYNC_URL: httpUrlSchema.default('https://eu.tectonic.remarkable.com'),
  SUPERNOTE_API_URL: httpUrlSchema.default('https://cloud.supernote.com/api'),
});

export type Config = z.output<typeof configSchema>;
export type ModelConfig = z.output<typeof modelConfigSchema>;

const TLS_SETTING_NAMES = [
  'PUBLIC_URL',
  'MODEL_BASE_URL',
  'SMTP_URL',
  'REMARKABLE_AUTH_URL',
  'REMARKABLE_SYNC_URL',
  'SUPERNOTE_API_URL',
] as const;

/** Validates `environment` against `schema`. An empty value counts as unset. */
export function parseConfig<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const settings = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(settings);
  if (result.success) return result.data;

  const descriptions = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in settings ? `${name} is invalid (${message})` : `${name} is not set`;
  });
  throw new Error(descriptions.join('; '));
}

export function parseProductionConfig(environment: NodeJS.ProcessEnv): Config {
  const config = parseConfig(configSchema, environment);
  const insecureName = TLS_SETTING_NAMES.find((name) => !isSecureUrl(new URL(config[name])));
  if (insecureName) {
    throw new Error(
      `${insecureName} must use TLS (https://, smtps:// or ?requireTLS=true) unless its host is loopback`,
    );
  }
  return config;
}

function isSecureUrl(url: URL): boolean {
  const requiresStartTls =
    url.protocol === 'smtp:' && url.searchParams.get('requireTLS') === 'true';
  return (
    ['https:', 'smtps:'].includes(url.protocol) ||
    requiresStartTls ||
    LOOPBACK_HOSTNAMES.includes(url.hostname)
  );
}
