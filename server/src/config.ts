import { z } from 'zod';

const LOG_LEVELS = ['fatal', 'error', 'warn', 'info', 'debug', 'trace', 'silent'] as const;

export interface Config {
  databaseUrl: string;
  host: string;
  port: number;
  logLevel: (typeof LOG_LEVELS)[number];
  corsOrigins: string[];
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

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'must be a URL of the form postgres://user:password@host:port/database',
  }),
  HOST: z.string().min(1, 'must not be empty').default('127.0.0.1'),
  PORT: createIntegerSchema(0, 65_535).default(4000),
  LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
  CORS_ORIGINS: z
    .string()
    .transform(splitList)
    .refine(
      (origins) => origins.every(isOrigin),
      'must be a comma-separated list of origins without a path, such as https://example.com',
    )
    .default([]),
  SHUTDOWN_TIMEOUT_MS: createIntegerSchema(1, 600_000).default(10_000),
});

/** Throws a one-line error that names each invalid variable but not its possibly secret value. */
export function parseConfig(environment: NodeJS.ProcessEnv): Config {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    const descriptions = error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
    throw new Error(`Invalid configuration: ${descriptions.join('; ')}`);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.HOST,
    port: data.PORT,
    logLevel: data.LOG_LEVEL,
    corsOrigins: data.CORS_ORIGINS,
    shutdownTimeoutMs: data.SHUTDOWN_TIMEOUT_MS,
  };
}
