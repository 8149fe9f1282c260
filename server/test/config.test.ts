import { describe, expect, it } from 'vitest';
import { parseConfig } from '../src/config.js';
import { REQUIRED_ENVIRONMENT } from './support/config.js';

const DATABASE_URL = 'postgres://user:secret@127.0.0.1:5432/terraquill';
const REQUIRED = { ...REQUIRED_ENVIRONMENT, DATABASE_URL };
const REQUIRED_CONFIG = {
  databaseUrl: DATABASE_URL,
  publicUrl: REQUIRED.PUBLIC_URL,
  tokenSecret: REQUIRED.TOKEN_SECRET,
  fileStore: { type: 'disk', directory: REQUIRED.FILES_DIRECTORY },
};

describe('parseConfig', () => {
  it('applies the defaults when only the required variables are set', () => {
    expect(parseConfig(REQUIRED)).toEqual({
      ...REQUIRED_CONFIG,
      host: '127.0.0.1',
      port: 4000,
      logLevel: 'info',
      corsOrigins: [],
      trustedProxies: [],
      hourlyRateLimits: { registration: 30, upload: 40, report: 20, codeLookup: 120 },
      shutdownTimeoutMs: 10_000,
    });
  });

  it('reads every variable', () => {
    const config = parseConfig({
      ...REQUIRED,
      HOST: '::1',
      PORT: '8080',
      LOG_LEVEL: 'debug',
      CORS_ORIGINS: 'http://localhost:8081, https://example.com',
      TRUSTED_PROXIES: 'loopback, 10.0.0.0/8',
      REGISTRATIONS_PER_HOUR: '1',
      UPLOADS_PER_HOUR: '2',
      REPORTS_PER_HOUR: '3',
      CODE_LOOKUPS_PER_HOUR: '4',
      SHUTDOWN_TIMEOUT_MS: '500',
    });

    expect(config).toEqual({
      ...REQUIRED_CONFIG,
      host: '::1',
      port: 8080,
      logLevel: 'debug',
      corsOrigins: ['http://localhost:8081', 'https://example.com'],
      trustedProxies: ['loopback', '10.0.0.0/8'],
      hourlyRateLimits: { registration: 1, upload: 2, report: 3, codeLookup: 4 },
      shutdownTimeoutMs: 500,
    });
  });

  it('selects an object store, which needs no FILES_DIRECTORY', () => {
    const { fileStore } = parseConfig({
      ...REQUIRED,
      FILES_DIRECTORY: undefined,
      FILE_STORE: 's3',
      S3_BUCKET: 'worlds',
      S3_REGION: 'eu-west-1',
      S3_ACCESS_KEY_ID: 'id',
      S3_SECRET_ACCESS_KEY: 'secret',
    });

    expect(fileStore).toEqual({
      type: 's3',
      bucket: 'worlds',
      region: 'eu-west-1',
      accessKeyId: 'id',
      secretAccessKey: 'secret',
    });
  });

  it('names the missing settings of an object store', () => {
    expect(() => parseConfig({ ...REQUIRED, FILE_STORE: 's3' })).toThrow(
      /S3_BUCKET .+; S3_REGION /,
    );
  });

  it('accepts the URL of a Unix socket', () => {
    const databaseUrl = 'postgresql:///terraquill?host=/var/run/postgresql';

    expect(parseConfig({ ...REQUIRED, DATABASE_URL: databaseUrl }).databaseUrl).toBe(databaseUrl);
  });

  it('treats an empty CORS_ORIGINS as no origins', () => {
    expect(parseConfig({ ...REQUIRED, CORS_ORIGINS: '' }).corsOrigins).toEqual([]);
  });

  it.each([
    ['DATABASE_URL', undefined],
    ['DATABASE_URL', 'terraquill'],
    ['DATABASE_URL', 'mysql://127.0.0.1/terraquill'],
    ['HOST', ''],
    ['PORT', ''],
    ['PORT', '80.5'],
    ['PORT', '65536'],
    ['LOG_LEVEL', 'verbose'],
    ['CORS_ORIGINS', '*'],
    ['CORS_ORIGINS', 'http://localhost:8081/'],
    ['PUBLIC_URL', undefined],
    ['PUBLIC_URL', 'https://example.com/api'],
    ['TOKEN_SECRET', undefined],
    ['TOKEN_SECRET', 'secret'],
    ['TOKEN_SECRET', 'changeme'.repeat(8)],
    ['FILES_DIRECTORY', undefined],
    ['FILE_STORE', 'ftp'],
    ['TRUSTED_PROXIES', 'true'],
    ['UPLOADS_PER_HOUR', '0'],
    ['SHUTDOWN_TIMEOUT_MS', '0'],
  ])('names %s in one line when its value is %j', (name, value) => {
    expect(() => parseConfig({ ...REQUIRED, [name]: value })).toThrow(
      new RegExp(`^Invalid configuration: ${name} must [^;\\n]+$`),
    );
  });

  it('names every invalid variable', () => {
    expect(() => parseConfig({ PORT: 'http' })).toThrow(/DATABASE_URL .+; PORT /);
  });
});
