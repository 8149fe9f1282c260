import { pino, type DestinationStream, type Logger } from 'pino';
import type { Config } from './config.js';

/** Writes JSON lines to `destination`, or to standard output when it is omitted. */
export function createLogger(level: Config['logLevel'], destination?: DestinationStream): Logger {
  // pg attaches the whole client, with its connection parameters, to an idle client's error.
  return pino({ level, redact: ['err.client'] }, destination);
}
