import { describe, expect, it } from 'vitest';
import { parseConfig } from '../src/config.js';

const DATABASE_URL = 'postgres://user:secret@127.0.0.1:5432/terraquill';

describe('parseConfig', () => {
  it('applies the defaults when only DATABASE_URL is set', () => {
    expect(parseConfig({ DATABASE_URL })).toEqual({
      databaseUrl: DATABASE_URL,
      host: '127.0.0.1',
      port: 4000,
      logLevel: 'info',
      corsOrigins: [],
      shutdownTimeoutMs: 10_000,
    });
  });

  it('reads every variable', () => {
    const config = parseConfig({
      DATABASE_URL,
      HOST: '::1',
      PORT: '8080',
      LOG_LEVEL: 'debug',
      CORS_ORIGINS: 'http://localhost:8081, https://example.com',
      SHUTDOWN_TIMEOUT_MS: '500',
    });

    expect(config).toEqual({
      databaseUrl: DATABASE_URL,
      host: '::1',
      port: 8080,
      logLevel: 'debug',
      corsOrigins: ['http://localhost:8081', 'https://example.com'],
      shutdownTimeoutMs: 500,
    });
  });

  it('accepts the URL of a Unix socket', () => {
    const databaseUrl = 'postgresql:///terraquill?host=/var/run/postgresql';

    expect(parseConfig({ DATABASE_URL: databaseUrl }).databaseUrl).toBe(databaseUrl);
  });

  it('treats an empty CORS_ORIGINS as no origins', () => {
    expect(parseConfig({ DATABASE_URL, CORS_ORIGINS: '' }).corsOrigins).toEqual([]);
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
    ['SHUTDOWN_TIMEOUT_MS', '0'],
  ])('names %s in one line when its value is %j', (name, value) => {
    expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(
      new RegExp(`^Invalid configuration: ${name} must [^;\\n]+$`),
    );
  });

  it('names every invalid variable', () => {
    expect(() => parseConfig({ PORT: 'http' })).toThrow(/DATABASE_URL .+; PORT /);
  });
});
