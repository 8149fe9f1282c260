import { z } from 'zod';
import type { RateLimitName } from './http/operation.js';

const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'] as const;

export interface S3Config {
  bucket: string;
  region: string;
  /** Undefined for Amazon S3. */
  endpoint?: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export type FileStoreConfig = { type: 'disk'; directory: string } | ({ type: 's3' } & S3Config);

export interface Config {
  databaseUrl: string;
  host: string;
  port: number;
  logLevel: (typeof LOG_LEVELS)[number];
  /** The origin at which clients reach the server. */
  publicUrl: string;
  tokenSecret: string;
  fileStore: FileStoreConfig;
  corsOrigins: string[];
  trustedProxies: string[];
  hourlyRateLimits: Record<RateLimitName, number>;
  shutdownTimeoutMs: number;
}

function createIntegerSchema(minimum: number, maximum: number): z.ZodType<number, string> {
  const error = `must be an integer from ${minimum} to ${maximum}`;
  return z
    .string()
    .regex(/^\d+$/, error)
    .transform(Number)
    .refine((value) => value >= minimum && value <= maximum, error);
}

function splitList(list: string): string[] {
  return list
    .split(',')
    .map((item) => item.trim())
    .filter((item) => item !== '');
}

function isOrigin(value: string): boolean {
  return URL.canParse(value) && new URL(value).origin === value;
}

/** Refuses a short or repetitive placeholder. */
function isPlausibleSecret(value: string): boolean {
  return value.length >= 32 && new Set(value).size >= 10;
}

const PUBLIC_URL_ERROR = 'must be an origin without a path, such as https://example.com';
const TOKEN_SECRET_ERROR =
  'must be 32 or more random characters, such as the output of `openssl rand -base64 32`';

const proxySchema = z.union([
  z.enum(['loopback', 'linklocal', 'uniquelocal']),
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
]);
const rateLimitSchema = createIntegerSchema(1, 1_000_000);

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a URL of the form postgres://user:password@host:port/database',
  }),
  HOST: z.string().min(1, 'must not be empty').default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(4000),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
  PUBLIC_URL: z.string(PUBLIC_URL_ERROR).refine(isOrigin, PUBLIC_URL_ERROR),
  TOKEN_SECRET: z.string(TOKEN_SECRET_ERROR).refine(isPlausibleSecret, TOKEN_SECRET_ERROR),
  CORS_ORIGINS: z
    .string()
    .transform(splitList)
    .refine(
      (origins) => origins.every(isOrigin),
      'must be a comma-separated list of origins without a path, such as https://example.com',
    )
    .default([]),
  TRUSTED_PROXIES: z
    .string()
    .transform(splitList)
    .refine(
      (proxies) => proxies.every((proxy) => proxySchema.safeParse(proxy).success),
      'must be a comma-separated list of IP addresses, CIDR ranges, loopback, linklocal or uniquelocal',
    )
    .default([]),
  REGISTRATIONS_PER_HOUR: rateLimitSchema.default(30),
  UPLOADS_PER_HOUR: rateLimitSchema.default(40),
  REPORTS_PER_HOUR: rateLimitSchema.default(20),
  CODE_LOOKUPS_PER_HOUR: rateLimitSchema.default(120),
  SHUTDOWN_TIMEOUT_MS: createIntegerSchema(1, 600_000).default(10_000),
});

const requiredTextSchema = z.string('must be set').min(1, 'must not be empty');

const fileStoreSchema = z.discriminatedUnion(
  'FILE_STORE',
  [
    z.object({ FILE_STORE: z.literal('disk').optional(), FILES_DIRECTORY: requiredTextSchema }),
    z.object({
      FILE_STORE: z.literal('s3'),
      S3_BUCKET: requiredTextSchema,
      S3_REGION: requiredTextSchema,
      S3_ENDPOINT: z
        .url({ protocol: /^https?$/, error: 'must be an HTTP or HTTPS URL' })
        .optional(),
      S3_ACCESS_KEY_ID: requiredTextSchema,
      S3_SECRET_ACCESS_KEY: requiredTextSchema,
    }),
  ],
  'must be disk or s3',
);

function getFileStoreConfig(data: z.output<typeof fileStoreSchema>): FileStoreConfig {
  return data.FILE_STORE === 's3'
    ? {
        type: 's3',
        bucket: data.S3_BUCKET,
        region: data.S3_REGION,
        endpoint: data.S3_ENDPOINT,
        accessKeyId: data.S3_ACCESS_KEY_ID,
        secretAccessKey: data.S3_SECRET_ACCESS_KEY,
      }
    : { type: 'disk', directory: data.FILES_DIRECTORY };
}

/** Throws a one-line error that names each invalid variable but not its possibly secret value. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const { data, error } = environmentSchema.and(fileStoreSchema).safeParse(environment);
  if (error) {
    const descriptions = error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(`Invalid configuration: ${descriptions.join('; ')}`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    logLevel: data.LOG_LEVEL,
    publicUrl: data.PUBLIC_URL,
    tokenSecret: data.TOKEN_SECRET,
    fileStore: getFileStoreConfig(data),
    corsOrigins: data.CORS_ORIGINS,
    trustedProxies: data.TRUSTED_PROXIES,
    hourlyRateLimits: {
      registration: data.REGISTRATIONS_PER_HOUR,
      upload: data.UPLOADS_PER_HOUR,
      report: data.REPORTS_PER_HOUR,
      codeLookup: data.CODE_LOOKUPS_PER_HOUR,
    },
    shutdownTimeoutMs: data.SHUTDOWN_TIMEOUT_MS,
  };
}
