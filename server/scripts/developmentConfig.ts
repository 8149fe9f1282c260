import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseConfig, type Config } from '../src/config.js';

/** For a server on all interfaces, uses the address that a phone on the local network can reach. */
function getLocalUrl({ HOST = '', PORT = '' }: NodeJS.ProcessEnv): string {
  const networkAddress = Object.values(networkInterfaces())
    .flat()
    .find((candidate) => candidate?.family === 'IPv4' && !candidate.internal)?.address;
  const host = HOST === '0.0.0.0' ? (networkAddress ?? '127.0.0.1') : HOST;
  return `http://${host.includes(':') ? `[${host}]` : host}:${PORT}`;
}

/**
 * Takes each variable from `overrides`, else from the environment, else from .env, else from
 * .env.example.
 */
export function loadDevelopmentConfig(overrides: NodeJS.ProcessEnv = {}): Config {
  for (const fileName of ['.env', '.env.example']) {
    const filePath = fileURLToPath(new URL(`../${fileName}`, import.meta.url));
    if (existsSync(filePath)) {
      // loadEnvFile does not overwrite a variable that is already set.
      process.loadEnvFile(filePath);
    }
  }
  const environment = { ...process.env, ...overrides };
  return parseConfig({
    PUBLIC_URL: getLocalUrl(environment),
    // The repository holds no secret. After a restart the app registers its device again.
    TOKEN_SECRET: randomBytes(32).toString('base64'),
    FILES_DIRECTORY: fileURLToPath(new URL('../.files', import.meta.url)),
    ...environment,
  });
}
