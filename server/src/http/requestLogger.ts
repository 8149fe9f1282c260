import type { Logger } from 'pino';
import { pinoHttp, type HttpLogger } from 'pino-http';

export function createRequestLogger(logger: Logger): HttpLogger {
  return pinoHttp({
    logger,
    customLogLevel: (_request, response, error) =>
      error || response.statusCode >= 500 ? 'error' : 'info',
    // The response headers are mostly helmet's constants and would double the size of each entry.
    serializers: { res: ({ statusCode }: { statusCode: number }) => ({ statusCode }) },
  });
}
