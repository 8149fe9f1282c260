import { existsSync } from 'node:fs';
import { parseConfig, type Config } from '../src/config.js';

/** Takes each variable from the environment, else from .env, else from .env.example. */
export function loadDevelopmentConfig(): Config {
  for (const fileName of ['.env', '.env.example']) {
    const fileUrl = new URL(`../${fileName}`, import.meta.url);
    if (existsSync(fileUrl)) {
      // loadEnvFile does not overwrite a variable that is already set.
      process.loadEnvFile(fileUrl);
    }
  }
  return parseConfig(process.env);
}
