import type { Logger } from 'pino';
import pretty from 'pino-pretty';
import type { Config } from '../src/config.js';
import { createLogger } from '../src/logger.js';

export function createDevelopmentLogger(level: Config['logLevel']): Logger {
  const ignore = 'pid,hostname,req.headers,req.query,req.params,req.remotePort';
  return createLogger(level, pretty({ ignore, singleLine: true, sync: true }));
}
