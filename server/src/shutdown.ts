import type { Server } from 'node:http';
import { createTerminus } from '@godaddy/terminus';
import type { Logger } from 'pino';

interface ShutdownOptions {
  logger: Logger;
  timeoutMs: number;
  releaseResources: () => Promise<void>;
}

/**
 * On SIGINT or SIGTERM, stops accepting connections, waits for in-flight requests, calls
 * `releaseResources` and exits with code 0. Exits with code 1 if that exceeds `timeoutMs`.
 */
export function registerGracefulShutdown(
  server: Server,
  { logger, timeoutMs, releaseResources }: ShutdownOptions,
): void {
  createTerminus(server, {
    signals: ['SIGINT', 'SIGTERM'],
    useExit0: true,
    // This option bounds requests only. The timer below also bounds releaseResources.
    timeout: Infinity,
    beforeShutdown: () => {
      logger.info('Shutdown started');
      setTimeout(() => {
        logger.error({ timeoutMs }, 'Shutdown timed out');
        process.exit(1);
      }, timeoutMs);
      return Promise.resolve();
    },
    onSignal: releaseResources,
    logger: (message, error) => {
      logger.error({ err: error }, message);
    },
  });
}
